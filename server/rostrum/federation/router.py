from fastapi import APIRouter

from rostrum.context import RequestContext
from rostrum.federation import service
from rostrum.federation.schemas import FederationRead

open_router = APIRouter(tags=["federation"])


@open_router.get("/federation")
async def get_federation(context: RequestContext) -> FederationRead:
    return FederationRead.model_validate(await service.get_federation(context))
