import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID, uuid4

from rondo.context import Context
from rondo.errors import NotFoundError
from rondo.models.events import Category
from rondo.models.studios import Studio
from rondo.models.users import User
from rondo.schemas.photos import PhotoResponse, build_photo_url
from rondo.services.access import Caller
from rondo.services.accounts.images import reencode_photo
from rondo.services.accounts.rate_limits import check_rate_limit
from rondo.services.accounts.users import announce_profile_change

PHOTO_KEY_PATTERN = r"^[0-9a-f]{32}\.jpg$"
# One at a time: decoding 50 megapixels takes 200 MB.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1)

PhotoOwner = User | Studio | Category


async def check_category_access(context: Context, coach: Caller, category_id: UUID) -> None:
    async with context.begin_transaction() as transaction:
        category = await transaction.session.get(Category, category_id)
    if category is None or category.studio_id not in coach.studios:
        raise NotFoundError("Category")


async def set_photo_key(
    context: Context, caller: Caller, model: type[PhotoOwner], row_id: UUID, photo_key: str | None
) -> None:
    """Deletes the previous file only after the commit, so no row names a missing file."""
    async with context.begin_transaction() as transaction:
        row: PhotoOwner = await transaction.session.get_one(
            model, row_id, with_for_update={"key_share": True}
        )
        previous_key, row.photo_key = row.photo_key, photo_key
        announce_profile_change(transaction, caller)
    if previous_key is not None:
        await context.adapters.file_storage.delete_file(previous_key)


async def replace_photo(
    context: Context, caller: Caller, model: type[PhotoOwner], row_id: UUID, content: bytes
) -> PhotoResponse:
    await check_rate_limit(context, "photo_upload", caller.user_id, 60, timedelta(hours=1))
    loop = asyncio.get_running_loop()
    jpeg_content = await loop.run_in_executor(IMAGE_EXECUTOR, reencode_photo, content)
    photo_key = f"{uuid4().hex}.jpg"
    await context.adapters.file_storage.write_file(photo_key, jpeg_content)
    await set_photo_key(context, caller, model, row_id, photo_key)
    return PhotoResponse(photo_url=build_photo_url(photo_key))


async def read_photo(context: Context, photo_key: str) -> bytes:
    try:
        return await context.adapters.file_storage.read_file(photo_key)
    except FileNotFoundError:
        raise NotFoundError("Photo") from None
