from typing import Annotated

from pydantic import Field

from halba.core.schemas import Request, Response


class DrinkLimitExtensionCreate(Request):
    drink_count: Annotated[int, Field(strict=True, ge=1, le=10)]


class DrinkAllowance(Response):
    """Standard drinks in the current business day. Used and left have one decimal."""

    # The venue's limit plus `extension_drink_count`.
    limit_drink_count: int
    extension_drink_count: int
    used_drink_count: float
    left_drink_count: float
