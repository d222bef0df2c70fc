from fastapi import APIRouter

router = APIRouter(tags=["age_verifications"])
