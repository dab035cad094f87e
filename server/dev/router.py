"""Routes that exist only on the development server, for the fake push service and for tests."""

from typing import Any

from fastapi import APIRouter

from dev.factories import AccountOptions, create_account
from dev.fakes import FakeMailer, FakePushSender
from rostrum.accounts.schemas import SessionRead
from rostrum.accounts.sessions import create_session
from rostrum.chapters.schemas import ChapterRead
from rostrum.context import RequestContext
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

    @router.post("/chapters")
    async def create_test_chapter(context: RequestContext, body: ChapterOptions) -> ChapterRead:
        chapter = await create_chapter(context, body.name, f"{body.name} University")
        return ChapterRead.model_validate(chapter)

    @router.post("/accounts")
    async def create_test_account(context: RequestContext, body: AccountOptions) -> SessionRead:
        return await create_session(context, await create_account(context, body), "Test device")

    return router
