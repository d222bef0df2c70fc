"""Conversions between beer, pure alcohol in microlitres, and standard drinks."""

# 12 g of ethanol.
STANDARD_DRINK_UL = 15_200


def convert_to_basis_points(abv: float) -> int:
    return round(abv * 100)


def get_alcohol_ul(volume_ml: int, abv_basis_points: int) -> int:
    return volume_ml * abv_basis_points // 10


def get_volume_limit_ml(alcohol_ul: int, abv_basis_points: int) -> int:
    """Return the largest volume that holds at most `alcohol_ul`. The ABV must be above 0."""
    return alcohol_ul * 10 // abv_basis_points
