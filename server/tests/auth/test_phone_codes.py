import pytest

from dev.fakes.mail import LAST_CODE_KEY
from dev.fakes.sms import SMS_CONTROL
from tests.fixtures.api import build_client


def request_phone_code(client, phone_number, country_code="GB"):
    return client.post(
        "/v1/auth/phone-codes", json={"phoneNumber": phone_number, "countryCode": country_code}
    )


@pytest.fixture
def sign_in_by_phone(anonymous_client, submit_code, dev_store):
    async def sign_in(phone_number, country_code="GB"):
        challenge = (await request_phone_code(anonymous_client, phone_number, country_code)).json()
        code = dev_store.get_value(LAST_CODE_KEY)["code"]
        response = await submit_code({"challengeId": challenge["challengeId"], "code": code})
        return response.json()["profile"]

    return sign_in


@pytest.mark.parametrize(
    ("phone_number", "country_code"),
    [
        ("07400 123456", "GB"),
        ("+44 (0)7400-123456", "US"),
        ("0044 7400 123456", "PT"),
        ("０７４００１２３４５６", "GB"),
    ],
)
async def test_spellings_of_one_number_are_one_account(
    sign_in_by_phone, phone_number, country_code
):
    first_profile = await sign_in_by_phone("+44 7400 123456")

    second_profile = await sign_in_by_phone(phone_number, country_code)

    assert second_profile["id"] == first_profile["id"]


@pytest.mark.parametrize("phone_number", ["", "hello", "0740", "020 7946 0018", "0909 879 0123"])
async def test_number_that_is_not_a_mobile_number_is_refused(anonymous_client, phone_number):
    response = await request_phone_code(anonymous_client, phone_number)

    assert response.json()["code"] == "phone_number_invalid"


async def test_delivery_failure_is_reported(anonymous_client, dev_store):
    SMS_CONTROL.set_value(dev_store, "fail")

    response = await request_phone_code(anonymous_client, "07400 123456")

    assert response.json()["code"] == "sms_delivery_failed"


async def test_limit_per_number_counts_all_spellings(anonymous_client):
    for _ in range(5):
        await request_phone_code(anonymous_client, "07400 123456")

    response = await request_phone_code(anonymous_client, "+447400123456")

    assert response.status_code == 429


async def test_daily_limit_counts_all_numbers(start_app, settings):
    client = build_client(await start_app(settings.model_copy(update={"sms_daily_limit": 2})))

    responses = [await request_phone_code(client, f"07400 12345{index}") for index in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 503]


async def test_shared_calling_code_has_one_main_country(anonymous_client):
    countries = (await anonymous_client.get("/v1/auth/calling-codes")).json()

    assert [
        country["countryCode"]
        for country in countries
        if country["callingCode"] == 44 and country["isMainCountry"]
    ] == ["GB"]
