from uuid import UUID

from rostrum.context import Context
from rostrum.media.references import get_own_image
from rostrum.members.models import Profile
from rostrum.members.presentation import load_private_profile, publish_profile_change
from rostrum.members.schemas import PrivateProfileRead, ProfileUpdate


async def update_profile(
    context: Context, profile: Profile, update: ProfileUpdate
) -> PrivateProfileRead:
    image_ids: list[UUID | None] = [update.avatar_id, update.banner_id]
    for image_id in filter(None, image_ids):
        await get_own_image(context, profile, image_id)
    for field_name in update.model_fields_set:
        setattr(profile, field_name, getattr(update, field_name))
    await publish_profile_change(context, profile)
    return await load_private_profile(context, profile)
