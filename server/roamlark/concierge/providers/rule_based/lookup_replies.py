"""Words the result of `get_place` as the answer to the question that was asked."""

from roamlark.concierge.providers.rule_based.search_subjects import describe_tag
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_priced_place,
    describe_time,
    describe_visit,
    join_list,
    join_sentences,
    spell_number,
)
from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.place_lookup import PlaceLookup, PlaceLookupResult
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest, Refinement
from roamlark.concierge.understanding.vocabulary.terms import Term, TermKind
from roamlark.places.hours import OpenState
from roamlark.places.prices import FREE_ENTRY_TEXT, PAID_ENTRY_TEXT

PRICE_LEVEL_NAMES = {1: "cheap", 2: "mid-priced", 3: "upmarket", 4: "top of the range"}


def describe_place(request: ParsedRequest, lookup: PlaceLookup, result: PlaceLookupResult) -> Reply:
    if result.others or result.unknown_names:
        return _describe_comparison(request, result)
    is_closed = result.place.open_state == OpenState.CLOSED
    if not lookup.is_table_request:
        return Reply(_answer_question(request, result), ["A car there", "Coffee near there"])
    if is_closed and result.visit_date:
        return Reply(_describe_hours(result), ["Find another table"])
    party = f" for {spell_number(lookup.party_size)}" if lookup.party_size else ""
    text = join_sentences(
        _describe_hours(result),
        f"I can’t make the reservation{party} myself.",
        _describe_contact(result.place),
    )
    return Reply(text, ["A car there", "Find another table"])


def _describe_comparison(request: ParsedRequest, result: PlaceLookupResult) -> Reply:
    text = join_sentences(
        *(_describe_compared_place(request, item) for item in [result, *result.others]),
        *(f"I couldn’t find “{name}”." for name in result.unknown_names),
    )
    if not result.others:
        return Reply(text, ["A car there", "Coffee near there"])
    return Reply(text, ["A car to the first one", "A car to the second one"])


def _describe_compared_place(request: ParsedRequest, result: PlaceLookupResult) -> str:
    if request.place.refinement == Refinement.CHEAPER:
        return _describe_price(result.place)
    return _answer_question(request, result) if request.place.topic else _describe_hours(result)


def _answer_question(request: ParsedRequest, result: PlaceLookupResult) -> str:
    place = result.place
    terms = [term for term in request.place.list_terms() if term.tag]
    if terms and request.utterance.contains("feature_question"):
        return _describe_feature(terms[0], result)
    if asks_for_unlisted_fact(request):
        return f"The listing of {place.name} doesn’t say. {_describe_contact(place)}"
    match request.place.topic:
        case QuestionTopic.PRICE:
            return _describe_price(place)
        case QuestionTopic.CONTACT:
            return f"Here’s {place.name}. {_describe_contact(place)}"
        case QuestionTopic.ADDRESS:
            area = ", ".join(filter(None, [result.district, result.city]))
            address = f"at {result.address}, " if result.address else ""
            hint = "Open in Map shows the way."
            if request.utterance.contains("distance_question"):
                hint = "With location on, the card shows how far that is from you."
            return f"{place.name} is {address}in {area}. {hint}"
    if request.place.topic == QuestionTopic.HOURS or request.timing.is_stated:
        return _describe_hours(result)
    introduction = f"{describe_priced_place(place)} is in {result.district or result.city}."
    return join_sentences(introduction, result.description, _describe_hours(result, subject="It"))


def asks_for_unlisted_fact(request: ParsedRequest) -> bool:
    place, utterance = request.place, request.utterance
    if place.topic in (QuestionTopic.HOURS, QuestionTopic.PRICE, QuestionTopic.ADDRESS):
        return False
    is_unknown = place.unparsed_words and utterance.contains("place_question")
    return bool(is_unknown or place.unchecked_conditions or utterance.contains("offer_question"))


def _describe_hours(result: PlaceLookupResult, *, subject: str | None = None) -> str:
    place = result.place
    name = subject or describe_priced_place(place)
    when = describe_visit(result.visit_date, result.visit_at, result.local_now) or "now"
    if place.open_state == OpenState.UNKNOWN:
        return f"{name} lists no hours, so check before you go."
    if place.open_state == OpenState.OPEN:
        if result.visit_date and not result.visit_at and place.hours:
            return f"{name} is open {when}, {_list_intervals(place)}."
        closing = f"until {place.closes_at}" if place.closes_at else "as it is around the clock"
        return f"{name} is open {when}, {closing}."
    if place.closes_at:
        return f"{name} closes at {place.closes_at}, too soon for a visit {when}."
    reopening = result.next_opening and describe_time(result.next_opening, result.local_now)
    return join_sentences(
        f"{name} is closed {when}{f' and next opens {reopening}' if reopening else ''}.",
        f"The day’s hours are {_list_intervals(place)}." if place.hours else None,
    )


def _list_intervals(place: PlaceFacts) -> str:
    return join_list(f"{interval.start}–{interval.end}" for interval in place.hours or [])


def _describe_price(place: PlaceFacts) -> str:
    if place.price is None:
        return f"{place.name} lists no price."
    if place.price == FREE_ENTRY_TEXT:
        return f"{place.name} is free."
    if place.price == PAID_ENTRY_TEXT:
        return f"{place.name} charges for entry. Tap the card for what it lists."
    if any(map(str.isdigit, place.price)) or place.price_level not in PRICE_LEVEL_NAMES:
        return f"{place.name} costs {place.price}."
    return f"{place.name} is {PRICE_LEVEL_NAMES[place.price_level]} ({place.price})."


def _describe_contact(place: PlaceFacts) -> str:
    channels = {"call them": place.has_phone, "open their website": place.has_website}
    if actions := [action for action, is_listed in channels.items() if is_listed]:
        return f"Use the card to {join_list(actions, 'or')}."
    return "They list no phone number or website, so ask in person."


def _describe_feature(term: Term, result: PlaceLookupResult) -> str:
    feature = term.label if term.kind == TermKind.FEATURE else f"for {describe_tag(str(term.tag))}"
    if term.tag in result.tags:
        return f"Yes, {result.place.name} is listed among places {feature}."
    return f"{result.place.name} isn’t listed among places {feature}, so it’s best to ask them."
