from uuid import UUID

from fastapi import APIRouter

from halba.auth.dependencies import CurrentUser
from halba.card_tokens import service
from halba.card_tokens.schemas import CardTokenResponse, CardTokenStatusResponse
from halba.core.http.dependencies import Database

router = APIRouter(tags=["card tokens"])


@router.post("/me/card-token", status_code=201)
async def issue_card_token(db: Database, user: CurrentUser) -> CardTokenResponse:
    return await service.issue_token(db, user)


@router.get("/me/card-token/{token_id}")
async def get_card_token_status(
    db: Database, user: CurrentUser, token_id: UUID
) -> CardTokenStatusResponse:
    return await service.get_token_status(db, user, token_id)
