"""Recognises the name of a place that an earlier answer showed."""

import re
from collections.abc import Callable
from dataclasses import replace

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.terms import is_generic_name
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.concierge.understanding.vocabulary import compile_word_pattern
from roamlark.places.names import build_name_key


def resolve_shown_name(
    request: ParsedRequest, state: DialogueState, parse: Callable[[str], ParsedRequest]
) -> ParsedRequest:
    """Parse the place part again without the name, in which "Sushi" or "Park" is no condition."""
    match = _find_full_name(request, state) or _find_partial_name(request, state)
    if match is None:
        return request
    place_id, name = match
    other = parse(request.utterance.text.replace(name, "that place", 1))
    if other.place.reference.name or other.place.possible_name or request.place.compared_names:
        return request
    is_rejected = other.utterance.contains("rejected_place")
    reference = replace(other.place.reference, place_id=None if is_rejected else place_id)
    return replace(request, timing=other.timing, place=replace(other.place, reference=reference))


def _find_full_name(request: ParsedRequest, state: DialogueState) -> tuple[str, str] | None:
    """Match a name of several words, or at least its first two."""
    utterance = request.utterance
    text_key = f" {build_name_key(utterance.text)} "
    for place_id, name in reversed(state.place_names_by_id.items()):
        opening = " ".join(build_name_key(name).split()[:2])
        if " " not in opening or f" {opening} " not in text_key:
            continue
        first_word, *words = Utterance(name).normalized.removeprefix("the ").split()
        pattern = re.escape(first_word) + "".join(f"( {re.escape(word)})?" for word in words)
        matches = compile_word_pattern(f"(the )?{pattern}").finditer(utterance.normalized)
        match = max(matches, key=lambda item: len(item[0]), default=None)
        text = utterance.get_source(match.span()) if match else ""
        if (
            match
            and (text.endswith(name) or not is_generic_name(match[0]))
            and _is_alone(text, request)
        ):
            return place_id, text
    return None


def _find_partial_name(request: ParsedRequest, state: DialogueState) -> tuple[str, str] | None:
    """Match "Majestic" with Café Majestic, but not "Soho" with Soho Grand Hotel."""
    name = request.place.reference.name or request.place.possible_name
    words = set(build_name_key(name or "").split())
    for place_id in state.listed_place_ids if name else []:
        place_words = build_name_key(state.place_names_by_id[place_id]).split()
        other_words = " ".join(word for word in place_words if word not in words)
        if name and words.issubset(place_words) and is_generic_name(other_words):
            return place_id, name
    return None


def _is_alone(text: str, request: ParsedRequest) -> bool:
    """Whether `text` is no part of a location, as "Times Square" is of "near Times Square"."""
    location, key = request.place.location, build_name_key(text)
    names = filter(None, [location.area, location.near])
    return not is_destination(text) and all(key not in build_name_key(name) for name in names)
