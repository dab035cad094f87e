"""A route that exists only on the development server, for the app's tests."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import update

from rostrum.context import RequestContext
from rostrum.events.models import Event

convention_router = APIRouter(prefix="/dev")


@convention_router.post("/conventions/{convention_id}/publish", status_code=204)
async def publish_test_convention(context: RequestContext, convention_id: UUID) -> None:
    """Publish without notifications, which would reach the accounts of concurrent tests."""
    await context.session.execute(
        update(Event).where(Event.id == convention_id).values(published=True)
    )
