import re
from typing import Annotated

from pydantic import BeforeValidator, Field

from halba.core.schemas import Email, Request, Response, Text
from halba.models.user import SocialProvider


def _remove_separators(value: object) -> object:
    return re.sub(r"[\s-]", "", value) if isinstance(value, str) else value


EmailCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_separators)]


class TokenPair(Response):
    access_token: str
    refresh_token: str


class SignInResult(TokenPair):
    deletion_cancelled: bool


class RefreshRequest(Request):
    refresh_token: Annotated[Text, Field(max_length=1000)]


class EmailCodeRequest(Request):
    email: Email


class EmailCodeVerification(Request):
    email: Email
    code: EmailCode


class SignInProvider(Response):
    provider: SocialProvider
    client_id: str
    authorization_endpoint: str
    redirect_uri: str


class SignInProviders(Response):
    items: list[SignInProvider]


class SocialSignInRequest(Request):
    provider: SocialProvider
    code: Annotated[Text, Field(min_length=1, max_length=2048)]
    code_verifier: Annotated[Text, Field(max_length=128)] | None = None
    nonce: Annotated[Text, Field(min_length=1, max_length=255)]
    display_name: Annotated[str, Field(max_length=1000)] | None = None
