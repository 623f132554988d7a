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
# Keys are GeoNames ids. A scene with a landmark suits only that landmark's city.
SCENES_BY_CITY_ID = {2267057: "destination-city"}
# Every other category has a scene of its own name.
SCENES_BY_CATEGORY = {
    Category.DRIVER: "ride",
    Category.LANDMARK: "monument",
    Category.PHARMACY: "shopping",
    Category.THEME_PARK: "theme-park",
    Category.WORSHIP: "sanctuary",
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
    return SCENES_BY_CATEGORY.get(category, category.value)


def get_destination_scene(city: City | None) -> str:
    if city is None:
        return "tour"
    is_european = city.time_zone.startswith("Europe/")
    region_scene = "destination-old-town" if is_european else "destination-skyline"
    return SCENES_BY_CITY_ID.get(city.id, region_scene)


@cache
def render_artwork(name: str, palette: Palette) -> str:
    """Return the SVG `name`, recoloured from the `day` palette that the files use."""
    palettes = json.loads((ARTWORK_DIRECTORY / "palettes.json").read_text())
    colors = {color: palettes[palette][key] for key, color in palettes[Palette.DAY].items()}
    svg = (ARTWORK_DIRECTORY / f"{name}.svg").read_text()
    return COLOR_PATTERN.sub(lambda match: colors.get(match[0], match[0]), svg)
