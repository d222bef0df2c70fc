from fastapi import APIRouter

router = APIRouter(tags=["card_tokens"])
