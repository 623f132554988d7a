"""Finds the conditions that no other step understood, so that a reply can name them."""

from itertools import takewhile

from roamlark.concierge.understanding.terms import get_term_pattern
from roamlark.concierge.understanding.utterance import (
    Match,
    Utterance,
    is_common_word,
    is_content_word,
)
from roamlark.concierge.understanding.vocabulary import get_words

MAX_SHORT_MESSAGE_WORD_COUNT = 8
MAX_LIST_MESSAGE_WORD_COUNT = 20
COURTESY_PHRASES = ("greeting", "thanks", "farewell")
# The trip steps test for these phrases without consuming them.
UNDERSTOOD_TRIP_PHRASES = (
    "verb_swap",
    "revision_slower",
    "revision_faster",
    "refinement_cheaper",
    "late_start",
    "daily_free_time",
    "day_start_word",
    "early_finish",
    "children",
    "limited_mobility",
    "wheelchair_access",
    "indoors",
    "price_free",
    "price_moderate",
    "price_cheap",
    "price_expensive",
    "trip_request",
    "planning_verb",
    "traveller_background",
    "only_day_part",
)


def extract_unknown_place_conditions(utterance: Utterance) -> list[str]:
    """Return "fireplace" for "a pub with a fireplace", and nothing for "I'm drunk, find a pub"."""
    for phrase_name in (*COURTESY_PHRASES, "place_context", "quantifier"):
        utterance.consume_all(phrase_name)
    conditions = [
        _get_modifier(utterance, match)
        for match in utterance.find_matches("modifier")
        if _is_condition(utterance, match)
        and get_term_pattern().match(utterance.normalized, match.end() + 1)
    ]
    conditions += _extract_conditions(utterance, "stated_condition")
    if len(utterance.text.split()) <= MAX_SHORT_MESSAGE_WORD_COUNT:
        conditions += _extract_conditions(utterance, "trailing_condition")
    return list(dict.fromkeys(conditions))


def extract_unsupported_trip_conditions(
    utterance: Utterance, *, has_destination: bool
) -> list[str]:
    """Return the conditions that the planner has no input for, as the user typed them."""
    conditions = []
    # "Lunch at 1" includes a time that an earlier step consumed.
    for match in utterance.restore().consume_all("unsupported_trip_condition"):
        conditions.append(utterance.get_source(match.span()))
        utterance.consume_span(match.span())
    for phrase_name in (*COURTESY_PHRASES, *UNDERSTOOD_TRIP_PHRASES):
        for match in utterance.restore().find_matches(phrase_name):
            utterance.consume_span(match.span())
    conditions += _extract_conditions(utterance, "stated_condition")
    if has_destination and len(utterance.text.split()) <= MAX_LIST_MESSAGE_WORD_COUNT:
        conditions += _extract_conditions(utterance, "listed_interest")
    return conditions


def _get_modifier(utterance: Utterance, match: Match) -> str:
    """Return "haunted" for "good haunted"."""
    start, end = match.span("name")
    leading_words = takewhile(is_common_word, match["name"].split())
    return utterance.get_source((start + sum(len(word) + 1 for word in leading_words), end))


def _extract_conditions(utterance: Utterance, phrase_name: str) -> list[str]:
    conditions = []
    for match in utterance.find_matches(phrase_name):
        if _is_condition(utterance, match):
            conditions.append(utterance.get_source(match.span("name")))
            utterance.consume_span(match.span())
    return conditions


def _is_condition(utterance: Utterance, match: Match) -> bool:
    is_capitalized = utterance.get_source(match.span("name")).istitle()
    if is_capitalized and utterance.has_prefix(match.start("name"), "companion_prefix"):
        return False
    words = match["name"].split()
    if not get_words("background").isdisjoint(words):
        return False
    return any(map(is_content_word, words))
