from datetime import timedelta
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request

from rostrum.accounts import devices, emails, sessions
from rostrum.accounts.authentication import SignedInCaller, SignedInProfile, UnsuspendedProfile
from rostrum.accounts.schemas import (
    CodeProof,
    DeviceRead,
    EmailChangeRequest,
    EmailConfirmation,
    LoginRequest,
    MagicLinkRequest,
    MagicLoginRead,
    MagicLoginRequest,
    MagicSignUpRequest,
    PasswordUpdate,
    SessionRead,
    SignUpRequest,
)
from rostrum.context import RequestContext
from rostrum.members.schemas import PrivateProfileRead
from rostrum.pagination import Page, PageQuery
from rostrum.rate_limits import RateLimit, count_attempt
from rostrum.workflows import applications, email_change, email_confirmation, magic_links

# High, because a whole campus can share one address.
CLIENT_ATTEMPTS = RateLimit(
    "sign-in from one address", max_attempts=1000, window=timedelta(minutes=5)
)

open_router = APIRouter(tags=["accounts"])


async def get_device_name(x_device_name: Annotated[str, Header(max_length=200)] = "") -> str:
    return unquote(x_device_name)


async def count_client_attempt(context: RequestContext, request: Request) -> None:
    await count_attempt(context, CLIENT_ATTEMPTS, request.client and request.client.host)


LIMITED_PER_CLIENT = [Depends(count_client_attempt)]
DeviceName = Annotated[str, Depends(get_device_name)]


@open_router.post("/auth/signup", dependencies=LIMITED_PER_CLIENT)
async def sign_up(
    context: RequestContext, body: SignUpRequest, device_name: DeviceName
) -> SessionRead:
    return await applications.sign_up_with_password(context, body, device_name)


@open_router.post("/auth/login", dependencies=LIMITED_PER_CLIENT)
async def log_in(
    context: RequestContext, body: LoginRequest, device_name: DeviceName
) -> SessionRead:
    return await sessions.log_in(context, body, device_name)


@open_router.post("/auth/logout", status_code=204)
async def log_out(context: RequestContext, caller: SignedInCaller) -> None:
    await sessions.log_out(context, caller)


@open_router.post("/auth/magic", status_code=204, dependencies=LIMITED_PER_CLIENT)
async def send_magic_link(context: RequestContext, body: MagicLinkRequest) -> None:
    await emails.send_magic_link(context, body)


@open_router.post("/auth/magic/login", dependencies=LIMITED_PER_CLIENT)
async def log_in_with_magic_link(
    context: RequestContext, body: MagicLoginRequest, device_name: DeviceName
) -> MagicLoginRead:
    return await magic_links.log_in(context, body, device_name)


@open_router.post("/auth/magic/signup", dependencies=LIMITED_PER_CLIENT)
async def sign_up_with_magic_link(
    context: RequestContext, body: MagicSignUpRequest, device_name: DeviceName
) -> SessionRead:
    return await magic_links.sign_up(context, body, device_name)


@open_router.post("/me/email/code", status_code=204)
async def resend_confirmation_code(context: RequestContext, viewer: SignedInProfile) -> None:
    await emails.resend_confirmation_code(context, viewer)


@open_router.post("/me/email/confirm")
async def confirm_email(
    context: RequestContext, viewer: SignedInProfile, body: EmailConfirmation
) -> PrivateProfileRead:
    return await email_confirmation.confirm_email(context, viewer, body.code)


@open_router.put("/me/password", status_code=204)
async def change_password(
    context: RequestContext, caller: SignedInCaller, body: PasswordUpdate
) -> None:
    await sessions.change_password(context, caller, body)


@open_router.post("/me/email/change", status_code=204)
async def request_email_change(
    context: RequestContext, viewer: UnsuspendedProfile, body: EmailChangeRequest
) -> None:
    await email_change.request_change(context, viewer, body)


@open_router.put("/me/email")
async def change_email(
    context: RequestContext, viewer: UnsuspendedProfile, body: CodeProof
) -> PrivateProfileRead:
    return await email_change.apply_change(context, viewer, body)


@open_router.get("/me/devices")
async def list_devices(
    context: RequestContext, caller: SignedInCaller, page: PageQuery
) -> Page[DeviceRead]:
    return await devices.list_devices(context, caller, page)


@open_router.delete("/me/devices/{device_id}", status_code=204)
async def sign_out_device(
    context: RequestContext, viewer: SignedInProfile, device_id: UUID
) -> None:
    await devices.sign_out_device(context, viewer, device_id)


@open_router.delete("/me/other-devices", status_code=204)
async def sign_out_other_devices(context: RequestContext, caller: SignedInCaller) -> None:
    await devices.sign_out_other_devices(context, caller)
