"""Converts an OpenStreetMap element into a place record."""

import re
from collections.abc import Mapping
from datetime import date
from typing import NamedTuple

from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.importing import values
from roamlark.places.importing.classification import (
    LANDMARK_STATION_TYPE,
    OSM_PLACE_TYPES,
    PlaceType,
)
from roamlark.places.importing.osm_scoring import compute_quality_score
from roamlark.places.importing.osm_visits import estimate_visit_minutes
from roamlark.places.importing.records import PlaceRecord, SkippedRow, SkipReason, derive_record_id
from roamlark.places.importing.values import MAX_TEXT_LENGTH, clean_text
from roamlark.places.models import Photo
from roamlark.places.names import normalize_name
from roamlark.places.prices import PAID_ENTRY_TEXT
from roamlark.places.sources import PlaceSource
from roamlark.places.tags import is_bridge_name

Tags = Mapping[str, str]

TYPE_KEYS = frozenset(key for key, _ in OSM_PLACE_TYPES)
TYPE_PRECEDENCE = {tag: index for index, tag in enumerate(OSM_PLACE_TYPES)}
# `disused:amenity=cafe` marks a former café.
LIFECYCLE_PREFIXES = ("disused", "abandoned", "was", "closed", "demolished")
TYPE_KEYS_BY_LIFECYCLE_KEY = {
    f"{prefix}:{key}": key for prefix in LIFECYCLE_PREFIXES for key in TYPE_KEYS
}
FEATURE_TAGS_BY_KEY = {
    "breakfast": "breakfast",
    "cocktails": "cocktails",
    "delivery": "delivery",
    "diet:gluten_free": "gluten_free",
    "diet:halal": "halal",
    "diet:kosher": "kosher",
    "diet:vegan": "vegan",
    "diet:vegetarian": "vegetarian",
    "dog": "dog_friendly",
    "drink:coffee": "coffee",
    "highchair": "family_friendly",
    "kids_area": "family_friendly",
    "live_music": "live_music",
    "microbrewery": "beer",
    "outdoor_seating": "outdoor_seating",
    "reservation": "reservations",
    "subway": "metro",
    "takeaway": "takeaway",
    "internet_access": "wifi",
    "wheelchair": "wheelchair",
    "architect": "architecture",
    "heritage": "history",
}
NEGATIVE_VALUES = frozenset({"no", "none", "limited", "unknown", "bad"})
TAGS_BY_OSM_TAG = {
    ("building", "palace"): "palace",
    ("man_made", "bridge"): "bridge",
    ("man_made", "campanile"): "tower",
    ("man_made", "tower"): "tower",
    ("museum", "art"): "art",
    ("museum", "children"): "family_friendly",
    ("museum", "history"): "history",
    ("museum", "nature"): "science",
    ("museum", "science"): "science",
    ("museum", "technology"): "science",
    ("museum", "transport"): "family_friendly",
    ("location", "roof"): "rooftop",
    ("location", "rooftop"): "rooftop",
    ("outdoor_seating", "roof"): "rooftop",
    ("place", "square"): "square",
    ("religion", "buddhist"): "temple",
    ("religion", "christian"): "church",
    ("religion", "hindu"): "temple",
    ("religion", "jewish"): "synagogue",
    ("religion", "muslim"): "mosque",
    ("religion", "shinto"): "shrine",
    ("station", "subway"): "metro",
    ("wheelchair", "no"): "no_wheelchair",
}
CHAIN_KEYS = frozenset({"branch", "brand", "brand:wikidata"})
RESTAURANT_AWARD_KEYS = frozenset({"award:michelin", "stars"})
BRIDGE_CATEGORIES = (Category.LANDMARK, Category.VIEWPOINT)
ALTERNATE_NAME_KEYS = ("short_name", "alt_name", "int_name", "name:ja-Latn", "name:ja_rm")
TRANSLATED_DESCRIPTION_PATTERN = re.compile("description:[A-Za-z]{2}")
DISTRICT_KEYS = ("addr:suburb", "addr:district")
# On a restaurant or a station, `fee=no` does not mean that the meal or the ride is free.
TICKETED_CATEGORIES = frozenset(
    {*SIGHT_CATEGORIES, Category.THEATRE, Category.SPORTS, Category.SPA}
)
ADMISSION_KEYS = (
    "charge",
    "charge:adult",
    "fee:amount",
    "fee:price",
    "price",
    "price_range",
    "cost",
    "charge:conditional",
)
FORMER_NAME_KEYS = ("old_name", *(f"{prefix}:name" for prefix in LIFECYCLE_PREFIXES))


class OsmElement(NamedTuple):
    type: str
    id: int
    tags: Tags
    lat: float
    lng: float
    area_square_meters: float = 0


def convert_element(element: OsmElement, today: date) -> PlaceRecord | SkippedRow:
    tags = element.tags
    current_types = _list_place_types({key: tags[key] for key in TYPE_KEYS.intersection(tags)})
    place_types = current_types or _list_place_types(_get_former_tags(tags))
    if not place_types:
        return SkippedRow(SkipReason.UNSUPPORTED_CATEGORY)
    name, local_name = _get_text(tags, "name:en", "name"), _get_text(tags, "name")
    if not current_types:
        # Mappers also retire the name of a closed business.
        name = name or _get_text(tags, *FORMER_NAME_KEYS)
    if name is None:
        return SkippedRow(SkipReason.UNNAMED)
    if tags.get("access") in ("private", "no"):
        return SkippedRow(SkipReason.PRIVATE)

    if (tags.get("railway"), tags.get("tourism")) == ("station", "attraction"):
        place_types = [LANDMARK_STATION_TYPE]
    place_type = place_types[0]
    # A flagship with its own article is not an ordinary branch.
    is_chain = not CHAIN_KEYS.isdisjoint(tags) and "wikipedia" not in tags
    price_level, is_free, admission = _read_price(tags, place_type.category)
    return PlaceRecord(
        id=_build_id(element, name),
        source=PlaceSource.OSM,
        name=name,
        category=place_type.category,
        lat=round(element.lat, 7),
        lng=round(element.lng, 7),
        quality_score=compute_quality_score(
            tags, place_types, area_square_meters=element.area_square_meters, is_chain=is_chain
        ),
        local_name=local_name if local_name != name else None,
        alternate_names=tuple(
            text for key in ALTERNATE_NAME_KEYS if key in tags and (text := clean_text(tags[key]))
        ),
        kind=place_type.kind,
        tags=_list_tags(tags, name, place_type, is_chain=is_chain),
        district=_get_text(tags, *DISTRICT_KEYS),
        address=_format_address(tags),
        opening_hours=clean_text(tags.get("opening_hours"), MAX_TEXT_LENGTH),
        price_level=price_level,
        is_free=is_free,
        admission=admission,
        phone=values.parse_phone(_get_text(tags, "phone", "contact:phone", "contact:mobile")),
        website=_read_website(tags),
        description=_read_description(tags),
        photos=_list_photos(tags),
        visit_minutes=estimate_visit_minutes(tags, place_type.category, element.area_square_meters),
        is_closed=not current_types or _is_marked_closed(tags, place_type, today) or None,
    )


def _list_place_types(type_tags: Tags) -> list[PlaceType]:
    known_tags = [tag for tag in type_tags.items() if tag in OSM_PLACE_TYPES]
    return [OSM_PLACE_TYPES[tag] for tag in sorted(known_tags, key=TYPE_PRECEDENCE.__getitem__)]


def _get_former_tags(tags: Tags) -> Tags:
    keys = TYPE_KEYS_BY_LIFECYCLE_KEY
    return {keys[key]: value for key, value in tags.items() if key in keys}


def _is_marked_closed(tags: Tags, place_type: PlaceType, today: date) -> bool:
    if tags.get("opening_hours") in ("closed", "off"):
        return True
    # A ruin is abandoned and a historic building has an end date, yet both receive visitors.
    if "historic" in tags or place_type.category == Category.LANDMARK:
        return False
    has_ended = "end_date" in tags and tags["end_date"] < today.isoformat()[: len(tags["end_date"])]
    return has_ended or "yes" in (tags.get("disused"), tags.get("abandoned"))


def _build_id(element: OsmElement, name: str) -> str:
    # Editors number new elements -1, -2, ... in each file, so those ids collide between files.
    if element.id <= 0:
        return derive_record_id(PlaceSource.OSM, name, element.lat, element.lng)
    return f"osm-{element.type[0]}{element.id}"


def _get_text(tags: Tags, *keys: str) -> str | None:
    """Return the value of the first of `keys` that has one."""
    for key in keys:
        if key in tags and (text := clean_text(tags[key])):
            return text
    return None


def _list_tags(tags: Tags, name: str, place_type: PlaceType, *, is_chain: bool) -> tuple[str, ...]:
    cuisines = tags.get("cuisine", "").replace(",", ";").split(";")
    features = {"chain"} if is_chain else set()
    if place_type.category in BRIDGE_CATEGORIES and is_bridge_name(normalize_name(name)):
        features.add("bridge")
    if place_type.category == Category.RESTAURANT and not RESTAURANT_AWARD_KEYS.isdisjoint(tags):
        features.add("fine_dining")
    for key, value in tags.items():
        if key in FEATURE_TAGS_BY_KEY and value not in NEGATIVE_VALUES:
            features.add(FEATURE_TAGS_BY_KEY[key])
        if (key, value) in TAGS_BY_OSM_TAG:
            features.add(TAGS_BY_OSM_TAG[key, value])
    return (*filter(None, map(values.parse_tag, cuisines)), *place_type.tags, *sorted(features))


def _format_address(tags: Tags) -> str | None:
    if "addr:street" not in tags:
        return _get_text(tags, "addr:full")
    house_number = tags.get("addr:housenumber", "").replace(";", "/")
    return clean_text(f"{house_number} {tags['addr:street']}")


def _read_description(tags: Tags) -> str | None:
    translations = (
        text for key, text in tags.items() if TRANSLATED_DESCRIPTION_PATTERN.fullmatch(key)
    )
    text = tags.get("description:en") or tags.get("description") or next(translations, None)
    return clean_text(text, MAX_TEXT_LENGTH)


def _read_website(tags: Tags) -> str | None:
    text = tags.get("website") or tags.get("contact:website") or tags.get("url")
    return values.parse_web_url(text.partition(";")[0]) if text else None


def _read_price(tags: Tags, category: Category) -> tuple[int | None, bool | None, str | None]:
    """Return the price level, whether entry is free, and the admission text."""
    fee = tags.get("fee", "").partition(";")[0] if category in TICKETED_CATEGORIES else ""
    # `fee` should be yes or no, but some mappers enter the amount.
    fee_keys = ("fee",) if values.AMOUNT_PATTERN.fullmatch(fee) else ()
    text = _get_text(tags, *ADMISSION_KEYS, *fee_keys)
    if text and (level := values.parse_price_signs(text)):
        return level, None, None
    if text and not values.FREE_ADMISSION_PATTERN.fullmatch(text):
        return None, False, values.format_admission(text)
    if text or fee in ("no", "donation"):
        return None, True, None
    return (None, False, PAID_ENTRY_TEXT) if fee == "yes" else (None, None, None)


def _list_photos(tags: Tags) -> tuple[Photo, ...]:
    photos = (
        values.parse_photo(tags[key]) for key in ("wikimedia_commons", "image") if key in tags
    )
    return tuple({photo["url"]: photo for photo in photos if photo}.values())
