"""How a person is named in a venue's logs and reports."""

from uuid import UUID

from sqlalchemy import ColumnElement, case, exists, func, select
from sqlalchemy.orm import QueryableAttribute, aliased

from halba.models.membership import Membership
from halba.models.user import User

_person = aliased(User)


def build_person_name(
    user_id: QueryableAttribute[UUID | None], venue_id: UUID
) -> ColumnElement[str | None]:
    """Select the display name or, for staff of `venue_id` who have none, the email address."""
    is_staff = exists().where(Membership.user_id == _person.id, Membership.venue_id == venue_id)
    name = func.coalesce(func.nullif(_person.display_name, ""), case((is_staff, _person.email)))
    return select(name).where(_person.id == user_id).scalar_subquery()
