"""Finds the stops, places and kinds of places that a clause about a trip refers to."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from roamlark.adapters.ai import OutlineStop
from roamlark.concierge.understanding.destinations import is_near_city
from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.quantities import parse_amount
from roamlark.concierge.understanding.spelling import is_everyday_word, is_known_word
from roamlark.concierge.understanding.terms import get_term_pattern
from roamlark.concierge.understanding.utterance import (
    MAX_NAME_LENGTH,
    Span,
    Utterance,
    contains_phrase,
    is_common_word,
)
from roamlark.concierge.understanding.vocabulary import get_words
from roamlark.concierge.understanding.vocabulary.terms import Term, TermKind, get_terms_by_phrase
from roamlark.trip_planner.requests import Meal


@dataclass(frozen=True, kw_only=True)
class Subject:
    span: Span = (0, 0)
    name: str | None = None
    stops: tuple[OutlineStop, ...] = ()
    """The stops of the trip that `name` means."""
    term: Term | None = None
    is_plural: bool = False
    modifier: str = ""
    """The words beside `term` that the planner has no label for, as in "Christmas market"."""
    meal: Meal | None = None
    position: int | None = None
    is_pronoun: bool = False

    @property
    def label(self) -> str | None:
        return get_label(self.term) if self.term else None


def get_label(term: Term) -> str | None:
    """Return the planner's name for `term`: a catalogue tag or a category."""
    return term.tag or next(iter(term.categories), None)


def extract_subjects(utterance: Utterance, city_names: set[str]) -> list[Subject]:
    """The stops that `utterance` names, and its verbs, days and times, must be consumed."""
    subjects = [
        Subject(span=match.span(), position=parse_amount(match["position"]))
        for match in utterance.consume_all("stop_position")
    ]
    for meal in Meal:
        matches = utterance.consume_all(f"planned_{meal}")
        subjects += [
            Subject(span=match.span(), meal=meal, is_plural=match[0].endswith("s"))
            for match in matches
        ]
    for match in utterance.consume_all("outdoor_activity"):
        subjects.append(Subject(span=match.span(), term=get_terms_by_phrase()["park"]))
    pronouns = utterance.consume_all("stop_pronoun")
    subjects += [Subject(span=match.span(), is_pronoun=True) for match in pronouns]
    for span in list(_iterate_noun_phrases(utterance)):
        if subject := _read_noun_phrase(utterance, span, city_names):
            subjects.append(subject)
            utterance.consume_span(span)
    return subjects


def _iterate_noun_phrases(utterance: Utterance) -> Iterator[Span]:
    """Yield the runs of terms and other content words. "Of" and "the" may join them."""
    text = utterance.remaining
    term_spans = [match.span() for match in get_term_pattern().finditer(text)]
    word_spans = [
        word.span()
        for word in utterance.list_unparsed_words()
        if word[0] not in get_words("background")
        and not any(start <= word.start() < end for start, end in term_spans)
    ]
    phrase: Span | None = None
    for start, end in sorted(term_spans + word_spans):
        if phrase and re.fullmatch(" ((of|the|do|la|city|new) )*", text[phrase[1] : start]):
            phrase = (phrase[0], end)
            continue
        if phrase:
            yield phrase
        phrase = (start, end)
    if phrase:
        yield phrase


def _read_noun_phrase(utterance: Utterance, span: Span, city_names: set[str]) -> Subject | None:
    text = utterance.remaining[slice(*span)]
    matches = list(get_term_pattern().finditer(text))
    is_plural = bool(matches) and (matches[-1][0] != matches[-1]["phrase"] or text.endswith("ies"))
    is_indefinite = utterance.has_prefix(span[0], "kind_prefix")
    has_kind_head = bool(matches) and (
        matches[-1].end() == len(text) or contains_phrase(text, "kind_suffix")
    )
    other_words = [
        word
        for word in get_term_pattern().sub("", text).split()
        if not (is_common_word(word) or contains_phrase(word, "kind_suffix"))
    ]
    is_title = len(matches) > 1 and utterance.get_source(span).istitle()
    is_kind = not (other_words or is_title)
    is_lower_case = utterance.get_source(span).islower()
    is_ordinary = all(
        is_known_word(word) or (is_lower_case and is_everyday_word(word)) for word in text.split()
    )
    if matches and (is_kind or (has_kind_head and (is_indefinite or (is_plural and is_ordinary)))):
        terms = [get_terms_by_phrase()[match["phrase"]] for match in matches]
        # "Seafood restaurant" asks for the seafood, and "romantic park" for the park.
        term = max(
            terms,
            key=lambda term: (
                term.kind != TermKind.FEATURE and not term.is_food_or_drink,
                bool(term.tag),
            ),
        )
        return Subject(span=span, term=term, is_plural=is_plural, modifier=" ".join(other_words))
    span = _extend_name(utterance, span)
    name = utterance.get_source(span)
    has_article = utterance.has_prefix(span[0], "known_stop_prefix")
    if is_well_known_destination(name) and not (has_article or is_near_city(name, city_names)):
        return None
    is_marked = has_article or name.istitle() or utterance.has_prefix(span[0], "addition_prefix")
    is_name = not is_ordinary or (
        (" " in name or not is_known_word(text)) and (bool(matches) or is_marked)
    )
    article = "the " * utterance.normalized.endswith("the ", 0, span[0])
    return Subject(span=span, name=(article + name)[:MAX_NAME_LENGTH]) if is_name else None


def _extend_name(utterance: Utterance, span: Span) -> Span:
    """Include the common words that start a name, as in "Top of the Rock" or "Little Italy"."""
    prefix = re.search(
        r"\b(top of the|little|new|city|great|la|(?<=the )\d[\d/]*|\d+/\d+) $",
        utterance.remaining[: span[0]],
    )
    return (prefix.start(), span[1]) if prefix else span
