"""What a traveller asks of a new trip."""

from datetime import date, time
from enum import StrEnum
from typing import Annotated

from pydantic import ConfigDict, Field

from roamlark.core.schemas import RequestModel
from roamlark.trip_planner.minutes import (
    MINUTES_PER_DAY,
    STEP_MINUTES,
    Span,
    convert_to_minute,
    round_up,
)

LAST_MINUTE_TIME = time(23, 59)
MAX_TRIP_DAY_COUNT = 30
MAX_LABEL_COUNT = 40
MAX_PARTY_SIZE = 50
MAX_PLACE_NAME_LENGTH = 120

DayCount = Annotated[int, Field(ge=1, le=MAX_TRIP_DAY_COUNT)]
PartySize = Annotated[int, Field(ge=1, le=MAX_PARTY_SIZE)]
PlaceName = Annotated[str, Field(min_length=1, max_length=MAX_PLACE_NAME_LENGTH)]
Label = Annotated[
    str,
    Field(min_length=1, max_length=40, description="A category or tag, such as museum or seafood"),
]
Labels = Annotated[list[Label], Field(max_length=MAX_LABEL_COUNT)]


class Pace(StrEnum):
    RELAXED = "relaxed"
    BALANCED = "balanced"
    PACKED = "packed"


class Budget(StrEnum):
    CHEAP = "cheap"
    MODERATE = "moderate"
    LUXURY = "luxury"


class Meal(StrEnum):
    LUNCH = "lunch"
    DINNER = "dinner"


class PlannerInput(RequestModel):
    """Its docstrings are the descriptions in the JSON Schema that an AI provider reads."""

    model_config = ConfigDict(use_attribute_docstrings=True)


class TimeRange(PlannerInput):
    """Local times of one day. An `end` before `start` means midnight."""

    start: time = time.min
    end: time = LAST_MINUTE_TIME

    @property
    def span(self) -> Span:
        start, end = (round_up(convert_to_minute(value)) for value in (self.start, self.end))
        latest_start = MINUTES_PER_DAY - STEP_MINUTES
        return Span(min(start, latest_start), end if start <= end else MINUTES_PER_DAY)


class TripPreferences(PlannerInput):
    interests: Labels = Field(default_factory=list)
    exclusions: Labels = Field(default_factory=list)
    diets: Labels = Field(default_factory=list)
    budget: Budget | None = None
    pace: Pace = Pace.BALANCED
    party_size: PartySize | None = None
    """The default for later rides and tables. It does not affect the days."""
    has_children: bool = False
    has_limited_mobility: bool = False
    needs_wheelchair_access: bool = False
    earliest_start_time: time | None = None
    """The start of every day, as in "nothing before 10"."""
    latest_end_time: time | None = None
    """The end of every day, as in "back by 6". It includes the way to the hotel."""
    free_time: TimeRange | None = None
    """The hours of every day that stay free of stops."""


class CityStay(RequestModel):
    city_id: int
    day_count: DayCount | None = None


class TripRequest(RequestModel):
    stays: Annotated[list[CityStay], Field(min_length=1, max_length=10)]
    start_date: date
    day_count: DayCount | None = None
    """The total, shared among the stays that have no `day_count` of their own."""
    preferences: TripPreferences = Field(default_factory=TripPreferences)
    must_see_names: Annotated[list[PlaceName], Field(max_length=20)] = Field(default_factory=list)
    avoided_names: Annotated[list[PlaceName], Field(max_length=20)] = Field(default_factory=list)
    arrival_time: time | None = None
    """When the flight or train arrives on the first day, in local time."""
    departure_time: time | None = None
    """When the flight or train leaves on the last day, in local time."""
    hotel_name: PlaceName | None = None
