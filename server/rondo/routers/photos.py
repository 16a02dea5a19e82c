from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response, UploadFile

from rondo.models.events import Category
from rondo.models.studios import Studio
from rondo.models.users import User
from rondo.routers.body_limits import MULTIPART_OVERHEAD_BYTES
from rondo.routers.dependencies import CallerDep, CoachDep, ContextDep
from rondo.schemas.photos import PhotoResponse
from rondo.services.accounts.images import MAX_PHOTO_BYTES
from rondo.services.accounts.photos import (
    PHOTO_KEY_PATTERN,
    check_category_access,
    read_photo,
    replace_photo,
    set_photo_key,
)

router = APIRouter(tags=["photos"], max_body_size=MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES)


@router.get("/photos/{photo_key}", include_in_schema=False)
async def get_photo(
    photo_key: Annotated[str, Path(pattern=PHOTO_KEY_PATTERN)], context: ContextDep
) -> Response:
    """Needs no session: the key is random, and changes with every upload."""
    return Response(
        await read_photo(context, photo_key),
        media_type="image/jpeg",
        headers={"Cache-Control": "private, max-age=31536000, immutable"},
    )


@router.put("/me/photo")
async def upload_profile_photo(
    file: UploadFile, caller: CallerDep, context: ContextDep
) -> PhotoResponse:
    return await replace_photo(context, caller, User, caller.user_id, await file.read())


@router.delete("/me/photo", status_code=HTTPStatus.NO_CONTENT)
async def delete_profile_photo(caller: CallerDep, context: ContextDep) -> None:
    await set_photo_key(context, caller, User, caller.user_id, None)


@router.put("/studios/{studio_id}/photo")
async def upload_studio_photo(
    studio_id: UUID, file: UploadFile, coach: CoachDep, context: ContextDep
) -> PhotoResponse:
    studio = coach.get_studio(studio_id)
    return await replace_photo(context, coach, Studio, studio.studio_id, await file.read())


@router.delete("/studios/{studio_id}/photo", status_code=HTTPStatus.NO_CONTENT)
async def delete_studio_photo(studio_id: UUID, coach: CoachDep, context: ContextDep) -> None:
    await set_photo_key(context, coach, Studio, coach.get_studio(studio_id).studio_id, None)


@router.put("/categories/{category_id}/photo")
async def upload_category_photo(
    category_id: UUID, file: UploadFile, coach: CoachDep, context: ContextDep
) -> PhotoResponse:
    await check_category_access(context, coach, category_id)
    return await replace_photo(context, coach, Category, category_id, await file.read())


@router.delete("/categories/{category_id}/photo", status_code=HTTPStatus.NO_CONTENT)
async def delete_category_photo(category_id: UUID, coach: CoachDep, context: ContextDep) -> None:
    await check_category_access(context, coach, category_id)
    await set_photo_key(context, coach, Category, category_id, None)
