"""Questions and refusals for a change to a trip that cannot be made as it stands."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.suggested_requests import list_suggested_requests
from roamlark.concierge.providers.rule_based.trip_references import list_clauses
from roamlark.concierge.providers.rule_based.trip_replies import describe_unmet_conditions
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply, join_sentences
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.understanding.destinations import is_near_city
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import Verb
from roamlark.places.categories import Category

MAX_SUGGESTED_DAY_COUNT = 4
SUGGESTED_END_TIMES = ("16:00", "18:00", "20:30")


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


def ask_for_missing_detail(request: ParsedRequest, state: DialogueState) -> Reply | None:
    """Answer "move the Louvre", which has no day, and "keep the Louvre", which changes nothing."""
    outline = state.outline
    for clause in list_clauses(request, state):
        if state.is_trip_topic and clause.utterance.contains("earlier_finish"):
            scope = (
                "".join(f" on {date.day} {date:%B}" for date in clause.dates[:1]) or " every day"
            )
            return Reply(
                "When would you like to finish?",
                [f"Finish by {time}{scope}" for time in SUGGESTED_END_TIMES],
            )
        stop = next((stop for subject in clause.subjects for stop in subject.stops), None)
        if outline is None or stop is None or clause.is_question:
            continue
        if clause.verb == Verb.KEEP:
            return Reply(f"{stop.name} stays in the trip.")
        if clause.verb == Verb.MOVE or clause.utterance.contains("other_day"):
            trip_dates = outline.list_dates()
            dates = outline.list_dates(outline.city_names_by_date[stop.date])
            targets = [f"day {trip_dates.index(date) + 1}" for date in dates if date != stop.date]
            targets = targets[:MAX_SUGGESTED_DAY_COUNT] or ["the morning", "the afternoon"]
            return Reply(
                f"When would you like {stop.name}?",
                [f"Move {stop.name} to {target}" for target in targets],
            )
    return None


def refuse_unsupported_revision(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    """Answer a message about the draft whose only conditions are ones that the planner lacks."""
    if state.follows_trip_answer and request.utterance.contains("booking_status_question"):
        return get_fixed_reply("trip_not_booked")
    if state.has_unsaved_draft and intent is None and request.utterance.contains("unknown_taste"):
        return Reply(get_fixed_reply("trip_taste").text, ["Redo day 1", "Redo day 2"])
    if (
        state.has_unsaved_draft
        and intent is None
        and (request.money_amount or request.utterance.contains("stated_budget"))
    ):
        return Reply(get_fixed_reply("trip_budget").text, ["Make it cheaper"])
    if state.outline and request.utterance.contains("trip_deletion"):
        return get_fixed_reply("delete_plan" if state.outline.is_saved else "delete_draft")
    if (
        state.follows_trip_answer
        and request.utterance.contains("avoided_food")
        and not request.utterance.contains("search_cue")
    ):
        return get_fixed_reply("trip_allergy")
    note, place = describe_unmet_conditions(request.trip.unsupported_conditions), request.place
    is_search = intent or place.topic or place.compared_names or place.location.is_stated
    if note and state.follows_trip_answer and not is_search:
        return Reply(join_sentences(note, get_fixed_reply("trip_unchanged").text))
    return None


def ask_about_unclear_message(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> Reply | None:
    """A message about the draft that changes nothing is no search for the kinds that it names."""
    utterance, place = request.utterance, request.place
    if state.outline is None or intent not in (None, Intent.FIND_PLACES, Intent.PLAN_TRIP):
        return None
    is_search = utterance.contains("search_cue") or place.location.is_stated
    if intent == Intent.PLAN_TRIP:
        is_unclear = not (
            request.day_count or request.trip.destinations or utterance.contains("new_trip_command")
        )
        is_unclear = is_unclear and (state.is_trip_topic or utterance.contains("existing_plan"))
    elif utterance.contains("trip_part"):
        is_unclear = not (is_search or utterance.contains("small_talk")) and bool(
            place.unparsed_words or intent is None
        )
    else:
        is_remark = utterance.contains_any("personal_statement", "remark", "quantifier")
        is_unclear = (
            bool(intent)
            and is_remark
            and state.has_unsaved_draft
            and not (is_search or utterance.contains("factual_question"))
        )
    if not is_unclear or utterance.contains_any(
        "save_request", "share_request", "weather", "travel_advice"
    ):
        return None
    readings = list_suggested_requests(request, state)
    return (
        Reply(get_fixed_reply("unclear_request").text, readings)
        if readings
        else get_fixed_reply("trip_hint")
    )


def ask_about_location(request: ParsedRequest, state: DialogueState) -> Reply | TripLookup | None:
    """After a draft, a city or an area alone is no search for its sights."""
    utterance, outline = request.utterance, state.outline
    is_search = utterance.contains_any("place_request", "factual_question", "search_command")
    kinds = [term for term in request.place.list_terms() if Category.HOTEL not in term.categories]
    if is_search or kinds or not (outline and state.has_unsaved_draft):
        return None
    if match := utterance.restore().find_match("stay_area"):
        area = utterance.get_source(match.span("name"))
        return Reply(
            "Which hotel is it? With its name, I can start and end each day there.",
            [f"Hotels near {area}"],
        )
    names = request.trip.list_city_names()
    city_names = outline.city_names_by_date.values()
    if any(
        is_near_city(item.name, city_names) for item in request.trip.destinations
    ) or utterance.contains("ride_noun"):
        return None
    if names and utterance.contains("origin") and not request.timing.is_stated:
        return get_fixed_reply("trip_origin")
    if (
        len(names) != 1
        or request.place.terms
        or request.place.unparsed_words
        or request.timing.is_stated
    ):
        return None
    if (name := names[0]) in city_names:
        return TripLookup(shows_card=True)
    options = [f"{name} instead", f"Add 2 days in {name}", f"Things to see in {name}"]
    return Reply(f"What would you like to do about {name}?", options)
