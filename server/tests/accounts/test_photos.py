from io import BytesIO

import pytest
from PIL import ExifTags, Image

from rondo.services.accounts.images import MAX_PHOTO_BYTES
from tests.support.accounts import build_image, put_photo


async def upload_and_download(api, actor, content):
    photo_url = (await put_photo(api, actor, content=content)).json()["photoUrl"]
    return (await api.get(photo_url)).content


def open_image(content):
    return Image.open(BytesIO(content))


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF"])
async def test_photo_is_stored_as_a_scaled_down_jpeg(api, client, image_format):
    content = await upload_and_download(api, client, build_image((2560, 640), image_format))

    image = open_image(content)
    assert (image.format, image.size) == ("JPEG", (1280, 320))


async def test_photo_loses_its_metadata(api, client):
    exif = build_exif(ExifTags.Base.Artist, "private")
    original = build_image(exif=exif, comment="private", xmp=b"private")

    assert b"private" not in await upload_and_download(api, client, original)


async def test_photo_is_rotated_by_its_exif_orientation(api, client):
    original = build_image((64, 48), exif=build_exif(ExifTags.Base.Orientation, 6))

    assert open_image(await upload_and_download(api, client, original)).size == (48, 64)


async def test_transparent_pixels_become_white(api, client):
    original = build_image(image_format="PNG", mode="RGBA")

    image = open_image(await upload_and_download(api, client, original))

    assert image.getpixel((0, 0)) == (255, 255, 255)


async def test_photo_of_exactly_10_megabytes_is_accepted(api, client):
    content = build_image().ljust(MAX_PHOTO_BYTES, b"\0")

    assert (await put_photo(api, client, content=content)).status_code == 200


@pytest.mark.parametrize("byte_count", [MAX_PHOTO_BYTES + 1, 2 * MAX_PHOTO_BYTES])
async def test_photo_above_10_megabytes_returns_413(api, client, byte_count):
    content = build_image().ljust(byte_count, b"\0")

    assert (await put_photo(api, client, content=content)).status_code == 413


@pytest.mark.parametrize("size", [(10_000, 5_001), (14_000, 14_000)])
async def test_photo_above_50_megapixels_returns_413(api, client, size):
    response = await put_photo(api, client, content=build_image(size, "PNG", mode="1"))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", build_image(image_format="TIFF"), build_image((900, 900))[:2000]],
    ids=["empty", "svg", "tiff", "truncated"],
)
async def test_unreadable_photo_returns_422(api, client, content):
    response = await put_photo(api, client, content=content)

    assert (response.status_code, response.json()["code"]) == (422, "photo_unreadable")


async def test_refused_upload_keeps_the_current_photo(api, client):
    photo_url = (await put_photo(api, client)).json()["photoUrl"]

    await put_photo(api, client, content=b"not an image")

    assert (await api.get("/me", headers=client.headers)).json()["photoUrl"] == photo_url


async def test_replacing_a_photo_deletes_the_previous_file(api, client):
    previous_url = (await put_photo(api, client)).json()["photoUrl"]

    await put_photo(api, client)

    assert (await api.get(previous_url)).status_code == 404


async def test_delete_photo_clears_the_url(api, client):
    await put_photo(api, client)

    await api.delete("/me/photo", headers=client.headers)

    assert (await api.get("/me", headers=client.headers)).json()["photoUrl"] is None


async def test_client_sees_the_studio_photo(api, coach, client):
    photo = (await put_photo(api, coach, f"/studios/{coach.studio.id}/photo")).json()

    (studio,) = (await api.get("/studios", headers=client.headers)).json()["items"]

    assert studio["photoUrl"] == photo["photoUrl"]


async def test_category_photo_is_saved(api, factory, coach):
    category = await factory.create_category(coach.studio)

    photo = (await put_photo(api, coach, f"/categories/{category.id}/photo")).json()

    assert photo["photoUrl"] == f"/photos/{(await factory.reload_row(category)).photo_key}"


async def test_category_photo_of_another_studio_returns_404(api, factory, coach):
    category = await factory.create_category((await factory.create_coach()).studio)

    assert (await put_photo(api, coach, f"/categories/{category.id}/photo")).status_code == 404
