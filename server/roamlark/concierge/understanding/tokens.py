"""Splits a message into normalized words: lower case, no accents, digits for number words."""

import re
from dataclasses import dataclass
from functools import cache

from roamlark.concierge.understanding.spelling import correct_spelling
from roamlark.concierge.understanding.vocabulary import get_words, load_vocabulary
from roamlark.places.names import normalize_name

TOKEN_PATTERN = re.compile(
    r"""
    \[(?:phone|card|email)\]
    | (?P<meridiem>(?<![a-z])[ap]\.m\b\.?)
    | \b2(?:nite|moro|morrow)\b
    | \d+(?:[:.,/]\d+)*(?:(?:st|nd|rd|th)\b)?
    | (?P<word>[^\W\d_]+(?:['’][^\W\d_]+)*)
    | (?<=\d)-(?=\d) | (?<=\d[a-z]{2})-(?=\d) | (?<=\s)-(?=\s) | -(?=(?:wed|sat|sun)\b)
    | (?<!\bw)/ | \#(?=[1-5]\b)
    | [,.;:?!()&+@$€£–—→📱📶👍🙏]
    """,
    re.IGNORECASE | re.VERBOSE,
)
UNIT_PATTERN = re.compile(r"[1-9](st|nd|rd|th)?")
# In "200 W 57th St", the letter is not short for "with".
COMPASS_POINTS = {"N": "north", "W": "west"}
TENS = ("twenty", "thirty", "forty", "fifty")


@dataclass(frozen=True)
class Token:
    word: str
    start: int
    end: int
    """`start` and `end` are offsets in the original text."""


def tokenize_text(text: str) -> list[Token]:
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(text):
        word = _normalize_token(match)
        previous_source = text[tokens[-1].start : tokens[-1].end].lower() if tokens else ""
        if match[0] == "." and previous_source in get_words("abbreviations"):
            continue
        if word == "do" and tokens and tokens[-1].word in get_words("portuguese_nouns"):
            word = "de"
        if match[0] in COMPASS_POINTS and previous_source.isdigit():
            word = COMPASS_POINTS[match[0]]
        if previous_source in TENS and match["word"] and UNIT_PATTERN.fullmatch(word):
            tens = tokens.pop()
            tokens.append(Token(tens.word[0] + word, tens.start, match.end()))
        elif word and not (word == "." and tokens and tokens[-1].word == "."):
            tokens.append(Token(word, *match.span()))
    return tokens


def _normalize_token(match: re.Match[str]) -> str:
    word = match[0].lower()
    if match["meridiem"]:
        return word.replace(".", "")
    if match["word"]:
        word = normalize_name(word).replace(" ", "")
    # "Ryoan-ji" is no misspelling of "ryokan".
    is_name = match[0].istitle() and match.string.startswith("-", match.end())
    return _get_replacements().get(word) or (word if is_name else correct_spelling(word))


@cache
def _get_replacements() -> dict[str, str]:
    words = load_vocabulary("words")
    suffixes = {1: "st", 2: "nd", 3: "rd"}
    cardinals = {word: str(value) for value, word in enumerate(words["cardinals"].split())}
    ordinals = {
        word: f"{value}{suffixes.get(value, 'th')}"
        for value, word in enumerate(words["ordinals"].split())
    }
    return cardinals | ordinals | dict(words["replacements"])
