from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember, Leader
from rostrum.chat import (
    channel_administration,
    channel_catalog,
    channel_conversations,
    channel_list,
    channel_members,
)
from rostrum.chat.channel_schemas import (
    CatalogChannelRead,
    ChannelCreate,
    ChannelPage,
    ChannelRead,
    ChannelUpdate,
    DirectMessageCreate,
    GroupCreate,
    GroupMembersCreate,
    GroupUpdate,
    MembershipUpdate,
)
from rostrum.context import RequestContext
from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import Page, PageQuery
from rostrum.schemas import SearchQuery

router = APIRouter(tags=["channels"])


@router.get("/channels")
async def list_channels(
    context: RequestContext,
    viewer: ActiveMember,
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
) -> ChannelPage:
    return await channel_list.list_joined_channels(context, viewer, cursor)


@router.get("/channel-catalog")
async def list_catalog_channels(
    context: RequestContext, viewer: ActiveMember, page: PageQuery, query: SearchQuery = ""
) -> Page[CatalogChannelRead]:
    return await channel_catalog.list_catalog_channels(context, viewer, query, page)


@router.get("/channel-catalog/{channel_id}")
async def get_catalog_channel(
    context: RequestContext, viewer: ActiveMember, channel_id: UUID
) -> CatalogChannelRead:
    return await channel_catalog.get_catalog_channel(context, viewer, channel_id)


@router.post("/channels")
async def create_channel(
    context: RequestContext, leader: Leader, body: ChannelCreate
) -> ChannelRead:
    channel = await channel_administration.create_channel(context, leader, body)
    return await channel_list.get_joined_channel(context, leader, channel.id)


@router.patch("/channels/{channel_id}", status_code=204)
async def update_channel(
    context: RequestContext, leader: Leader, channel_id: UUID, body: ChannelUpdate
) -> None:
    await channel_administration.update_channel(context, leader, channel_id, body)


@router.get("/channels/{channel_id}/members")
async def list_channel_members(
    context: RequestContext,
    viewer: ActiveMember,
    channel_id: UUID,
    page: PageQuery,
    query: SearchQuery = "",
) -> Page[ProfileSummary]:
    return await channel_members.list_members(context, viewer, channel_id, query, page)


@router.put("/channels/{channel_id}/membership")
async def join_channel(
    context: RequestContext, viewer: ActiveMember, channel_id: UUID
) -> ChannelRead:
    await channel_catalog.join_channel(context, viewer, channel_id)
    return await channel_list.get_joined_channel(context, viewer, channel_id)


@router.patch("/channels/{channel_id}/membership", status_code=204)
async def update_membership(
    context: RequestContext, viewer: ActiveMember, channel_id: UUID, body: MembershipUpdate
) -> None:
    await channel_members.set_muted(context, viewer, channel_id, body.muted)


@router.delete("/channels/{channel_id}/membership", status_code=204)
async def leave_channel(context: RequestContext, viewer: ActiveMember, channel_id: UUID) -> None:
    await channel_members.leave_channel(context, viewer, channel_id)


@router.post("/direct-messages")
async def open_direct_message(
    context: RequestContext, viewer: ActiveMember, body: DirectMessageCreate
) -> ChannelRead:
    channel = await channel_conversations.get_or_create_dm(context, viewer, body.profile_id)
    return await channel_list.get_joined_channel(context, viewer, channel.id)


@router.post("/groups")
async def create_group(
    context: RequestContext, viewer: ActiveMember, body: GroupCreate
) -> ChannelRead:
    channel = await channel_conversations.create_group(context, viewer, body)
    return await channel_list.get_joined_channel(context, viewer, channel.id)


@router.patch("/groups/{channel_id}", status_code=204)
async def rename_group(
    context: RequestContext, viewer: ActiveMember, channel_id: UUID, body: GroupUpdate
) -> None:
    await channel_conversations.rename_group(context, viewer, channel_id, body.name)


@router.post("/groups/{channel_id}/members", status_code=204)
async def add_group_members(
    context: RequestContext, viewer: ActiveMember, channel_id: UUID, body: GroupMembersCreate
) -> None:
    await channel_conversations.add_group_members(context, viewer, channel_id, body.profile_ids)


@router.delete("/groups/{channel_id}/members/{profile_id}", status_code=204)
async def remove_group_member(
    context: RequestContext, viewer: ActiveMember, channel_id: UUID, profile_id: UUID
) -> None:
    await channel_conversations.remove_group_member(context, viewer, channel_id, profile_id)
