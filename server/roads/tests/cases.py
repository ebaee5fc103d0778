"""Reads the cases that the app's test suite shares with this one."""

import json
from pathlib import Path

from common.camel_case import to_snake_case

CASES_DIRECTORY = Path(__file__).resolve().parents[3] / "__tests__" / "cases"


def read_cases(file_name):
    return json.loads(
        (CASES_DIRECTORY / file_name).read_bytes(),
        object_hook=lambda values: {to_snake_case(key): value for key, value in values.items()},
    )
