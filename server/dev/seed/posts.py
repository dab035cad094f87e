from datetime import timedelta

from dev.seed.demo import Demo
from rostrum.posts.models import PostScope
from rostrum.posts.schemas import PostCreate
from rostrum.posts.service import create_post

# Author, scope, age and text.
POSTS = [
    (
        "maya",
        PostScope.CHAPTER,
        timedelta(days=6),
        "Welcome back! Meetings are Thursdays at 7 in Hollis Hall 120. Bring a friend who "
        "disagrees with you.",
    ),
    (
        "theo",
        PostScope.CHAPTER,
        timedelta(days=1),
        "Debate night needs two more judges. No experience required: we’ll hand you the ballot "
        "and a pen.",
    ),
    ("camille", PostScope.STATE, timedelta(hours=20), "Convention tickets are on sale"),
    (
        "priya",
        PostScope.CHAPTER,
        timedelta(hours=2),
        "We registered 212 new voters last week, a chapter record. Thank you, tabling crew!",
    ),
]


async def seed_posts(demo: Demo) -> None:
    for author_name, scope, age, text in POSTS:
        async with demo.open_context(age) as context:
            author = await demo.get_profile(context, author_name)
            await create_post(context, author, PostCreate(scope=scope, text=text))
