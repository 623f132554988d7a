"""Decides which places a question or a choice is about."""

from roamlark.concierge.providers.rule_based.shown_places import has_term
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.stop_references import (
    find_numbered_stop_name,
    find_stop_name_of_kind,
)
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_matches import RESULT_COUNT
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.quantities import Price
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.concierge.understanding.utterance import is_content_word
from roamlark.concierge.understanding.vocabulary.terms import Term, TermKind
from roamlark.places.categories import Category
from roamlark.places.tags import FOOD_AND_DRINK_CATEGORIES

OTHER_PLACE_REFINEMENTS = (Refinement.CHEAPER, Refinement.FANCIER, Refinement.MORE)


def build_focused_lookup(state: DialogueState) -> PlaceLookup | None:
    has_focus = state.focused_place_id or state.focused_name
    return (
        PlaceLookup(place_id=state.focused_place_id, name=state.focused_name) if has_focus else None
    )


def list_asked_terms(request: ParsedRequest, name: str | None = None) -> list[Term]:
    """Return the terms of `request` that do not identify the place."""
    description = request.place.reference.description
    terms = request.place.list_terms_outside(name)
    return [term for term in terms if description is None or term != description.term]


def find_subject(
    request: ParsedRequest, state: DialogueState, *, is_question: bool
) -> PlaceLookup | Reply | None:
    utterance = request.utterance
    other_ids = [item for item in state.list_place_pair() if item != state.focused_place_id]
    if utterance.contains("other_place") and len(other_ids) == 1:
        return PlaceLookup(place_id=other_ids[0])
    is_about_focus = _varies_last_question(request, state) or (
        is_question and utterance.contains("on_site")
    )
    if is_about_focus and state.is_place_selected and not utterance.contains("existence_question"):
        return build_focused_lookup(state)
    if utterance.contains_any("weather", "crowds") or asks_for_other_places(request, state):
        return None
    subject = _find_chosen_place(request, state)
    return subject or (_find_implied_place(request, state) if is_question else None)


def _varies_last_question(request: ParsedRequest, state: DialogueState) -> bool:
    """Whether the message is like "and for children?" after "how much is it?"."""
    place = request.place
    is_plain = not (place.reference.is_specific or place.location.is_stated or place.unparsed_words)
    is_linked = state.question_texts and request.utterance.contains("addition")
    return bool(is_plain and is_linked) and _has_only_features(request)


def _has_only_features(request: ParsedRequest) -> bool:
    terms = request.place.list_terms()
    return bool(terms) and all(term.kind == TermKind.FEATURE for term in terms)


def asks_for_other_places(request: ParsedRequest, state: DialogueState) -> bool:
    """Tell "is there a bar near it?" from "does it have a bar?"."""
    place, utterance = request.place, request.utterance
    if QuestionTopic.DISTANCE in place.topics and not utterance.contains("existence_question"):
        return False
    if place.location.is_stated or place.location.wants_nearest:
        return bool(place.terms) or not place.unchecked_conditions
    if place.refinement in OTHER_PLACE_REFINEMENTS and not place.reference.is_specific:
        return True
    if utterance.contains_any("offer_question", "listed_places_reference"):
        return False
    if utterance.contains("existence_question") and not place.reference.is_specific:
        # "Any vegan dishes there?" is about the chosen place.
        is_about_place = place.topics or (state.is_place_selected and _has_only_features(request))
        return not (is_about_place and place.reference.is_pronoun)
    return _asks_for_other_kind(request, state)


def _asks_for_other_kind(request: ParsedRequest, state: DialogueState) -> bool:
    place, utterance = request.place, request.utterance
    subject = state.shown_places.places_by_id.get(state.find_place_id(request) or "")
    kinds = [term for term in list_asked_terms(request) if term.kind != TermKind.FEATURE]
    has_subject = place.reference.is_pronoun or place.reference.description
    is_same_kind = subject and has_subject and all(_offers_kind(subject, term) for term in kinds)
    # "Is it open for lunch?" is about the last place, but "a casino, is it open?" is not.
    is_about_menu = all(term.is_food_or_drink and term.kind != TermKind.VENUE for term in kinds)
    is_question = place.topics and is_about_menu and utterance.contains("any_question")
    is_about_subject = place.reference.is_specific or (has_subject and is_question)
    return bool(kinds) and not (is_same_kind or is_about_subject)


def _offers_kind(place: PlaceFacts, term: Term) -> bool:
    is_meal = term.kind == TermKind.ACTIVITY and term.categories == (Category.RESTAURANT,)
    return has_term(place, term) or (is_meal and place.category in FOOD_AND_DRINK_CATEGORIES)


def _find_chosen_place(request: ParsedRequest, state: DialogueState) -> PlaceLookup | Reply | None:
    """Resolve "the second one", "the cheapest", "the museum" or a name from an earlier answer."""
    reference = request.place.reference
    if reference.ranking and (
        request.place.compared_names or not isinstance(state.last_query, Visit)
    ):
        return None
    if place_id := state.shown_places.find_place_id(reference, state.looked_up_place_ids):
        return PlaceLookup(place_id=place_id)
    if name := find_numbered_stop_name(request, state):
        return PlaceLookup(name=name)
    if reference.position:
        place_id = state.get_listed_place_id(reference.position)
        return (
            PlaceLookup(place_id=place_id)
            if place_id
            else _ask_for_place("unknown_position", state)
        )
    if request.utterance.contains("bare_booking") and isinstance(state.last_query, Visit):
        is_clear = state.is_place_selected
        return build_focused_lookup(state) if is_clear else _ask_for_place("unknown_choice", state)
    if request.utterance.contains("described_one") and not request.place.terms:
        return _ask_for_place("unknown_description", state)
    if reference.ranking:
        return _build_list_lookup(state)
    return _find_described_place(request, state)


def _ask_for_place(reply_name: str, state: DialogueState) -> Reply:
    names = [state.place_names_by_id[place_id] for place_id in state.listed_place_ids]
    return (
        Reply(get_fixed_reply(reply_name).text, names)
        if names
        else get_fixed_reply("nothing_listed")
    )


def _find_described_place(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Resolve "the zoo" if no answer has shown one."""
    description = request.place.reference.description
    is_repeated = state.question_texts and request.utterance.contains("continuation")
    is_question = request.place.topics or request.utterance.contains("subject_question")
    if description is None or not description.term.is_kind or not (is_question or is_repeated):
        return None
    term = description.term
    if name := find_stop_name_of_kind(term, request, state):
        return PlaceLookup(name=name)
    is_unique = not (term.is_food_or_drink or Category.HOTEL in term.categories)
    return PlaceLookup(name=f"the {description.text}") if is_unique else None


def _find_implied_place(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Resolve "it", "they" or "there", or a question such as "how much?" that has no subject."""
    place, utterance = request.place, request.utterance
    if isinstance(state.last_query, EsimQuery | TripQuery):
        return None
    if utterance.contains("listed_places_reference"):
        return _ask_about_list(request, state)
    if place.reference.is_pronoun:
        is_about_all = utterance.contains("plural_pronoun") and not state.is_place_selected
        return _build_list_lookup(state) if is_about_all else build_focused_lookup(state)
    if _starts_new_subject(request) or not isinstance(state.last_query, Visit):
        return None
    if state.is_place_selected or place.location.is_stated:
        is_about_place = bool(place.topics or place.terms or place.unchecked_conditions)
        if utterance.contains_any("booking_verb", "table_request") and not place.topics:
            is_about_place = _is_restaurant_focused(state) and not place.terms
        return build_focused_lookup(state) if is_about_place else None
    # After a list, "open on Sunday?" and "with a terrace?" narrow the search.
    is_filter = place.terms or place.price or request.timing.is_stated or request.money_amount
    is_question = utterance.contains("any_question") or not place.unparsed_words
    return _build_list_lookup(state) if place.topics and is_question and not is_filter else None


def _starts_new_subject(request: ParsedRequest) -> bool:
    place, utterance = request.place, request.utterance
    is_proposal = utterance.contains("proposal") and not place.topics
    has_own_subject = (
        place.possible_name
        or any(map(is_content_word, place.unparsed_words))
        or utterance.contains("shopping_request")
    )
    is_wish = utterance.contains("desire") and not utterance.contains_any(
        "any_question", "definite_detail", "booking_verb", "table_request"
    )
    return bool(is_proposal or has_own_subject or is_wish)


def _is_restaurant_focused(state: DialogueState) -> bool:
    place = state.shown_places.places_by_id.get(state.focused_place_id or "")
    return place is not None and place.category == Category.RESTAURANT


def _ask_about_list(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Return None if a search answers better, as it does if none of the listed places is vegan."""
    if request.place.price == Price.FREE or request.place.is_indoor:
        return None
    term = next((term for term in request.place.list_terms() if term.tag), None)
    matches = [place for place in state.shown_places.list_last() if term and has_term(place, term)]
    if term is None or len(matches) > 1:
        return _build_list_lookup(state)
    return PlaceLookup(place_id=matches[0].id) if matches else None


def _build_list_lookup(state: DialogueState) -> PlaceLookup | None:
    named_ids = state.shown_places.named_ids
    place_ids = (named_ids if len(named_ids) > 1 else state.listed_place_ids)[:RESULT_COUNT]
    return PlaceLookup(place_id=place_ids[0], other_place_ids=place_ids[1:]) if place_ids else None
