"""Adds what a message states about the travellers to the request that it goes on to make."""

from dataclasses import replace

from roamlark.concierge.understanding.locations import LocationMention
from roamlark.concierge.understanding.request import ParsedRequest, PlaceDetails, Refinement
from roamlark.concierge.understanding.terms import TermMention
from roamlark.concierge.understanding.times import TimeRole
from roamlark.concierge.understanding.timing import Timing
from roamlark.concierge.understanding.vocabulary.terms import TermKind


def add_background(request: ParsedRequest, statement: ParsedRequest) -> ParsedRequest:
    """Fill the gaps of `request` from `statement`, whose own kinds of places are no request."""
    is_past = statement.utterance.contains("past_event")
    return replace(
        request,
        timing=request.timing if is_past else _merge_timing(request, statement),
        party_size=request.party_size or statement.party_size,
        party_change=request.party_change or statement.party_change,
        money_amount=request.money_amount or statement.money_amount,
        place=_merge_place_details(request, statement),
    )


def _merge_timing(request: ParsedRequest, statement: ParsedRequest) -> Timing:
    timing, stated = request.timing, statement.timing
    if timing.offset:
        return timing
    timing = replace(timing, date=timing.date or stated.date)
    is_appointment = statement.utterance.contains("appointment") or statement.place.list_kinds()
    if not is_appointment:
        times = stated.times if statement.utterance.contains("readiness") else []
        day_part = timing.day_part or stated.day_part
        return replace(timing, times=timing.times or times, day_part=day_part)
    if timing.times or not stated.times:
        return timing
    mention, utterance = stated.times[0], request.utterance
    if mention.role is None and utterance.contains("beforehand"):
        mention = replace(mention, role=TimeRole.APPOINTMENT)
    # When a show starts says nothing about when it ends.
    is_in_order = (mention.role == TimeRole.ENDING) == utterance.contains("afterwards")
    is_linked = utterance.contains_any("afterwards", "beforehand") or not timing.day_part
    return (
        replace(timing, times=[mention]) if mention.role and is_in_order and is_linked else timing
    )


def _merge_place_details(request: ParsedRequest, statement: ParsedRequest) -> PlaceDetails:
    place, stated = request.place, statement.place
    terms = [*place.terms, *_list_lasting_terms(request, statement)]
    if statement.utterance.contains("earlier_visit"):
        # "We've already seen the cathedral" asks for other places, and not for those around it.
        refinement = place.refinement or (None if terms else Refinement.MORE)
        return replace(place, terms=terms, refinement=refinement)
    location = _merge_location(request, statement)
    is_search = place.list_kinds() or request.utterance.contains("place_request")
    is_question = not (place.reference.is_specific or is_search or location.is_stated)
    return replace(
        place,
        location=location,
        terms=terms,
        price=place.price or stated.price,
        reference=stated.reference
        if is_question and stated.reference.is_specific
        else place.reference,
        possible_name=place.possible_name or (stated.possible_name if is_question else None),
        refinement=place.refinement or stated.refinement,
        is_indoor=place.is_indoor or stated.is_indoor,
        unchecked_conditions=[*place.unchecked_conditions, *stated.unchecked_conditions],
    )


def _merge_location(request: ParsedRequest, statement: ParsedRequest) -> LocationMention:
    location, stated = request.place.location, statement.place
    if location.area or location.near or request.place.reference.is_pronoun:
        return location
    if stated.location.area and statement.utterance.contains("finished_visit"):
        return location
    if stated.location.area or stated.location.near:
        return stated.location
    is_near = (
        location.is_stated
        or location.wants_nearest
        or (stated.reference.name and not request.place.topics)
    )
    name = stated.reference.name or stated.possible_name
    if name and is_near:
        return LocationMention(near=name)
    return location if location.is_stated else replace(location, anchor=stated.location.anchor)


def _list_lasting_terms(request: ParsedRequest, statement: ParsedRequest) -> list[TermMention]:
    """Diets and dislikes carry over. So do foods, negated if the party has just eaten them."""
    is_past = statement.utterance.contains("past_event")
    has_food = bool(request.place.list_terms(TermKind.FOOD, TermKind.DISH))
    mentions = []
    for mention in statement.place.terms:
        if mention.is_negated or mention.term.kind == TermKind.FEATURE:
            mentions.append(mention)
        elif mention.term.kind == TermKind.FOOD and not has_food:
            mentions.append(replace(mention, is_negated=is_past))
    return mentions
