"""Builds the arguments of `plan_trip` for a change to the cities of a trip."""

from collections import Counter

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_dates import change_length, read_length_difference
from roamlark.concierge.providers.rule_based.trip_references import list_clauses
from roamlark.concierge.providers.rule_based.trip_stop_subjects import list_stop_subjects
from roamlark.concierge.providers.rule_based.trips import apply_request
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.esims import EsimQuery
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trips import MAX_REVISION_COUNT, MAX_STAY_COUNT, Stay, TripQuery
from roamlark.concierge.understanding.destinations import list_mentioned_destinations
from roamlark.concierge.understanding.gazetteer import capitalize_name, find_well_known_city_name
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, TripPreferences
from roamlark.trip_planner.revisions import Revision
from roamlark.trip_planner.wording import describe_count

DayCounts = dict[str, int]

SUGGESTED_DAY_COUNTS = (1, 2, 3)


def build_stay_change(
    request: ParsedRequest, outline: TripOutline, state: DialogueState
) -> TripQuery | Reply | None:
    utterance, clauses = request.utterance, list_clauses(request, state)
    is_other_topic = isinstance(state.last_query, EsimQuery | RideQuery) or state.is_awaiting_city
    is_about_stop = any(
        item.stops or item.term
        for clause in clauses
        for item in list_stop_subjects(clause)
        if not item.is_pronoun
    )
    is_explicit = utterance.contains("whole_trip") or (
        request.trip.list_city_names() and utterance.contains("stay_command")
    )
    if (is_other_topic and not is_explicit) or utterance.contains("restart"):
        return None
    if clauses[0].is_question or (is_about_stop and not request.trip.day_count):
        return None

    day_counts = _count_days_by_city(outline)
    if len(day_counts) > 1 and utterance.contains("reversed_order"):
        return _build_new_trip_query(dict(reversed(day_counts.items())), outline, state)
    names: list[str] = []
    dropped_names: list[str] = []
    for clause in clauses:
        for item in list_mentioned_destinations(clause.utterance):
            name = find_well_known_city_name(item.name) or capitalize_name(item.name)
            if (
                clause.utterance.has_prefix(item.span[0], "origin_prefix")
                and name not in day_counts
            ):
                continue
            is_dropped = clause.utterance.has_prefix(item.span[0], "dropped_city_prefix")
            (dropped_names if is_dropped else names).append(name)
    dropped_name = next((name for name in dropped_names if name in day_counts), None)
    if new_names := [name for name in dict.fromkeys(names) if name not in day_counts]:
        return (
            _add_or_replace_city(request, new_names[0], dropped_name, outline, state)
            if len(new_names) == 1
            else None
        )
    if dropped_name and len(day_counts) > 1:
        is_reassigned = names and utterance.contains("reassigned_days")
        new_counts = (
            {names[0]: day_counts[names[0]] + day_counts[dropped_name]} if is_reassigned else {}
        )
        return _change_stay_lengths({dropped_name: 0, **new_counts}, outline)
    if len(day_counts) < 2 or request.timing.date:
        return None
    return _change_known_cities(request, names or _list_revised_city_names(state), outline, state)


def _count_days_by_city(outline: TripOutline) -> DayCounts:
    return dict(Counter(outline.city_names_by_date.values()))


def _add_or_replace_city(
    request: ParsedRequest,
    name: str,
    dropped_name: str | None,
    outline: TripOutline,
    state: DialogueState,
) -> TripQuery | Reply | None:
    utterance = request.utterance
    day_counts = _count_days_by_city(outline)
    day_count = read_length_difference(utterance) or request.trip.day_count
    if dropped_name:
        new_counts = {
            name if city == dropped_name else city: count for city, count in day_counts.items()
        }
        return _build_new_trip_query(
            new_counts | ({name: day_count} if day_count else {}), outline, state
        )
    is_own_trip = utterance.contains("planning_verb") or (
        len(request.trip.destinations) > 1
        and all(item.day_count for item in request.trip.destinations)
    )
    if (
        utterance.contains("stay_addition")
        and not is_own_trip
        and (state.is_trip_topic or day_count or utterance.contains("verb_add"))
    ):
        if not day_count:
            options = [
                f"Add {describe_count(count, 'day')} in {name}" for count in SUGGESTED_DAY_COUNTS
            ]
            return Reply(f"How many days in {name}?", options)
        if utterance.contains("stay_at_start"):
            return _build_new_trip_query({name: day_count, **day_counts}, outline, state)
        return TripQuery(revisions=change_length(day_count), stays=[Stay(destination=name)])
    is_about_trip = state.has_unsaved_draft or utterance.contains("city_change")
    if is_about_trip and not outline.is_saved and utterance.contains("stay_replacement"):
        return apply_request(
            _build_new_trip_query({name: sum(day_counts.values())}, outline, state), request, state
        )
    return None


def _change_known_cities(
    request: ParsedRequest, names: list[str], outline: TripOutline, state: DialogueState
) -> TripQuery | Reply | None:
    utterance = request.utterance
    day_counts = _count_days_by_city(outline)
    if not names or names[0] not in day_counts:
        return None
    name = names[0]
    stated_counts = {
        city_name: item.day_count
        for item in request.trip.destinations
        if item.day_count and (city_name := find_well_known_city_name(item.name)) in day_counts
    }
    if difference := read_length_difference(utterance):
        return _change_stay_lengths({name: day_counts[name] + difference}, outline)
    if day_count := request.trip.day_count or request.bare_number:
        is_change = stated_counts or request.bare_number or utterance.contains("stay_change")
        return (
            _change_stay_lengths(stated_counts or {name: day_count}, outline) if is_change else None
        )
    if direction := utterance.contains("longer_stay") - utterance.contains("shorter_stay"):
        return _ask_for_stay_length(name, direction, day_counts)
    other_counts = {city: count for city, count in day_counts.items() if city != name}
    if utterance.contains("stay_at_start"):
        if name == next(iter(day_counts)):
            return Reply(f"The trip already starts in {name}.")
        return _build_new_trip_query({name: day_counts[name], **other_counts}, outline, state)
    if utterance.contains("last_city"):
        return _build_new_trip_query({**other_counts, name: day_counts[name]}, outline, state)
    return None


def _ask_for_stay_length(name: str, direction: int, day_counts: DayCounts) -> Reply:
    other_name = max((city for city in day_counts if city != name), key=day_counts.__getitem__)
    stay, other_stay = (
        f"{describe_count(day_counts[city] + change, 'day')} in {city}"
        for city, change in [(name, direction), (other_name, -direction)]
    )
    if direction > 0:
        question = f"Shall I add a day in {name}, or take one from {other_name}?"
    else:
        question = f"Shall I drop a day in {name}, or give it to {other_name}?"
    verb = "Add" if direction > 0 else "Drop"
    return Reply(question, [f"{verb} a day in {name}", f"Make it {stay} and {other_stay}"])


def _list_revised_city_names(state: DialogueState) -> list[str]:
    """After "make Porto 4 days", the message "no, make it 3" is about Porto too."""
    query = state.last_query
    if not (isinstance(query, TripQuery) and query.revisions):
        return []
    return [stay.destination for stay in query.stays]


def _change_stay_lengths(new_counts: DayCounts, outline: TripOutline) -> TripQuery | Reply:
    revisions: list[Revision] = []
    names = []
    # Later stays come first, so that no change moves the dates that the next one refers to.
    for name in sorted(new_counts, key=outline.list_dates, reverse=True):
        dates = outline.list_dates(name)
        revisions += change_length(max(new_counts[name], 0) - len(dates), dates[-1])
        if new_counts[name] > len(dates) or len(new_counts) == 1:
            names.append(name)
    if not revisions:
        return get_fixed_reply("stay_unchanged", subject=next(iter(new_counts)))
    return TripQuery(
        revisions=revisions[:MAX_REVISION_COUNT], stays=[Stay(destination=name) for name in names]
    )


def _build_new_trip_query(
    day_counts: DayCounts, outline: TripOutline, state: DialogueState
) -> TripQuery:
    base = state.trip or TripQuery(preferences=TripPreferences(party_size=outline.party_size))
    stays = [
        Stay(destination=name, day_count=min(count, MAX_TRIP_DAY_COUNT))
        for name, count in day_counts.items()
    ]
    changes: dict[str, object] = {
        "stays": stays[:MAX_STAY_COUNT],
        "start_date": outline.list_dates()[0],
        "day_count": min(sum(day_counts.values()), MAX_TRIP_DAY_COUNT),
    }
    if day_counts.keys().isdisjoint(outline.city_names_by_date.values()):
        changes |= {"must_see_names": [], "hotel_name": None}
    return base.model_copy(update=changes)
