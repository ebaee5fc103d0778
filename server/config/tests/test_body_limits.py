import json

import pytest
from asgiref.testing import ApplicationCommunicator

from common.limits import JSON_REQUEST_MAX_BYTES, PHOTO_MAX_BYTES
from common.tests.threads import TIMEOUT_SECONDS
from config.asgi import application

pytestmark = pytest.mark.django_db

IMPORT_PATH = "/portal/objects/imports/file"


async def send_request(path, headers, body=b"", *, is_complete=False):
    """Returns the status and the text of the response to a POST."""
    encoded_headers = [
        (name.encode(), str(value).encode())
        for name, value in {"host": "testserver", **headers}.items()
    ]
    scope = {"type": "http", "method": "POST", "path": path, "headers": encoded_headers}
    communicator = ApplicationCommunicator(application, scope)
    await communicator.send_input(
        {"type": "http.request", "body": body, "more_body": not is_complete}
    )
    start = await communicator.receive_output(TIMEOUT_SECONDS)
    content = await communicator.receive_output(TIMEOUT_SECONDS)
    await communicator.wait(TIMEOUT_SECONDS)
    return start["status"], content["body"].decode()


@pytest.mark.parametrize(
    ("path", "expected_limit"),
    [("/sync/outbox", "2 MB"), ("/photos", "30 MB"), (IMPORT_PATH, "50 MB")],
)
async def test_declared_size_is_refused_before_the_body_arrives(path, expected_limit):
    status, text = await send_request(path, {"content-length": 10**10})

    assert status == 413
    assert expected_limit in text


async def test_chunked_body_is_refused_once_it_exceeds_the_limit():
    status, text = await send_request("/tracks", {}, bytes(JSON_REQUEST_MAX_BYTES + 1))

    assert (status, json.loads(text)["code"]) == (413, "request_too_large")


async def test_photo_at_the_limit_reaches_its_view():
    status, _ = await send_request("/photos", {}, bytes(PHOTO_MAX_BYTES + 1000), is_complete=True)

    assert status == 401


async def test_portal_refusal_is_a_page_in_the_language_of_the_browser():
    _, text = await send_request(IMPORT_PATH, {"content-length": 10**10, "accept-language": "nb"})

    assert '<html lang="nb"' in text
