"""Keeps a ride, an eSIM or a trip in focus unless a message clearly turns to places."""

from pydantic import BaseModel

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import Category

VISIT_TOPICS = set(QuestionTopic) - {QuestionTopic.CONTACT, QuestionTopic.BOOKING}
SEARCH_PHRASES = (
    "place_request",
    "place_noun",
    "place_context",
    "search_request",
    "shopping_request",
)


def is_unfounded_digression(
    action: BaseModel | Reply | None, request: ParsedRequest, state: DialogueState
) -> bool:
    """Whether `action` rests on a stray word, such as "kids" in "the kids watch videos"."""
    place, utterance = request.place, request.utterance
    if isinstance(action, PlaceSearch) and state.follows_trip_answer and not state.is_mid_message:
        return _is_remark(request) and not action.is_table_request
    if not isinstance(state.last_query, RideQuery | EsimQuery) or state.is_mid_message:
        return False
    match action:
        case PlaceSearch(is_table_request=False):
            if Category.DRIVER in action.categories and isinstance(state.last_query, RideQuery):
                return not utterance.contains("search_request")
            has_subject = place.list_kinds() or place.list_terms(TermKind.FOOD, TermKind.DISH)
            location = place.location
            is_nearby = location.wants_nearest or location.anchor or location.is_near_reference
            return not (
                has_subject or is_nearby or location.near or utterance.contains_any(*SEARCH_PHRASES)
            )
        case PlaceLookup(is_name_uncertain=True, name=str(name)):
            return name.islower() and not place.topics
        case PlaceLookup():
            # After a ride, "that one" and "they" are the car and its provider.
            reference = place.reference
            is_named = reference.is_specific or (action.name and action.name in utterance.text)
            return not (
                is_named or reference.description or VISIT_TOPICS.intersection(place.topics)
            )
    return False


def _is_remark(request: ParsedRequest) -> bool:
    """Tell "day 2 is a bit museum heavy" from "cheap tapas in El Born"."""
    place, utterance = request.place, request.utterance
    location = place.location
    is_located = (
        location.near or location.anchor or location.wants_nearest or location.is_near_reference
    )
    if is_located or utterance.contains_any(
        "existence_question", "desire", "in_area", *SEARCH_PHRASES
    ):
        return False
    remark_word_count = len(place.unparsed_words) + int(utterance.contains("remark"))
    is_question = utterance.contains("question_word")
    return not is_question and remark_word_count > len(place.unknown_conditions)
