from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, NaiveDatetime, model_validator

from roamlark.core.geometry import Coordinates, Latitude, Longitude
from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.places.schemas import PlaceId
from roamlark.rides.fares import FareEstimate
from roamlark.rides.models import RideStatus

MAX_LOCATION_TEXT_LENGTH = 200
MAX_PASSENGER_COUNT = 16


def require_supported_year(time: datetime) -> datetime:
    # Time zone arithmetic overflows near the limits of `datetime`.
    if not 2000 <= time.year <= 2999:
        raise ValueError(f"year={time.year} is outside 2000 to 2999")
    return time


LocalTime = Annotated[NaiveDatetime, AfterValidator(require_supported_year)]
LocationText = Annotated[str, Field(min_length=1, max_length=MAX_LOCATION_TEXT_LENGTH)]
PassengerCount = Annotated[int, Field(ge=1, le=MAX_PASSENGER_COUNT)]


class RideLocation(RequestModel):
    """A pickup or drop-off. An address that the catalogue cannot locate has no coordinates."""

    name: LocationText
    address: LocationText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_coordinate_pair(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self

    @property
    def coordinates(self) -> Coordinates | None:
        return None if self.lat is None or self.lng is None else Coordinates(self.lat, self.lng)


class RideRead(ResponseModel):
    id: UUID
    status: RideStatus
    pickup: RideLocation
    dropoff: RideLocation
    pickup_at: datetime
    arrival_at: datetime | None
    duration_minutes: int | None
    passenger_count: int
    estimate: FareEstimate | None
    provider_name: str | None
    """Who has the booking, or for a draft the configured provider."""
    handoff_url: str | None
    """The provider's link or the driver's `tel:` address. Null unless the ride is booked."""
    driver_phone: str | None
    external_ref: str | None
    provider_note: str | None
    is_declined: bool


class RideUpdate(RequestModel):
    pickup: RideLocation
    dropoff: RideLocation
    pickup_at: LocalTime
    passenger_count: PassengerCount


class RideBookingCreate(RequestModel):
    driver_id: PlaceId | None = None
    """A catalogue driver to call. Without one, the ride goes to the configured provider."""


class RideLocationOption(ResponseModel):
    kind: Literal["hotel", "airport", "place"]
    location: RideLocation


class RideDriverRead(ResponseModel):
    id: str
    name: str
    phone: str
    is_open: bool
    """Whether the listed hours include the pickup time. False if no hours are listed."""


class RideReply(RequestModel):
    """The body of the provider's callback."""

    reference: UUID
    status: Literal["confirmed", "declined"]
    external_ref: Annotated[str, Field(max_length=64)] | None = None
    note: Annotated[str, Field(max_length=200)] | None = None


class RideReplyResult(ResponseModel):
    status: RideStatus
