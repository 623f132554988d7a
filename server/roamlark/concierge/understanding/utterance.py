import copy
import re
from bisect import bisect_right
from collections.abc import Iterable, Iterator
from enum import StrEnum
from itertools import accumulate
from typing import Self, TypeVar

from roamlark.concierge.understanding.tokens import tokenize_text
from roamlark.concierge.understanding.vocabulary import get_patterns, get_words

Match = re.Match[str]
Span = tuple[int, int]
Member = TypeVar("Member", bound=StrEnum)

MAX_NAME_LENGTH = 120
MAX_PREFIX_LENGTH = 80
WORD_PATTERN = re.compile(r"\S+")
ALPHABETIC_WORD_PATTERN = re.compile(r"(?<!\S)[^\W\d]+(?!\S)")


class Utterance:
    """A message being parsed. Each step hides the words it understood from the later steps.

    `normalized` is the whole message. `remaining` is the same text with "#" over consumed words.
    """

    def __init__(self, text: str) -> None:
        self.text = text
        self._tokens = tokenize_text(text)
        self._offsets = [0, *accumulate(len(token.word) + 1 for token in self._tokens)]
        self.normalized = " ".join(token.word for token in self._tokens)
        self.remaining = self.normalized
        self._results_by_phrase_name: dict[str, bool] = {}

    def copy(self) -> Self:
        return copy.copy(self)

    def restore(self) -> Self:
        """Return a copy in which nothing is consumed."""
        utterance = self.copy()
        utterance.remaining = self.normalized
        return utterance

    def contains(self, phrase_name: str) -> bool:
        """Whether the whole message contains the phrase, consumed or not."""
        results = self._results_by_phrase_name
        if phrase_name not in results:
            results[phrase_name] = contains_phrase(self.normalized, phrase_name)
        return results[phrase_name]

    def contains_any(self, *phrase_names: str) -> bool:
        return any(map(self.contains, phrase_names))

    def find_matches(self, phrase_name: str) -> Iterator[Match]:
        """Yield matches in `remaining`, which the caller may consume between them."""
        for pattern in get_patterns(phrase_name):
            position = 0
            while match := pattern.search(self.remaining, position):
                yield match
                position = match.start() + 1

    def find_match(self, phrase_name: str) -> Match | None:
        return next(self.find_matches(phrase_name), None)

    def consume_phrase(self, phrase_name: str) -> Match | None:
        if match := self.find_match(phrase_name):
            self.consume_span(match.span())
        return match

    def consume_all(self, phrase_name: str) -> list[Match]:
        """Consume every occurrence, and return them in the order of the message."""
        matches = []
        for match in self.find_matches(phrase_name):
            self.consume_span(match.span())
            matches.append(match)
        return sorted(matches, key=re.Match.start)

    def consume_member(self, prefix: str, members: Iterable[Member]) -> Member | None:
        """Return the first member whose phrase, named `{prefix}_{value}`, is present."""
        return next((member for member in members if self.consume_all(f"{prefix}_{member}")), None)

    def consume_span(self, span: Span) -> None:
        start, end = span
        hidden_text = re.sub(r"\S", "#", self.remaining[start:end])
        self.remaining = self.remaining[:start] + hidden_text + self.remaining[end:]

    def discard_phrase(self, phrase_name: str) -> None:
        """Hide the phrase from `contains` and `restore` too. Call it before consuming any word."""
        self.consume_all(phrase_name)
        self.normalized, self._results_by_phrase_name = self.remaining, {}

    def has_prefix(self, offset: int, phrase_name: str) -> bool:
        """Whether the sentence before `offset` contains the phrase."""
        prefix = self.normalized[max(0, offset - MAX_PREFIX_LENGTH) : offset]
        return contains_phrase(prefix.rpartition(" . ")[2], phrase_name)

    def has_suffix(self, offset: int, phrase_name: str) -> bool:
        """Whether the phrase directly follows the word that ends at `offset`."""
        patterns = get_patterns(phrase_name)
        return any(pattern.match(self.normalized, offset + 1) for pattern in patterns)

    def get_source_span(self, span: Span) -> Span:
        first_token = self._tokens[bisect_right(self._offsets, span[0]) - 1]
        last_token = self._tokens[bisect_right(self._offsets, span[1] - 1) - 1]
        return first_token.start, last_token.end

    def get_source(self, span: Span) -> str:
        """Return the words of `span` as the user typed them."""
        return self.text[slice(*self.get_source_span(span))][:MAX_NAME_LENGTH]

    def list_unparsed_words(self) -> list[Match]:
        words = ALPHABETIC_WORD_PATTERN.finditer(self.remaining)
        return [word for word in words if not is_common_word(word[0])]


def contains_phrase(normalized_text: str, phrase_name: str) -> bool:
    return any(pattern.search(normalized_text) for pattern in get_patterns(phrase_name))


def is_common_word(word: str) -> bool:
    return word in get_words("boundaries") or word in get_words("fillers")


def is_content_word(word: str) -> bool:
    is_general = word in get_words("general") or word in get_words("background")
    return word.isalpha() and not (is_general or is_common_word(word))
