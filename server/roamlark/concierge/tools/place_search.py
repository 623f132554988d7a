from datetime import timedelta
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.base import ProblemCode, ToolProblemError
from roamlark.concierge.tools.destinations import require_coverage
from roamlark.concierge.tools.locations import resolve_scope
from roamlark.concierge.tools.place_facts import (
    add_places_card,
    build_place_facts,
    get_visit_duration,
    get_visit_state,
)
from roamlark.concierge.tools.place_matches import RESULT_COUNT, find_best_matches
from roamlark.concierge.tools.place_search_schemas import Condition, PlaceSearch, PlaceSearchResult
from roamlark.concierge.tools.plan_defaults import (
    add_arrival_date,
    find_arrival_date,
    select_trip_day,
)
from roamlark.concierge.tools.schedule import Moment, resolve_schedule
from roamlark.concierge.tools.scopes import Scope, build_city_scope, get_local_position
from roamlark.core.geometry import compute_distance_meters
from roamlark.places import search as catalogue
from roamlark.places.categories import Category
from roamlark.places.cities import City
from roamlark.places.hours import OpenState
from roamlark.places.models import Place

TABLE_TIMES = ("13:00", "19:00", "20:00", "21:00")
IMMEDIATE_CATEGORIES = frozenset([Category.RESTAURANT, Category.CAFE, Category.PHARMACY])


async def search_places(
    db: AsyncSession, context: TurnContext, search: PlaceSearch
) -> PlaceSearchResult:
    """Find places or tables by category, cuisine, price and opening time."""
    select_trip_day(context, search.schedule.date)
    scope = await resolve_scope(db, context, search.location)
    local_now = context.now.astimezone(ZoneInfo(scope.city.time_zone))
    schedule = search.schedule
    if schedule.get_clock_time():
        schedule = add_arrival_date(context, schedule, scope.city)
    moment = resolve_schedule(schedule, local_now)
    if search.is_table_request and moment.start is None:
        await require_coverage(db, scope.city)
        context.discussed_city = scope.city
        raise _ask_for_table_time(moment, f"{local_now:%H:%M}", moment.date == local_now.date())

    is_immediate = moment.date is None and _is_immediate_need(search, scope, context)
    ranking_moment = Moment(local_now.date(), local_now) if is_immediate else moment
    places, dropped_conditions = await find_best_matches(db, search, scope, ranking_moment)
    if is_immediate and (dropped_conditions or len(places) < RESULT_COUNT):
        places, dropped_conditions = await find_best_matches(db, search, scope, moment)
    if not places:
        await require_coverage(db, scope.city)
    context.discussed_city = scope.city

    duration = get_visit_duration(search.is_table_request)
    shown_places = places[:RESULT_COUNT]
    if search.sort == catalogue.PlaceSort.BEST:
        shown_places.sort(key=lambda place: _get_display_order(place, ranking_moment, duration))
    if shown_places:
        add_places_card(
            context,
            shown_places,
            moment,
            party_size=search.party_size,
            is_table_request=search.is_table_request,
        )
    is_widened = Condition.LOCATION in dropped_conditions
    if is_widened and not scope.is_requested:
        dropped_conditions.remove(Condition.LOCATION)
    return PlaceSearchResult(
        places=[build_place_facts(place, moment, duration, context.now) for place in shown_places],
        where=(build_city_scope(scope.city) if is_widened else scope).label,
        requested_where=scope.label,
        local_now=local_now,
        visit_date=moment.date,
        visit_at=moment.start,
        unmet_conditions=dropped_conditions,
        unresolved_location=scope.unresolved_name,
        nearest_place_id=_find_nearest_place_id(shown_places, scope, context),
        has_more=len(places) > RESULT_COUNT,
        is_user_away=_is_user_away(context, scope.city),
        is_position_known=context.position is not None,
    )


def _is_user_away(context: TurnContext, city: City) -> bool:
    if context.position:
        return get_local_position(context, city) is None
    return find_arrival_date(context, city) is not None


def _find_nearest_place_id(places: list[Place], scope: Scope, context: TurnContext) -> str | None:
    center = scope.center or get_local_position(context, scope.city)
    if center is None or not places:
        return None
    return min(places, key=lambda place: compute_distance_meters(center, place)).id


def _is_immediate_need(search: PlaceSearch, scope: Scope, context: TurnContext) -> bool:
    """Whether open places should come first although the request states no time."""
    is_near_user = context.position is not None and scope.center == context.position
    return is_near_user and not IMMEDIATE_CATEGORIES.isdisjoint(search.categories[:1])


def _ask_for_table_time(moment: Moment, current_time: str, is_today: bool) -> ToolProblemError:
    if moment.date and not is_today:
        options = [f"At {time}" for time in TABLE_TIMES]
    else:
        later_times = [time for time in TABLE_TIMES if time > current_time]
        options = ["Now", *(f"Today at {time}" for time in later_times[:3]), "Tomorrow at 20:00"]
    return ToolProblemError(ProblemCode.TIME_REQUIRED, options=options)


def _get_display_order(place: Place, moment: Moment, duration: timedelta) -> tuple[int, ...]:
    state = get_visit_state(place, moment, duration)
    level = place.effective_price_level
    return state == OpenState.CLOSED, state == OpenState.UNKNOWN, level is None, level or 0
