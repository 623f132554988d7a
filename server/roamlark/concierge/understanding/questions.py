"""Finds a question about one place, such as "is the second one open on Sunday?"."""

from dataclasses import dataclass
from enum import StrEnum

from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.quantities import parse_amount
from roamlark.concierge.understanding.terms import is_generic_name
from roamlark.concierge.understanding.utterance import Utterance


class QuestionTopic(StrEnum):
    HOURS = "hours"
    PRICE = "price"
    CONTACT = "contact"
    ADDRESS = "address"
    OVERVIEW = "overview"


@dataclass(frozen=True)
class PlaceReference:
    """How the message points at one place."""

    name: str | None = None
    position: int | None = None
    """The place's number in the last answer, from 1, or -1 for the last."""
    is_pronoun: bool = False


def extract_position(utterance: Utterance) -> int | None:
    match = utterance.consume_phrase("ordinal_reference")
    return parse_amount(match["ordinal"]) if match else None


def extract_questioned_name(utterance: Utterance) -> str | None:
    names = (extract_name(utterance, f"{topic}_question") for topic in QuestionTopic)
    return next(filter(None, names), None)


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


def find_question_topic(utterance: Utterance) -> QuestionTopic | None:
    return next((topic for topic in QuestionTopic if utterance.contains(f"topic_{topic}")), None)
