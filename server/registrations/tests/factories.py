from io import BytesIO
from uuid import uuid4

import factory
from django.core.files.uploadedfile import SimpleUploadedFile
from factory.django import FileField
from PIL import Image

from projects.tests.factories import AuthoredFactory
from registrations.models import Photo, Registration, RegistrationType

ROAD_REFERENCE = {
    "label": "EV6 S141D1 m4219",
    "municipality": None,
    "road_category": "E",
    "road_number": 6,
    "section": 141,
    "subsection": 1,
    "part": None,
    "metre": 4219,
    "road_name": "Follaveien",
    "distance_m": 2.5,
    "data_version": "0123456789abcdef",
}


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "teal")).save(output, image_format, **options)
    return output.getvalue()


def build_photo_payload(content=None, **overrides):
    return {
        "id": str(uuid4()),
        "file": SimpleUploadedFile("photo.jpg", content or encode_image(), "image/jpeg"),
        "stampText": "EV6 S141D1 m4219",
        "takenAt": "2027-01-05T09:30:00Z",
        "lat": 67.25912,
        "lon": 15.3918,
        **overrides,
    }


class RegistrationFactory(AuthoredFactory):
    class Meta:
        model = Registration

    type = RegistrationType.DAMAGE
    category = "damage.guardrail"
    comment = "Two posts are bent."
    lat = 67.25912
    lon = 15.3918
    accuracy_m = 4.0
    road_ref = factory.Dict(ROAD_REFERENCE)


class PhotoFactory(AuthoredFactory):
    class Meta:
        model = Photo

    image = FileField(data=encode_image(), filename="photo.jpg")
    thumbnail = FileField(data=encode_image(), filename="thumbnail.jpg")
    width = 40
    height = 30
    stamp_text = "EV6 S141D1 m4219"
