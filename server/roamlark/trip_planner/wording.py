"""Phrases that the planner's sentences share."""

from collections import Counter
from collections.abc import Iterable, Sequence
from datetime import date

from babel.lists import format_list

from roamlark.places.categories import Category
from roamlark.trip_planner.itinerary import Day, Stop, Transfer
from roamlark.trip_planner.minutes import MINUTES_PER_DAY, Span, format_minute

MAX_NAMED_STOP_COUNT = 5
LABEL_PLURALS: dict[str, str] = {
    Category.RESTAURANT: "restaurants",
    Category.CAFE: "cafés",
    Category.BAR: "bars",
    Category.MUSEUM: "museums",
    Category.LANDMARK: "landmarks",
    Category.VIEWPOINT: "views",
    Category.PARK: "parks",
    Category.BEACH: "beaches",
    Category.WORSHIP: "places of worship",
    Category.MARKET: "markets",
    Category.THEME_PARK: "theme parks",
    Category.SPA: "spas",
    Category.TOUR: "tours",
    Category.THEATRE: "theatres",
    "boat": "boat tours",
    "church": "churches",
    "family_friendly": "children",
    **{
        tag: f"{tag}s"
        for tag in (
            "aquarium",
            "bridge",
            "castle",
            "garden",
            "palace",
            "pub",
            "shrine",
            "temple",
            "view",
            "zoo",
        )
    },
}


def join_words(words: Iterable[str]) -> str:
    return format_list(list(words), locale="en_GB")


def summarize_names(stop_names: Sequence[str]) -> str:
    """Name a few stops, and count more."""
    is_short = len(stop_names) <= MAX_NAMED_STOP_COUNT
    return join_words(stop_names) if is_short else describe_count(len(stop_names), "stop")


def describe_dropped_stops(stop_names: Sequence[str]) -> str:
    return f"That leaves no time for {summarize_names(stop_names)}."


def describe_label(label: str) -> str:
    return LABEL_PLURALS.get(label, label.replace("_", " "))


def describe_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def describe_date(value: date) -> str:
    return f"{value:%A} {value.day} {value:%B}"


def describe_day_numbers(numbers: list[int]) -> str:
    """Return "day 2", "days 2 and 4" or "days 2 to 9"."""
    if len(numbers) == 1:
        return f"day {numbers[0]}"
    if len(numbers) > 2 and numbers[-1] - numbers[0] == len(numbers) - 1:
        return f"days {numbers[0]} to {numbers[-1]}"
    return f"days {join_words(map(str, numbers))}"


def describe_stays(days: Sequence[Day]) -> str:
    day_counts = Counter(day.city.name for day in days)
    return join_words(
        f"{describe_count(count, 'day')} in {name}" for name, count in day_counts.items()
    )


def describe_slot(day_number: int, stop: Stop) -> str:
    at_time = f" at {format_minute(stop.span.start)}" if stop.span else ""
    return f"day {day_number}{at_time}"


def describe_span(span: Span) -> str:
    """Return "until 12:00", "from 14:00 to 18:00", "from 18:00" or "all day"."""
    start = f"from {format_minute(span.start)}" if 0 < span.start < MINUTES_PER_DAY else None
    if span.end >= MINUTES_PER_DAY:
        return start or "all day"
    return f"{f'{start} to' if start else 'until'} {format_minute(span.end)}"


def describe_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    return " ".join(f"{count} {unit}" for count, unit in [(hours, "h"), (minutes, "min")] if count)


def describe_transfer(transfer: Transfer) -> str:
    departure = format_minute(transfer.departure_minute)
    if transfer.departure_minute != transfer.span.start:
        departure += f" {transfer.origin_name} time"
    verb = "Fly overnight" if transfer.is_overnight else "Fly" if transfer.is_flight else "Travel"
    return (
        f"{verb} from {transfer.origin_name} to {transfer.destination_name}. "
        f"Set off at {departure} and allow {describe_duration(transfer.duration_minutes)} "
        "door to door."
    )
