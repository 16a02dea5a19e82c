from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from rondo.schemas.base import Line, Schema

MAX_CATEGORY_COUNT = 100

CategoryName = Annotated[Line, StringConstraints(min_length=1, max_length=40)]
HexColor = Annotated[
    str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$"), AfterValidator(str.upper)
]


class CreateCategoryRequest(Schema):
    name: CategoryName
    color: HexColor = "#2F9E77"


class UpdateCategoryRequest(Schema):
    """A field that is absent or null keeps its value."""

    name: CategoryName | None = None
    color: HexColor | None = None
    archived: bool | None = None


class ReorderCategoriesRequest(Schema):
    """Categories that `categoryIds` omits follow the listed ones, in their current order."""

    category_ids: list[UUID] = Field(max_length=MAX_CATEGORY_COUNT)


class CategoryResponse(Schema):
    id: UUID
    studio_id: UUID
    name: str
    color: str
    order: int
    archived: bool
    photo_url: str | None
    class_count: int = Field(description="Scheduled events that have not started")
