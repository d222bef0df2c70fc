from datetime import datetime, time
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, PlainSerializer, WithJsonSchema

from halba.core.schemas import Name, Request, Response

MAX_PRODUCT_COUNT = 200


def _check_time_of_day(value: time) -> time:
    if value != time(value.hour, value.minute):
        raise ValueError("expected HH:MM, without seconds or a UTC offset")
    return value


TimeOfDay = Annotated[
    time,
    AfterValidator(_check_time_of_day),
    PlainSerializer(lambda value: value.isoformat("minutes"), return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]
SortedUnique = AfterValidator(lambda values: sorted(set(values)))
DiscountPercent = Annotated[int, Field(strict=True, ge=1, le=99)]
Weekdays = Annotated[
    list[Annotated[int, Field(strict=True, ge=1, le=7)]],
    Field(min_length=1, max_length=7),
    SortedUnique,
]
ProductIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_PRODUCT_COUNT), SortedUnique]


class HappyHourCreate(Request):
    name: Name
    discount_percent: DiscountPercent
    weekdays: Weekdays = Field(description="ISO weekdays on which it starts; Monday is 1.")
    start_time: TimeOfDay
    end_time: TimeOfDay = Field(description="At or before `startTime`, it is on the next day.")
    product_ids: ProductIds | None = Field(None, description="Null means every product.")


class HappyHourUpdate(Request):
    name: Name | MISSING = MISSING
    discount_percent: DiscountPercent | MISSING = MISSING
    weekdays: Weekdays | MISSING = MISSING
    start_time: TimeOfDay | MISSING = MISSING
    end_time: TimeOfDay | MISSING = MISSING
    product_ids: ProductIds | MISSING | None = MISSING


class HappyHourResponse(Response):
    id: UUID
    venue_id: UUID
    name: str
    discount_percent: int
    weekdays: list[int]
    start_time: TimeOfDay
    end_time: TimeOfDay
    product_ids: list[UUID] | None
    active_until: datetime | None = Field(description="Set while the discount applies.")
