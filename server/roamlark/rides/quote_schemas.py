"""The input of `quote_ride`, and its answer when it cannot quote."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Literal

from pydantic import Field

from roamlark.core.geometry import Coordinates
from roamlark.core.schemas import RequestModel
from roamlark.places.cities import City
from roamlark.places.models import Place
from roamlark.places.schemas import PlaceId
from roamlark.rides.schemas import LocalTime, LocationText, PassengerCount

LocationField = Literal["pickup", "dropoff"]


class RideLocationKind(StrEnum):
    CURRENT_POSITION = "current_position"
    HOTEL = "hotel"
    AIRPORT = "airport"
    PLACE = "place"
    TEXT = "text"


class RideLocationInput(RequestModel):
    kind: RideLocationKind
    text: LocationText | None = Field(
        default=None, description="An airport's name or code, a place's name, or an address"
    )
    place_id: PlaceId | None = None
    is_uncertain: bool = Field(default=False, description="Use `text` only if it can be located")


class RideQuoteInput(RequestModel):
    pickup: RideLocationInput | None = Field(
        default=None, description="Defaults to the user's position or hotel"
    )
    dropoff: RideLocationInput | None = None
    pickup_at: LocalTime | None = Field(default=None, description="Local time, without an offset")
    arrive_by: LocalTime | None = None
    flight_at: LocalTime | None = None
    margin_minutes: int | None = None
    """The time to spare before `arrive_by` or a departure, or after a landing."""
    passenger_count: PassengerCount = 1


@dataclass(frozen=True)
class RideContext:
    city: City
    position: Coordinates | None = None
    hotel: Place | None = None


class RideProblem(StrEnum):
    MISSING_LOCATION = "missing_location"
    AMBIGUOUS_AIRPORT = "ambiguous_airport"
    NO_AIRPORT = "no_airport"
    SAME_LOCATION = "same_location"
    TOO_FAR_TO_DRIVE = "too_far_to_drive"
    PICKUP_IN_PAST = "pickup_in_past"
    PICKUP_TOO_FAR_AHEAD = "pickup_too_far_ahead"


@dataclass(frozen=True)
class RideQuestion:
    problem: RideProblem
    field: LocationField | Literal["time"]
    options: list[str]
    """Location names. Each resolves when it is sent back as `RideLocationInput.text`."""
