import re
from typing import Annotated

from pydantic import BeforeValidator, Field

from halba.core.schemas import Email, Request, Response, Text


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
