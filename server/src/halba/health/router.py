from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from halba.core.http.dependencies import Database
from halba.core.schemas import Response

router = APIRouter(tags=["health"])


class Health(Response):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(db: Database) -> Health:
    """Answers 503 while the database is unreachable."""
    await db.execute(select(1))
    return Health()
