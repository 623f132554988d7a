"""Words the result of `get_place` as the answer to the question that was asked."""

from dataclasses import replace

from roamlark.concierge.providers.rule_based import place_sentences as sentences
from roamlark.concierge.providers.rule_based.comparison_replies import (
    describe_comparison,
    describe_top_place,
)
from roamlark.concierge.providers.rule_based.lookup_subjects import list_asked_terms
from roamlark.concierge.providers.rule_based.shown_places import list_top_places
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    join_sentences,
    quote_conditions,
    spell_number,
)
from roamlark.concierge.tools.place_lookup import PlaceLookup, PlaceLookupResult
from roamlark.concierge.understanding.parser import parse_request
from roamlark.concierge.understanding.questions import QuestionTopic, Ranking
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.places.categories import SIGHT_CATEGORIES, Category
from roamlark.places.hours import OpenState
from roamlark.places.names import normalize_name

PLACE_SUGGESTIONS = ["A car there", "Coffee near there"]
MAX_REPEATED_QUESTION_AGE = 3


def describe_place(
    request: ParsedRequest, lookup: PlaceLookup, result: PlaceLookupResult, state: DialogueState
) -> Reply:
    question = _read_question(request, lookup.name, *lookup.other_names)
    if question.is_empty and request.timing.is_stated:
        question = replace(question, topics=[QuestionTopic.HOURS])
    elif not (question.topics or lookup.other_names) and (
        earlier := _find_repeated_question(request, state)
    ):
        if QuestionTopic.PRICE in earlier.topics and request.utterance.contains("concession"):
            question = replace(earlier, is_about_concessions=True)
        question = earlier if question.is_empty else question
    ranking = request.place.reference.ranking
    if result.others or result.unknown_names:
        text = join_sentences(
            describe_comparison(question, ranking, [result, *result.others]),
            *(f"I couldn’t find “{name}”." for name in result.unknown_names),
        )
        suggestions = ["A car to the first one", "A car to the second one"]
        return Reply(text, suggestions if result.others else PLACE_SUGGESTIONS)

    if QuestionTopic.RATING in question.topics and not lookup.is_table_request:
        ranking = None
    choice = ranking and describe_top_place(ranking, result.place, state.shown_places.list_last())
    is_booking = request.utterance.contains_any("booking_verb", "table_request")
    if lookup.is_table_request and (is_booking or not choice):
        return _describe_table(lookup, result)
    answer = _answer_question(question, lookup, result)
    is_only_choice = question.is_empty or question.topics == [QuestionTopic.HOURS]
    if ranking and ranking != Ranking.BEST and is_only_choice:
        is_tied = len(list_top_places(state.shown_places.list_last(), ranking)) > 1
        answer = sentences.describe_hours(result, subject=None if is_tied else "It")
    city_note = f"That’s in {result.city}." if result.is_in_other_city else None
    return Reply(join_sentences(city_note, choice, answer), PLACE_SUGGESTIONS)


def _read_question(request: ParsedRequest, *names: str | None) -> sentences.Question:
    place, utterance = request.place, request.utterance
    name = " ".join(filter(None, names))
    is_question = utterance.contains("any_question") or utterance.text.endswith("?")
    terms = list_asked_terms(request, name) if is_question else []
    name_words = normalize_name(name).split()
    has_other_words = any(word not in name_words for word in place.unparsed_words)
    has_unlisted_term = (terms or utterance.contains("offer_question")) and not any(
        item.tag for item in terms
    )
    is_unlisted = is_question and (has_other_words or has_unlisted_term) and not place.topics
    is_about_price = place.price or request.money_amount
    topics = place.topics or ([QuestionTopic.PRICE] if is_about_price else [])
    if utterance.contains("week_question") and not topics:
        topics = [QuestionTopic.HOURS]
    conditions = list(place.unchecked_conditions)
    if QuestionTopic.PRICE in topics:
        # The listed price answers neither "is it free for children?" nor "how much is the cover?".
        terms = [term for term in terms if term.tag != "family_friendly"]
        has_subject = name or place.reference.is_pronoun or place.terms
        conditions += [place.possible_name] if place.possible_name and not has_subject else []
    return sentences.Question(
        topics=topics,
        terms=[term for term in terms if term.tag],
        unchecked_conditions=conditions,
        is_unlisted=is_unlisted and not (place.reference.ranking or utterance.contains("proposal")),
        is_about_week=utterance.contains("week_question") or bool(request.day_count),
        is_about_concessions=QuestionTopic.PRICE in topics and utterance.contains("concession"),
    )


def _find_repeated_question(
    request: ParsedRequest, state: DialogueState
) -> sentences.Question | None:
    """Return what "and the second one?" asks."""
    texts = state.question_texts if request.utterance.contains("same_question") else []
    for text in reversed(texts[-MAX_REPEATED_QUESTION_AGE:]):
        earlier = parse_request(text, state.local_time.date())
        question = _read_question(earlier, earlier.place.possible_name)
        if not question.is_empty:
            return question
    return None


def _describe_table(lookup: PlaceLookup, result: PlaceLookupResult) -> Reply:
    place = result.place
    alternatives = ["Find another table"] if place.category == Category.RESTAURANT else []
    if place.open_state == OpenState.CLOSED and result.visit_date:
        return Reply(sentences.describe_hours(result), alternatives)
    party = f" for {spell_number(lookup.party_size)}" if lookup.party_size else ""
    is_sight = place.category in SIGHT_CATEGORIES
    text = join_sentences(
        sentences.describe_hours(result),
        "I can’t buy tickets myself."
        if is_sight
        else f"I can’t make the reservation{party} myself.",
        sentences.describe_contact(place),
    )
    return Reply(text, ["A car there", *alternatives])


def _answer_question(
    question: sentences.Question, lookup: PlaceLookup, result: PlaceLookupResult
) -> str:
    place = result.place
    answers = [
        *(sentences.describe_feature(term, place) for term in question.terms),
        *(sentences.describe_topic(topic, result, lookup.location) for topic in question.topics),
        sentences.describe_concessions(result) if question.is_about_concessions else None,
        sentences.describe_week(result) if question.is_about_week else None,
    ]
    if question.unchecked_conditions and any(answers):
        answers.append(
            f"Its listing doesn’t cover {quote_conditions(question.unchecked_conditions)}."
        )
    if any(answers):
        return join_sentences(*dict.fromkeys(answers))
    if question.is_unlisted or question.unchecked_conditions:
        return f"The listing of {place.name} doesn’t say. {sentences.describe_contact(place)}"
    return sentences.describe_overview(result)
