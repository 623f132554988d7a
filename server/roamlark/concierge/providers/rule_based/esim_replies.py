"""Words the result of `search_esim_packages`."""

import re

from roamlark.concierge.providers.rule_based.esim_questions import (
    OFFER_TOPICS,
    answer_esim_topic,
    extract_esim_topics,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    get_fixed_reply,
    join_list,
    join_sentences,
)
from roamlark.concierge.tools.base import Problem
from roamlark.concierge.tools.esims import EsimOffer, EsimQuery, EsimSearchResult
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.wording import describe_count

DAY_STEPS = (7, 15, 30)
ARTICLE_PATTERN = re.compile(r"^(?=United |Netherlands|Philippines|Bahamas|Maldives|.* Republic$)")


def describe_offers(
    request: ParsedRequest, query: EsimQuery, result: EsimSearchResult, state: DialogueState
) -> Reply:
    names = [ARTICLE_PATTERN.sub("the ", name) for name in result.destinations]
    area = "worldwide" if names == ["Worldwide"] else f"in {join_list(names)}"
    trip = f"{describe_count(result.day_count, 'day')} {area}"
    if not result.offers:
        if not result.covered_destinations:
            return Reply(f"I have no eSIM for {join_list(names, 'or')}.")
        suggestions = [f"An eSIM for 7 days in {name}" for name in result.covered_destinations]
        return Reply(f"No single eSIM covers {trip}.", suggestions)

    offer = result.offers[0]
    coverage = "" if [offer.destination] == result.destinations else f" ({offer.destination})"
    is_cheapest = all(other.data_gb >= offer.data_gb for other in result.offers)
    rank = "the cheapest" if is_cheapest else "my pick"
    if offer.data_gb < (query.min_data_gb or 0):
        rank = "the most data I have"
    party_size = request.party_size or state.find_party_size(request) or 1
    is_coverage_question = request.utterance.contains("esim_coverage") and state.esim_result
    is_party_news = party_size > 1 and (request.party_size or state.esim_result is None)
    answers = _list_answers(request, result)
    text = join_sentences(
        *answers,
        "Nothing is within that budget." if _exceeds_budget(offer, request) else None,
        "None of the packages is unlimited." if request.utterance.contains("unlimited") else None,
        f"These cover {join_list(names)}." if is_coverage_question else None,
        f"{offer.price} gets you {offer.data_gb:g} GB{coverage}, valid for "
        f"{describe_count(offer.day_count, 'day')}.",
        f"That’s {rank} for {trip}.",
        "Each phone needs its own." if is_party_news and not answers else None,
    )
    larger_amounts = [
        f"At least {other.data_gb:g} GB" for other in result.offers if other.data_gb > offer.data_gb
    ]
    longer_periods = [f"For {step} days" for step in DAY_STEPS if step > offer.day_count]
    return Reply(text, [*larger_amounts[:1], *longer_periods[:1]])


def describe_esim_problem(request: ParsedRequest, problem: Problem) -> Reply:
    """Answer what needs no package, and then ask for the country."""
    answers = _list_answers(request, None)
    return Reply(join_sentences(*answers, get_fixed_reply(problem.problem).text), problem.options)


def _list_answers(request: ParsedRequest, result: EsimSearchResult | None) -> list[str]:
    topics = extract_esim_topics(request.utterance.restore())
    return [answer_esim_topic(item, request, result) for item in topics if item not in OFFER_TOPICS]


def _exceeds_budget(offer: EsimOffer, request: ParsedRequest) -> bool:
    price = float(re.sub(r"[^\d.]", "", offer.price).strip("."))
    return request.money_amount is not None and price > request.money_amount
