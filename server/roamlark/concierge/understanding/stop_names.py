"""Finds the stops of a trip that a message names, in full or in short: "the Met", "Orsay"."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import groupby, islice

from rapidfuzz import fuzz

from roamlark.adapters.ai import OutlineStop
from roamlark.concierge.understanding.gazetteer import find_well_known_city_name
from roamlark.concierge.understanding.spelling import is_known_word, is_ordinary_word
from roamlark.concierge.understanding.terms import get_term_pattern, is_generic_name
from roamlark.concierge.understanding.trip_subjects import get_label
from roamlark.concierge.understanding.utterance import WORD_PATTERN, Match, Span, Utterance
from roamlark.concierge.understanding.vocabulary.terms import Term, get_terms_by_phrase
from roamlark.places.cities import find_city, list_named_entries

NAME_CONNECTORS = frozenset(
    ["the", "of", "and", "de", "da", "do", "dos", "del", "di", "la", ",", "-", "."]
)
MIN_WORD_SIMILARITY = 80
MIN_FUZZY_WORD_LENGTH = 6
MIN_PREFIX_LENGTH = 3
# Each word is compared with each stop. The planner resolves a name that comes later.
MAX_WORD_COUNT = 80
NAME_CACHE_SIZE = 4096


@dataclass(frozen=True)
class StopMention:
    span: Span
    stops: tuple[OutlineStop, ...]
    """More than one if the words fit several stops equally well."""


@dataclass(frozen=True)
class _Candidate:
    span: Span
    stop: OutlineStop
    rank: tuple[int, bool, bool]


def extract_stop_mentions(utterance: Utterance, stops: Sequence[OutlineStop]) -> list[StopMention]:
    words = list(islice(WORD_PATTERN.finditer(utterance.remaining), MAX_WORD_COUNT))
    candidates = [item for stop in stops for item in _iterate_candidates(utterance, words, stop)]
    mentions = []
    for best in sorted(candidates, key=lambda item: item.rank, reverse=True):
        if "#" not in utterance.remaining[slice(*best.span)]:
            ties = (item for item in candidates if (item.span, item.rank) == (best.span, best.rank))
            mentions.append(StopMention(best.span, tuple(item.stop for item in ties)))
            utterance.consume_span(best.span)
    return sorted(mentions, key=lambda mention: mention.span)


def _iterate_candidates(
    utterance: Utterance, words: Sequence[Match], stop: OutlineStop
) -> Iterator[_Candidate]:
    """Yield each run of words that belong to the name of `stop` or say what kind of place it is."""
    name_words = _list_name_words(stop.name)
    indexes = range(len(words))
    named_indexes = {
        index
        for index in indexes
        if _is_name_word(words[index][0], name_words, _follows_article(words[index]))
    }

    def is_part(index: int) -> bool:
        word = words[index][0]
        return index in named_indexes or word in NAME_CONNECTORS or _is_kind_of(word, stop)

    for is_run, run in groupby(indexes, key=is_part) if named_indexes else ():
        parts = [index for index in run if words[index][0] not in NAME_CONNECTORS]
        for group in _split_at_separators(parts, words, name_words) if is_run else ():
            named_words = [words[index][0] for index in group if index in named_indexes]
            is_whole = len(set(named_words)) >= len(set(name_words) - NAME_CONNECTORS)
            span = (words[group[0]].start(), words[group[-1]].end())
            following = next((i for i in indexes[group[-1] + 1 :] if words[i][0] != "of"), None)
            neighbors = [words[i][0] for i in (group[0] - 1, following) if i is not None and i >= 0]
            is_other_name = not is_whole and any(map(_continues_name, neighbors))
            if not is_other_name and _is_distinctive(utterance, span, stop, named_words, is_whole):
                yield _Candidate(span, stop, (len(group), is_whole, "sight" in stop.labels))


def _split_at_separators(
    indexes: Sequence[int], words: Sequence[Match], name_words: Sequence[str]
) -> list[list[int]]:
    """Tell "the museum and the Louvre" from a name that has "and" in it."""
    separators = {",", "-", ".", "and"}.difference(name_words)
    groups: list[list[int]] = []
    for index in indexes:
        if groups and separators.isdisjoint(word[0] for word in words[groups[-1][-1] : index]):
            groups[-1].append(index)
        else:
            groups.append([index])
    return groups


def _is_distinctive(
    utterance: Utterance, span: Span, stop: OutlineStop, named_words: Sequence[str], is_whole: bool
) -> bool:
    text = utterance.remaining[slice(*span)]
    if len(named_words) > 1 and (is_whole or "/" in text):
        return True
    has_article = utterance.has_prefix(span[0], "known_stop_prefix")
    is_district = find_city(text) not in list_named_entries(text)
    is_city = find_well_known_city_name(text) and not (is_district or has_article or is_whole)
    # "The cathedral" is Porto Cathedral, but "the museum" may be any museum.
    is_generic = is_generic_name(text) and not (
        has_article and _find_term(text) and text not in stop.labels
    )
    if not named_words or is_generic or is_city:
        return False
    return " " in text or has_article or is_whole or not is_ordinary_word(text)


def _is_name_word(word: str, name_words: Sequence[str], has_article: bool) -> bool:
    if word.replace("saint", "st") in name_words or word in NAME_CONNECTORS:
        return word not in NAME_CONNECTORS
    if has_article and len(word) > 1:
        initials = "".join(item[0] for item in name_words if item not in NAME_CONNECTORS)
        is_prefix = len(word) >= MIN_PREFIX_LENGTH and name_words[0].startswith(word)
        if initials.startswith(word) or (is_prefix and not is_known_word(word)):
            return True
    return (
        len(word) >= MIN_FUZZY_WORD_LENGTH
        and not is_ordinary_word(word)
        and any(
            fuzz.ratio(word, item) >= MIN_WORD_SIMILARITY
            for item in name_words
            if len(item) >= MIN_FUZZY_WORD_LENGTH
        )
    )


def _follows_article(word: Match) -> bool:
    prefix = word.string[max(word.start() - len("top of the "), 0) : word.start()]
    return prefix.endswith("the ") and prefix != "top of the "


def _is_kind_of(word: str, stop: OutlineStop) -> bool:
    term = _find_term(word)
    if term is None or word in stop.labels & {"lunch", "dinner"}:
        return False
    return get_label(term) in stop.labels


def _continues_name(word: str) -> bool:
    """Whether `word` makes the words beside it another name, as in "Brooklyn Museum"."""
    if term := _find_term(word):
        return not term.is_food_or_drink
    return word.isalpha() and not is_known_word(word)


def _find_term(word: str) -> Term | None:
    match = get_term_pattern().fullmatch(word)
    return get_terms_by_phrase()[match["phrase"]] if match else None


@lru_cache(NAME_CACHE_SIZE)
def _list_name_words(name: str) -> tuple[str, ...]:
    words = Utterance(name).normalized.removeprefix("the ").removesuffix(" .").split() or [name]
    return tuple("st" if word == "saint" else word for word in words)
