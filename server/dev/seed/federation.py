"""Fills an empty database with a fictional, non-partisan federation."""

from dev.seed.chat import seed_chat
from dev.seed.demo import Demo
from dev.seed.members import seed_members
from dev.seed.posts import seed_posts
from rostrum.context import Runtime
from rostrum.federation.models import FEDERATION_ID, Federation


async def seed_federation(runtime: Runtime) -> None:
    async with runtime.open_context() as context:
        if await context.session.get(Federation, FEDERATION_ID):
            return
    demo = Demo(runtime)
    await seed_members(demo)
    await seed_posts(demo)
    await seed_chat(demo)
