from fastapi import APIRouter

open_router = APIRouter(tags=["support"])
