"""Separates what a message says about the travellers from what it asks for."""

from dataclasses import dataclass

from roamlark.concierge.understanding.utterance import Match, Utterance, contains_phrase

MAX_STATEMENT_COUNT = 4


@dataclass(frozen=True)
class SplitMessage:
    request_text: str
    statement_texts: list[str]


def split_statements(utterance: Utterance) -> SplitMessage:
    """Take "we have theatre tickets at 8" out of a message that goes on "so dinner at 6"."""
    utterance = utterance.restore()
    request_parts, statement_texts, offset = [], [], 0
    for match in utterance.find_matches("statement"):
        if contains_phrase(match[0], "desire") or not _starts_clause(utterance, match):
            continue
        start, end = utterance.get_source_span(match.span())
        if utterance.text.startswith("?", end):
            continue
        utterance.consume_span(match.span())
        request_parts.append(utterance.text[offset:start])
        statement_texts.append(utterance.text[start:end])
        offset = end
        if len(statement_texts) == MAX_STATEMENT_COUNT:
            break
    parts = (part.strip(" ,.;!-–—") for part in [*request_parts, utterance.text[offset:]])
    return SplitMessage(", ".join(filter(None, parts)), statement_texts)


def _starts_clause(utterance: Utterance, match: Match) -> bool:
    if utterance.has_prefix(match.start(), "statement_prefix"):
        return True
    # "A club we could walk to" has a relative clause.
    is_dependent = utterance.has_prefix(match.start(), "subordinator") or contains_phrase(
        match[0], "ability"
    )
    return contains_phrase(match[0], "unmarked_statement") and not is_dependent
