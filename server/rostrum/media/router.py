from fastapi import APIRouter

router = APIRouter(tags=["media"])
open_router = APIRouter(tags=["media"])
