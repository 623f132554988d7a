"""Dialogue states after a draft. It is Friday 14 May, and the draft starts on 11 June."""

from dataclasses import replace
from datetime import date

from roamlark.adapters.ai import OutlineStop, TripOutline
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_actions import choose_trip_action
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trips import Stay, TripQuery
from roamlark.concierge.understanding.intents import classify_intent
from roamlark.concierge.understanding.parser import parse_request
from roamlark.trip_planner import revisions
from roamlark.trip_planner.revisions import StopSelector
from tests.fixtures.api import START_TIME

FRIDAY, SATURDAY, SUNDAY = (date(2027, 6, day) for day in (11, 12, 13))
MET = StopSelector(name="The Metropolitan Museum of Art")
BRIDGE = StopSelector(name="Brooklyn Bridge")
STOPS = (
    OutlineStop(MET.name, FRIDAY, frozenset(["sight", "museum"]), 600, 120),
    OutlineStop("Smith & Wollensky", FRIDAY, frozenset(["lunch", "restaurant"]), 780, 60),
    OutlineStop("United Nations Headquarters", FRIDAY, frozenset(["sight", "landmark"]), 900, 45),
    OutlineStop(BRIDGE.name, SATURDAY, frozenset(["sight", "landmark", "bridge"]), 600, 30),
    OutlineStop("Valerie", SATURDAY, frozenset(["dinner", "restaurant"]), 1140, 75),
)
DRAFT = TripQuery(stays=[Stay(destination="New York")], start_date=FRIDAY, day_count=3)
AFTER_DRAFT = DialogueState(
    START_TIME,
    last_query=DRAFT,
    trip=DRAFT,
    is_trip_topic=True,
    outline=TripOutline(
        dict.fromkeys([FRIDAY, SATURDAY, SUNDAY], "New York City"), is_saved=False, stops=STOPS
    ),
)
AFTER_SEARCH = replace(
    AFTER_DRAFT,
    last_query=PlaceSearch(),
    is_trip_topic=False,
    listed_place_ids=["osm:n1", "osm:n2"],
    focused_place_id="osm:n1",
    place_names_by_id={"osm:n1": "Uno", "osm:n2": "Due"},
)
AFTER_RIDE = replace(AFTER_DRAFT, last_query=RideQuery(), is_trip_topic=False)
SLOWER_SATURDAY = revisions.ChangePace(direction="slower", day=SATURDAY)


def parse_text(text):
    return parse_request(text, START_TIME.date(), [FRIDAY, SATURDAY, SUNDAY])


def read_action(text, state=AFTER_DRAFT):
    request = parse_text(text)
    return choose_trip_action(request, classify_intent(request), state)


def read_revisions(text, state=AFTER_DRAFT):
    return read_action(text, state).revisions


def build_state_after(revision, **values):
    return replace(AFTER_DRAFT, last_query=TripQuery(revisions=[revision]), **values)
