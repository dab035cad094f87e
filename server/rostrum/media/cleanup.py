"""Deletes media rows, and their files after the commit."""

import asyncio
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.foreign_keys import list_foreign_keys, match_referenced_rows
from rostrum.media.models import Media
from rostrum.media.storage import delete_files
from rostrum.members.models import Profile

# A message in an offline device's outbox can refer to an upload for this long.
UNATTACHED_LIFETIME = timedelta(days=7)
BATCH_SIZE = 1000


async def delete_media(context: Context, *conditions: ColumnElement[bool]) -> None:
    result = await context.session.scalars(delete(Media).where(*conditions).returning(Media.id))
    if media_ids := result.all():
        context.run_after_commit(
            lambda runtime: asyncio.to_thread(delete_files, runtime.settings, media_ids)
        )


async def delete_unreferenced_media(context: Context) -> None:
    is_unreferenced = [~match_referenced_rows([key]) for key in list_foreign_keys(Media)]
    is_abandoned = Media.created_at < get_current_time() - UNATTACHED_LIFETIME
    locked_ids = await context.session.scalars(
        select(Media.id)
        .where(Media.was_attached | is_abandoned, *is_unreferenced)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    # A second statement sees a reference that was committed while the first one ran.
    await delete_media(context, Media.id.in_(locked_ids.all()), *is_unreferenced)


async def delete_member_uploads(context: Context, profile: Profile) -> None:
    """Delete what `profile` uploaded, before the account is deleted.

    A foreign key without an ON DELETE action, such as a chapter resource's, keeps its file.
    """
    retaining_keys = [key for key in list_foreign_keys(Media) if key.ondelete is None]
    await delete_media(
        context, Media.uploader_id == profile.id, ~match_referenced_rows(retaining_keys)
    )
