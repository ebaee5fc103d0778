"""Writes the district's municipalities.geojson, for `manage.py load_basemap`."""

import argparse
import json
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from shapely.geometry import mapping

from dev.nvdb.terrain import Municipality, build_municipalities
from roads.tests.nvdb_records import get_coordinate


def build_feature(municipality: Municipality) -> dict[str, Any]:
    land = shapely.transform(
        municipality.land,
        lambda points: np.array([get_coordinate(*point)[::-1] for point in points]),
    )
    return {
        "type": "Feature",
        "properties": {"kommunenummer": str(municipality.number), "kommunenavn": municipality.name},
        "geometry": mapping(land),
    }


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory = parser.parse_args().output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    features = [build_feature(municipality) for municipality in build_municipalities()]
    collection = {"type": "FeatureCollection", "features": features}
    (output_directory / "municipalities.geojson").write_text(json.dumps(collection))


if __name__ == "__main__":
    main()
