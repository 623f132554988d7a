"""Answers questions about eSIMs and about the packages on offer."""

from enum import StrEnum

from roamlark.concierge.providers.rule_based.wording import (
    get_fixed_reply,
    join_list,
    join_sentences,
)
from roamlark.concierge.tools.esims import EsimOffer, EsimSearchResult
from roamlark.concierge.understanding.gazetteer import find_country_code
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.esims.offers import TYPICAL_GB_PER_DAY
from roamlark.trip_planner.wording import describe_count

HEAVY_GB_PER_DAY = 1


class EsimTopic(StrEnum):
    """An earlier topic hides its words from the later ones."""

    POSTPONEMENT = "postponement"
    BALANCE = "balance"
    REFUND = "refund"
    TROUBLE = "trouble"
    DEFINITION = "definition"
    TOP_UP = "top_up"
    HOTSPOT = "hotspot"
    AMOUNT = "amount"
    SEPARATE = "separate"
    SHARING = "sharing"
    OWN_SIM = "own_sim"
    ROAMING = "roaming"
    START = "start"
    INSTALL = "install"
    COMPATIBILITY = "compatibility"
    APPS = "apps"
    CALLS = "calls"
    VALIDITY = "validity"
    RENEWAL = "renewal"
    NETWORK = "network"
    COUNTRIES = "countries"
    COMPARISON = "comparison"
    PURCHASE = "purchase"
    PRICE = "price"


# The calls in "is that enough for WhatsApp calls?" are no question of their own.
OVERRIDING_TOPICS = (EsimTopic.REFUND, EsimTopic.TROUBLE, EsimTopic.AMOUNT)
# The wording of an offer already answers these.
OFFER_TOPICS = {EsimTopic.PRICE, EsimTopic.COMPARISON, EsimTopic.TROUBLE, EsimTopic.APPS}


def extract_esim_topics(utterance: Utterance) -> list[EsimTopic]:
    topics = [topic for topic in EsimTopic if utterance.consume_all(f"esim_topic_{topic}")]
    overriding_topics = ([topic] for topic in OVERRIDING_TOPICS if topic in topics)
    specific_topics: list[EsimTopic] = [topic for topic in topics if topic != EsimTopic.PURCHASE]
    return next(overriding_topics, specific_topics or topics)


def answer_esim_topic(
    topic: EsimTopic, request: ParsedRequest, result: EsimSearchResult | None
) -> str:
    text = get_fixed_reply(f"esim_topic_{topic}").text
    if result is None:
        return text
    offer = result.offers[0]
    match topic:
        case EsimTopic.AMOUNT:
            return join_sentences(_assess_amount(request, result), text)
        case EsimTopic.COMPARISON:
            offers = sorted(result.offers, key=lambda item: item.data_gb)
            return join_sentences(f"I have {join_list(map(_describe_offer, offers))}.", text)
        case EsimTopic.PRICE | EsimTopic.VALIDITY:
            return join_sentences(f"It’s {_describe_offer(offer)}.", text)
        case EsimTopic.COUNTRIES if find_country_code(
            offer.destination
        ) and request.utterance.contains("esim_coverage"):
            return "That package covers one country. Name any other to add it."
    return text


def _describe_offer(offer: EsimOffer) -> str:
    return f"{offer.data_gb:g} GB for {describe_count(offer.day_count, 'day')} at {offer.price}"


def _assess_amount(request: ParsedRequest, result: EsimSearchResult) -> str:
    data_gb = request.data_gb or result.offers[0].data_gb
    daily_gb = data_gb / result.day_count
    verdict = "enough for maps and messages, but tight for social media or video"
    if daily_gb >= HEAVY_GB_PER_DAY:
        verdict = "plenty for maps, messages and social media, with some video"
    elif daily_gb >= TYPICAL_GB_PER_DAY:
        verdict = "enough for maps, messages and some social media, but not for much video"
    daily = f"{daily_gb:.1f} GB" if daily_gb >= 1 else f"{round(daily_gb * 1000, -1):.0f} MB"
    days = describe_count(result.day_count, "day")
    return f"{data_gb:g} GB over {days} is about {daily} a day: {verdict}."
