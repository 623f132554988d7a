from datetime import timedelta

import pytest
from sqlalchemy import select

from roamlark.analytics.models import DailyEventCount
from roamlark.analytics.tasks import delete_old_event_counts


async def test_events_of_one_day_add_up(client, db):
    for _ in range(2):
        await client.post("/v1/events", json={"name": "map_viewed"})

    assert (await db.scalars(select(DailyEventCount.count))).all() == [2]


@pytest.mark.parametrize("body", [{"name": "custom"}, {"name": "chat_viewed", "text": "hello"}])
async def test_only_allowlisted_names_are_accepted(client, body):
    response = await client.post("/v1/events", json=body)

    assert response.status_code == 422


@pytest.mark.parametrize(("age_days", "expected_counts"), [(89, [1]), (90, [])])
async def test_counts_are_kept_for_ninety_days(
    client, runtime, clock, db, age_days, expected_counts
):
    await client.post("/v1/events", json={"name": "map_viewed"})
    clock.advance_time(timedelta(days=age_days))

    await delete_old_event_counts(runtime)

    assert (await db.scalars(select(DailyEventCount.count))).all() == expected_counts
