from io import BytesIO

from PIL import Image, ImageOps

from rondo.errors import InvalidInputError, PayloadTooLargeError

MAX_PHOTO_MEGABYTES = 10
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_PHOTO_MEGAPIXELS = 50
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF")
STORED_SIZE = (1280, 1280)
JPEG_QUALITY = 85


class PhotoTooLargeError(PayloadTooLargeError):
    def __init__(self) -> None:
        super().__init__(
            "photo_too_large",
            f"file exceeds {MAX_PHOTO_MEGABYTES} MB or {MAX_PHOTO_MEGAPIXELS} megapixels",
            details={"megabytes": MAX_PHOTO_MEGABYTES, "megapixels": MAX_PHOTO_MEGAPIXELS},
        )


def decode_photo(content: bytes) -> Image.Image:
    """Returns the photo upright and scaled down. The limits are checked before any decoding."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_MEGAPIXELS * 1_000_000:
                raise PhotoTooLargeError
            image.thumbnail(STORED_SIZE)
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise PhotoTooLargeError from None
    # Pillow's decoders report a damaged file with any of these.
    except (OSError, ValueError, SyntaxError, RuntimeError):
        raise InvalidInputError(
            "photo_unreadable", f"file is not an image in one of {', '.join(ACCEPTED_FORMATS)}"
        ) from None


def reencode_photo(content: bytes) -> bytes:
    """Copies the pixels to a new JPEG image, so no metadata of `content` survives."""
    photo = decode_photo(content)
    canvas = Image.new("RGB", photo.size, "white")
    canvas.paste(photo, mask=photo)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
