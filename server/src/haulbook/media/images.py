from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageOps

from haulbook.errors import ApiError, ErrorCode

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
STORED_SIZE_PX = (2560, 2560)
JPEG_QUALITY = 85


def _decode_image(content: bytes) -> Image.Image:
    try:
        # `open` reads only the header, so an oversized image is refused before it takes memory.
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail(STORED_SIZE_PX)
        return image.convert("RGB")
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE, f"file exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_PHOTO, "file is not a complete JPEG, PNG or WebP image") from error


def convert_to_sanitized_jpeg(content: bytes) -> bytes:
    """Return an upright JPEG without metadata, since EXIF can hold a location."""
    image = _decode_image(content)
    # Malformed EXIF raises many exception types in Pillow, and leaves the pixels usable.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
