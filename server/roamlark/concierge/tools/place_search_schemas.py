import datetime as dt
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field

from roamlark.concierge.tools.base import NameText
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.schedule import Schedule
from roamlark.core.schemas import RequestModel
from roamlark.places.categories import Category
from roamlark.places.schemas import PlaceId
from roamlark.places.search import PlaceSort
from roamlark.places.tags import TAGS
from roamlark.trip_planner.requests import PartySize

MAX_EXCLUDED_PLACE_COUNT = 100


def require_known_tag(tag: str) -> str:
    if tag not in TAGS:
        raise ValueError("must be one of the values in the description of `tags`")
    return tag


Tags = Annotated[list[Annotated[str, AfterValidator(require_known_tag)]], Field(max_length=150)]
Categories = Annotated[list[Category], Field(max_length=len(Category))]
PriceLevel = Annotated[int, Field(ge=0, le=4, description="0 is free entry, 4 the most expensive")]


class Visit(RequestModel):
    location: Location = Field(default_factory=Location)
    schedule: Schedule = Field(default_factory=Schedule)
    party_size: PartySize | None = None
    is_table_request: bool = False


class PlaceSearch(Visit):
    categories: Categories = Field(default_factory=list)
    tags: Tags = Field(
        default_factory=list,
        description=f"A place must have all of these. Values: {', '.join(sorted(TAGS))}",
    )
    any_tags: Tags = Field(default_factory=list, description="Alternatives, such as cuisines")
    excluded_tags: Tags = Field(default_factory=list)
    keyword: NameText | None = Field(default=None, description="A dish or brand that has no tag")
    min_price_level: PriceLevel | None = None
    max_price_level: PriceLevel | None = None
    is_indoor: bool | None = None
    sort: PlaceSort = PlaceSort.BEST
    excluded_place_ids: list[PlaceId] = Field(
        default_factory=list, max_length=MAX_EXCLUDED_PLACE_COUNT
    )


class Condition(StrEnum):
    """A part of a search that can be dropped, in the order of preference for dropping it."""

    KEYWORD = "keyword"
    AMBIENCE = "ambience"
    LOCATION = "location"
    INDOOR = "indoor"
    FEATURES = "features"
    PRICE = "price"
    ANY_TAGS = "any_tags"
    NEEDS = "diet_or_access"


class PlaceSearchResult(BaseModel):
    places: list[PlaceFacts]
    where: str
    requested_where: str
    local_now: dt.datetime
    visit_date: dt.date | None = None
    visit_at: dt.datetime | None = None
    unmet_conditions: list[Condition] = Field(default_factory=list)
    unresolved_location: str | None = None
    nearest_place_id: str | None = None
    """Of `places`, the nearest to the centre of the search, or else to the user."""
    has_more: bool = False
    is_position_known: bool = False
    is_user_away: bool = False
    """Whether the user is elsewhere, so that it does not matter what is open now."""
