import asyncio
from datetime import timedelta

import pytest

from roamlark.stars.referrals import DAILY_REFERRAL_LIMIT
from roamlark.users import service as users
from roamlark.users.models import AuthMethod

ANSWERS = {
    "displayName": "Jonas",
    "currency": "SEK",
    "companionName": "Wren",
    "timeZone": "Europe/Stockholm",
}


async def post_answers(client, **answers):
    return await client.post("/v1/onboarding", json=ANSWERS | answers)


async def get_balance(client):
    return (await client.get("/v1/profile")).json()["starBalance"]


@pytest.fixture
def create_new_user(runtime, clock):
    async def create():
        async with runtime.open_transaction() as db:
            return await users.create_user(
                db, auth_method=AuthMethod.EMAIL, contact=None, now=clock.now()
            )

    return create


@pytest.fixture
async def new_user(create_new_user):
    return await create_new_user()


@pytest.fixture
async def new_client(create_client, new_user):
    return await create_client(new_user)


@pytest.fixture
def sign_up_friends(create_client, create_new_user, user):
    async def sign_up(friend_count):
        clients = [await create_client(await create_new_user()) for _ in range(friend_count)]
        return await asyncio.gather(
            *(post_answers(client, referralCode=user.referral_code) for client in clients)
        )

    return sign_up


async def test_onboarding_stores_the_answers(new_client):
    profile = (await post_answers(new_client)).json()

    assert profile.items() >= {"displayName": "Jonas", "currency": "SEK"}.items()


async def test_onboarding_creates_the_companion_as_an_egg(new_client):
    await post_answers(new_client)

    companion = (await new_client.get("/v1/stars")).json()["companion"]

    assert (companion["name"], companion["stage"]) == ("Wren", 1)


async def test_stars_require_onboarding(new_client):
    assert (await new_client.get("/v1/stars")).status_code == 403


async def test_referral_awards_50_stars_to_the_referrer(new_client, client, user):
    await post_answers(new_client, referralCode=user.referral_code.lower())

    [event] = (await client.get("/v1/stars/events")).json()["items"]

    assert (event["kind"], event["points"], event["subjectName"]) == ("referral", 50, "Jonas")


async def test_unknown_code_does_not_block_onboarding(new_client):
    assert (await post_answers(new_client, referralCode="UNKNOWN0")).json()["isOnboarded"]


async def test_own_code_awards_nothing(new_client, new_user):
    await post_answers(new_client, referralCode=new_user.referral_code)

    assert await get_balance(new_client) == 0


async def test_code_sent_after_onboarding_awards_nothing(new_client, client, user):
    await post_answers(new_client)

    await post_answers(new_client, referralCode=user.referral_code)

    assert await get_balance(client) == 0


async def test_50_parallel_submissions_of_one_sign_up_award_once(new_client, client, user):
    await asyncio.gather(
        *(post_answers(new_client, referralCode=user.referral_code) for _ in range(50))
    )

    assert await get_balance(client) == 50


async def test_50_parallel_sign_ups_award_up_to_the_daily_limit(sign_up_friends, client):
    responses = await sign_up_friends(50)

    assert {response.status_code for response in responses} == {200}
    assert await get_balance(client) == 50 * DAILY_REFERRAL_LIMIT


async def test_daily_limit_ends_after_24_hours(sign_up_friends, client, clock):
    await sign_up_friends(DAILY_REFERRAL_LIMIT)
    clock.advance_time(timedelta(hours=24))

    await sign_up_friends(1)

    assert await get_balance(client) == 50 * (DAILY_REFERRAL_LIMIT + 1)


async def test_lookup_accepts_the_code_of_another_user(new_client, user):
    assert (await new_client.get(f"/v1/referral-codes/{user.referral_code}")).json()["isValid"]


async def test_lookup_reports_an_unknown_code(new_client):
    assert not (await new_client.get("/v1/referral-codes/UNKNOWN0")).json()["isValid"]


async def test_lookup_refuses_the_code_of_a_deleted_user(new_client, create_user, clock):
    code = (await create_user(deleted_at=clock.now())).referral_code

    assert not (await new_client.get(f"/v1/referral-codes/{code}")).json()["isValid"]
