"""Builds the arguments of `search_esim_packages`."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer
from roamlark.concierge.tools.esims import (
    MAX_DATA_GB,
    MAX_DAY_COUNT,
    MAX_DESTINATION_COUNT,
    EsimQuery,
)
from roamlark.concierge.understanding.gazetteer import find_country_code, is_destination
from roamlark.concierge.understanding.quantities import Price
from roamlark.concierge.understanding.request import ParsedRequest, Refinement

# Less than any package, and than the difference between two packages.
DATA_INCREMENT_GB = 0.1
HEAVY_USE_DATA_GB = 10


def build_esim_query(request: ParsedRequest, state: DialogueState) -> EsimQuery:
    utterance = request.utterance
    names = [destination.name for destination in request.trip.destinations]
    if state.esim_result or state.outline:
        # In "data for maps and e-mail", an unknown name is a purpose and not a misspelt country.
        names = [
            name
            for name in names
            if is_destination(name) or find_country_code(name, allow_typo=True)
        ]
    is_complete = utterance.contains("esim_request")
    if not (names or is_complete) and state.is_awaiting_city:
        names = list(filter(None, [read_city_answer(request)]))
    if state.esim_result and isinstance(state.last_query, EsimQuery) and _adds_country(request):
        names = [*state.esim_result.destinations, *names]
    base = EsimQuery()
    if isinstance(state.last_query, EsimQuery) and (state.problem or not (names and is_complete)):
        base = state.last_query
    return EsimQuery(
        destinations=names[:MAX_DESTINATION_COUNT] or base.destinations,
        day_count=min(request.day_count, MAX_DAY_COUNT) if request.day_count else base.day_count,
        min_data_gb=_read_min_data_gb(request, state) or base.min_data_gb,
    )


def refine_esim_query(request: ParsedRequest, state: DialogueState) -> EsimQuery | None:
    query = build_esim_query(request, state)
    if request.utterance.contains("esim_coverage"):
        return query
    if _read_min_data_gb(request, state) and len(request.place.unparsed_words) <= 1:
        return query
    is_understood = state.is_awaiting_city or not request.place.leftovers.phrases
    return query if is_understood and query != state.last_query else None


def _adds_country(request: ParsedRequest) -> bool:
    return request.utterance.contains_any("esim_coverage", "addition")


def _read_min_data_gb(request: ParsedRequest, state: DialogueState) -> float | None:
    place = request.place
    if request.data_gb:
        return request.data_gb
    if request.utterance.contains("unlimited"):
        return MAX_DATA_GB
    if request.utterance.contains("heavy_data_use"):
        return HEAVY_USE_DATA_GB
    if place.refinement == Refinement.CHEAPER or place.price == Price.CHEAP:
        return DATA_INCREMENT_GB
    result = state.esim_result if isinstance(state.last_query, EsimQuery) else None
    if result and request.utterance.contains("more_data"):
        return min(result.offers[0].data_gb + DATA_INCREMENT_GB, MAX_DATA_GB)
    return None
