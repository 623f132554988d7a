"""Builds the arguments of `plan_trip` for a change to a trip's dates or stays."""

from collections import Counter
from datetime import timedelta

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.trips import MAX_REVISION_COUNT, MAX_STAY_COUNT, Stay, TripQuery
from roamlark.concierge.understanding.intents import Intent
from roamlark.concierge.understanding.quantities import DAYS_BY_UNIT, parse_amount
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, TripPreferences
from roamlark.trip_planner.revisions import AddDays, MoveDates, RemoveDay, Revision


def build_date_shift(request: ParsedRequest, state: DialogueState) -> TripQuery | None:
    """Read "push it back a week"."""
    match = request.utterance.restore().consume_phrase("date_shift")
    is_about_trip = state.is_trip_topic or request.utterance.contains("whole_trip")
    if not (match and state.outline and is_about_trip):
        return None
    shift = timedelta(days=parse_amount(match["amount"]) * DAYS_BY_UNIT[match["unit"]])
    direction = -1 if request.utterance.contains("earlier_date") else 1
    start_date = state.outline.list_dates()[0] + direction * shift
    return TripQuery(revisions=[MoveDates(start_date=start_date)])


def build_stay_change(
    request: ParsedRequest, intent: Intent | None, state: DialogueState
) -> TripQuery | Reply | None:
    outline = state.find_outline(request)
    if outline is None or intent not in (None, Intent.PLAN_TRIP) or request.timing.date:
        return None
    day_counts = Counter(outline.city_names_by_date.values())
    if len(day_counts) < 2 or any(isinstance(item, AddDays) for item in request.revisions):
        return None

    utterance = request.utterance
    if utterance.contains("reversed_order"):
        return _plan_again(dict(reversed(day_counts.items())), outline, state)
    city_names = request.trip.list_city_names() or _list_revised_city_names(state)
    if len(city_names) != 1 or city_names[0] not in day_counts:
        return None
    [city_name], day_count = city_names, request.day_count or request.bare_number
    if day_count and (request.bare_number or utterance.contains("stay_change")):
        return _change_stay_length(city_name, day_count, outline, state)
    if utterance.contains("city_order") and not day_count:
        return _plan_again({city_name: day_counts[city_name], **day_counts}, outline, state)
    return None


def _list_revised_city_names(state: DialogueState) -> list[str]:
    """After "make Porto 4 days", the message "no, make it 3" is about Porto too."""
    query = state.last_query
    if not (isinstance(query, TripQuery) and query.revisions):
        return []
    return [stay.destination for stay in query.stays]


def _change_stay_length(
    city_name: str, day_count: int, outline: TripOutline, state: DialogueState
) -> TripQuery | Reply:
    dates = outline.list_dates(city_name)
    added_count = min(day_count, MAX_TRIP_DAY_COUNT) - len(dates)
    if added_count == 0:
        return get_fixed_reply("stay_unchanged", subject=city_name)
    if added_count < -MAX_REVISION_COUNT:
        day_counts = Counter(outline.city_names_by_date.values())
        return _plan_again({**day_counts, city_name: day_count}, outline, state)
    removals: list[Revision] = [RemoveDay(day=date) for date in reversed(dates[day_count:])]
    revisions = removals or [AddDays(day_count=added_count)]
    return TripQuery(revisions=revisions, stays=[Stay(destination=city_name)])


def _plan_again(
    day_counts: dict[str, int], outline: TripOutline, state: DialogueState
) -> TripQuery:
    base = state.trip or TripQuery(preferences=TripPreferences(party_size=outline.party_size))
    stays = [Stay(destination=name, day_count=count) for name, count in day_counts.items()]
    changes = {
        "stays": stays[:MAX_STAY_COUNT],
        "start_date": outline.list_dates()[0],
        "day_count": sum(day_counts.values()),
    }
    return base.model_copy(update=changes)
