from fastapi import APIRouter

router = APIRouter(tags=["happy_hours"])
