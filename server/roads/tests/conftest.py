import pytest
import responses

from roads.nvdb.client import COUNTIES_PATH, SEGMENTS_PATH


class FakeNvdb:
    def __init__(self, mock, base_url):
        self.calls = mock.calls
        self._mock = mock
        self._segments_url = base_url + SEGMENTS_PATH
        counties = [{"nummer": 18, "navn": "Nordland"}, {"nummer": 55, "navn": "Troms"}]
        mock.get(base_url + COUNTIES_PATH, json=counties)

    def add_response(self, **options):
        """Queues a segment response; the last one in the queue repeats."""
        self._mock.get(self._segments_url, **options)

    def add_page(self, records, next_cursor=None):
        metadata = {"neste": {"start": next_cursor}} if next_cursor else {}
        self.add_response(json={"objekter": records, "metadata": metadata})


@pytest.fixture
def nvdb(settings):
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield FakeNvdb(mock, settings.NVDB_BASE_URL)
