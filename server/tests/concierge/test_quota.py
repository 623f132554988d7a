import asyncio
from collections import Counter
from datetime import UTC, datetime

import pytest

from roamlark.users.models import Tier

LISBON_MIDNIGHT = datetime(2027, 5, 14, 23, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    ("tier", "limit"), [(Tier.FREE, 20), (Tier.PLUS, 200), (Tier.PLATINUM, None)]
)
async def test_limit_follows_the_tier(create_client, create_user, tier, limit):
    client = await create_client(await create_user(tier=tier))

    usage = (await client.get("/v1/chat/usage")).json()

    assert (usage["limit"], usage["remaining"]) == (limit, limit)


async def test_parallel_sends_stop_exactly_at_the_limit(chat):
    responses = await asyncio.gather(*(chat.post_message("hello") for _ in range(25)))

    assert Counter(response.status_code for response in responses) == {200: 20, 429: 5}


async def test_count_resets_at_the_users_midnight(chat, clock):
    await chat.post_message("hello")

    clock.set_time(LISBON_MIDNIGHT)

    assert (await chat.get_usage())["remaining"] == 20


async def test_moving_east_does_not_bring_the_reset_forward(chat, client, clock):
    await chat.post_message("hello")

    await client.patch("/v1/profile", json={"timeZone": "Asia/Tokyo"})
    clock.set_time(LISBON_MIDNIGHT.replace(hour=16))

    assert (await chat.get_usage())["remaining"] == 19


async def test_moving_west_does_not_give_a_second_midnight(chat, client, clock):
    await chat.post_message("hello")
    clock.set_time(LISBON_MIDNIGHT)

    await client.patch("/v1/profile", json={"timeZone": "America/New_York"})

    assert (await chat.get_usage())["resetsAt"] == "2027-05-16T00:00:00-04:00"
