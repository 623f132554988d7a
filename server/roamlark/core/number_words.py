"""Finds numbers that are written in English words, as speech recognition can write them."""

import re

UNITS = ["zero", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine"]
TEENS = [
    "ten", "eleven", "twelve", "thirteen", "fourteen",
    "fifteen", "sixteen", "seventeen", "eighteen", "nineteen",
]  # fmt: skip
TENS = ["twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety"]
DIGITS_BY_WORD = {
    **{word: str(value) for value, word in enumerate([*UNITS, *TEENS])},
    **{word: f"{value}0" for value, word in enumerate(TENS, start=2)},
    **dict.fromkeys(["oh", "o", "nought"], "0"),
    "hundred": "00",
}
REPEAT_COUNTS_BY_WORD = {"double": 2, "triple": 3, "treble": 3}

NUMBER = rf"(?:(?ai:{'|'.join([*DIGITS_BY_WORD, *REPEAT_COUNTS_BY_WORD])})|\d{{1,6}})\b"
NUMBER_WORD_RUN_PATTERN = re.compile(rf"\b{NUMBER}(?:[\s,.–-]+{NUMBER})+")


def convert_to_digits(run: str) -> str:
    """Return "077,21" for "oh double seven, twenty one"."""
    digits, previous_word = "", ""
    for word in re.findall(r"\w+|,", run.lower()):
        if previous_word in TENS and word in UNITS[1:]:
            digits = digits.removesuffix("0")
        if word not in REPEAT_COUNTS_BY_WORD:
            digits += DIGITS_BY_WORD.get(word, word) * REPEAT_COUNTS_BY_WORD.get(previous_word, 1)
        previous_word = word
    return digits
