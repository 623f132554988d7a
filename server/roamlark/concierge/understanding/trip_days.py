"""Finds each day that a message names, as a date of the trip that it is about."""

import datetime as dt
from dataclasses import dataclass, replace

from roamlark.concierge.understanding.dates import DateContext, extract_date
from roamlark.concierge.understanding.quantities import parse_amount
from roamlark.concierge.understanding.utterance import Match, Span, Utterance

# "The 14th" or "Friday" outside the trip is the one that is nearest to the trip's start.
MONTH_DAY_LOOKBACK = dt.timedelta(days=10)
WEEKDAY_LOOKBACK = dt.timedelta(days=3)


@dataclass(frozen=True)
class DayMention:
    span: Span
    date: dt.date
    is_trip_relative: bool = False
    """Whether the words count within the trip, as "day 2" and "the last night" do."""


def extract_days(utterance: Utterance, dates: DateContext) -> list[DayMention]:
    mentions = []
    for match in utterance.find_matches("numbered_day"):
        for group in filter(match.group, match.groupdict()):
            date = _get_numbered_date(match[group], dates)
            mentions.append(DayMention((match.start(), match.end(group)), date, True))
        utterance.consume_span(match.span())
    for match in utterance.consume_all("calendar_day"):
        if calendar_date := _resolve_calendar_day(match, dates):
            mentions.append(DayMention(match.span(), calendar_date))
    return sorted(mentions, key=lambda mention: mention.span)


def _get_numbered_date(word: str, dates: DateContext) -> dt.date:
    trip_dates = dates.trip_dates
    if not word[0].isdigit():
        return trip_dates[-1]
    return trip_dates[0] + dt.timedelta(days=parse_amount(word) - 1)


def _resolve_calendar_day(match: Match, dates: DateContext) -> dt.date | None:
    utterance = Utterance(f"on {match[0]}")
    if utterance.contains("implies_today"):
        return dates.today
    groups = match.groupdict()
    if groups.get("month_day") or groups.get("weekday"):
        spare_days = dt.timedelta(days=len(dates.trip_dates) // 2)
        lookback = MONTH_DAY_LOOKBACK if groups.get("month_day") else WEEKDAY_LOOKBACK - spare_days
        start = dates.trip_dates[0] - max(lookback, dt.timedelta())
        dates = replace(dates, today=max(dates.today, start))
    mention = extract_date(utterance, dates)
    return mention.start if mention else None
