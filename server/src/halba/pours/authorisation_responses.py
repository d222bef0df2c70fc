"""The response to an authorisation request, and to a repeat of it."""

from uuid import UUID

from sqlalchemy import Connection, select

from halba.core.clock import get_current_time
from halba.core.errors import DomainError, ErrorCode
from halba.core.hashing import hash_secret
from halba.models.pour import PourAuthorisation
from halba.pours.authorisation_statements import NewAuthorisation, build_is_open_authorisation
from halba.pours.rules import AUTHORISATION_LIFETIME
from halba.pours.station_schemas import AuthorisationRequest, AuthorisationResponse


def hash_request(request: AuthorisationRequest) -> bytes:
    return hash_secret(request.model_dump_json())


def build_response(authorisation: NewAuthorisation) -> AuthorisationResponse:
    return AuthorisationResponse(
        authorisation_id=authorisation.id,
        max_volume_ml=authorisation.max_volume_ml,
        price_per_100ml_minor=authorisation.price_per_100ml_minor,
        product_name=authorisation.product_name,
        balance_minor=authorisation.opening_balance_minor,
        expires_in_seconds=int(AUTHORISATION_LIFETIME.total_seconds()),
    )


def find_first_response(
    connection: Connection, station_id: UUID, request: AuthorisationRequest
) -> AuthorisationResponse | None:
    """Return None for a new request id. Raise if it has ended or came with another body."""
    columns = PourAuthorisation.__table__.columns
    result = connection.execute(
        select(
            build_is_open_authorisation(get_current_time()),
            *(columns[name] for name in NewAuthorisation._fields),
        ).where(
            PourAuthorisation.station_id == station_id,
            PourAuthorisation.request_id == request.request_id,
        )
    )
    row = result.first()
    if row is None:
        return None
    is_open, *values = row
    authorisation = NewAuthorisation(*values)
    if not is_open or authorisation.request_hash != hash_request(request):
        raise DomainError(ErrorCode.IDEMPOTENCY_CONFLICT)
    return build_response(authorisation)
