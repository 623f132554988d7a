import datetime as dt
from dataclasses import replace
from itertools import groupby
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.card_references import TripReference
from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools import destinations
from roamlark.concierge.tools.base import NameText, ProblemCode, ToolProblemError
from roamlark.concierge.tools.schedule import DayInput, resolve_future_day
from roamlark.core.geometry import compute_distance_meters
from roamlark.core.masking import mask_text
from roamlark.core.schemas import RequestModel
from roamlark.places.cities import City, get_city
from roamlark.plans.agenda import find_current_stay
from roamlark.trip_planner import service as planner
from roamlark.trip_planner.requests import (
    MAX_TRIP_DAY_COUNT,
    CityStay,
    DayCount,
    PlaceName,
    TripPreferences,
    TripRequest,
)
from roamlark.trip_planner.revisions import AddDays, Revision
from roamlark.trip_planner.service import TripResult

MAX_STAY_COUNT = 10
MAX_REVISION_COUNT = 6
MAX_MUST_SEE_COUNT = 20
MAX_CITIES_PER_COUNTRY = 3
MIN_DAYS_PER_CITY = 3
MIN_CITY_SEPARATION_METERS = 40_000


class Stay(RequestModel):
    destination: NameText = Field(description="A city or a country")
    day_count: DayCount | None = None


class TripQuery(RequestModel):
    stays: Annotated[list[Stay], Field(max_length=MAX_STAY_COUNT)] = Field(default_factory=list)
    start_date: DayInput = "tomorrow"
    day_count: DayCount | None = None
    preferences: TripPreferences = Field(default_factory=TripPreferences)
    must_see_names: list[PlaceName] = Field(default_factory=list, max_length=MAX_MUST_SEE_COUNT)
    avoided_names: list[PlaceName] = Field(
        default_factory=list, max_length=MAX_MUST_SEE_COUNT, description="Places to leave out"
    )
    arrival_time: dt.time | None = None
    departure_time: dt.time | None = None
    hotel_name: PlaceName | None = None
    revisions: list[Revision] = Field(
        default_factory=list,
        max_length=MAX_REVISION_COUNT,
        description="Changes to the latest draft. With add_days, `stays` can name another city.",
    )
    is_for_saved_plan: bool = Field(
        default=False, description="Apply `revisions` to the user's current Plan, not to a draft"
    )
    is_undo: bool = Field(
        default=False, description="Take back the last revision, before any `revisions`"
    )

    @property
    def is_new_trip(self) -> bool:
        return not (self.revisions or self.is_undo)


class TripOutcome(BaseModel):
    day_count: int | None = None
    start_date: dt.date | None = None
    """Like `day_count`, None if there is no new draft."""
    stays: list[Stay] = Field(default_factory=list)
    preferences: TripPreferences = Field(default_factory=TripPreferences)
    place_names_by_id: dict[str, str] = Field(default_factory=dict)
    """The place that the last revision added or moved."""
    summary: str
    notes: list[str] = Field(default_factory=list)
    suggestions: list[str] = Field(default_factory=list)


async def plan_trip(db: AsyncSession, context: TurnContext, query: TripQuery) -> TripOutcome:
    """Draft a day-by-day trip, or revise one. The user saves or applies it by tapping the card."""
    if query.is_undo and query.revisions:
        result = await _replace_last_revision(db, context, query)
    elif query.is_undo:
        result = await _undo_revision(db, context)
    elif query.revisions:
        result = await _revise_trip(db, context, query)
    else:
        result = await _create_trip(db, context, query)
    # The planner's sentences can quote a Plan's title or notes.
    outcome = TripOutcome(
        summary=mask_text(result.summary),
        notes=list(map(mask_text, result.notes)),
        suggestions=list(map(mask_text, result.suggestions)),
    )
    if place := result.subject:
        outcome.place_names_by_id = {place.id: place.name}
    if draft := result.draft:
        # A second revision in one message supersedes the card of the first.
        context.cards = [card for card in context.cards if not isinstance(card, TripReference)]
        context.draft_id = draft.id
        context.cards.append(TripReference(draft_id=draft.id))
        outcome.day_count, outcome.start_date = len(draft.days), draft.start_date
        outcome.preferences = result.preferences
        outcome.stays = [
            Stay(destination=city_name, day_count=min(len(list(days)), MAX_TRIP_DAY_COUNT))
            for city_name, days in groupby(draft.days, key=lambda day: day.city_name)
        ][:MAX_STAY_COUNT]
    return outcome


async def _create_trip(db: AsyncSession, context: TurnContext, query: TripQuery) -> TripResult:
    stays = await _resolve_stays(db, context, query)
    city = context.discussed_city = get_city(stays[0].city_id)
    local_now = context.now.astimezone(ZoneInfo(city.time_zone))
    request = TripRequest(
        stays=stays[:MAX_STAY_COUNT],
        start_date=resolve_future_day(query.start_date, local_now),
        day_count=query.day_count,
        preferences=query.preferences,
        must_see_names=query.must_see_names,
        avoided_names=query.avoided_names,
        arrival_time=query.arrival_time,
        departure_time=query.departure_time,
        hotel_name=query.hotel_name,
    )
    return await planner.plan_trip(db, context.runtime, user_id=context.user.id, request=request)


async def _resolve_stays(
    db: AsyncSession, context: TurnContext, query: TripQuery
) -> list[CityStay]:
    if not query.stays:
        # "Plan two days" is about the default city; "plan a trip" could go anywhere.
        if context.default_city is None or query.day_count is None:
            raise await destinations.ask_for_city(db, ProblemCode.DESTINATION_REQUIRED)
        await destinations.require_coverage(db, context.default_city)
        return [CityStay(city_id=context.default_city.id)]

    stays = []
    for stay in query.stays:
        cities = await destinations.resolve_cities(db, stay.destination)
        day_count = stay.day_count or (query.day_count or 0) // len(query.stays)
        if len({city.country_code for city in cities}) > 1:
            raise destinations.build_city_choice(stay.destination, cities)
        cities = _choose_cities(cities, day_count)
        for city in cities:
            await destinations.require_coverage(db, city)
            own_day_count = stay.day_count if len(cities) == 1 else None
            stays.append(CityStay(city_id=city.id, day_count=own_day_count))
    return stays


def _choose_cities(cities: list[City], day_count: int) -> list[City]:
    """Choose as many of a country's cities as `day_count` has room for, skipping suburbs."""
    max_count = min(max(1, day_count // MIN_DAYS_PER_CITY), MAX_CITIES_PER_COUNTRY)
    chosen_cities: list[City] = []
    for city in cities:
        distances = (compute_distance_meters(city, other) for other in chosen_cities)
        is_separate = all(distance > MIN_CITY_SEPARATION_METERS for distance in distances)
        if len(chosen_cities) < max_count and is_separate:
            chosen_cities.append(city)
    return chosen_cities


async def _revise_trip(db: AsyncSession, context: TurnContext, query: TripQuery) -> TripResult:
    runtime, user_id, draft_id = context.runtime, context.user.id, context.draft_id
    revisions = await _resolve_added_cities(db, query)
    prefers_plan = query.is_for_saved_plan or draft_id is None
    if prefers_plan and (stay := await find_current_stay(db, runtime, user_id=user_id)):
        return await planner.revise_plan(
            db, runtime, user_id=user_id, plan_id=stay.plan.id, revisions=revisions
        )
    if draft_id is None:
        raise ToolProblemError(ProblemCode.NO_TRIP_TO_REVISE, options=["Plan a trip"])
    return await planner.revise_draft(
        db, runtime, user_id=user_id, draft_id=draft_id, revisions=revisions
    )


async def _undo_revision(db: AsyncSession, context: TurnContext) -> TripResult:
    if context.draft_id is None:
        raise ToolProblemError(ProblemCode.NO_TRIP_TO_REVISE, options=["Plan a trip"])
    return await planner.undo_revision(
        db, context.runtime, user_id=context.user.id, draft_id=context.draft_id
    )


async def _replace_last_revision(
    db: AsyncSession, context: TurnContext, query: TripQuery
) -> TripResult:
    """Undo, then revise. If `query.revisions` are refused, return the restored draft."""
    restored = await _undo_revision(db, context)
    if restored.draft:
        context.draft_id = restored.draft.id
    result = await _revise_trip(db, context, query)
    if restored.draft and result.draft is None:
        return replace(restored, notes=[result.summary], suggestions=result.suggestions)
    return result


async def _resolve_added_cities(db: AsyncSession, query: TripQuery) -> list[Revision]:
    """Give each `AddDays` the city of the next of `query.stays`. A provider knows no ids."""
    stays = iter(query.stays)
    revisions = []
    for revision in query.revisions:
        if isinstance(revision, AddDays):
            stay = next(stays, None)
            city = await destinations.resolve_city(db, stay.destination) if stay else None
            revision = AddDays(day_count=revision.day_count, city_id=city.id if city else None)
        revisions.append(revision)
    return revisions
