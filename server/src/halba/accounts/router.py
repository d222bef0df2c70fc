from fastapi import APIRouter

from halba.accounts import service
from halba.accounts.schemas import Profile, ProfileUpdate
from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_profile(db: Database, user: CurrentUser) -> Profile:
    return await service.get_profile(db, user)


@router.patch("/me")
async def update_profile(db: Database, user: CurrentUser, body: ProfileUpdate) -> Profile:
    return await service.update_profile(db, user, body)
