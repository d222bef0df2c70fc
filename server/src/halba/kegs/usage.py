"""Where the contents of a keg went."""

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from halba.kegs.schemas import KegUsage
from halba.models.card import ServicePurpose
from halba.models.keg import Keg, KegCorrection, KegStatus
from halba.models.pour import Pour

_METERED_ML = Pour.volume_ml + Pour.unbilled_ml
# A cleaning pour meters cleaning fluid, not the keg's contents.
_IS_DRAWN = Pour.service_purpose.is_distinct_from(ServicePurpose.CLEANING)
_IS_GUEST_POUR = Pour.service_purpose.is_(None)
_IS_SOLD = _IS_GUEST_POUR & Pour.voided_at.is_(None)


def build_unclamped_level() -> ColumnElement[int]:
    """Return the level that the enclosing query's keg has by its records. It can be negative."""
    corrected_ml = select(_sum_where(KegCorrection.delta_ml, true())).where(
        KegCorrection.keg_id == Keg.id
    )
    drawn_ml = select(_sum_where(_METERED_ML, _IS_DRAWN)).where(Pour.keg_id == Keg.id)
    return Keg.size_ml + corrected_ml.scalar_subquery() - drawn_ml.scalar_subquery()


async def fetch_keg_usage(db: AsyncSession, keg: Keg) -> KegUsage:
    # The level is read in the same snapshot as the pours, so that the volumes add up.
    result = await db.execute(
        select(
            Keg.remaining_ml,
            _sum_where(Pour.volume_ml, _IS_SOLD),
            _sum_where(_METERED_ML, ~_IS_GUEST_POUR & _IS_DRAWN),
            _sum_where(Pour.unbilled_ml, _IS_GUEST_POUR),
            _sum_where(Pour.volume_ml, _IS_GUEST_POUR & Pour.voided_at.is_not(None)),
            _sum_where(Pour.cost_minor, _IS_SOLD),
        )
        .outerjoin_from(Keg, Pour)
        .where(Keg.id == keg.id)
        .group_by(Keg.id)
    )
    remaining_ml, sold_ml, service_ml, unbilled_ml, voided_ml, revenue_minor = result.one()
    drawn_ml = sold_ml + service_ml + unbilled_ml + voided_ml
    is_finished = keg.status == KegStatus.EMPTY
    return KegUsage(
        sold_ml=sold_ml,
        service_ml=service_ml,
        unbilled_ml=unbilled_ml,
        voided_ml=voided_ml,
        unaccounted_ml=keg.size_ml - remaining_ml - drawn_ml,
        revenue_minor=revenue_minor,
        yield_percent=round(sold_ml * 100 / keg.size_ml, 1) if is_finished else None,
    )


def _sum_where(
    amount: ColumnElement[int] | QueryableAttribute[int], condition: ColumnElement[bool]
) -> ColumnElement[int]:
    return func.coalesce(func.sum(amount).filter(condition), 0)
