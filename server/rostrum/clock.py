from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the time that every rule uses. SQL `now()` is avoided so that tests can set it."""
    return datetime.now(UTC)
