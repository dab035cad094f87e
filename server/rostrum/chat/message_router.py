from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember
from rostrum.chat import history, message_search, reactions
from rostrum.chat.message_schemas import MessageList, MessagePage, ReactorRead
from rostrum.context import RequestContext
from rostrum.pagination import Page, PageQuery
from rostrum.schemas import SearchQuery

SequenceQuery = Annotated[int | None, Query(ge=0, lt=2**53)]

router = APIRouter(tags=["messages"])


@router.get("/channels/{channel_id}/messages")
async def list_messages(
    context: RequestContext,
    viewer: ActiveMember,
    channel_id: UUID,
    cursor: SequenceQuery = None,
    after: SequenceQuery = None,
    around: SequenceQuery = None,
) -> MessagePage:
    return await history.list_messages(
        context, viewer, channel_id, before=cursor, after=after, around=around
    )


@router.get("/channels/{channel_id}/pins")
async def list_pinned_messages(
    context: RequestContext, viewer: ActiveMember, channel_id: UUID, page_request: PageQuery
) -> MessageList:
    return await history.list_pinned_messages(context, viewer, channel_id, page_request)


@router.get("/channels/{channel_id}/images")
async def list_image_messages(
    context: RequestContext, viewer: ActiveMember, channel_id: UUID, page_request: PageQuery
) -> MessageList:
    return await history.list_image_messages(context, viewer, channel_id, page_request)


@router.get("/messages")
async def search_messages(
    context: RequestContext,
    viewer: ActiveMember,
    query: SearchQuery,
    page_request: PageQuery,
    channel_id: Annotated[UUID | None, Query(alias="channelId")] = None,
) -> MessageList:
    return await message_search.search_messages(context, viewer, query, channel_id, page_request)


@router.get("/messages/{message_id}")
async def get_message(
    context: RequestContext, viewer: ActiveMember, message_id: UUID
) -> MessageList:
    return await history.get_message(context, viewer, message_id)


@router.get("/messages/{message_id}/reactions")
async def list_reactors(
    context: RequestContext, viewer: ActiveMember, message_id: UUID, page_request: PageQuery
) -> Page[ReactorRead]:
    return await reactions.list_reactors(context, viewer, message_id, page_request)
