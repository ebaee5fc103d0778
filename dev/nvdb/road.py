from dataclasses import dataclass

from shapely import LineString

MetreInterval = tuple[float, float]


@dataclass(frozen=True)
class Road:
    """One stretch. Its metres run from 0 along `line`."""

    # A label without the metres, such as "EV6 S12D1".
    stretch_label: str
    name: str
    line: LineString
    road_type: str = "Enkel bilveg"
    traffic_group: str = "K"
    is_one_way: bool = False
    # NVDB then stores the geometry against the metres, with retning MOT.
    is_stored_reversed: bool = False
    tunnel: MetreInterval | None = None
    bridge: MetreInterval | None = None

    def get_medium(self, metre: float) -> str | None:
        """Return NVDB's code for a tunnel or a bridge at `metre`."""
        for medium, interval in (("U", self.tunnel), ("L", self.bridge)):
            if interval and interval[0] <= metre <= interval[1]:
                return medium
        return None
