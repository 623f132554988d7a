from datetime import date

from hypothesis import given
from hypothesis import strategies as st

from roamlark.adapters.ai import TripOutline
from roamlark.concierge.providers.rule_based.actions import list_actions
from roamlark.concierge.providers.rule_based.requests import list_requests
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import REPLIES, join_sentences
from roamlark.concierge.tools.base import ProblemCode
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.rides import RideQuery
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from tests.fixtures.api import START_TIME

FRAGMENTS = (
    "table for|taxi to|from|near|in|at|on|plan|swap|add|remove|day|days|the|and|then|not|,|.|-|"
    "0|1|12|24|31|999|2nd|9999|99/99|half|may|february|tomorrow|sunday|last|more|later|instead|€|"
    "sushi|museum|airport|Rome|Japan|東京|[phone]|weekend|staying at|must see|weeks|twenty|ß|ﷺ"
)
messages = st.lists(st.sampled_from(FRAGMENTS.split("|")), min_size=1, max_size=7).map(" ".join)
last_queries = st.sampled_from([None, PlaceSearch(), RideQuery(), TripQuery(), TripLookup()])
CITY_NAMES_BY_DATE = {date(2027, 6, 12): "Rome", date(2027, 6, 13): "Paris"}
outlines = st.none() | st.builds(TripOutline, st.just(CITY_NAMES_BY_DATE), st.booleans())


@given(messages, last_queries, outlines)
def test_any_message_has_an_action(text, last_query, outline):
    state = DialogueState(
        START_TIME, last_query, search=PlaceSearch(), trip=TripQuery(), outline=outline
    )

    assert all(list_actions(request, state) for request in list_requests(text, state))


def test_every_problem_has_a_question():
    assert set(ProblemCode) <= REPLIES["problem"].keys()


def test_name_that_ends_in_a_full_stop_gets_no_second_one():
    assert join_sentences("Try Bagel Co..", "it’s open.") == "Try Bagel Co. It’s open."
