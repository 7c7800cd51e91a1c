import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from going_twice.accounts.locales import TAG_PATTERN, resolve_locale


@pytest.mark.parametrize(
    ("tag", "expected_identifier"),
    [
        ("en-US", "en_US"),
        ("de-de", "de_DE"),
        ("en-DE-u-ca-gregory", "en_DE"),
        ("en-US-u-mu-celsius-fw-mon", "en_US"),
        ("zh-Hans-US", "zh_Hans"),
        ("zh-Hant-US", "zh_Hant"),
        ("zh-TW", "zh_Hant_TW"),
        ("es-419", "es_419"),
        ("fr-JP", "fr"),
        ("iw-IL", "he_IL"),
        ("ca-ES-valencia", "ca_ES"),
        ("xx-YY", "en_US"),
        ("", "en_US"),
    ],
)
def test_tag_resolves_to_closest_locale(tag, expected_identifier):
    assert str(resolve_locale(tag)) == expected_identifier


@seed(1)
@settings(deadline=None)
@given(st.from_regex(TAG_PATTERN, fullmatch=True))
def test_every_well_formed_tag_resolves_to_locale_with_currency_format(tag):
    assert "standard" in resolve_locale(tag).currency_formats
