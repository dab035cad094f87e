from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.context import RequestContext
from rostrum.members import directory
from rostrum.members.schemas import ProfileRead, ProfileSummary
from rostrum.pagination import MAX_PAGE_SIZE, Page, PageQuery
from rostrum.schemas import SearchQuery

router = APIRouter(tags=["members"])


@router.get("/profiles")
async def list_profiles(
    context: RequestContext, page: PageQuery, query: SearchQuery = ""
) -> Page[ProfileRead]:
    return await directory.list_profiles(context, query, page)


@router.get("/profile-summaries")
async def list_profile_summaries(
    context: RequestContext, ids: Annotated[list[UUID], Query(max_length=MAX_PAGE_SIZE)]
) -> Page[ProfileSummary]:
    return Page(items=await directory.list_profile_summaries(context, ids), next_cursor=None)


@router.get("/profiles/{profile_id}")
async def get_profile(context: RequestContext, profile_id: UUID) -> ProfileRead:
    return await directory.get_profile(context, profile_id)
