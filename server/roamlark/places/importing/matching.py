"""Decides whether two records describe the same place."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from functools import lru_cache
from itertools import product

from rapidfuzz import fuzz

from roamlark.core.geometry import compute_distance_meters
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.grid import Grid, compute_circle_box
from roamlark.places.importing.records import PlaceRecord
from roamlark.places.names import normalize_name
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES

# Sources place the pin of a large site further apart than that of a shopfront.
MATCH_RADII_METERS = {
    Category.BEACH: 400,
    Category.PARK: 400,
    Category.THEME_PARK: 400,
    Category.LANDMARK: 200,
    Category.MUSEUM: 200,
    Category.MARKET: 150,
    Category.SPORTS: 150,
    Category.STATION: 150,
    Category.HOTEL: 120,
    Category.WORSHIP: 120,
}
DEFAULT_MATCH_RADIUS_METERS = 80
SAME_BUILDING_METERS = 30
MIN_NAME_SIMILARITY = 88
MIN_WORD_SIMILARITY = 78
MIN_CONTAINED_NAME_LENGTH = 4
COMPARED_PHONE_DIGIT_COUNT = 7
MATCH_GRID = Grid(cells_per_degree=1_000)
# Sources disagree within these families: one's café is another's restaurant.
CATEGORY_FAMILIES = {
    **dict.fromkeys(FOOD_AND_DRINK_CATEGORIES, Category.RESTAURANT),
    **dict.fromkeys((*SIGHT_CATEGORIES, Category.THEATRE), Category.LANDMARK),
    Category.MARKET: Category.SHOPPING,
}
# fmt: off
GENERIC_WORDS = frozenset({
    "and", "bar", "cafe", "caffe", "coffee", "hostel", "hotel", "kafe", "lounge", "otel", "pub",
    "restaurant", "restaurante", "restoran", "restorani", "ristorante", "the", "кафе", "ресторан",
})
# fmt: on


class RecordIndex:
    """Finds the records that are close enough to a place to be the same one."""

    def __init__(self, records: Iterable[PlaceRecord]) -> None:
        self._records_by_cell_id: dict[int, list[PlaceRecord]] = defaultdict(list)
        for record in records:
            self._records_by_cell_id[MATCH_GRID.get_cell_id(record.lat, record.lng)].append(record)

    def iterate_neighbors(self, place: PlaceRecord) -> Iterator[PlaceRecord]:
        box = compute_circle_box(place, _get_match_radius(place))
        for cell_id in MATCH_GRID.list_cell_ids(box):
            yield from self._records_by_cell_id.get(cell_id, ())


def is_same_place(first: PlaceRecord, second: PlaceRecord) -> bool:
    if _get_family(first) != _get_family(second):
        return False
    distance_meters = compute_distance_meters(first, second)
    if distance_meters > min(_get_match_radius(first), _get_match_radius(second)):
        return False
    if first.source == second.source:
        return _is_mapped_twice(first, second, distance_meters)
    has_same_phone = _compare_phones(first, second)
    is_same_building = distance_meters <= SAME_BUILDING_METERS
    if not is_same_building and _is_chain_branch(first, second):
        return False
    name_pairs = list(product(_list_core_names(first), _list_core_names(second)))
    if any(_are_names_similar(*pair) for pair in name_pairs):
        return True
    # "Katz's" and "Katz's Delicatessen" need further evidence.
    is_confirmed = has_same_phone or (is_same_building and has_same_phone is None)
    return (
        is_confirmed
        and first.category == second.category
        and any(_is_name_contained(*pair) for pair in name_pairs)
    )


def remove_duplicates(
    new_records: Sequence[PlaceRecord], stored_records: Sequence[PlaceRecord]
) -> list[PlaceRecord]:
    """Return `new_records` without those that repeat a stored or a better-scored record."""
    kept_by_name: dict[str, list[PlaceRecord]] = defaultdict(list)
    for record in stored_records:
        kept_by_name[record.name].append(record)
    duplicate_ids = set()
    for record in sorted(new_records, key=lambda record: -record.quality_score):
        if any(is_same_place(record, other) for other in kept_by_name[record.name]):
            duplicate_ids.add(record.id)
        else:
            kept_by_name[record.name].append(record)
    return [record for record in new_records if record.id not in duplicate_ids]


def _is_mapped_twice(first: PlaceRecord, second: PlaceRecord, distance_meters: float) -> bool:
    """A source repeats a place as a point and an outline, or under a new id."""
    if (first.name, first.category) != (second.name, second.category):
        return False
    if first.is_closed or second.is_closed or _is_chain_branch(first, second):
        return False
    if _compare_phones(first, second) is False:
        return False
    return first.category in MATCH_RADII_METERS or distance_meters <= SAME_BUILDING_METERS


def _get_family(record: PlaceRecord) -> Category:
    return CATEGORY_FAMILIES.get(record.category, record.category)


def _get_match_radius(record: PlaceRecord) -> int:
    return MATCH_RADII_METERS.get(record.category, DEFAULT_MATCH_RADIUS_METERS)


def _is_chain_branch(first: PlaceRecord, second: PlaceRecord) -> bool:
    """Branches of a chain share a name, except hotels, whose names include their location."""
    return first.category != Category.HOTEL and ("chain" in first.tags or "chain" in second.tags)


def _compare_phones(first: PlaceRecord, second: PlaceRecord) -> bool | None:
    """Return None unless both have a number. Country and trunk prefixes are ignored."""
    if not first.phone or not second.phone:
        return None
    first_digits, second_digits = (
        _extract_digits(phone)[-COMPARED_PHONE_DIGIT_COUNT:]
        for phone in (first.phone, second.phone)
    )
    return first_digits == second_digits


def _extract_digits(text: str) -> str:
    return "".join(filter(str.isdigit, text))


def _list_core_names(record: PlaceRecord) -> list[str]:
    return [_remove_generic_words(name) for name in (record.name, record.local_name) if name]


@lru_cache(maxsize=32768)
def _remove_generic_words(name: str) -> str:
    words = normalize_name(name).split()
    return " ".join([word for word in words if word not in GENERIC_WORDS] or words) or name


def _are_names_similar(first: str, second: str) -> bool:
    if max(fuzz.ratio(first, second), fuzz.token_sort_ratio(first, second)) < MIN_NAME_SIMILARITY:
        return False
    # Shared words must not hide a real difference, as in "Pier 25" and "Pier 26".
    shared_words = {*first.split()} & {*second.split()}
    first_rest, second_rest = (
        "".join(word for word in name.split() if word not in shared_words)
        for name in (first, second)
    )
    if _extract_digits(first_rest) != _extract_digits(second_rest):
        return False
    return (
        not (first_rest and second_rest)
        or fuzz.ratio(first_rest, second_rest) >= MIN_WORD_SIMILARITY
    )


def _is_name_contained(first: str, second: str) -> bool:
    shorter, longer = sorted((first, second), key=len)
    return len(shorter) >= MIN_CONTAINED_NAME_LENGTH and {*shorter.split()} <= {*longer.split()}
