"""Words the facts of one place, a topic at a time."""

from dataclasses import dataclass

from roamlark.concierge.providers.rule_based.search_subjects import describe_features, describe_term
from roamlark.concierge.providers.rule_based.shown_places import has_term
from roamlark.concierge.providers.rule_based.wording import (
    describe_priced_place,
    describe_time,
    describe_visit,
    join_list,
    join_phrases,
    join_sentences,
)
from roamlark.concierge.tools.locations import Anchor, Location
from roamlark.concierge.tools.place_facts import PlaceFacts
from roamlark.concierge.tools.place_lookup import PlaceLookupResult
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.vocabulary.terms import Term
from roamlark.places.categories import Category
from roamlark.places.hours import OpenState
from roamlark.places.prices import FREE_ENTRY_TEXT, PAID_ENTRY_TEXT

PRICE_LEVEL_NAMES = {1: "cheap", 2: "mid-priced", 3: "upmarket", 4: "top of the range"}
OVERVIEW_TAGS = ("live_music", "outdoor_seating", "rooftop", "vegetarian", "wheelchair")
MAX_EASY_WALK_MINUTES = 20
MAX_WALK_MINUTES = 60


@dataclass(frozen=True)
class Question:
    topics: list[QuestionTopic]
    terms: list[Term]
    """The features or foods that the place is asked to have."""
    unchecked_conditions: list[str]
    is_unlisted: bool
    """Whether it has words that no field of a listing answers."""
    is_about_week: bool
    is_about_concessions: bool

    @property
    def is_empty(self) -> bool:
        return not (self.topics or self.terms or self.unchecked_conditions or self.is_unlisted)


def describe_topic(topic: QuestionTopic, result: PlaceLookupResult, origin: Location) -> str:
    place = result.place
    match topic:
        case QuestionTopic.HOURS:
            return join_sentences(describe_hours(result), _describe_open_day(result))
        case QuestionTopic.PRICE:
            note = f"I have no room rates. {describe_contact(place)}"
            return join_sentences(
                _describe_price(result), note if place.category == Category.HOTEL else None
            )
        case QuestionTopic.CONTACT:
            return _describe_channels(place)
        case QuestionTopic.ADDRESS:
            return f"{describe_address(result)} Open in Map shows the way."
        case QuestionTopic.DISTANCE:
            return _describe_distance(result, origin)
        case QuestionTopic.DURATION:
            return f"As a rough guide, allow {result.visit_minutes} minutes for {place.name}."
        case QuestionTopic.BOOKING:
            is_listed = "reservations" in place.tags
            fact = "takes reservations" if is_listed else "doesn’t list whether you need to book"
            return f"{place.name} {fact}. {describe_contact(place)}"
        case QuestionTopic.RATING:
            return f"I have no ratings or reviews. {describe_overview(result)}"
        case QuestionTopic.OVERVIEW:
            return describe_overview(result)


def describe_overview(result: PlaceLookupResult) -> str:
    place = result.place
    tags = [tag for tag in OVERVIEW_TAGS if tag in place.tags]
    listing = join_phrases(
        f"It’s listed as “{place.kind}”", describe_features(tags) if tags else None
    )
    return join_sentences(
        f"{describe_priced_place(place)} is in {result.district or result.city}.",
        result.description or f"{listing}.",
        describe_hours(result, subject="It"),
    )


def describe_hours(result: PlaceLookupResult, *, subject: str | None = None) -> str:
    place = result.place
    name = subject or describe_priced_place(place)
    when = describe_visit_time(result)
    if place.open_state == OpenState.UNKNOWN:
        advice = "check before you go" if when == "now" else f"I can’t confirm it’s open {when}"
        return f"{name} lists no hours, so {advice}."
    if place.open_state == OpenState.OPEN:
        if result.visit_date and not result.visit_at and place.hours:
            return f"{name} is open {when}, {describe_intervals(place)}."
        closing = f"until {place.closes_at}" if place.closes_at else "as it is around the clock"
        return f"{name} is open {when}, {closing}."
    if place.closes_at:
        return f"{name} closes at {place.closes_at}, too soon for a visit {when}."
    reopening = result.next_opening and describe_time(result.next_opening, result.local_now)
    return join_sentences(
        f"{name} is closed {when}{f' and next opens {reopening}' if reopening else ''}.",
        f"The day’s hours are {describe_intervals(place)}." if place.hours else None,
    )


def describe_visit_time(result: PlaceLookupResult) -> str:
    return describe_visit(result.visit_date, result.visit_at, result.local_now) or "now"


def describe_concessions(result: PlaceLookupResult) -> str | None:
    is_complete = ";" in (result.admission or "") or result.place.price == FREE_ENTRY_TEXT
    return None if is_complete else "It lists no reduced prices, so ask about those."


def describe_week(result: PlaceLookupResult) -> str | None:
    if result.closed_weekdays:
        return f"It’s closed on {join_list(f'{day}s' for day in result.closed_weekdays)}."
    return None if result.place.open_state == OpenState.UNKNOWN else "It opens every day."


def describe_intervals(place: PlaceFacts) -> str:
    return join_list(f"{interval.start}–{interval.end}" for interval in place.hours or [])


def describe_contact(place: PlaceFacts) -> str:
    channels = {"call them": place.has_phone, "open their website": place.has_website}
    if actions := [action for action, is_listed in channels.items() if is_listed]:
        return f"Use the card to {join_list(actions, 'or')}."
    return "They list no phone number or website, so ask in person."


def describe_feature(term: Term, place: PlaceFacts) -> str:
    if has_term(place, term):
        return f"Yes, {place.name} is listed among {describe_term(term)}."
    if f"no_{term.tag}" in place.tags:
        return f"No, {place.name} is listed as having no {term.label.removeprefix('with ')}."
    return f"{place.name} isn’t listed among {describe_term(term)}, so it’s best to ask them."


def _describe_open_day(result: PlaceLookupResult) -> str | None:
    """Add the opening time to an answer that gives only the closing time."""
    place = result.place
    is_about_moment = result.visit_at or not result.visit_date
    if place.open_state == OpenState.OPEN and is_about_moment and place.closes_at and place.hours:
        return f"The day’s hours are {describe_intervals(place)}."
    return None


def _describe_price(result: PlaceLookupResult) -> str:
    place = result.place
    if place.price is None:
        return f"{place.name} lists no price."
    if place.price == FREE_ENTRY_TEXT:
        return f"{place.name} is free."
    if result.admission not in (None, "", PAID_ENTRY_TEXT):
        return f"{place.name} costs {'; '.join(map(str.strip, str(result.admission).split(';')))}."
    if place.price_level in PRICE_LEVEL_NAMES:
        return f"{place.name} is {PRICE_LEVEL_NAMES[place.price_level]} ({place.price})."
    return f"{place.name} charges for entry but lists no amount. {describe_contact(place)}"


def _describe_channels(place: PlaceFacts) -> str:
    if place.has_phone:
        return f"Here’s {place.name}. {describe_contact(place)}"
    if place.has_website:
        return f"{place.name} lists no phone number. {describe_contact(place)}"
    return f"{place.name} lists no phone number or website, so ask in person."


def describe_address(result: PlaceLookupResult) -> str:
    area = ", ".join(filter(None, [result.district, result.city]))
    address = f"at {result.address}, " if result.address else ""
    return f"{result.place.name} is {address}in {area}."


def _describe_distance(result: PlaceLookupResult, origin: Location) -> str:
    if approach := result.approach:
        ways = {
            f"{approach.walking_minutes} min on foot": approach.walking_minutes <= MAX_WALK_MINUTES,
            f"{approach.driving_minutes} min by car": approach.walking_minutes
            > MAX_EASY_WALK_MINUTES,
        }
        way = join_list((way for way, is_sensible in ways.items() if is_sensible), "or")
        return f"{result.place.name} is about {way} from {approach.origin}."
    hint = "With location on, the card shows how far that is from you."
    if origin.near:
        hint = f"I couldn’t find “{origin.near}” to measure from."
    elif origin.anchor == Anchor.HOTEL:
        hint = "To see how far that is from your hotel, ask me with the hotel’s name."
    elif result.nearest_name:
        hint = "The card shows how far that is from you."
    return f"{describe_address(result)} {hint}"
