"""Finds the earlier rides of a conversation."""

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.rides import RideQuery
from roamlark.rides.quote_schemas import RideLocationInput, RideLocationKind

HOME_KINDS = (RideLocationKind.CURRENT_POSITION, RideLocationKind.HOTEL)


def list_rides(state: DialogueState) -> list[RideQuery]:
    """Return the quoted rides, oldest first, and then the one that awaits an answer."""
    queries = [*state.answered_queries, state.last_query if state.problem else None]
    return [query for query in queries if isinstance(query, RideQuery)]


def find_last_ride(state: DialogueState) -> RideQuery | None:
    query = state.last_query
    return query if isinstance(query, RideQuery) else next(reversed(list_rides(state)), None)


def find_earlier_ride(ride: RideQuery, state: DialogueState) -> RideQuery | None:
    """Return the last version of the ride before `ride`."""
    rides = reversed(list_rides(state))
    return next((item for item in rides if item.dropoff not in (None, ride.dropoff)), None)


def find_named_location(state: DialogueState, kind: RideLocationKind) -> RideLocationInput | None:
    """Return the hotel or airport whose name the user last gave."""
    ends = (end for ride in reversed(list_rides(state)) for end in (ride.dropoff, ride.pickup))
    return next((end for end in ends if end and end.kind == kind and end.text), None)


def get_dropoff(ride: RideQuery, state: DialogueState) -> RideLocationInput | None:
    """Return the drop-off of the last ride, also if the tool chose it among a trip's stops."""
    place_id = state.ride_quote.stop_place_id if ride.dropoff_stop and state.ride_quote else None
    if ride.dropoff or place_id is None:
        return ride.dropoff
    return RideLocationInput(kind=RideLocationKind.PLACE, place_id=place_id)


def is_return_ride(ride: RideQuery, state: DialogueState) -> bool:
    """Whether `ride` goes back from the drop-off of an earlier ride."""
    is_homeward = ride.dropoff is not None and ride.dropoff.kind in HOME_KINDS
    return ride.pickup is not None and any(
        get_dropoff(earlier, state) == ride.pickup
        and (is_homeward or earlier.pickup == ride.dropoff)
        for earlier in list_rides(state)
    )


def is_airport(location: RideLocationInput | None) -> bool:
    return location is not None and location.kind == RideLocationKind.AIRPORT


def is_airport_ride(ride: RideQuery) -> bool:
    return is_airport(ride.pickup) or is_airport(ride.dropoff)
