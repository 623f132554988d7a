import asyncio

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from roamlark.stars.ledger import POINTS_BY_KIND, award_stars, get_stage
from roamlark.stars.models import Companion, StarEvent, StarEventKind
from roamlark.users.models import User

AWARD_ATTEMPTS = st.lists(
    st.tuples(st.sampled_from(StarEventKind), st.sampled_from("abcdef"), st.booleans()),
    min_size=5,
    max_size=30,
)


async def attempt_award(runtime, user, kind, ref_id, is_committed=True):
    async with runtime.open_transaction() as db:
        await award_stars(db, runtime, user_id=user.id, kind=kind, ref_id=ref_id)
        if not is_committed:
            await db.rollback()


async def award_visits(runtime, user, *, visit_count):
    for index in range(visit_count):
        await attempt_award(runtime, user, StarEventKind.VISIT, str(index))


async def claim_celebration(client, *, stage):
    return (await client.post("/v1/companion/celebrations", json={"stage": stage})).json()


@pytest.mark.parametrize(("threshold", "stage"), [(100, 2), (300, 3), (700, 4), (1500, 5)])
def test_stage_starts_at_its_threshold(threshold, stage):
    assert (get_stage(threshold - 1), get_stage(threshold)) == (stage - 1, stage)


# Each example creates its own user, so examples can share the fixtures.
@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(attempts=AWARD_ATTEMPTS)
async def test_balance_equals_ledger_after_concurrent_repeated_and_failed_awards(
    runtime, create_user, attempts
):
    user = await create_user()

    await asyncio.gather(*(attempt_award(runtime, user, *attempt) for attempt in attempts))

    awards = {(kind, ref_id) for kind, ref_id, is_committed in attempts if is_committed}
    expected_balance = sum(POINTS_BY_KIND[kind] for kind, _ in awards)
    async with runtime.open_transaction() as db:
        ledger_sum = sum(await db.scalars(select(StarEvent.points).filter_by(user_id=user.id)))
        assert (await db.get_one(User, user.id)).star_balance == ledger_sum == expected_balance
        assert (await db.get_one(Companion, user.id)).stage == get_stage(expected_balance)


async def test_history_pages_are_stable_when_an_event_is_added(runtime, user, client):
    await award_visits(runtime, user, visit_count=35)
    first_page = (await client.get("/v1/stars/events")).json()
    await attempt_award(runtime, user, StarEventKind.RECEIPT, "new")

    second_page = (await client.get(f"/v1/stars/events?cursor={first_page['nextCursor']}")).json()

    event_ids = [event["id"] for event in first_page["items"] + second_page["items"]]
    assert event_ids == sorted(set(event_ids), reverse=True)
    assert (len(event_ids), second_page["nextCursor"]) == (35, None)


async def test_history_omits_events_of_other_users(runtime, create_user, client):
    await award_visits(runtime, await create_user(), visit_count=1)

    assert (await client.get("/v1/stars/events")).json()["items"] == []


async def test_new_stage_is_uncelebrated_until_the_app_claims_it(runtime, user, get_stars):
    await award_visits(runtime, user, visit_count=10)

    assert (await get_stars())["companion"] == {"name": "Pip", "stage": 2, "celebratedStage": 1}


async def test_celebration_is_granted_to_one_of_concurrent_claims(runtime, user, client):
    await award_visits(runtime, user, visit_count=10)

    claims = await asyncio.gather(*(claim_celebration(client, stage=2) for _ in range(3)))

    assert sorted(claim["isGranted"] for claim in claims) == [False, False, True]


async def test_celebrated_stage_never_decreases(runtime, user, client):
    await award_visits(runtime, user, visit_count=10)
    await claim_celebration(client, stage=2)

    claim = await claim_celebration(client, stage=1)

    assert claim["companion"]["celebratedStage"] == 2


async def test_unreached_stage_cannot_be_celebrated(client):
    assert (await claim_celebration(client, stage=3))["isGranted"] is False


async def test_companion_can_be_renamed(client, get_stars):
    await client.patch("/v1/companion", json={"name": " ひばり "})

    assert (await get_stars())["companion"]["name"] == "ひばり"
