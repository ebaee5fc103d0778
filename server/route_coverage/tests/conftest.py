from route_coverage.tests.fixtures import network, route

__all__ = ["network", "route"]
