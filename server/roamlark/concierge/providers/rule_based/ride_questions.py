"""Answers questions about a ride from its quote."""

from roamlark.concierge.providers.rule_based.ride_history import is_airport
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import (
    Reply,
    describe_time,
    get_fixed_reply,
    join_sentences,
    spell_number,
)
from roamlark.concierge.tools.base import Problem, ProblemCode
from roamlark.concierge.tools.rides import RideQuery, RideQuote
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.routes import RideTopic
from roamlark.rides.locations import UNNAMED_STATION_PATTERN
from roamlark.rides.quote_schemas import RideLocationKind
from roamlark.rides.rules import CHECK_IN_TIME
from roamlark.trip_planner.wording import describe_count

# The fare in "is the metro cheaper?" is no question of its own.
OVERRIDING_TOPICS = (
    RideTopic.CANCELLATION,
    RideTopic.POSTPONEMENT,
    RideTopic.OTHER_TRANSPORT,
    RideTopic.PER_PERSON,
)
# The wording of a new quote already answers these.
QUOTED_TOPICS = {RideTopic.FARE, RideTopic.WAIT, RideTopic.DURATION, RideTopic.BOOKING}


def answer_ride_questions(
    request: ParsedRequest, ride: RideQuery, state: DialogueState
) -> Reply | None:
    topics, quote = request.route.topics, state.ride_quote
    if not (topics or request.route.stop_name):
        return None
    if state.problem:
        return describe_ride_problem(request, ride, state.problem)
    topics = next(([topic] for topic in OVERRIDING_TOPICS if topic in topics), topics)
    answers = (
        _answer_topic(topic, ride, quote) if quote else _get_fixed_answer(topic) for topic in topics
    )
    return Reply(join_sentences(*dict.fromkeys(answers), _describe_stop(request)))


def list_ride_notes(request: ParsedRequest, ride: RideQuery, quote: RideQuote) -> list[str | None]:
    """Return the answers to the questions that came with a new or changed ride."""
    is_on_card_only = quote.arrival_at is None and not quote.unlocated_address
    skipped_topics = QUOTED_TOPICS - (
        {RideTopic.FARE, RideTopic.DURATION} if is_on_card_only else set()
    )
    topics = [topic for topic in request.route.topics if topic not in skipped_topics]
    answers = (
        _get_fixed_answer(topic) if topic == RideTopic.MARGIN else _answer_topic(topic, ride, quote)
        for topic in topics
    )
    needs_cars = (quote.vehicle_count or 0) > 1 and RideTopic.SIZE not in topics
    cars = f"That takes {spell_number(quote.vehicle_count or 0)} cars." if needs_cars else None
    return [cars, *answers, _describe_stop(request)]


def describe_ride_problem(request: ParsedRequest, ride: RideQuery, problem: Problem) -> Reply:
    """Answer what needs no quote, and then ask for what the ride lacks."""
    text = get_fixed_reply(problem.problem, subject=problem.subject).text
    ends = {ProblemCode.PICKUP_REQUIRED: ride.pickup, ProblemCode.DROPOFF_REQUIRED: ride.dropoff}
    missing_end = ends.get(problem.problem)
    if missing_end and missing_end.kind == RideLocationKind.HOTEL:
        text = get_fixed_reply("ride_hotel_required").text
    elif missing_end and UNNAMED_STATION_PATTERN.fullmatch(missing_end.text or ""):
        text = get_fixed_reply("ride_station_required").text
    elif problem.problem == ProblemCode.TIME_REQUIRED:
        is_landing = ride.time_kind == "flight_at" and is_airport(ride.pickup)
        text = get_fixed_reply(
            f"ride_{'landing_at' if is_landing else ride.time_kind}_required"
        ).text
    deferral = get_fixed_reply("ride_not_quoted").text
    topics = (topic for topic in request.route.topics if topic != RideTopic.BOOKING)
    answers = (deferral if topic in QUOTED_TOPICS else _get_fixed_answer(topic) for topic in topics)
    return Reply(join_sentences(*dict.fromkeys(answers), text), problem.options)


def describe_margin(ride: RideQuery) -> str | None:
    """Return the words that relate the pickup to the flight or arrival time of `ride`."""
    time, minutes = ride.schedule.time, ride.margin_minutes
    if time is None or ride.time_kind == "pickup_at":
        return None
    if ride.time_kind == "arrive_by":
        relation = f"{_describe_minutes(minutes)} before" if minutes else "by"
        return f"to be there {relation} {time:%H:%M}"
    if is_airport(ride.pickup):
        return f"allowing for bags after your {time:%H:%M} landing"
    margin = _describe_minutes(minutes or CHECK_IN_TIME.seconds // 60)
    return f"with {margin} to spare before your {time:%H:%M} flight"


def _answer_topic(topic: RideTopic, ride: RideQuery, quote: RideQuote) -> str:
    pickup_time = describe_time(quote.pickup_at, quote.local_now)
    match topic:
        case RideTopic.FARE if quote.estimate:
            return f"About {quote.estimate} for the whole ride. The provider sets the final fare."
        case RideTopic.FARE | RideTopic.DURATION if quote.unlocated_address:
            return get_fixed_reply("ride_unlocated", subject=quote.unlocated_address).text
        case RideTopic.FARE if not quote.has_estimate:
            return get_fixed_reply("ride_no_fare").text
        case RideTopic.DURATION if quote.arrival_at:
            drive = _describe_minutes((quote.arrival_at - quote.pickup_at).seconds // 60)
            return f"About {drive} without traffic, so you’d be there by {quote.arrival_at:%H:%M}."
        case RideTopic.WAIT:
            return f"The pickup is {pickup_time}, from {quote.pickup}, once you tap Book."
        case RideTopic.SUMMARY:
            party = spell_number(ride.passenger_count)
            return f"A car for {party} from {quote.pickup} to {quote.dropoff}, {pickup_time}."
        case RideTopic.MARGIN:
            plan = ", ".join(filter(None, [f"You’d leave {pickup_time}", describe_margin(ride)]))
            return f"{plan}. {_get_fixed_answer(topic)}"
        case RideTopic.SIZE if quote.vehicle_count:
            cars = (
                f"{spell_number(quote.vehicle_count)} standard car{'s' * (quote.vehicle_count > 1)}"
            )
            party = spell_number(ride.passenger_count)
            return f"The estimate is for {cars} for {party}. {_get_fixed_answer(topic)}"
    return _get_fixed_answer(topic)


def _get_fixed_answer(topic: RideTopic) -> str:
    return get_fixed_reply(f"ride_topic_{topic}").text


def _describe_stop(request: ParsedRequest) -> str | None:
    name = request.route.stop_name
    return get_fixed_reply("ride_stop", subject=name).text if name else None


def _describe_minutes(minutes: int) -> str:
    hours, remainder = divmod(minutes, 60)
    if remainder or not hours:
        return describe_count(minutes, "minute")
    return "an hour" if hours == 1 else f"{spell_number(hours)} hours"
