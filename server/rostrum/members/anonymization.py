import re

from rostrum.members.models import Profile

FORMER_MEMBER = "Former member"


def anonymize_text(text: str, profile: Profile) -> str:
    """Replace the name and email of `profile` in `text`."""
    identifiers = "|".join(map(re.escape, (profile.email, profile.name)))
    return re.sub(rf"(?<!\w)(?:{identifiers})(?!\w)", FORMER_MEMBER, text, flags=re.IGNORECASE)
