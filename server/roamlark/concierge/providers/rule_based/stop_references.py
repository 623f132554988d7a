"""Resolves "the first stop" or "the museum" against the trip, for a search or a question."""

from roamlark.adapters.ai import OutlineStop
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.vocabulary.terms import Term


def find_numbered_stop_name(request: ParsedRequest, state: DialogueState) -> str | None:
    position, stops = request.place.reference.position, _list_stops(request, state)
    is_stop = request.utterance.contains("numbered_stop") or isinstance(state.last_query, TripQuery)
    if not (position and stops and is_stop) or request.place.reference.description:
        return None
    return stops[max(position - 1, -1)].name if position <= len(stops) else None


def find_stop_name_of_kind(term: Term, request: ParsedRequest, state: DialogueState) -> str | None:
    labels = {term.tag} if term.tag else set(term.categories)
    return next((stop.name for stop in _list_stops(request, state) if labels & stop.labels), None)


def _list_stops(request: ParsedRequest, state: DialogueState) -> list[OutlineStop]:
    outline, mention = state.find_outline(request), request.timing.date
    stops = list(outline.stops) if outline else []
    date = mention.start if mention else state.discussed_date
    city_dates = outline.list_dates(state.city_name) if outline else []
    day_stops = [stop for stop in stops if stop.date == date]
    return day_stops or [stop for stop in stops if stop.date in city_dates]
