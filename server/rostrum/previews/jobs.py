from rostrum.context import Job
from rostrum.previews.service import delete_expired_previews

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {delete_expired_previews: 3600}
