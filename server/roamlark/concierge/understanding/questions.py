"""Finds what a message asks about a place, and how it points at that place."""

from dataclasses import dataclass
from enum import StrEnum

from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.quantities import parse_amount
from roamlark.concierge.understanding.terms import TermMention, get_term_pattern, is_generic_name
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.concierge.understanding.vocabulary import get_words
from roamlark.concierge.understanding.vocabulary.terms import get_terms_by_phrase


class QuestionTopic(StrEnum):
    DURATION = "duration"
    DISTANCE = "distance"
    BOOKING = "booking"
    HOURS = "hours"
    PRICE = "price"
    CONTACT = "contact"
    ADDRESS = "address"
    RATING = "rating"
    OVERVIEW = "overview"


class Ranking(StrEnum):
    CHEAPEST = "cheapest"
    NEAREST = "nearest"
    LATEST = "latest"
    EARLIEST = "earliest"
    BEST = "best"


@dataclass(frozen=True)
class PlaceReference:
    """How the message points at a place."""

    name: str | None = None
    position: int | None = None
    """The place's number in the last answer, from 1, or -1 for the last."""
    is_pronoun: bool = False
    ranking: Ranking | None = None
    description: TermMention | None = None
    """The kind in "the museum" or "that sushi place"."""
    place_id: str | None = None
    """Set from the conversation, if the message names a place that an answer showed."""

    @property
    def is_specific(self) -> bool:
        return bool(self.name or self.position or self.ranking or self.place_id)


def extract_position(utterance: Utterance) -> int | None:
    matches = utterance.consume_all("ordinal_reference")
    return parse_amount(matches[0]["ordinal"]) if matches else None


def find_description(utterance: Utterance) -> TermMention | None:
    for match in get_term_pattern().finditer(utterance.normalized):
        term, text = get_terms_by_phrase()[match["phrase"]], utterance.get_source(match.span())
        # An earlier step has consumed "the second bar".
        is_ordinal = utterance.has_prefix(match.start(), "ordinal_prefix")
        if utterance.remaining[match.start()] == "#" and not is_ordinal:
            continue
        is_plural = text.endswith("s") and text[-2] not in "'’"
        is_place = term.is_kind and not is_plural and match[0] not in get_words("mass_nouns")
        has_place_noun = utterance.has_suffix(match.end(), "description_suffix")
        is_definite = utterance.has_prefix(
            match.start(), "definite_prefix"
        ) or utterance.has_suffix(match.end(), "detail_suffix")
        is_feature = utterance.has_prefix(match.start(), "one_with_prefix")
        if is_feature or (is_definite and (is_place or has_place_noun)):
            return TermMention(term, text)
    return None


def extract_compared_names(utterance: Utterance) -> list[str]:
    """Return the names of a message that only offers a choice of named places."""
    utterance.consume_all("comparison_word")
    match = utterance.consume_phrase("compared_names")
    if match is None or utterance.list_unparsed_words():
        return []
    if utterance.has_prefix(match.start(), "negation_prefix"):
        return []
    groups = match.groupdict()
    names = [utterance.get_source(match.span(group)) for group in groups]
    has_generic_name = any(map(is_generic_name, groups.values()))
    return [] if has_generic_name or all(map(is_well_known_destination, names)) else names


def extract_topics(utterance: Utterance) -> list[QuestionTopic]:
    """Each topic hides its words from the later ones, so "how many hours" is not about opening."""
    whole_utterance, topics = utterance.restore(), []
    for topic in QuestionTopic:
        for match in whole_utterance.consume_all(f"topic_{topic}"):
            utterance.consume_span(match.span())
            topics.append(topic)
    return list(dict.fromkeys(topics))
