import numpy as np

from roads.tiles.mercator import Points


class MeasuredPath:
    """A polyline whose points can be looked up by distance from its start."""

    def __init__(self, points: Points) -> None:
        self._points = points
        edges = points[1:] - points[:-1]
        self._distances = np.concatenate([[0], np.hypot(edges[:, 0], edges[:, 1]).cumsum()])
        self.length = float(self._distances[-1])
        self.start: list[float] = points[0].tolist()

    def interpolate_points(self, distances: Points) -> Points:
        """Adds a last axis of (x, y) to `distances`, which are clamped to the path."""
        axes = [np.interp(distances, self._distances, axis) for axis in self._points.T]
        return np.stack(axes, axis=-1)
