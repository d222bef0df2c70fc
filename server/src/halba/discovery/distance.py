"""The distance from the caller to a venue."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, Double, Integer, cast, func

from halba.models.venue import Venue

EARTH_RADIUS_METRES = 6_371_000


@dataclass(frozen=True)
class Position:
    lat: float
    lng: float


def build_distance_metres(position: Position) -> ColumnElement[int]:
    """Return the great-circle distance, by the haversine formula.

    It is written with cosines only, because PostgreSQL raises an underflow error when the square
    of a tiny sine rounds to 0.
    """
    angle_cosine = _build_cosine(Venue.lat - position.lat) - (
        _build_cosine(Venue.lat)
        * _build_cosine(position.lat)
        * (1 - _build_cosine(Venue.lng - position.lng))
    )
    angle = func.acos(func.greatest(angle_cosine, -1), type_=Double)
    return cast(angle * EARTH_RADIUS_METRES, Integer)


def _build_cosine(degrees: object) -> ColumnElement[float]:
    return func.cosd(degrees, type_=Double)
