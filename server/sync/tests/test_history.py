import pytest

from projects.tests.factories import ProjectFactory
from registrations.models import Photo
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from sync.tests.factories import build_item, send_deletion, send_item, send_registration


@pytest.fixture
def registration(user):
    return RegistrationFactory(created_by=user)


def attach_photo(api_client, photo, registration):
    payload = {"registrationId": registration.pk, "projectId": None}
    send_item(api_client, build_item("photo", payload, entity_id=photo.pk, op="update"))


def get_actions(registration):
    return list(registration.events.values_list("action", flat=True))


def test_edit_records_old_and_new_values(api_client, user, registration):
    project = ProjectFactory(created_by=user)

    send_registration(api_client, registration.pk, comment="Three posts.", projectId=project.pk)

    event = registration.events.get()
    assert (event.action, event.actor) == ("edited", user)
    assert event.changes == {
        "comment": [registration.comment, "Three posts."],
        "project_id": [None, str(project.pk)],
    }


def test_edit_without_a_difference_records_nothing(api_client, registration):
    send_registration(api_client, registration.pk)

    assert get_actions(registration) == []


def test_edit_cannot_change_the_creation_time(api_client, registration):
    created_at = registration.created_at

    send_registration(api_client, registration.pk, comment="New", createdAt="2020-01-01T00:00:00Z")

    registration.refresh_from_db()
    assert registration.created_at == created_at


def test_repeated_deletion_is_recorded_once(api_client, registration):
    for _ in range(2):
        send_deletion(api_client, "registration", registration.pk)

    assert get_actions(registration) == ["deleted"]


def test_deleting_a_registration_deletes_its_photos(api_client, user, registration):
    PhotoFactory(created_by=user, registration=registration)

    send_deletion(api_client, "registration", registration.pk)

    assert Photo.objects.get().deleted


def test_moving_a_photo_is_recorded_on_both_registrations(api_client, user, registration):
    photo = PhotoFactory(created_by=user, registration=registration)
    target = RegistrationFactory(created_by=user)

    attach_photo(api_client, photo, target)

    assert (get_actions(registration), get_actions(target)) == (["photo_removed"], ["photo_added"])


def test_deleted_photo_stays_available_to_the_history(api_client, user, registration):
    photo = PhotoFactory(created_by=user, registration=registration)

    send_deletion(api_client, "photo", photo.pk)

    recorded_photo = registration.events.get(action="photo_removed").photo
    assert recorded_photo.deleted
    assert recorded_photo.image.size > 0
