"""Reading kegs with their product and tap."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.core.pagination import Page, PageRequest, SortKey, fetch_page
from halba.kegs.schemas import (
    KegCorrectionResponse,
    KegDetailResponse,
    KegGroup,
    KegResponse,
    KegTap,
)
from halba.kegs.status import is_keg_low
from halba.kegs.usage import fetch_keg_usage
from halba.models.keg import Keg, KegCorrection, KegStatus
from halba.models.product import Product
from halba.models.station import Station, Tap
from halba.products.schemas import ProductSummary
from halba.venues.access import Staff
from halba.venues.person_names import build_person_name

_GROUP_CONDITIONS: dict[KegGroup, ColumnElement[bool]] = {
    KegGroup.ON_TAP: Keg.tap_id.is_not(None),
    KegGroup.IN_STOCK: Keg.tap_id.is_(None) & Keg.status.in_([KegStatus.FULL, KegStatus.IN_USE]),
    KegGroup.FINISHED: Keg.emptied_at.is_not(None),
}
_SORT_KEYS: dict[KegGroup | None, list[SortKey]] = {
    None: [Keg.id],
    KegGroup.ON_TAP: [Tap.number, Tap.id],
    KegGroup.IN_STOCK: [Product.name, Keg.id],
    KegGroup.FINISHED: [Keg.emptied_at, Keg.id],
}


def select_kegs() -> Select[Keg, Product, Tap, Station]:
    """Select the arguments of `build_keg_response`. The tap and station are outer-joined."""
    return (
        select(Keg, Product, Tap, Station)
        .join_from(Keg, Product)
        .outerjoin(Tap, Tap.id == Keg.tap_id)
        .outerjoin(Station, Station.id == Tap.station_id)
    )


def build_keg_response(
    keg: Keg, product: Product, tap: Tap | None, station: Station | None
) -> KegResponse:
    return KegResponse.from_record(
        keg,
        product=ProductSummary.from_record(product),
        low=is_keg_low(keg),
        tap=KegTap.from_record(tap, station_name=station.name) if tap and station else None,
    )


async def list_kegs(
    db: AsyncSession,
    staff: Staff,
    page: PageRequest,
    *,
    status: KegStatus | None,
    group: KegGroup | None,
) -> Page[KegResponse]:
    statement = select_kegs().where(Keg.venue_id == staff.venue.id)
    if status is not None:
        statement = statement.where(Keg.status == status)
    if group is not None:
        statement = statement.where(_GROUP_CONDITIONS[group])
    return await fetch_page(
        db,
        statement,
        page,
        sort_keys=_SORT_KEYS[group],
        build_item=build_keg_response,
        descending=group in (None, KegGroup.FINISHED),
    )


async def get_keg_detail(db: AsyncSession, keg_id: UUID) -> KegDetailResponse:
    keg, product, tap, station = (await db.execute(select_kegs().where(Keg.id == keg_id))).one()
    return KegDetailResponse.from_record(
        build_keg_response(keg, product, tap, station), usage=await fetch_keg_usage(db, keg)
    )


async def list_corrections(
    db: AsyncSession, staff: Staff, keg_id: UUID, page: PageRequest
) -> Page[KegCorrectionResponse]:
    return await fetch_page(
        db,
        select(KegCorrection, build_person_name(KegCorrection.by_user_id, staff.venue.id)).where(
            KegCorrection.keg_id == keg_id
        ),
        page,
        sort_keys=[KegCorrection.at, KegCorrection.id],
        build_item=_build_correction_response,
    )


def _build_correction_response(
    correction: KegCorrection, user_name: str | None
) -> KegCorrectionResponse:
    return KegCorrectionResponse.from_record(correction, by_user_name=user_name)
