from functools import partial

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from halba.accounts import deletion, service
from halba.accounts.export_document import write_export
from halba.accounts.schemas import AccountDeletion, AccountExport, Profile, ProfileUpdate
from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database, ResponseFile

CHUNK_BYTES = 256 * 1024

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_profile(db: Database, user: CurrentUser) -> Profile:
    return await service.get_profile(db, user)


@router.patch("/me")
async def update_profile(db: Database, user: CurrentUser, body: ProfileUpdate) -> Profile:
    return await service.update_profile(db, user, body)


@router.get("/me/export", response_model=AccountExport)
async def export_account(db: Database, user: CurrentUser, file: ResponseFile) -> StreamingResponse:
    # Through a file, so that a slow download holds no database connection.
    await write_export(db, user, file)
    file.seek(0)
    chunks = iter(partial(file.read, CHUNK_BYTES), b"")
    return StreamingResponse(chunks, media_type="application/json")


@router.post("/me/deletion")
async def request_account_deletion(db: Database, user: CurrentUser) -> AccountDeletion:
    return await deletion.request_deletion(db, user)
