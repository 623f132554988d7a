"""The changes that a traveller can ask of a draft or a saved Plan."""

from datetime import date, time
from typing import Annotated, Literal

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from roamlark.trip_planner.requests import (
    Budget,
    DayCount,
    Label,
    Labels,
    Meal,
    PartySize,
    PlaceName,
    PlannerInput,
    TimeRange,
)

DayNumber = Annotated[int, Field(ge=-1, le=99, description="From 1, or -1 for the last day")]
DayReference = DayNumber | date

MAX_ADDED_PLACE_COUNT = 5
MAX_VISIT_MINUTES = 480


class StopSelector(PlannerInput):
    """Matches the stops that satisfy every field that is set."""

    day: DayReference | None = None
    name: PlaceName | None = None
    label: Label | None = None
    meal: Meal | None = None
    position: Annotated[int, Field(ge=-1, le=99)] | None = None
    """The stop's number in its day from 1, or -1 for the last stop."""


class ChangePace(PlannerInput):
    kind: Literal["change_pace"] = "change_pace"
    direction: Literal["slower", "faster"]
    day: DayReference | None = None
    removed_count: Annotated[int, Field(ge=1, le=9)] | None = None
    """How many sights a slower day loses. By default, the next slower pace decides."""


class SwapStop(PlannerInput):
    kind: Literal["swap_stop"] = "swap_stop"
    stop: StopSelector
    replacement_name: PlaceName | None = None
    replacement_label: Label | None = None


class RemoveStop(PlannerInput):
    kind: Literal["remove_stop"] = "remove_stop"
    stop: StopSelector
    removes_every_match: bool = False
    """If false, several matches give a question."""


class AddPlace(PlannerInput):
    """Adds the place called `name`, or else the best place with `label`."""

    kind: Literal["add_place"] = "add_place"
    name: PlaceName | None = None
    label: Label | None = None
    day: DayReference | None = None
    start_range: TimeRange | None = None
    """When the visit may start. It decides whether a restaurant is lunch or dinner."""
    city_name: PlaceName | None = None
    """Restricts the days to those in one of the trip's cities."""
    place_count: Annotated[int, Field(ge=1, le=MAX_ADDED_PLACE_COUNT)] = 1
    """How many places with `label` to add."""


class MoveStop(PlannerInput):
    """Moves a stop to another day or time. A meal without a day means that meal on every day."""

    kind: Literal["move_stop"] = "move_stop"
    stop: StopSelector
    day: DayReference | None = None
    """The new day. The current one is `stop.day`."""
    start_range: TimeRange | None = None
    """When the visit may start. For an exact time, make `start` and `end` equal."""


class ExchangeStops(PlannerInput):
    """Two stops take each other's day and, as nearly as possible, time."""

    kind: Literal["exchange_stops"] = "exchange_stops"
    first_stop: StopSelector
    second_stop: StopSelector


class ResizeStop(PlannerInput):
    """Sets the length of a visit."""

    kind: Literal["resize_stop"] = "resize_stop"
    stop: StopSelector
    visit_minutes: Annotated[int, Field(ge=10, le=MAX_VISIT_MINUTES)]


class LimitStops(PlannerInput):
    """Replaces the weakest stops with `label`: those over `max_count`, or else half."""

    kind: Literal["limit_stops"] = "limit_stops"
    label: Label
    day: DayReference | None = None
    max_count: Annotated[int, Field(ge=0, le=9)] | None = None
    is_per_day: bool = False
    """Whether `max_count` applies to each day instead of the total."""


class ClearTime(PlannerInput):
    """Keeps `time_range` free of stops on `day`, or on every day."""

    kind: Literal["clear_time"] = "clear_time"
    day: DayReference | None = None
    time_range: TimeRange


class AddDays(PlannerInput):
    kind: Literal["add_days"] = "add_days"
    day_count: DayCount = 1
    city_id: SkipJsonSchema[int | None] = None
    """Defaults to the city of the last day."""


class RemoveDay(PlannerInput):
    """Removes `day_count` days, of which `day` is the last."""

    kind: Literal["remove_day"] = "remove_day"
    day: DayReference = -1
    day_count: DayCount = 1


class SwapDays(PlannerInput):
    kind: Literal["swap_days"] = "swap_days"
    first_day: DayReference
    second_day: DayReference


class MakeCheaper(PlannerInput):
    kind: Literal["make_cheaper"] = "make_cheaper"
    day: DayReference | None = None
    keeps_sights: bool = False
    meal: Meal | None = None
    """Changes only this meal."""


class MoveIndoors(PlannerInput):
    kind: Literal["move_indoors"] = "move_indoors"
    day: DayReference | None = None


class RedoDay(PlannerInput):
    kind: Literal["redo_day"] = "redo_day"
    day: DayReference | None = None
    interests: Labels = Field(default_factory=list)


class MoveDates(PlannerInput):
    kind: Literal["move_dates"] = "move_dates"
    start_date: date


class AddPreferences(PlannerInput):
    """Adds conditions, as in "no churches" or "we're vegan", and replaces what breaks them."""

    kind: Literal["add_preferences"] = "add_preferences"
    exclusions: Labels = Field(default_factory=list)
    diets: Labels = Field(default_factory=list)
    budget: Budget | None = None
    has_children: bool = False
    has_limited_mobility: bool = False
    needs_wheelchair_access: bool = False


class ChangeLogistics(PlannerInput):
    """Sets the trip's times, hotel and party size. A field that is None stays as it is."""

    kind: Literal["change_logistics"] = "change_logistics"
    arrival_time: time | None = None
    departure_time: time | None = None
    earliest_start_time: time | None = None
    latest_end_time: time | None = None
    hotel_name: PlaceName | None = None
    party_size: PartySize | None = None


StopRevision = SwapStop | RemoveStop | MoveStop | ResizeStop
Revision = Annotated[
    ChangePace
    | SwapStop
    | RemoveStop
    | AddPlace
    | MoveStop
    | ExchangeStops
    | ResizeStop
    | LimitStops
    | ClearTime
    | AddDays
    | RemoveDay
    | SwapDays
    | MakeCheaper
    | MoveIndoors
    | RedoDay
    | MoveDates
    | AddPreferences
    | ChangeLogistics,
    Field(discriminator="kind"),
]
