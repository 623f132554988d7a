"""Finds the kinds of places, foods and features that a message asks for or rules out."""

import re
from dataclasses import dataclass
from functools import cache

from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.utterance import (
    MAX_PREFIX_LENGTH,
    Match,
    Utterance,
    contains_phrase,
    is_common_word,
    is_content_word,
)
from roamlark.concierge.understanding.vocabulary import compile_word_pattern, get_words
from roamlark.concierge.understanding.vocabulary.terms import Term, TermKind, get_terms_by_phrase
from roamlark.places.categories import Category
from roamlark.places.tags import REGIONAL_CUISINE_TAGS

MAX_NEGATION_DISTANCE = 6
NEGATED_LIST_CONNECTORS = ("or", "nor", ", or")


@dataclass(frozen=True)
class TermMention:
    term: Term
    text: str
    is_negated: bool = False
    is_alternative: bool = False
    """Whether "or" joins it to another term."""


def extract_terms(utterance: Utterance) -> list[TermMention]:
    mentions: list[TermMention] = []
    previous_end = 0
    for match in get_term_pattern().finditer(utterance.remaining):
        connector = utterance.normalized[previous_end : match.start()].strip()
        is_negated = is_in_negation(utterance, match.start()) or (
            bool(mentions) and mentions[-1].is_negated and connector in NEGATED_LIST_CONNECTORS
        )
        is_negated |= utterance.has_suffix(match.end(), "negation_suffix")
        term = get_terms_by_phrase()[match["phrase"]]
        if _modifies_next_venue(utterance, match):
            continue
        # "She doesn't drink" rules out bars, but "she doesn't eat pork" rules out no restaurant.
        is_negated_verb = utterance.has_prefix(match.start(), "negated_verb_prefix")
        if not (is_negated_verb and Category.RESTAURANT in term.categories):
            text = utterance.get_source(match.span())
            is_alternative = utterance.has_suffix(match.end(), "alternative") or (
                bool(mentions) and contains_phrase(connector, "alternative")
            )
            mentions.append(TermMention(term, text, is_negated or is_negated_verb, is_alternative))
        utterance.consume_span(match.span())
        previous_end = match.end()
    return mentions


def is_in_negation(utterance: Utterance, offset: int) -> bool:
    """A negation reaches across everyday words, as in "we'd rather not sit outside"."""
    if utterance.has_prefix(offset, "negation_prefix"):
        return True
    words = utterance.normalized[max(0, offset - MAX_PREFIX_LENGTH) : offset].split()
    for word in words[: -MAX_NEGATION_DISTANCE - 1 : -1]:
        if word in get_words("negators"):
            return True
        if not word.isalpha() or is_content_word(word) or word in get_words("negation_limits"):
            break
    return False


def _modifies_next_venue(utterance: Utterance, match: Match) -> bool:
    """In "beach bar" or "Thai massage", the first word is a condition and no kind of place."""
    next_match = get_term_pattern().match(utterance.remaining, match.end() + 1)
    if next_match is None or match[0].endswith("s"):
        return False
    term, next_term = (get_terms_by_phrase()[item["phrase"]] for item in (match, next_match))
    are_venues = term.kind == next_term.kind == TermKind.VENUE
    if next_term.is_kind and not next_term.is_food_or_drink:
        return term.tag in REGIONAL_CUISINE_TAGS
    return are_venues and not term.is_food_or_drink


def extract_unlisted_food(utterance: Utterance) -> list[TermMention]:
    """Find a food that the vocabulary lacks by its position, as in "that serves bougatsa"."""
    known_spans = [match.span() for match in get_term_pattern().finditer(utterance.remaining)]
    for match in utterance.find_matches("unlisted_food"):
        start, end = match.span("name")
        is_known = any(start < span[1] and span[0] < end for span in known_spans)
        if is_known or is_generic_name(match["name"]) or is_well_known_destination(match["name"]):
            continue
        if match["name"] in get_words("background"):
            continue
        utterance.consume_span((start, end))
        text = utterance.get_source((start, end))
        return [TermMention(Term(TermKind.DISH, text.lower()), text)]
    return []


def is_generic_name(normalized_name: str) -> bool:
    """Whether the words describe a kind of place ("the best Thai restaurant") and name none."""
    pattern = get_term_pattern()
    other_words = pattern.sub("", normalized_name).split()
    matches = list(pattern.finditer(normalized_name))
    if len(matches) > 1 and other_words in ([], ["the"]) and _is_one_sight(matches[-1]):
        return False
    # "9/11" is a part of a name, but "2" is a count.
    return all(
        is_common_word(word) or (word[0].isdigit() and "/" not in word) for word in other_words
    )


def is_sight_name(normalized_name: str) -> bool:
    """Whether the words qualify one sight, as "Nishiki market" does."""
    matches = get_term_pattern().finditer(normalized_name)
    return any(
        match.start() and match.end() == len(normalized_name) and _is_one_sight(match)
        for match in matches
    )


def _is_one_sight(match: Match) -> bool:
    """Whether the term can end a name, as in "the British Museum"."""
    term = get_terms_by_phrase()[match["phrase"]]
    return match[0] == match["phrase"] and term.is_kind and not term.is_food_or_drink


@cache
def get_term_pattern() -> re.Pattern[str]:
    phrases = sorted(get_terms_by_phrase(), key=len, reverse=True)
    return compile_word_pattern(f"(?P<phrase>{'|'.join(phrases)})(?:s|(?<=[hsx])es)?")
