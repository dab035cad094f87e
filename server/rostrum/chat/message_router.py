from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember
from rostrum.chat import history
from rostrum.chat.message_schemas import MessagePage
from rostrum.context import RequestContext

router = APIRouter(tags=["messages"])


@router.get("/channels/{channel_id}/messages")
async def list_messages(
    context: RequestContext,
    viewer: ActiveMember,
    channel_id: UUID,
    cursor: Annotated[int | None, Query(ge=1, lt=2**53)] = None,
) -> MessagePage:
    return await history.list_messages(context, viewer, channel_id, cursor)
