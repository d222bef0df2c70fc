"""States of a keg that follow from its level and its tap."""

from halba.models.keg import Keg, KegStatus

LOW_LEVEL_PERCENT = 15


def is_keg_low(keg: Keg) -> bool:
    return keg.remaining_ml * 100 < keg.size_ml * LOW_LEVEL_PERCENT


def derive_keg_status(keg: Keg) -> KegStatus:
    if keg.remaining_ml == 0:
        return KegStatus.EMPTY
    if keg.tap_id is None and keg.remaining_ml == keg.size_ml:
        return KegStatus.FULL
    return KegStatus.IN_USE
