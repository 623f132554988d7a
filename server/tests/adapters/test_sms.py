"""The contract of `SmsSender`, for the fake and for the HTTP adapter in front of a mock gateway."""

import json

import httpx
import pytest

from dev.fakes.mail import LAST_CODE_KEY, record_one_time_code
from dev.fakes.sms import SMS_CONTROL, FakeSmsSender
from roamlark.adapters.sms import HttpSmsSender, SmsDeliveryError

GATEWAY_URL = "https://sms.example/messages"


@pytest.fixture
def http_sender(respx_mock, dev_store):
    def handle_request(request):
        if SMS_CONTROL.get_value(dev_store) == "fail":
            return httpx.Response(502)
        body = json.loads(request.content)
        record_one_time_code(dev_store, address=body["to"], message=body["text"])
        return httpx.Response(202)

    respx_mock.post(GATEWAY_URL, headers={"Authorization": "Bearer key-1"}).mock(
        side_effect=handle_request
    )
    return HttpSmsSender(url=GATEWAY_URL, api_key="key-1")


@pytest.fixture(params=["http", "fake"])
def sender(request, http_sender, dev_store):
    return http_sender if request.param == "http" else FakeSmsSender(dev_store)


async def test_text_reaches_the_number(sender, dev_store):
    await sender.send_sms(phone_number="+447400123456", text="Your code is 123456.")

    assert dev_store.get_value(LAST_CODE_KEY) == {"address": "+447400123456", "code": "123456"}


async def test_refusal_raises_a_delivery_error(sender, dev_store):
    SMS_CONTROL.set_value(dev_store, "fail")

    with pytest.raises(SmsDeliveryError):
        await sender.send_sms(phone_number="+447400123456", text="Your code is 123456.")
