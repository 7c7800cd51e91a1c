import pytest

from dev.fake_apns import FakeApns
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


@pytest.fixture
def apns_environment(settings, clock):
    return convert_to_environment(FakeApns(clock, "http://localhost").configure_settings(settings))


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_scheme_is_normalized(load_with_environment, scheme):
    settings = load_with_environment(DATABASE_URL=f"{scheme}://localhost/app")

    assert settings.database_url.get_secret_value() == "postgresql://localhost/app"


def test_trailing_slash_is_removed_from_url(load_with_environment):
    settings = load_with_environment(PUBLIC_URL="https://example.com/api/")

    assert settings.public_url == "https://example.com/api"


def test_apns_is_not_configured_by_default(load_with_environment):
    assert not load_with_environment().is_apns_configured


def test_apns_is_configured_by_its_credentials(load_with_environment, apns_environment):
    assert load_with_environment(**apns_environment).is_apns_configured


def test_apns_private_key_can_have_escaped_line_breaks(load_with_environment, apns_environment):
    pem_text = apns_environment["APNS_PRIVATE_KEY"]
    apns_environment["APNS_PRIVATE_KEY"] = pem_text.replace("\n", "\\n")

    settings = load_with_environment(**apns_environment)

    assert settings.apns_private_key.get_secret_value() == pem_text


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
        "APNS_PRIVATE_KEY",
    ],
)
def test_invalid_setting_is_named_without_its_value(load_with_environment, name):
    with pytest.raises(SystemExit, match=name) as failure:
        load_with_environment(**{name: "invalid-value"})

    assert "invalid-value" not in str(failure.value)
