"""Finds the words of a message that name one place. Only the catalogue can confirm them."""

from dataclasses import dataclass
from itertools import dropwhile

from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.spelling import is_everyday_word, is_known_word
from roamlark.concierge.understanding.terms import get_term_pattern, is_generic_name, is_sight_name
from roamlark.concierge.understanding.utterance import (
    WORD_PATTERN,
    Span,
    Utterance,
    contains_phrase,
    is_common_word,
    is_content_word,
)
from roamlark.concierge.understanding.vocabulary import get_words
from roamlark.concierge.understanding.vocabulary.terms import Term, TermKind, get_terms_by_phrase

COMMON_NOUN_PREFIXES = ("common_noun_prefix", "negation_prefix")


@dataclass(frozen=True)
class Word:
    text: str
    span: Span
    is_capitalized: bool
    """False at the start of a sentence, where a capital letter proves nothing."""
    term: Term | None

    @property
    def is_kind(self) -> bool:
        return self.term is not None and self.term.is_kind

    @property
    def is_filler(self) -> bool:
        return is_common_word(self.text) and not (self.is_capitalized or self.text == "side")


def extract_place_name(utterance: Utterance, phrase_name: str) -> str | None:
    """Consume the phrase up to the end of the proper name in its `name` group."""
    for match in utterance.find_matches(phrase_name):
        words = _trim_end(utterance, _list_words(utterance, match.span("name")))
        if words and not (_is_description(words) or _is_detail(words, match[0])):
            utterance.consume_span((match.start(), words[-1].span[1]))
            return utterance.get_source(_get_span(words))
    return None


def find_possible_name(utterance: Utterance) -> str | None:
    """Return the likeliest name in any position, such as "the Frick" in "same for the Frick"."""
    candidates = []
    for match in utterance.copy().consume_all("name"):
        words = _trim_end(utterance, _trim_start(_list_words(utterance, match.span())))
        if words and _may_be_name(utterance, words):
            candidates.append(words)
    words = max(candidates, key=_count_name_evidence, default=[])
    return utterance.get_source(_get_span(words)) if words and _count_name_evidence(words) else None


def _list_words(utterance: Utterance, span: Span) -> list[Word]:
    terms_by_offset = {
        offset: get_terms_by_phrase()[match["phrase"]]
        for match in get_term_pattern().finditer(utterance.remaining, *span)
        for offset in range(*match.span())
    }
    has_mixed_case = not utterance.text.isupper()
    words = []
    for match in WORD_PATTERN.finditer(utterance.remaining, *span):
        is_first = match.start() == 0 or utterance.normalized.endswith(". ", 0, match.start())
        is_upper = utterance.get_source(match.span())[0].isupper() and has_mixed_case
        term = terms_by_offset.get(match.start())
        words.append(Word(match[0], match.span(), is_upper and not is_first, term))
    return words


def _get_span(words: list[Word]) -> Span:
    return words[0].span[0], words[-1].span[1]


def _trim_start(words: list[Word]) -> list[Word]:
    """Return "the Eiffel Tower" for "really climb the Eiffel Tower"."""
    start = len(words) - len(list(dropwhile(lambda word: word.is_filler, words)))
    for index in range(max(start - 1, 0), len(words)):
        if words[index].text == "the" and (
            index < start or words[index - 1].text not in ("of", "and")
        ):
            return words[index:]
    return words[start:]


def _trim_end(utterance: Utterance, words: list[Word]) -> list[Word]:
    """Cut what is said about the place, as in "the Met wheelchair accessible"."""
    first_index = int(bool(words) and words[0].text == "the")
    for index in range(first_index + 1, len(words)):
        if _starts_predicate(utterance, words[first_index:index], words[index:]):
            words = words[:index]
            break
    # "The Picasso one" ends in "1".
    has_pronoun = bool(words) and utterance.get_source(words[-1].span) == "one"
    return list(dropwhile(lambda word: word.is_filler, words[::-1][has_pronoun:]))[::-1]


def _starts_predicate(utterance: Utterance, name: list[Word], rest: list[Word]) -> bool:
    word = rest[0]
    if any(item.is_capitalized for item in rest):
        return False
    is_unchecked = utterance.has_suffix(name[-1].span[1], "unchecked_condition")
    if is_unchecked or (word.term and word.term.kind == TermKind.FEATURE):
        return True
    is_complete = name[-1].is_capitalized or (name[-1].is_kind and len(name) > 1)
    return is_complete and not (word.is_kind or word.text in get_words("name_parts"))


def _is_description(words: list[Word]) -> bool:
    """Tell "the new museum" from "the New Museum"."""
    capital_count = sum(word.is_capitalized for word in words)
    if not (capital_count or any(is_content_word(word.text) for word in words)):
        return True
    return capital_count <= 1 and is_generic_name(" ".join(word.text for word in words))


def _is_detail(words: list[Word], phrase: str) -> bool:
    """Neither "how much are mains?" nor "is the kitchen open?" names a place."""
    if len(words) == 1 and _is_everyday_noun(words) and contains_phrase(phrase, "topic_price"):
        return True
    if not words[-1].is_capitalized and contains_phrase(words[-1].text, "unlisted_service"):
        return True
    return all(word.is_filler or word.text in get_words("place_parts") for word in words)


def _is_everyday_noun(words: list[Word]) -> bool:
    *others, noun = words
    is_alone = all(word.text == "the" for word in others)
    return is_alone and is_everyday_word(noun.text) and not noun.is_capitalized


def _may_be_name(utterance: Utterance, words: list[Word]) -> bool:
    text, span = " ".join(word.text for word in words), _get_span(words)
    if _is_description(words) or is_well_known_destination(utterance.get_source(span)):
        return False
    is_definite = words[0].text == "the" or words[-1].is_capitalized
    if words[-1].term and text.endswith("s") and not is_definite:
        return False
    is_personal = not get_words("background").isdisjoint(text.split())
    return not is_personal and not any(
        utterance.has_prefix(span[0], name) for name in COMMON_NOUN_PREFIXES
    )


def _count_name_evidence(words: list[Word]) -> int:
    is_capitalized = any(word.is_capitalized and not word.term for word in words)
    has_unknown_word = any(word.text.isalpha() and not is_known_word(word.text) for word in words)
    is_unusual = has_unknown_word and not _is_everyday_noun(words)
    is_definite = words[0].text == "the" or is_sight_name(" ".join(word.text for word in words))
    return 2 * (is_capitalized or words[-1].is_capitalized) + is_unusual + is_definite
