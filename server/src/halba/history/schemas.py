from datetime import date
from enum import StrEnum, auto

from halba.core.pagination import Page
from halba.core.schemas import Response
from halba.pours.schemas import PourResponse
from halba.sessions.schemas import SessionResponse


class HistoryKind(StrEnum):
    POURS = auto()
    SESSIONS = auto()


class HistoryDayCost(Response):
    currency: str
    cost_minor: int


class HistoryDay(Response):
    """A calendar day in the requested time zone.

    The totals cover all of its records that match the filters, on any page, except voided pours.
    """

    date: date
    volume_ml: int
    costs: list[HistoryDayCost]


class HistoryPour(PourResponse):
    day: HistoryDay


class HistorySession(SessionResponse):
    """`day` is the day on which the session opened."""

    day: HistoryDay


class HistoryPage(Page[HistoryPour | HistorySession]):
    """The items are all pours or all sessions, as `kind` asks."""


class HistorySessionPage(Page[PourResponse]):
    """A session and one page of its pours."""

    session: SessionResponse
