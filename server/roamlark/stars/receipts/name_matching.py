"""Decides whether the recognised text of a receipt names a place."""

import re
from itertools import takewhile

from rapidfuzz.distance import Hamming

from roamlark.stars.receipts.parsing import fold_text

MAX_HEADER_LINE_COUNT = 10
TITLE_LINE_COUNT = 2
MIN_FUZZY_WORD_LENGTH = 6
PRICE_PATTERN = re.compile(r"\d[.,]\d\d(?![\d.,])")
OCR_CONFUSIONS = str.maketrans("01l|5", "oiiis", "'’")


def split_words(text: str) -> list[str]:
    """Return the words of `text`, with the characters that OCR confuses made equal."""
    return re.findall(r"[^\W_]+", fold_text(text).translate(OCR_CONFUSIONS))


STOP_WORDS = frozenset(
    split_words(
        "the and of a o e y de do da dos das del di du la le el lda ltd llc inc sa gmbh srl"
    )
)
BUSINESS_TYPE_WORDS = frozenset(
    split_words(
        "restaurant restaurante ristorante trattoria taberna tasca cervejaria bistro brasserie "
        "pizzeria cafe caffe coffee pastelaria padaria bakery bar pub club hotel hostel museum "
        "museu museo musee spa market mercado pharmacy farmacia"
    )
)


def contains_place_name(text: str, place_name: str) -> bool:
    """Return whether the header of `text`, above the first price, names the place."""
    name_words = _split_significant_words(place_name)
    header = takewhile(lambda line: not PRICE_PATTERN.search(line), text.splitlines())
    lines = [words for line in header if (words := _split_significant_words(line))]
    if any(_matches_title(line, name_words) for line in lines[:TITLE_LINE_COUNT]):
        return True
    # Below the title, a single word is as likely to be a street or a district.
    header_words = [word for line in lines[:MAX_HEADER_LINE_COUNT] for word in line]
    return len(name_words) > 1 and any(
        _match_words(header_words[index : index + len(name_words)], name_words)
        for index in range(len(header_words))
    )


def _split_significant_words(text: str) -> list[str]:
    return [word for word in split_words(text) if word not in STOP_WORDS]


def _matches_title(title_words: list[str], name_words: list[str]) -> bool:
    """Accept "Ramiro, Lda" for "Cervejaria Ramiro", but not "Hotel Ramiro"."""
    title_types = BUSINESS_TYPE_WORDS.intersection(title_words)
    name_types = BUSINESS_TYPE_WORDS.intersection(name_words)
    if title_types and name_types and title_types.isdisjoint(name_types):
        return False
    return _match_words(
        [word for word in title_words if word not in title_types],
        [word for word in name_words if word not in name_types],
    )


def _match_words(words: list[str], expected_words: list[str]) -> bool:
    """Allow one misread character in each long word."""
    return len(words) == len(expected_words) > 0 and all(
        Hamming.distance(word, expected) <= (1 if len(expected) >= MIN_FUZZY_WORD_LENGTH else 0)
        for word, expected in zip(words, expected_words, strict=True)
    )
