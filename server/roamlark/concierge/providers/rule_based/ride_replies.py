"""Words the result of `quote_ride`."""

from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_time,
    join_sentences,
    spell_number,
)
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.understanding.request import ParsedRequest


def describe_ride(request: ParsedRequest, query: RideQuery, quote: RideQuote) -> Reply:
    party = f" for {spell_number(query.passenger_count)}" if query.passenger_count > 1 else ""
    route = f"from {quote.pickup} to {quote.dropoff}"
    arrival = f" and you’ll be there by {quote.arrival_at:%H:%M}" if quote.arrival_at else ""
    has_vehicle_wish = request.utterance.contains("ride_vehicle")
    text = join_sentences(
        f"About {quote.estimate}{party} {route}." if quote.estimate else f"A car{party} {route}.",
        f"Leave {describe_time(quote.pickup_at, quote.local_now)}{arrival}"
        f"{_describe_deadline(query, quote)}.",
        "For a large car or a child seat, ask when you book." if has_vehicle_wish else None,
        quote.unlocated_address
        and f"I can’t place “{quote.unlocated_address}” on the map, so there’s no estimate.",
    )
    return Reply(text, _suggest_ride_changes(request, query))


def _describe_deadline(query: RideQuery, quote: RideQuote) -> str:
    time = query.schedule.time
    if time and query.time_kind == "flight_at":
        is_landing = (quote.pickup_at.hour - time.hour) % 24 <= 1
        if is_landing:
            return f", allowing for bags after your {time:%H:%M} landing"
        return f", with two hours to spare before your {time:%H:%M} flight"
    if time and query.time_kind == "arrive_by" and not quote.arrival_at:
        return f" to be there by {time:%H:%M}"
    return ""


def _suggest_ride_changes(request: ParsedRequest, query: RideQuery) -> list[str]:
    time, mentions = query.schedule.time, request.timing.times
    suggestions = ["30 minutes earlier", "30 minutes later"] if time else ["In an hour"]
    if time and mentions and mentions[0].is_ambiguous:
        suggestions.insert(0, f"At {(time.hour + 12) % 24:02}:{time.minute:02} instead")
    if not time:
        suggestions.append("Tomorrow at 09:00")
    if query.passenger_count == 1:
        suggestions.append("For two people")
    return suggestions
