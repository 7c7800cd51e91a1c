"""Language tags, as phones report them."""

import re
from contextlib import suppress
from functools import lru_cache

from babel import Locale, UnknownLocaleError

DEFAULT_LOCALE = Locale("en", "US")
MAX_TAG_LENGTH = 100
TAG_PATTERN = re.compile(
    r"(?P<language>[a-z]{2,3})"
    r"(?P<script>-[a-z]{4})?"
    r"(?P<region>-[a-z]{2}|-[0-9]{3})?"
    r"(?:-[a-z0-9]{1,8})*",
    re.ASCII | re.IGNORECASE,
)


def normalize_language_tag(tag: str) -> str:
    """Return `tag` in BCP 47 form. ICU's form, such as "en_US@rg=dezzzz", is accepted too."""
    normalized_tag = tag.strip().partition("@")[0].replace("_", "-")
    if len(normalized_tag) > MAX_TAG_LENGTH or not TAG_PATTERN.fullmatch(normalized_tag):
        raise ValueError("Use a language tag such as en-US.")
    return normalized_tag


@lru_cache(maxsize=1024)
def resolve_locale(tag: str) -> Locale:
    """Return the Babel locale that is closest to the BCP 47 `tag`.

    A phone combines any language with any region, whereas Babel has the common pairs only.
    """
    match = TAG_PATTERN.fullmatch(tag)
    if match is None:
        return DEFAULT_LOCALE
    language, script, region = match.groups(default="")
    for candidate in (language + script + region, language + script, language):
        with suppress(UnknownLocaleError):
            return Locale.parse(candidate, sep="-")
    return DEFAULT_LOCALE
