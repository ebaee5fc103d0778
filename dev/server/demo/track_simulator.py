"""Simulated tracks along any sequence of road positions."""

import math
import random
from collections.abc import Iterable, Sequence
from datetime import UTC, datetime, timedelta
from typing import Any, Self
from uuid import uuid4

from accounts.models import User
from demo.drive import DrivePoint
from roads.geometry import KMH_PER_MPS, Coordinate, get_distance_m
from tracks.models import Track
from tracks.points import Point
from tracks.services import TrackBatch, store_batch

ACCELERATION_MPS2 = 0.7
PARKED_INTERVAL_S = 5
# The amplitude, as a share of the target speed, and the wavelength in metres of each variation.
SPEED_WAVES = ((0.12, 3100), (0.07, 830))


class TrackSimulator:
    """Collects the points that a phone records. Equal arguments give equal points."""

    def __init__(self, started_at: datetime) -> None:
        # Arithmetic on a local time would be wrong across a daylight saving change.
        self.started_at = self.time = started_at.astimezone(UTC)
        self.points: list[Point] = []
        self._random = random.Random(started_at.timestamp())
        self._odometer_m = self._random.uniform(0, 10_000)
        self._position: DrivePoint | None = None

    def drive(self, positions: Iterable[DrivePoint], speed_kmh: float = 38) -> Self:
        """Drives past `positions`, which should be 10 to 25 m apart. A tunnel has no GPS."""
        speed_mps = 0.0
        for position in positions:
            if self._position:
                step_m = get_distance_m(Coordinate(*self._position[:2]), Coordinate(*position[:2]))
                if step_m == 0:
                    continue
                reachable_mps = math.sqrt(speed_mps**2 + 2 * ACCELERATION_MPS2 * step_m)
                speed_mps = min(reachable_mps, self._vary_speed(speed_kmh / KMH_PER_MPS))
                self._odometer_m += step_m
                self.time += timedelta(seconds=step_m / speed_mps)
            self._position = position
            self._record_point(speed_mps)
        return self

    def park_vehicle(self, minutes: float) -> Self:
        for _ in range(round(minutes * 60 / PARKED_INTERVAL_S)):
            self.time += timedelta(seconds=PARKED_INTERVAL_S)
            self._record_point(0)
        return self

    def follow_plan(self, drive: Sequence[DrivePoint], plan: str, speed_kmh: float = 38) -> Self:
        """Follows `plan`, a list of fractions of `drive` and stops such as "0 0.5 10min 0"."""
        first_step, *steps = plan.split()
        index = round(float(first_step) * (len(drive) - 1))
        for step in steps:
            if step.endswith("min"):
                self.park_vehicle(float(step.removesuffix("min")))
                continue
            target = round(float(step) * (len(drive) - 1))
            positions = drive[min(index, target) : max(index, target) + 1]
            self.drive(positions if target > index else reversed(positions), speed_kmh)
            index = target
        return self

    def create_track(self, user: User, *, is_recording: bool = False, **fields: Any) -> Track:
        """Stores the points. `fields` are those of TrackBatch, of which `name` is required."""
        values = {
            "id": uuid4(),
            "activity": "ploughing",
            "vehicle_name": user.display_name,
            "started_at": self.started_at,
            "stopped_at": None if is_recording else self.time,
            "final_point_count": None if is_recording else len(self.points),
            "points": self.points,
            **fields,
        }
        return store_batch(user, TrackBatch(**values))

    def _vary_speed(self, speed_mps: float) -> float:
        variation = sum(
            amplitude * math.sin(math.tau * self._odometer_m / wavelength_m)
            for amplitude, wavelength_m in SPEED_WAVES
        )
        return speed_mps * (1 + variation)

    def _record_point(self, speed_mps: float) -> None:
        if self._position and not self._position.is_tunnel:
            lat, lon, label = self._position[:3]
            accuracy_m = round(self._random.uniform(3, 7), 1)
            self.points.append(
                Point(len(self.points), lat, lon, self.time, label, round(speed_mps, 1), accuracy_m)
            )
