from typing import Literal
from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.friends import block_list, friendships
from rostrum.friends.schemas import (
    BlockedIdsRead,
    FriendCountsRead,
    FriendshipRead,
    FriendshipState,
)
from rostrum.members import directory
from rostrum.members.directory_schemas import MemberRead
from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import Page, PageQuery

router = APIRouter(tags=["friends"])


@router.get("/friends")
async def list_friends(
    context: RequestContext,
    viewer: ActiveMember,
    page: PageQuery,
    state: Literal["friends", "incoming", "outgoing"] = "friends",
) -> Page[MemberRead]:
    return await directory.list_friends(context, viewer, FriendshipState(state), page)


@router.get("/friends/counts")
async def count_friendships(context: RequestContext, viewer: ActiveMember) -> FriendCountsRead:
    return await friendships.count_friendships(context, viewer)


@router.post("/friends/{profile_id}")
async def send_friend_request(
    context: RequestContext, viewer: ActiveMember, profile_id: UUID
) -> FriendshipRead:
    return await friendships.send_request(context, viewer, profile_id)


@router.post("/friends/{profile_id}/accept")
async def accept_friend_request(
    context: RequestContext, viewer: ActiveMember, profile_id: UUID
) -> FriendshipRead:
    return await friendships.accept_request(context, viewer, profile_id)


@router.post("/friends/{profile_id}/decline")
async def decline_friend_request(
    context: RequestContext, viewer: ActiveMember, profile_id: UUID
) -> FriendshipRead:
    return await friendships.decline_request(context, viewer, profile_id)


@router.delete("/friends/{profile_id}")
async def remove_friendship(
    context: RequestContext, viewer: ActiveMember, profile_id: UUID
) -> FriendshipRead:
    return await friendships.remove_friendship(context, viewer, profile_id)


@router.get("/blocks")
async def list_blocked_profiles(
    context: RequestContext, viewer: ActiveMember, page: PageQuery
) -> Page[ProfileSummary]:
    return await block_list.list_blocked_profiles(context, viewer, page)


@router.get("/blocked-profile-ids")
async def list_blocked_ids(context: RequestContext, viewer: ActiveMember) -> BlockedIdsRead:
    return BlockedIdsRead(ids=await block_list.list_blocked_ids(context, viewer))


@router.put("/blocks/{profile_id}", status_code=204)
async def block_profile(context: RequestContext, viewer: ActiveMember, profile_id: UUID) -> None:
    await block_list.block_profile(context, viewer, profile_id)


@router.delete("/blocks/{profile_id}", status_code=204)
async def unblock_profile(context: RequestContext, viewer: ActiveMember, profile_id: UUID) -> None:
    await block_list.unblock_profile(context, viewer, profile_id)
