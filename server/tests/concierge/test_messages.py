from datetime import timedelta
from uuid import uuid4

import pytest

from dev.fakes.ai import AI_CONTROL
from roamlark.concierge.models import Message, MessageRole, MessageStatus
from roamlark.concierge.tasks import fail_abandoned_messages


@pytest.fixture
async def sending_message(save_row, user, clock):
    return await save_row(
        Message(
            user_id=user.id,
            role=MessageRole.USER,
            status=MessageStatus.SENDING,
            text="hello",
            created_at=clock.now(),
        )
    )


async def test_message_without_consent_is_refused_and_not_stored(client):
    response = await client.post("/v1/chat/messages", json={"id": str(uuid4()), "text": "hello"})

    assert response.status_code == 403
    assert response.json()["params"] == {"recipient": "Roamlark Assistant"}
    assert (await client.get("/v1/chat/messages")).json()["items"] == []


async def test_message_after_revoked_consent_is_refused(chat, client):
    [consent] = (await client.get("/v1/consents")).json()
    await client.delete(f"/v1/consents/{consent['id']}")

    assert (await chat.post_message("hello")).json()["code"] == "consent_required"


async def test_preview_is_masked_and_stores_nothing(chat, client):
    response = await client.post("/v1/chat/preview", json={"text": "call 555 123 4567"})

    assert response.json()["maskedText"] == "call [phone]"
    assert await chat.list_messages() == []


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        pytest.param(" \n", "message_empty", id="blank"),
        pytest.param("a" * 2001, "message_too_long", id="long"),
        pytest.param("a\x00b", "message_has_unsupported_character", id="nul"),
        pytest.param("a" * 300_000, "body_too_large", id="oversized"),
    ],
)
async def test_invalid_text_is_refused_with_its_cause(chat, text, expected_code):
    assert (await chat.post_message(text)).json()["code"] == expected_code


async def test_repeated_id_returns_the_stored_reply(chat):
    message_id = str(uuid4())

    first_reply = await chat.get_reply("hello", id=message_id)

    assert await chat.get_reply("hello", id=message_id) == first_reply
    assert (await chat.get_usage())["remaining"] == 19


async def test_another_users_message_id_is_not_found(chat, create_chat, create_client, create_user):
    message_id = str(uuid4())
    await chat.post_message("hello", id=message_id)
    other_chat = await create_chat(await create_client(await create_user()))

    assert (await other_chat.post_message("hello", id=message_id)).status_code == 404


async def test_provider_failure_leaves_the_message_failed_and_uncounted(chat, dev_store):
    AI_CONTROL.set_value(dev_store, "failing")

    turn = (await chat.post_message("hello")).json()

    assert (turn["message"]["status"], turn["reply"]) == ("failed", None)
    assert turn["usage"]["remaining"] == 20


async def test_retry_moves_the_same_message_next_to_its_reply(chat, dev_store):
    AI_CONTROL.set_value(dev_store, "failing")
    message = (await chat.post_message("hello")).json()["message"]
    AI_CONTROL.set_value(dev_store, "normal")
    await chat.post_message("thanks")

    await chat.post_message(message["text"], id=message["id"])

    messages = await chat.list_messages()
    assert [item["text"] for item in messages[1::2]] == ["hello", "thanks"]
    assert [item["status"] for item in messages] == ["sent"] * 4


async def test_retry_during_the_first_attempt_is_a_conflict(chat, sending_message):
    response = await chat.post_message("hello", id=str(sending_message.id))

    assert response.json()["code"] == "message_in_progress"


async def test_message_of_a_crashed_process_becomes_failed(chat, sending_message, runtime, clock):
    clock.advance_time(timedelta(seconds=15))

    await fail_abandoned_messages(runtime)

    assert [message["status"] for message in await chat.list_messages()] == ["failed"]


async def test_pages_cover_the_thread_newest_first(chat, client):
    await chat.get_reply("hello", "thanks")

    first_page = (await client.get("/v1/chat/messages", params={"limit": 3})).json()
    params = {"limit": 3, "before": first_page["nextCursor"]}
    last_page = (await client.get("/v1/chat/messages", params=params)).json()

    assert first_page["items"] + last_page["items"] == await chat.list_messages()
    assert (last_page["items"][0]["text"], last_page["nextCursor"]) == ("hello", None)
