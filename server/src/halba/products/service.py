from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from halba.audit.recording import Change, apply_changes, record_audit_entry
from halba.core.errors import DomainError, ErrorCode, FieldError
from halba.core.localization import Message
from halba.core.pagination import Page, PageRequest, fetch_page
from halba.models.audit import AuditAction
from halba.models.keg import Keg, KegStatus
from halba.models.product import Product
from halba.products.locking import lock_inventory
from halba.products.schemas import ProductCreate, ProductResponse, ProductUpdate
from halba.venues.access import Staff, get_venue_record

MAX_ALCOHOL_FREE_ABV = 0.5

MUST_BE_ALCOHOLIC = Message(
    en="A product above 0.5% ABV must be marked as alcoholic.",
    ro="Un produs cu peste 0,5% alcool trebuie marcat ca alcoolic.",
)
PRODUCT_ON_TAP = Message(
    en="This product is on tap. Take its kegs off the taps first.",
    ro="Acest produs este la robinet. Scoate mai întâi butoaiele de pe robinete.",
)
PRODUCT_ARCHIVED = Message(
    en="This product is archived. Restore it first.",
    ro="Acest produs este arhivat. Restaurează-l mai întâi.",
)

_IS_ON_TAP = exists().where(
    Keg.product_id == Product.id, Keg.status == KegStatus.IN_USE, Keg.tap_id.is_not(None)
)


async def list_products(
    db: AsyncSession, staff: Staff, page: PageRequest, *, archived: bool
) -> Page[ProductResponse]:
    return await fetch_page(
        db,
        select(Product, _IS_ON_TAP).where(
            Product.venue_id == staff.venue.id, Product.archived == archived
        ),
        page,
        sort_keys=[Product.name, Product.id],
        build_item=_build_response,
        descending=False,
    )


async def get_product(db: AsyncSession, product_id: UUID) -> ProductResponse:
    result = await db.execute(select(Product, _IS_ON_TAP).where(Product.id == product_id))
    return _build_response(*result.one())


async def require_active_product(db: AsyncSession, staff: Staff, product_id: UUID) -> Product:
    """Return a product that is not archived. The answer holds only under `lock_inventory`."""
    product = await get_venue_record(db, staff, Product, product_id)
    if product.archived:
        raise FieldError("productId", PRODUCT_ARCHIVED, ErrorCode.INVALID_STATE)
    return product


async def create_product(db: AsyncSession, staff: Staff, body: ProductCreate) -> ProductResponse:
    product = Product(venue_id=staff.venue.id, **body.model_dump())
    _check_alcoholic_flag(product)
    db.add(product)
    price = Change("price_per_100ml_minor", None, product.price_per_100ml_minor)
    record_audit_entry(
        db, staff, AuditAction.PRODUCT_CREATED, subject_label=product.name, changes=[price]
    )
    await db.flush()
    return _build_response(product, on_tap=False)


async def update_product(
    db: AsyncSession, staff: Staff, product_id: UUID, body: ProductUpdate
) -> ProductResponse:
    await lock_inventory(db, staff)
    product = await get_venue_record(db, staff, Product, product_id)
    on_tap = (await get_product(db, product_id)).on_tap
    if body.archived is True and on_tap:
        raise DomainError(ErrorCode.INVALID_STATE, PRODUCT_ON_TAP)
    changes = apply_changes(product, body.model_dump())
    _check_alcoholic_flag(product)
    if changes:
        record_audit_entry(
            db, staff, AuditAction.PRODUCT_CHANGED, subject_label=product.name, changes=changes
        )
    return _build_response(product, on_tap)


def _check_alcoholic_flag(product: Product) -> None:
    if product.abv > MAX_ALCOHOL_FREE_ABV and not product.alcoholic:
        raise FieldError("alcoholic", MUST_BE_ALCOHOLIC)


def _build_response(product: Product, on_tap: bool) -> ProductResponse:
    return ProductResponse.from_record(product, on_tap=on_tap)
