from fastapi import APIRouter

from halba.accounts import service
from halba.accounts.schemas import Profile
from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_profile(db: Database, user: CurrentUser) -> Profile:
    return await service.get_profile(db, user)
