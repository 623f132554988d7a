"""Compares an answer with its message, so that no condition is dropped without notice."""

import re
from itertools import filterfalse

from pydantic import BaseModel

from roamlark.concierge.providers.rule_based.trip_preferences import FOOD_LABEL, get_interest_label
from roamlark.concierge.providers.rule_based.wording import (
    get_fixed_reply,
    join_phrases,
    quote_conditions,
)
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.place_lookup import PlaceLookup
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.gazetteer import is_country_or_region
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.spelling import is_everyday_word
from roamlark.concierge.understanding.utterance import is_common_word, is_content_word
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.places.categories import SIGHT_CATEGORIES
from roamlark.places.names import normalize_name

QUOTATION_PATTERN = re.compile("“(.+?)”")


def describe_omissions(request: ParsedRequest, query: BaseModel, reply_text: str) -> str | None:
    """Quote the phrases of `request` that occur neither in `query` nor in `reply_text`."""
    if isinstance(query, PlaceLookup | EsimQuery):
        return None
    # `describe_trip` reports what a revision left out.
    if isinstance(query, TripLookup) or (isinstance(query, TripQuery) and not query.is_new_trip):
        return None
    arguments = query.model_dump_json(exclude_defaults=True)
    phrases, reply_name = request.place.leftovers.phrases, "unused_condition"
    used_texts: list[str | None] = [arguments, reply_text]
    rare_phrases = [text for text in phrases if not all(map(is_everyday_word, text.split()))]
    if isinstance(query, PlaceSearch):
        phrases = [*_list_search_conditions(request, query), *rare_phrases]
        reply_name = "unused_search_condition"
        # A result called "Fireplace Grill" does not meet the condition "fireplace".
        quotations = QUOTATION_PATTERN.findall(reply_text)
        used_texts = [query.keyword, query.location.area, query.location.near, *quotations]
    elif isinstance(query, RideQuery):
        words = set(filterfalse(is_everyday_word, request.route.unexplained_words))
        phrases = [text for text in phrases if not words.isdisjoint(normalize_name(text).split())]
    elif isinstance(query, TripQuery):
        phrases = [*_list_trip_conditions(request, arguments), *rare_phrases]

    used_words = set(normalize_name(join_phrases(*used_texts)).split())
    omissions = []
    for phrase in phrases:
        words = set(filterfalse(is_common_word, normalize_name(phrase).split()))
        if words and used_words.isdisjoint(words):
            omissions.append(phrase)
            used_words |= words
    if not omissions:
        return None
    return get_fixed_reply(reply_name, subject=quote_conditions(omissions)).text


def _list_search_conditions(request: ParsedRequest, search: PlaceSearch) -> list[str]:
    place = request.place
    # With no kind of place named, the leftover words are what the user was asking for.
    is_default_kind = not (place.terms or request.utterance.contains("place_request"))
    if is_default_kind and search.categories == list(SIGHT_CATEGORIES):
        return place.unknown_conditions or list(filter(is_content_word, place.unparsed_words))
    unused_kinds = [
        mention.text
        for mention in place.terms
        if mention.term in place.list_terms(TermKind.VENUE, TermKind.ACTIVITY)
        and get_interest_label(mention.term) not in (None, FOOD_LABEL, *search.any_tags)
        and search.categories
        and set(search.categories).isdisjoint(mention.term.categories)
    ]
    name = place.possible_name
    names = [name] if name and place.has_proper_name else []
    return [*place.unknown_conditions, *unused_kinds, *names]


def _list_trip_conditions(request: ParsedRequest, arguments: str) -> list[str]:
    """Return the areas, the modifiers such as "Christmas", and the kinds that `arguments` lacks."""
    place = request.place
    areas = place.location.area.split(", ") if place.location.area else []
    compound = place.leftovers.compound or ""
    modifiers = [condition for condition in place.unknown_conditions if condition in compound]
    labels_by_text = {mention.text: get_interest_label(mention.term) for mention in place.terms}
    kinds = [
        text
        for text, label in labels_by_text.items()
        if label and label != FOOD_LABEL and label not in arguments
    ]
    areas = [
        area
        for area in areas
        if not (is_country_or_region(area) or request.utterance.contains("origin"))
    ]
    return [*areas, *modifiers, *kinds]
