"""Reads everything that a message says about when."""

from dataclasses import dataclass

from roamlark.concierge.tools.schedule import DayPart
from roamlark.concierge.understanding import quantities, times
from roamlark.concierge.understanding.dates import DateContext, DateMention, extract_date
from roamlark.concierge.understanding.quantities import DAYS_BY_UNIT
from roamlark.concierge.understanding.times import PartialTime, TimeMention, TimeOffset
from roamlark.concierge.understanding.utterance import Utterance

DEFAULT_SHIFT_MINUTES = 60


@dataclass(frozen=True)
class Timing:
    date: DateMention | None
    times: list[TimeMention]
    offset: TimeOffset | None
    day_part: DayPart | None
    partial_time: PartialTime | None
    shift_minutes: int
    """-30 in "half an hour earlier"."""
    shift_days: int
    """1 in "the day after"."""
    margin_minutes: int | None
    """180 in "be there three hours before"."""
    is_unrestricted: bool
    """Whether the message says "any time"."""

    @property
    def is_stated(self) -> bool:
        return bool(self.date or self.times or self.offset or self.day_part or self.is_unrestricted)

    @property
    def is_relative(self) -> bool:
        """Whether the message adjusts a time that the conversation already has."""
        return bool(self.partial_time or self.shift_minutes or self.shift_days)


def extract_timing(utterance: Utterance, dates: DateContext) -> Timing:
    margin = utterance.consume_phrase("time_margin")
    shift_days = _extract_shift_days(utterance)
    shift_minutes = 0 if shift_days else _extract_shift_minutes(utterance)
    date_mention = extract_date(utterance, dates)
    if date_mention is None and (match := utterance.restore().consume_phrase("implies_today")):
        date_mention = DateMention(
            utterance.get_source(match.span()), dates.today, is_relative=True
        )
    day_part = times.find_day_part(utterance)
    offset = times.extract_time_offset(utterance)
    mentions = times.extract_times(utterance, day_part)
    partial_time = None if mentions or date_mention else times.extract_partial_time(utterance)
    utterance.consume_all("day_part_phrase")
    utterance.consume_all("event_as_time")
    return Timing(
        date=date_mention,
        offset=offset,
        times=mentions,
        day_part=day_part,
        partial_time=partial_time,
        shift_minutes=shift_minutes,
        shift_days=shift_days,
        margin_minutes=quantities.parse_minutes(margin["span"]) if margin else None,
        is_unrestricted=utterance.consume_phrase("any_time") is not None,
    )


def _extract_shift_minutes(utterance: Utterance) -> int:
    direction = -1 if utterance.contains("refinement_earlier") else 1
    if match := utterance.consume_phrase("time_shift"):
        return direction * quantities.parse_minutes(match["span"])
    is_shift = utterance.contains_any("refinement_earlier", "refinement_later")
    return direction * DEFAULT_SHIFT_MINUTES if is_shift else 0


def _extract_shift_days(utterance: Utterance) -> int:
    # The step for durations has consumed "a day" in "push it back a day".
    match = utterance.restore().consume_phrase("day_shift")
    if match is None:
        return 0
    utterance.consume_span(match.span())
    groups = match.groupdict()
    day_count = quantities.parse_amount(groups.get("amount")) * DAYS_BY_UNIT.get(match["unit"], 7)
    return -day_count if groups.get("backward") else day_count
