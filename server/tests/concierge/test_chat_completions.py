"""Runs `ChatCompletionsProvider` over HTTP against a scripted server on a loopback port."""

import asyncio
import json
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest
from pydantic import SecretStr
from sqlalchemy import text
from starlette.requests import Request
from starlette.responses import JSONResponse, Response

from dev.loopback import serve_on_loopback
from roamlark.concierge.providers.chat_completions import parse_retry_seconds
from roamlark.concierge.providers.factory import create_ai_provider
from roamlark.concierge.turn import MAX_ROUND_COUNT
from roamlark.plans.items import NewItem
from roamlark.plans.models import ItemKind

PRIVATE_TEXT = "call me at 555 123 4567 or ana@example.com, card 4111 1111 1111 1111"
PRIVATE_VALUES = ("123 4567", "ana@example.com", "4111 1111")


class ScriptedServer:
    """Answers with `responses` in order, and repeats the last one."""

    def __init__(self):
        self.reset()

    def reset(self):
        self.responses = [build_response(content="Here you are.")]
        self.requests = []
        self.bodies = []
        self.on_request = None

    async def __call__(self, scope, receive, send):
        self.requests.append(Request(scope, receive))
        self.bodies.append(await self.requests[-1].json())
        response = self.responses[min(len(self.bodies), len(self.responses)) - 1]
        if self.on_request:
            await self.on_request()
        await response(scope, receive, send)

    def get_last_tool_content(self):
        return json.loads(self.bodies[-1]["messages"][-1]["content"])


def build_response(**message):
    choice = {"message": {"role": "assistant", "content": None} | message, "finish_reason": "stop"}
    return JSONResponse({"choices": [choice]})


def build_call(name="search_places", arguments='{"categories": ["restaurant"]}', **fields):
    return {"id": "call_a", "function": {"name": name, "arguments": arguments}} | fields


@pytest.fixture(scope="module")
async def shared_server():
    server = ScriptedServer()
    async with serve_on_loopback(server) as server.address:
        yield server


@pytest.fixture
def server(shared_server):
    shared_server.reset()
    return shared_server


@pytest.fixture
async def ai_app(server, settings, start_app):
    ai_settings = settings.model_copy(
        update={
            "ai_base_url": f"http://{server.address}/v1",
            "ai_api_key": SecretStr("test-key"),
            "database_pool_size": 1,
            "ai_model": "test-model",
            "ai_recipient": "Acme AI",
            "ai_max_tokens_field": "max_completion_tokens",
        }
    )
    return await start_app(ai_settings, ai_provider=create_ai_provider(ai_settings))


@pytest.fixture
async def chat(ai_app, create_chat, create_client, user):
    return await create_chat(await create_client(user, ai_app))


async def get_status(chat):
    return (await chat.post_message("dinner")).raise_for_status().json()["message"]["status"]


async def test_request_follows_the_protocol_and_the_settings(chat, server):
    await chat.post_message("dinner")

    assert server.requests[0].url.path == "/v1/chat/completions"
    assert server.requests[0].headers["authorization"] == "Bearer test-key"
    assert server.bodies[0].keys() == {"model", "messages", "tools", "max_completion_tokens"}


async def test_private_values_reach_neither_provider_nor_database_nor_logs(
    chat, server, db, caplog
):
    server.responses.append(Response(status_code=500))

    await chat.get_reply(PRIVATE_TEXT, PRIVATE_TEXT)

    rows = (await db.execute(text("SELECT * FROM messages"))).all()
    assert (
        server.bodies[1]["messages"][1]["content"] == "call me at [phone] or [email], card [card]"
    )
    assert "chat_turn_failed" in caplog.text
    assert not [value for value in PRIVATE_VALUES if value in f"{server.bodies}{rows}{caplog.text}"]


async def test_plan_titles_and_notes_are_masked(chat, server, create_plan, user):
    note = NewItem(ItemKind.NOTE, note=PRIVATE_TEXT)
    await create_plan(owner=user, title="Ask ana@example.com", items_by_day={1: [note]})
    server.responses.insert(0, build_response(tool_calls=[build_call("list_plan_items", "{}")]))

    await chat.post_message("what is on my plan?")

    [item] = server.get_last_tool_content()["items"]
    assert item["plan_title"] == "Ask [email]"
    assert item["note"] == "call me at [phone] or [email], card [card]"


async def test_provider_gets_the_city_but_no_position_distance_name_or_id(
    chat, server, create_place, user
):
    await create_place()
    ride_call = build_call("quote_ride", '{"dropoff": {"kind": "airport"}}', id="call_b")
    server.responses.insert(0, build_response(tool_calls=[build_call(), ride_call]))

    reply = await chat.get_reply("dinner and a taxi")

    sent_text = str(server.bodies[-1]["messages"])
    forbidden_values = ("38.71", "9.13", "distance", "arrival_at", user.display_name, str(user.id))
    assert [card["type"] for card in reply["cards"]] == ["places", "ride"]
    assert "The default city is Lisbon." in sent_text
    assert not [value for value in forbidden_values if value in sent_text]


async def test_consent_to_another_recipient_does_not_count(
    ai_app, client, create_chat, create_client, user
):
    await create_chat(client)
    ai_client = await create_client(user, ai_app)

    response = await ai_client.post("/v1/chat/messages", json={"id": str(uuid4()), "text": "hi"})

    assert response.json()["params"] == {"recipient": "Acme AI"}


async def test_only_database_connection_is_free_during_a_provider_request(chat, server):
    server.on_request = chat.get_usage
    server.responses.insert(0, build_response(tool_calls=[build_call()]))

    assert await get_status(chat) == "sent"


@pytest.mark.parametrize(
    "call",
    [
        pytest.param(build_call(), id="standard"),
        pytest.param(build_call(arguments={"categories": ["restaurant"]}), id="object_arguments"),
        pytest.param(build_call(id=None), id="no_id"),
    ],
)
async def test_tool_call_gives_a_card_from_the_database(chat, server, create_place, call):
    await create_place(name="Taberna do Arco")
    server.responses.insert(0, build_response(tool_calls=[call]))

    assert await chat.get_place_names("dinner") == ["Taberna do Arco"]


async def test_vendor_fields_are_sent_back_within_the_turn(chat, server):
    fields = {"reasoning_content": "Hm.", "tool_calls": [build_call(extra_content={"sig": "x"})]}
    server.responses.insert(0, build_response(**fields))

    await chat.post_message("dinner")

    assert fields.items() <= server.bodies[1]["messages"][-2].items()


@pytest.mark.parametrize(
    ("call", "expected_key"),
    [
        (build_call(arguments='{"categories": ['), "error"),
        (build_call(arguments='{"categories": ["volcano"]}'), "error"),
        (build_call("pay_bill"), "error"),
        (build_call("get_place", '{"place_id": "invented\\u0000"}'), "problem"),
    ],
)
async def test_invalid_tool_call_is_answered_with_its_cause(chat, server, call, expected_key):
    server.responses.insert(0, build_response(tool_calls=[call]))

    reply = await chat.get_reply("dinner")

    assert expected_key in server.get_last_tool_content()
    assert reply["cards"] == []


async def test_endless_tool_calls_fail_the_message(chat, server):
    server.responses = [build_response(tool_calls=[build_call()])]

    assert await get_status(chat) == "failed"
    assert len(server.bodies) == MAX_ROUND_COUNT + 1


async def test_rate_limited_request_is_retried(chat, server):
    server.responses.insert(0, Response(status_code=429, headers={"retry-after-ms": "1"}))

    assert await get_status(chat) == "sent"


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(Response(status_code=401), id="unauthorized"),
        pytest.param(Response(status_code=429, headers={"retry-after": "60"}), id="long_wait"),
        pytest.param(JSONResponse({"error": {"code": "insufficient_quota"}}, 429), id="quota"),
        pytest.param(Response("<html>"), id="not_json"),
        pytest.param(JSONResponse({"choices": []}), id="no_choices"),
        pytest.param(build_response(), id="no_content"),
    ],
)
async def test_unusable_response_fails_the_message_without_a_retry(chat, server, response):
    server.responses = [response]

    assert await get_status(chat) == "failed"
    assert len(server.bodies) == 1


async def test_turn_timeout_fails_the_message(chat, server, ai_app):
    ai_app.state.runtime.settings.chat_turn_timeout_seconds = 0.1
    release_event = asyncio.Event()
    server.on_request = release_event.wait

    status = await get_status(chat)
    release_event.set()

    assert status == "failed"


@pytest.mark.parametrize(
    ("headers", "expected_seconds"),
    [
        ({"retry-after-ms": "250", "retry-after": "9"}, 0.25),
        ({"retry-after": "2"}, 2),
        ({"retry-after": "Fri, 14 May 2027 12:00:03 GMT"}, 3),
        ({"retry-after": "soon"}, 1),
    ],
)
def test_retry_delay_is_read_from_the_headers(headers, expected_seconds):
    now = datetime(2027, 5, 14, 12, tzinfo=UTC)

    assert parse_retry_seconds(httpx.Headers(headers), now=now) == expected_seconds
