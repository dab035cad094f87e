"""Creates accounts for demo data and tests, through the real workflows."""

from uuid import UUID, uuid4

from rostrum.accounts.passwords import hash_password
from rostrum.accounts.schemas import ApplicationFields
from rostrum.chapters.models import Chapter
from rostrum.clock import get_current_time
from rostrum.context import Context
from rostrum.members.models import Profile, Role, Standing, Status
from rostrum.schemas import RequestSchema
from rostrum.workflows.applications import create_application
from rostrum.workflows.approval import activate_applicant

PASSWORD = "rostrum-demo"


class AccountOptions(RequestSchema):
    chapter_id: UUID
    name: str = "Test Member"
    email: str | None = None
    email_confirmed: bool = True
    role: Role = Role.MEMBER
    status: Status = Status.ACTIVE
    status_reason: str | None = None
    standing: Standing = Standing.GOOD
    bio: str = ""
    years_to_graduation: int = 2


async def create_account(context: Context, options: AccountOptions) -> Profile:
    fields = ApplicationFields(
        name=options.name,
        chapter_id=options.chapter_id,
        grad_year=get_current_time().year + options.years_to_graduation,
        accepted_code_of_conduct=True,
    )
    email = options.email or f"member-{uuid4().hex[:12]}@campus.example"
    password_hash = await hash_password(context, PASSWORD)
    profile = await create_application(context, fields, email, password_hash)
    if options.status in (Status.ACTIVE, Status.SUSPENDED):
        await activate_applicant(context, profile)
    for name in ("email_confirmed", "role", "status", "status_reason", "standing", "bio"):
        setattr(profile, name, getattr(options, name))
    if options.role == Role.CHAPTER_PRESIDENT:
        chapter = await context.session.get_one(Chapter, options.chapter_id)
        chapter.president_id = profile.id
    await context.session.flush()
    return profile
