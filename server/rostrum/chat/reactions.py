from uuid import UUID

from pydantic_core import SchemaValidator, core_schema
from sqlalchemy import exists, func, select

from rostrum.chat.access import require_posting_access
from rostrum.chat.message_access import get_readable_message, require_visible_content
from rostrum.chat.message_models import Reaction
from rostrum.chat.message_schemas import MessageRead, ReactorRead
from rostrum.chat.message_updates import load_message, publish_message_update
from rostrum.context import Context
from rostrum.emoji.models import CustomEmoji
from rostrum.errors import ConflictError, InvalidInputError
from rostrum.members.models import Profile
from rostrum.members.presentation import build_profile_summary
from rostrum.pagination import Page, PageRequest, fetch_page

MAX_EMOJI_PER_MESSAGE = 20

# One emoji, after Unicode TS #51. Pydantic's regex engine has these properties; `re` has not.
PICTOGRAPH = r"\p{Extended_Pictographic}(\p{Emoji_Modifier}|\uFE0F|[\x{E0020}-\x{E007F}]+)?"
FLAG = r"\p{Regional_Indicator}{2}"
KEYCAP = r"[0-9#*]\uFE0F?\u20E3"
UNICODE_EMOJI_VALIDATOR = SchemaValidator(
    core_schema.str_schema(pattern=rf"^({FLAG}|{KEYCAP}|{PICTOGRAPH}(\u200D{PICTOGRAPH})*)$")
)


async def require_new_emoji(context: Context, emoji: str, emoji_count: int) -> None:
    if emoji_count >= MAX_EMOJI_PER_MESSAGE:
        raise ConflictError(
            "too_many_reactions", f"A message takes {MAX_EMOJI_PER_MESSAGE} different emoji"
        )
    is_custom = exists().where(func.concat(":", CustomEmoji.shortcode, ":") == emoji)
    if not (
        UNICODE_EMOJI_VALIDATOR.isinstance_python(emoji)
        or await context.session.scalar(select(is_custom))
    ):
        raise InvalidInputError("unknown_emoji", "emoji must be one emoji or a custom :shortcode:")


async def set_reaction(
    context: Context, viewer: Profile, message_id: UUID, emoji: str, active: bool
) -> MessageRead:
    message, channel = await get_readable_message(context, viewer, message_id, lock=True)
    await require_visible_content(context, message)
    # Members react in the state board, although they cannot post there.
    if channel.archived or not channel.read_only:
        await require_posting_access(context, viewer, channel)

    reaction = await context.session.get(Reaction, (message.id, emoji, viewer.id))
    if active == (reaction is not None):
        return await load_message(context, message.id)
    if reaction:
        await context.session.delete(reaction)
    else:
        used_emoji = set(
            await context.session.scalars(
                select(Reaction.emoji).where(Reaction.message_id == message.id).distinct()
            )
        )
        if emoji not in used_emoji:
            await require_new_emoji(context, emoji, len(used_emoji))
        context.session.add(Reaction(message_id=message.id, emoji=emoji, profile_id=viewer.id))
    return await publish_message_update(context, message, [viewer.id])


async def list_reactors(
    context: Context, viewer: Profile, message_id: UUID, page_request: PageRequest
) -> Page[ReactorRead]:
    message, _ = await get_readable_message(context, viewer, message_id)
    await require_visible_content(context, message)
    return await fetch_page(
        context.session,
        select(Reaction.emoji, Profile).join(Profile).where(Reaction.message_id == message.id),
        page_request,
        sort_columns=[Reaction.emoji, Reaction.created_at, Reaction.profile_id],
        build_item=lambda emoji, profile: ReactorRead(
            emoji=emoji, profile=build_profile_summary(context, profile)
        ),
    )
