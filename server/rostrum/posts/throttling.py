"""The rate limit that posts, comments, forum threads and forum replies share."""

from datetime import timedelta

from fastapi import Depends

from rostrum.accounts.authentication import ActiveMember
from rostrum.context import RequestContext
from rostrum.rate_limits import RateLimit, count_attempt

POSTING_LIMIT = RateLimit("posting", max_attempts=40, window=timedelta(minutes=5))


async def count_posting_attempt(context: RequestContext, viewer: ActiveMember) -> None:
    await count_attempt(context, POSTING_LIMIT, viewer.id)


POSTING_THROTTLE = Depends(count_posting_attempt)
