from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import select

from dev.seed.demo import Demo
from rostrum.forum.models import ForumCategory
from rostrum.forum.replies import create_reply
from rostrum.forum.schemas import ForumReplyContent, ThreadContent, ThreadModeration
from rostrum.forum.threads import create_thread, moderate_thread

REPLY_INTERVAL = timedelta(minutes=50)


@dataclass
class DemoThread:
    author_name: str
    category_name: str
    # The age of the last reply, or of the thread if it has none.
    age: timedelta
    title: str
    body: str
    # Author and body.
    replies: list[tuple[str, str]] = field(default_factory=list)
    moderation: ThreadModeration | None = None


THREADS = [
    DemoThread(
        "camille",
        "Organizing",
        timedelta(days=130),
        "Start here: how the forum works",
        "Anyone can start a thread. Argue the idea, never the person, and report anything that "
        "crosses the line.",
        moderation=ThreadModeration(pinned=True, locked=True),
    ),
    DemoThread(
        "cyrus",
        "Careers",
        timedelta(days=2),
        "Cheap essays, DM me",
        "Any topic, any length, delivered overnight.",
    ),
    DemoThread(
        "andre",
        "Convention",
        timedelta(hours=25),
        "Rides from the north campuses",
        "Leaving Friday at noon, back Sunday night.",
        [
            ("bianca", "Could you stop in Tamarack? Two of us need seats."),
            ("andre", "It’s on the way. You’re in."),
        ],
    ),
    DemoThread(
        "camille",
        "Careers",
        timedelta(hours=3),
        "Statehouse internships: ask me anything",
        "I spent last summer with the committee clerks.",
        [
            ("sam", "Do they take history majors?"),
            ("camille", "Half of my cohort studied history. They want people who read closely."),
            ("imani", "Is it paid? That decides it for me."),
            ("camille", "Yes, and there’s a housing stipend. Apply by March 1."),
        ],
    ),
    DemoThread(
        "ben",
        "Debate",
        timedelta(hours=1),
        "Motion ideas for the spring bracket",
        "Looking for topics with two strong sides.",
        [
            ("theo", "This house would make voting compulsory."),
            ("grace", "Ranked-choice voting for student government. Everyone has an opinion."),
            ("ben", "Both are going on the shortlist."),
        ],
    ),
    DemoThread(
        "amara",
        "Organizing",
        timedelta(minutes=12),
        "What gets people to stop at a table?",
        "Candy works. A quick poll works better.",
        [
            ("priya", "We put out two jars and ask people to vote with a bean. There’s a line."),
            ("owen", "Stand in front of the table, never behind it."),
            ("maya", "Seconding Owen. Our sign-ups doubled the day we gave up the chairs."),
            ("freya", "A dog. I wish I had a more serious answer."),
            ("caleb", "This checklist helped us a lot: https://campusvotes.example/checklist"),
        ],
    ),
]


async def add_thread(demo: Demo, entry: DemoThread) -> None:
    age = entry.age + REPLY_INTERVAL * len(entry.replies)
    async with demo.open_context(age) as context:
        author = await demo.get_profile(context, entry.author_name)
        category_ids = await context.session.scalars(
            select(ForumCategory.id).where(ForumCategory.name == entry.category_name)
        )
        values = ThreadContent(category_id=category_ids.one(), title=entry.title, body=entry.body)
        thread = await create_thread(context, author, values)
        if entry.moderation:
            await moderate_thread(context, author, thread.id, entry.moderation)

    for name, body in entry.replies:
        age -= REPLY_INTERVAL
        async with demo.open_context(age) as context:
            author = await demo.get_profile(context, name)
            await create_reply(context, author, thread.id, ForumReplyContent(body=body))


async def seed_forum(demo: Demo) -> None:
    for entry in THREADS:
        await add_thread(demo, entry)
