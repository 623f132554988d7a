"""Words the results of `plan_trip` and `list_plan_items`."""

from roamlark.concierge.providers.rule_based.search_subjects import describe_venues
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_day,
    get_fixed_reply,
    join_list,
    join_sentences,
    quote_conditions,
    spell_number,
)
from roamlark.concierge.tools.plan_items import Agenda
from roamlark.concierge.tools.trips import TripOutcome, TripQuery
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.requests import Budget, Pace, TripPreferences
from roamlark.trip_planner.wording import describe_label

PREFERENCE_PHRASES: dict[Pace | Budget | None, str] = {
    Pace.RELAXED: "a slow pace",
    Pace.PACKED: "full days",
    Budget.CHEAP: "a small budget",
    Budget.MODERATE: "a mid-range budget",
    Budget.LUXURY: "a generous budget",
}


def describe_trip(request: ParsedRequest, query: TripQuery, outcome: TripOutcome) -> Reply:
    unmet_notes = describe_unmet_trip_conditions(request)
    if not outcome.day_count:
        return Reply(join_sentences(outcome.summary, *unmet_notes), outcome.suggestions)
    conditions = [*query.must_see_names, *_list_preferences(query.preferences)]
    budget_note = "I plan by price level, so I haven’t checked the total against your budget."
    text = join_sentences(
        outcome.summary,
        f"I kept in mind {join_list(conditions)}." if conditions else None,
        *outcome.notes,
        *unmet_notes,
        budget_note if request.money_amount else None,
    )
    return Reply(text, outcome.suggestions)


def describe_unmet_trip_conditions(request: ParsedRequest) -> list[str]:
    replies = []
    if conditions := request.trip.unsupported_conditions:
        subject = quote_conditions(conditions)
        replies.append(get_fixed_reply("unsupported_trip_condition", subject=subject))
    if request.utterance.contains("wheelchair_access"):
        replies.append(get_fixed_reply("wheelchair_access"))
    return [reply.text for reply in replies]


def _list_preferences(preferences: TripPreferences) -> list[str]:
    start_time = preferences.earliest_start_time
    phrases = [
        *map(describe_label, preferences.interests),
        *(f"{describe_label(diet)} meals" for diet in preferences.diets),
        *(f"no {describe_venues(label)}" for label in preferences.exclusions),
        PREFERENCE_PHRASES.get(preferences.pace),
        PREFERENCE_PHRASES.get(preferences.budget),
        "the children" if preferences.has_children else None,
        "little walking" if preferences.has_limited_mobility else None,
        f"nothing before {start_time:%H:%M}" if start_time else None,
    ]
    return [phrase for phrase in phrases if phrase]


def describe_agenda(agenda: Agenda) -> Reply:
    if agenda.date is None:
        return Reply("You have nothing coming up in your Plans.", ["Plan a trip", "Things to see"])
    day = describe_day(agenda.date, agenda.today)
    if not agenda.items:
        return Reply(
            f"You have nothing planned {day}.", [f"Plan a day {day}", f"Things to see {day}"]
        )

    first_item = next((item for item in agenda.items if item.time), agenda.items[0])
    name = first_item.place_name or (f"“{first_item.note}”" if first_item.note else "a ride")
    start = f"{name} at {first_item.time}" if first_item.time else name
    if agenda.items[-1].date != agenda.date:
        day = f"from {day.removeprefix('on ')}"
    count = f"{spell_number(len(agenda.items))} things planned {day}, starting with"
    text = f"You have {count} {start}." if len(agenda.items) > 1 else f"Just {start} {day}."
    day_name = describe_day(agenda.date, agenda.today).removeprefix("on ")
    return Reply(text, [f"Make {day_name} slower", f"Make {day_name} indoors"])
