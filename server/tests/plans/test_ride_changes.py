import asyncio
from datetime import timedelta

import pytest

from roamlark.core.live_updates import Topic, get_user_channel
from roamlark.plans.models import Guest, Rsvp
from tests.plans.support import build_ride, build_ride_item, get_detail


@pytest.fixture
async def ride(save_row, user):
    return await save_row(build_ride(user))


@pytest.fixture
async def plan(create_plan, user, ride):
    return await create_plan(owner=user, items_by_day={1: [build_ride_item(ride)]})


async def test_ride_change_reaches_the_guests(client, plan, ride, other_user, save_row, runtime):
    answer = {"name": "Jonas", "rsvp": Rsvp.GOING, "created_at": runtime.clock.now()}
    await save_row(Guest(plan_id=plan.id, user_id=other_user.id, **answer))

    async with runtime.bus.subscribe(get_user_channel(other_user.id)) as topics:
        await client.post(f"/v1/rides/{ride.id}/cancellation")

        assert await asyncio.wait_for(topics.get(), timeout=10) == Topic.PLANS


async def test_ride_change_outdates_offline_copies_of_the_plan(client, plan, ride, clock):
    previous_detail = await get_detail(client, plan)
    clock.advance_time(timedelta(minutes=1))

    await client.post(f"/v1/rides/{ride.id}/cancellation")

    assert (await get_detail(client, plan))["updatedAt"] > previous_detail["updatedAt"]
