"""Corrects misspelt keywords, and tells everyday English words from possible names."""

import re
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA
from spellchecker import SpellChecker

from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.vocabulary import get_words, load_phrases
from roamlark.concierge.understanding.vocabulary.terms import get_terms_by_phrase

MIN_WORD_LENGTH = 4
MIN_LENGTH_FOR_ONE_EDIT = 6
MIN_LENGTH_FOR_TWO_EDITS = 9
# In pyspellchecker's corpus, "tiles" has 2,499 occurrences and "Chelsea" has 878.
MIN_EVERYDAY_WORD_FREQUENCY = 1_200
MIN_DICTIONARY_WORD_FREQUENCY = 150


def correct_spelling(word: str) -> str:
    if len(word) < MIN_WORD_LENGTH or not word.isalpha() or is_known_word(word):
        return word
    if word in load_word_frequencies() or is_everyday_word(word):
        return word
    candidates = process.extract(word, _list_targets(), scorer=OSA.distance, score_cutoff=2)
    for target, distance, _ in candidates:
        if _is_likely_typo(word, target, int(distance)):
            return word if is_well_known_destination(word) else target
    return word


def _is_likely_typo(word: str, target: str, distance: int) -> bool:
    if word[0] != target[0]:
        return False
    if _collapse_repeats(word) == _collapse_repeats(target):
        return True
    if distance == 2:
        return min(len(word), len(target)) >= MIN_LENGTH_FOR_TWO_EDITS
    if len(word) == len(target):
        return sorted(word) == sorted(target) or len(target) > MIN_LENGTH_FOR_ONE_EDIT
    return len(target) >= MIN_LENGTH_FOR_ONE_EDIT


def _collapse_repeats(word: str) -> str:
    return re.sub(r"(.)\1+", r"\1", word)


def is_known_word(word: str) -> bool:
    return not _get_known_words().isdisjoint({word, word.removesuffix("s")})


def is_everyday_word(word: str) -> bool:
    frequencies = load_word_frequencies()
    forms = (word, word.removesuffix("s"))
    return any(frequencies.get(form, 0) >= MIN_EVERYDAY_WORD_FREQUENCY for form in forms)


def is_ordinary_word(word: str) -> bool:
    return is_known_word(word) or is_everyday_word(word)


@cache
def load_word_frequencies() -> dict[str, int]:
    frequencies = SpellChecker(language="en").word_frequency.items()
    return {word: count for word, count in frequencies if count >= MIN_DICTIONARY_WORD_FREQUENCY}


@cache
def _list_targets() -> list[str]:
    term_words = {word for phrase in get_terms_by_phrase() for word in phrase.split()}
    plurals = {f"{word}s" for word in term_words if len(word) >= MIN_LENGTH_FOR_ONE_EDIT}
    return [*sorted(get_words("spelling_targets")), *sorted(term_words), *sorted(plurals)]


@cache
def _get_known_words() -> frozenset[str]:
    sources = [*get_terms_by_phrase(), *(" ".join(phrases) for phrases in load_phrases().values())]
    word_lists = map(
        get_words,
        ("boundaries", "fillers", "general", "background", "protected", "spelling_targets"),
    )
    return frozenset(re.findall("[a-z]+", " ".join(sources))).union(*word_lists)
