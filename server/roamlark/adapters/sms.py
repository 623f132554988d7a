from typing import Protocol

import httpx

from roamlark.core.errors import UnavailableError
from roamlark.core.http import open_http_client
from roamlark.settings import Settings


class SmsDeliveryError(UnavailableError):
    code = "sms_delivery_failed"


class SmsSender(Protocol):
    async def send_sms(self, *, phone_number: str, text: str) -> None:
        """Send `text` to an E.164 number. Raise `SmsDeliveryError` if it is not accepted."""


class HttpSmsSender:
    def __init__(self, *, url: str, api_key: str) -> None:
        self._url = url
        self._headers = {"Authorization": f"Bearer {api_key}"}

    async def send_sms(self, *, phone_number: str, text: str) -> None:
        try:
            async with open_http_client(headers=self._headers) as client:
                response = await client.post(self._url, json={"to": phone_number, "text": text})
            response.raise_for_status()
        except httpx.HTTPError as error:
            raise SmsDeliveryError(f"SMS gateway failed: {type(error).__name__}") from error


def create_sms_sender(settings: Settings) -> SmsSender | None:
    if settings.sms_gateway_url is None:
        return None
    return HttpSmsSender(
        url=settings.sms_gateway_url, api_key=settings.sms_api_key.get_secret_value()
    )
