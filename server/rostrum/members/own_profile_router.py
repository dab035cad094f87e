from fastapi import APIRouter

from rostrum.accounts.authentication import SignedInProfile, UnsuspendedProfile
from rostrum.context import RequestContext
from rostrum.members import own_profile
from rostrum.members.presentation import load_private_profile
from rostrum.members.schemas import ApplicationCreate, PrivateProfileRead, ProfileUpdate
from rostrum.workflows import account_deletion, applications

open_router = APIRouter(prefix="/me", tags=["members"])


@open_router.get("")
async def get_own_profile(context: RequestContext, viewer: SignedInProfile) -> PrivateProfileRead:
    return await load_private_profile(context, viewer)


@open_router.patch("")
async def update_own_profile(
    context: RequestContext, viewer: UnsuspendedProfile, body: ProfileUpdate
) -> PrivateProfileRead:
    return await own_profile.update_profile(context, viewer, body)


@open_router.delete("", status_code=204)
async def delete_own_account(context: RequestContext, viewer: SignedInProfile) -> None:
    await account_deletion.delete_account(context, viewer)


@open_router.post("/application")
async def apply_again(
    context: RequestContext, viewer: SignedInProfile, body: ApplicationCreate
) -> PrivateProfileRead:
    return await applications.apply_again(context, viewer, body.chapter_id)


@open_router.delete("/application", status_code=204)
async def cancel_application(context: RequestContext, viewer: SignedInProfile) -> None:
    await applications.cancel_application(context, viewer.id)
