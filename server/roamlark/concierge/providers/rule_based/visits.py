"""Reads the location, time and party that searches and lookups share."""

from typing import Any

from roamlark.concierge.providers.rule_based.schedules import (
    changes_schedule,
    read_party_size,
    update_schedule,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.stop_references import (
    find_numbered_stop_name,
    find_stop_name_of_kind,
)
from roamlark.concierge.providers.rule_based.trip_references import find_discussed_date
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.locations import Anchor, Location
from roamlark.concierge.tools.place_kinds import find_kind_term
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import (
    PlaceSearch,
    Visit,
)
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.names import extract_place_name
from roamlark.concierge.understanding.questions import PlaceReference, QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.terms import TermMention, is_generic_name
from roamlark.concierge.understanding.times import TimeRole
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.places.categories import Category
from roamlark.places.names import build_name_key

# The earliest hour that a time without "am" or "pm" can mean.
FIRST_HOURS = {Category.RESTAURANT: 11, Category.BAR: 12, Category.NIGHTLIFE: 17, Category.CAFE: 6}
DEFAULT_FIRST_HOUR = 8
FIRST_OPENING_HOUR = 4
FIRST_CLOSING_HOURS = {Category.RESTAURANT: 17, Category.BAR: 18, Category.NIGHTLIFE: 20}
DEFAULT_FIRST_CLOSING_HOUR = 13
MAX_CITY_NAME_WORD_COUNT = 3


def read_city_answer(request: ParsedRequest) -> str | None:
    """Return the city in the answer to "Which city?", even one that is misspelt."""
    utterance = request.utterance
    is_name = utterance.contains("bare_name") and not utterance.contains("small_talk")
    is_name &= not is_generic_name(utterance.normalized.removesuffix(" ."))
    is_short = len(utterance.text.split()) <= MAX_CITY_NAME_WORD_COUNT
    if is_name and is_short and not changes_schedule(request) and not request.place.refinement:
        return utterance.get_source((0, len(utterance.normalized.removesuffix(" ."))))
    area = request.place.location.area
    is_remark = utterance.contains("personal_statement") and not is_destination(area or "")
    return None if is_remark else area


def update_visit(previous: Visit, request: ParsedRequest, state: DialogueState) -> dict[str, Any]:
    """Return the new values of the fields that searches and lookups share."""
    first_hour = _get_first_hour(previous, request, state)
    is_for_party = previous.is_table_request or request.utterance.contains("whole_party")
    known_party_size = _find_known_party_size(request, state) if is_for_party else None
    schedule = update_schedule(previous.schedule, request, state, first_hour=first_hour)
    return {
        "location": _update_location(previous.location, request, state),
        "schedule": _apply_trip_date(schedule, request, state),
        "party_size": read_party_size(request, state) or previous.party_size or known_party_size,
    }


def _apply_trip_date(schedule: Schedule, request: ParsedRequest, state: DialogueState) -> Schedule:
    """Date "that day", or "dinner at 8" on a trip that lies ahead, by the day under discussion."""
    outline = state.find_outline(request)
    if outline is None or request.timing.date or schedule.minutes_from_now is not None:
        return schedule
    discussed_date = find_discussed_date(state)
    if discussed_date and request.utterance.contains("referenced_day"):
        return schedule.model_copy(update={"date": discussed_date})
    first_date = outline.list_dates()[0]
    is_ahead = first_date > state.local_time.date() and not state.is_user_in_city
    if is_ahead and discussed_date and not schedule.date and (schedule.time or schedule.day_part):
        return schedule.model_copy(update={"date": discussed_date})
    return schedule


def _get_first_hour(visit: Visit, request: ParsedRequest, state: DialogueState) -> int:
    default_category = Category.RESTAURANT if visit.is_table_request else Category.LANDMARK
    categories = visit.categories if isinstance(visit, PlaceSearch) else []
    place = isinstance(visit, PlaceLookup) and state.shown_places.places_by_id.get(
        visit.place_id or ""
    )
    category = (place.category if place else None) or next(iter(categories), default_category)
    if any(mention.role == TimeRole.CLOSING for mention in request.timing.times):
        return FIRST_CLOSING_HOURS.get(category, DEFAULT_FIRST_CLOSING_HOUR)
    if category == Category.CAFE and request.utterance.contains("early_opening"):
        return FIRST_OPENING_HOUR
    return FIRST_HOURS.get(category, DEFAULT_FIRST_HOUR)


def _find_known_party_size(request: ParsedRequest, state: DialogueState) -> int | None:
    sizes = [query.party_size for query in state.list_answered_queries(Visit)]
    return state.find_party_size(request) or next(filter(None, reversed(sizes)), None)


def _update_location(previous: Location, request: ParsedRequest, state: DialogueState) -> Location:
    place, mention = request.place, request.place.location
    if _is_near_last_place(request, state):
        return _locate_last_place(request, state) or previous
    if mention.is_stated:
        return _read_stated_location(request, state) or previous
    if request.utterance.contains_any("any_area", "rejected_area"):
        return Location()
    if mention.wants_nearest and not (previous.near or previous.near_place_id or previous.anchor):
        # "Closer" stays in the area under discussion, but "nearest pharmacy" is about here.
        is_about_here = place.terms and request.utterance.contains("nearest")
        if previous.area and place.terms and not is_about_here:
            return previous
        return Location(area=None if is_about_here else previous.area, anchor=Anchor.USER)
    if mention.wants_nearest and place.terms and request.utterance.contains("nearest"):
        # The previous place applies only if the user's position is unknown.
        return Location(
            near=previous.near, near_place_id=previous.near_place_id, anchor=Anchor.USER
        )
    return previous


def _read_stated_location(request: ParsedRequest, state: DialogueState) -> Location | None:
    mention = request.place.location
    if mention.near and (term := find_kind_term(mention.near)):
        reference = PlaceReference(description=TermMention(term, build_name_key(mention.near)))
        if place_id := state.shown_places.find_place_id(reference, state.looked_up_place_ids):
            return Location(near_place_id=place_id)
        if name := find_stop_name_of_kind(term, request, state):
            return Location(near=name)
        if request.utterance.contains("kind_as_time"):
            # "After the theatre" says when, not which theatre.
            return None
    shown_ids = {build_name_key(name): item for item, name in state.place_names_by_id.items()}
    if place_id := shown_ids.get(build_name_key(mention.near or "")):
        return Location(near_place_id=place_id)
    if mention.anchor == Anchor.HOTEL and (name := mention.near or _find_hotel_name(state)):
        return Location(area=mention.area, near=name)
    return Location(area=mention.area, near=mention.near, anchor=mention.anchor)


def _is_near_last_place(request: ParsedRequest, state: DialogueState) -> bool:
    mention, utterance = request.place.location, request.utterance
    if mention.is_stated or (state.is_user_in_city and utterance.contains("nearest")):
        return mention.is_near_reference
    has_last_place = (
        state.is_place_selected
        or request.place.reference.is_specific
        or (state.is_mid_message and isinstance(state.last_query, PlaceSearch))
    )
    # After a search in Asakusa, or in a city that the user is not in, "there" is that area.
    query = state.last_query
    is_area = isinstance(query, PlaceSearch) and (query.location.area or not state.is_user_in_city)
    is_there = utterance.contains("locative") and not (
        request.place.topics or is_area or isinstance(query, TripQuery)
    )
    # After a ride or an eSIM, "nearby" is near the user again.
    is_near = is_there or (
        mention.wants_nearest and not isinstance(state.last_query, RideQuery | EsimQuery)
    )
    return has_last_place and is_near and QuestionTopic.DISTANCE not in request.place.topics


def _locate_last_place(request: ParsedRequest, state: DialogueState) -> Location | None:
    if name := find_numbered_stop_name(request, state):
        return Location(near=name)
    # In "how far is the second one from there?", the reference is the subject.
    is_origin = QuestionTopic.DISTANCE in request.place.topics
    is_chosen = state.is_place_selected or (request.place.reference.is_specific and not is_origin)
    if not is_chosen and isinstance(search := state.last_query, PlaceSearch):
        # After "cafés near the Met", "there" is the Met and not the first café.
        location = search.location
        if location.near or location.near_place_id:
            return location
    if place_id := state.focused_place_id if is_origin else state.find_place_id(request):
        return Location(near_place_id=place_id)
    return Location(near=state.focused_name) if state.focused_name else None


def _find_hotel_name(state: DialogueState) -> str | None:
    """Return the hotel that the user said they stay at, or else the last one they asked about."""
    stated_names = (
        extract_place_name(Utterance(text), "stated_stay") for text in reversed(state.past_texts)
    )
    places = map(state.shown_places.places_by_id.__getitem__, reversed(state.looked_up_place_ids))
    shown_names = (place.name for place in places if place.category == Category.HOTEL)
    return next(filter(None, stated_names), None) or (
        None if state.outline else next(shown_names, None)
    )
