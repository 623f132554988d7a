"""Fixed replies to small talk, and to messages that no tool can answer."""

from roamlark.concierge.providers.rule_based.coverage import find_other_topic
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.suggested_requests import list_suggested_requests
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply, quote_conditions
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import PlaceSearch, Visit
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.gazetteer import capitalize_name, is_well_known_destination
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.utterance import is_content_word

SMALL_TALK_PHRASES = ("farewell", "dismissal", "thanks", "greeting", "agreement")
CLOSING_REPLIES = {
    "closing": "farewell",
    "deferral": "dismissal",
    "praise": "praise",
    "letdown": "letdown",
}
SPECIAL_TOPIC_PHRASES = ("help", "identity", "complaint", "weather", "travel_advice", "stars_help")
UNSUPPORTED_TOPIC_PHRASES = (
    "transit_timetable",
    "transport_booking",
    "unlisted_service",
    "opinion",
    "crowds",
)
MAX_HINT_UNPARSED_WORD_COUNT = 2
HINTS_BY_QUERY_TYPE: dict[type, str] = {
    EsimQuery: "esim_hint",
    PlaceLookup: "search_hint",
    PlaceSearch: "search_hint",
    RideQuery: "ride_hint",
    TripLookup: "trip_hint",
    TripQuery: "trip_hint",
}
UNKNOWN_ANSWERS_BY_QUERY_TYPE: dict[type, str] = {
    EsimQuery: "esim_question",
    RideQuery: "ride_question",
}


def is_unsupported_topic(request: ParsedRequest) -> bool:
    return request.utterance.contains_any("off_topic", *UNSUPPORTED_TOPIC_PHRASES)


def reply_to_special_topic(request: ParsedRequest) -> Reply | None:
    names = filter(request.utterance.contains, SPECIAL_TOPIC_PHRASES)
    return next(map(get_fixed_reply, names), None)


def refuse_conditions(request: ParsedRequest) -> Reply | None:
    """Answer a follow-up whose only conditions are ones that listings lack."""
    conditions = [*request.place.unchecked_conditions, *request.place.unknown_conditions]
    if not conditions:
        return None
    text = get_fixed_reply("unlisted_condition", subject=quote_conditions(conditions)).text
    return Reply(text, ["More"])


def reply_to_closing(request: ParsedRequest) -> Reply | None:
    """The "now" and "else" of "nothing else for now" change no search."""
    utterance = request.utterance.restore()
    name = next(filter(utterance.consume_all, CLOSING_REPLIES), None)
    if name is None or utterance.contains("any_question"):
        return None
    utterance.consume_all("small_talk")
    has_content = any(is_content_word(word[0]) for word in utterance.list_unparsed_words())
    has_number = any(map(str.isdigit, utterance.remaining))
    return None if has_content or has_number else get_fixed_reply(CLOSING_REPLIES[name])


def reply_to_small_talk(request: ParsedRequest, state: DialogueState) -> Reply | None:
    utterance = request.utterance.restore()
    names = [name for name in SMALL_TALK_PHRASES if utterance.consume_all(name)]
    has_exclusion = any(mention.is_negated for mention in request.place.terms)
    content_count = sum(is_content_word(word[0]) for word in utterance.list_unparsed_words())
    if not names or has_exclusion or utterance.contains_any("any_question", "polite_request"):
        return None
    if content_count > utterance.contains_any("gratitude", "farewell"):
        return None
    if names[0] not in ("thanks", "agreement"):
        return get_fixed_reply(names[0])
    if state.has_unsaved_draft:
        return get_fixed_reply("draft_approved")
    visit = state.last_query
    if names[0] == "agreement" and isinstance(visit, Visit) and not state.problem:
        return get_fixed_reply("table_approved" if visit.is_table_request else "place_approved")
    return get_fixed_reply(names[0])


def reply_to_unknown_request(request: ParsedRequest, state: DialogueState) -> Reply:
    utterance = request.utterance
    if name := next(filter(utterance.contains, UNSUPPORTED_TOPIC_PHRASES), None):
        return get_fixed_reply(name)
    if utterance.contains("off_topic"):
        return get_fixed_reply("off_topic")
    if find_other_topic(request) == "ride" and not isinstance(state.last_query, RideQuery):
        has_ride = any(isinstance(query, RideQuery) for query in state.answered_queries)
        return get_fixed_reply("ride_hint" if has_ride else "new_ride_hint")
    names = [
        item.name for item in request.trip.destinations if is_well_known_destination(item.name)
    ]
    answer_name = UNKNOWN_ANSWERS_BY_QUERY_TYPE.get(type(state.last_query))
    # A city or a day in a remark about a ride or an eSIM suggests no trip.
    is_remark = answer_name and not utterance.contains("bare_name") and not request.day_count
    if names and not (is_remark or (state.follows_trip_answer and state.find_outline(request))):
        return _ask_about_destination(capitalize_name(names[0]))
    if not (state.problem or is_remark) and (
        suggestions := list_suggested_requests(request, state)
    ):
        return Reply(get_fixed_reply("unclear_request").text, suggestions)
    if answer_name and not state.problem and utterance.contains("yes_no_question"):
        return get_fixed_reply(answer_name)
    is_unrelated = (
        not is_remark and len(request.place.unparsed_words) > MAX_HINT_UNPARSED_WORD_COUNT
    )
    hint_name = None if is_unrelated else HINTS_BY_QUERY_TYPE.get(type(state.last_query))
    if hint_name and state.problem:
        question = get_fixed_reply(state.problem.problem, subject=state.problem.subject)
        return Reply(f"I didn’t follow that. {question.text}", state.problem.options)
    return get_fixed_reply(hint_name or "not_understood")


def _ask_about_destination(name: str) -> Reply:
    suggestions = [f"Plan a trip to {name}", f"Things to see in {name}", f"An eSIM for {name}"]
    return Reply(get_fixed_reply("destination_only", subject=name).text, suggestions)
