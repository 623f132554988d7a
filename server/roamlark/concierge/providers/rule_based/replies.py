"""Words a tool result as a reply."""

from typing import Any

from pydantic import BaseModel

from roamlark.concierge.providers.rule_based.lookup_replies import describe_place
from roamlark.concierge.providers.rule_based.search_replies import describe_search
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_day,
    describe_time,
    get_fixed_reply,
    join_sentences,
    spell_number,
)
from roamlark.concierge.tools.base import Problem, ProblemCode
from roamlark.concierge.tools.place_lookup import PlaceLookup, PlaceLookupResult
from roamlark.concierge.tools.place_search_schemas import PlaceSearch, PlaceSearchResult
from roamlark.concierge.tools.plan_items import Agenda
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.tools.trips import TripOutcome, TripQuery
from roamlark.concierge.understanding.intents import classify_intent
from roamlark.concierge.understanding.request import ParsedRequest


def describe_result(
    request: ParsedRequest, query: BaseModel, content: dict[str, Any], state: DialogueState
) -> Reply:
    if "error" in content:
        return get_fixed_reply("invalid_request")
    if "problem" in content:
        reply = _describe_problem(request, query, Problem.model_validate(content))
    else:
        reply = _describe_success(request, query, content, state)
    if request.utterance.contains("masked_date") and not request.timing.date:
        return Reply(
            join_sentences(reply.text, get_fixed_reply("masked_date").text), reply.suggestions
        )
    return reply


def _describe_success(
    request: ParsedRequest, query: BaseModel, content: dict[str, Any], state: DialogueState
) -> Reply:
    match query:
        case PlaceSearch():
            result = PlaceSearchResult.model_validate(content)
            return describe_search(request, query, result, state.listed_place_ids)
        case PlaceLookup():
            return describe_place(request, query, PlaceLookupResult.model_validate(content))
        case RideQuery():
            return _describe_ride(request, query, RideQuote.model_validate(content))
        case TripQuery():
            return _describe_trip(request, TripOutcome.model_validate(content))
    return _describe_agenda(Agenda.model_validate(content))


def _describe_problem(request: ParsedRequest, query: BaseModel, problem: Problem) -> Reply:
    text = get_fixed_reply(problem.problem, subject=problem.subject).text
    if problem.problem != ProblemCode.PLACE_NOT_FOUND:
        return Reply(text, problem.options)
    if classify_intent(request) is None:
        return get_fixed_reply("unknown_name")
    is_table = isinstance(query, PlaceLookup) and query.is_table_request
    return Reply(text, ["Find another table" if is_table else "Things to see"])


def _describe_ride(request: ParsedRequest, query: RideQuery, quote: RideQuote) -> Reply:
    party = f" for {spell_number(query.passenger_count)}" if query.passenger_count > 1 else ""
    route = f"from {quote.pickup} to {quote.dropoff}".replace("Your location", "where you are")
    arrival = f" and you’ll be there by {quote.arrival_at:%H:%M}" if quote.arrival_at else ""
    text = join_sentences(
        f"About {quote.estimate}{party} {route}." if quote.estimate else f"A car{party} {route}.",
        f"Leave {describe_time(quote.pickup_at, quote.local_now)}{arrival}"
        f"{_describe_deadline(request, query, quote)}.",
        quote.unlocated_address
        and f"I can’t place “{quote.unlocated_address}” on the map, so there’s no estimate; "
        "the driver gets it as you wrote it.",
    )
    return Reply(text, _suggest_ride_changes(request, query))


def _describe_deadline(request: ParsedRequest, query: RideQuery, quote: RideQuote) -> str:
    time = query.schedule.time
    if time and query.time_kind == "flight_at":
        if request.utterance.contains("landing"):
            return f", allowing for bags after your {time:%H:%M} landing"
        return f", with two hours to spare before your {time:%H:%M} flight"
    if time and query.time_kind == "arrive_by" and not quote.arrival_at:
        return f" to be there by {time:%H:%M}"
    return ""


def _suggest_ride_changes(request: ParsedRequest, query: RideQuery) -> list[str]:
    time, mentions = query.schedule.time, request.timing.times
    suggestions = ["30 minutes earlier", "30 minutes later"] if time else ["In an hour"]
    if time and mentions and mentions[0].is_ambiguous:
        suggestions.insert(0, f"At {(time.hour + 12) % 24:02}:{time.minute:02} instead")
    if not time:
        suggestions.append("Tomorrow at 09:00")
    if query.passenger_count == 1:
        suggestions.append("For two people")
    return suggestions


def _describe_trip(request: ParsedRequest, outcome: TripOutcome) -> Reply:
    budget_note = None
    if request.money_amount and outcome.day_count:
        budget_note = "I plan by price level, so I haven’t checked the total against your budget."
    return Reply(join_sentences(outcome.summary, *outcome.notes, budget_note), outcome.suggestions)


def _describe_agenda(agenda: Agenda) -> Reply:
    if agenda.date is None:
        return Reply("You have nothing coming up in your Plans.", ["Plan a trip", "Things to see"])
    day = describe_day(agenda.date, agenda.today)
    if not agenda.items:
        return Reply(
            f"You have nothing planned {day}.", [f"Plan a day {day}", f"Things to see {day}"]
        )

    first_item = next((item for item in agenda.items if item.time), agenda.items[0])
    name = first_item.place_name or (f"“{first_item.note}”" if first_item.note else "a ride")
    start = f"{name} at {first_item.time}" if first_item.time else name
    if agenda.items[-1].date != agenda.date:
        day = f"from {day.removeprefix('on ')}"
    count = f"{spell_number(len(agenda.items))} things planned {day}, starting with"
    text = f"You have {count} {start}." if len(agenda.items) > 1 else f"Just {start} {day}."
    day_name = describe_day(agenda.date, agenda.today).removeprefix("on ")
    return Reply(text, [f"Make {day_name} slower", f"Make {day_name} indoors"])
