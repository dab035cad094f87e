from pydantic import Field

from rostrum.chapters.schemas import CampusName, ChapterName, ChapterRead
from rostrum.federation.schemas import FederationName, FederationRead, TimeZoneName
from rostrum.members.schemas import ProfileSummary
from rostrum.schemas import RequestSchema, Schema, TrimmedText


class FederationSettingsRead(FederationRead):
    payment_instructions: str


class FederationSettingsUpdate(RequestSchema):
    name: FederationName
    time_zone: TimeZoneName
    code_of_conduct: TrimmedText = Field(min_length=1, max_length=10_000)
    payment_instructions: TrimmedText = Field(max_length=2000)


class ChapterCreate(RequestSchema):
    name: ChapterName
    campus: CampusName


class ChapterUpdate(ChapterCreate):
    active: bool


class ChapterOverviewRead(ChapterRead):
    active: bool
    member_count: int
    president: ProfileSummary | None


class SetupChecklistRead(Schema):
    """Each step is derived from the federation's data."""

    dismissed: bool
    has_reviewed_settings: bool
    has_chapters: bool
    has_roster: bool
    has_presidents: bool
    has_second_state_officer: bool
