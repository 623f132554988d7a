"""Computes the dates that each phrase of dates.toml stands for."""

import calendar
import re
from collections.abc import Callable
from datetime import date, timedelta

from dateutil.easter import easter
from dateutil.relativedelta import TH, relativedelta
from dateutil.rrule import weekdays

from roamlark.concierge.understanding.quantities import DAYS_BY_UNIT, parse_amount
from roamlark.concierge.understanding.utterance import Match

MONTH_PREFIXES = [name.lower() for name in calendar.month_abbr]
WEEKDAY_PREFIXES = [name.lower() for name in calendar.day_abbr]
DAYS_BY_MONTH_PART: dict[str | None, int] = {
    "2nd": 8,
    "3rd": 15,
    "mid": 15,
    "middle": 15,
    "4th": 22,
    "late": 22,
    "last": 23,
    "end": 25,
}

DateRange = tuple[date, date | None]


def _resolve_calendar_date(match: Match, today: date) -> DateRange:
    groups = match.groupdict()
    day = parse_amount(match["day"])
    if not groups.get("month"):
        is_next_month = groups.get("next") or day < today.day
        return (_get_next_month_start(today) if is_next_month else today).replace(day=day), None

    month = int(match["month"]) if match["month"].isdigit() else _parse_month(match["month"])
    if month > 12:
        day, month = month, day
    if groups.get("year"):
        return date(int(match["year"]), month, day), None
    return find_next_date(today, month, day), None


def _resolve_date_range(match: Match, today: date) -> DateRange:
    start, _ = _resolve_calendar_date(match, today)
    end_day = parse_amount(match["end_day"])
    if end_day >= start.day:
        return start, start.replace(day=end_day)
    if "month" not in match.groupdict() or match.start("month") < match.start("day"):
        return start, _get_next_month_start(start).replace(day=end_day)
    previous_month_end = start.replace(day=1) - timedelta(days=1)
    return previous_month_end.replace(day=start.day), start.replace(day=end_day)


def _resolve_relative_day(match: Match, today: date) -> DateRange:
    day_offset = -1 if match[0] == "yesterday" else len(re.findall("after|tomorrow", match[0]))
    return today + timedelta(days=day_offset, weeks="week" in match[0]), None


def _resolve_weekday(match: Match, today: date) -> DateRange:
    groups = match.groupdict()
    day_offset = WEEKDAY_PREFIXES.index(match["weekday"][:3]) - today.weekday()
    is_next_week = groups.get("next_week") or (groups.get("next") and day_offset in (0, 1))
    day_offset = day_offset + 7 if is_next_week else day_offset % 7
    return today + timedelta(days=day_offset, weeks=bool(groups.get("extra_week"))), None


def _resolve_offset(match: Match, today: date) -> DateRange:
    return today + timedelta(days=parse_amount(match["amount"]) * DAYS_BY_UNIT[match["unit"]]), None


def _resolve_period(match: Match, today: date) -> DateRange:
    is_next = match.groupdict().get("which") == "next"
    monday = today + timedelta(days=7 * is_next - today.weekday())
    match match["period"]:
        case "weekend":
            return max(today, monday + timedelta(days=5)), monday + timedelta(days=6)
        case "week":
            return max(today, monday), None
        case "month":
            return _get_next_month_start(today) if is_next else today, None
    month = _parse_month(match["period"])
    day = DAYS_BY_MONTH_PART.get(match.groupdict().get("part"), 1)
    if match.groupdict().get("next_year"):
        return date(today.year + 1, month, day), None
    if month == today.month:
        return max(today, today.replace(day=day)), None
    return find_next_date(today, month, day), None


def _resolve_weekday_of_month(match: Match, today: date) -> DateRange:
    """Read "the first Saturday of March"."""
    position, month = parse_amount(match["position"]), _parse_month(match["month"])
    weekday = weekdays[WEEKDAY_PREFIXES.index(match["weekday"][:3])](position)
    start = date(today.year + (month < today.month), month, 1)
    return start + relativedelta(day=1 if position > 0 else 31, weekday=weekday), None


def _resolve_easter(match: Match, today: date) -> DateRange:
    """Return Easter Sunday if the message names it, and otherwise Good Friday."""
    sunday = next(day for day in map(easter, (today.year, today.year + 1)) if day >= today)
    return sunday if match["sunday"] is not None else max(today, sunday - timedelta(days=2)), None


def _resolve_thanksgiving(match: Match, today: date) -> DateRange:
    dates = (
        date(year, 11, 1) + relativedelta(weekday=TH(4)) for year in (today.year, today.year + 1)
    )
    return next(day for day in dates if day >= today), None


def _parse_month(word: str) -> int:
    return MONTH_PREFIXES.index(word[:3])


def find_next_date(today: date, month: int, day: int) -> date:
    has_passed = (month, day) < (today.month, today.day)
    return date(today.year + has_passed, month, day)


def _get_next_month_start(day: date) -> date:
    return (day.replace(day=1) + timedelta(days=31)).replace(day=1)


RESOLVERS: dict[str, Callable[[Match, date], DateRange]] = {
    "easter": _resolve_easter,
    "thanksgiving": _resolve_thanksgiving,
    "weekday_of_month": _resolve_weekday_of_month,
    "date_range": _resolve_date_range,
    "calendar_date": _resolve_calendar_date,
    "date_offset": _resolve_offset,
    "relative_day": _resolve_relative_day,
    "weekday_date": _resolve_weekday,
    "date_period": _resolve_period,
}
