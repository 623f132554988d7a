"""Decides how much of the last occasion (where, when, who) a search for a new subject keeps."""

import datetime as dt
from typing import Any

from roamlark.concierge.providers.rule_based.schedules import build_following_schedule
from roamlark.concierge.providers.rule_based.search_context import (
    UNUSABLE_LOCATION_PROBLEMS,
    get_family,
    get_previous_search,
    has_same_time,
)
from roamlark.concierge.providers.rule_based.search_filters import read_subject, serves_food
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_matches import NEED_TAGS
from roamlark.concierge.tools.place_search_schemas import PlaceSearch, Visit
from roamlark.concierge.tools.schedule import Schedule
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.places.categories import Category


def inherit_occasion(new: PlaceSearch, request: ParsedRequest, state: DialogueState) -> PlaceSearch:
    """Give a search with a new subject as much of the last occasion as its words link it to."""
    visit = state.find_last_visit()
    if visit is None or state.is_awaiting(ProblemCode.TIME_IN_PAST, *UNUSABLE_LOCATION_PROBLEMS):
        return new
    previous = None if state.is_mid_message else get_previous_search(state)
    subject = new.model_copy(update=read_subject(new, request))
    if previous and _is_same_occasion(subject, previous, request, state):
        changes = _copy_occasion(previous)
    elif new.is_table_request and visit.is_table_request and has_same_time(visit, request, state):
        changes = {"schedule": visit.schedule, "party_size": visit.party_size}
    elif _follows_visit(visit, request, state) or _refers_back(request, state):
        changes = _build_linked_occasion(subject, visit, request, state)
    else:
        changes = {"schedule": Schedule(date=_find_planning_date(visit, request, state))}
    return new.model_copy(update=changes)


def _is_same_occasion(
    new: PlaceSearch, previous: PlaceSearch, request: ParsedRequest, state: DialogueState
) -> bool:
    """Whether `new` takes the place of `previous`, as in "a bar instead" or "drinks, not food"."""
    utterance = request.utterance
    rejected_terms = (mention.term for mention in request.place.terms if mention.is_negated)
    is_replacement = utterance.contains("replacement") or any(
        set(term.categories).intersection(previous.categories) for term in rejected_terms
    )
    if is_replacement and serves_food(new) and serves_food(previous):
        return True
    mention = request.place.location
    has_moved_on = state.shown_places.named_ids or utterance.contains("sequence_word")
    is_separate = mention.is_near_reference or has_moved_on
    is_same_family = get_family(new) == get_family(previous)
    return is_same_family and has_same_time(previous, request, state) and not is_separate


def _copy_occasion(search: PlaceSearch) -> dict[str, Any]:
    # Another restaurant is for the same meal, but another sight can be for any hour.
    schedule = search.schedule if serves_food(search) else Schedule(date=search.schedule.date)
    return {
        "location": search.location,
        "schedule": schedule,
        "party_size": search.party_size,
        "tags": sorted(NEED_TAGS.intersection(search.tags)),
    }


def _follows_visit(visit: Visit, request: ParsedRequest, state: DialogueState) -> bool:
    """Whether `request` asks for something near `visit`, or just before or after it."""
    utterance, mention = request.utterance, request.place.location
    if state.is_mid_message or utterance.contains_any("sequence_word", "beforehand"):
        return True
    is_about_here = state.is_user_in_city and (
        utterance.contains("nearest") or visit is not state.last_query
    )
    return mention.is_near_reference or (mention.wants_nearest and not is_about_here)


def _refers_back(request: ParsedRequest, state: DialogueState) -> bool:
    """Whether a word such as "there", "and" or "instead" ties `request` to the last answer."""
    is_continuation = request.utterance.contains_any("continuation", "replacement")
    return request.utterance.contains("locative") or (
        is_continuation and get_previous_search(state) is not None
    )


def _find_planning_date(
    visit: Visit, request: ParsedRequest, state: DialogueState
) -> dt.date | None:
    """Someone who plans from home with no trip drafted is still asking about the same day."""
    is_planning = not (state.is_user_in_city or state.outline or request.place.location.area)
    date = visit.schedule.date
    return date if is_planning and isinstance(date, dt.date) else None


def _build_linked_occasion(
    subject: PlaceSearch, visit: Visit, request: ParsedRequest, state: DialogueState
) -> dict[str, Any]:
    is_adjacent = request.utterance.contains_any("afterwards", "beforehand")
    has_tables = get_family(subject) in (Category.RESTAURANT, Category.BAR)
    if is_adjacent and state.is_place_selected:
        location = Location(near_place_id=state.focused_place_id, near=state.focused_name)
    else:
        location = _find_linked_location(visit, request, state)
    return {
        "location": location,
        "schedule": _build_linked_schedule(visit.schedule, request),
        "party_size": visit.party_size if is_adjacent and has_tables else None,
    }


def _find_linked_location(visit: Visit, request: ParsedRequest, state: DialogueState) -> Location:
    search = visit if isinstance(visit, PlaceSearch) else get_previous_search(state)
    is_other_day = (
        request.timing.date and state.is_user_in_city and not _follows_visit(visit, request, state)
    )
    has_moved_on = is_other_day or state.shown_places.named_ids
    return search.location if search and not has_moved_on else Location()


def _build_linked_schedule(previous: Schedule, request: ParsedRequest) -> Schedule:
    if request.utterance.contains("afterwards") and not (
        request.timing.date or request.timing.times
    ):
        return build_following_schedule(previous)
    # Without "today", a time that has passed means tomorrow.
    return Schedule(date=None if previous.date == "today" else previous.date)
