"""Support tickets: between one account, of any status, and the state officers."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.mail.service import queue_email
from rostrum.members.filters import IS_STATE_OFFICER
from rostrum.members.models import Profile, Status
from rostrum.members.presentation import build_author_summary, build_private_profile
from rostrum.notifications.delivery import notify_profiles
from rostrum.notifications.models import NotificationKind
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.rate_limits import RateLimit, count_attempt
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.support.models import SupportReply, SupportStatus, SupportTicket
from rostrum.support.schemas import (
    SupportCountRead,
    SupportReplyRead,
    SupportTicketCreate,
    SupportTicketRead,
)

NEW_TICKETS = RateLimit("support_tickets", max_attempts=10, window=timedelta(hours=1))
NEW_REPLIES = RateLimit("support_replies", max_attempts=120, window=timedelta(hours=1))

SELECT_TICKETS = select(SupportTicket).options(
    joinedload(SupportTicket.opener).joinedload(Profile.chapter)
)


def build_ticket(context: Context, ticket: SupportTicket) -> SupportTicketRead:
    return SupportTicketRead(
        id=ticket.id,
        opener=build_private_profile(context, ticket.opener),
        subject=ticket.subject,
        body=ticket.body,
        status=ticket.status,
        created_at=ticket.created_at,
        updated_at=ticket.updated_at,
    )


def build_reply(
    context: Context,
    viewer: Profile,
    ticket: SupportTicket,
    reply: SupportReply,
    author: Profile | None,
) -> SupportReplyRead:
    can_see_author = viewer.status == Status.ACTIVE or reply.author_id == viewer.id
    return SupportReplyRead(
        id=reply.id,
        author=build_author_summary(context, author if can_see_author else None),
        from_opener=reply.author_id == ticket.opener_id,
        text=reply.text,
        created_at=reply.created_at,
    )


async def get_readable_ticket(context: Context, viewer: Profile, ticket_id: UUID) -> SupportTicket:
    statement = SELECT_TICKETS.where(SupportTicket.id == ticket_id)
    if not (viewer.is_state_officer and viewer.status == Status.ACTIVE):
        statement = statement.where(SupportTicket.opener_id == viewer.id)
    ticket = await context.session.scalar(statement)
    if ticket is None:
        raise NotFoundError("Support ticket", ticket_id)
    return ticket


async def get_ticket(context: Context, viewer: Profile, ticket_id: UUID) -> SupportTicketRead:
    return build_ticket(context, await get_readable_ticket(context, viewer, ticket_id))


async def list_own_tickets(
    context: Context, viewer: Profile, page_request: PageRequest
) -> Page[SupportTicketRead]:
    return await fetch_page(
        context.session,
        SELECT_TICKETS.where(SupportTicket.opener_id == viewer.id),
        page_request,
        sort_columns=[SupportTicket.updated_at, SupportTicket.id],
        build_item=lambda ticket: build_ticket(context, ticket),
        descending=True,
    )


async def list_queue(
    context: Context, status: SupportStatus, page_request: PageRequest
) -> Page[SupportTicketRead]:
    """List open tickets longest-waiting first, and the others newest first."""
    return await fetch_page(
        context.session,
        SELECT_TICKETS.where(SupportTicket.status == status),
        page_request,
        sort_columns=[SupportTicket.updated_at, SupportTicket.id],
        build_item=lambda ticket: build_ticket(context, ticket),
        descending=status != SupportStatus.OPEN,
    )


async def count_open_tickets(context: Context) -> SupportCountRead:
    result = await context.session.execute(
        select(func.count()).where(SupportTicket.status == SupportStatus.OPEN)
    )
    return SupportCountRead(count=result.scalar_one())


async def list_replies(
    context: Context, viewer: Profile, ticket_id: UUID, page_request: PageRequest
) -> Page[SupportReplyRead]:
    ticket = await get_readable_ticket(context, viewer, ticket_id)
    return await fetch_page(
        context.session,
        select(SupportReply, Profile).outerjoin(Profile).where(SupportReply.ticket_id == ticket.id),
        page_request,
        sort_columns=[SupportReply.created_at, SupportReply.id],
        build_item=lambda reply, author: build_reply(context, viewer, ticket, reply, author),
    )


async def update_status(context: Context, ticket: SupportTicket, status: SupportStatus) -> None:
    ticket.status = status
    ticket.updated_at = get_current_time()
    reader_topics = [topics.get_profile_topic(ticket.opener_id), topics.STATE_OFFICERS]
    await publish_invalidation(context, reader_topics, "support")


async def notify_officers(context: Context, opener: Profile, ticket: SupportTicket) -> None:
    await notify_profiles(
        context,
        IS_STATE_OFFICER,
        NotificationKind.NEW_SUPPORT_TICKET,
        ref_id=ticket.id,
        actor=opener,
        subject=ticket.subject,
    )


async def notify_opener(context: Context, ticket: SupportTicket, text: str) -> None:
    """The officer is not named, because the opener may be an applicant."""
    await notify_profiles(
        context,
        Profile.id == ticket.opener_id,
        NotificationKind.SUPPORT_REPLY,
        ref_id=ticket.id,
        subject=ticket.subject,
    )
    link = context.settings.build_app_url(f"support/{ticket.id}")
    if ticket.opener.email_confirmed:
        subject = f"Re: {ticket.subject}"
        body = f"A state officer answered your request:\n\n{text}\n\nReply in Rostrum: {link}\n"
    else:
        # An unconfirmed address may belong to someone else.
        subject = "Your support request has an answer"
        body = f"A state officer answered your request. Read it in Rostrum: {link}\n"
    queue_email(context, ticket.opener.email, subject, body)


async def create_ticket(
    context: Context, opener: Profile, request: SupportTicketCreate
) -> SupportTicketRead:
    await count_attempt(context, NEW_TICKETS, opener.id)
    ticket = SupportTicket(opener_id=opener.id, subject=request.subject, body=request.body)
    context.session.add(ticket)
    await context.session.flush()
    await update_status(context, ticket, SupportStatus.OPEN)
    await notify_officers(context, opener, ticket)
    return await get_ticket(context, opener, ticket.id)


async def create_reply(
    context: Context, author: Profile, ticket_id: UUID, text: str
) -> SupportReplyRead:
    """The opener's reply reopens the ticket. An officer's reply marks it answered."""
    await count_attempt(context, NEW_REPLIES, author.id)
    ticket = await get_readable_ticket(context, author, ticket_id)
    await context.session.refresh(ticket, ["status"], with_for_update={"key_share": True})
    reply = SupportReply(ticket_id=ticket.id, author_id=author.id, text=text)
    context.session.add(reply)
    await context.session.flush()
    if author.id == ticket.opener_id:
        if ticket.status != SupportStatus.OPEN:
            await notify_officers(context, author, ticket)
        await update_status(context, ticket, SupportStatus.OPEN)
    else:
        await notify_opener(context, ticket, text)
        await update_status(context, ticket, SupportStatus.ANSWERED)
    return build_reply(context, author, ticket, reply, author)


async def close_ticket(context: Context, viewer: Profile, ticket_id: UUID) -> SupportTicketRead:
    ticket = await get_readable_ticket(context, viewer, ticket_id)
    await update_status(context, ticket, SupportStatus.CLOSED)
    return build_ticket(context, ticket)
