"""Normalization of names and queries, so that accents, case and punctuation do not matter."""

import re
import unicodedata

ACCENT_PATTERN = re.compile("[\u0300-\u036f\u0591-\u05c7\u0640\u064b-\u065f'’ʼ`]")
# Han, kana, Thai and Lao are written without spaces, so each character is indexed as a word.
UNSPACED_SCRIPT_PATTERN = re.compile("[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff]+")
# `\W` alone would also match the vowel signs of Indic scripts and Thai.
SEPARATOR_PATTERN = re.compile(r"(?:[^\w\u0900-\u0eff]|_)+")
ELISION_PATTERN = re.compile(r"\b(?:[dl]|(?:a|da|de|ne|su)ll|sant)['’ʼ](\w{3,})", re.IGNORECASE)
LETTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "ə": "e", "æ": "ae", "œ": "oe"}
)


def normalize_name(name: str) -> str:
    """Return the lower-case, unaccented words of `name`, separated by single spaces."""
    if name.isascii() and name.replace(" ", "").isalnum():
        return " ".join(name.lower().split())
    text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFKD", name).casefold())
    if not text.isascii():
        text = unicodedata.normalize("NFC", text).translate(LETTER_REPLACEMENTS)
        text = UNSPACED_SCRIPT_PATTERN.sub(lambda run: f" {' '.join(run[0])} ", text)
    return SEPARATOR_PATTERN.sub(" ", text).strip()


def build_name_key(name: str) -> str:
    return normalize_name(name).removeprefix("the ")


def build_search_name(*names: str | None) -> str:
    """Join the distinct normalized `names`, with a space before every word.

    The leading space lets `LIKE '% ab%'` match a word prefix through the trigram index.
    A word after an elision is repeated alone, so that both "dorsay" and "orsay" match "d'Orsay".
    """
    texts = (text for name in names if name for text in [name, *ELISION_PATTERN.findall(name)])
    return " " + " ".join(dict.fromkeys(map(normalize_name, texts)))
