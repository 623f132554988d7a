"""Words the result of `quote_ride`."""

from roamlark.concierge.providers.rule_based.ride_questions import describe_margin, list_ride_notes
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_time,
    get_fixed_reply,
    join_sentences,
    spell_number,
)
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.times import TimeRole


def describe_ride(request: ParsedRequest, query: RideQuery, quote: RideQuote) -> Reply:
    party = f" for {spell_number(query.passenger_count)}" if query.passenger_count > 1 else ""
    route = f"from {quote.pickup} to {quote.dropoff}"
    ride_back = _find_ride_back(request)
    text = join_sentences(
        f"About {quote.estimate}{party} {route}." if quote.estimate else f"A car{party} {route}.",
        _describe_pickup(query, quote),
        quote.unlocated_address
        and get_fixed_reply("ride_unlocated", subject=quote.unlocated_address).text,
        *list_ride_notes(request, query, quote),
        ride_back and get_fixed_reply("ride_back_separately").text,
    )
    return Reply(text, [*filter(None, [ride_back]), *_suggest_ride_changes(request, query)])


def _describe_pickup(query: RideQuery, quote: RideQuote) -> str:
    text = f"Leave {describe_time(quote.pickup_at, quote.local_now)}"
    margin = describe_margin(query)
    if query.schedule.minutes_from_now == 0:
        text += " (the earliest pickup)"
    if margin and query.time_kind == "arrive_by":
        return f"{text} {margin}."
    if quote.arrival_at:
        text += f" and you’ll be there by {quote.arrival_at:%H:%M}"
    return f"{text}, {margin}." if margin else f"{text}."


def _find_ride_back(request: ParsedRequest) -> str | None:
    """Return the request for the second ride of "there at 7 and back at 11"."""
    mentions = (item for item in request.timing.times[1:] if item.role == TimeRole.RETURN)
    return next((f"And back at {mention.text}" for mention in mentions), None)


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
