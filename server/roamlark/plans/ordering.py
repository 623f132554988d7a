"""The order of a day's items. The app applies the same rules to its queued writes."""

from collections.abc import Sequence
from datetime import time

from roamlark.plans.models import Plan, PlanItem
from roamlark.plans.schedule import get_item_time


def find_insertion_index(times: Sequence[time | None], new_time: time | None) -> int:
    """Return the index of the first time after `new_time`. An untimed item goes last."""
    if new_time is None:
        return len(times)
    later_indexes = (index for index, other in enumerate(times) if other and other > new_time)
    return next(later_indexes, len(times))


def is_in_time_order(times: Sequence[time | None], index: int) -> bool:
    """Return whether the time at `index` agrees with its position. An untimed item always does."""
    own_time = times[index]
    return own_time is None or (
        all(other <= own_time for other in times[:index] if other)
        and all(other >= own_time for other in times[index + 1 :] if other)
    )


def assign_positions(items: Sequence[PlanItem], day: int) -> None:
    for index, item in enumerate(items):
        item.day = day
        item.order = index


def position_item(plan: Plan, item: PlanItem, *, day: int, index: int | None) -> None:
    """Put `item` at `index` of `day` or, without an index, where its time belongs."""
    day_items = [other for other in plan.list_day_items(day) if other is not item]
    if index is None:
        index = find_insertion_index(list(map(get_item_time, day_items)), get_item_time(item))
    day_items.insert(index, item)
    assign_positions(day_items, day)
