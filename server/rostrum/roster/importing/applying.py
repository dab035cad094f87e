"""Writes the outcomes of a preview."""

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from rostrum.audit.recording import record_action
from rostrum.chapters.service import build_join_url
from rostrum.context import Context
from rostrum.errors import InvalidInputError
from rostrum.federation.service import get_federation
from rostrum.mail.service import queue_email
from rostrum.members.models import Profile, Standing
from rostrum.roster.importing.preview import preview_import
from rostrum.roster.importing.schemas import (
    ImportOptions,
    ImportResultRead,
    ImportRowRead,
    RowOutcome,
)
from rostrum.roster.models import Invitation
from rostrum.roster.publishing import publish_roster_change
from rostrum.roster.standing import apply_standing

INVITATION_FIELDS = {"chapter_id", "email", "name", "grad_year", "standing"}


async def create_invitations(
    context: Context, leader: Profile, rows: list[ImportRowRead]
) -> list[ImportRowRead]:
    """Return the rows that were inserted. A concurrent import may have inserted the others."""
    if not rows:
        return []
    # Inserting in one order keeps two overlapping imports from deadlocking.
    values = [
        {**row.model_dump(include=INVITATION_FIELDS, by_alias=False), "invited_by": leader.id}
        for row in sorted(rows, key=lambda row: row.email)
    ]
    result = await context.session.scalars(
        insert(Invitation).on_conflict_do_nothing().returning(Invitation.email),
        values,
        execution_options={"render_nulls": True},
    )
    inserted_emails = set(result)
    return [row for row in rows if row.email in inserted_emails]


async def send_invitations(context: Context, rows: list[ImportRowRead]) -> None:
    federation = await get_federation(context)
    for row in rows:
        assert row.chapter_id is not None
        body = (
            f"{row.chapter_name} has added you to its roster on Rostrum, the member app of "
            f"{federation.name}.\n\n"
            "Sign up with this email address. Once you confirm it, you’re in:\n\n"
            f"{build_join_url(context, row.chapter_id)}\n"
        )
        queue_email(context, row.email, f"Join {row.chapter_name} on Rostrum", body)


async def update_standings(context: Context, leader: Profile, rows: list[ImportRowRead]) -> None:
    for standing in Standing:
        if emails := [row.email for row in rows if row.standing == standing]:
            await apply_standing(context, leader, Profile.email.in_(emails), standing)
            await context.session.execute(
                update(Invitation).where(Invitation.email.in_(emails)).values(standing=standing),
                execution_options={"synchronize_session": False},
            )


async def import_roster(
    context: Context, leader: Profile, content: bytes, options: ImportOptions
) -> ImportResultRead:
    """Apply the rows that the preview shows as `invite` or `update`, and skip the rest."""
    preview = await preview_import(context, leader, content, options)
    if preview.missing_fields:
        raise InvalidInputError(
            "invalid_columns", f"No column holds {' or '.join(preview.missing_fields)}"
        )
    new_rows = [row for row in preview.rows if row.outcome == RowOutcome.INVITE]
    updated_rows = [row for row in preview.rows if row.outcome == RowOutcome.UPDATE]
    invited_rows = await create_invitations(context, leader, new_rows)
    await update_standings(context, leader, updated_rows)
    if options.send_emails:
        await send_invitations(context, invited_rows)
    if changed_rows := invited_rows + updated_rows:
        record_action(context, leader, "roster_imported", None, str(len(changed_rows)))
        await publish_roster_change(
            context, {row.chapter_id for row in changed_rows if row.chapter_id}
        )
    return ImportResultRead(
        invited_count=len(invited_rows),
        updated_count=len(updated_rows),
        skipped_count=sum(row.problem is not None for row in preview.rows),
    )
