"""Short titles for a trip and its days, made only from what they contain."""

import re
from collections.abc import Iterator
from dataclasses import replace

from roamlark.places.names import normalize_name
from roamlark.trip_planner.itinerary import Day, Itinerary
from roamlark.trip_planner.minutes import MINUTES_PER_DAY
from roamlark.trip_planner.requests import Pace
from roamlark.trip_planner.scheduling.windows import get_day_end
from roamlark.trip_planner.wording import join_words

MAX_LISTED_CITY_COUNT = 3
MAX_DAY_TITLE_LENGTH = 52
TITLE_SIGHT_COUNT = 4
QUALIFIER_PATTERN = re.compile(r" \(.*\)$")
NUMBER_WORDS = dict(
    enumerate(["Two", "Three", "Four", "Five", "Six", "Seven", "Eight", "Nine", "Ten"], start=2)
)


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
    """Give `day` its best title, unless its title still describes it."""
    titles = list(_iterate_day_titles(itinerary, day))
    if day.title in titles:
        return itinerary
    return itinerary.replace_day(replace(day, title=titles[0]))


def _iterate_day_titles(itinerary: Itinerary, day: Day) -> Iterator[str]:
    """Yield the possible titles, best first."""
    if not day.sights:
        yield _build_title_without_sights(itinerary, day)
        return
    sights = sorted(day.sights, key=lambda place: -place.quality_score)[:TITLE_SIGHT_COUNT]
    names = [QUALIFIER_PATTERN.sub("", place.name) for place in sights]
    # The app is in English, so its reader may not be able to read another script.
    first_name, *other_names = list(filter(_is_in_latin_script, names)) or names[:1]
    for name in other_names:
        title = f"{first_name} and {re.sub('^The ', 'the ', name)}"
        if len(title) <= MAX_DAY_TITLE_LENGTH:
            yield title
    yield first_name


def _is_in_latin_script(name: str) -> bool:
    return normalize_name(name).isascii()


def _build_title_without_sights(itinerary: Itinerary, day: Day) -> str:
    if day.transfer:
        return f"On to {day.transfer.destination_name}"
    if day.earliest_minute == MINUTES_PER_DAY:
        return f"On the way to {day.city.name}"
    if day.earliest_minute > 0:
        return f"Arriving in {day.city.name}"
    if day.latest_minute < get_day_end(itinerary.preferences):
        return f"Leaving {day.city.name}"
    return f"Free time in {day.city.name}"
