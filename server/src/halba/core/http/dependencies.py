"""Request-scoped values that routes of every feature use."""

from collections.abc import AsyncIterator
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import Depends, Query, Request
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.http.language import get_request_language
from halba.core.localization import Language
from halba.core.pagination import PageRequest
from halba.core.settings import Settings

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100


async def _open_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as db:
        yield db
        await db.commit()


async def _open_response_file() -> AsyncIterator[IO[bytes]]:
    with TemporaryFile() as file:
        yield file


async def _get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def _get_language(request: Request) -> Language:
    return get_request_language(request.headers)


async def _get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


# With the default scope, FastAPI would commit after the response has been sent.
Database = Annotated[AsyncSession, Depends(_open_session, scope="function")]
# A file without a name, which exists until the response has been sent.
ResponseFile = Annotated[IO[bytes], Depends(_open_response_file)]
AppSettings = Annotated[Settings, Depends(_get_settings)]
RequestLanguage = Annotated[Language, Depends(_get_language)]
Paging = Annotated[PageRequest, Depends(_get_page_request)]
