"""Base classes of the JSON bodies, whose field names are camelCase."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# Excludes NUL, which PostgreSQL cannot store in text.
PrintableAscii = Annotated[str, StringConstraints(pattern=r"^[!-~]+$")]
NonEmptyString = Annotated[str, StringConstraints(min_length=1)]


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True, extra="forbid")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        serialize_by_alias=True,
        validate_by_name=True,
        from_attributes=True,
    )
