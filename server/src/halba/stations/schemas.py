from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field, StrictBool

from halba.core.schemas import Name, Request, Response
from halba.kegs.schemas import KegCreate, KegResponse

MAX_TAP_COUNT = 100
MAX_TAP_NUMBER = 999

TapCount = Annotated[int, Field(strict=True, ge=1, le=MAX_TAP_COUNT)]
TapNumber = Annotated[int, Field(strict=True, ge=1, le=MAX_TAP_NUMBER)]


class TapsCreate(Request):
    tap_count: TapCount
    first_tap_number: TapNumber | None = Field(
        None, description="Defaults to the number after the station's highest, or 1."
    )


class StationCreate(TapsCreate):
    name: Name


class StationUpdate(Request):
    name: Name


class TapUpdate(Request):
    keg_id: UUID | MISSING | None = MISSING
    enabled: StrictBool | MISSING = MISSING


class KegReplacement(Request):
    current_keg_id: UUID | None = Field(
        description="Must match the tap's keg, so that a repeated request replaces it only once."
    )
    finish_current_keg: StrictBool
    keg_id: UUID | None = Field(None, description="An existing keg. Give this or `newKeg`.")
    new_keg: KegCreate | None = None


class TapResponse(Response):
    id: UUID
    station_id: UUID
    number: int
    enabled: bool
    keg_id: UUID | None
    keg: KegResponse | None
    last_cleaned_at: datetime | None
    cleaning_due: bool


class StationResponse(Response):
    id: UUID
    venue_id: UUID
    name: str
    last_seen_at: datetime | None
    online: bool
    retired_at: datetime | None
    taps: list[TapResponse]


class StationWithKeyResponse(StationResponse):
    api_key: str


class NextTapNumberResponse(Response):
    number: int
