from fastapi import APIRouter

from rostrum.accounts.authentication import SignedInCaller
from rostrum.context import RequestContext
from rostrum.notifications import push
from rostrum.notifications.schemas import PushTokenUpdate

open_router = APIRouter(tags=["notifications"])


@open_router.put("/me/push-token", status_code=204)
async def register_push_token(
    context: RequestContext, caller: SignedInCaller, body: PushTokenUpdate
) -> None:
    await push.register_push_token(context, caller, body)
