from rostrum.context import Job

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {}
