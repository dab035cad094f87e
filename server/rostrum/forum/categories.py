from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, exists, func, select, update

from rostrum.context import Context
from rostrum.errors import ConflictError, InvalidInputError, NotFoundError
from rostrum.federation.models import FEDERATION_ID, Federation
from rostrum.forum.access import publish_forum_change
from rostrum.forum.models import ForumCategory, ForumThread
from rostrum.forum.schemas import MAX_CATEGORY_COUNT, ForumCategoryRead, ForumCategoryUsage
from rostrum.members.models import Profile
from rostrum.moderation.visibility import match_visible_to
from rostrum.pagination import Page


async def list_categories(context: Context, viewer: Profile) -> Page[ForumCategoryUsage]:
    """Return every category as one page, since there are at most `MAX_CATEGORY_COUNT`."""
    thread_count = select(func.count()).where(
        ForumThread.category_id == ForumCategory.id, match_visible_to(viewer.id, ForumThread.id)
    )
    rows = await context.session.execute(
        select(ForumCategory, thread_count.scalar_subquery()).order_by(ForumCategory.position)
    )
    items = [
        ForumCategoryUsage(
            id=category.id, name=category.name, position=category.position, thread_count=count
        )
        for category, count in rows
    ]
    return Page(items=items, next_cursor=None)


async def get_selected_category(context: Context, category_id: UUID) -> ForumCategory:
    category = await context.session.get(ForumCategory, category_id)
    if category is None:
        raise InvalidInputError("category_unavailable", f"Category {category_id} does not exist")
    return category


async def lock_categories(context: Context) -> dict[UUID, ForumCategory]:
    """Serialize category changes on the federation row, and return the categories by id."""
    await context.session.get_one(Federation, FEDERATION_ID, with_for_update=True)
    categories = await context.session.scalars(select(ForumCategory))
    return {category.id: category for category in categories}


async def require_unused_name(context: Context, name: str, category_id: UUID | None) -> None:
    is_used = exists().where(
        ForumCategory.search_name == func.normalize_search_text(name),
        ForumCategory.id != category_id,
    )
    if await context.session.scalar(select(is_used)):
        raise ConflictError("category_name_taken", f"A category is already named {name!r}")


async def create_category(context: Context, name: str) -> ForumCategoryRead:
    categories = await lock_categories(context)
    if len(categories) >= MAX_CATEGORY_COUNT:
        raise ConflictError("too_many_categories", f"The limit is {MAX_CATEGORY_COUNT} categories")
    await require_unused_name(context, name, None)
    last_position = max(category.position for category in categories.values())
    category = ForumCategory(name=name, position=last_position + 1)
    context.session.add(category)
    await context.session.flush()
    await publish_forum_change(context)
    return ForumCategoryRead.model_validate(category)


async def rename_category(context: Context, category_id: UUID, name: str) -> ForumCategoryRead:
    category = (await lock_categories(context)).get(category_id)
    if category is None:
        raise NotFoundError("Category", category_id)
    await require_unused_name(context, name, category_id)
    category.name = name
    await publish_forum_change(context)
    return ForumCategoryRead.model_validate(category)


async def reorder_categories(context: Context, category_ids: Sequence[UUID]) -> None:
    categories = await lock_categories(context)
    if sorted(category_ids) != sorted(categories):
        raise ConflictError("categories_changed", "categoryIds must list each category once")
    for position, category_id in enumerate(category_ids):
        categories[category_id].position = position
    await publish_forum_change(context)


async def delete_category(context: Context, category_id: UUID, destination_id: UUID | None) -> None:
    """Delete a category. Its threads, if it has any, move to the category `destination_id`."""
    categories = await lock_categories(context)
    if categories.pop(category_id, None) is None:
        raise NotFoundError("Category", category_id)
    if not categories:
        raise ConflictError("last_category", "The forum needs at least one category")

    is_in_category = ForumThread.category_id == category_id
    if destination_id in categories:
        await context.session.execute(
            update(ForumThread).where(is_in_category).values(category_id=destination_id)
        )
    elif await context.session.scalar(select(exists().where(is_in_category))):
        raise ConflictError("category_not_empty", "destinationId must name another category")
    await context.session.execute(delete(ForumCategory).where(ForumCategory.id == category_id))
    await publish_forum_change(context)
