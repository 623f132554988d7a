"""Rewrites the time spans of an `opening_hours` expression and leaves its selectors intact."""

import re

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY
SOLAR_EVENT_PATTERN = re.compile("dawn|sunrise|sunset|dusk")
NOMINAL_SOLAR_MINUTES = {"dawn": 330, "sunrise": 360, "sunset": 1080, "dusk": 1110}
TIME = rf"\d\d?:\d\d|{SOLAR_EVENT_PATTERN.pattern}|\(\w+ ?[+-] ?\d\d:\d\d\)"
TIME_SPAN_PATTERN = re.compile(rf"(?P<start>{TIME}) ?- ?(?P<end>{TIME})")
OPEN_END_PATTERN = re.compile(
    rf"(?:(?P<span>{TIME_SPAN_PATTERN.pattern})|(?P<time>{TIME}))\+(?!\d)"
)
# Stands for "no time", so that a rule whose span is removed still overrides earlier rules.
PLACEHOLDER_SPAN = "23:59-24:00"
PLACEHOLDER_MINUTE_COUNT = 1


def clip_at_midnight(rules: str) -> str:
    """Turn `Fr 19:00-02:00` into `Fr 19:00-24:00`."""
    return TIME_SPAN_PATTERN.sub(_format_until_midnight, rules)


def keep_after_midnight(rules: str) -> str:
    """Turn `Fr 19:00-02:00` into `Fr 00:00-02:00`."""
    return TIME_SPAN_PATTERN.sub(_format_after_midnight, rules)


def remove_open_ends(rules: str) -> str:
    """Keep only what is certain of `17:00-23:00+` and `17:00+`."""
    return OPEN_END_PATTERN.sub(lambda match: match["span"] or PLACEHOLDER_SPAN, rules)


def extend_open_ends(rules: str) -> str:
    """Turn `17:00-23:00+`, which the library closes at 23:00, into `17:00+`."""
    return OPEN_END_PATTERN.sub(lambda match: f"{match['start'] or match['time']}+", rules)


def _parse_nominal_minute(text: str) -> int:
    if event := SOLAR_EVENT_PATTERN.search(text):
        return NOMINAL_SOLAR_MINUTES[event[0]]
    hours, minutes = text.split(":")
    return int(hours) * 60 + int(minutes)


def _find_end_after_midnight(span: re.Match[str]) -> str | None:
    """Return the time on the next day at which `span` ends, if it passes midnight."""
    start, end = _parse_nominal_minute(span["start"]), _parse_nominal_minute(span["end"])
    if SOLAR_EVENT_PATTERN.search(span["end"]):
        return span["end"] if end < MINUTES_PER_DAY // 2 <= start else None
    if MINUTES_PER_DAY < end < 2 * MINUTES_PER_DAY:
        return f"{end // 60 - 24:02}:{end % 60:02}"
    return span["end"] if 0 < end <= start else None


def _format_until_midnight(span: re.Match[str]) -> str:
    return f"{span['start']}-24:00" if _find_end_after_midnight(span) else span[0]


def _format_after_midnight(span: re.Match[str]) -> str:
    end = _find_end_after_midnight(span)
    return f"00:00-{end}" if end else PLACEHOLDER_SPAN
