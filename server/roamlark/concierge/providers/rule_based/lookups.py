"""Builds the arguments of `get_place` for a request about one place."""

from roamlark.concierge.providers.rule_based.schedules import changes_schedule, read_party_size
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer, update_visit
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import EndpointKind
from roamlark.places.categories import SIGHT_CATEGORIES

MAX_GUESSED_NAME_WORD_COUNT = 6


def build_lookup(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> PlaceLookup | Reply | None:
    place, utterance = request.place, request.utterance
    if intent not in (None, Intent.FIND_PLACES, Intent.BOOK_TABLE) or utterance.contains_any(
        "off_topic", "travel_advice"
    ):
        return None
    is_table = intent == Intent.BOOK_TABLE or utterance.contains("booking_verb")
    if place.reference.name and (intent or place.topic):
        lookup = PlaceLookup(name=place.reference.name, is_table_request=is_table)
        return lookup.model_copy(update=update_visit(lookup, request, state))
    # "Do they take credit cards?" is about the place, although its listing cannot answer.
    max_unparsed_count = 3 if utterance.contains("place_question") else 1
    is_about_list = utterance.contains("listed_places_reference")
    if place.location.is_stated or is_about_list or len(place.unparsed_words) > max_unparsed_count:
        return None

    if position := place.reference.position:
        place_id = state.get_listed_place_id(position)
        if place_id is None:
            return get_fixed_reply(
                "unknown_position" if state.listed_place_ids else "nothing_listed"
            )
    elif _asks_about_focused_place(request, state, is_table=is_table):
        place_id = state.focused_place_id
    else:
        return None
    return (
        _build_reference_lookup(place_id, request, state, is_table=is_table) if place_id else None
    )


def build_directions_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Answer "how do I get there?" with the place's card. It is often within walking distance."""
    dropoff = request.route.dropoff
    is_to_last_place = dropoff is not None and dropoff.kind == EndpointKind.REFERENCE
    place_id = state.find_place_id(request) if is_to_last_place else None
    is_question = request.utterance.contains("directions_question")
    return PlaceLookup(place_id=place_id) if place_id and is_question else None


def refine_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Repeat the last question about a place for another day, party or city."""
    previous = state.last_query
    if not isinstance(previous, PlaceLookup):
        return None
    if state.is_awaiting_city and (area := read_city_answer(request)):
        return previous.model_copy(update={"location": Location(area=area)})
    has_change = changes_schedule(request) or read_party_size(request, state) or request.place.topic
    if request.place.unparsed_words or not has_change:
        return None
    return previous.model_copy(update=update_visit(previous, request, state))


def guess_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Read a message such as "British Museum" or "guggenheim tomorrow" as a place's name."""
    # "Thai restaurant or sushi bar" has only known words, so it names kinds of places.
    if request.place.compared_names and request.place.unparsed_words:
        first_name, *other_names = request.place.compared_names
        lookup = PlaceLookup(name=first_name, other_names=other_names)
        return lookup.model_copy(update=update_visit(lookup, request, state))
    whole_name = _guess_place_name(request)
    # "Dive bar near me" asks for a list, even if one place is called Dive Bar.
    is_list_request = request.place.location.anchor or request.place.location.wants_nearest
    name = whole_name or (None if is_list_request else request.place.leftovers.name)
    if name is None:
        return None
    lookup = PlaceLookup(name=name, is_name_uncertain=whole_name is None)
    if isinstance(state.last_query, PlaceLookup) and request.utterance.contains("continuation"):
        lookup.schedule = state.last_query.schedule
    visit = update_visit(lookup, request, state)
    # The area in "Brooklyn Bridge" is a part of the name.
    return lookup.model_copy(update={"schedule": visit["schedule"]} if whole_name else visit)


def guess_subject_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """In "the Louvre, is it open on Monday?", the pronoun is not the last place listed."""
    place = request.place
    name = extract_name(request.utterance.copy(), "leading_name")
    if not (name and place.topic and place.reference.is_pronoun) or place.reference.position:
        return None
    lookup = PlaceLookup(name=name, is_name_uncertain=True)
    return lookup.model_copy(update={"schedule": update_visit(lookup, request, state)["schedule"]})


def guess_question_lookup(request: ParsedRequest, state: DialogueState) -> PlaceLookup | None:
    """Read an unknown question with "it", "they" or "there" as one about the last place."""
    is_question = request.utterance.contains("place_question")
    place_id = state.find_place_id(request) if isinstance(state.last_query, Visit) else None
    return PlaceLookup(place_id=place_id) if place_id and is_question else None


def _guess_place_name(request: ParsedRequest) -> str | None:
    utterance, place = request.utterance, request.place
    if len(request.trip.must_see_names) == 1:
        return request.trip.must_see_names[0]
    if request.timing.is_stated:
        is_name = place.unparsed_words and not place.terms
        return extract_name(utterance.copy(), "dated_name") if is_name else None
    if name := extract_name(utterance.copy(), "name_question"):
        return name
    is_short = len(utterance.normalized.split()) <= MAX_GUESSED_NAME_WORD_COUNT
    if not (is_short and utterance.contains("bare_name")):
        return None
    is_sight = not set(SIGHT_CATEGORIES).isdisjoint(place.list_categories())
    if place.unparsed_words or (is_sight and (len(place.terms) > 1 or _is_city_sight(request))):
        return utterance.get_source((0, len(utterance.normalized)))
    return None


def _is_city_sight(request: ParsedRequest) -> bool:
    """Tell "Brooklyn Bridge" from "Brooklyn bridges"."""
    place = request.place
    return bool(place.location.area) and not place.terms[-1].text.endswith("s")


def _asks_about_focused_place(
    request: ParsedRequest, state: DialogueState, *, is_table: bool
) -> bool:
    if request.utterance.contains("bare_question"):
        return isinstance(state.last_query, Visit)
    place = request.place
    if isinstance(state.last_query, EsimQuery | TripQuery):
        return False
    is_about_feature = request.utterance.contains("feature_question") and not place.refinement
    is_question = place.topic or is_table or is_about_feature
    # "Do they do breakfast?" names a kind of place, but asks for no list.
    is_search = place.list_kinds() and not request.utterance.contains("offer_question")
    return place.reference.is_pronoun and bool(is_question) and not is_search


def _build_reference_lookup(
    place_id: str, request: ParsedRequest, state: DialogueState, *, is_table: bool
) -> PlaceLookup:
    lookup = PlaceLookup(place_id=place_id, is_table_request=is_table)
    previous = state.last_query
    # "Is it open on Sunday?" is about the whole day, not about the time of the last search.
    has_own_day = request.place.topic == QuestionTopic.HOURS and request.timing.is_stated
    if isinstance(previous, Visit) and not has_own_day and not state.problem:
        lookup.schedule, lookup.party_size = previous.schedule, previous.party_size
        is_question = request.place.topic or request.utterance.contains("feature_question")
        lookup.is_table_request |= previous.is_table_request and not is_question
    return lookup.model_copy(update=update_visit(lookup, request, state))
