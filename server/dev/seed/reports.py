"""One case that three members reported, one with a single reporter, and one already handled."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.seed.demo import Demo
from rostrum.moderation.models import ReportCase, ReportReason, TargetType
from rostrum.moderation.schemas import CaseAction, CaseDecision, ReportCreate
from rostrum.posts.models import PostScope
from rostrum.posts.schemas import PostCreate
from rostrum.posts.service import create_post
from rostrum.workflows.reporting import create_report, decide_case


async def add_reported_post(
    demo: Demo,
    author_name: str,
    text: str,
    age: timedelta,
    reports: list[tuple[str, ReportReason, str]],
) -> UUID:
    """`reports` holds each reporter's name, reason and note."""
    async with demo.open_context(age + timedelta(minutes=20)) as context:
        author = await demo.get_profile(context, author_name)
        post = await create_post(context, author, PostCreate(scope=PostScope.PROFILE, text=text))
    for index, (reporter_name, reason, note) in enumerate(reports):
        async with demo.open_context(age - timedelta(minutes=25 * index)) as context:
            values = ReportCreate(
                target_type=TargetType.POST, target_id=post.id, reason=reason, note=note
            )
            await create_report(context, await demo.get_profile(context, reporter_name), values)
    return post.id


async def seed_reports(demo: Demo) -> None:
    removed_post_id = await add_reported_post(
        demo,
        "cyrus",
        "Finals got you down? Custom papers in 24 hours, any subject. Message me for rates.",
        timedelta(days=12),
        [("sam", ReportReason.SPAM, "")],
    )
    async with demo.open_context(timedelta(days=11)) as context:
        result = await context.session.execute(
            select(ReportCase.id).where(ReportCase.target_id == removed_post_id)
        )
        leader = await demo.get_profile(context, "maya")
        decision = CaseDecision(action=CaseAction.REMOVE)
        await decide_case(context, leader, result.scalar_one(), decision)

    await add_reported_post(
        demo,
        "cyrus",
        "Dues are now collected by me directly. Send $40 to my payment app by Friday or lose "
        "your convention seat.",
        timedelta(hours=5),
        [
            ("noor", ReportReason.IMPERSONATION, "He isn’t the treasurer, and dues are $15."),
            ("sam", ReportReason.SPAM, ""),
            ("wen", ReportReason.IMPERSONATION, "My roommate almost paid this."),
        ],
    )
    await add_reported_post(
        demo,
        "eli",
        "Anyone who voted against my motion last night clearly didn’t read it.",
        timedelta(hours=1),
        [("ava", ReportReason.HARASSMENT, "Feels aimed at the first-years.")],
    )
