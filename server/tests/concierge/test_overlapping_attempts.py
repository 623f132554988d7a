from uuid import uuid4

import pytest

from roamlark.adapters.ai import AiProviderError, Completion
from roamlark.concierge.models import RESERVATION_LIFETIME


@pytest.mark.parametrize("first_attempt_fails", [False, True])
async def test_late_attempt_returns_the_reply_of_its_retry(
    client, runtime, monkeypatch, first_attempt_fails
):
    provider = runtime.adapters.ai_provider
    body = {"id": str(uuid4()), "text": "Hello"}
    retry_responses = []

    async def complete_after_retry(conversation):
        monkeypatch.undo()
        runtime.clock.advance_time(RESERVATION_LIFETIME)
        retry_responses.append(await client.post("/v1/chat/messages", json=body))
        if first_attempt_fails:
            raise AiProviderError("first attempt failed")
        return Completion(text="Late reply")

    await client.post("/v1/consents", json={"recipient": provider.recipient})
    monkeypatch.setattr(provider, "complete", complete_after_retry)

    response = await client.post("/v1/chat/messages", json=body)

    assert response.json()["reply"]["id"] == retry_responses[0].json()["reply"]["id"]
