"""Party sizes, durations and prices."""

import math
import re
from dataclasses import dataclass
from enum import StrEnum

from roamlark.concierge.understanding.utterance import (
    WORD_PATTERN,
    Span,
    Utterance,
    contains_phrase,
    is_common_word,
)
from roamlark.concierge.understanding.vocabulary import get_patterns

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
SLIGHT_SHIFT_MINUTES = 30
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


def parse_minutes(text: str) -> int:
    """Read "20 minutes", "an hour and a half" or "a bit"."""
    if "hour" not in text and "minute" not in text:
        return SLIGHT_SHIFT_MINUTES
    hour_text, separator, minute_text = text.rpartition("hour")
    fraction_minutes = 15 * ("quarter" in text) + 30 * ("half" in text or ".5" in text)
    if re.match("(a )?(half|quarter)", text):
        return fraction_minutes
    minutes = _find_amount(minute_text) if "minute" in minute_text else 0
    return (60 * _find_amount(hour_text) if separator else 0) + fraction_minutes + minutes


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
    """A stated total outranks a list of people, as in "six of us, two adults and four kids"."""
    utterance.consume_all("ages")
    listed_size = _extract_listed_party_size(utterance)
    if not listed_size and (match := utterance.consume_phrase("party_with_speaker")):
        return int(match["count"]) + 1
    if matches := utterance.consume_all("party_count"):
        is_corrected = utterance.has_prefix(matches[-1].start(), "change_cue")
        addition = None if listed_size else utterance.find_match("party_addition")
        added_count = _consume_people(utterance, addition.span("item")) if addition else 0
        return int(matches[-1 if is_corrected else 0]["count"]) + added_count
    sizes = (size for name, size in PARTY_SIZES_BY_PHRASE.items() if utterance.consume_phrase(name))
    return listed_size or next(sizes, None)


def extract_party_change(utterance: Utterance) -> int:
    change = 0
    for phrase_name, sign in (("removed_people", -1), ("added_people", 1)):
        for match in utterance.consume_all(phrase_name):
            # The tokenizer drops the apostrophe of "my sister's coming".
            is_contraction = not re.search(r"\b(are|arent|have)\b", match[0])
            change += sign * sum(
                _count_people(item, is_singular=is_contraction)
                for item in match["item"].split(" and ")
                if not is_common_word(item)
            )
    return change


def extract_bare_number(utterance: Utterance) -> int | None:
    """Consume the number of "make it 6", if it is the only one that no step has read."""
    match = utterance.find_match("bare_number")
    if match is None or len(re.findall(r"\d+", utterance.remaining)) > 1:
        return None
    utterance.consume_span(match.span("count"))
    return int(match["count"])


def extract_money_amount(utterance: Utterance) -> int | None:
    matches = utterance.consume_all("money")
    return int(matches[-1]["amount"].replace(",", "")) if matches else None


def convert_amount_to_price(amount: int | None) -> Price | None:
    """Map an amount for one meal, in euros, dollars or pounds, to a price band."""
    if amount is None or amount > MAX_MODERATE_AMOUNT:
        return None
    return Price.CHEAP if amount <= MAX_CHEAP_AMOUNT else Price.MODERATE


def _find_amount(text: str) -> int:
    return max(map(parse_amount, text.split()), default=1)


def _extract_listed_party_size(utterance: Utterance) -> int | None:
    match = utterance.find_match("party_list")
    if match is None:
        return None
    # "With our two kids" is said by a couple. "Two adults" includes the speaker.
    is_speaker_counted = re.match(r"\d+ (adult|grown|couple)", match[0]) is not None
    speaker_count = 2 if match[0].startswith("with our") else int(not is_speaker_counted)
    return speaker_count + _consume_people(utterance, match.span())


def _consume_people(utterance: Utterance, span: Span) -> int:
    """Count the people in `span`. The words for children stay, because they are a condition too."""
    [item_pattern] = get_patterns("party_item")
    items = item_pattern.finditer(utterance.remaining, *span)
    count = sum(_count_people(item[0]) for item in items)
    for word in WORD_PATTERN.finditer(utterance.remaining, *span):
        if not contains_phrase(word[0], "child_word"):
            utterance.consume_span(word.span())
    return count


def _count_people(item: str, *, is_singular: bool = False) -> int:
    """Count "my wife", "our 2 kids" or "3 couples". A plural with no number counts as two."""
    number = re.search(r"\d+(?!\d| year)", item)
    if contains_phrase(item, "companion_pair"):
        return 2 * int(number[0]) if number and "couple" in item else 2
    if number:
        return int(number[0])
    is_plural = item.endswith(("s", "children")) and not item.endswith("ss")
    return 2 if is_plural and not is_singular else 1
