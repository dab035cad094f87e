"""Fills an empty database with a fictional, non-partisan federation."""

from dev.seed.channels import seed_channels
from dev.seed.chat import seed_chat
from dev.seed.convention import seed_convention
from dev.seed.demo import Demo
from dev.seed.emoji import seed_emoji
from dev.seed.events import seed_events
from dev.seed.forum import seed_forum
from dev.seed.friends import seed_friends
from dev.seed.hub import seed_hub
from dev.seed.members import seed_members
from dev.seed.notifications import seed_notifications
from dev.seed.posts import seed_posts
from dev.seed.reports import seed_reports
from dev.seed.roster import seed_roster
from dev.seed.support import seed_support
from rostrum.context import Runtime
from rostrum.federation.models import FEDERATION_ID, Federation


async def seed_federation(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        if await context.session.get(Federation, FEDERATION_ID):
            return
    demo = Demo(runtime)
    await seed_members(demo)
    await seed_emoji(demo)
    await seed_friends(demo)
    await seed_channels(demo)
    await seed_posts(demo)
    await seed_chat(demo)
    await seed_hub(demo)
    await seed_forum(demo)
    await seed_events(demo)
    await seed_convention(demo)
    await seed_roster(demo)
    await seed_support(demo)
    await seed_reports(demo)
    await seed_notifications(demo)
