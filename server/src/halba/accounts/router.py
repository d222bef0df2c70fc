from fastapi import APIRouter

from halba.accounts import deletion, export, service
from halba.accounts.schemas import AccountDeletion, AccountExport, Profile, ProfileUpdate
from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_profile(db: Database, user: CurrentUser) -> Profile:
    return await service.get_profile(db, user)


@router.patch("/me")
async def update_profile(db: Database, user: CurrentUser, body: ProfileUpdate) -> Profile:
    return await service.update_profile(db, user, body)


@router.get("/me/export")
async def export_account(db: Database, user: CurrentUser) -> AccountExport:
    return await export.export_account(db, user)


@router.post("/me/deletion")
async def request_account_deletion(db: Database, user: CurrentUser) -> AccountDeletion:
    return await deletion.request_deletion(db, user)
