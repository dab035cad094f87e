from uuid import UUID

from fastapi import APIRouter

from rostrum.accounts.authentication import StateOfficer
from rostrum.context import RequestContext
from rostrum.emoji import service
from rostrum.emoji.schemas import CustomEmojiCreate, CustomEmojiRead
from rostrum.pagination import Page

router = APIRouter(tags=["emoji"])


@router.get("/emoji")
async def list_custom_emoji(context: RequestContext) -> Page[CustomEmojiRead]:
    return await service.list_emoji(context)


@router.post("/emoji", status_code=201)
async def create_custom_emoji(
    context: RequestContext, officer: StateOfficer, body: CustomEmojiCreate
) -> CustomEmojiRead:
    return await service.create_emoji(context, officer, body)


@router.delete("/emoji/{emoji_id}", status_code=204)
async def delete_custom_emoji(
    context: RequestContext, officer: StateOfficer, emoji_id: UUID
) -> None:
    await service.delete_emoji(context, officer, emoji_id)
