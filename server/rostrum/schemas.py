"""Base classes and field types of the API schemas."""

from typing import Annotated, Any

from fastapi import Query
from pydantic import BaseModel, ConfigDict, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

# Add limits where it is used: `text: TrimmedText = Field(min_length=1, max_length=2000)`.
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]
SearchQuery = Annotated[str, Query(max_length=100)]


class Schema(BaseModel):
    """A response body or server event. Has no length limits, which JavaScript counts otherwise."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(Schema):
    """A request body or client event."""

    model_config = ConfigDict(from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: Any) -> Any:
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("text must not contain U+0000")
        return value


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
