from rostrum.context import Job
from rostrum.convention.expiry import expire_registrations

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {expire_registrations: 30}
