from dataclasses import dataclass
from datetime import time
from enum import StrEnum
from itertools import chain

from roamlark.concierge.tools.schedule import DayPart
from roamlark.concierge.understanding.quantities import parse_minutes
from roamlark.concierge.understanding.utterance import (
    MAX_PREFIX_LENGTH,
    Match,
    Utterance,
    contains_phrase,
)
from roamlark.concierge.understanding.vocabulary import get_patterns

MINUTES_BY_FRACTION = {"half": 30, "quarter": 15}
MORNING_PARTS = (DayPart.BREAKFAST, DayPart.MORNING)
LAST_NIGHT_HOUR = 4
MAX_CUE_DISTANCE = 9
MAX_CUE_DISTANCE_AFTER_COMMA = 3


class TimeRole(StrEnum):
    CLOSING = "closing"
    EARLIEST = "earliest"
    LATEST = "latest"
    FLIGHT = "flight"
    TRAIN = "train"
    DEPARTURE = "departure"
    ARRIVAL = "arrival"
    DEADLINE = "deadline"
    PICKUP = "pickup"
    RETURN = "return"
    APPOINTMENT = "appointment"
    ENDING = "ending"
    MEAL = "meal"


PREFIX_ROLES = (TimeRole.CLOSING, TimeRole.EARLIEST, TimeRole.LATEST)
ROLES_BY_NEXT_PHRASE = {
    "flight_time_cue": TimeRole.FLIGHT,
    "scheduled_vehicle": TimeRole.TRAIN,
    "event": TimeRole.APPOINTMENT,
    "meal_time_cue": TimeRole.MEAL,
    "ride_noun": TimeRole.PICKUP,
}


@dataclass(frozen=True)
class TimeMention:
    text: str
    value: time
    is_ambiguous: bool
    """Whether the time could also be 12 hours after `value`, as in "at 7"."""
    role: TimeRole | None

    def resolve(self, *, first_hour: int) -> time:
        """Return the reading that falls within the 12 hours from `first_hour`."""
        if self.is_ambiguous and (self.value.hour - first_hour) % 24 >= 12:
            return self.value.replace(hour=self.value.hour + 12)
        return self.value

    def get_minutes_from(self, other: time) -> int:
        """Return the signed distance from `other` on a 12-hour clock."""
        minutes = (self.value.hour - other.hour) * 60 + self.value.minute - other.minute
        return (minutes + 360) % 720 - 360


@dataclass(frozen=True)
class TimeOffset:
    text: str
    minutes: int


@dataclass(frozen=True)
class PartialTime:
    """One part of a clock time, as in "pm, sorry" or "no, quarter to"."""

    is_afternoon: bool | None
    minutes_from_hour: int | None


def extract_partial_time(utterance: Utterance) -> PartialTime | None:
    match = utterance.consume_phrase("partial_time")
    if match is None:
        return None
    if period := match.groupdict().get("period"):
        return PartialTime(not _is_morning_period(period), minutes_from_hour=None)
    return PartialTime(None, _read_minutes_from_hour(match))


def build_hour_mention(hour: int, day_part: DayPart | None) -> TimeMention:
    is_afternoon = _is_afternoon(hour, None, day_part) if hour <= 12 else True
    value = time(hour % 12 + 12 * bool(is_afternoon))
    return TimeMention(str(hour), value, is_ambiguous=is_afternoon is None, role=None)


def extract_time_offset(utterance: Utterance) -> TimeOffset | None:
    if match := utterance.consume_phrase("time_offset"):
        return TimeOffset(utterance.get_source(match.span()), parse_minutes(match["span"]))
    for match in utterance.find_matches("discourse_now"):
        utterance.consume_span(match.span("word"))
    if matches := utterance.consume_all("now"):
        return TimeOffset(utterance.get_source(matches[0].span()), minutes=0)
    return None


def find_day_part(utterance: Utterance) -> DayPart | None:
    # "Late dinner" is late, and "breakfast tomorrow morning" is breakfast.
    parts = (DayPart.LATE, *DayPart)
    return next((part for part in parts if utterance.contains(f"day_part_{part}")), None)


def extract_times(utterance: Utterance, day_part: DayPart | None) -> list[TimeMention]:
    """Return the times in the order of the message, except that "make it 8" comes first."""
    mentions: list[TimeMention] = []
    matches = [*utterance.consume_all("clock_time"), *utterance.consume_all("named_time")]
    previous_end = 0
    for match in sorted(matches or _consume_ride_hours(utterance), key=lambda match: match.start()):
        value, is_ambiguous = _read_time(match, day_part)
        text = utterance.get_source(match.span())
        mention = TimeMention(text, value, is_ambiguous, _find_role(utterance, match, previous_end))
        is_replacement = utterance.has_prefix(match.start(), "replacement_prefix")
        mentions.insert(0 if is_replacement else len(mentions), mention)
        previous_end = match.end()
    return mentions


def _consume_ride_hours(utterance: Utterance) -> list[Match]:
    """Read "for 9" as a time where a message about getting somewhere has no other."""
    if not utterance.contains_any("ride_noun", "journey_verb"):
        return []
    [hour_pattern] = get_patterns("bare_hour")
    phrase_names = ["appointed_hour", *["ride_hour"] * utterance.contains("ride_noun")]
    for match in chain.from_iterable(map(utterance.find_matches, phrase_names)):
        if hour := hour_pattern.match(utterance.remaining, match.start("hour")):
            utterance.consume_span(hour.span())
            return [hour]
    return []


def _read_time(match: Match, day_part: DayPart | None) -> tuple[time, bool]:
    groups = match.groupdict()
    if "hour" not in groups:
        return time(0 if match[0] == "midnight" else 12), False

    hour, minute = divmod(int(match["hour"]) * 60 + _read_minutes_from_hour(match), 60)
    period = groups.get("period")
    if not 1 <= int(match["hour"]) <= 12 or (match["hour"].startswith("0") and not period):
        return time(hour % 24, minute), False
    is_afternoon = _is_afternoon(hour, period, day_part)
    return time(hour % 12 + 12 * bool(is_afternoon), minute), is_afternoon is None


def _read_minutes_from_hour(match: Match) -> int:
    groups = match.groupdict()
    minutes = MINUTES_BY_FRACTION.get(groups.get("fraction", "")) or int(groups.get("minute") or 0)
    return -minutes if groups.get("before") else minutes


def _is_morning_period(period: str) -> bool:
    return period == "am" or "morning" in period


def _is_afternoon(hour: int, period: str | None, day_part: DayPart | None) -> bool | None:
    if period and "night" not in period:
        return not _is_morning_period(period)
    if period or day_part in (DayPart.EVENING, DayPart.LATE):
        return hour % 12 >= LAST_NIGHT_HOUR
    if day_part is None:
        return None
    return hour % 12 < (3 if day_part in MORNING_PARTS else 10)


def _find_role(utterance: Utterance, match: Match, previous_end: int) -> TimeRole | None:
    """`previous_end` is the offset after the preceding time, whose cues do not apply."""
    next_word = utterance.normalized[match.end() :].strip().partition(" ")[0]
    for phrase_name, role in ROLES_BY_NEXT_PHRASE.items():
        is_name = role == TimeRole.APPOINTMENT and not utterance.has_prefix(
            match.start(), "article_prefix"
        )
        if contains_phrase(next_word, phrase_name) and not is_name:
            return role
    for role in PREFIX_ROLES:
        if utterance.has_prefix(match.start(), f"{role}_time_prefix"):
            return role
    start = max(previous_end, match.start() - MAX_PREFIX_LENGTH)
    prefix = utterance.normalized[start : match.start()].rpartition(" . ")[2]
    # "Flight leaves" and "leaves" end together, and the longer cue applies.
    cues = [
        (cue.end(), -cue.start(), cue[0], role)
        for role in TimeRole
        if role not in (*PREFIX_ROLES, TimeRole.DEADLINE)
        for pattern in get_patterns(f"{role}_time_cue")
        for cue in pattern.finditer(prefix)
        if _is_within_cue_distance(prefix[cue.end() :])
    ]
    *_, cue_text, cue_role = max(cues, default=("", None))
    # "A taxi to the airport by 6" gives the arrival, but "leave by 6" gives the departure.
    is_weak_cue = cue_role is None or contains_phrase(cue_text, "ride_noun")
    is_deadline = is_weak_cue and contains_phrase(prefix, "deadline_time_prefix")
    return TimeRole.DEADLINE if is_deadline else cue_role


def _is_within_cue_distance(gap: str) -> bool:
    """Whether a cue applies across `gap`, the words between it and the time."""
    _, comma, last_clause = gap.rpartition(",")
    is_other_clause = comma and len(last_clause.split()) > MAX_CUE_DISTANCE_AFTER_COMMA
    return len(gap.split()) <= MAX_CUE_DISTANCE and not is_other_clause
