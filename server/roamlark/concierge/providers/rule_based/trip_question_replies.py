"""Words the result of `get_trip` as the answer to the question that was asked."""

from collections import Counter

from roamlark.concierge.providers.rule_based.trip_questions import TripTopic, find_trip_topic
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_day,
    join_list,
    join_sentences,
    spell_number,
)
from roamlark.concierge.tools.trip_lookup import DayFacts, StopFacts, TripFacts, TripLookup
from roamlark.concierge.understanding.questions import QuestionTopic
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.itinerary import MEAL_ROLES, Role
from roamlark.trip_planner.wording import (
    MAX_NAMED_STOP_COUNT,
    describe_count,
    describe_date,
    describe_label,
)

MAX_DESCRIBED_DAY_COUNT = 4


def describe_trip_facts(request: ParsedRequest, lookup: TripLookup, facts: TripFacts) -> Reply:
    topic = find_trip_topic(request)
    if lookup.stop_name or lookup.label:
        return _describe_matching_stops(lookup, facts)
    if topic == TripTopic.HOURS:
        return _describe_hours(facts)
    if topic == TripTopic.LOAD:
        return _describe_load(facts, is_lightest=request.utterance.contains("lightest"))
    if lookup.meal or topic == TripTopic.MEAL:
        return _describe_meals(lookup, facts)
    if topic == TripTopic.WALKING:
        return _describe_walking(facts)
    if topic == TripTopic.COST or request.place.topic == QuestionTopic.PRICE:
        return _describe_cost(facts)
    if topic == TripTopic.TRANSFER:
        return _describe_transfer(request, facts)
    return _describe_stops(facts.days[0], facts) if lookup.date else _describe_overview(facts)


def _describe_matching_stops(lookup: TripLookup, facts: TripFacts) -> Reply:
    sentences = [
        f"{stop.name} is {describe_day(day.date, facts.today)}{_describe_times(stop, stop)}."
        for day in facts.days
        for stop in day.stops
    ]
    if not sentences and lookup.label:
        kind = describe_label(lookup.label)
        scope = describe_day(facts.days[0].date, facts.today) if lookup.date else "in the trip"
        return Reply(f"There’s nothing for {kind} {scope} yet.", [f"Add {kind} {scope}"])
    if not sentences:
        name = lookup.stop_name
        return Reply(f"I don’t see “{name}” in the trip.", [f"Add {name} to the trip"])
    suggestions = ["Swap it", "Remove it"] if len(sentences) == 1 else []
    if (other_count := len(sentences) - MAX_DESCRIBED_DAY_COUNT) > 0:
        sentences[MAX_DESCRIBED_DAY_COUNT:] = [f"The card has {spell_number(other_count)} more."]
    return Reply(join_sentences(*sentences), suggestions)


def _describe_hours(facts: TripFacts) -> Reply:
    sentences = [
        f"{describe_day(day.date, facts.today)} you’re out"
        f"{_describe_times(day.stops[0], day.stops[-1])}, "
        f"starting at {day.stops[0].name} and ending at {day.stops[-1].name}."
        for day in facts.days[:MAX_DESCRIBED_DAY_COUNT]
        if day.stops
    ]
    return Reply(join_sentences(*sentences) or "There are no stops then.")


def _describe_load(facts: TripFacts, *, is_lightest: bool) -> Reply:
    day = facts.days[0]
    day_name = describe_day(day.date, facts.today).removeprefix("on ")
    return Reply(
        f"The {'lightest' if is_lightest else 'fullest'} day is {day_name}, with "
        f"{describe_count(len(day.stops), 'stop')} and about "
        f"{_format_kilometers(day.walking_meters)} on foot.",
        [f"What’s on {day_name}?"],
    )


def _describe_times(first_stop: StopFacts, last_stop: StopFacts) -> str:
    start, end = first_stop.time, last_stop.end_time
    return f" from {start:%H:%M} to {end:%H:%M}" if start and end else ""


def _describe_meals(lookup: TripLookup, facts: TripFacts) -> Reply:
    sentences = []
    for day in facts.days:
        stops = [stop for stop in day.stops if stop.role in MEAL_ROLES]
        meals = [f"{stop.role} is {stop.name}{_describe_start(stop)}" for stop in stops]
        if meals:
            sentences.append(f"{describe_day(day.date, facts.today)}, {join_list(meals)}.")
    when = describe_day(facts.days[0].date, facts.today)
    meal = lookup.meal or Role.DINNER
    if not sentences:
        text = f"There’s no {lookup.meal or 'meal'} planned {when}."
        return Reply(text, [f"Find {meal} {when}"])
    if len(sentences) > MAX_DESCRIBED_DAY_COUNT:
        sentences[MAX_DESCRIBED_DAY_COUNT:] = ["Ask me about a later day for the rest."]
    return Reply(join_sentences(*sentences), [f"Swap {meal} {when}", f"A car to {meal} {when}"])


def _describe_walking(facts: TripFacts) -> Reply:
    days = [day for day in facts.days if day.stops] or facts.days
    longest_day = max(days, key=lambda day: day.walking_meters)
    when = describe_day(longest_day.date, facts.today)
    longest = f"{_format_kilometers(longest_day.walking_meters)} {when}"
    suggestions = [f"Less walking {when}"]
    if len(days) == 1:
        return Reply(f"Between the stops you walk about {longest}.", suggestions)
    average = _format_kilometers(sum(day.walking_meters for day in days) / len(days))
    text = f"Between the stops you walk about {average} a day. The most is {longest}."
    return Reply(text, suggestions)


def _describe_cost(facts: TripFacts) -> Reply:
    sights = [stop for stop in facts.stops if stop.role == Role.SIGHT]
    paid_count = sum(stop.has_entry_fee for stop in sights)
    free_count = sum(stop.is_free for stop in sights)
    meal_count = sum(stop.role in MEAL_ROLES for stop in facts.stops)
    text = (
        "I can’t give a total, because few places list exact prices. You have "
        f"{describe_count(meal_count, 'meal')} out and {describe_count(len(sights), 'sight')}: "
        f"{paid_count} listed as paid entry and {free_count} as free."
    )
    paid_names = [stop.name for stop in sights if stop.has_entry_fee]
    is_short = 0 < len(paid_names) <= MAX_NAMED_STOP_COUNT
    tickets = f"You need tickets for {join_list(paid_names)}." if is_short else None
    return Reply(join_sentences(text, tickets), ["Make it cheaper"])


def _describe_transfer(request: ParsedRequest, facts: TripFacts) -> Reply:
    destination_names = request.trip.list_city_names()[-1:]
    sentences = [
        f"You travel {describe_day(day.date, facts.today)}. {day.transfer}"
        for day in facts.days
        if day.transfer and destination_names in ([], [day.transfer_destination])
    ]
    return Reply(
        join_sentences(*sentences, "I can’t book flights or trains, so check the timetable.")
    )


def _describe_stops(day: DayFacts, facts: TripFacts) -> Reply:
    when = describe_day(day.date, facts.today)
    if not day.stops:
        return Reply(join_sentences(f"There are no stops {when}.", day.transfer))
    lines = [f"{stop.time:%H:%M}  {stop.name}" if stop.time else stop.name for stop in day.stops]
    count = f"{spell_number(len(lines))} stop{'s' * (len(lines) > 1)}"
    heading = join_sentences(day.transfer, f"{count} in {day.city} {when}:")
    day_name = when.removeprefix("on ")
    return Reply("\n".join([heading, *lines]), [f"Make {day_name} slower", f"Redo {day_name}"])


def _describe_overview(facts: TripFacts) -> Reply:
    day_counts = Counter(day.city for day in facts.days)
    stays = join_list(
        f"{describe_count(count, 'day')} in {city}" for city, count in day_counts.items()
    )
    dates = join_list((describe_date(facts.days[index].date) for index in (0, -1)), "to")
    return Reply(
        f"You have {stays}, {dates}, with {describe_count(len(facts.stops), 'stop')}.",
        [f"What’s on {describe_date(facts.days[0].date)}?"],
    )


def _describe_start(stop: StopFacts) -> str:
    return f" at {stop.time:%H:%M}" if stop.time else ""


def _format_kilometers(meters: float) -> str:
    return f"{round(meters / 1000, 1):g} km"
