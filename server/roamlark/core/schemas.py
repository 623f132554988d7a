"""Base classes of request and response bodies."""

import re
from typing import Any

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL text holds neither NUL nor unpaired surrogates.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, extra="forbid", str_strip_whitespace=True
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_characters(cls, value: Any) -> Any:
        if isinstance(value, str) and (match := UNSTORABLE_CHARACTER_PATTERN.search(value)):
            raise ValueError(f"text contains the unsupported character U+{ord(match[0]):04X}")
        return value


class ErrorRead(ResponseModel):
    code: str
    detail: str
    params: dict[str, str | int | float]
