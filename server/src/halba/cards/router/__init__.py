from fastapi import APIRouter

from halba.cards.router import balance, customer, issuing, staff

router = APIRouter(tags=["cards"])
router.include_router(customer.router)
router.include_router(staff.router)
router.include_router(balance.router)
router.include_router(issuing.router)
