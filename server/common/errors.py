"""The API's error format: `{code, detail}`, with `fields` for a validation error."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core import exceptions as django_exceptions
from django.db import InterfaceError, OperationalError
from django.http import Http404
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.settings import api_settings

from common.camel_case import to_camel_case
from common.limits import JSON_REQUEST_MAX_BYTES

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, InterfaceError)


class ApiError(exceptions.APIException):
    """A refusal with a stable snake_case `code`, which clients translate."""

    def __init__(self, code: str, detail: str, *, status_code: int = 400) -> None:
        super().__init__(detail, code)
        self.code = code
        self.status_code = status_code


class RequestTooLargeError(ApiError):
    def __init__(self) -> None:
        detail = f"A JSON request can be at most {JSON_REQUEST_MAX_BYTES // 10**6} MB."
        super().__init__("request_too_large", detail, status_code=413)


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__("database_unavailable", "The database is unavailable.", status_code=503)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    # rest_framework.views imports the configured parsers, which import this module.
    from rest_framework.views import exception_handler

    error = _convert_django_error(error)
    response = exception_handler(error, context)
    if response is None or not isinstance(error, exceptions.APIException):
        return None
    if isinstance(error, exceptions.ValidationError):
        response.data = _build_validation_body(error)
    else:
        response.data = {"code": error.get_codes(), "detail": error.detail}
    return response


def _convert_django_error(error: Exception) -> Exception:
    match error:
        case Http404():
            return exceptions.NotFound()
        case django_exceptions.PermissionDenied():
            return exceptions.PermissionDenied()
        case django_exceptions.RequestDataTooBig():
            return RequestTooLargeError()
        case _ if isinstance(error, DATABASE_OUTAGE_ERRORS):
            logger.error("The database failed: %r", error)
            return DatabaseUnavailableError()
        case django_exceptions.ValidationError():
            return exceptions.ValidationError(as_serializer_error(error))
    return error


def _build_validation_body(error: exceptions.ValidationError) -> dict[str, Any]:
    messages = list(_flatten_messages(error.detail, ()))
    fields: dict[str, list[str]] = {}
    for path, message in messages:
        if path:
            fields.setdefault(path, []).append(message)
    path, message = messages[0]
    detail = f"{path}: {message}" if path else message
    return {"code": "validation_error", "detail": detail, "fields": fields}


def _flatten_messages(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    """Yields each message in `detail` with its dotted path, such as `points.3.lat`."""
    if isinstance(detail, dict):
        for key, item in detail.items():
            is_field = key != api_settings.NON_FIELD_ERRORS_KEY
            yield from _flatten_messages(
                item, (*path, to_camel_case(str(key))) if is_field else path
            )
    elif isinstance(detail, list):
        for index, item in enumerate(detail):
            yield from _flatten_messages(
                item, path if isinstance(item, str) else (*path, str(index))
            )
    else:
        yield ".".join(path), str(detail)
