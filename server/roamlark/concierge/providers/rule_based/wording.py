"""Building blocks of the built-in provider's sentences."""

import datetime as dt
import re
import tomllib
from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path

from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.schedule import END_OF_NIGHT
from roamlark.concierge.understanding.vocabulary import load_vocabulary
from roamlark.places.prices import FREE_ENTRY_TEXT, PAID_ENTRY_TEXT
from roamlark.trip_planner.wording import describe_date

REPLIES, RIDE_AND_ESIM_REPLIES, TRIP_REPLIES = (
    tomllib.loads(Path(__file__).with_name(name).read_text(encoding="utf-8"))
    for name in ("replies.toml", "ride_and_esim_replies.toml", "trip_replies.toml")
)
REPLIES["plain"] |= RIDE_AND_ESIM_REPLIES | TRIP_REPLIES
MAX_SPELLED_NUMBER = 12
MAX_QUOTED_CONDITION_COUNT = 5
EVENING_START_HOUR = 18
DOUBLE_FULL_STOP_PATTERN = re.compile(r"(?<!\.)\.\.(?!\S)")


@dataclass(frozen=True)
class Reply:
    text: str
    suggestions: list[str] = field(default_factory=list)


def get_fixed_reply(name: str, *, subject: str = "") -> Reply:
    if name in REPLIES["with_starters"]:
        return Reply(REPLIES["with_starters"][name], REPLIES["starters"])
    if name in REPLIES["hint"]:
        return Reply(**REPLIES["hint"][name])
    return Reply((REPLIES["plain"] | REPLIES["problem"])[name].format(subject=subject))


def join_sentences(*sentences: str | None) -> str:
    """Capitalize each sentence. One that ends in a name such as "Bagel Co." gets one full stop."""
    text = " ".join(sentence[0].upper() + sentence[1:] for sentence in sentences if sentence)
    return DOUBLE_FULL_STOP_PATTERN.sub(".", text)


def join_phrases(*phrases: str | None) -> str:
    return " ".join(filter(None, phrases))


def join_list(items: Iterable[str], conjunction: str = "and") -> str:
    *leading_items, last_item = dict.fromkeys(items)
    return f"{', '.join(leading_items)} {conjunction} {last_item}" if leading_items else last_item


def quote_conditions(conditions: list[str]) -> str:
    return join_list((f"“{text}”" for text in conditions[:MAX_QUOTED_CONDITION_COUNT]), "or")


def spell_number(number: int) -> str:
    words: list[str] = load_vocabulary("words")["cardinals"].split()
    return words[number] if number <= MAX_SPELLED_NUMBER else str(number)


def describe_priced_place(place: PlaceFacts) -> str:
    if place.price in (FREE_ENTRY_TEXT, PAID_ENTRY_TEXT):
        return f"{place.name} ({place.price.lower()})"
    return f"{place.name} ({place.price})" if place.price else place.name


def describe_day(date: dt.date, today: dt.date) -> str:
    day_offset = (date - today).days
    if day_offset in (0, 1):
        return ("today", "tomorrow")[day_offset]
    return f"on {describe_date(date)}"


def describe_time(moment: dt.datetime, now: dt.datetime) -> str:
    if moment == now:
        return "now"
    # Just after midnight, "tomorrow" is often said of the coming morning.
    if now.time() < END_OF_NIGHT and moment.date() > now.date():
        return f"at {moment:%H:%M} on {describe_date(moment.date())}"
    is_tonight = moment.date() == now.date() and moment.hour >= EVENING_START_HOUR
    return (
        f"at {moment:%H:%M} {'tonight' if is_tonight else describe_day(moment.date(), now.date())}"
    )


def describe_visit(date: dt.date | None, start: dt.datetime | None, now: dt.datetime) -> str | None:
    if start:
        return describe_time(start, now)
    return describe_day(date, now.date()) if date else None
