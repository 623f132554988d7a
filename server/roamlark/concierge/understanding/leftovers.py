"""Reads the words that no parsing step consumed, so that they are looked up or reported."""

import re
from dataclasses import dataclass
from itertools import groupby

from roamlark.concierge.understanding.spelling import is_known_word
from roamlark.concierge.understanding.terms import get_term_pattern
from roamlark.concierge.understanding.utterance import (
    WORD_PATTERN,
    Span,
    Utterance,
    contains_phrase,
)
from roamlark.concierge.understanding.vocabulary.terms import TermKind, get_terms_by_phrase

CLAUSE_PATTERN = re.compile(r"[^,. ].*?(?= [,.](?!\S)| (?:so|but|because) |$)")
MIN_WORD_LENGTH = 3


@dataclass(frozen=True)
class Leftovers:
    phrases: list[str]
    """Runs of words that are in no vocabulary file, outside clauses that only give background."""
    compound: str | None
    """A kind of place with an unparsed word beside it, such as "tea ceremony"."""


def read_leftovers(utterance: Utterance, conditions: list[str]) -> Leftovers:
    """`conditions` are the unparsed words of `utterance` that are phrased as a condition."""
    unknown_spans, kind_spans = _list_unknown_spans(utterance), _list_kind_spans(utterance)
    personal_offsets = {match.start("word") for match in utterance.find_matches("personal_word")}
    side_clauses = _list_side_clauses(utterance)
    return Leftovers(
        phrases=[
            utterance.get_source(span)
            for span in unknown_spans
            if personal_offsets.isdisjoint(range(*span))
            and not utterance.has_prefix(span[0], "negation_prefix")
            and not any(span[0] in clause for clause in side_clauses)
        ],
        compound=_find_compound(utterance, kind_spans, conditions),
    )


def _list_unknown_spans(utterance: Utterance) -> list[Span]:
    words = WORD_PATTERN.finditer(utterance.remaining)
    groups = groupby(words, key=lambda word: _is_unknown_word(word[0]))
    runs = [list(run) for is_unknown, run in groups if is_unknown]
    return [(run[0].start(), run[-1].end()) for run in runs]


def _is_unknown_word(word: str) -> bool:
    is_content_word = word.isalpha() and len(word) >= MIN_WORD_LENGTH
    return is_content_word and not is_known_word(word)


def _list_kind_spans(utterance: Utterance) -> list[Span]:
    return [
        match.span()
        for match in get_term_pattern().finditer(utterance.normalized)
        if get_terms_by_phrase()[match["phrase"]].kind != TermKind.FEATURE
    ]


def _list_side_clauses(utterance: Utterance) -> list[range]:
    """Return the offsets of the clauses with no parsed word, if the message has several clauses."""
    clauses = list(CLAUSE_PATTERN.finditer(utterance.remaining))
    return [
        range(*clause.span()) for clause in clauses if len(clauses) > 1 and "#" not in clause[0]
    ]


def _find_compound(
    utterance: Utterance, kind_spans: list[Span], conditions: list[str]
) -> str | None:
    candidates = (
        text
        for kind in map(utterance.get_source, kind_spans)
        for condition in conditions
        for text in (f"{condition} {kind}", f"{kind} {condition}")
        if text in utterance.text and not contains_phrase(text.lower(), "non_compound_word")
    )
    return next(candidates, None)
