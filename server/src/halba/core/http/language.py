"""The language of a request."""

import re

from babel import negotiate_locale
from starlette.datastructures import Headers

from halba.core.localization import Language


def get_request_language(headers: Headers) -> Language:
    """Return the first supported language of `Accept-Language`, or English."""
    language_tags = re.findall(r"[a-z][a-z-]+", headers.get("accept-language", "").lower())
    return Language(negotiate_locale(language_tags, list(Language), sep="-") or Language.ENGLISH)
