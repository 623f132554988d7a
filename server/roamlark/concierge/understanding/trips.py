"""Finds the destinations, length and conditions of a trip."""

import re
from dataclasses import dataclass

from roamlark.concierge.understanding.conditions import extract_unsupported_trip_conditions
from roamlark.concierge.understanding.destinations import (
    Destination,
    assign_durations,
    extract_destinations,
)
from roamlark.concierge.understanding.gazetteer import (
    find_well_known_city_name,
    is_well_known_destination,
)
from roamlark.concierge.understanding.locations import extract_name
from roamlark.concierge.understanding.quantities import Duration
from roamlark.concierge.understanding.terms import TermMention, extract_terms, is_generic_name
from roamlark.concierge.understanding.utterance import Utterance, contains_phrase
from roamlark.trip_planner.requests import Pace

LIST_ITEM_PATTERN = re.compile(r"(?!and |, )\S.*?(?= , | and |$)")


@dataclass(frozen=True)
class TripDetails:
    destinations: list[Destination]
    day_count: int | None
    terms: list[TermMention]
    must_see_names: list[str]
    hotel_name: str | None
    pace: Pace | None
    has_children: bool
    has_limited_mobility: bool
    needs_wheelchair_access: bool
    unsupported_conditions: list[str]

    def list_city_names(self) -> list[str]:
        names = (find_well_known_city_name(destination.name) for destination in self.destinations)
        return list(filter(None, names))


def extract_trip_details(utterance: Utterance, durations: list[Duration]) -> TripDetails:
    hotel_name = extract_name(utterance, "hotel_name")
    if hotel_name is None and (match := utterance.consume_phrase("plain_hotel_name")):
        hotel_name = utterance.get_source(match.span("name"))
    must_see_names = _extract_must_see_names(utterance)
    for phrase_name in ("trip_word", "esim_request", "pace_relaxed", "pace_packed"):
        utterance.consume_all(phrase_name)
    destinations = extract_destinations(utterance)
    if utterance.contains("equal_stays"):
        durations = durations[-1:] * len(destinations) or durations
    destinations = assign_durations(destinations, durations)
    paces = (pace for pace in (Pace.RELAXED, Pace.PACKED) if utterance.contains(f"pace_{pace}"))
    terms = extract_terms(utterance)
    conditions = extract_unsupported_trip_conditions(utterance, has_destination=bool(destinations))
    return TripDetails(
        destinations=destinations,
        day_count=_count_days(destinations, durations),
        terms=terms,
        must_see_names=must_see_names,
        hotel_name=hotel_name,
        pace=next(paces, None),
        has_children=utterance.contains("children"),
        has_limited_mobility=utterance.contains("limited_mobility"),
        needs_wheelchair_access=utterance.contains("wheelchair_access"),
        unsupported_conditions=conditions,
    )


def _extract_must_see_names(utterance: Utterance) -> list[str]:
    names = []
    for match in utterance.find_matches("must_see"):
        position, end = match.span("name")
        while item := LIST_ITEM_PATTERN.match(utterance.remaining, position, end):
            name = utterance.get_source(item.span())
            is_count = item[0][0].isdigit()
            is_kind = is_generic_name(item[0]) or contains_phrase(item[0], "unnamed_sights")
            if not (is_count or is_kind or is_well_known_destination(name)):
                names.append(name)
                utterance.consume_span(item.span())
            separator = re.match(r" (, and|,|and) |", utterance.remaining[item.end() : end])
            position = item.end() + len(separator[0] if separator else "")
    return names


def extract_elliptic_durations(utterance: Utterance, *, offset: int) -> list[Duration]:
    """Find the second duration of "3 days in Rome and 2 in Paris" or "... then Paris for 2"."""
    durations = []
    for match in utterance.find_matches("elliptic_duration"):
        span = match.span("count")
        name_span = match.span("name") if match.groupdict().get("name") else None
        is_stay = name_span is None or is_well_known_destination(utterance.get_source(name_span))
        if span[0] >= offset and is_stay:
            utterance.consume_span(span)
            durations.append(Duration(int(match["count"]), is_in_nights=False, span=span))
    return durations


def _count_days(destinations: list[Destination], durations: list[Duration]) -> int | None:
    if total := sum(destination.day_count or 0 for destination in destinations):
        return total
    # Three nights span four days.
    return durations[0].day_count + durations[0].is_in_nights if durations else None
