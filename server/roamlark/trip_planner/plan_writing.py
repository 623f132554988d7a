"""Converts an itinerary to the days and items of a Plan."""

from dataclasses import fields, replace

from roamlark.places.cities import get_city
from roamlark.plans.items import NewItem
from roamlark.plans.models import MAX_NOTE_LENGTH, ItemKind, Plan, PlanItem
from roamlark.plans.ordering import find_insertion_index, is_in_time_order
from roamlark.plans.schedule import get_item_time
from roamlark.plans.service import NewDay
from roamlark.trip_planner.itinerary import Day, Itinerary, Stop, Transfer
from roamlark.trip_planner.minutes import convert_to_time
from roamlark.trip_planner.wording import describe_transfer


def build_new_plan_days(itinerary: Itinerary) -> list[NewDay]:
    days = []
    previous_hotel = None
    for day in itinerary.days:
        items = []
        if day.hotel and day.hotel != previous_hotel:
            items.append(NewItem(ItemKind.PLACE, place_id=day.hotel.id))
        items += map(_build_stop_item, day.stops)
        days.append(NewDay(get_city(day.city.id), _add_journey_items(items, day), day.title))
        previous_hotel = day.hotel
    return days


class PlanRewriter:
    """Builds the days of `plan` after a change. `base` is the itinerary read from `plan`."""

    def __init__(self, plan: Plan, base: Itinerary) -> None:
        self._plan = plan
        self._base = base
        self._rows_by_id = {row.id: row for row in plan.items}
        self._base_days_by_id = {day.id: day for day in base.days}
        self._base_stops = set(base.stops)

    def build_days(self, itinerary: Itinerary) -> list[NewDay]:
        items_by_day_id = {day.id: self._build_day_items(day) for day in itinerary.days}
        kept_item_ids = {stop.item_id for stop in itinerary.stops}
        for stop in self._base.stops:
            if stop.item_id is None or stop.item_id in kept_item_ids:
                continue
            row = self._rows_by_id[stop.item_id]
            if row.note:
                # The owner's note outlives the stop that it was written on.
                note = f"{stop.place.name}: {row.note}"[-MAX_NOTE_LENGTH:]
                day_id = min(items_by_day_id, key=lambda day_id: abs(day_id - row.day))
                items_by_day_id[day_id].append(NewItem(ItemKind.NOTE, note=note))
        return [
            NewDay(get_city(day.city.id), items_by_day_id[day.id], day.title)
            for day in itinerary.days
        ]

    def _build_day_items(self, day: Day) -> list[NewItem]:
        base_day = self._base_days_by_id.get(day.id) or Day(day.id, day.date, day.city)
        if _list_contents(day) == _list_contents(base_day):
            return [_copy_row(row) for row in self._plan.list_day_items(day.id)]

        items = [self._build_item(stop) for stop in day.stops]
        obsolete_notes = {note for other in self._base.days for note in _list_journey_notes(other)}
        if _get_journey_key(day) == _get_journey_key(base_day):
            obsolete_notes -= _list_journey_notes(day)
        else:
            items = _add_journey_items(items, day)
        for fixed_item in day.fixed_items:
            row = self._rows_by_id[fixed_item.item_id]
            if row.note in obsolete_notes:
                continue
            if row.id in day.saved_item_ids:
                items.insert(self._find_index(row, items, day), _copy_row(row))
            else:
                items.append(replace(_copy_row(row), time=None))
        return items

    def _build_item(self, stop: Stop) -> NewItem:
        if stop.item_id is None:
            return _build_stop_item(stop)
        row = self._rows_by_id[stop.item_id]
        if stop in self._base_stops:
            return _copy_row(row)
        return replace(_build_stop_item(stop), id=row.id, note=row.note)

    def _find_index(self, row: PlanItem, items: list[NewItem], day: Day) -> int:
        """Keep `row` after the item that it followed, unless its time contradicts that."""
        earlier_ids = day.saved_item_ids[: day.saved_item_ids.index(row.id)]
        indexes_by_id = {item.id: index for index, item in enumerate(items)}
        earlier_indexes = [
            indexes_by_id[item_id] for item_id in earlier_ids if item_id in indexes_by_id
        ]
        index = earlier_indexes[-1] + 1 if earlier_indexes else 0

        row_time = get_item_time(row)
        times = [
            get_item_time(self._rows_by_id[item.id]) if item.ride_id else item.time
            for item in items
        ]
        if is_in_time_order([*times[:index], row_time, *times[index:]], index):
            return index
        return find_insertion_index(times, row_time)


def _list_contents(day: Day) -> list[object]:
    return [_get_journey_key(day), *day.stops, *day.fixed_items]


def _get_journey_key(day: Day) -> object:
    """Equal if the saved notes about a day's journeys still apply to it."""
    return day.transfer, day.arrival_minute, day.saved_item_ids


def _list_journey_notes(day: Day) -> set[str | None]:
    return {item.note for item in _add_journey_items([], day)}


def _add_journey_items(items: list[NewItem], day: Day) -> list[NewItem]:
    if day.arrival_minute is not None:
        arrival_time = convert_to_time(day.arrival_minute)
        note = f"Arrive in {day.city.name} and leave your bags."
        items = [NewItem(ItemKind.NOTE, time=arrival_time, note=note), *items]
    if day.transfer is None:
        return items
    transfer_item = _build_transfer_item(day.transfer)
    return [*items, transfer_item] if day.transfer.is_overnight else [transfer_item, *items]


def _copy_row(row: PlanItem) -> NewItem:
    return NewItem(**{field.name: getattr(row, field.name) for field in fields(NewItem)})


def _build_stop_item(stop: Stop) -> NewItem:
    item = NewItem(ItemKind.PLACE, place_id=stop.place.id)
    if stop.span is None:
        return item
    start, end = stop.span
    return replace(item, time=convert_to_time(start), duration_minutes=end - start)


def _build_transfer_item(transfer: Transfer) -> NewItem:
    start, end = transfer.span
    return NewItem(
        ItemKind.NOTE,
        time=convert_to_time(start),
        duration_minutes=end - start or None,
        note=describe_transfer(transfer),
    )
