"""Tries words as the name of a place. If the catalogue has none, the next reading applies."""

from roamlark.concierge.providers.rule_based.lookup_subjects import build_focused_lookup
from roamlark.concierge.providers.rule_based.lookups import apply_request
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_lookup import MAX_OTHER_NAME_COUNT, PlaceLookup
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.understanding.gazetteer import is_destination
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.utterance import is_content_word
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import SIGHT_CATEGORIES

MAX_GUESSED_NAME_WORD_COUNT = 6
MAX_DETAIL_WORD_COUNT = 2


def guess_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Read a message such as "British Museum" or "guggenheim tomorrow" as a place's name."""
    place, utterance = request.place, request.utterance
    # "Thai restaurant or sushi bar" has only known words, so it names kinds of places.
    if place.compared_names and place.unparsed_words:
        first_name, *other_names = place.compared_names
        lookup = PlaceLookup(name=first_name, other_names=other_names, is_name_uncertain=True)
        return apply_request(lookup, request, state)
    if _is_bare_sight_name(request):
        name = utterance.get_source((0, len(utterance.normalized.removesuffix(" ."))))
        lookup = apply_request(PlaceLookup(name=name, is_name_uncertain=True), request, state)
        # The area in "Brooklyn Bridge" is a part of the name.
        return lookup.model_copy(update={"location": Location()})
    if place.possible_name is None or place.reference.is_specific or _is_list_request(request):
        return None
    is_table = utterance.contains_any("table_request", "booking_command", "availability")
    lookup = PlaceLookup(
        name=place.possible_name, is_name_uncertain=True, is_table_request=is_table
    )
    return apply_request(lookup, request, state)


def split_joined_names(lookup: PlaceLookup) -> PlaceLookup | None:
    """Read "the Met and MoMA" as two names."""
    first_name, *other_names = (lookup.name or "").split(" and ", MAX_OTHER_NAME_COUNT)
    if not other_names:
        return None
    return lookup.model_copy(update={"name": first_name, "other_names": other_names})


def guess_question_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Read an unknown question such as "can I bring my ferret?" as one about the last place."""
    place, utterance = request.place, request.utterance
    is_short = sum(map(is_content_word, place.unparsed_words)) <= MAX_DETAIL_WORD_COUNT
    is_about_detail = place.topics and is_short and utterance.contains("any_question")
    if not (is_about_detail or utterance.contains_any("house_rule_question", "detail_question")):
        return None
    # "Is there a lift in the Clérigos Tower?" has its own subject.
    name = place.location.area or (place.possible_name if place.has_proper_name else None)
    if name:
        return None if is_destination(name) else PlaceLookup(name=name)
    return build_focused_lookup(state) if isinstance(state.last_query, Visit) else None


def _is_list_request(request: ParsedRequest) -> bool:
    """The message "dive bar near me" asks for a list, even if one place is called Dive Bar."""
    place, utterance = request.place, request.utterance
    location = place.location
    if (location.anchor or location.wants_nearest or location.near) and not place.topics:
        return True
    terms = place.list_terms_outside(place.possible_name)
    has_kind = any(term.kind != TermKind.FEATURE for term in terms)
    is_search = has_kind or utterance.contains_any("place_request", "place_noun")
    return is_search and not utterance.contains("offer_question")


def _is_bare_sight_name(request: ParsedRequest) -> bool:
    """Tell "Brooklyn Bridge" from "Brooklyn bridges"."""
    utterance, place = request.utterance, request.place
    is_short = len(utterance.normalized.split()) <= MAX_GUESSED_NAME_WORD_COUNT
    if not (is_short and utterance.contains("bare_name")) or request.timing.is_stated:
        return False
    if set(SIGHT_CATEGORIES).isdisjoint(place.list_categories()):
        return False
    has_qualifier = place.location.area or place.unparsed_words or len(place.terms) > 1
    return bool(has_qualifier) and not place.terms[-1].text.endswith("s")
