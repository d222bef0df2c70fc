from fastapi import APIRouter

router = APIRouter(tags=["drink_limits"])
