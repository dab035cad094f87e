"""Periodic jobs. Every server process runs all of them, so each must tolerate concurrent runs."""

import asyncio
from contextlib import suppress

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from rostrum.accounts.challenges import delete_expired_challenges
from rostrum.context import Job, Runtime
from rostrum.convention import jobs as convention
from rostrum.mail.service import deliver_due_emails
from rostrum.media import jobs as media
from rostrum.meetings import jobs as meetings
from rostrum.notifications import jobs as notifications
from rostrum.previews import jobs as previews
from rostrum.rate_limits import delete_expired_counters
from rostrum.realtime.publishing import delete_delivered_events

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    deliver_due_emails: 30,
    delete_delivered_events: 60,
    delete_expired_challenges: 600,
    delete_expired_counters: 600,
    **convention.INTERVAL_SECONDS_BY_JOB,
    **media.INTERVAL_SECONDS_BY_JOB,
    **meetings.INTERVAL_SECONDS_BY_JOB,
    **notifications.INTERVAL_SECONDS_BY_JOB,
    **previews.INTERVAL_SECONDS_BY_JOB,
}


async def run_job(runtime: Runtime, job: Job) -> None:
    # Shutdown cancels a running job, which the scheduler would log as an error. It only rolls back.
    with suppress(asyncio.CancelledError):
        async with runtime.open_context() as context:
            await job(context)


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            run_job, "interval", args=[runtime, job], seconds=interval_seconds, name=job.__name__
        )
    return scheduler
