"""Party sizes, durations and prices."""

import math
import re
from dataclasses import dataclass
from enum import StrEnum

from roamlark.concierge.understanding.utterance import Match, Span, Utterance

DAYS_BY_UNIT = {
    "d": 1,
    "day": 1,
    "night": 1,
    "weekend": 2,
    "long weekend": 3,
    "week": 7,
    "fortnight": 14,
    "month": 30,
    "year": 365,
}
AMOUNTS_BY_WORD = {"couple": 2, "few": 3, "several": 4, "last": -1, "final": -1}
PARTY_SIZES_BY_PHRASE = {"party_of_three": 3, "party_of_two": 2, "party_of_one": 1}
MAX_CHEAP_AMOUNT = 20
MAX_MODERATE_AMOUNT = 60


class Price(StrEnum):
    ANY = "any"
    FREE = "free"
    MODERATE = "moderate"
    CHEAP = "cheap"
    EXPENSIVE = "expensive"


@dataclass(frozen=True)
class Duration:
    day_count: int
    is_in_nights: bool
    span: Span


def parse_amount(text: str | None) -> int:
    """Read "3", "3rd", "a few" or "last" (-1). Any other word, such as "a" or "another", is 1."""
    word = (text or "").removeprefix("a ").removesuffix(" of")
    digits = re.match(r"\d+", word)
    return int(digits[0]) if digits else AMOUNTS_BY_WORD.get(word, 1)


def parse_minutes(match: Match) -> int:
    if match["amount"] == "half an":
        return 30
    return parse_amount(match["amount"]) * (60 if match["unit"] == "hour" else 1)


def extract_durations(utterance: Utterance, *, phrase_name: str = "duration") -> list[Duration]:
    durations: list[Duration] = []
    for match in utterance.consume_all(phrase_name):
        amount, unit = parse_amount(match.groupdict().get("amount")), match["unit"]
        day_count = amount * DAYS_BY_UNIT[unit] if unit in DAYS_BY_UNIT else math.ceil(amount / 24)
        if utterance.has_prefix(match.start(), "correction"):
            durations.clear()
        durations.append(Duration(day_count, unit == "night", match.span()))
    return durations


def extract_party_size(utterance: Utterance) -> int | None:
    if match := utterance.consume_phrase("party_with_speaker"):
        return int(match["count"]) + 1
    if matches := utterance.consume_all("party_count"):
        is_corrected = utterance.has_prefix(matches[-1].start(), "correction")
        match = matches[-1 if is_corrected else 0]
        return int(match["count"]) + ("adult" in match[0]) * _count_children(utterance)
    for phrase_name, party_size in PARTY_SIZES_BY_PHRASE.items():
        if utterance.consume_phrase(phrase_name):
            return party_size + _count_children(utterance)
    return None


def extract_party_change(utterance: Utterance) -> int:
    for phrase_name, sign in (("party_increase", 1), ("party_decrease", -1)):
        if match := utterance.consume_phrase(phrase_name):
            return sign * parse_amount(match.groupdict().get("count"))
    return 0


def extract_money_amount(utterance: Utterance) -> int | None:
    matches = utterance.consume_all("money")
    return int(matches[-1]["amount"].replace(",", "")) if matches else None


def convert_amount_to_price(amount: int | None) -> Price | None:
    """Map an amount for one meal, in euros, dollars or pounds, to a price band."""
    if amount is None or amount > MAX_MODERATE_AMOUNT:
        return None
    return Price.CHEAP if amount <= MAX_CHEAP_AMOUNT else Price.MODERATE


def _count_children(utterance: Utterance) -> int:
    return sum(int(match["count"]) for match in utterance.find_matches("child_count"))
