"""Builds the arguments of `search_esim_packages`."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.visits import read_city_answer
from roamlark.concierge.tools.esims import (
    DEFAULT_DAY_COUNT,
    MAX_DATA_GB,
    MAX_DAY_COUNT,
    MAX_DESTINATION_COUNT,
    EsimQuery,
    EsimSearchResult,
)
from roamlark.concierge.understanding.gazetteer import (
    find_country_code,
    is_country_or_region,
    is_destination,
    is_us_state,
    is_well_known_destination,
)
from roamlark.concierge.understanding.quantities import Price
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.places.cities import find_city

# Less than any package, and than the difference between two packages.
DATA_INCREMENT_GB = 0.1
HEAVY_USE_DATA_GB = 10


def build_esim_query(request: ParsedRequest, state: DialogueState) -> EsimQuery:
    names, utterance = read_destination_names(request, state), request.utterance
    is_linked = utterance.contains_any("name_correction", "esim_coverage", "both_destinations")
    is_new_request = names and utterance.contains("esim_request") and not is_linked
    base, result = EsimQuery(), None
    if isinstance(state.last_query, EsimQuery) and (state.problem or not is_new_request):
        base, result = state.last_query, None if state.problem else state.esim_result
    if isinstance(state.last_query, EsimQuery) and not state.problem:
        names = _update_destinations(names, request, state)
    day_count = _read_day_count(request, result, state)
    return EsimQuery(
        destinations=names[:MAX_DESTINATION_COUNT] or base.destinations,
        day_count=min(max(day_count, 1), MAX_DAY_COUNT) if day_count else base.day_count,
        min_data_gb=_read_min_data_gb(request, result) or base.min_data_gb,
    )


def read_destination_names(request: ParsedRequest, state: DialogueState) -> list[str]:
    destinations, utterance = request.trip.destinations, request.utterance
    names = [
        item.name for item in destinations if not utterance.has_prefix(item.span[0], "home_prefix")
    ]
    if state.esim_result or state.outline or state.city_name:
        # In "data for maps and e-mail", an unknown name is a purpose and not a misspelt country.
        is_named = utterance.contains_any("esim_request", "esim_coverage")
        names = [
            name
            for name in names
            if is_likely_destination(name) or (is_named and is_destination(name))
        ]
    if not names and utterance.contains("worldwide"):
        return ["worldwide"]
    if not (names or request.utterance.contains("esim_request")) and state.is_awaiting_city:
        return list(filter(None, [read_city_answer(request)]))
    return names


def is_likely_destination(name: str) -> bool:
    """Reject the small towns and districts that are also words or sights, such as "bank"."""
    is_known = is_well_known_destination(name) or is_us_state(name)
    return is_known or find_country_code(name, allow_typo=True) is not None


def _update_destinations(
    names: list[str], request: ParsedRequest, state: DialogueState
) -> list[str]:
    """Add `names` to the last offer's destinations, or remove some, or else replace them."""
    utterance = request.utterance.copy()
    queries = state.list_answered_queries(EsimQuery)
    last_names = queries[-1].destinations if queries else []
    last_names = last_names or (state.esim_result.destinations if state.esim_result else [])
    removed_keys = {
        _get_country_key(utterance.get_source(match.span("name")))
        for match in utterance.consume_all("removed_destination")
    }
    is_removal = not removed_keys.isdisjoint(map(_get_country_key, last_names))
    if is_removal or (names and _adds_destination(request)):
        names = [*last_names, *names]
    elif len(names) < 2 and utterance.contains("both_destinations"):
        lists = (query.destinations for query in reversed(queries))
        other_names = next((items for items in lists if items != last_names), [])
        names = [*last_names, *(names or other_names)]
    names_by_key = {_get_country_key(name): name for name in names}
    return [name for key, name in names_by_key.items() if key not in removed_keys]


def _adds_destination(request: ParsedRequest) -> bool:
    """A next leg with its own length, as in "then Thailand for two weeks", gets its own eSIM."""
    is_next_leg = request.day_count and request.utterance.contains("sequel")
    is_news = request.utterance.contains("side_trip") and not request.utterance.contains(
        "name_correction"
    )
    return (is_news or request.utterance.contains("added_destination")) and not is_next_leg


def _get_country_key(name: str) -> str:
    city = None if is_country_or_region(name) else find_city(name)
    return city.country_code if city else find_country_code(name) or name.lower()


def _read_day_count(
    request: ParsedRequest, result: EsimSearchResult | None, state: DialogueState
) -> int | None:
    utterance, mention = request.utterance.copy(), request.timing.date
    if result and request.day_count:
        is_extension = utterance.consume_phrase("added_days") or (
            utterance.contains("extra_days") and not request.trip.destinations
        )
        if is_extension or (len(request.trip.destinations) == 1 and _adds_destination(request)):
            return result.day_count + request.day_count
        if utterance.consume_phrase("removed_days"):
            return result.day_count - request.day_count
    if request.day_count:
        return request.day_count
    if mention and mention.start and utterance.consume_phrase("end_date"):
        return (mention.start - state.local_time.date()).days + 1
    if result and utterance.contains("longer_period"):
        return result.offers[0].day_count + 1
    return None


def _read_min_data_gb(request: ParsedRequest, result: EsimSearchResult | None) -> float | None:
    place, utterance = request.place, request.utterance
    amounts = [offer.data_gb for offer in result.offers] if result else []
    if request.data_gb and utterance.contains("daily_amount"):
        day_count = request.day_count or (result.day_count if result else DEFAULT_DAY_COUNT)
        return min(request.data_gb * day_count, MAX_DATA_GB)
    if request.data_gb:
        is_too_little = utterance.contains("insufficient_data")
        return request.data_gb + DATA_INCREMENT_GB * is_too_little
    if utterance.contains("most_data") and not request.money_amount:
        return MAX_DATA_GB
    if amounts and utterance.contains("less_data"):
        return min(amounts)
    if utterance.contains("heavy_data_use"):
        return max([HEAVY_USE_DATA_GB, *amounts[:1]])
    is_cheap = place.refinement == Refinement.CHEAPER or place.price == Price.CHEAP
    if is_cheap or request.money_amount or utterance.contains("least_data"):
        return DATA_INCREMENT_GB
    if amounts and utterance.contains("more_data") and not request.day_count:
        return min(amounts[0] + DATA_INCREMENT_GB, MAX_DATA_GB)
    return None
