"""Objects along the demo drive."""

from dataclasses import dataclass
from random import Random

from demo.drive import build_demo_drive
from demo.seeds.accounts import get_demo_user
from registry.kinds import get_kind_name
from registry.services import ObjectFields, create_object

DRIVE_SPACING_M = 10


@dataclass(frozen=True)
class ObjectSeries:
    kind: str
    spacing_m: int
    first_number: int
    attribute_choices: dict[str, list[str]]
    supervisor_key: str = "supervisor"


SERIES = [
    ObjectSeries(
        "culvert",
        210,
        4101,
        {
            "Material": ["Concrete", "Plastic", "Steel"],
            "Diameter": ["300 mm", "400 mm", "600 mm", "800 mm"],
            "Length": ["9 m", "12 m", "15 m", "18 m"],
            "Inlet grate": ["Yes", "No"],
        },
    ),
    ObjectSeries(
        "guardrail",
        900,
        501,
        {
            "Type": ["Steel rail on steel posts", "Steel rail on timber posts", "Concrete"],
            "Length": ["48 m", "76 m", "120 m", "212 m"],
            "Installed": ["1998", "2006", "2014", "2021"],
        },
    ),
    ObjectSeries(
        "sign_plate",
        700,
        9601,
        {
            "Sign": ["146.1 Elk", "206 Priority road", "362.60 Speed limit 60", "516 Crossing"],
            "Size": ["Small", "Medium", "Large"],
        },
    ),
    ObjectSeries(
        "manhole",
        820,
        8301,
        {"Type": ["With sand trap", "Gully"], "Depth": ["1.2 m", "1.8 m", "2.4 m"]},
    ),
    ObjectSeries(
        "shelter", 2100, 251, {"Material": ["Timber", "Glass and steel"], "Lighting": ["Yes", "No"]}
    ),
    ObjectSeries("Grit bin", 2900, 1, {"Volume": ["200 l", "400 l"]}),
    ObjectSeries(
        "lighting_point", 1500, 8701, {"Lamp": ["LED 60 W", "LED 90 W"]}, "otherSupervisor"
    ),
]


def create_demo_data() -> None:
    points = [point for point in build_demo_drive(DRIVE_SPACING_M) if not point.is_tunnel]
    for series in SERIES:
        actor, generator = get_demo_user(series.supervisor_key), Random(series.kind)
        step = series.spacing_m // DRIVE_SPACING_M
        for number, start_index in enumerate(range(0, len(points), step), series.first_number):
            point = generator.choice(points[start_index : start_index + step])
            fields = ObjectFields(
                kind=series.kind,
                name=f"{get_kind_name(series.kind)} {number}",
                lat=point.lat,
                lon=point.lon,
                road_ref=point.label,
                attributes={
                    name: generator.choice(values)
                    for name, values in series.attribute_choices.items()
                },
            )
            create_object(actor=actor, fields=fields)
