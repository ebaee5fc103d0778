from dataclasses import asdict

import pytest
from hypothesis import given
from hypothesis import strategies as st

from roads.references.labels import (
    Part,
    Reference,
    ReferenceRange,
    Stretch,
    format_label,
    format_range,
)
from roads.references.names import fold_name
from roads.references.parsing import parse_label, parse_query, parse_range
from roads.tests.cases import read_cases

numbers = st.integers(1, 999)
parts = st.none() | st.builds(Part, st.sampled_from(["KD", "SD"]), numbers, numbers)
stretches = st.one_of(
    st.builds(Stretch, st.none(), st.sampled_from("ERF"), numbers, numbers, numbers, parts),
    st.builds(
        Stretch, st.integers(301, 5699), st.sampled_from("KPS"), numbers, numbers, numbers, parts
    ),
)


@pytest.mark.parametrize("case", read_cases("referenceLabels.json"), ids=lambda case: case["name"])
def test_formats_shared_case(case):
    part = case["reference"]["part"]
    stretch = Stretch(**case["reference"] | {"part": part and Part(**part)})

    if "to_metre" in case:
        assert format_range(stretch, case["metre"], case["to_metre"]) == case["expected"]
    else:
        assert format_label(stretch, case["metre"]) == case["expected"]


@pytest.mark.parametrize("case", read_cases("referenceParsing.json"), ids=lambda case: case["text"])
def test_parses_shared_case(case):
    query = parse_query(case["text"])

    assert (query and asdict(query)) == case["expected"]


@pytest.mark.parametrize("case", read_cases("roadNameFolding.json"), ids=lambda case: case["text"])
def test_folds_shared_case(case):
    assert fold_name(case["text"]) == case["expected"]


@given(stretches, st.integers(0, 99_999))
def test_formatted_label_parses_to_the_same_reference(stretch, metre):
    assert parse_label(format_label(stretch, metre)) == Reference(stretch, metre)


@pytest.mark.parametrize("text", ["E6", "E6 S1D1", "KV1010 S1D1 m5", "E6 S1D1 m0-10"])
def test_label_must_identify_one_point(text):
    assert parse_label(text) is None


def test_label_defaults_to_subsection_1():
    assert parse_label("E6 S141 m5") == parse_label("EV6 S141D1 m5")


def test_range_starts_at_its_lower_metre():
    assert parse_range("RV80 S1D1 m500-20") == ReferenceRange(Stretch(None, "R", 80, 1, 1), 20, 500)


def test_range_needs_two_metres():
    assert parse_range("RV80 S1D1 m500") is None
