from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from rostrum.schemas import Schema, TrimmedText

TIME_ZONE_NAMES = available_timezones()


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name, such as America/Chicago")
    return name


TimeZoneName = Annotated[TrimmedText, AfterValidator(validate_time_zone)]
FederationName = Annotated[TrimmedText, Field(min_length=1, max_length=100)]


class FederationRead(Schema):
    name: str
    time_zone: str
    code_of_conduct: str
