from rostrum.context import Job
from rostrum.media.cleanup import delete_unreferenced_media

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {delete_unreferenced_media: 600}
