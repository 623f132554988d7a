"""Types that all tools share. A tool's result is everything that a provider learns from it."""

from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, Field

MAX_ROUND_COUNT = 6
"""The rounds of tool calls that a provider may use in one turn."""

NameText = Annotated[str, Field(min_length=1, max_length=250)]


class ProblemCode(StrEnum):
    CITY_REQUIRED = "city_required"
    POSITION_UNKNOWN = "position_unknown"
    LOCATION_NOT_FOUND = "location_not_found"
    LOCATION_NOT_COVERED = "location_not_covered"
    LOCATION_IN_OTHER_CITY = "location_in_other_city"
    COUNTRY_HAS_SEVERAL_CITIES = "country_has_several_cities"
    AIRPORT_REQUIRED = "airport_required"
    PLACE_NOT_FOUND = "place_not_found"
    TIME_REQUIRED = "time_required"
    TIME_IN_PAST = "time_in_past"
    TOO_FAR_AHEAD = "too_far_ahead"
    PICKUP_REQUIRED = "pickup_required"
    DROPOFF_REQUIRED = "dropoff_required"
    PICKUP_AIRPORT_REQUIRED = "pickup_airport_required"
    DROPOFF_AIRPORT_REQUIRED = "dropoff_airport_required"
    PICKUP_EQUALS_DROPOFF = "pickup_equals_dropoff"
    PICKUP_IN_PAST = "pickup_in_past"
    TOO_FAR_TO_DRIVE = "too_far_to_drive"
    DESTINATION_REQUIRED = "destination_required"
    COUNTRY_REQUIRED = "country_required"
    ESIM_STORE_UNAVAILABLE = "esim_store_unavailable"
    NO_TRIP_TO_REVISE = "no_trip_to_revise"
    NO_TRIP_ON_DATE = "no_trip_on_date"


class Problem(BaseModel):
    """Something that the user must settle before the tool can answer."""

    problem: ProblemCode
    subject: str = ""
    options: list[str] = Field(default_factory=list)
    """Answers that the user can send as they are."""


class ToolProblemError(Exception):
    def __init__(
        self, code: ProblemCode, *, subject: str = "", options: list[str] | None = None
    ) -> None:
        super().__init__(code)
        self.problem = Problem(problem=code, subject=subject, options=options or [])
