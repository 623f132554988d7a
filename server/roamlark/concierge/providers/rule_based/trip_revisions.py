"""Builds the arguments of `plan_trip` for a change to a draft or a saved Plan."""

from collections.abc import Iterator

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_preferences import (
    find_trip_time,
    update_preferences,
)
from roamlark.concierge.providers.rule_based.trip_replies import describe_unmet_trip_conditions
from roamlark.concierge.providers.rule_based.trips import (
    list_stays,
    read_day_count,
    refine_trip_query,
)
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply, join_sentences
from roamlark.concierge.tools.plan_items import PlanItemQuery
from roamlark.concierge.tools.trips import MAX_REVISION_COUNT, TripQuery
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import TimeRole
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import Category
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, TripPreferences
from roamlark.trip_planner.revisions import (
    AddDays,
    AddPlace,
    AddPreferences,
    ChangeLogistics,
    ChangePace,
    MoveDates,
    Revision,
)

MAX_UNPARSED_WORD_COUNT = 1


def build_revision(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> TripQuery | None:
    utterance = request.utterance
    is_about_draft = state.has_open_draft
    is_about_plan = isinstance(state.last_query, PlanItemQuery)
    revisions = request.revisions
    if is_about_draft:
        revisions = [*revisions, *_iterate_implied_revisions(request, state)]
    if not revisions or _is_other_request(request, intent, revisions[0]):
        return None
    # After "what's on tomorrow?", "what about Friday?" is another question and moves no dates.
    is_follow_up = is_about_draft or (is_about_plan and not isinstance(revisions[0], MoveDates))
    if not (
        is_follow_up or utterance.contains("explicit_revision") or _resumes_trip(request, state)
    ):
        return None
    added_stays = list_stays(request) if isinstance(revisions[0], AddDays) else []
    names_other_date = not is_about_draft and request.timing.date is not None
    return TripQuery(
        revisions=revisions[:MAX_REVISION_COUNT],
        stays=[stay for stay in added_stays if is_destination(stay.destination)],
        party_size=state.trip_party_size,
        is_for_saved_plan=utterance.contains("saved_plan") or is_about_plan or names_other_date,
    )


def refuse_unsupported_revision(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    """Answer a message about the draft whose only conditions are ones that the planner lacks."""
    notes = describe_unmet_trip_conditions(request)
    if not (notes and state.has_open_draft) or intent not in (None, Intent.FIND_PLACES):
        return None
    if _asks_about_places(request) or refine_trip_query(request, state):
        return None
    return Reply(join_sentences(*notes, get_fixed_reply("trip_unchanged").text))


def _asks_about_places(request: ParsedRequest) -> bool:
    place = request.place
    # "Back at the hotel by 6" is no search for hotels.
    kinds = [term for term in place.list_kinds() if Category.HOTEL not in term.categories]
    return (
        any([kinds, place.list_terms(TermKind.FOOD, TermKind.DISH), place.topic])
        or any([place.compared_names, place.location.is_stated, place.location.wants_nearest])
        or request.utterance.contains_any("place_request", "place_noun", "off_topic")
    )


def _resumes_trip(request: ParsedRequest, state: DialogueState) -> bool:
    """After another topic, "add Lello" is about the trip, but "add outdoor seating" is not."""
    is_refinement = request.party_size or request.place.list_terms(TermKind.FEATURE, TermKind.FOOD)
    return bool(state.trip) and request.utterance.contains("stop_command") and not is_refinement


def _is_other_request(request: ParsedRequest, intent: Intent | None, revision: Revision) -> bool:
    utterance = request.utterance
    if utterance.contains("off_topic"):
        return True
    has_verb = utterance.contains("revision_verb")
    if intent == Intent.PLAN_TRIP:
        is_new_trip = bool(request.trip.day_count) or not has_verb
        return is_new_trip and not isinstance(revision, AddDays)
    if isinstance(revision, ChangeLogistics):
        return utterance.contains_any("ride_request", "table_request", "meal")
    if intent == Intent.FIND_PLACES:
        location = request.place.location
        return (location.is_stated or location.wants_nearest) and not (
            has_verb or request.trip.must_see_names
        )
    return intent is not None


def _iterate_implied_revisions(request: ParsedRequest, state: DialogueState) -> Iterator[Revision]:
    """Read "we land at 3", "no churches" or "make it five days" as changes to the draft."""
    preferences = update_preferences(TripPreferences(), request)
    logistics = _read_logistics(request, preferences)
    if logistics != ChangeLogistics():
        yield logistics
    if not request.revisions:
        yield from (AddPlace(name=name) for name in request.trip.must_see_names)
    if _needs_less_walking(request):
        yield ChangePace(direction="slower")
    place = request.place
    if len(place.unparsed_words) > MAX_UNPARSED_WORD_COUNT or place.location.is_stated:
        return

    day_count = 0 if request.revisions else read_day_count(request) or 0
    current_count = state.trip.day_count if state.trip else None
    if current_count and current_count < day_count <= MAX_TRIP_DAY_COUNT:
        yield AddDays(day_count=day_count - current_count)
    conditions = AddPreferences(
        exclusions=preferences.exclusions,
        diets=preferences.diets,
        budget=preferences.budget,
        has_children=preferences.has_children,
    )
    # In "swap lunch for something vegan", the condition is that of one stop.
    is_about_stop = request.revisions and request.utterance.contains_any(
        "revision_verb", "continuation"
    )
    if conditions != AddPreferences() and not (preferences.interests or is_about_stop):
        yield conditions


def _needs_less_walking(request: ParsedRequest) -> bool:
    has_pace_change = any(isinstance(revision, ChangePace) for revision in request.revisions)
    is_about_access = request.utterance.contains("wheelchair_access")
    return request.trip.has_limited_mobility and not (has_pace_change or is_about_access)


def _read_logistics(request: ParsedRequest, preferences: TripPreferences) -> ChangeLogistics:
    # "My flight is at 9" asks for a ride, so `TimeRole.FLIGHT` counts only for a flight home.
    flight_roles = [TimeRole.FLIGHT] if request.utterance.contains("homeward") else []
    return ChangeLogistics(
        arrival_time=find_trip_time(request, TimeRole.ARRIVAL),
        departure_time=find_trip_time(request, TimeRole.DEPARTURE, *flight_roles),
        earliest_start_time=preferences.earliest_start_time,
        hotel_name=request.trip.hotel_name,
    )
