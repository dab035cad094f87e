from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from rostrum.members.schemas import GradYear, PersonName, PrivateProfileRead
from rostrum.schemas import RequestSchema, Schema, TrimmedText

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=128)]
EmailCode = Annotated[TrimmedText, Field(pattern=r"^[0-9]{6}$")]


class ApplicationFields(RequestSchema):
    name: PersonName
    chapter_id: UUID
    grad_year: GradYear
    accepted_code_of_conduct: Literal[True]


class SignUpRequest(ApplicationFields):
    email: EmailAddress
    password: NewPassword


class LoginRequest(RequestSchema):
    email: EmailAddress
    password: EnteredPassword


class SessionRead(Schema):
    token: str
    profile: PrivateProfileRead


class MagicLinkRequest(RequestSchema):
    email: EmailAddress
    reset_password: bool = False


class LinkProof(RequestSchema):
    token: str = Field(min_length=1, max_length=100)


class CodeProof(RequestSchema):
    email: EmailAddress
    code: EmailCode


class MagicLoginRequest(RequestSchema):
    proof: LinkProof | CodeProof
    password: EnteredPassword | None = None


class MagicLoginRead(Schema):
    """`session` is set only for the outcome `signed_in`; the others leave the link unspent."""

    outcome: Literal["signed_in", "sign_up_required", "password_required"]
    email: str
    session: SessionRead | None = None
    reset_password: bool = False
    can_replace_application: bool = False


class MagicSignUpRequest(ApplicationFields):
    proof: LinkProof | CodeProof


class EmailConfirmation(RequestSchema):
    code: EmailCode


class PasswordUpdate(RequestSchema):
    new_password: NewPassword
    current_password: EnteredPassword | None = None


class EmailChangeRequest(RequestSchema):
    email: EmailAddress
    current_password: EnteredPassword | None = None


class DeviceRead(Schema):
    id: UUID
    name: str
    signed_in_at: datetime
    is_current: bool
