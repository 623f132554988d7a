"""Short titles for a trip and its days, made only from what they contain."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import replace

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import Day, Itinerary
from roamlark.trip_planner.minutes import MINUTES_PER_DAY
from roamlark.trip_planner.requests import Pace
from roamlark.trip_planner.scheduling.scoring import GUIDEBOOK_QUALITY_SCORE
from roamlark.trip_planner.wording import join_words

MAX_LISTED_CITY_COUNT = 3
MAX_DAY_TITLE_LENGTH = 28
MIN_DISTRICT_SHARE = 0.75
NUMBER_WORDS = dict(
    enumerate(["Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine", "Ten"], start=2)
)
# The first label that a sight has names its theme.
THEMES = {
    "art": "art",
    "garden": "gardens",
    Category.BEACH: "the beach",
    Category.MARKET: "the market",
    Category.VIEWPOINT: "views",
    Category.SHOPPING: "shopping",
    Category.SPA: "a spa",
    Category.TOUR: "a tour",
    Category.PARK: "a stroll",
    "history": "history",
    Category.MUSEUM: "a museum",
}


def build_trip_title(itinerary: Itinerary) -> str:
    names = [city.name for city in itinerary.cities]
    if len(names) > MAX_LISTED_CITY_COUNT:
        return f"{names[0]} to {names[-1]}"
    if len(names) > 1:
        return join_words(names)
    day_count = len(itinerary.days)
    if day_count == 1:
        return f"A day in {names[0]}"
    if itinerary.preferences.has_children:
        return f"Family days in {names[0]}"
    if itinerary.preferences.pace == Pace.RELAXED:
        return f"Slow days in {names[0]}"
    return f"{NUMBER_WORDS.get(day_count, day_count)} days in {names[0]}"


def retitle_day(itinerary: Itinerary, day: Day) -> Itinerary:
    other_districts = {
        place.district for other in itinerary.days if other.id != day.id for place in other.sights
    }
    titles = list(_iterate_day_titles(day, other_districts))
    if day.title in titles:
        return itinerary
    return itinerary.replace_day(replace(day, title=titles[0]))


def _iterate_day_titles(day: Day, other_districts: set[str | None]) -> Iterator[str]:
    """Yield the possible titles, best first."""
    if not day.sights:
        yield _build_title_without_sights(day)
        return
    highlight, *others = sorted(day.sights, key=lambda place: -place.quality_score)
    [(district, sight_count)] = Counter(place.district for place in day.sights).most_common(1)
    is_main_district = sight_count >= max(2, MIN_DISTRICT_SHARE * len(day.sights))
    if district and is_main_district and district not in other_districts:
        yield f"Around {district}"
    themes = (
        theme
        for place in others
        for label, theme in THEMES.items()
        if label in place.labels - highlight.labels
    )
    famous_names = (
        place.name for place in others[:2] if place.quality_score >= GUIDEBOOK_QUALITY_SCORE
    )
    for ending in [*famous_names, *themes]:
        if len(title := f"{highlight.name} and {ending}") <= MAX_DAY_TITLE_LENGTH:
            yield title
    yield highlight.name


def _build_title_without_sights(day: Day) -> str:
    if day.transfer or day.earliest_minute == MINUTES_PER_DAY:
        return f"On to {day.city.name}"
    if day.earliest_minute > 0:
        return f"Arriving in {day.city.name}"
    if day.latest_minute < MINUTES_PER_DAY:
        return f"Leaving {day.city.name}"
    return f"Free time in {day.city.name}"
