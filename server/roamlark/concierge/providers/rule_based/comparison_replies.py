"""Answers one question for several places."""

from collections import defaultdict
from collections.abc import Iterable

from roamlark.concierge.providers.rule_based import place_sentences as sentences
from roamlark.concierge.providers.rule_based.search_subjects import describe_term
from roamlark.concierge.providers.rule_based.shown_places import has_term, list_top_places
from roamlark.concierge.providers.rule_based.wording import (
    describe_priced_place,
    join_list,
    join_sentences,
)
from roamlark.concierge.tools.locations import Location
from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.place_lookup import PlaceLookupResult
from roamlark.concierge.understanding.questions import QuestionTopic, Ranking
from roamlark.concierge.understanding.vocabulary.terms import Term
from roamlark.places.hours import OpenState

MAX_DETAILED_PLACE_COUNT = 2
RANKING_LABELS = {
    Ranking.CHEAPEST: "the cheapest with a listed price",
    Ranking.NEAREST: "the nearest of these",
    Ranking.LATEST: "open latest",
    Ranking.EARLIEST: "open earliest",
}
TOPICS_BY_RANKING: dict[Ranking | None, QuestionTopic] = {
    Ranking.CHEAPEST: QuestionTopic.PRICE,
    Ranking.NEAREST: QuestionTopic.DISTANCE,
}
FIXED_ANSWERS = {
    QuestionTopic.RATING: "I have no ratings or reviews to compare them by.",
    QuestionTopic.BOOKING: "Listings don’t say whether you need to book. Use a card to ask them.",
    QuestionTopic.CONTACT: "Each card has the place’s phone number and website, if it lists them.",
    QuestionTopic.DISTANCE: "With location on, each card shows how far the place is from you.",
}


def describe_comparison(
    question: sentences.Question, ranking: Ranking | None, results: list[PlaceLookupResult]
) -> str:
    places = [result.place for result in results]
    topics = question.topics
    if not (topics or question.terms):
        if not question.is_empty:
            return "Their listings don’t say. Use a card to call the place or open its website."
        topics = [TOPICS_BY_RANKING.get(ranking, QuestionTopic.HOURS)]
    return join_sentences(
        "I have no ratings to choose by." if ranking == Ranking.BEST else None,
        *(_describe_feature(term, places) for term in question.terms),
        *(_describe_topic(topic, results) for topic in topics),
    )


def describe_top_place(ranking: Ranking, place: PlaceFacts, listed: list[PlaceFacts]) -> str:
    if ranking == Ranking.BEST:
        return "I have no ratings to go on, but this is the closest match."
    places = list_top_places(listed, ranking) or [place]
    return f"{_describe_group(map(describe_priced_place, places))} {RANKING_LABELS[ranking]}."


def _describe_topic(topic: QuestionTopic, results: list[PlaceLookupResult]) -> str:
    if topic == QuestionTopic.DISTANCE and (name := results[0].nearest_name):
        return f"{name} is the nearest to you. Each card shows the distance."
    if topic in FIXED_ANSWERS:
        return FIXED_ANSWERS[topic]
    places = [result.place for result in results]
    if topic == QuestionTopic.ADDRESS:
        return join_sentences(*map(sentences.describe_address, results))
    if topic == QuestionTopic.PRICE:
        return _describe_prices(places)
    if len(results) > MAX_DETAILED_PLACE_COUNT and topic == QuestionTopic.HOURS:
        return _describe_hours(places, sentences.describe_visit_time(results[0]))
    if len(results) > MAX_DETAILED_PLACE_COUNT and topic == QuestionTopic.OVERVIEW:
        return f"They are {join_list(f'{place.name} ({place.kind})' for place in places)}."
    return join_sentences(*(sentences.describe_topic(topic, item, Location()) for item in results))


def _describe_group(names: Iterable[str]) -> str:
    unique_names = list(dict.fromkeys(names))
    return f"{join_list(unique_names)} {'is' if len(unique_names) == 1 else 'are'}"


def _describe_feature(term: Term, places: list[PlaceFacts]) -> str:
    names = [place.name for place in places if has_term(place, term)]
    subject = _describe_group(names) if names else "None of these is"
    return f"{subject} listed among {describe_term(term)}."


def _describe_prices(places: list[PlaceFacts]) -> str:
    priced_places = [place for place in places if place.price]
    if not priced_places:
        return "None of these lists a price."
    prices = join_list(map(describe_priced_place, priced_places))
    is_complete = len(priced_places) == len(places)
    return f"The prices: {prices}.{'' if is_complete else ' The rest list none.'}"


def _describe_hours(places: list[PlaceFacts], when: str) -> str:
    names_by_state = defaultdict(list)
    for place in places:
        hours = f" ({sentences.describe_intervals(place)})" if place.hours else ""
        names_by_state[place.open_state].append(place.name + hours)
    unknown_names = names_by_state.pop(OpenState.UNKNOWN, None)
    return join_sentences(
        *(f"{_describe_group(names)} {state} {when}." for state, names in names_by_state.items()),
        f"No hours are listed for {join_list(unknown_names, 'or')}." if unknown_names else None,
    )
