import asyncio
from uuid import uuid4

from roamlark.adapters.ai import Completion


async def test_stalled_turns_leave_connections_for_other_routes(client, runtime, monkeypatch):
    provider = runtime.adapters.ai_provider
    turn_count = runtime.settings.database_pool_size
    all_turns_stalled = asyncio.Barrier(turn_count + 1)
    provider_resumed = asyncio.Event()

    async def complete_after_stall(conversation):
        await all_turns_stalled.wait()
        await provider_resumed.wait()
        return Completion(text="Hello")

    await client.post("/v1/consents", json={"recipient": provider.recipient})
    monkeypatch.setattr(provider, "complete", complete_after_stall)
    bodies = [{"id": str(uuid4()), "text": "Hello"} for _ in range(turn_count)]
    turns = asyncio.gather(*(client.post("/v1/chat/messages", json=body) for body in bodies))
    await asyncio.wait_for(all_turns_stalled.wait(), timeout=10)

    response = await client.get("/v1/profile")

    provider_resumed.set()
    assert response.status_code == 200
    assert all(turn.json()["reply"] for turn in await turns)
