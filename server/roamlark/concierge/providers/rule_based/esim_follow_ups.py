"""Reads a message as a question about eSIMs, or as a change to the last offer."""

from dataclasses import replace

from roamlark.concierge.providers.rule_based.esim_questions import (
    EsimTopic,
    answer_esim_topic,
    extract_esim_topics,
)
from roamlark.concierge.providers.rule_based.esims import build_esim_query
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    join_sentences,
)
from roamlark.concierge.tools.esims import (
    EsimQuery,
    EsimSearchResult,
)
from roamlark.concierge.understanding.gazetteer import (
    is_destination,
)
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.request import ParsedRequest

OTHER_SUBJECT_PHRASES = (
    "emergency",
    "masked_value",
    "place_noun",
    "place_request",
    "trip_request",
    "travel_advice",
    "unlisted_service",
    "weather",
)
# Many other things have a price or a number, so these need every word to fit.
GENERAL_TOPICS = {EsimTopic.PRICE, EsimTopic.COMPARISON, EsimTopic.PURCHASE}
MAX_UNEXPLAINED_WORD_COUNT = 3
MAX_ANSWER_COUNT = 2


def continue_esim(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> EsimQuery | Reply | None:
    """Return None unless `request` is certainly about an eSIM."""
    is_named = intent == Intent.FIND_ESIM
    queries = (query for query in reversed(state.answered_queries) if isinstance(query, EsimQuery))
    if not isinstance(state.last_query, EsimQuery):
        if not is_named:
            return None
        state = replace(state, last_query=next(queries, None), problem=None)
    topics = extract_esim_topics(request.utterance.restore())
    if state.last_query is None:
        is_question = request.utterance.contains("esim_general_question")
        topics = [topic for topic in topics if topic not in GENERAL_TOPICS]
        has_country = any(is_destination(item.name) for item in request.trip.destinations)
        return _answer_topics(topics, request, None) if is_question and not has_country else None
    if not (is_named or _can_be_about_esim(request, intent)):
        return None

    query, word_count = build_esim_query(request, state), _count_unexplained_words(request)
    is_changed = _is_changed(query, topics, state)
    is_specific = is_changed or not GENERAL_TOPICS.issuperset(topics)
    is_strict = (
        intent is not None
        or not is_specific
        or (
            is_changed
            and not topics
            and request.utterance.contains("question_word")
            and not request.utterance.contains("esim_coverage")
        )
    )
    if not is_named and word_count > (0 if is_strict else MAX_UNEXPLAINED_WORD_COUNT):
        return None
    if is_changed:
        return query
    is_party = request.party_size and request.utterance.contains_any("people_word", "party_list")
    if number := None if topics or is_party else request.bare_number or request.party_size:
        options = [f"For {number} days", f"At least {number} GB"]
        return Reply(f"Do you mean {number} days, or {number} GB?", options)
    is_restated = is_party or request.day_count or request.utterance.contains("esim_restatement")
    return _answer_topics(topics, request, state.esim_result) or (query if is_restated else None)


def _can_be_about_esim(request: ParsedRequest, intent: Intent | None) -> bool:
    utterance = request.utterance
    if utterance.contains_any(*OTHER_SUBJECT_PHRASES) and not utterance.contains("esim_coverage"):
        return False
    if intent == Intent.PLAN_TRIP:
        # "Then Thailand for two weeks" extends the eSIM, but "five days in Rome" is a trip.
        is_linked = utterance.contains_any("added_destination", "name_correction")
        return is_linked or not request.trip.list_city_names()
    return intent is None or (intent == Intent.FIND_PLACES and not request.place.list_kinds())


def _is_changed(query: EsimQuery, topics: list[EsimTopic], state: DialogueState) -> bool:
    """The amount in "is 5 GB enough for video?" or "can I buy more later?" changes nothing."""
    previous = state.last_query
    if isinstance(previous, EsimQuery) and not GENERAL_TOPICS.issuperset(topics):
        query = query.model_copy(update={"min_data_gb": previous.min_data_gb})
        if EsimTopic.VALIDITY in topics or EsimTopic.START in topics:
            query.day_count = previous.day_count
    return query != previous


def _count_unexplained_words(request: ParsedRequest) -> int:
    utterance = request.utterance.copy()
    utterance.consume_all("removed_destination")
    for destination in request.trip.destinations:
        if is_destination(destination.name):
            utterance.consume_span(destination.span)
    extract_esim_topics(utterance)
    utterance.consume_all("esim_wording")
    return len(utterance.list_unparsed_words())


def _answer_topics(
    topics: list[EsimTopic], request: ParsedRequest, result: EsimSearchResult | None
) -> Reply | None:
    answers = [answer_esim_topic(topic, request, result) for topic in topics[:MAX_ANSWER_COUNT]]
    return Reply(join_sentences(*answers)) if answers else None
