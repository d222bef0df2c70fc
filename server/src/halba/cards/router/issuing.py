"""Routes that create cards and their credentials. Only these responses hold card numbers."""

from uuid import UUID

from fastapi import APIRouter

from halba.auth.dependencies import CurrentUser
from halba.cards import issuing
from halba.cards.dependencies import CardStaff
from halba.cards.detail import fetch_staff_card
from halba.cards.schemas import (
    CardBatchResponse,
    CardIssueRequest,
    CardTagRequest,
    IssuedCardBatch,
    ServiceCardIssueRequest,
    StaffCard,
)
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.models.card import CardBatch
from halba.models.membership import Role
from halba.venues.access import require_record_staff
from halba.venues.dependencies import VenueManager, VenueStaff

router = APIRouter()


@router.post("/venues/{venue_id}/cards", status_code=201)
async def issue_cards(db: Database, staff: VenueStaff, body: CardIssueRequest) -> IssuedCardBatch:
    return await issuing.issue_cards(db, staff, body)


@router.post("/venues/{venue_id}/service-cards", status_code=201)
async def issue_service_card(
    db: Database, manager: VenueManager, body: ServiceCardIssueRequest
) -> IssuedCardBatch:
    return await issuing.issue_service_card(db, manager, body)


@router.post("/cards/{card_id}/tag")
async def attach_card_tag(
    db: Database, staff: CardStaff, card_id: UUID, body: CardTagRequest
) -> StaffCard:
    await issuing.attach_tag(db, staff, card_id, body.tag_uid)
    return await fetch_staff_card(db, staff, card_id)


@router.get("/venues/{venue_id}/card-batches")
async def list_card_batches(
    db: Database, manager: VenueManager, page: Paging
) -> Page[CardBatchResponse]:
    return await issuing.list_batches(db, manager, page)


@router.post("/card-batches/{batch_id}/export")
async def export_card_batch(db: Database, user: CurrentUser, batch_id: UUID) -> IssuedCardBatch:
    manager = await require_record_staff(db, user, CardBatch, batch_id, Role.MANAGER)
    return await issuing.export_batch(db, manager, batch_id)
