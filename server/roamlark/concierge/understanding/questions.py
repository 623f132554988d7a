"""Finds a question about one place, such as "is the second one open on Sunday?"."""

from dataclasses import dataclass
from enum import StrEnum

from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.quantities import parse_amount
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


def find_question_topic(utterance: Utterance) -> QuestionTopic | None:
    return next((topic for topic in QuestionTopic if utterance.contains(f"topic_{topic}")), None)
