from fastapi import APIRouter

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.pagination import Page, PageQuery
from rostrum.posts import service
from rostrum.posts.models import PostScope
from rostrum.posts.schemas import PostCreate, PostRead

router = APIRouter(tags=["posts"])


@router.get("/posts")
async def list_posts(
    context: RequestContext, viewer: ActiveMember, scope: PostScope, page: PageQuery
) -> Page[PostRead]:
    return await service.list_posts(context, viewer, scope, page)


@router.post("/posts")
async def create_post(context: RequestContext, viewer: ActiveMember, body: PostCreate) -> PostRead:
    return await service.create_post(context, viewer, body)
