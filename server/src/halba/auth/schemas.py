from typing import Annotated

from pydantic import Field

from halba.core.schemas import Request, Response, Text


class TokenPair(Response):
    access_token: str
    refresh_token: str


class RefreshRequest(Request):
    refresh_token: Annotated[Text, Field(max_length=1000)]
