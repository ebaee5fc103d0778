import pytest

from roads.tests.factories import build_record, publish_records
from route_coverage.tests.factories import create_route


@pytest.fixture
def network(db):
    """E6 runs north through a tunnel, and Rv80 runs east from its start with a one-way end."""
    publish_records(
        [
            build_record("EV6 S141D1 m0-3500"),
            build_record("EV6 S141D1 m3500-4500", medium="U"),
            build_record("EV6 S141D1 m4500-5000"),
            build_record("EV6 S142D1 m0-1000", [(0, 5000), (0, 6000)]),
            build_record("RV80 S1D1 m0-600", [(0, 0), (600, 0)]),
            build_record("RV80 S1D1 m600-1000", [(600, 0), (1000, 0)], feltoversikt=["1"]),
        ]
    )


@pytest.fixture
def route(network):
    """EV6 S141D1 m0-3000, ploughed every 2 hours in either direction during weather events."""
    return create_route()
