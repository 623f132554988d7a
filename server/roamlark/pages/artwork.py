"""The app's illustrations, for the pages that the server renders."""

import json
import re
from enum import StrEnum
from functools import cache
from pathlib import Path

from roamlark.places.categories import Category
from roamlark.places.cities import City

ARTWORK_DIRECTORY = Path(__file__).parent / "artwork"
COLOR_PATTERN = re.compile("#[0-9A-F]{6,8}")
# The balloon scene suggests no city. A scene with a landmark suits only that landmark's city.
NEUTRAL_SCENE = "tour"
SCENES_BY_CITY = {("Lisbon", "PT"): "destination-city"}
SCENES_BY_CATEGORY = {
    Category.NIGHTLIFE: "bar",
    Category.SHOPPING: "market",
    Category.DRIVER: "ride",
    Category.STATION: "ride",
    Category.WORSHIP: "landmark",
    Category.THEATRE: "museum",
}


class Palette(StrEnum):
    DAWN = "dawn"
    DAY = "day"
    DUSK = "dusk"
    NIGHT = "night"


@cache
def list_artwork_names() -> frozenset[str]:
    return frozenset(path.stem for path in ARTWORK_DIRECTORY.glob("*.svg"))


def get_category_scene(category: Category) -> str:
    scene = SCENES_BY_CATEGORY.get(category, category.value)
    return scene if scene in list_artwork_names() else NEUTRAL_SCENE


def get_destination_scene(city: City | None) -> str:
    return (city and SCENES_BY_CITY.get((city.name, city.country_code))) or NEUTRAL_SCENE


@cache
def render_artwork(name: str, palette: Palette) -> str:
    """Return the SVG `name`, recoloured from the `day` palette that the files use."""
    palettes = json.loads((ARTWORK_DIRECTORY / "palettes.json").read_text())
    colors = {color: palettes[palette][key] for key, color in palettes[Palette.DAY].items()}
    svg = (ARTWORK_DIRECTORY / f"{name}.svg").read_text()
    return COLOR_PATTERN.sub(lambda match: colors.get(match[0], match[0]), svg)
