"""Lists and revokes the invitations that an import created."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, select

from rostrum.chapters.models import Chapter
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.members.filters import IS_APPROVED
from rostrum.members.models import Profile
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.roster.models import Invitation
from rostrum.roster.publishing import publish_roster_change
from rostrum.roster.schemas import InvitationRead


def match_open_invitations(leader: Profile, chapter_id: UUID | None) -> ColumnElement[bool]:
    """Exclude invitees whom a leader approved before they confirmed their address."""
    conditions: list[ColumnElement[bool]] = [
        ~exists().where(Profile.email == Invitation.email, IS_APPROVED)
    ]
    if not leader.is_state_officer:
        conditions.append(Invitation.chapter_id == leader.chapter_id)
    if chapter_id:
        conditions.append(Invitation.chapter_id == chapter_id)
    return and_(*conditions)


def build_invitation(invitation: Invitation, chapter_name: str) -> InvitationRead:
    return InvitationRead(
        id=invitation.id,
        name=invitation.name,
        email=invitation.email,
        grad_year=invitation.grad_year,
        standing=invitation.standing,
        chapter_name=chapter_name,
        created_at=invitation.created_at,
    )


async def list_invitations(
    context: Context, leader: Profile, chapter_id: UUID | None, page_request: PageRequest
) -> Page[InvitationRead]:
    return await fetch_page(
        context.session,
        select(Invitation, Chapter.name)
        .join(Chapter, Chapter.id == Invitation.chapter_id)
        .where(match_open_invitations(leader, chapter_id)),
        page_request,
        sort_columns=[Invitation.name, Invitation.id],
        build_item=build_invitation,
    )


async def count_invitations(context: Context, leader: Profile, chapter_id: UUID | None) -> int:
    result = await context.session.execute(
        select(func.count(Invitation.id)).where(match_open_invitations(leader, chapter_id))
    )
    return result.scalar_one()


async def revoke_invitation(context: Context, leader: Profile, invitation_id: UUID) -> None:
    chapter_id = await context.session.scalar(
        delete(Invitation)
        .where(Invitation.id == invitation_id, match_open_invitations(leader, None))
        .returning(Invitation.chapter_id)
    )
    if chapter_id is None:
        raise NotFoundError("Invitation", invitation_id)
    await publish_roster_change(context, [chapter_id])
