"""Verification of a provider's ID token, and what its claims prove."""

from typing import Annotated

from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.jwk import KeySet
from pydantic import BaseModel, Field

from halba.core.clock import get_current_time
from halba.core.schemas import Email, Text
from halba.models.user import SocialProvider

CLOCK_LEEWAY_SECONDS = 60
# The other spelling that a provider uses for the issuer of its discovery document.
ISSUER_ALIASES = {
    "https://accounts.google.com": "accounts.google.com",
    "https://appleid.apple.com": "https://account.apple.com",
    "https://account.apple.com": "https://appleid.apple.com",
}


class IdentityClaims(BaseModel):
    subject: Annotated[Text, Field(alias="sub", min_length=1, max_length=255)]
    email: Email | None = None
    # Apple can send the strings "true" and "false", which Pydantic converts.
    email_verified: bool = False
    hosted_domain: Annotated[str | None, Field(alias="hd")] = None
    name: str | None = None

    def get_authoritative_email(self, provider: SocialProvider) -> str | None:
        """Return `email` only if `provider` can vouch that the user still controls it.

        Google verifies a third-party address once, and its mailbox can change hands later.
        """
        if self.email is None or not self.email_verified:
            return None
        is_google_mailbox = self.email.endswith("@gmail.com") or self.hosted_domain
        return self.email if provider == SocialProvider.APPLE or is_google_mailbox else None


def verify_id_token(
    id_token: str, key_set: KeySet, *, issuer: str, client_id: str, nonce: str
) -> IdentityClaims:
    """Raise `JoseError` or `ValueError` unless the signature and every claim are valid.

    `client_id` and `nonce` must not be empty: Authlib would skip their checks.
    """
    token = jwt.decode(id_token, key_set, algorithms=["RS256"])
    claims = CodeIDToken(
        token.claims,
        token.header,
        options={"iss": {"values": [issuer, ISSUER_ALIASES.get(issuer, issuer)]}},
        params={"client_id": client_id, "nonce": nonce},
    )
    claims.validate(int(get_current_time().timestamp()), CLOCK_LEEWAY_SECONDS)
    return IdentityClaims.model_validate(token.claims)
