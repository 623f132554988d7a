"""What a message stores of its cards: ids only, so that a card always shows current rows."""

import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter


class PlacesReference(BaseModel):
    type: Literal["places"] = "places"
    place_ids: list[str]
    distances_meters: dict[str, int]
    """From the user at the time of the message. The position itself is never stored."""
    visit_at: dt.datetime | None = None
    party_size: int | None = None
    is_table_request: bool = False


class RideReference(BaseModel):
    type: Literal["ride"] = "ride"
    ride_id: UUID


class TripReference(BaseModel):
    type: Literal["trip"] = "trip"
    draft_id: UUID


class EsimReference(BaseModel):
    type: Literal["esim"] = "esim"
    package_ids: list[str]


class PlanItemsReference(BaseModel):
    type: Literal["plan_items"] = "plan_items"
    date: dt.date


CardReference = Annotated[
    PlacesReference | RideReference | TripReference | EsimReference | PlanItemsReference,
    Field(discriminator="type"),
]

parse_card_references = TypeAdapter(list[CardReference]).validate_python
