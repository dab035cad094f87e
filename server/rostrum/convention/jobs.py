from rostrum.context import Job
from rostrum.convention.expiry import expire_registrations
from rostrum.convention.payments import refund_abandoned_charges

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {expire_registrations: 30, refund_abandoned_charges: 300}
