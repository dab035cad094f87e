from typing import Annotated
from uuid import UUID

from pydantic import Field

from rostrum.schemas import Schema, TrimmedText

ChapterName = Annotated[TrimmedText, Field(min_length=1, max_length=80)]
CampusName = Annotated[TrimmedText, Field(min_length=1, max_length=120)]


class ChapterRead(Schema):
    id: UUID
    name: str
    campus: str
