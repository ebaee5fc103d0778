import json

import pytest
import responses
from responses.matchers import query_param_matcher

from roads.nvdb.client import COUNTIES_PATH, SEGMENTS_PATH


def match_parameters(**parameters):
    return query_param_matcher(parameters, strict_match=False)


class FakeNvdb:
    def __init__(self, mock, base_url):
        self.calls = mock.calls
        self._mock = mock
        self._segments_url = base_url + SEGMENTS_PATH
        counties = [{"nummer": 18, "navn": "Nordland"}, {"nummer": 55, "navn": "Troms"}]
        mock.get(base_url + COUNTIES_PATH, json=counties)
        self.segment_count = 1
        mock.add_callback(
            responses.GET,
            self._segments_url,
            lambda request: (200, {}, json.dumps({"metadata": {"antall": self.segment_count}})),
            match=[match_parameters(inkluderAntall="true")],
        )

    def add_response(self, **options):
        """Queues a segment response; the last one in the queue repeats."""
        self._mock.get(self._segments_url, match=[match_parameters(antall="1000")], **options)

    def add_page(self, records, next_cursor=None):
        metadata = {"neste": {"start": next_cursor}} if next_cursor else {}
        self.add_response(json={"objekter": records, "metadata": metadata})


@pytest.fixture
def nvdb(settings):
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield FakeNvdb(mock, settings.NVDB_BASE_URL)
