import pytest

from dev.processes import convert_to_environment
from going_twice.cli import load_settings
from going_twice.settings import Settings


@pytest.fixture
def load_with_environment(settings, monkeypatch):
    def load_overridden_settings(**overrides):
        for name, value in (convert_to_environment(settings) | overrides).items():
            monkeypatch.setenv(name, value)
        return load_settings(Settings)

    return load_overridden_settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_scheme_is_normalized(load_with_environment, scheme):
    settings = load_with_environment(DATABASE_URL=f"{scheme}://localhost/app")

    assert settings.database_url.get_secret_value() == "postgresql://localhost/app"


def test_trailing_slash_is_removed_from_url(load_with_environment):
    settings = load_with_environment(PUBLIC_URL="https://example.com/api/")

    assert settings.public_url == "https://example.com/api"


@pytest.mark.parametrize(("value", "expected_result"), [("", False), ("value", True)])
def test_apns_is_configured_by_its_credentials(load_with_environment, value, expected_result):
    settings = load_with_environment(APNS_KEY_ID=value, APNS_TEAM_ID=value, APNS_PRIVATE_KEY=value)

    assert settings.is_apns_configured is expected_result


@pytest.mark.parametrize("name", ["JWT_SECRET", "TOKEN_ENCRYPTION_KEY", "EBAY_CLIENT_SECRET"])
def test_secret_has_no_default(load_with_environment, name):
    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_with_environment(**{name: ""})


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "PUBLIC_URL",
        "JWT_SECRET",
        "TOKEN_ENCRYPTION_KEY",
        "MAIL_FROM",
        "APNS_KEY_ID",
    ],
)
def test_invalid_setting_is_named_without_its_value(load_with_environment, name):
    with pytest.raises(SystemExit, match=name) as failure:
        load_with_environment(**{name: "invalid-value"})

    assert "invalid-value" not in str(failure.value)
