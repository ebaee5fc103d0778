import random
import time
from threading import Barrier
from uuid import uuid4

import pytest
from django.core.files.storage import default_storage
from django.db import transaction
from rest_framework.test import APIClient

from common.tests.threads import TIMEOUT_SECONDS, start_thread
from projects.models import Project
from projects.tests.factories import ProjectFactory
from registrations.models import Registration
from registrations.tests.factories import PhotoFactory, RegistrationFactory, build_photo_payload
from sync.tests.factories import build_item, build_registration_payload, send_item
from sync.tests.pulling import pull_changes

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def file_storage(settings, tmp_path):
    """InMemoryStorage is not thread-safe."""
    backend = "django.core.files.storage.FileSystemStorage"
    settings.STORAGES = {"default": {"BACKEND": backend, "OPTIONS": {"location": tmp_path}}}


def send_concurrently(user, thread_count, send_request):
    barrier = Barrier(thread_count, timeout=TIMEOUT_SECONDS)

    def get_status_code():
        api_client = APIClient()
        api_client.force_authenticate(user)
        barrier.wait()
        return send_request(api_client).status_code

    futures = [start_thread(get_status_code) for _ in range(thread_count)]
    return sorted(future.result() for future in futures)


def upload_concurrently(user, thread_count, **fields):
    def upload_photo(api_client):
        return api_client.post("/photos", build_photo_payload(**fields), format="multipart")

    return send_concurrently(user, thread_count, upload_photo)


def write_projects(user, seed):
    generator = random.Random(seed)
    projects = []
    for index in range(25):
        with transaction.atomic():
            projects.append(ProjectFactory(created_by=user))
            Project.objects.filter(pk=generator.choice(projects).pk).update(name=f"Edit {index}")
            # Makes the commit order differ from the order of transaction ids.
            time.sleep(generator.uniform(0, 0.05))


def test_same_item_from_20_threads_makes_one_row(user):
    item = build_item("registration", build_registration_payload())

    status_codes = send_concurrently(user, 20, lambda api_client: send_item(api_client, item))

    assert status_codes == [200] * 20
    assert Registration.objects.get().events.count() == 1


def test_same_photo_from_several_threads_is_stored_once(user):
    status_codes = upload_concurrently(user, 6, id=uuid4())

    _, file_names = default_storage.listdir(f"photos/{user.organisation_id}")
    assert status_codes == [200] * 5 + [201]
    assert len(file_names) == 2


def test_concurrent_uploads_respect_the_photo_limit(user):
    registration = RegistrationFactory(created_by=user)
    PhotoFactory.create_batch(9, created_by=user, registration=registration)

    status_codes = upload_concurrently(user, 4, registrationId=registration.pk)

    assert status_codes == [201] * 4
    assert registration.photos.filter(is_overflow=False).count() == 10


def test_reader_beside_8_writers_misses_no_change(api_client, user):
    writers = [start_thread(write_projects, user, seed) for seed in range(8)]
    names_by_id, cursor, is_last_pull = {}, "", False

    while not is_last_pull:
        is_last_pull = all(writer.done() for writer in writers)
        page = pull_changes(api_client, "/projects", cursor)
        names_by_id |= {item["id"]: item["name"] for item in page["items"]}
        cursor = page["cursor"]

    assert len(names_by_id) == 8 * 25
    assert names_by_id == {str(project.pk): project.name for project in Project.objects.all()}
