"""Turns the understood parts of an unclear message into requests that the user can tap."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_preferences import FOOD_LABEL, get_interest_label
from roamlark.concierge.providers.rule_based.wording import describe_day
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.vocabulary.terms import TermKind
from roamlark.trip_planner.wording import describe_date


def list_suggested_requests(request: ParsedRequest, state: DialogueState) -> list[str]:
    return [*_list_kind_requests(request, state), *_list_day_requests(request, state)]


def _list_kind_requests(request: ParsedRequest, state: DialogueState) -> list[str]:
    kinds = (mention for mention in request.place.terms if mention.term.kind != TermKind.FEATURE)
    mention = next((mention for mention in kinds if not mention.is_negated), None)
    if mention is None:
        return []
    words = mention.text.lower()
    suggestions = [f"{words.capitalize()} options"]
    if state.find_outline(request) and get_interest_label(mention.term) not in (None, FOOD_LABEL):
        suggestions += [f"Add a stop for {words} to the trip", f"Remove the {words} from the trip"]
    return suggestions


def _list_day_requests(request: ParsedRequest, state: DialogueState) -> list[str]:
    mention, today = request.timing.date, state.local_time.date()
    if (day_count := request.trip.day_count) and day_count > 1:
        start = f" from {describe_date(mention.start)}" if mention and mention.start else ""
        return [f"Plan {day_count} days{start}"]
    if mention is None or mention.start is None or mention.start < today:
        return []
    day = describe_day(mention.start, today)
    if state.outline and mention.start in state.outline.city_names_by_date:
        day_name = day.removeprefix("on ")
        return [f"What’s planned {day}?", f"Make {day_name} slower", f"Redo {day_name}"]
    return [f"Plan a day {day}", f"Things to see {day}"]
