from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

Item = TypeVar("Item")

# PostgreSQL stores no NUL, and no other control character has a use in a label or a paragraph.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"
MULTI_LINE_PATTERN = r"^[^\x00-\x08\x0b\x0c\x0e-\x1f\x7f]*$"

Line = Annotated[str, StringConstraints(strip_whitespace=True, pattern=SINGLE_LINE_PATTERN)]
Name = Annotated[Line, StringConstraints(min_length=1, max_length=60)]
Paragraph = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=2000, pattern=MULTI_LINE_PATTERN)
]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Phone = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=r"^(\+?[0-9 ()./-]{5,25})?$")
]
Cents = Annotated[int, Field(ge=0, le=10_000_000)]
# The bounds keep date arithmetic far from overflow.
FIRST_DAY = date(2000, 1, 1)
LAST_DAY = date(2100, 1, 1)
Day = Annotated[date, Field(ge=FIRST_DAY, le=LAST_DAY)]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC)),
]


class Schema(BaseModel):
    """camelCase on the wire, snake_case in Python."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None
    details: dict[str, str | int] | None = None
    reason: str | None = None
