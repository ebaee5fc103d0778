import pytest

from roads.nvdb.client import NvdbClient, NvdbError


def fetch_segments():
    return list(NvdbClient().iterate_segments(18))


def test_follows_the_cursor_of_a_short_page(nvdb):
    nvdb.add_page([{"id": 1}], "1:1")
    nvdb.add_page([{"id": 2}])

    assert fetch_segments() == [{"id": 1}, {"id": 2}]
    assert nvdb.calls[1].request.params["start"] == "1:1"


def test_stops_at_an_empty_page_that_repeats_its_cursor(nvdb):
    nvdb.add_page([{"id": 1}], "1:1")
    nvdb.add_page([], "1:1")

    assert fetch_segments() == [{"id": 1}]


def test_repeated_cursor_with_records_raises(nvdb):
    nvdb.add_page([{"id": 1}], "1:1")

    with pytest.raises(NvdbError, match="repeated start=1:1"):
        fetch_segments()


def test_names_the_client_in_a_header(nvdb):
    nvdb.add_page([])

    fetch_segments()

    assert nvdb.calls[0].request.headers["X-Client"] == "Vegmeter"


@pytest.mark.parametrize("status", [429, 500, 504])
def test_retries_a_temporary_failure(nvdb, status):
    nvdb.add_response(status=status)
    nvdb.add_page([{"id": 1}])

    assert fetch_segments() == [{"id": 1}]


@pytest.mark.parametrize(
    "response", [{"status": 500}, {"status": 400}, {"body": "<html>"}, {"json": {}}, {"json": []}]
)
def test_response_that_is_not_a_page_raises(nvdb, response):
    nvdb.add_response(**response)

    with pytest.raises(NvdbError):
        fetch_segments()
