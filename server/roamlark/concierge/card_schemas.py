import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from roamlark.core.schemas import ResponseModel
from roamlark.esims.schemas import EsimOfferRead
from roamlark.places.schemas import PlaceSummary
from roamlark.plans.models import ItemKind
from roamlark.rides.schemas import RideRead
from roamlark.trip_planner.schemas import TripDraftRead


class PlacesCard(ResponseModel):
    type: Literal["places"] = "places"
    places: list[PlaceSummary]
    visit_at: dt.datetime | None
    """The time that the hours describe. Null means now."""
    party_size: int | None
    is_table_request: bool


class RideCard(ResponseModel):
    type: Literal["ride"] = "ride"
    ride: RideRead


class TripCard(ResponseModel):
    type: Literal["trip"] = "trip"
    trip: TripDraftRead


class EsimCard(ResponseModel):
    type: Literal["esim"] = "esim"
    offers: list[EsimOfferRead]


class PlanCardItem(ResponseModel):
    id: UUID
    plan_id: UUID
    plan_title: str
    day: int
    kind: ItemKind
    title: str
    time: str | None
    place: PlaceSummary | None


class PlanItemsCard(ResponseModel):
    type: Literal["plan_items"] = "plan_items"
    date: dt.date
    items: list[PlanCardItem]


Card = Annotated[
    PlacesCard | RideCard | TripCard | EsimCard | PlanItemsCard, Field(discriminator="type")
]
