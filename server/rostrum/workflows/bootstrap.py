"""Creates a federation in an empty database."""

from pydantic import BaseModel

from rostrum.accounts.passwords import hash_password
from rostrum.accounts.schemas import EmailAddress, NewPassword
from rostrum.chapters.schemas import CampusName, ChapterName
from rostrum.chat.membership import join_default_channels
from rostrum.chat.models import Channel, ChannelKind
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import ConflictError
from rostrum.federation.models import FEDERATION_ID, Federation
from rostrum.federation.schemas import FederationName, TimeZoneName
from rostrum.forum.models import ForumCategory
from rostrum.members.models import Profile, Role, Status
from rostrum.members.schemas import PersonName
from rostrum.workflows.chapter_creation import create_chapter

DEFAULT_FORUM_CATEGORIES = ["Organizing", "Debate", "Alumni", "Careers", "Convention"]
DEFAULT_CODE_OF_CONDUCT = """\
Argue the idea, never the person. Harassment, threats and slurs have no place here.

Be yourself. Use your real name, and don’t speak for a chapter unless it asked you to.

Respect privacy. What members share here stays here unless they say otherwise.

Keep it useful. No spam, no chain messages and no selling.

If something crosses the line, report it. Leaders may remove content and suspend accounts."""


class BootstrapInput(BaseModel):
    federation_name: FederationName
    time_zone: TimeZoneName
    chapter_name: ChapterName
    campus: CampusName
    officer_name: PersonName
    officer_email: EmailAddress
    password: NewPassword


async def create_federation(context: Context, values: BootstrapInput) -> Profile:
    """Create the federation's initial rows, and return its first state officer."""
    password_hash = await hash_password(context, values.password)
    session = context.session
    if await session.get(Federation, FEDERATION_ID):
        raise ConflictError("already_bootstrapped", "This database already holds a federation.")

    session.add_all(
        [
            Federation(
                name=values.federation_name,
                time_zone=values.time_zone,
                code_of_conduct=DEFAULT_CODE_OF_CONDUCT,
            ),
            Channel(kind=ChannelKind.STATE_BOARD, name="state-board", public=True, read_only=True),
            Channel(kind=ChannelKind.STATEWIDE, name="the-commons", public=True),
        ]
    )
    session.add_all(
        ForumCategory(name=name, position=position)
        for position, name in enumerate(DEFAULT_FORUM_CATEGORIES)
    )
    chapter = await create_chapter(context, values.chapter_name, values.campus)
    officer = Profile(
        name=values.officer_name,
        email=values.officer_email,
        email_confirmed=True,
        password_hash=password_hash,
        chapter_id=chapter.id,
        role=Role.STATE_OFFICER,
        status=Status.ACTIVE,
        approved_at=get_current_time(),
    )
    session.add(officer)
    await session.flush()
    await join_default_channels(context, officer)
    return officer
