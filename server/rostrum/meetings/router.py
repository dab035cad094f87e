from fastapi import APIRouter

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.meetings import snapshots
from rostrum.meetings.schemas import MeetingRead
from rostrum.pagination import Page

router = APIRouter(tags=["meetings"])


@router.get("/meetings")
async def list_live_meetings(context: RequestContext, member: ActiveMember) -> Page[MeetingRead]:
    return await snapshots.list_live_meetings(context, member)
