from dataclasses import dataclass
from datetime import time
from enum import StrEnum

from roamlark.concierge.tools.schedule import DayPart
from roamlark.concierge.understanding.quantities import parse_minutes
from roamlark.concierge.understanding.utterance import Match, Utterance

MINUTES_BY_FRACTION = {"half": 30, "quarter": 15}
MORNING_PARTS = (DayPart.BREAKFAST, DayPart.MORNING)
LAST_NIGHT_HOUR = 4


class TimeRole(StrEnum):
    CLOSING = "closing"
    EARLIEST = "earliest"
    LATEST = "latest"
    FLIGHT = "flight"
    TRAIN = "train"
    DEPARTURE = "departure"
    ARRIVAL = "arrival"
    DEADLINE = "deadline"


ROLES_BY_NEXT_WORD = {"flight": TimeRole.FLIGHT, "plane": TimeRole.FLIGHT, "train": TimeRole.TRAIN}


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


@dataclass(frozen=True)
class TimeOffset:
    text: str
    minutes: int


def extract_time_offset(utterance: Utterance) -> TimeOffset | None:
    if match := utterance.consume_phrase("time_offset"):
        return TimeOffset(utterance.get_source(match.span()), parse_minutes(match))
    if matches := utterance.consume_all("now"):
        return TimeOffset(utterance.get_source(matches[0].span()), minutes=0)
    return None


def find_day_part(utterance: Utterance) -> DayPart | None:
    # "Late dinner" is late, and "breakfast tomorrow morning" is breakfast.
    parts = (DayPart.LATE, *DayPart)
    return next((part for part in parts if utterance.contains(f"day_part_{part}")), None)


def extract_times(utterance: Utterance, day_part: DayPart | None) -> list[TimeMention]:
    mentions = []
    for match in [*utterance.consume_all("clock_time"), *utterance.consume_all("named_time")]:
        value, is_ambiguous = _read_time(match, day_part)
        text = utterance.get_source(match.span())
        mentions.append(TimeMention(text, value, is_ambiguous, _find_role(utterance, match)))
    utterance.consume_all("day_part_phrase")
    return mentions


def _read_time(match: Match, day_part: DayPart | None) -> tuple[time, bool]:
    groups = match.groupdict()
    if "hour" not in groups:
        return time(0 if match[0] == "midnight" else 12), False

    hour = int(match["hour"])
    is_ambiguous = False
    period = groups.get("period")
    if 1 <= hour <= 12 and (period or not match["hour"].startswith("0")):
        is_afternoon = _is_afternoon(hour, period, day_part)
        is_ambiguous = is_afternoon is None
        hour = hour % 12 + 12 * bool(is_afternoon)
    minutes = MINUTES_BY_FRACTION.get(groups.get("fraction", "")) or int(groups.get("minute") or 0)
    minute_of_day = (hour * 60 + (-minutes if groups.get("before") else minutes)) % (24 * 60)
    return time(*divmod(minute_of_day, 60)), is_ambiguous and minute_of_day < 12 * 60


def _is_afternoon(hour: int, period: str | None, day_part: DayPart | None) -> bool | None:
    if period and "night" not in period:
        return period != "am" and "morning" not in period
    if period or day_part in (DayPart.EVENING, DayPart.LATE):
        return hour % 12 >= LAST_NIGHT_HOUR
    if day_part is None:
        return None
    return hour % 12 < (3 if day_part in MORNING_PARTS else 10)


def _find_role(utterance: Utterance, match: Match) -> TimeRole | None:
    next_word = utterance.normalized[match.end() :].strip().partition(" ")[0]
    if next_word in ROLES_BY_NEXT_WORD:
        return ROLES_BY_NEXT_WORD[next_word]
    roles = (
        role for role in TimeRole if utterance.has_prefix(match.start(), f"{role}_time_prefix")
    )
    return next(roles, None)
