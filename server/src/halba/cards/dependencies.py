"""Request values of the routes under `/cards/{card_id}`."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database
from halba.models.card import Card
from halba.models.membership import Role
from halba.venues.access import Staff, require_record_staff


async def _require_card_staff(db: Database, user: CurrentUser, card_id: UUID) -> Staff:
    return await require_record_staff(db, user, Card, card_id, Role.OPERATOR)


CardStaff = Annotated[Staff, Depends(_require_card_staff)]
IdempotencyKeyHeader = Annotated[str, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,200}$")]
