"""Measures how much of a request an action leaves unanswered, so that readings can compete."""

from enum import StrEnum

from pydantic import BaseModel

from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.plan_items import PlanItemQuery
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.understanding.intents import Intent, classify_intent
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.vocabulary.terms import TermKind

RIDE_TOPICS = {
    QuestionTopic.ADDRESS,
    QuestionTopic.BOOKING,
    QuestionTopic.CONTACT,
    QuestionTopic.DISTANCE,
    QuestionTopic.DURATION,
    QuestionTopic.PRICE,
}


class Demand(StrEnum):
    """Something that a message asks for."""

    PLACE_QUESTION = "place_question"
    SECOND_PLACE_QUESTION = "second_place_question"
    VENUE = "venue"
    TABLE = "table"
    RIDE = "ride"
    ESIM = "esim"


def list_unmet_demands(request: ParsedRequest, action: BaseModel | Reply) -> set[Demand]:
    demands = _list_demands(request)
    return demands - _list_met_demands(request, action, demands) if demands else demands


def find_other_topic(request: ParsedRequest) -> str | None:
    """Return "ride" or "trip" if the message has a word that no answer about places explains."""
    if classify_intent(request) not in (None, Intent.FIND_PLACES, Intent.BOOK_TABLE):
        return None
    return next(
        (topic for topic in ("ride", "trip") if request.utterance.contains(f"{topic}_cue")), None
    )


def _list_demands(request: ParsedRequest) -> set[Demand]:
    place, utterance = request.place, request.utterance
    reference = place.reference
    has_subject = reference.is_specific or reference.is_pronoun or reference.description
    has_two_subjects = reference.name and (place.possible_name or reference.position)
    is_demanded = {
        Demand.PLACE_QUESTION: place.topics and has_subject,
        Demand.SECOND_PLACE_QUESTION: place.topics and has_two_subjects,
        Demand.VENUE: place.list_kinds() or place.list_terms(TermKind.FOOD),
        Demand.TABLE: utterance.contains_any("table_request", "place_booking"),
        Demand.RIDE: utterance.contains("ride_noun") and utterance.contains("ride_request"),
        Demand.ESIM: utterance.contains("esim_request"),
    }
    return {demand for demand in Demand if is_demanded[demand]}


def _list_met_demands(
    request: ParsedRequest, action: BaseModel | Reply, demands: set[Demand]
) -> set[Demand]:
    place, utterance = request.place, request.utterance
    is_about_other_place = bool(place.reference.name or place.reference.place_id)
    match action:
        case PlaceSearch():
            has_every_venue = all(
                term.tag in action.any_tags or set(term.categories) & set(action.categories)
                for term in place.list_terms(TermKind.VENUE, TermKind.ACTIVITY)
            )
            # One list of five cannot serve "a café and a pharmacy".
            has_one_purpose = len({term.is_food_or_drink for term in place.list_kinds()}) <= 1
            is_met = {Demand.VENUE: has_every_venue and has_one_purpose, Demand.TABLE: True}
        case PlaceLookup():
            is_about_shown = utterance.contains_any("listed_places_reference", "offer_question")
            is_search = utterance.contains("existence_question") and not is_about_shown
            is_met = {Demand.PLACE_QUESTION: True, Demand.TABLE: True, Demand.VENUE: not is_search}
        case RideQuery():
            is_about_ride = Demand.RIDE in demands or not is_about_other_place
            is_met = {
                Demand.RIDE: True,
                Demand.VENUE: not utterance.contains("existence_question"),
                Demand.PLACE_QUESTION: is_about_ride and RIDE_TOPICS.issuperset(place.topics),
            }
        case PlanItemQuery() if utterance.contains("existence_question"):
            return demands - {Demand.VENUE}
        case EsimQuery():
            is_met = {Demand.ESIM: True, Demand.PLACE_QUESTION: True}
        case Reply() if is_about_other_place and demands.isdisjoint([Demand.RIDE, Demand.ESIM]):
            return demands - {Demand.PLACE_QUESTION}
        case _:
            return demands
    return {demand for demand, applies in is_met.items() if applies}
