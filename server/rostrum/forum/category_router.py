from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember, StateOfficer
from rostrum.context import RequestContext
from rostrum.forum import categories
from rostrum.forum.schemas import (
    ForumCategoryContent,
    ForumCategoryOrder,
    ForumCategoryRead,
    ForumCategoryUsage,
)
from rostrum.pagination import Page

router = APIRouter()


@router.get("/categories")
async def list_forum_categories(
    context: RequestContext, viewer: ActiveMember
) -> Page[ForumCategoryUsage]:
    return await categories.list_categories(context, viewer)


@router.post("/categories")
async def create_forum_category(
    context: RequestContext, _officer: StateOfficer, body: ForumCategoryContent
) -> ForumCategoryRead:
    return await categories.create_category(context, body.name)


@router.put("/category-order", status_code=204)
async def reorder_forum_categories(
    context: RequestContext, _officer: StateOfficer, body: ForumCategoryOrder
) -> None:
    await categories.reorder_categories(context, body.category_ids)


@router.put("/categories/{category_id}")
async def rename_forum_category(
    context: RequestContext, _officer: StateOfficer, category_id: UUID, body: ForumCategoryContent
) -> ForumCategoryRead:
    return await categories.rename_category(context, category_id, body.name)


@router.delete("/categories/{category_id}", status_code=204)
async def delete_forum_category(
    context: RequestContext,
    _officer: StateOfficer,
    category_id: UUID,
    destination_id: Annotated[UUID | None, Query(alias="destinationId")] = None,
) -> None:
    await categories.delete_category(context, category_id, destination_id)
