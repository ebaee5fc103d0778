import logging

import pytest

from common.log_formatting import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ('"GET /route?fromLat=67.2&fromLon=14.4 HTTP/1.1"', '"GET /route?[redacted] HTTP/1.1"'),
        ("GET /tiles/light/15/17695/8012.png 200", "GET /tiles/[redacted] 200"),
        ("Authorization: Bearer abc-123", "Authorization: Bearer [redacted]"),
        (f"GET /portal/reset/MQ/cx1a2b-{'0f' * 16} 302", "GET /portal/reset/MQ/[redacted] 302"),
        ("DETAIL: Failing row contains (1, 67.2).", "DETAIL: Failing row contains [redacted]"),
        ("POST /sync/outbox 200", "POST /sync/outbox 200"),
    ],
)
def test_log_has_no_positions_or_tokens(message, expected):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected
