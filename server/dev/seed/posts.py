from dataclasses import dataclass, field
from datetime import timedelta

from dev.artwork import draw_poster
from dev.seed.demo import Demo
from rostrum.media.schemas import UploadPurpose
from rostrum.media.uploads import store_upload
from rostrum.posts.comments import create_comment
from rostrum.posts.models import PostScope
from rostrum.posts.schemas import CommentCreate, PostCreate
from rostrum.posts.service import create_post, like_post

# Members of Alder State, who may read every demo post except Juniper College's.
LIKER_NAMES = ["maya", "sam", "noor", "eli", "wen", "ava", "theo", "priya", "jose", "cyrus"]


@dataclass
class DemoPost:
    author_name: str
    scope: PostScope
    age: timedelta
    text: str
    like_count: int = 0
    palette_name: str | None = None
    # Author and text.
    comments: list[tuple[str, str]] = field(default_factory=list)


POSTS = [
    DemoPost(
        "camille",
        PostScope.PROFILE,
        timedelta(days=12),
        "Toured the convention hall today. The main stage has an actual rostrum.",
        like_count=4,
    ),
    DemoPost(
        "maya",
        PostScope.CHAPTER,
        timedelta(days=6),
        "Welcome back! Meetings are Thursdays at 7 in Hollis Hall 120. Bring a friend who "
        "disagrees with you.",
        like_count=8,
        palette_name="plum",
    ),
    DemoPost(
        "camille",
        PostScope.STATE,
        timedelta(days=5),
        "Spring chapter grants are open. Presidents can request up to $400 for voter outreach.",
        like_count=3,
    ),
    DemoPost(
        "amara",
        PostScope.CHAPTER,
        timedelta(days=4),
        "Our candidate forum is confirmed. Send your questions to the officers by Monday.",
    ),
    DemoPost(
        "maya",
        PostScope.PROFILE,
        timedelta(days=3),
        "Three years ago I stopped at a table for the free candy. Today I ordered the candy.",
        like_count=6,
        comments=[("camille", "This is how it gets all of us.")],
    ),
    DemoPost(
        "camille",
        PostScope.CHAPTER,
        timedelta(days=2),
        "Officer elections are next month. Nominations open at Tuesday’s meeting.",
    ),
    DemoPost(
        "camille",
        PostScope.PROFILE,
        timedelta(hours=26),
        "Sixteen teams are in for the debate championship. The bracket drops Friday!",
        like_count=10,
        palette_name="pink",
        comments=[("ben", "Port Ellery is ready."), ("maya", "So is Alder. See you in the final.")],
    ),
    DemoPost(
        "theo",
        PostScope.CHAPTER,
        timedelta(days=1),
        "Debate night needs two more judges. No experience required: we’ll hand you the ballot "
        "and a pen.",
        like_count=5,
        comments=[("wen", "I can judge the first two rounds.")],
    ),
    DemoPost("camille", PostScope.STATE, timedelta(hours=20), "Convention tickets are on sale", 7),
    DemoPost(
        "priya",
        PostScope.CHAPTER,
        timedelta(hours=2),
        "We registered 212 new voters last week, a chapter record. Thank you, tabling crew!",
        like_count=9,
        comments=[
            ("sam", "And we only lost one clipboard."),
            ("noor", "The new flyers worked! I’ll print another batch for tomorrow."),
            ("maya", "So proud of this chapter. Pizza is on the officers this Thursday."),
        ],
    ),
]


async def add_post(demo: Demo, entry: DemoPost) -> None:
    async with demo.open_context(entry.age) as context:
        author = await demo.get_profile(context, entry.author_name)
        values = PostCreate(scope=entry.scope, text=entry.text)
        if entry.palette_name:
            poster = draw_poster(entry.palette_name, column_count=5, row_count=2)
            values.image_id = (await store_upload(context, author, poster, UploadPurpose.IMAGE)).id
        post = await create_post(context, author, values)
        for name in LIKER_NAMES[: entry.like_count]:
            await like_post(context, await demo.get_profile(context, name), post.id)

    for index, (name, text) in enumerate(entry.comments):
        async with demo.open_context(entry.age / (index + 2)) as context:
            commenter = await demo.get_profile(context, name)
            await create_comment(context, commenter, post.id, CommentCreate(text=text))


async def seed_posts(demo: Demo) -> None:
    for entry in POSTS:
        await add_post(demo, entry)
