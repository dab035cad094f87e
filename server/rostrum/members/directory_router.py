from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.members import directory
from rostrum.members.directory_schemas import DirectoryPage, MemberRead
from rostrum.members.models import Role
from rostrum.members.schemas import ProfileSummary
from rostrum.pagination import MAX_PAGE_SIZE, Page, PageQuery
from rostrum.schemas import SearchQuery

router = APIRouter(tags=["members"])


@router.get("/profiles")
async def list_profiles(
    context: RequestContext,
    viewer: ActiveMember,
    page: PageQuery,
    query: SearchQuery = "",
    chapter_id: Annotated[UUID | None, Query(alias="chapterId")] = None,
    role: Role | None = None,
) -> DirectoryPage:
    return await directory.list_profiles(
        context, viewer, page, query=query, chapter_id=chapter_id, role=role
    )


@router.get("/profile-summaries")
async def list_profile_summaries(
    context: RequestContext, ids: Annotated[list[UUID], Query(max_length=MAX_PAGE_SIZE)]
) -> Page[ProfileSummary]:
    return Page(items=await directory.list_profile_summaries(context, ids), next_cursor=None)


@router.get("/profiles/{profile_id}")
async def get_profile(
    context: RequestContext, viewer: ActiveMember, profile_id: UUID
) -> MemberRead:
    return await directory.get_profile(context, viewer, profile_id)
