from rostrum.context import Job
from rostrum.meetings.presence import remove_stale_participants

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {remove_stale_participants: 2}
