"""Words the results of `plan_trip` and `list_plan_items`."""

from roamlark.concierge.providers.rule_based.search_subjects import describe_venues
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_omissions import list_unread_clauses
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_day,
    get_fixed_reply,
    join_list,
    join_sentences,
    quote_conditions,
    spell_number,
)
from roamlark.concierge.tools.plan_items import Agenda, AgendaItem, PlanItemQuery
from roamlark.concierge.tools.trips import TripOutcome, TripQuery
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.requests import Budget, Pace, TripPreferences
from roamlark.trip_planner.revisions import AddPreferences
from roamlark.trip_planner.wording import describe_label, describe_span

PREFERENCE_PHRASES: dict[Pace | Budget | None, str] = {
    Pace.RELAXED: "a slow pace",
    Pace.PACKED: "full days",
    Budget.CHEAP: "a small budget",
    Budget.MODERATE: "a mid-range budget",
    Budget.LUXURY: "a generous budget",
}


def describe_trip(
    request: ParsedRequest, query: TripQuery, outcome: TripOutcome, state: DialogueState
) -> Reply:
    unmet_conditions = (
        request.trip.unsupported_conditions
        if query.is_new_trip
        else list_unread_clauses(request, state)
    )
    unmet_note = describe_unmet_conditions(unmet_conditions)
    if not outcome.day_count:
        return Reply(join_sentences(outcome.summary, unmet_note), outcome.suggestions)
    found_names = [
        name for name in query.must_see_names if f"“{name}”" not in "".join(outcome.notes)
    ]
    times = {"arrival": query.arrival_time, "departure": query.departure_time}
    journeys = [f"your {name} at {time:%H:%M}" for name, time in times.items() if time]
    conditions = [*found_names, *_list_preferences(_get_stated_preferences(query)), *journeys]
    is_undated = query.is_new_trip and query.start_date == "tomorrow" and not request.timing.date
    text = join_sentences(
        outcome.summary,
        f"I kept in mind {join_list(conditions)}." if conditions else None,
        _describe_new_exclusions(query),
        *outcome.notes,
        unmet_note,
        "Tell me your dates and I’ll move it." if is_undated else None,
        get_fixed_reply("trip_budget").text if request.money_amount else None,
    )
    return Reply(text, ["Undo", *outcome.suggestions] if query.revisions else outcome.suggestions)


def _get_stated_preferences(query: TripQuery) -> TripPreferences:
    preferences = query.preferences
    for revision in query.revisions:
        if isinstance(revision, AddPreferences):
            changes = revision.model_dump(
                exclude={"exclusions"}, exclude_defaults=True, by_alias=False
            )
            preferences = preferences.model_copy(update=changes)
    return preferences


def _describe_new_exclusions(query: TripQuery) -> str | None:
    additions = [item for item in query.revisions if isinstance(item, AddPreferences)]
    kinds = [describe_venues(label) for item in additions for label in item.exclusions]
    return f"I’m leaving out {join_list(kinds)}." if kinds else None


def describe_unmet_conditions(conditions: list[str]) -> str | None:
    if not conditions:
        return None
    return get_fixed_reply("unused_condition", subject=quote_conditions(conditions)).text


def _list_preferences(preferences: TripPreferences) -> list[str]:
    start_time, end_time = preferences.earliest_start_time, preferences.latest_end_time
    party_size = preferences.party_size or 1
    phrases = [
        f"your party of {spell_number(party_size)}" if party_size > 1 else None,
        *map(describe_label, preferences.interests),
        *(f"{describe_label(diet)} meals" for diet in preferences.diets),
        *(f"no {describe_venues(label)}" for label in preferences.exclusions),
        PREFERENCE_PHRASES.get(preferences.pace),
        PREFERENCE_PHRASES.get(preferences.budget),
        "the children" if preferences.has_children else None,
        "little walking" if preferences.has_limited_mobility else None,
        f"nothing before {start_time:%H:%M}" if start_time else None,
        f"days that end by {end_time:%H:%M}" if end_time else None,
        f"free time {describe_span(preferences.free_time.span)}" if preferences.free_time else None,
        "wheelchair access" if preferences.needs_wheelchair_access else None,
    ]
    return [phrase for phrase in phrases if phrase]


def describe_agenda(query: PlanItemQuery, agenda: Agenda) -> Reply:
    if agenda.date is None:
        return Reply("You have nothing coming up in your Plans.", ["Plan a trip", "Things to see"])
    day = describe_day(agenda.date, agenda.today)
    if not agenda.items:
        return Reply(
            f"You have nothing planned {day}.", [f"Plan a day {day}", f"Things to see {day}"]
        )

    places = [item for item in agenda.items if item.place_name and item.time]
    first_item = (places or agenda.items)[0]
    if agenda.items[-1].date != agenda.date:
        day = f"from {day.removeprefix('on ')}"
    if len(agenda.items) == 1:
        text = f"Just one thing {day}: {_describe_item(first_item)}."
    elif query.date is None:
        text = f"Next up is {_describe_item(first_item)} {day}."
    else:
        count = spell_number(len(agenda.items))
        text = f"You have {count} things planned {day}, starting with {_describe_item(first_item)}."
    day_name = describe_day(agenda.date, agenda.today).removeprefix("on ")
    return Reply(text, [f"Make {day_name} slower", f"Make {day_name} indoors"])


def _describe_item(item: AgendaItem) -> str:
    if item.note and not item.place_name:
        return f"“{item.note.rstrip('.')}”"
    name = item.place_name or "a ride"
    return f"{name} at {item.time}" if item.time else name
