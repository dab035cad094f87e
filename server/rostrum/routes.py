"""The route table.

A domain's `router` requires an active member. Its `open_router` opts out, and each of those routes
declares its own requirement.
"""

from fastapi import Depends, FastAPI

from rostrum import health
from rostrum.accounts import router as accounts
from rostrum.accounts.authentication import get_active_member
from rostrum.administration import router as administration
from rostrum.chapters import router as chapters
from rostrum.chat import channel_router, message_router
from rostrum.convention import router as convention
from rostrum.emoji import router as emoji
from rostrum.events import router as events
from rostrum.federation import router as federation
from rostrum.forum import router as forum
from rostrum.friends import router as friends
from rostrum.hub import router as hub
from rostrum.media import router as media
from rostrum.meetings import router as meetings
from rostrum.members import applicant_router, directory_router, own_profile_router
from rostrum.moderation import router as moderation
from rostrum.notifications import router as notifications
from rostrum.posts import router as posts
from rostrum.previews import router as previews
from rostrum.roster import router as roster
from rostrum.support import router as support
from rostrum.websocket.endpoint import serve_socket

# Routes are tried in order, and trying them all takes about a millisecond, so chat comes first.
CHAT_ROUTERS = [message_router.router, channel_router.router]

OPEN_ROUTERS = [
    accounts.open_router,
    chapters.open_router,
    convention.open_router,
    federation.open_router,
    health.open_router,
    media.open_router,
    notifications.open_router,
    own_profile_router.open_router,
    support.open_router,
]

MEMBER_ROUTERS = [
    administration.router,
    applicant_router.router,
    convention.router,
    directory_router.router,
    emoji.router,
    events.router,
    forum.router,
    friends.router,
    hub.router,
    meetings.router,
    moderation.router,
    posts.router,
    previews.router,
    roster.router,
]


def add_routes(app: FastAPI) -> None:
    # A Starlette route, because FastAPI's would hold its dependency state for each open socket.
    app.router.add_websocket_route("/ws", serve_socket)
    member_dependencies = [Depends(get_active_member)]
    for router in CHAT_ROUTERS:
        app.include_router(router, dependencies=member_dependencies)
    for router in OPEN_ROUTERS:
        app.include_router(router)
    for router in MEMBER_ROUTERS:
        app.include_router(router, dependencies=member_dependencies)
