"""Validation and normalisation of uploaded photos."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO

from django.core.files import File
from PIL import Image, ImageOps

from common.errors import ApiError
from common.limits import PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
IMAGE_QUALITY = 90
THUMBNAIL_QUALITY = 80
THUMBNAIL_SIZE = (480, 480)
# More than the app sends.
LARGE_IMAGE_PIXELS = 12 * 10**6

# A small file can decode to 256 MB, so a process converts one large image at a time. With a lock
# instead, the allocator would retain freed memory for each request's thread.
_large_image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


@dataclass(frozen=True)
class ProcessedImage:
    image: bytes
    thumbnail: bytes
    width: int
    height: int


class PhotoTooLargeError(ApiError):
    def __init__(self) -> None:
        limit = f"{PHOTO_MAX_BYTES // 10**6} MB and {PHOTO_MAX_PIXELS // 10**6} megapixels"
        super().__init__("photo_too_large", f"A photo can be at most {limit}.", status_code=413)


def process_image(file: "File[bytes]") -> ProcessedImage:
    """Returns an upright JPEG without metadata, and its thumbnail."""
    if file.size > PHOTO_MAX_BYTES:
        raise PhotoTooLargeError
    try:
        # open() reads only the header, so the size is checked before any pixel is allocated.
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        pixel_count = image.width * image.height
        if pixel_count > PHOTO_MAX_PIXELS:
            raise PhotoTooLargeError
        if pixel_count > LARGE_IMAGE_PIXELS:
            return _large_image_executor.submit(_convert_image, image).result()
        return _convert_image(image)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (EOFError, OSError, SyntaxError, ValueError) as error:
        detail = "The file is not a complete JPEG, PNG or WebP image."
        raise ApiError("invalid_image", detail) from error


def _convert_image(image: Image.Image) -> ProcessedImage:
    ImageOps.exif_transpose(image, in_place=True)
    # Wide-gamut photos need their profile, but it does not apply after a change of mode.
    icc_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
    if image.mode != "RGB":
        image = _flatten_image(image)
    width, height = image.size
    encoded_image = _encode_jpeg(image, IMAGE_QUALITY, icc_profile)
    image.thumbnail(THUMBNAIL_SIZE)
    thumbnail = _encode_jpeg(image, THUMBNAIL_QUALITY, icc_profile)
    return ProcessedImage(encoded_image, thumbnail, width, height)


def _flatten_image(image: Image.Image) -> Image.Image:
    """Closes `image` early, so that at most two copies of its pixels exist."""
    with closing(image):
        foreground = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def _encode_jpeg(image: Image.Image, quality: int, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    # The comment is the only metadata that Pillow copies by default.
    image.save(output, "JPEG", quality=quality, icc_profile=icc_profile, comment=None)
    return output.getvalue()
