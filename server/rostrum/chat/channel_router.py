from fastapi import APIRouter

from rostrum.accounts.authentication import ActiveMember
from rostrum.chat import channel_list
from rostrum.chat.channel_schemas import ChannelRead
from rostrum.context import RequestContext
from rostrum.pagination import Page

router = APIRouter(tags=["channels"])


@router.get("/channels")
async def list_channels(context: RequestContext, viewer: ActiveMember) -> Page[ChannelRead]:
    return await channel_list.list_joined_channels(context, viewer)
