from typing import Annotated

from fastapi import APIRouter, Query

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.previews import service
from rostrum.previews.schemas import PreviewLookupRead

router = APIRouter(tags=["previews"])


@router.get("/preview")
async def get_link_preview(
    context: RequestContext,
    member: ActiveMember,
    url: Annotated[str, Query(max_length=service.MAX_URL_LENGTH, pattern=r"^https?://\S+$")],
) -> PreviewLookupRead:
    return await service.request_preview(context, member, url)
