"""Routes with which staff find a card and change its status or owner."""

from uuid import UUID

from fastapi import APIRouter

from halba.cards import controls, linking, listing, scanning
from halba.cards.dependencies import CardStaff
from halba.cards.detail import fetch_staff_card
from halba.cards.schemas import CardCredentialRequest, CardListItem, StaffCard
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.core.schemas import SearchText
from halba.models.card import CardKind, CardStatus
from halba.venues.dependencies import VenueStaff

router = APIRouter()


@router.post("/venues/{venue_id}/scans")
async def scan_card(db: Database, staff: VenueStaff, body: CardCredentialRequest) -> StaffCard:
    card_id = await scanning.identify_card(db, staff, body.credential)
    return await fetch_staff_card(db, staff, card_id)


@router.get("/venues/{venue_id}/cards")
async def search_cards(
    db: Database,
    staff: VenueStaff,
    page: Paging,
    query: SearchText = "",
    kind: CardKind | None = None,
    status: CardStatus | None = None,
    linked: bool | None = None,
) -> Page[CardListItem]:
    """`query` is a whole number, its last 4 digits, or a holder's name or email address."""
    return await listing.search_cards(
        db, staff, page, query=query, kind=kind, status=status, linked=linked
    )


@router.post("/cards/{card_id}/link")
async def link_card_to_customer(
    db: Database, staff: CardStaff, card_id: UUID, body: CardCredentialRequest
) -> StaffCard:
    await linking.link_customer(db, staff, card_id, body.credential)
    return await fetch_staff_card(db, staff, card_id)


@router.post("/cards/{card_id}/unlink")
async def unlink_card(db: Database, staff: CardStaff, card_id: UUID) -> StaffCard:
    await linking.unlink_card(db, staff, card_id)
    return await fetch_staff_card(db, staff, card_id)


@router.post("/cards/{card_id}/unblock")
async def unblock_card(db: Database, staff: CardStaff, card_id: UUID) -> StaffCard:
    await controls.unblock_card(db, staff, card_id)
    return await fetch_staff_card(db, staff, card_id)


@router.post("/cards/{card_id}/release-reservations")
async def release_card_reservations(db: Database, staff: CardStaff, card_id: UUID) -> StaffCard:
    await controls.release_card_reservations(db, staff, card_id)
    return await fetch_staff_card(db, staff, card_id)
