"""Follow-ups to an offer of 5 GB for 10 days in Japan and South Korea."""

import pytest

from roamlark.concierge.providers.rule_based.actions import choose_action
from roamlark.concierge.providers.rule_based.esim_questions import EsimTopic
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import get_fixed_reply
from roamlark.concierge.tools.esims import EsimOffer, EsimQuery, EsimSearchResult
from roamlark.concierge.understanding.parser import parse_request
from roamlark.concierge.understanding.routes import RideTopic
from tests.fixtures.api import START_TIME

QUERY = EsimQuery(destinations=["Japan", "South Korea"], day_count=10)
OFFER = EsimOffer(destination="Asia", data_gb=5, day_count=15, price="€18.00")
RESULT = EsimSearchResult(destinations=QUERY.destinations, day_count=10, offers=[OFFER])


def answer_follow_up(text):
    state = DialogueState(START_TIME, QUERY, answered_queries=[QUERY], esim_result=RESULT)
    return choose_action(parse_request(text, START_TIME.date()), state)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("actually drop Korea", ["Japan"]),
        ("Taiwan instead of Korea", ["Japan", "Taiwan"]),
        ("we might pop over to Taiwan", ["Japan", "South Korea", "Taiwan"]),
        ("just Taiwan", ["Taiwan"]),
    ],
)
def test_countries_can_be_edited(text, expected):
    assert answer_follow_up(text).destinations == expected


def test_added_days_extend_the_period():
    assert answer_follow_up("a week longer").day_count == 17


def test_taking_the_cheapest_admits_the_smallest_package():
    assert answer_follow_up("ill take the cheapest").min_data_gb <= 1


def test_question_about_the_amount_uses_the_offer():
    assert "500 MB a day" in answer_follow_up("is that enough for maps").text


@pytest.mark.parametrize(
    ("text", "topic"),
    [
        ("can I buy more data later", EsimTopic.TOP_UP),
        ("will I still get texts from my bank", EsimTopic.OWN_SIM),
    ],
)
def test_question_changes_no_offer(text, topic):
    assert answer_follow_up(text) == get_fixed_reply(f"esim_topic_{topic}")


@pytest.mark.parametrize("text", ["is the Louvre open today", "best gelato in Rome"])
def test_place_after_an_offer_is_no_destination(text):
    assert not isinstance(answer_follow_up(text), EsimQuery)


@pytest.mark.parametrize(("prefix", "topics"), [("esim", EsimTopic), ("ride", RideTopic)])
def test_every_topic_has_a_reply(prefix, topics):
    assert all(get_fixed_reply(f"{prefix}_topic_{topic}").text for topic in topics)
