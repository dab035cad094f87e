from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from rostrum.context import RequestContext
from rostrum.errors import ApiError
from rostrum.schemas import Schema

open_router = APIRouter(tags=["health"])


class HealthRead(Schema):
    status: Literal["ok"] = "ok"


class DatabaseUnavailableError(ApiError):
    status_code = 503


@open_router.get("/health")
async def check_health(context: RequestContext) -> HealthRead:
    try:
        await context.session.execute(select(1))
    except (DBAPIError, OSError) as error:
        raise DatabaseUnavailableError("server_error", "The database does not answer") from error
    return HealthRead()
