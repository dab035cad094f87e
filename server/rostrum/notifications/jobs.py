from rostrum.context import Job
from rostrum.notifications.inbox import delete_old_notifications

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {delete_old_notifications: 3600}
