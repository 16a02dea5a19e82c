from typing import Annotated

from pydantic import Field

from rondo.schemas.base import Schema

PhotoUrl = Annotated[str | None, Field(description="A path below the API's origin")]


def build_photo_url(photo_key: str | None) -> str | None:
    return None if photo_key is None else f"/photos/{photo_key}"


class PhotoResponse(Schema):
    photo_url: PhotoUrl
