"""Gives clock times to visits in a fixed order, spreading spare time instead of leaving a gap."""

from collections.abc import Sequence

from roamlark.trip_planner.itinerary import MEAL_ROLES
from roamlark.trip_planner.minutes import Span, round_up
from roamlark.trip_planner.scheduling.windows import Window

MAX_PAUSE_MINUTES = 15


def assign_spans(windows: Sequence[Window], leg_minutes: Sequence[int], start: int) -> list[Span]:
    """Return one span per window. `leg_minutes[i]` is the travel to visit i.

    The visits must be feasible in this order when the traveller sets out at `start`.
    """
    latest_ends = _list_latest_ends(windows, leg_minutes)
    spans = []
    departure = start
    for index, window in enumerate(windows):
        visit_start = max(window.earliest_start, departure + leg_minutes[index])
        earliest_end = visit_start + window.duration
        share = _compute_spare_share(windows[index + 1 :], leg_minutes[index + 1 :], earliest_end)
        target_departure = min(earliest_end + share, latest_ends[index])
        visit_end = min(target_departure, visit_start + window.max_duration)
        departure = min(target_departure, visit_end + MAX_PAUSE_MINUTES)
        spans.append(Span(visit_start, visit_end))
    return _delay_morning(spans, windows, leg_minutes)


def _list_latest_ends(windows: Sequence[Window], leg_minutes: Sequence[int]) -> list[int]:
    """Return how late each visit can end without making a later one infeasible."""
    latest_ends = [window.latest_end for window in windows]
    for index in range(len(windows) - 1, 0, -1):
        window = windows[index]
        latest_start = min(window.latest_start, latest_ends[index] - window.duration)
        latest_ends[index - 1] = min(latest_ends[index - 1], latest_start - leg_minutes[index])
    return latest_ends


def _compute_spare_share(
    later_windows: Sequence[Window], leg_minutes: Sequence[int], departure: int
) -> int:
    """Return one visit's even share of the waiting that the later visits would have."""
    total_wait = 0
    share = 0.0
    for index, window in enumerate(later_windows):
        arrival = departure + leg_minutes[index]
        total_wait += max(0, window.earliest_start - arrival)
        share = max(share, total_wait / (index + 1))
        departure = max(arrival, window.earliest_start) + window.duration
    return round_up(share)


def _delay_morning(
    spans: Sequence[Span], windows: Sequence[Window], leg_minutes: Sequence[int]
) -> list[Span]:
    """Start the day later if the visits before the first meal would leave a gap."""
    meal_indexes = (index for index, window in enumerate(windows) if window.role in MEAL_ROLES)
    delayed_spans = list(spans)
    for index in reversed(range(next(meal_indexes, 0))):
        span, window = spans[index], windows[index]
        gap = delayed_spans[index + 1].start - leg_minutes[index + 1] - span.end
        max_delay = min(window.latest_start - span.start, window.latest_end - span.end)
        delay = max(0, min(gap - MAX_PAUSE_MINUTES, max_delay))
        delayed_spans[index] = Span(span.start + delay, span.end + delay)
    return delayed_spans
