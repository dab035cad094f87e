"""Routes that exist only on the development server, for the fake push service and for tests."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request
from sqlalchemy import update

from dev.event_delivery import wait_for_event_delivery
from dev.factories import AccountOptions, create_account
from dev.fakes import FakeMailer, FakePushSender
from rostrum.accounts.schemas import SessionRead
from rostrum.accounts.sessions import create_session
from rostrum.chapters.schemas import ChapterRead
from rostrum.context import RequestContext
from rostrum.events.models import Event
from rostrum.schemas import RequestSchema
from rostrum.workflows.chapter_creation import create_chapter


class ChapterOptions(RequestSchema):
    name: str


def create_dev_router(mailer: FakeMailer, push_sender: FakePushSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/emails")
    async def list_emails(recipient: str) -> list[str]:
        return mailer.list_bodies(recipient)

    @router.get("/pushes")
    async def take_pushes(token: str) -> list[dict[str, Any]]:
        return [payload.model_dump(mode="json") for payload in push_sender.take_payloads(token)]

    @router.post("/event-delivery", status_code=204)
    async def wait_for_events(request: Request) -> None:
        await wait_for_event_delivery(request.app.state.runtime, request.app.state.hub)

    @router.post("/chapters")
    async def create_test_chapter(context: RequestContext, body: ChapterOptions) -> ChapterRead:
        chapter = await create_chapter(context, body.name, f"{body.name} University")
        return ChapterRead.model_validate(chapter)

    @router.post("/accounts")
    async def create_test_account(context: RequestContext, body: AccountOptions) -> SessionRead:
        return await create_session(context, await create_account(context, body), "Test device")

    @router.post("/conventions/{convention_id}/publish", status_code=204)
    async def publish_test_convention(context: RequestContext, convention_id: UUID) -> None:
        """Publish without notifications, which would reach the accounts of concurrent tests."""
        await context.session.execute(
            update(Event).where(Event.id == convention_id).values(published=True)
        )

    return router
