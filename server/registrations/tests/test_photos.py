from io import BytesIO
from uuid import uuid4

import boto3
import pytest
from django.core.files.storage import default_storage
from moto import mock_aws
from PIL import Image

from accounts.models import Role
from accounts.tests.factories import UserFactory
from common.tests.settings_loading import load_production_settings
from projects.tests.factories import ProjectFactory
from registrations.models import Photo
from registrations.photos import delete_photo
from registrations.services import delete_registration
from registrations.tests.factories import (
    PhotoFactory,
    RegistrationFactory,
    build_photo_payload,
    encode_image,
)

pytestmark = pytest.mark.usefixtures("user")


@pytest.fixture
def full_registration(user):
    registration = RegistrationFactory(created_by=user, project=ProjectFactory(created_by=user))
    PhotoFactory.create_batch(10, created_by=user, registration=registration)
    return registration


@pytest.fixture
def bucket(settings):
    with mock_aws():
        settings.STORAGES = load_production_settings(SECRET_KEY="key", S3_BUCKET="media")[
            "STORAGES"
        ]
        yield boto3.resource("s3", region_name="us-east-1").create_bucket(Bucket="media")


def upload_photo(api_client, content=None, **fields):
    return api_client.post("/photos", build_photo_payload(content, **fields), format="multipart")


def test_upload_answers_with_the_photo_as_it_is_pulled(api_client, user):
    fields = {
        "id": str(uuid4()),
        "registrationId": str(RegistrationFactory(created_by=user).pk),
        "stampText": "EV6 S141D1 m4219\n2027-01-05T10:30:00+01:00",
        "takenAt": "2027-01-05T09:30:00Z",
        "lat": 67.5,
    }

    photo = upload_photo(api_client, **fields).json()

    assert {name: photo[name] for name in fields} == fields
    assert api_client.get("/photos").json()["items"] == [photo]


def test_gallery_photo_needs_no_stamp_or_position(api_client):
    photo = upload_photo(api_client, stampText="", lat="", lon="", projectId="").json()

    assert (photo["stampText"], photo["lat"], photo["projectId"]) == ("", None, None)


def test_repeated_upload_changes_nothing(api_client):
    photo = upload_photo(api_client).json()

    response = upload_photo(api_client, id=photo["id"], stampText="Other")

    assert (response.status_code, response.json()) == (200, photo)


@pytest.mark.parametrize(
    ("name", "factory"),
    [("registrationId", RegistrationFactory), ("projectId", ProjectFactory), ("id", PhotoFactory)],
)
def test_id_of_another_organisation_is_not_found(api_client, name, factory):
    assert upload_photo(api_client, **{name: factory().pk}).status_code == 404


def test_photo_cannot_be_added_to_the_registration_of_a_colleague(api_client, user):
    registration = RegistrationFactory(organisation=user.organisation)

    assert upload_photo(api_client, registrationId=registration.pk).json()["code"] == "not_owner"


def test_refused_upload_leaves_no_file(api_client, user):
    upload_photo(api_client, registrationId=uuid4())

    assert default_storage.listdir(f"photos/{user.organisation_id}") == ([], [])


@pytest.mark.parametrize("was_uploaded", [True, False])
def test_photo_of_a_deleted_registration_is_accepted_as_deleted(api_client, user, was_uploaded):
    registration_id = RegistrationFactory(created_by=user).pk if was_uploaded else uuid4()
    delete_registration(user, registration_id)

    assert upload_photo(api_client, registrationId=registration_id).json()["deleted"] is True


def test_upload_after_its_deletion_stays_deleted(api_client, user):
    photo_id = uuid4()
    delete_photo(user, photo_id)

    assert upload_photo(api_client, id=photo_id).json()["deleted"] is True


def test_eleventh_photo_is_kept_in_the_project_photo_list(api_client, full_registration):
    photo = upload_photo(api_client, registrationId=full_registration.pk).json()

    assert (photo["registrationId"], photo["projectId"]) == (
        None,
        str(full_registration.project_id),
    )


def test_eleventh_photo_stays_linked_to_its_registration(api_client, full_registration):
    upload_photo(api_client, registrationId=full_registration.pk)

    assert full_registration.photos.exclude_deleted().count() == 11


def test_eleventh_photo_is_attached_when_another_is_deleted(api_client, user, full_registration):
    earlier_photo = full_registration.photos.first()
    upload_photo(api_client, registrationId=full_registration.pk)
    twelfth_id = upload_photo(api_client, registrationId=full_registration.pk).json()["id"]

    delete_photo(user, earlier_photo.pk)

    assert str(Photo.objects.get(is_overflow=True).pk) == twelfth_id


@pytest.mark.parametrize(("variant", "expected_width"), [("image", 960), ("thumbnail", 480)])
def test_download_returns_a_privately_cached_jpeg(api_client, variant, expected_width):
    photo_id = upload_photo(api_client, encode_image(Image.new("RGB", (960, 720)))).json()["id"]

    response = api_client.get(f"/photos/{photo_id}/{variant}", headers={"Accept": "image/*"})

    assert Image.open(BytesIO(response.content), formats=["JPEG"]).width == expected_width
    assert response["Cache-Control"].startswith("private")


@pytest.mark.parametrize("variant", ["image", "thumbnail"])
def test_download_needs_authorisation(api_client, user, variant):
    photo = PhotoFactory(created_by=user)
    expected_status_codes = {
        None: 401,
        UserFactory(organisation=user.organisation, licence=None): 403,
        UserFactory(organisation=user.organisation, role=Role.LICENCE_ADMIN): 403,
        UserFactory(organisation=user.organisation, role=Role.CLIENT): 404,
        UserFactory(organisation=user.organisation, role=Role.SUPERVISOR): 200,
        UserFactory(role=Role.SUPERVISOR): 404,
    }
    status_codes = {}

    for reader in expected_status_codes:
        api_client.force_authenticate(reader)
        status_codes[reader] = api_client.get(f"/photos/{photo.pk}/{variant}").status_code

    assert status_codes == expected_status_codes


def test_deleted_photo_cannot_be_downloaded(api_client, user):
    photo = PhotoFactory(created_by=user, deleted=True)

    assert api_client.get(f"/photos/{photo.pk}/image").status_code == 404


def test_configured_bucket_holds_and_serves_the_photo(api_client, bucket):
    photo = upload_photo(api_client).json()

    response = api_client.get(f"/photos/{photo['id']}/image")

    assert response.content == bucket.Object(photo["remoteKey"]).get()["Body"].read()


def test_photo_in_the_bucket_is_not_public(api_client, bucket):
    photo = upload_photo(api_client).json()

    grants = bucket.Object(photo["remoteKey"]).Acl().grants
    assert [grant["Grantee"]["Type"] for grant in grants] == ["CanonicalUser"]
