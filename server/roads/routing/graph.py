"""The drivable network of all counties as a sparse matrix, cached per process."""

import threading
from collections.abc import Iterator
from datetime import datetime
from functools import lru_cache
from itertools import chain
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array, vstack
from scipy.sparse.csgraph import dijkstra

from roads.geometry import KMH_PER_MPS
from roads.models import RoadDataVersion, Segment, SegmentQuerySet, TravelDirection
from roads.routing.gaps import iterate_gaps

# The mirror holds no speed limits. These averages also make a route prefer main roads.
SPEEDS_KMH = {"E": 75, "R": 70, "F": 58, "K": 33, "P": 15, "S": 10}
UNNUMBERED_ROAD_SPEED_KMH = 20
# Includes the wait at the quay.
FERRY_SPEED_KMH = 12
# A zero in a sparse matrix is easily lost, and with it the edge.
MIN_COST_S = 0.001
# Slower than any road, so that a route crosses a gap only where no segment does.
GAP_COST_S_PER_M = 1
GAP_SEGMENT_ID = -1

EdgeRow = tuple[int, int, float, int, bool]
_EDGE_DTYPE = np.dtype(
    [
        ("tail", np.int32),
        ("head", np.int32),
        ("cost_s", np.float64),
        ("segment_id", np.int64),
        ("is_reversed", np.bool_),
    ]
)
# Prevents concurrent requests from each building the graph after a publication.
_build_lock = threading.Lock()


class Edge(NamedTuple):
    segment_id: int
    is_reversed: bool


class Path(NamedTuple):
    first_node: str
    last_node: str
    edges: list[Edge]
    cost_s: float


def estimate_duration_s(length_m: float, road_category: str, *, is_ferry: bool) -> float:
    road_speed_kmh = SPEEDS_KMH.get(road_category, UNNUMBERED_ROAD_SPEED_KMH)
    return length_m * KMH_PER_MPS / (FERRY_SPEED_KMH if is_ferry else road_speed_kmh)


class RoadGraph:
    def __init__(self, version_ids: list[int]) -> None:
        self._version_ids = version_ids
        self._node_indexes: dict[str, int] = {}
        segments = self.get_segments()
        edge_rows = chain(self._iterate_segment_edges(segments), self._iterate_gap_edges(segments))
        edges = np.fromiter(edge_rows, dtype=_EDGE_DTYPE)
        # The last node is the virtual source that `find_path` adds.
        self._node_count = len(self._node_indexes) + 1
        # The matrix would add up parallel edges, so only the cheapest is kept.
        edges = edges[edges["cost_s"].argsort(kind="stable")]
        self._edge_keys, cheapest_indexes = np.unique(
            self._get_edge_keys(edges["tail"], edges["head"]), return_index=True
        )
        self._edges = edges[cheapest_indexes]
        self._matrix = csr_array(
            (self._edges["cost_s"], (self._edges["tail"], self._edges["head"])),
            shape=(self._node_count - 1, self._node_count),
        )

    def get_segments(self) -> SegmentQuerySet:
        return Segment.objects.filter(version__in=self._version_ids, is_routable=True)

    def find_path(
        self, start_costs_s: dict[str, float], end_costs_s: dict[str, float], max_cost_s: float
    ) -> Path | None:
        """Returns the cheapest path from a start node to an end node, their costs included."""
        source = self._node_count - 1
        [costs_s], [predecessors] = dijkstra(
            vstack([self._matrix, self._build_source_row(start_costs_s)], format="csr"),
            indices=[source],
            return_predecessors=True,
            limit=max_cost_s,
        )
        cost_s, last_node = min(
            (costs_s[self._node_indexes[node]] + end_cost_s, node)
            for node, end_cost_s in end_costs_s.items()
        )
        if cost_s >= max_cost_s:
            return None
        indexes = [self._node_indexes[last_node]]
        while (predecessor := int(predecessors[indexes[-1]])) != source:
            indexes.append(predecessor)
        first_node = next(node for node in start_costs_s if self._node_indexes[node] == indexes[-1])
        return Path(first_node, last_node, self._list_edges(np.array(indexes[::-1])), cost_s)

    def _iterate_segment_edges(self, segments: SegmentQuerySet) -> Iterator[EdgeRow]:
        rows = segments.values_list(
            "id",
            "start_node",
            "end_node",
            "travel_direction",
            "length_m",
            "road_category",
            "is_ferry",
        )
        for (
            segment_id,
            start_node,
            end_node,
            direction,
            length_m,
            category,
            is_ferry,
        ) in rows.iterator():
            start = self._node_indexes.setdefault(start_node, len(self._node_indexes))
            end = self._node_indexes.setdefault(end_node, len(self._node_indexes))
            cost_s = MIN_COST_S + estimate_duration_s(length_m, category, is_ferry=is_ferry)
            if direction != TravelDirection.AGAINST:
                yield start, end, cost_s, segment_id, False
            if direction != TravelDirection.ALONG:
                yield end, start, cost_s, segment_id, True

    def _iterate_gap_edges(self, segments: SegmentQuerySet) -> Iterator[EdgeRow]:
        for gap in iterate_gaps(segments):
            start, end = self._node_indexes[gap.dead_end_node], self._node_indexes[gap.other_node]
            cost_s = MIN_COST_S + gap.length_m * GAP_COST_S_PER_M
            yield start, end, cost_s, GAP_SEGMENT_ID, False
            yield end, start, cost_s, GAP_SEGMENT_ID, False

    def _build_source_row(self, start_costs_s: dict[str, float]) -> "csr_array[np.float64]":
        columns = np.array([self._node_indexes[node] for node in start_costs_s], dtype=np.int32)
        costs_s = MIN_COST_S + np.array(list(start_costs_s.values()))
        return csr_array((costs_s, (np.zeros_like(columns), columns)), shape=(1, self._node_count))

    def _get_edge_keys(
        self, tails: NDArray[np.integer], heads: NDArray[np.integer]
    ) -> NDArray[np.integer]:
        return tails.astype(np.int64) * self._node_count + heads

    def _list_edges(self, node_indexes: NDArray[np.integer]) -> list[Edge]:
        keys = self._get_edge_keys(node_indexes[:-1], node_indexes[1:])
        edges = self._edges[np.searchsorted(self._edge_keys, keys)]
        edges = edges[edges["segment_id"] != GAP_SEGMENT_ID]
        return [Edge(*values) for values in edges[["segment_id", "is_reversed"]].tolist()]


def get_road_graph() -> RoadGraph:
    # A version that is published a second time has new segment ids, so the time is in the key.
    versions = frozenset(RoadDataVersion.objects.filter_active().values_list("id", "published_at"))
    with _build_lock:
        return _build_road_graph(versions)


@lru_cache(maxsize=1)
def _build_road_graph(versions: frozenset[tuple[int, datetime | None]]) -> RoadGraph:
    return RoadGraph([version_id for version_id, _ in versions])
