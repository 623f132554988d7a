"""Builds the arguments of `plan_trip` for a change to a draft or a saved Plan."""

from roamlark.concierge.providers.rule_based.implied_revisions import (
    iterate_implied_revisions,
    read_logistics,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_replies import describe_unmet_trip_conditions
from roamlark.concierge.providers.rule_based.trips import (
    list_stays,
    refine_trip_query,
)
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply, join_sentences
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.plan_items import PlanItemQuery
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trips import MAX_REVISION_COUNT, TripQuery
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import Category
from roamlark.trip_planner.revisions import (
    AddDays,
    AddPlace,
    ChangeLogistics,
    ChangePace,
    MakeCheaper,
    MoveDates,
    MoveIndoors,
    RedoDay,
    RemoveStop,
    Revision,
    SwapStop,
)

NON_TRIP_INTENTS = (Intent.BOOK_TABLE, Intent.FIND_ESIM, Intent.SHOW_PLAN)


def build_revision(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> TripQuery | None:
    if state.is_trip_topic and request.utterance.contains("undo_request"):
        return TripQuery(is_undo=True)
    revisions = _list_revisions(request, state)
    if not revisions or _is_other_request(request, intent, revisions[0]):
        return None
    added_stays = list_stays(request) if isinstance(revisions[0], AddDays) else []
    return TripQuery(
        revisions=[_set_default_day(item, state) for item in revisions[:MAX_REVISION_COUNT]],
        stays=[stay for stay in added_stays if is_destination(stay.destination)],
        is_for_saved_plan=_is_for_saved_plan(request, state),
    )


def ask_for_party_size(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    """Answer "my sister is joining us", which changes the party without giving its size."""
    has_number = any(map(str.isdigit, request.utterance.normalized))
    if intent or has_number or not (state.outline and request.utterance.contains("party_change")):
        return None
    size = state.outline.party_size or 1
    suggestions = [f"We’re {other} now" for other in (size - 1, size + 1, size + 2) if other > 1]
    return Reply(get_fixed_reply("party_size_required").text, suggestions)


def refuse_unsupported_revision(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    """Answer a message about the draft whose only conditions are ones that the planner lacks."""
    note = describe_unmet_trip_conditions(request)
    if not (note and state.follows_trip_answer) or intent not in (None, Intent.FIND_PLACES):
        return None
    is_search = _asks_about_places(request) and not request.utterance.contains("meal_deadline")
    if is_search or refine_trip_query(request, state):
        return None
    return Reply(join_sentences(note, get_fixed_reply("trip_unchanged").text))


def _list_revisions(request: ParsedRequest, state: DialogueState) -> list[Revision]:
    """The further the conversation has moved from the trip, the more explicit a change must be."""
    if isinstance(state.last_query, TripQuery) and state.follows_trip_answer:
        return [*request.revisions, *iterate_implied_revisions(request, state)]
    is_explicit = request.utterance.contains("explicit_revision")
    # After "what's on tomorrow?", "what about Friday?" is another question and moves no dates.
    revisions = [
        item for item in request.revisions if is_explicit or not isinstance(item, MoveDates)
    ]
    if state.is_trip_topic and not _asks_about_listed_place(request):
        return [*revisions, *iterate_implied_revisions(request, state)]
    is_follow_up = isinstance(state.last_query, PlanItemQuery)
    if revisions and (is_explicit or is_follow_up or _resumes_trip(request, state)):
        return revisions
    logistics = read_logistics(request, state)
    return [logistics] if logistics != ChangeLogistics() and _allows_logistics(state) else []


def _set_default_day(revision: Revision, state: DialogueState) -> Revision:
    """After "what's on Sunday?", "slower" and "swap lunch" are about Sunday."""
    day = {"day": state.discussed_date}
    match revision:
        case SwapStop(stop=stop) | RemoveStop(stop=stop) if not (stop.day or stop.name):
            return revision.model_copy(update={"stop": stop.model_copy(update=day)})
        case AddPlace() | ChangePace() | MakeCheaper() | MoveIndoors() | RedoDay():
            return revision if revision.day else revision.model_copy(update=day)
    return revision


def _is_for_saved_plan(request: ParsedRequest, state: DialogueState) -> bool:
    if request.utterance.contains("saved_plan") or isinstance(state.last_query, PlanItemQuery):
        return True
    outline, mention = state.outline, request.timing.date
    if state.follows_trip_answer or mention is None:
        return False
    return outline is None or outline.is_saved or mention.start not in outline.city_names_by_date


def _allows_logistics(state: DialogueState) -> bool:
    """After a ride or a table, "we land at 6" or "not before 8" changes that and not the trip."""
    query = state.last_query
    is_table = isinstance(query, Visit) and query.is_table_request
    return bool(state.outline) and not (is_table or isinstance(query, RideQuery) or state.problem)


def _asks_about_listed_place(request: ParsedRequest) -> bool:
    place, utterance = request.place, request.utterance
    is_question = place.topic or (utterance.contains("feature_question") and not place.refinement)
    is_reference = place.reference.is_pronoun or place.reference.position
    return bool(is_question and is_reference) and not utterance.contains("revision_verb")


def _names_kind_of_place(request: ParsedRequest) -> bool:
    place = request.place
    # "Back at the hotel by 6" is no search for hotels.
    kinds = [term for term in place.list_kinds() if Category.HOTEL not in term.categories]
    return bool(kinds or place.list_terms(TermKind.FOOD, TermKind.DISH))


def _asks_about_places(request: ParsedRequest) -> bool:
    place = request.place
    return (
        any([_names_kind_of_place(request), place.topic, place.compared_names])
        or any([place.location.is_stated, place.location.wants_nearest])
        or request.utterance.contains_any("place_request", "place_noun", "off_topic")
    )


def _resumes_trip(request: ParsedRequest, state: DialogueState) -> bool:
    """After another topic, "add Lello" is about the trip, but "add outdoor seating" is not."""
    place, revision = request.place, request.revisions[0]
    has_filter = place.list_terms(TermKind.FEATURE, TermKind.FOOD) and not place.list_kinds()
    is_refinement = request.party_size or has_filter
    is_about_day = isinstance(revision, ChangePace | AddPlace) and revision.day is not None
    is_command = request.utterance.contains_any("stop_command", "revision_swap_days")
    return bool(state.outline) and (is_command or is_about_day) and not is_refinement


def _is_other_request(request: ParsedRequest, intent: Intent | None, revision: Revision) -> bool:
    utterance = request.utterance
    if utterance.contains("off_topic"):
        return True
    has_verb = utterance.contains("revision_verb")
    if intent == Intent.PLAN_TRIP:
        is_new_trip = bool(request.trip.day_count) or not has_verb
        return is_new_trip and not isinstance(revision, AddDays)
    if isinstance(revision, ChangeLogistics):
        is_search = intent == Intent.FIND_PLACES and _names_kind_of_place(request)
        is_other_intent = is_search or intent in NON_TRIP_INTENTS
        return is_other_intent or utterance.contains_any("ride_request", "table_request", "meal")
    if intent == Intent.FIND_PLACES:
        location = request.place.location
        return (location.is_stated or location.wants_nearest) and not (
            has_verb or request.trip.must_see_names
        )
    return intent is not None
