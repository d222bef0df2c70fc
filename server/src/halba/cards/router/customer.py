"""Routes that a card's owner calls. Those with a card id are open to its venue's staff too."""

from uuid import UUID

from fastapi import APIRouter

from halba.auth.dependencies import CurrentUser
from halba.cards import controls, detail, linking, listing, transactions
from halba.cards.schemas import (
    CardCredentialRequest,
    CardLinkPreview,
    CardResponse,
    OwnedCardPage,
    StaffCard,
    TransactionResponse,
)
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page

router = APIRouter()


@router.get("/me/cards")
async def list_my_cards(db: Database, user: CurrentUser, page: Paging) -> OwnedCardPage:
    return await listing.list_owned_cards(db, user, page)


@router.post("/cards/link/preview")
async def preview_card_link(
    db: Database, user: CurrentUser, body: CardCredentialRequest
) -> CardLinkPreview:
    return await linking.preview_link(db, user, body.credential)


@router.post("/cards/link")
async def link_my_card(
    db: Database, user: CurrentUser, body: CardCredentialRequest
) -> CardResponse:
    return await linking.link_own_card(db, user, body.credential)


@router.get("/cards/{card_id}")
async def get_card(db: Database, user: CurrentUser, card_id: UUID) -> StaffCard | CardResponse:
    return await detail.fetch_card(db, user, card_id)


@router.get("/cards/{card_id}/transactions")
async def list_card_transactions(
    db: Database, user: CurrentUser, card_id: UUID, page: Paging
) -> Page[TransactionResponse]:
    return await transactions.list_transactions(db, user, card_id, page)


@router.post("/cards/{card_id}/block")
async def block_card(db: Database, user: CurrentUser, card_id: UUID) -> StaffCard | CardResponse:
    await controls.block_card(db, user, card_id)
    return await detail.fetch_card(db, user, card_id)
