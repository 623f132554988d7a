"""Builds the arguments of `plan_trip` for a new trip or a revision."""

import datetime as dt

from roamlark.concierge.providers.rule_based.schedules import build_day_input
from roamlark.concierge.providers.rule_based.searches import read_city_answer
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.plan_items import PlanItemQuery
from roamlark.concierge.tools.schedule import DayInput
from roamlark.concierge.tools.trips import (
    MAX_MUST_SEE_COUNT,
    MAX_REVISION_COUNT,
    MAX_STAY_COUNT,
    Stay,
    TripQuery,
)
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.quantities import Price
from roamlark.concierge.understanding.request import GENERAL_SIGHTS_LABEL, ParsedRequest
from roamlark.concierge.understanding.revisions import get_label
from roamlark.concierge.understanding.times import TimeRole
from roamlark.concierge.understanding.vocabulary.terms import DIET_TAGS
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, Budget, TripPreferences
from roamlark.trip_planner.revisions import AddDays, AddPreferences, MoveDates, Revision

BUDGETS: dict[Price | None, Budget] = {
    Price.FREE: Budget.CHEAP,
    Price.CHEAP: Budget.CHEAP,
    Price.MODERATE: Budget.MODERATE,
    Price.EXPENSIVE: Budget.LUXURY,
}
# These words describe the travellers or their logistics, not what they want to visit.
NON_INTEREST_LABELS = {"family_friendly", "wheelchair", "outdoor_seating", "hotel", "station"}
MAX_LABEL_COUNT = 40


def build_trip_query(request: ParsedRequest, state: DialogueState) -> TripQuery | Reply:
    is_answer = state.problem is not None and state.last_query is state.trip
    return _apply_request(state.trip if is_answer and state.trip else TripQuery(), request, state)


def refine_trip_query(request: ParsedRequest, state: DialogueState) -> TripQuery | Reply | None:
    """Plan the last trip again with a missing or changed detail."""
    if state.trip is None:
        return None
    if state.is_awaiting_city and (city := read_city_answer(request)):
        if len(request.trip.destinations) > 1:
            return _apply_request(state.trip, request, state)
        return state.trip.model_copy(update={"stays": [Stay(destination=city)]})
    trip = request.trip
    has_change = request.timing.date or request.timing.times or request.place.whereabouts.area
    is_plain_change = (
        bool(has_change or _read_day_count(request)) and not request.place.unparsed_words
    )
    return (
        _apply_request(state.trip, request, state) if is_plain_change or trip.hotel_name else None
    )


def build_revision(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> TripQuery | None:
    utterance = request.utterance
    is_about_draft = isinstance(state.last_query, TripQuery) and state.problem is None
    is_about_trip = is_about_draft or isinstance(state.last_query, PlanItemQuery)
    revisions = request.revisions or (
        _read_implied_revisions(request, state) if is_about_draft else []
    )
    if not revisions or _is_other_request(request, intent, revisions):
        return None
    if isinstance(revisions[0], MoveDates) and not is_about_draft:
        is_about_trip = False
    if not (is_about_trip or utterance.contains("explicit_revision")):
        return None
    adds_days = isinstance(revisions[0], AddDays)
    return TripQuery(
        revisions=revisions[:MAX_REVISION_COUNT],
        stays=[
            stay for stay in _list_stays(request) if adds_days and is_destination(stay.destination)
        ],
        is_for_saved_plan=utterance.contains("saved_plan")
        or isinstance(state.last_query, PlanItemQuery)
        or (not is_about_draft and request.timing.date is not None),
    )


def _is_other_request(
    request: ParsedRequest, intent: Intent | None, revisions: list[Revision]
) -> bool:
    if request.utterance.contains("off_topic"):
        return True
    if intent == Intent.PLAN_TRIP:
        is_new_trip = bool(request.trip.day_count) or not request.utterance.contains(
            "revision_verb"
        )
        return is_new_trip and not isinstance(revisions[0], AddDays)
    if intent == Intent.FIND_PLACES:
        where = request.place.whereabouts
        is_located = where.is_stated or where.wants_nearest
        return is_located and not request.utterance.contains("revision_verb")
    return intent is not None


def _read_implied_revisions(request: ParsedRequest, state: DialogueState) -> list[Revision]:
    """Read "make it five days", "no churches" or "we're vegan" as changes to the draft."""
    if request.place.unparsed_words or request.place.whereabouts.is_stated:
        return []
    day_count = _read_day_count(request) or 0
    current_count = state.trip.day_count if state.trip else None
    if current_count and current_count < day_count <= MAX_TRIP_DAY_COUNT:
        return [AddDays(day_count=day_count - current_count)]
    preferences = _update_preferences(TripPreferences(), request)
    revision = AddPreferences(
        exclusions=preferences.exclusions,
        diets=preferences.diets,
        budget=preferences.budget,
        has_children=preferences.has_children,
    )
    return [] if revision == AddPreferences() or preferences.interests else [revision]


def _apply_request(
    base: TripQuery, request: ParsedRequest, state: DialogueState
) -> TripQuery | Reply:
    trip = request.trip
    day_count = _read_day_count(request)
    if day_count and day_count > MAX_TRIP_DAY_COUNT:
        return get_fixed_reply("trip_too_long", subject=str(MAX_TRIP_DAY_COUNT))
    unsplit_stays = [Stay(destination=stay.destination) for stay in base.stays]
    departure_time = _find_time(request, TimeRole.DEPARTURE) or _find_time(request, TimeRole.FLIGHT)
    return TripQuery(
        stays=_list_stays(request) or (unsplit_stays if day_count else base.stays),
        start_date=build_day_input(request.timing.date, state) or _get_start(base, request, state),
        day_count=day_count or base.day_count,
        preferences=_update_preferences(base.preferences, request),
        must_see_names=[*base.must_see_names, *trip.must_see_names][:MAX_MUST_SEE_COUNT],
        arrival_time=_find_time(request, TimeRole.ARRIVAL) or base.arrival_time,
        departure_time=departure_time or base.departure_time,
        hotel_name=trip.hotel_name or base.hotel_name,
    )


def _read_day_count(request: ParsedRequest) -> int | None:
    return request.day_count or request.bare_number


def _get_start(base: TripQuery, request: ParsedRequest, state: DialogueState) -> DayInput:
    """A weekend with no date is the next one that ends on a Sunday."""
    if not request.utterance.contains("weekend"):
        return base.start_date
    today = state.local_time.date()
    return today + dt.timedelta(days=(-(request.day_count or 2) - today.weekday() - 1) % 7 + 1)


def _list_stays(request: ParsedRequest) -> list[Stay]:
    return [
        Stay(
            destination=item.name,
            day_count=item.day_count and min(item.day_count, MAX_TRIP_DAY_COUNT),
        )
        for item in request.trip.destinations[:MAX_STAY_COUNT]
    ]


def _find_time(request: ParsedRequest, role: TimeRole) -> dt.time | None:
    mentions = (mention for mention in request.timing.times if mention.role == role)
    return next((mention.resolve(first_hour=7) for mention in mentions), None)


def _update_preferences(base: TripPreferences, request: ParsedRequest) -> TripPreferences:
    trip = request.trip
    interests, exclusions, diets = list(base.interests), list(base.exclusions), list(base.diets)
    for mention in trip.terms:
        label = get_label(mention.term)
        if not label or label in NON_INTEREST_LABELS or mention.term.label == GENERAL_SIGHTS_LABEL:
            continue
        labels = exclusions if mention.is_negated else diets if label in DIET_TAGS else interests
        label = "food" if label == Category.RESTAURANT else label
        if label not in labels and len(labels) < MAX_LABEL_COUNT:
            labels.append(label)
    return TripPreferences(
        interests=interests,
        exclusions=exclusions,
        diets=diets,
        budget=BUDGETS.get(request.place.price, base.budget),
        pace=trip.pace or base.pace,
        has_children=trip.has_children or base.has_children,
        has_limited_mobility=trip.has_limited_mobility or base.has_limited_mobility,
        earliest_start_time=_find_time(request, TimeRole.EARLIEST) or base.earliest_start_time,
    )
