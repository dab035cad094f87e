"""Loads messages in the form that the API and the socket send."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ColumnElement, Row, Uuid, bindparam, func, select, tuple_
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from rostrum.chat.message_models import Message, Reaction
from rostrum.chat.message_schemas import MessageList, MessageRead, MessageViewerState
from rostrum.chat.message_text import list_mentioned_ids
from rostrum.context import Context
from rostrum.media.models import Media
from rostrum.media.references import build_image
from rostrum.members.directory import list_profile_summaries
from rostrum.members.models import Profile
from rostrum.moderation.visibility import match_hidden_from_everyone, match_reported_by
from rostrum.previews.models import LinkPreview
from rostrum.previews.service import build_link_preview
from rostrum.row_sets import RowSet

MessageRow = Row[*tuple[Any, ...]]

PreviewImage = aliased(Media, name="PreviewImage")

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
REACTION_GROUPS = (
    select(
        Reaction.emoji,
        func.count().label("count"),
        func.bool_or(Reaction.profile_id == VIEWER_ID).label("own"),
        func.min(Reaction.created_at).label("first_at"),
    )
    .where(Reaction.message_id == Message.id)
    .group_by(Reaction.emoji)
    .correlate(Message)
    .subquery()
)
REACTIONS = select(
    func.json_agg(
        aggregate_order_by(
            REACTION_GROUPS.table_valued(), REACTION_GROUPS.c.first_at, REACTION_GROUPS.c.emoji
        ),
        type_=JSON,
    )
).scalar_subquery()

# One statement, so that the counts and the viewer's state are those of the row's revision.
SELECT_MESSAGES = (
    select(
        *(column for column in Message.__table__.c if column.name != "search_vector"),
        Media,
        LinkPreview,
        PreviewImage,
        REACTIONS.label("reactions"),
        match_hidden_from_everyone(Message.id).label("hidden"),
        match_reported_by(VIEWER_ID, Message.id).label("reported"),
    )
    .select_from(Message)
    .outerjoin(Media, Media.id == Message.image_id)
    .outerjoin(LinkPreview, LinkPreview.id == Message.link_preview_id)
    .outerjoin(PreviewImage, PreviewImage.id == LinkPreview.image_id)
    .order_by(Message.sequence)
)
POSITIONS = RowSet("target", channel_id=Uuid(), sequence=BigInteger())
SELECT_AT_POSITIONS = SELECT_MESSAGES.where(
    tuple_(Message.channel_id, Message.sequence).in_(
        select(POSITIONS.c.channel_id, POSITIONS.c.sequence)
    )
)


async def list_message_rows(
    context: Context, condition: ColumnElement[bool], viewer_id: UUID | None = None
) -> Sequence[MessageRow]:
    result = await context.session.execute(
        SELECT_MESSAGES.where(condition), {"viewer_id": viewer_id}
    )
    return result.all()


def withhold_content(message: MessageRead) -> MessageRead:
    references = dict.fromkeys(["image", "link_preview", "reply_to_id"])
    return message.model_copy(update={**references, "text": "", "reactions": (), "hidden": True})


def build_message(context: Context, row: MessageRow) -> MessageRead:
    message = MessageRead(
        id=row.id,
        channel_id=row.channel_id,
        sender_id=row.sender_id,
        client_id=row.client_id,
        sequence=row.sequence,
        revision=row.revision,
        text=row.text,
        image=build_image(context, row.Media),
        link_preview=build_link_preview(context, row.LinkPreview, row.PreviewImage),
        reply_to_id=row.reply_to_id,
        reactions=row.reactions or (),
        pinned=row.pinned_at is not None,
        deleted=row.deleted,
        sent_at=row.sent_at,
        edited_at=row.edited_at,
    )
    return withhold_content(message) if row.hidden and not row.deleted else message


def build_viewer_state(row: MessageRow) -> MessageViewerState:
    return MessageViewerState(
        message_id=row.id,
        revision=row.revision,
        reactions=[group["emoji"] for group in row.reactions or () if group["own"]],
        reported=row.reported and not row.deleted,
    )


def list_profile_ids(message: MessageRead) -> set[UUID | None]:
    """Return the ids of the sender and the mentioned members."""
    return {message.sender_id, *list_mentioned_ids(message.text)}


async def load_message_list(
    context: Context, viewer: Profile, condition: ColumnElement[bool]
) -> MessageList:
    """Return the messages that match `condition`, oldest first. The caller authorizes them."""
    rows = await list_message_rows(context, condition, viewer.id)
    return await build_message_list(context, viewer, rows)


async def build_message_list(
    context: Context, viewer: Profile, rows: Sequence[MessageRow]
) -> MessageList:
    items = [build_message(context, row) for row in rows]
    quoted_ids = {item.reply_to_id for item in items} - {None, *(item.id for item in items)}
    quoted_rows: Sequence[MessageRow] = []
    if quoted_ids:
        quoted_rows = await list_message_rows(context, Message.id.in_(quoted_ids), viewer.id)
    quoted_messages = [build_message(context, row) for row in quoted_rows]
    profile_ids = set().union(*map(list_profile_ids, items + quoted_messages))
    viewer_states = [
        build_viewer_state(row) for row in (*rows, *quoted_rows) if row.reactions or row.reported
    ]
    return MessageList(
        items=items,
        next_cursor=None,
        quoted_messages=quoted_messages,
        profiles=await list_profile_summaries(context, profile_ids),
        viewer_states=[state for state in viewer_states if state.reactions or state.reported],
    )


async def load_last_messages(
    context: Context, viewer: Profile, sequence_by_channel_id: Mapping[UUID, int]
) -> dict[UUID, MessageRead]:
    """Return one message per channel id. Those that `viewer` reported are marked `hidden`."""
    parameters = POSITIONS.bind_rows(
        [{"channel_id": key, "sequence": value} for key, value in sequence_by_channel_id.items()]
    )
    messages = {}
    for row in await context.session.execute(
        SELECT_AT_POSITIONS, {**parameters, "viewer_id": viewer.id}
    ):
        message = build_message(context, row)
        messages[message.channel_id] = withhold_content(message) if row.reported else message
    return messages
