from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rostrum.audit.recording import record_action
from rostrum.context import Context
from rostrum.emoji.models import CustomEmoji
from rostrum.emoji.schemas import CustomEmojiCreate, CustomEmojiRead
from rostrum.errors import ConflictError, InvalidInputError, NotFoundError
from rostrum.media.references import get_own_image
from rostrum.media.urls import sign_media_url
from rostrum.members.models import Profile
from rostrum.pagination import Page
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation

MAX_EMOJI_COUNT = 300


def build_emoji(context: Context, emoji: CustomEmoji) -> CustomEmojiRead:
    return CustomEmojiRead(
        id=emoji.id,
        shortcode=emoji.shortcode,
        image_url=sign_media_url(context.settings, emoji.image_id),
        created_by=emoji.created_by,
        created_at=emoji.created_at,
    )


async def list_emoji(context: Context) -> Page[CustomEmojiRead]:
    """Return one page with every emoji, because any message can use any of them."""
    rows = await context.session.scalars(select(CustomEmoji).order_by(CustomEmoji.shortcode))
    return Page(items=[build_emoji(context, emoji) for emoji in rows], next_cursor=None)


async def create_emoji(
    context: Context, officer: Profile, values: CustomEmojiCreate
) -> CustomEmojiRead:
    image = await get_own_image(context, officer, values.image_id)
    if image.mime_type != "image/png":
        raise InvalidInputError("unsupported_media", "imageId must be uploaded with purpose=emoji")
    count_result = await context.session.execute(select(func.count(CustomEmoji.id)))
    if count_result.scalar_one() >= MAX_EMOJI_COUNT:
        raise ConflictError("emoji_limit", f"The limit is {MAX_EMOJI_COUNT} custom emoji")
    emoji = await context.session.scalar(
        insert(CustomEmoji)
        .values(shortcode=values.shortcode, image_id=image.id, created_by=officer.id)
        .on_conflict_do_nothing()
        .returning(CustomEmoji)
    )
    if emoji is None:
        raise ConflictError("shortcode_taken", f"shortcode {values.shortcode} is in use")
    record_action(context, officer, "emoji_created", None, f":{emoji.shortcode}:")
    await publish_invalidation(context, [topics.ACTIVE_MEMBERS], "emoji")
    return build_emoji(context, emoji)


async def delete_emoji(context: Context, officer: Profile, emoji_id: UUID) -> None:
    emoji = await context.session.get(CustomEmoji, emoji_id, with_for_update=True)
    if emoji is None:
        raise NotFoundError("Emoji", emoji_id)
    await context.session.delete(emoji)
    record_action(context, officer, "emoji_deleted", None, f":{emoji.shortcode}:")
    await publish_invalidation(context, [topics.ACTIVE_MEMBERS], "emoji")
