from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from halba.age_verifications.schemas import AgeVerificationResponse
from halba.cards.credentials import Credential, TagUid
from halba.core.pagination import Page
from halba.core.schemas import Reason, Request, Response
from halba.drink_limits.schemas import DrinkAllowance
from halba.models.card import CardKind, CardStatus, ServicePurpose
from halba.models.ledger import PaymentMethod, TransactionType
from halba.products.schemas import ProductSummary
from halba.venues.summary import VenueSummary

MAX_CHANGE_MINOR = 100_000
# Loads accumulate, so a whole balance can exceed `MAX_CHANGE_MINOR`.
MAX_DEBIT_MINOR = 1_000_000_000
MAX_BATCH_SIZE = 500

DebitAmount = Annotated[int, Field(strict=True, ge=1, le=MAX_DEBIT_MINOR)]
RefundMethod = Literal[PaymentMethod.CASH, PaymentMethod.BANK_CARD]


class CardCredentialRequest(Request):
    credential: Credential


class CardIssueRequest(Request):
    card_count: Annotated[int, Field(strict=True, ge=1, le=MAX_BATCH_SIZE)]
    tag_uid: TagUid | None = None


class ServiceCardIssueRequest(Request):
    membership_id: UUID
    purpose: ServicePurpose


class CardTagRequest(Request):
    tag_uid: TagUid


class CardLoadRequest(Request):
    amount_minor: Annotated[int, Field(strict=True, ge=1, le=MAX_CHANGE_MINOR)]
    payment_method: PaymentMethod


class CardAdjustRequest(Request):
    amount_minor: Annotated[int, Field(strict=True, ge=-MAX_CHANGE_MINOR, le=MAX_CHANGE_MINOR)]
    reason: Reason


class CardRefundRequest(Request):
    amount_minor: DebitAmount
    payment_method: RefundMethod


class CardTransferRequest(Request):
    target_card_id: UUID
    amount_minor: DebitAmount


class CardReplaceRequest(Request):
    target_card_id: UUID


class CardReturnRequest(Request):
    """`expectedRefundMinor` is the amount that staff saw. Any other payout is refused."""

    expected_refund_minor: Annotated[int, Field(strict=True, ge=0, le=MAX_DEBIT_MINOR)]
    payment_method: RefundMethod


class CardFields(Response):
    id: UUID
    venue_id: UUID
    owner_id: UUID | None
    kind: CardKind
    status: CardStatus
    number_last4: str
    balance_minor: int
    complimentary_minor: int
    created_at: datetime


class CardResponse(CardFields):
    """A card as its owner sees it."""

    venue: VenueSummary


class CurrencyTotal(Response):
    currency: str
    balance_minor: int
    card_count: int


class OwnedCardPage(Page[CardResponse]):
    """`totals` covers all of the user's cards, not only this page."""

    totals: list[CurrencyTotal]


class CardLinkPreview(Response):
    venue: VenueSummary
    number_last4: str
    balance_minor: int


class CardHolder(Response):
    """The owner of a guest's card, or the staff member of a service card."""

    id: UUID
    display_name: str
    email: str | None


class CardListItem(CardFields):
    holder: CardHolder | None
    tag_uid: str | None
    service_purpose: ServicePurpose | None
    has_holder_left: bool


class CardSession(Response):
    id: UUID
    opened_at: datetime
    total_ml: int
    total_minor: int


class StaffCard(CardListItem, CardResponse):
    """A card with all that the bar needs to serve its current holder."""

    available_minor: int
    reserved_minor: int
    # The paid part of the balance, as far as it is available.
    refundable_minor: int
    open_session: CardSession | None
    age_check_required: bool
    age_verification: AgeVerificationResponse | None
    drink_allowance: DrinkAllowance | None


class IssuedCard(CardFields):
    number: str
    tag_uid: str | None


class IssuedCardBatch(Response):
    id: UUID
    items: list[IssuedCard]


class CardBatchResponse(Response):
    id: UUID
    card_count: int
    first_card_last4: str
    created_at: datetime


class TransactionPour(Response):
    id: UUID
    session_id: UUID
    product: ProductSummary
    volume_ml: int
    tap_number: int
    is_voided: bool


class TransactionResponse(Response):
    """`reason`, `byUserId` and `byUserName` are null unless the caller is staff."""

    id: UUID
    card_id: UUID
    type: TransactionType
    amount_minor: int
    payment_method: PaymentMethod | None
    reason: str | None
    by_user_id: UUID | None
    by_user_name: str | None
    counterpart_last4: str | None
    pour: TransactionPour | None
    at: datetime
