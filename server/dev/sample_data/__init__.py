"""Model-written sample data. Businesses are fictional; hours, prices and outlines are not real."""

import csv
from pathlib import Path

DIRECTORY = Path(__file__).parent
PLACE_PATHS = sorted((DIRECTORY / "places").glob("*.csv"))
MAP_SHAPES_PATH = DIRECTORY / "map_shapes.csv"


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
