import asyncio

import pytest

from dev.fakes.entitlement import BILLING_PERIOD, VERIFIER_CONTROL, record_purchase
from roamlark.core.errors import UnauthorizedError
from roamlark.subscriptions.service import activate_subscription
from roamlark.subscriptions.tasks import review_expired_subscriptions
from roamlark.users.models import Tier, User


def submit_proof(client, proof):
    return client.post("/v1/subscriptions", json={"proof": proof})


@pytest.fixture
def proof(dev_store, clock):
    return record_purchase(dev_store, tier=Tier.PLUS, now=clock.now())


@pytest.fixture
async def review_after_period(client, proof, clock, runtime, user, db):
    """Subscribe and end the billing period. The returned function reviews and returns the tier."""
    await submit_proof(client, proof)
    clock.advance_time(BILLING_PERIOD)

    async def review_tier():
        await review_expired_subscriptions(runtime)
        return (await db.get(User, user.id)).tier

    return review_tier


async def test_accepted_proof_sets_the_tier(client, proof):
    response = await submit_proof(client, proof)

    assert response.json()["tier"] == "plus"


async def test_unknown_proof_is_rejected(client):
    response = await submit_proof(client, "platinum")

    assert response.json()["code"] == "proof_rejected"


async def test_expired_proof_is_rejected(client, dev_store, clock):
    expired_proof = record_purchase(dev_store, tier=Tier.PLUS, now=clock.now() - BILLING_PERIOD)

    response = await submit_proof(client, expired_proof)

    assert response.json()["code"] == "proof_rejected"


async def test_profile_update_cannot_set_the_tier(client):
    response = await client.patch("/v1/profile", json={"tier": "platinum"})

    assert response.status_code == 422


async def test_one_proof_serves_one_account(create_user, create_client, proof):
    clients = [await create_client(await create_user()) for _ in range(3)]

    responses = await asyncio.gather(*(submit_proof(client, proof) for client in clients))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_account_deleted_during_the_verification_takes_no_subscription(
    client, db, runtime, user, proof
):
    await client.delete("/v1/profile")

    with pytest.raises(UnauthorizedError):
        await activate_subscription(db, runtime, user_id=user.id, proof=proof)


async def test_tier_change_in_the_store_replaces_the_tier(client, proof, dev_store, clock):
    await submit_proof(client, proof)
    record_purchase(dev_store, tier=Tier.PLATINUM, now=clock.now(), proof=proof)

    response = await submit_proof(client, proof)

    assert response.json()["tier"] == "platinum"


async def test_expired_subscription_returns_to_free(review_after_period):
    assert await review_after_period() == Tier.FREE


async def test_renewed_subscription_keeps_its_tier(review_after_period, proof, dev_store, clock):
    record_purchase(dev_store, tier=Tier.PLUS, now=clock.now(), proof=proof)

    assert await review_after_period() == Tier.PLUS


async def test_store_outage_does_not_end_a_subscription(review_after_period, dev_store):
    VERIFIER_CONTROL.set_value(dev_store, "unavailable")

    assert await review_after_period() == Tier.PLUS
