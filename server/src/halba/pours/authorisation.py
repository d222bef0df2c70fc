"""Deciding whether a tap may pour, and how much."""

from datetime import datetime

from pydantic import TypeAdapter
from sqlalchemy import Connection

from halba.card_tokens.redemption import check_token_usable
from halba.cards.credentials import Identifier, IdentifierKind, parse_credential
from halba.core.business_day import get_business_date, get_business_day_start
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.localization import Message
from halba.drink_limits.alcohol import convert_to_basis_points, get_volume_limit_ml
from halba.drink_limits.usage import DrinkUsage
from halba.happy_hours.pricing import HappyHourTerms, get_current_price
from halba.models.base import create_id
from halba.models.card import CardStatus
from halba.pours import authorisation_statements as statements
from halba.pours.authorisation_refusals import explain_missing_card, record_token_refusal
from halba.pours.authorisation_responses import build_response, find_first_response, hash_request
from halba.pours.authorisation_statements import LockedCard, NewAuthorisation, TapReading
from halba.pours.rules import (
    AUTHORISATION_LIFETIME,
    cap_volume,
    get_balance_limit_ml,
    get_cost_minor,
)
from halba.pours.station_access import (
    StationCall,
    authenticate_station,
    check_not_retired,
    mark_seen,
)
from halba.pours.station_schemas import AuthorisationRequest, AuthorisationResponse

HAPPY_HOURS_ADAPTER = TypeAdapter(list[HappyHourTerms])

UNKNOWN_TAP = Message(
    en="This station has no tap with that number", ro="Stația nu are un robinet cu acest număr"
)


def authorise_pour(call: StationCall, request: AuthorisationRequest) -> AuthorisationResponse:
    """A repeated request is always refused at first, so only a refusal looks for an earlier one."""
    identifier = parse_credential(request.credential)
    try:
        return _create_authorisation(call, request, identifier)
    except DomainError as refusal:
        call.connection.rollback()
        station_id = authenticate_station(call)
        if response := find_first_response(call.connection, station_id, request):
            return response
        record_token_refusal(call.connection, identifier, refusal.code)
        raise


def _create_authorisation(
    call: StationCall, request: AuthorisationRequest, identifier: Identifier
) -> AuthorisationResponse:
    connection = call.connection
    card = _lock_card(call, identifier)
    now = get_current_time()
    _check_card(card, now)
    tap = _read_tap(connection, card, request.tap_number, now)

    max_volume_ml = min(request.requested_ml or card.max_pour_ml, card.max_pour_ml)
    price = abv_basis_points = 0
    if card.service_purpose is None:
        if tap.alcoholic and card.age_check_required and not tap.is_holder_verified:
            raise DomainError(ErrorCode.AGE_VERIFICATION_REQUIRED)
        price = _get_price(tap, card.timezone, now)
        abv_basis_points = convert_to_basis_points(tap.abv) if tap.alcoholic else 0
        balance_limit_ml = get_balance_limit_ml(card.balance_minor - tap.reserved_minor, price)
        max_volume_ml = cap_volume(max_volume_ml, balance_limit_ml, ErrorCode.INSUFFICIENT_BALANCE)
    if card.drink_limit is not None and abv_basis_points > 0:
        left_ul = _fetch_left_alcohol_ul(connection, card, card.drink_limit, now)
        drink_limit_ml = get_volume_limit_ml(left_ul, abv_basis_points)
        max_volume_ml = cap_volume(max_volume_ml, drink_limit_ml, ErrorCode.DRINK_LIMIT_REACHED)

    authorisation = NewAuthorisation(
        id=create_id(),
        venue_id=card.venue_id,
        station_id=card.station_id,
        request_id=request.request_id,
        request_hash=hash_request(request),
        card_id=card.id,
        card_generation=card.generation,
        holder_id=card.owner_id,
        tap_id=tap.tap_id,
        keg_id=tap.keg_id,
        product_id=tap.id,
        product_name=tap.name,
        price_per_100ml_minor=price,
        abv_basis_points=abv_basis_points,
        service_purpose=card.service_purpose,
        max_volume_ml=max_volume_ml,
        max_cost_minor=get_cost_minor(max_volume_ml, price),
        opening_balance_minor=card.balance_minor,
        created_at=now,
        expires_at=now + AUTHORISATION_LIFETIME,
    )
    if tap.has_idle_session:
        connection.execute(statements.CLOSE_IDLE_SESSION, {"locked_card_id": card.id, "now": now})
    result = connection.execute(
        statements.INSERT_AUTHORISATION,
        {
            **authorisation.build_parameters(),
            "new_session_id": create_id(),
            "token_id": card.token_id,
        },
    )
    if result.first() is None:
        raise DomainError(ErrorCode.IDEMPOTENCY_CONFLICT)
    mark_seen(call, card.last_seen_at, now)
    return build_response(authorisation)


def _lock_card(call: StationCall, identifier: Identifier) -> LockedCard:
    is_token = identifier.kind == IdentifierKind.TOKEN
    result = call.connection.execute(
        statements.LOCK_CARD_BY_KIND[identifier.kind],
        {
            "key_hash": call.key_hash,
            "identifier": identifier.token_hash if is_token else identifier.value,
        },
    )
    row = result.first()
    if row is None:
        raise explain_missing_card(call.connection, identifier)
    return LockedCard(*row)


def _check_card(card: LockedCard, now: datetime) -> None:
    check_not_retired(card.retired_at)
    if card.token_expires_at is not None:
        check_token_usable(card.token_used_at, card.token_expires_at, now)
    has_holder_left = card.service_purpose is not None and card.service_membership_id is None
    if card.status == CardStatus.BLOCKED or has_holder_left:
        raise DomainError(ErrorCode.CARD_BLOCKED)


def _read_tap(
    connection: Connection, card: LockedCard, tap_number: int, now: datetime
) -> TapReading:
    result = connection.execute(
        statements.READ_TAP,
        {
            "locked_card_id": card.id,
            "station_id": card.station_id,
            "tap_number": tap_number,
            "now": now,
        },
    )
    row = result.first()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND, UNKNOWN_TAP)
    tap = TapReading._make(row)
    if not tap.enabled:
        raise DomainError(ErrorCode.TAP_DISABLED)
    if tap.keg_id is None:
        raise DomainError(ErrorCode.TAP_HAS_NO_KEG)
    if tap.is_card_in_use:
        raise DomainError(ErrorCode.CARD_IN_USE)
    return tap


def _get_price(tap: TapReading, timezone: str, now: datetime) -> int:
    happy_hours = HAPPY_HOURS_ADAPTER.validate_json(tap.happy_hours_json or "[]")
    return get_current_price(tap, happy_hours, timezone, now).price_per_100ml_minor


def _fetch_left_alcohol_ul(
    connection: Connection, card: LockedCard, drink_limit: int, now: datetime
) -> int:
    if card.owner_id is not None:
        connection.execute(statements.LOCK_OWNER, {"owner_id": str(card.owner_id)})
    day_start = get_business_day_start(card, get_business_date(card, now))
    result = connection.execute(
        statements.READ_DRINK_USAGE, {"locked_card_id": card.id, "day_start": day_start, "now": now}
    )
    return DrinkUsage(*result.one()).get_left_ul(drink_limit)
