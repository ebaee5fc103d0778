from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from common.errors import ApiError
from common.limits import PHOTO_MAX_BYTES
from registrations.images import PhotoTooLargeError, process_image
from registrations.tests.factories import encode_image


def process_content(content):
    return process_image(ContentFile(content))


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        (1, (40, 30), (0, 0)),
        (2, (40, 30), (-1, 0)),
        (3, (40, 30), (-1, -1)),
        (4, (40, 30), (0, -1)),
        (5, (30, 40), (0, 0)),
        (6, (30, 40), (-1, 0)),
        (7, (30, 40), (-1, -1)),
        (8, (30, 40), (0, -1)),
    ],
)
def test_exif_orientation_is_applied(orientation, expected_size, expected_corner):
    image = Image.new("RGB", (40, 30))
    image.paste("white", (0, 0, 8, 8))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    processed = process_content(encode_image(image, exif=exif))

    assert (processed.width, processed.height) == expected_size
    assert min(Image.open(BytesIO(processed.image)).getpixel(expected_corner)) > 240


def test_metadata_is_stripped():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    processed = process_content(encode_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in processed.image + processed.thumbnail


def test_image_keeps_its_size():
    processed = process_content(encode_image(Image.new("RGB", (1200, 900))))

    assert Image.open(BytesIO(processed.image)).size == (1200, 900)


def test_thumbnail_keeps_the_aspect_ratio():
    processed = process_content(encode_image(Image.new("RGB", (1200, 900))))

    assert Image.open(BytesIO(processed.thumbnail)).size == (480, 360)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("L", "JPEG"), ("CMYK", "JPEG"), ("P", "PNG"), ("RGB", "WEBP")]
)
def test_other_modes_and_formats_become_rgb_jpeg(mode, image_format):
    processed = process_content(encode_image(Image.new(mode, (8, 8)), image_format))

    image = Image.open(BytesIO(processed.image))
    assert (image.format, image.mode) == ("JPEG", "RGB")


def test_transparency_becomes_white():
    processed = process_content(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert Image.open(BytesIO(processed.image)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"<html></html>", id="HTML"),
        pytest.param(encode_image(image_format="GIF"), id="GIF"),
        pytest.param(encode_image(Image.radial_gradient("L"))[:-500], id="truncated JPEG"),
    ],
)
def test_invalid_image_is_refused(content):
    with pytest.raises(ApiError, match="not a complete JPEG, PNG or WebP"):
        process_content(content)


def test_file_over_the_byte_limit_is_refused():
    with pytest.raises(PhotoTooLargeError, match="30 MB"):
        process_content(encode_image().ljust(PHOTO_MAX_BYTES + 1))


def test_image_over_the_pixel_limit_is_refused():
    with pytest.raises(PhotoTooLargeError, match="64 megapixels"):
        process_content(encode_image(Image.new("1", (8001, 8000)), "PNG"))
