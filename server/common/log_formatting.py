import logging
import re

REDACTIONS = [
    # Search and route queries contain coordinates.
    (re.compile(r"\?[^\s\"]+"), "?[redacted]"),
    # A tile index reveals where the map is centred.
    (re.compile(r"/tiles/[^\s\"]*\d+/\d+[^\s\"]*"), "/tiles/[redacted]"),
    (re.compile(r"Bearer \S+"), "Bearer [redacted]"),
    # The token of a password reset or invitation link.
    (re.compile(r"/[0-9a-z]{1,13}-[0-9a-f]{32}\b"), "/[redacted]"),
    # PostgreSQL quotes the whole row when a constraint fails.
    (re.compile(r"Failing row contains .*"), "Failing row contains [redacted]"),
]


class RedactingFormatter(logging.Formatter):
    """Removes positions and tokens from messages and tracebacks."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern, replacement in REDACTIONS:
            text = pattern.sub(replacement, text)
        return text
