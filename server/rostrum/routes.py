"""The route table.

A domain's `router` requires an active member. Its `open_router` opts out, and each of those routes
declares its own requirement.
"""

from fastapi import Depends, FastAPI

from rostrum import health
from rostrum.accounts import router as accounts
from rostrum.accounts.authentication import get_active_member
from rostrum.chapters import router as chapters
from rostrum.chat import channel_router, message_router
from rostrum.federation import router as federation
from rostrum.members import applicant_router, directory_router, own_profile_router
from rostrum.notifications import router as notifications
from rostrum.posts import router as posts
from rostrum.websocket import endpoint as websocket

OPEN_ROUTERS = [
    accounts.open_router,
    chapters.open_router,
    federation.open_router,
    health.open_router,
    notifications.open_router,
    own_profile_router.open_router,
    websocket.open_router,
]

MEMBER_ROUTERS = [
    applicant_router.router,
    channel_router.router,
    directory_router.router,
    message_router.router,
    posts.router,
]


def add_routes(app: FastAPI) -> None:
    for router in OPEN_ROUTERS:
        app.include_router(router)
    for router in MEMBER_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_active_member)])
