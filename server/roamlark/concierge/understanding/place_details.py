"""Runs the parsing steps that read a message as a search for places or a question about one."""

from dataclasses import replace

from roamlark.concierge.understanding import questions
from roamlark.concierge.understanding.conditions import (
    COURTESY_PHRASES,
    extract_unknown_place_conditions,
)
from roamlark.concierge.understanding.destinations import extract_known_destinations
from roamlark.concierge.understanding.gazetteer import is_well_known_destination
from roamlark.concierge.understanding.leftovers import read_leftovers
from roamlark.concierge.understanding.locations import extract_location, find_trailing_name
from roamlark.concierge.understanding.names import extract_place_name, find_possible_name
from roamlark.concierge.understanding.quantities import Price
from roamlark.concierge.understanding.request import PlaceDetails, Refinement
from roamlark.concierge.understanding.terms import (
    extract_terms,
    extract_unlisted_food,
    get_term_pattern,
    is_in_negation,
    is_sight_name,
)
from roamlark.concierge.understanding.utterance import Utterance, is_content_word
from roamlark.places.names import build_name_key


def extract_place_details(utterance: Utterance) -> PlaceDetails:
    for phrase_name in ("rejected_area", "any_area", "other_city"):
        utterance.consume_all(phrase_name)
    is_rejection = bool(utterance.consume_all("rejected_place"))
    ranking = utterance.consume_member("ranking", questions.Ranking)
    position = questions.extract_position(utterance)
    comparison = utterance.consume_member("refinement", [Refinement.CHEAPER, Refinement.FANCIER])
    price = _extract_price(utterance)
    unchecked_matches = utterance.consume_all("waterside")
    name = extract_place_name(utterance, "questioned_name")
    location = extract_location(utterance)
    compared_names = questions.extract_compared_names(utterance.copy())
    utterance.consume_all("table_word")
    name = name or extract_place_name(utterance, "venue")
    is_indoor = any(utterance.find_matches("indoors"))
    for phrase_name in ("meal_as_time", "impersonal_pronoun", "indoors"):
        utterance.consume_all(phrase_name)
    description = None if name else questions.find_description(utterance)
    possible_name = find_possible_name(utterance)
    unchecked_matches += utterance.consume_all("unchecked_condition")
    utterance.consume_all("topic_duration")
    terms = [*extract_unlisted_food(utterance), *extract_terms(utterance)]
    is_pronoun = any(utterance.find_matches("pronoun_reference"))
    topics = questions.extract_topics(utterance)
    if not location.area:
        location = replace(location, area=_extract_unmarked_area(utterance, possible_name))
    other_refinement = utterance.consume_member("refinement", Refinement)
    refinement = comparison or other_refinement
    if is_rejection and not (refinement or position):
        refinement = Refinement.MORE
    is_question = topics and not (
        location.wants_nearest or location.anchor or utterance.contains("existence_question")
    )
    if is_question and not name and is_sight_name(build_name_key(possible_name or "")):
        name, possible_name, description = possible_name, None, None
    for phrase_name in COURTESY_PHRASES:
        utterance.consume_all(phrase_name)
    unknown_conditions = extract_unknown_place_conditions(utterance.copy())
    return PlaceDetails(
        location=location,
        terms=terms,
        price=price,
        reference=questions.PlaceReference(name, position, is_pronoun, ranking, description),
        possible_name=possible_name,
        compared_names=compared_names,
        topics=topics,
        refinement=refinement,
        is_indoor=is_indoor,
        unchecked_conditions=[match[0] for match in unchecked_matches],
        unknown_conditions=unknown_conditions,
        unparsed_words=[word[0] for word in utterance.list_unparsed_words()],
        leftovers=read_leftovers(utterance, unknown_conditions),
        trailing_name=find_trailing_name(utterance),
    )


def _extract_unmarked_area(utterance: Utterance, possible_name: str | None) -> str | None:
    """Return the city of "tapas bcn", but not that of "Galeries Lafayette" or "to hire bikes"."""
    longer_name = possible_name or ""
    has_terms = any(get_term_pattern().finditer(utterance.normalized))
    for destination in extract_known_destinations(utterance.copy()):
        name = destination.name
        is_well_known = is_well_known_destination(name)
        is_purpose = utterance.has_prefix(destination.span[0], "companion_prefix")
        is_area = not name.islower() or (
            is_well_known and is_content_word(name.replace(" ", "")) and not is_purpose
        )
        if name in longer_name and build_name_key(name) != build_name_key(longer_name):
            is_area = is_well_known and has_terms and not longer_name.lower().startswith("the ")
        if is_area:
            extract_known_destinations(utterance)
            return name
    return None


def _extract_price(utterance: Utterance) -> Price | None:
    matches = utterance.find_matches("price_expensive")
    is_negated = any(is_in_negation(utterance, match.start()) for match in matches)
    price = utterance.consume_member("price", Price)
    return Price.CHEAP if price == Price.EXPENSIVE and is_negated else price
