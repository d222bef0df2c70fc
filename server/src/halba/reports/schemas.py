from datetime import date
from uuid import UUID

from pydantic import Field

from halba.core.schemas import Response
from halba.models.ledger import PaymentMethod
from halba.products.schemas import ProductSummary


class PaymentMethodTotals(Response):
    payment_method: PaymentMethod
    loads_minor: int
    refunds_minor: int
    net_minor: int = Field(description="Loads less refunds: what the till should have gained.")


class OperatorTotals(Response):
    user_id: UUID | None = Field(description="Null for the rows of erased accounts.")
    name: str | None
    loads_minor: int
    refunds_minor: int
    adjustments_minor: int
    by_payment_method: list[PaymentMethodTotals]


class ProductTotals(Response):
    product: ProductSummary
    pour_count: int
    volume_ml: int
    revenue_minor: int


class DayTotals(Response):
    business_date: date
    volume_ml: int
    revenue_minor: int


class ReportSummary(Response):
    """Opening liability + loads - revenue - refunds + adjustments = closing liability."""

    first_date: date = Field(alias="from")
    last_date: date = Field(alias="to")
    currency: str
    opening_liability_minor: int
    loads_minor: int
    revenue_minor: int = Field(description="Pour charges less the voids of the same days.")
    refunds_minor: int
    adjustments_minor: int
    closing_liability_minor: int
    voids_minor: int
    pour_count: int
    volume_ml: int = Field(description="Billed volume less the voids of the same days.")
    by_payment_method: list[PaymentMethodTotals]
    by_operator: list[OperatorTotals]
    by_product: list[ProductTotals]
    by_day: list[DayTotals]
