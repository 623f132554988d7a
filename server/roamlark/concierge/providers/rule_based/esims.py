"""Builds the arguments of `search_esim_packages`, and words its result."""

from roamlark.concierge.providers.rule_based.searches import read_city_answer
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, join_list, join_sentences
from roamlark.concierge.tools.esims import (
    MAX_DAY_COUNT,
    MAX_DESTINATION_COUNT,
    EsimQuery,
    EsimSearchResult,
)
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.wording import describe_count

DATA_STEPS_GB = (5, 10, 20)
DAY_STEPS = (7, 15, 30)


def build_esim_query(request: ParsedRequest, state: DialogueState) -> EsimQuery:
    base = state.last_query if isinstance(state.last_query, EsimQuery) else EsimQuery()
    names = [destination.name for destination in request.trip.destinations]
    if not names and state.is_awaiting_city and (answer := read_city_answer(request)):
        names = [answer]
    return EsimQuery(
        destinations=names[:MAX_DESTINATION_COUNT] or base.destinations,
        day_count=min(request.day_count, MAX_DAY_COUNT) if request.day_count else base.day_count,
        min_data_gb=request.data_gb or base.min_data_gb,
    )


def refine_esim_query(request: ParsedRequest, state: DialogueState) -> EsimQuery | None:
    query = build_esim_query(request, state)
    is_understood = state.is_awaiting_city or not request.place.unparsed_words
    return query if is_understood and query != state.last_query else None


def describe_offers(request: ParsedRequest, query: EsimQuery, result: EsimSearchResult) -> Reply:
    need = f"{describe_count(result.day_count, 'day')} in {join_list(result.destinations)}"
    if not result.offers:
        amount = f" with {query.min_data_gb:g} GB" if query.min_data_gb else ""
        suggestions = [f"A 1 GB eSIM for 7 days in {name}" for name in result.destinations]
        can_be_smaller = (
            len(suggestions) > 1 or result.day_count > 7 or (query.min_data_gb or 0) > 1
        )
        return Reply(
            f"No single eSIM covers {need}{amount}.", suggestions if can_be_smaller else []
        )

    offer = result.offers[0]
    coverage = "" if [offer.destination] == result.destinations else f" ({offer.destination})"
    text = join_sentences(
        f"{offer.price} gets you {offer.data_gb:g} GB{coverage}, valid for "
        f"{describe_count(offer.day_count, 'day')}.",
        f"That’s my pick for {need}.",
        "None of the packages is unlimited." if request.utterance.contains("unlimited") else None,
    )
    larger_amounts = [f"At least {step} GB" for step in DATA_STEPS_GB if step > offer.data_gb]
    longer_periods = [f"For {step} days" for step in DAY_STEPS if step > offer.day_count]
    return Reply(text, [*larger_amounts[:1], *longer_periods[:1]])
