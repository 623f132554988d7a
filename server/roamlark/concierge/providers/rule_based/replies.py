"""Words a tool result as a reply."""

from typing import Any

from pydantic import BaseModel

from roamlark.concierge.providers.rule_based.esim_replies import (
    describe_esim_problem,
    describe_offers,
)
from roamlark.concierge.providers.rule_based.lookup_replies import describe_place
from roamlark.concierge.providers.rule_based.omissions import describe_omissions
from roamlark.concierge.providers.rule_based.ride_questions import describe_ride_problem
from roamlark.concierge.providers.rule_based.ride_replies import describe_ride
from roamlark.concierge.providers.rule_based.search_replies import describe_search
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_question_replies import describe_trip_facts
from roamlark.concierge.providers.rule_based.trip_replies import describe_agenda, describe_trip
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    get_fixed_reply,
    join_sentences,
    spell_number,
)
from roamlark.concierge.tools.base import Problem, ProblemCode
from roamlark.concierge.tools.esims import EsimQuery, EsimSearchResult
from roamlark.concierge.tools.place_lookup import PlaceLookup, PlaceLookupResult
from roamlark.concierge.tools.place_search_schemas import PlaceSearch, PlaceSearchResult
from roamlark.concierge.tools.plan_items import Agenda, PlanItemQuery
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.tools.trip_lookup import TripFacts, TripLookup
from roamlark.concierge.tools.trips import TripOutcome, TripQuery
from roamlark.concierge.understanding.request import ParsedRequest


def describe_result(
    request: ParsedRequest, query: BaseModel, content: dict[str, Any], state: DialogueState
) -> Reply:
    if "error" in content:
        return get_fixed_reply("invalid_request")
    omissions = None
    if "problem" in content:
        reply = _describe_problem(request, query, Problem.model_validate(content))
    else:
        reply = _describe_success(request, query, content, state)
        omissions = describe_omissions(request, query, reply.text)
    text = join_sentences(reply.text, omissions, _ask_for_masked_value(request, query))
    return Reply(text, reply.suggestions)


def _ask_for_masked_value(request: ParsedRequest, query: BaseModel) -> str | None:
    if isinstance(query, RideQuery) and request.utterance.contains("masked_address"):
        return get_fixed_reply("masked_address").text
    if request.utterance.contains("masked_date") and not request.timing.date:
        return get_fixed_reply("masked_date").text
    return None


def _describe_success(
    request: ParsedRequest, query: BaseModel, content: dict[str, Any], state: DialogueState
) -> Reply:
    match query:
        case PlaceSearch():
            result = PlaceSearchResult.model_validate(content)
            return describe_search(request, query, result, state)
        case PlaceLookup():
            return describe_place(request, query, PlaceLookupResult.model_validate(content), state)
        case RideQuery():
            return describe_ride(request, query, RideQuote.model_validate(content))
        case EsimQuery():
            return describe_offers(request, query, EsimSearchResult.model_validate(content), state)
        case TripQuery():
            return describe_trip(request, query, TripOutcome.model_validate(content), state)
        case TripLookup():
            return describe_trip_facts(request, query, TripFacts.model_validate(content))
        case PlanItemQuery():
            return describe_agenda(query, Agenda.model_validate(content))
    raise TypeError(f"query has the unsupported type {type(query).__name__}")


def _describe_problem(request: ParsedRequest, query: BaseModel, problem: Problem) -> Reply:
    if isinstance(query, EsimQuery):
        return describe_esim_problem(request, problem)
    if isinstance(query, RideQuery):
        return describe_ride_problem(request, query, problem)
    text = get_fixed_reply(problem.problem, subject=problem.subject).text
    if problem.problem == ProblemCode.TIME_REQUIRED and isinstance(query, PlaceSearch):
        party = f" for {spell_number(query.party_size)}" if query.party_size else ""
        text = f"When would you like the table{party}?"
    if problem.problem != ProblemCode.PLACE_NOT_FOUND:
        return Reply(text, problem.options)
    is_table = isinstance(query, PlaceLookup) and query.is_table_request
    return Reply(text, [*problem.options, "Find another table" if is_table else "Things to see"])
