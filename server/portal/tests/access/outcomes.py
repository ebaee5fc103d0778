from http import HTTPStatus
from io import BytesIO
from typing import NamedTuple
from zipfile import ZipFile, is_zipfile

from asgiref.sync import async_to_sync
from django.conf import settings
from pypdf import PdfReader

SUCCESS = "success"


class Outcome(NamedTuple):
    # SUCCESS, or an error status. The portal's redirect to sign-in counts as 401.
    status: str | int
    text: str


def read_outcome(response):
    location = response.get("Location", "")
    if location.startswith(f"{settings.LOGIN_URL}?next="):
        status = HTTPStatus.UNAUTHORIZED.value
    else:
        status = SUCCESS if response.status_code < HTTPStatus.BAD_REQUEST else response.status_code
    return Outcome(status, location + extract_text(read_content(response)))


def read_content(response):
    async def join_chunks():
        return b"".join([chunk async for chunk in response])

    is_async = response.streaming and response.is_async
    return async_to_sync(join_chunks)() if is_async else response.getvalue()


def extract_text(content):
    file = BytesIO(content)
    if content.startswith(b"%PDF"):
        return "".join(page.extract_text() for page in PdfReader(file).pages)
    if is_zipfile(file):
        with ZipFile(file) as archive:
            content = b"".join(archive.read(name) for name in archive.namelist())
    return content.decode(errors="replace")
