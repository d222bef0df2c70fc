"""Recording a station's report, exactly once and whatever changed since its authorisation."""

from datetime import datetime

from sqlalchemy import Connection

from halba.cards.ledger import LedgerEntry, get_complimentary_share
from halba.core.business_day import get_business_date
from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.drink_limits.alcohol import get_alcohol_ul
from halba.models.base import create_id
from halba.models.card import ServicePurpose
from halba.models.ledger import TransactionType
from halba.pours import settlement_statements as statements
from halba.pours.rules import Charge, get_charge
from halba.pours.settlement_statements import LockedAuthorisation
from halba.pours.station_access import StationCall, mark_seen
from halba.pours.station_schemas import PourReport, PourReportResponse


def settle_pour(call: StationCall, report: PourReport) -> PourReportResponse:
    result = call.connection.execute(
        statements.LOCK_AUTHORISATION,
        {"key_hash": call.key_hash, "reported_id": report.authorisation_id},
    )
    row = result.first()
    if row is None:
        raise DomainError(ErrorCode.NOT_FOUND)
    authorisation = LockedAuthorisation._make(row)
    now = get_current_time()
    mark_seen(call, authorisation.last_seen_at, now)
    if authorisation.settled_at is not None:
        return _fetch_first_response(call.connection, report)

    charge = _get_report_charge(authorisation, report.volume_ml)
    # After an unlink or a return, the balance is the next holder's.
    balance_minor = (
        authorisation.balance_minor - charge.cost_minor if authorisation.is_same_holder else 0
    )
    parameters = {"reported_id": authorisation.id, "new_balance_minor": balance_minor, "now": now}
    if report.volume_ml == 0:
        call.connection.execute(statements.MARK_SETTLED, parameters)
    else:
        poured_at = min(now, authorisation.expires_at)
        if authorisation.service_purpose == ServicePurpose.CLEANING:
            call.connection.execute(
                statements.MARK_TAP_CLEANED,
                {"reported_id": authorisation.id, "poured_at": poured_at},
            )
        call.connection.execute(
            statements.RECORD_POUR,
            parameters | _build_pour_parameters(authorisation, charge, poured_at),
        )
    return PourReportResponse(**vars(charge), balance_minor=balance_minor)


def _get_report_charge(authorisation: LockedAuthorisation, metered_ml: int) -> Charge:
    if authorisation.service_purpose is not None:
        return Charge(volume_ml=metered_ml, unbilled_ml=0, cost_minor=0)
    if not authorisation.is_same_holder:
        return Charge(volume_ml=0, unbilled_ml=metered_ml, cost_minor=0)
    return get_charge(
        metered_ml,
        authorisation.max_volume_ml,
        authorisation.price_per_100ml_minor,
        authorisation.balance_minor,
    )


def _build_pour_parameters(
    authorisation: LockedAuthorisation, charge: Charge, poured_at: datetime
) -> dict[str, object]:
    pour_id = create_id()
    business_date = get_business_date(authorisation, poured_at)
    metered_ml = charge.volume_ml + charge.unbilled_ml
    entry = LedgerEntry(
        card_id=authorisation.card_id,
        type=TransactionType.POUR,
        amount_minor=-charge.cost_minor,
        complimentary_minor=-get_complimentary_share(
            charge.cost_minor, authorisation.complimentary_minor
        ),
        pour_id=pour_id,
        business_date=business_date,
        at=poured_at,
    )
    return {
        **entry.build_parameters(),
        "new_pour_id": pour_id,
        "pour_volume_ml": charge.volume_ml,
        "pour_unbilled_ml": charge.unbilled_ml,
        "pour_cost_minor": charge.cost_minor,
        "pour_alcohol_ul": get_alcohol_ul(metered_ml, authorisation.abv_basis_points),
        "pour_business_date": business_date,
        "poured_at": poured_at,
        "drawn_ml": 0 if authorisation.service_purpose == ServicePurpose.CLEANING else metered_ml,
    }


def _fetch_first_response(connection: Connection, report: PourReport) -> PourReportResponse:
    result = connection.execute(
        statements.READ_FIRST_RESPONSE, {"reported_id": report.authorisation_id}
    )
    response = PourReportResponse.from_record(result.one())
    if response.volume_ml + response.unbilled_ml != report.volume_ml:
        raise DomainError(ErrorCode.IDEMPOTENCY_CONFLICT)
    return response
