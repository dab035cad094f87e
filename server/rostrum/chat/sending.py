"""Stores and broadcasts messages. A batch takes as many statements as one plain message."""

from collections import Counter
from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    DateTime,
    Row,
    Text,
    Uuid,
    case,
    false,
    func,
    insert,
    select,
    update,
)

from rostrum.chat.access import (
    check_posting_access,
    check_recipient,
    match_member,
    match_reachable_recipient,
)
from rostrum.chat.events import MessageNewEvent, MessageSendEvent
from rostrum.chat.message_models import Message
from rostrum.chat.message_notifications import SentMessage, notify_recipients
from rostrum.chat.message_presentation import build_message, list_message_rows
from rostrum.chat.message_previews import schedule_preview
from rostrum.chat.message_schemas import MessageRead
from rostrum.chat.models import Channel, ChannelKind
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.database import allow_cached_plans
from rostrum.errors import ApiError, InvalidInputError, NotFoundError
from rostrum.media.references import build_image, get_own_image
from rostrum.members.models import Profile
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_events
from rostrum.row_sets import RowSet

REQUESTS = RowSet("request", channel_id=Uuid(), sender_id=Uuid(), client_id=Text())

# Locking in id order keeps two processes from deadlocking.
LOCK_CHANNELS = (
    select(Channel)
    .where(Channel.id.in_(select(REQUESTS.c.channel_id)))
    .order_by(Channel.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)

# A second statement, so that it sees what was committed while the first waited for its locks.
SELECT_REQUEST_STATES = (
    select(
        match_member(Channel.id, REQUESTS.c.sender_id).label("is_member"),
        case(
            (
                Channel.kind == ChannelKind.DM,
                match_reachable_recipient(Channel.id, REQUESTS.c.sender_id),
            )
        ).label("has_recipient"),
        select(Message.id)
        .where(Message.sender_id == REQUESTS.c.sender_id, Message.client_id == REQUESTS.c.client_id)
        .label("original_id"),
    )
    .select_from(REQUESTS.table)
    .outerjoin(Channel, Channel.id == REQUESTS.c.channel_id)
    .order_by(REQUESTS.c.position)
)

DRAFTS = RowSet(
    "draft",
    id=Uuid(),
    channel_id=Uuid(),
    sender_id=Uuid(),
    client_id=Text(),
    sequence=BigInteger(),
    revision=BigInteger(),
    text=Text(),
    image_id=Uuid(),
    reply_to_id=Uuid(),
    sent_at=DateTime(timezone=True),
)
INSERTED = (
    insert(Message)
    .from_select(
        [*DRAFTS.column_names, "deleted"], select(*DRAFTS.c[*DRAFTS.column_names], false())
    )
    .returning(Message.channel_id)
    .cte()
)
COUNTS = select(INSERTED, func.count().label("added")).group_by(INSERTED.c.channel_id).subquery()
INSERT_MESSAGES = (
    update(Channel)
    .where(Channel.id == COUNTS.c.channel_id)
    .values(
        last_sequence=Channel.last_sequence + COUNTS.c.added,
        revision=Channel.revision + COUNTS.c.added,
    )
)


class SendRequest(NamedTuple):
    sender: Profile
    event: MessageSendEvent


async def require_reply_target(context: Context, channel: Channel, reply_to_id: UUID) -> None:
    message = await context.session.get(Message, reply_to_id)
    if message is None or message.channel_id != channel.id:
        raise InvalidInputError(
            "reply_not_found", f"replyToId {reply_to_id} is not a message of channel {channel.id}"
        )


async def draft_message(
    context: Context, request: SendRequest, channel: Channel, offset: int
) -> MessageRead:
    """Validate `request`. Its message gets the sequence `channel.last_sequence + offset`."""
    sender, event = request
    if not event.text and not event.image_id:
        raise InvalidInputError("message_empty", "text or imageId is required")
    if event.reply_to_id:
        await require_reply_target(context, channel, event.reply_to_id)
    # Last, because it marks the upload as attached, and a refusal does not roll back its batch.
    image = await get_own_image(context, sender, event.image_id) if event.image_id else None
    return MessageRead(
        id=uuid4(),
        channel_id=channel.id,
        sender_id=sender.id,
        client_id=event.client_id,
        sequence=channel.last_sequence + offset,
        revision=channel.revision + offset,
        text=event.text,
        image=build_image(context, image),
        reply_to_id=event.reply_to_id,
        sent_at=get_current_time(),
    )


async def store_messages(context: Context, sent_messages: Sequence[SentMessage]) -> None:
    messages = [sent.message for sent in sent_messages]
    rows = [
        {**vars(message), "image_id": message.image and message.image.id} for message in messages
    ]
    connection = await context.session.connection()
    await connection.execute(INSERT_MESSAGES, DRAFTS.bind_rows(rows))
    await publish_events(
        context,
        [
            ([topics.get_channel_topic(message.channel_id)], MessageNewEvent(message=message))
            for message in messages
        ],
    )
    await notify_recipients(context, sent_messages)
    for sender, _, message in sent_messages:
        schedule_preview(context, sender.id, message.id, message.text)


async def send_messages(
    context: Context, requests: Sequence[SendRequest]
) -> list[MessageRead | ApiError]:
    """Return each request's message or refusal. A repeated `client_id` gives the original."""
    parameters = REQUESTS.bind_rows(
        [{**vars(event), "sender_id": sender.id} for sender, event in requests]
    )
    await allow_cached_plans(context.session)
    locked_channels = await context.session.scalars(LOCK_CHANNELS, parameters)
    channels = {channel.id: channel for channel in locked_channels}
    states = await context.session.execute(SELECT_REQUEST_STATES, parameters)
    sent_messages: list[SentMessage] = []
    sent_counts: Counter[UUID] = Counter()

    async def resolve_request(request: SendRequest, state: Row[*tuple[Any, ...]]) -> MessageRead:
        # A retry succeeds even if the message would now be refused, for example after a block.
        if state.original_id:
            [original] = await list_message_rows(context, Message.id == state.original_id)
            return build_message(context, original)
        if not state.is_member:
            raise NotFoundError("Channel", request.event.channel_id)
        channel = channels[request.event.channel_id]
        check_posting_access(request.sender, channel)
        check_recipient(channel, state.has_recipient)
        message = await draft_message(context, request, channel, sent_counts[channel.id] + 1)
        sent_counts[channel.id] += 1
        sent_messages.append(SentMessage(request.sender, channel, message))
        return message

    outcomes: list[MessageRead | ApiError] = []
    for request, state in zip(requests, states, strict=True):
        try:
            outcomes.append(await resolve_request(request, state))
        except ApiError as error:
            outcomes.append(error)
    if sent_messages:
        await store_messages(context, sent_messages)
    return outcomes


async def send_message(context: Context, sender: Profile, event: MessageSendEvent) -> MessageRead:
    """Send one message in the caller's transaction."""
    [outcome] = await send_messages(context, [SendRequest(sender, event)])
    if isinstance(outcome, ApiError):
        raise outcome
    return outcome
