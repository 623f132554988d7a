"""Reads everything that a message says about when."""

from dataclasses import dataclass

from roamlark.concierge.tools.schedule import DayPart
from roamlark.concierge.understanding import quantities, times
from roamlark.concierge.understanding.dates import DateContext, DateMention, extract_date
from roamlark.concierge.understanding.times import TimeMention, TimeOffset
from roamlark.concierge.understanding.utterance import Utterance


@dataclass(frozen=True)
class Timing:
    date: DateMention | None
    times: list[TimeMention]
    offset: TimeOffset | None
    day_part: DayPart | None
    shift_minutes: int | None
    """The amount in "half an hour later"."""
    is_unrestricted: bool
    """Whether the message says "any time"."""

    @property
    def is_stated(self) -> bool:
        return bool(self.date or self.times or self.offset or self.day_part or self.is_unrestricted)


def extract_timing(utterance: Utterance, dates: DateContext) -> Timing:
    shift = utterance.consume_phrase("shift_amount")
    date_mention = extract_date(utterance, dates)
    if date_mention is None and (match := utterance.restore().consume_phrase("implies_today")):
        date_mention = DateMention(
            utterance.get_source(match.span()), dates.today, is_relative=True
        )
    day_part = times.find_day_part(utterance)
    return Timing(
        date=date_mention,
        offset=times.extract_time_offset(utterance),
        times=times.extract_times(utterance, day_part),
        day_part=day_part,
        shift_minutes=quantities.parse_minutes(shift) if shift else None,
        is_unrestricted=utterance.consume_phrase("any_time") is not None,
    )
