"""Periodic jobs. Every server process runs all of them, so each must tolerate concurrent runs."""

from collections.abc import Awaitable, Callable

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from rostrum.accounts.challenges import delete_expired_challenges
from rostrum.context import Context, Runtime
from rostrum.mail.service import deliver_due_emails
from rostrum.rate_limits import delete_expired_counters
from rostrum.realtime.publishing import delete_delivered_events

Job = Callable[[Context], Awaitable[None]]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    deliver_due_emails: 30,
    delete_delivered_events: 60,
    delete_expired_challenges: 600,
    delete_expired_counters: 600,
}


async def run_job(runtime: Runtime, job: Job) -> None:
    async with runtime.open_context() as context:
        await job(context)


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            run_job, "interval", args=[runtime, job], seconds=interval_seconds, name=job.__name__
        )
    return scheduler
