"""Validation and normalisation of uploaded photos."""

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
        image = _decode_image(file)
        width, height = image.size
        encoded_image = _encode_jpeg(image, IMAGE_QUALITY)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        detail = "The file is not a complete JPEG, PNG or WebP image."
        raise ApiError("invalid_image", detail) from error
    image.thumbnail(THUMBNAIL_SIZE)
    return ProcessedImage(encoded_image, _encode_jpeg(image, THUMBNAIL_QUALITY), width, height)


def _decode_image(file: "File[bytes]") -> Image.Image:
    # open() reads only the header, so the size is checked before any pixel is allocated.
    image: Image.Image = Image.open(file, formats=ACCEPTED_FORMATS)
    if image.width * image.height > PHOTO_MAX_PIXELS:
        raise PhotoTooLargeError
    image = ImageOps.exif_transpose(image)
    # Wide-gamut photos need their profile, but it does not apply after a change of mode.
    icc_profile = image.info.get("icc_profile") if image.mode == "RGB" else None
    if image.mode != "RGB":
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    image.info = {"icc_profile": icc_profile}
    return image


def _encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, icc_profile=image.info["icc_profile"])
    return output.getvalue()
