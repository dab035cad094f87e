from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from rostrum.context import RequestContext
from rostrum.schemas import Schema

open_router = APIRouter(tags=["health"])


class HealthRead(Schema):
    status: Literal["ok"] = "ok"


@open_router.get("/health")
async def check_health(context: RequestContext) -> HealthRead:
    await context.session.execute(select(1))
    return HealthRead()
