"""Reads a message as a question about eSIMs, or as a change to the last offer."""

from dataclasses import replace

from roamlark.concierge.providers.rule_based.esim_questions import (
    EsimTopic,
    answer_esim_topic,
    extract_esim_topics,
)
from roamlark.concierge.providers.rule_based.esim_replies import describe_esim_problem
from roamlark.concierge.providers.rule_based.esims import (
    build_esim_query,
    is_likely_destination,
    read_destination_names,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, join_sentences
from roamlark.concierge.tools.esims import EsimQuery, EsimSearchResult
from roamlark.concierge.understanding.gazetteer import (
    find_well_known_city_name,
    is_country_or_region,
)
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.terms import get_term_pattern
from roamlark.trip_planner.wording import describe_count

OTHER_SUBJECT_PHRASES = (
    "emergency",
    "masked_value",
    "off_topic",
    "opening_word",
    "place_noun",
    "place_request",
    "trip_request",
    "travel_advice",
    "unlisted_service",
    "weather",
)
# Many other things have a price or a number, so these need every word to fit.
GENERAL_TOPICS = {EsimTopic.PRICE, EsimTopic.COMPARISON, EsimTopic.PURCHASE}
# These return to the eSIM after an answer about something else.
UNMISTAKABLE_TOPICS = {EsimTopic.HOTSPOT, EsimTopic.INSTALL, EsimTopic.OWN_SIM, EsimTopic.TOP_UP}
MAX_UNEXPLAINED_WORD_COUNT = 2
MAX_ANSWER_COUNT = 2


def continue_esim(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> EsimQuery | Reply | None:
    """Return None unless `request` is certainly about an eSIM."""
    is_named = intent == Intent.FIND_ESIM
    queries = reversed(state.list_answered_queries(EsimQuery))
    topics = extract_esim_topics(request.utterance.restore())
    if not isinstance(state.last_query, EsimQuery):
        last_query = next(queries, None)
        if not (is_named or (last_query and UNMISTAKABLE_TOPICS.intersection(topics))):
            return None
        state = replace(state, last_query=last_query, problem=None)
    if state.last_query is None:
        is_own_esim = request.utterance.contains("own_esim") or EsimTopic.BALANCE in topics
        return _answer_topics(topics, request, None) if is_own_esim else None
    query = build_esim_query(request, state)
    is_changed = _is_changed(query, topics, state)
    if not is_named and (
        _has_other_subject(request, intent, state) or not _are_words_explained(request, topics)
    ):
        return None
    if is_changed:
        return query
    is_party = request.party_size and request.utterance.contains_any(
        "people_word", "party_list", "personal_statement"
    )
    number = request.bare_number or request.party_size
    if number and not (topics or is_party):
        days = describe_count(number, "day")
        return Reply(
            f"Do you mean {days}, or {number} GB?", [f"For {days}", f"At least {number} GB"]
        )
    is_restated = (
        is_named or is_party or request.day_count or request.utterance.contains("esim_restatement")
    )
    if state.problem and topics:
        return describe_esim_problem(request, state.problem)
    return _answer_topics(topics, request, state.esim_result) or (query if is_restated else None)


def _has_other_subject(request: ParsedRequest, intent: Intent | None, state: DialogueState) -> bool:
    utterance, place = request.utterance, request.place
    is_listed_place = place.reference.position and state.listed_place_ids
    has_route = request.route.pickup and request.route.dropoff
    is_visit = request.timing.times or request.party_change or is_listed_place or has_route
    if state.outline and utterance.contains("whole_trip") and utterance.contains("revision_verb"):
        return True
    is_other_request = intent not in (None, Intent.FIND_PLACES, Intent.PLAN_TRIP)
    if is_visit or is_other_request or utterance.contains_any(*OTHER_SUBJECT_PHRASES):
        return True
    names = read_destination_names(request, state)
    has_city = any(
        not is_country_or_region(name) and find_well_known_city_name(name) for name in names
    )
    if has_city and not (state.problem or utterance.contains("esim_coverage")):
        # "Also Tokyo" extends the eSIM, but "five days in Rome" is a trip or changes one.
        is_linked = utterance.contains_any(
            "added_destination", "name_correction", "proposal_opening", "travel_statement"
        )
        return state.outline is not None or not (
            is_linked or utterance.normalized == names[0].lower()
        )
    return False


def _is_changed(query: EsimQuery, topics: list[EsimTopic], state: DialogueState) -> bool:
    """The amount in "is 5 GB enough for video?" or "can I buy more later?" changes nothing."""
    previous = state.last_query
    if isinstance(previous, EsimQuery) and topics == [EsimTopic.PURCHASE]:
        query = query.model_copy(update={"day_count": previous.day_count})
    if isinstance(previous, EsimQuery) and not GENERAL_TOPICS.issuperset(topics):
        query = query.model_copy(update={"min_data_gb": previous.min_data_gb})
        if {EsimTopic.VALIDITY, EsimTopic.START, EsimTopic.TOP_UP}.intersection(topics) or (
            state.esim_result and query.day_count == state.esim_result.day_count
        ):
            query.day_count = previous.day_count
        if {EsimTopic.INSTALL, EsimTopic.START}.intersection(topics):
            query.destinations = previous.destinations
    return query != previous


def _are_words_explained(request: ParsedRequest, topics: list[EsimTopic]) -> bool:
    """The more specific a message is to eSIMs, the more other words it may have."""
    utterance = request.utterance.copy()
    for destination in request.trip.destinations:
        if is_likely_destination(destination.name):
            utterance.consume_span(destination.span)
    extract_esim_topics(utterance)
    utterance.consume_all("esim_wording")
    if get_term_pattern().search(utterance.remaining) and (
        GENERAL_TOPICS.issuperset(topics)
        or (request.place.list_kinds() and not request.place.reference.is_pronoun)
    ):
        return False
    words = [word for word in utterance.list_unparsed_words() if not is_likely_destination(word[0])]
    if not GENERAL_TOPICS.issuperset(topics) or utterance.contains_any(
        "esim_coverage", "personal_statement"
    ):
        return len(words) <= MAX_UNEXPLAINED_WORD_COUNT
    return len(words) <= (0 if topics or utterance.contains("general_question") else 1)


def _answer_topics(
    topics: list[EsimTopic], request: ParsedRequest, result: EsimSearchResult | None
) -> Reply | None:
    answers = [answer_esim_topic(topic, request, result) for topic in topics[:MAX_ANSWER_COUNT]]
    return Reply(join_sentences(*answers)) if answers else None
