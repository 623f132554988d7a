import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.fakes.mail import MAIL_CONTROL
from roamlark.auth.models import SignInChallenge


def alter_code(credentials):
    return credentials | {"code": f"{(int(credentials['code']) + 1) % 10**6:06}"}


@pytest.fixture
def submit_incorrect_codes(request_code, submit_code):
    async def submit(attempt_count):
        credentials = await request_code()
        for _ in range(attempt_count):
            response = await submit_code(alter_code(credentials))
        return credentials, response

    return submit


async def test_first_sign_in_creates_an_account_that_needs_onboarding(request_code, submit_code):
    response = await submit_code(await request_code())

    assert response.status_code == 201
    assert response.json()["profile"]["isOnboarded"] is False


async def test_case_and_spaces_do_not_create_a_second_account(request_code, submit_code):
    first_response = await submit_code(await request_code("Ana@Example.com "))
    second_response = await submit_code(await request_code("ana@example.com"))

    assert first_response.json()["profile"]["id"] == second_response.json()["profile"]["id"]


async def test_code_is_stored_as_a_hash(request_code, db):
    credentials = await request_code()

    code_hash = await db.scalar(select(SignInChallenge.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert credentials["code"] not in code_hash


async def test_parallel_uses_of_one_code_succeed_once(request_code, submit_code):
    credentials = await request_code()

    responses = await asyncio.gather(*(submit_code(credentials) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 201), (600, 422)])
async def test_code_is_valid_for_ten_minutes(
    request_code, submit_code, clock, elapsed_seconds, expected_status
):
    credentials = await request_code()
    clock.advance_time(timedelta(seconds=elapsed_seconds))

    response = await submit_code(credentials)

    assert response.status_code == expected_status


async def test_new_code_invalidates_the_previous_code(request_code, submit_code):
    previous_credentials = await request_code()
    await request_code()

    response = await submit_code(previous_credentials)

    assert response.json()["code"] == "code_expired"


async def test_incorrect_code_reports_the_remaining_attempts(submit_incorrect_codes):
    _, response = await submit_incorrect_codes(2)

    assert response.json()["code"] == "code_incorrect"
    assert response.json()["params"] == {"count": 3}


async def test_correct_code_is_refused_after_five_failures(submit_incorrect_codes, submit_code):
    credentials, _ = await submit_incorrect_codes(5)

    response = await submit_code(credentials)

    assert response.json()["code"] == "sign_in_locked"


async def test_parallel_attempts_cannot_exceed_five(request_code, submit_code, db):
    incorrect_credentials = alter_code(await request_code())

    await asyncio.gather(*(submit_code(incorrect_credentials) for _ in range(12)))

    assert await db.scalar(select(SignInChallenge.failure_count)) == 5


async def test_new_code_does_not_reset_the_failure_count(submit_incorrect_codes):
    await submit_incorrect_codes(4)

    _, response = await submit_incorrect_codes(1)

    assert response.json()["code"] == "sign_in_locked"


async def test_second_lockout_is_twice_as_long(submit_incorrect_codes, clock):
    await submit_incorrect_codes(5)
    clock.advance_time(timedelta(minutes=5))

    _, response = await submit_incorrect_codes(5)

    assert response.json()["params"] == {"retryAfterMinutes": 10}


async def test_new_code_works_after_the_lockout(
    submit_incorrect_codes, request_code, submit_code, clock
):
    await submit_incorrect_codes(5)
    clock.advance_time(timedelta(minutes=5))

    response = await submit_code(await request_code())

    assert response.status_code == 201


@pytest.mark.parametrize(
    "emails",
    [["ana@example.com"] * 6, [f"user{index}@example.com" for index in range(31)]],
    ids=["per_address", "per_ip"],
)
async def test_code_requests_are_rate_limited(anonymous_client, emails):
    responses = [
        await anonymous_client.post("/v1/auth/email-codes", json={"email": email})
        for email in emails
    ]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


async def test_failed_delivery_keeps_the_previous_code_valid(
    anonymous_client, request_code, submit_code, dev_store
):
    credentials = await request_code()
    MAIL_CONTROL.set_value(dev_store, "fail")
    await anonymous_client.post("/v1/auth/email-codes", json={"email": "ana@example.com"})

    response = await submit_code(credentials)

    assert response.status_code == 201


@pytest.mark.parametrize("email", ["", "ana", "ana@example.com\nBcc: eve@example.com"])
async def test_malformed_address_is_refused(anonymous_client, email):
    response = await anonymous_client.post("/v1/auth/email-codes", json={"email": email})

    assert response.status_code == 422
    assert response.json()["detail"].startswith("body.email:")
