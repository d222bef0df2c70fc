from uuid import UUID

from fastapi import APIRouter

from halba.auth.dependencies import CurrentUser
from halba.core.http.dependencies import Database, Paging
from halba.core.pagination import Page
from halba.models.membership import Role
from halba.models.product import Product
from halba.products import service
from halba.products.schemas import ProductCreate, ProductResponse, ProductUpdate
from halba.venues.access import require_record_staff
from halba.venues.dependencies import VenueManager

router = APIRouter(tags=["products"])


@router.get("/venues/{venue_id}/products")
async def list_products(
    db: Database, manager: VenueManager, page: Paging, archived: bool = False
) -> Page[ProductResponse]:
    return await service.list_products(db, manager, page, archived=archived)


@router.post("/venues/{venue_id}/products", status_code=201)
async def create_product(
    db: Database, manager: VenueManager, body: ProductCreate
) -> ProductResponse:
    return await service.create_product(db, manager, body)


@router.get("/products/{product_id}")
async def get_product(db: Database, user: CurrentUser, product_id: UUID) -> ProductResponse:
    await require_record_staff(db, user, Product, product_id, Role.MANAGER)
    return await service.get_product(db, product_id)


@router.patch("/products/{product_id}")
async def update_product(
    db: Database, user: CurrentUser, product_id: UUID, body: ProductUpdate
) -> ProductResponse:
    manager = await require_record_staff(db, user, Product, product_id, Role.MANAGER)
    return await service.update_product(db, manager, product_id, body)
