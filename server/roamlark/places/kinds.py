"""Derives a place's display label, visit length and setting from its category and tags."""

from collections.abc import Sequence

from roamlark.places.categories import CATEGORY_DEFAULTS, Category
from roamlark.places.tags import DISH_TAGS, PARENT_TAGS, REGIONAL_CUISINE_TAGS

# The first tag that a place has gives its label.
KINDS_BY_TAG: dict[Category, dict[str, str]] = {
    Category.RESTAURANT: {
        "fine_dining": "Fine dining",
        "street_food": "Street food",
        "fast_food": "Fast food",
    },
    Category.CAFE: {
        "ice_cream": "Ice cream",
        "bakery": "Bakery",
        "bubble_tea": "Bubble tea",
        "juice": "Juice bar",
    },
    Category.BAR: {
        "rooftop": "Rooftop bar",
        "jazz": "Jazz bar",
        "pub": "Pub",
        "cocktails": "Cocktail bar",
        "wine": "Wine bar",
    },
    Category.NIGHTLIFE: {
        "jazz": "Jazz club",
        "karaoke": "Karaoke",
        "casino": "Casino",
        "dancing": "Nightclub",
        "live_music": "Live music",
    },
    Category.MUSEUM: {
        "gallery": "Art gallery",
        "art": "Art museum",
        "science": "Science museum",
        "history": "History museum",
    },
    Category.LANDMARK: {
        "palace": "Palace",
        "castle": "Castle",
        "bridge": "Bridge",
        "tower": "Tower",
        "square": "Square",
        "fountain": "Fountain",
        "monument": "Monument",
        "memorial": "Memorial",
        "artwork": "Public art",
        "history": "Historic site",
    },
    Category.WORSHIP: {
        "church": "Church",
        "mosque": "Mosque",
        "synagogue": "Synagogue",
        "temple": "Temple",
        "shrine": "Shrine",
    },
    Category.VIEWPOINT: {"bridge": "Bridge"},
    Category.PARK: {"garden": "Garden"},
    Category.SHOPPING: {"mall": "Shopping centre", "books": "Bookshop", "souvenirs": "Gift shop"},
    Category.THEME_PARK: {"zoo": "Zoo", "aquarium": "Aquarium"},
    Category.SPA: {"sauna": "Sauna", "massage": "Massage"},
    Category.TOUR: {
        "food": "Food tour",
        "boat": "Boat tour",
        "bike": "Bike tour",
        "walking": "Walking tour",
    },
    Category.HOTEL: {"hostel": "Hostel"},
    Category.STATION: {"airport": "Airport", "metro": "Metro station"},
}
SIGHT_VISIT_MINUTES_BY_TAG = {
    "palace": 100,
    "castle": 90,
    "aquarium": 105,
    "gallery": 40,
    "bridge": 30,
    "square": 25,
    "monument": 25,
    "memorial": 15,
    "fountain": 15,
    "artwork": 10,
}
INDOOR_TAGS = frozenset({"aquarium", "palace"})
OUTDOOR_TAGS = frozenset(
    {"artwork", "bike", "boat", "bridge", "fountain", "memorial", "monument", "square", "walking"}
)


def derive_kind(category: Category, tags: Sequence[str]) -> str:
    """`tags` lists the tags that describe the place best first."""
    if category == Category.RESTAURANT and (cuisine := _find_main_cuisine(tags)):
        return "Local cuisine" if cuisine == "local" else _format_cuisine(cuisine)
    for tag, kind in KINDS_BY_TAG.get(category, {}).items():
        if tag in tags:
            return kind
    return CATEGORY_DEFAULTS[category].kind


def derive_visit_minutes(category: Category, tags: Sequence[str]) -> int:
    if category in (Category.LANDMARK, Category.MUSEUM, Category.THEME_PARK):
        for tag, minutes in SIGHT_VISIT_MINUTES_BY_TAG.items():
            if tag in tags:
                return minutes
    return CATEGORY_DEFAULTS[category].visit_minutes


def derive_is_indoor(category: Category, tags: Sequence[str]) -> bool | None:
    default = CATEGORY_DEFAULTS[category].is_indoor
    if not INDOOR_TAGS.isdisjoint(tags):
        return True
    return False if default is None and not OUTDOOR_TAGS.isdisjoint(tags) else default


def _find_main_cuisine(tags: Sequence[str]) -> str | None:
    """Return the first cuisine that no other refines: "sushi" rather than "japanese"."""
    cuisines = [tag for tag in tags if tag in DISH_TAGS or tag in REGIONAL_CUISINE_TAGS]
    refined_cuisines = {PARENT_TAGS.get(tag) for tag in cuisines}
    return next((tag for tag in cuisines if tag not in refined_cuisines), None)


def _format_cuisine(tag: str) -> str:
    words = tag.replace("_", " ")
    return words.capitalize() if tag in DISH_TAGS else words.title()
