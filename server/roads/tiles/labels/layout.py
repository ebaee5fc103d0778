import math
from collections import defaultdict
from collections.abc import Iterable

from roads.tiles.labels.label import Label
from roads.tiles.paths import MeasuredPath

CELL_SIZE_DP = 6
SHIELD_CLEARANCE_DP = 14

Cell = tuple[int, int]


def _get_cell_range(center: float, radius: float) -> range:
    return range(int((center - radius) // CELL_SIZE_DP), int((center + radius) // CELL_SIZE_DP) + 1)


class LabelLayout:
    """The labels of a square: none overlaps another or crosses the edge of the square."""

    def __init__(self, size_dp: int) -> None:
        self.labels: list[Label] = []
        self._size_dp = size_dp
        self._occupied_cells: set[Cell] = set()
        self._centers_by_text: dict[str, list[list[float]]] = defaultdict(list)

    def add_candidates(self, candidates: Iterable[Label], repeat_distance_dp: float) -> None:
        """Adds each candidate that fits and is `repeat_distance_dp` from labels of equal text."""
        for label in candidates:
            center = label.center.tolist()
            is_repeat = self._has_text_near(label.text, center, repeat_distance_dp)
            if not is_repeat and self._reserve_cells(label):
                self._centers_by_text[label.text].append(center)
                self.labels.append(label)

    def is_path_labelled(self, path: MeasuredPath, text: str, repeat_distance_dp: float) -> bool:
        """Returns True only if `text` would be a repeat at every point of `path`."""
        return self._has_text_near(text, path.start, repeat_distance_dp - path.length)

    def _has_text_near(self, text: str, point: list[float], distance_dp: float) -> bool:
        return any(math.dist(point, other) < distance_dp for other in self._centers_by_text[text])

    def _reserve_cells(self, label: Label) -> bool:
        radius = SHIELD_CLEARANCE_DP if label.is_shield else label.font.size_dp * 0.65
        cells: set[Cell] = set()
        for x, y in label.points.tolist():
            if min(x, y) < 1.5 * radius or max(x, y) > self._size_dp - 1.5 * radius:
                return False
            rows = _get_cell_range(y, radius)
            glyph_cells = [(column, row) for column in _get_cell_range(x, radius) for row in rows]
            if not self._occupied_cells.isdisjoint(glyph_cells):
                return False
            cells.update(glyph_cells)
        self._occupied_cells |= cells
        return True
