from enum import StrEnum
from typing import Protocol
from uuid import UUID

from roamlark.adapters.json_api import JsonApi, ProviderModel
from roamlark.settings import Settings


class ChargeStatus(StrEnum):
    PENDING = "pending"
    REQUIRES_ACTION = "requires_action"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class Charge(ProviderModel):
    status: ChargeStatus
    action_url: str | None = None
    """The 3-D Secure page of a charge that requires action."""


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Refund(ProviderModel):
    status: RefundStatus


class PaymentProcessor(Protocol):
    """Each `key` is an idempotency key. Every call can raise `UnknownOutcomeError`."""

    card_page_url: str
    """The processor's hosted page, which exchanges a card for a single-use token."""
    apple_merchant_id: str | None
    """The merchant whose Apple Pay tokens the processor can decrypt."""

    async def create_charge(
        self, *, key: UUID, order_id: UUID, token: str, amount_minor: int, currency: str
    ) -> Charge: ...

    async def find_charge(self, *, key: UUID) -> Charge | None: ...

    async def cancel_charge(self, *, key: UUID) -> Charge:
        """Cancel the charge unless it has settled. A later `create_charge` has no effect."""

    async def create_refund(self, *, key: UUID, charge_key: UUID) -> Refund:
        """Refund the full amount of the charge."""

    async def find_refund(self, *, key: UUID) -> Refund | None: ...


class HttpPaymentProcessor:
    def __init__(self, api: JsonApi, *, card_page_url: str, apple_merchant_id: str | None) -> None:
        self._api = api
        self.card_page_url = card_page_url
        self.apple_merchant_id = apple_merchant_id

    async def create_charge(
        self, *, key: UUID, order_id: UUID, token: str, amount_minor: int, currency: str
    ) -> Charge:
        body = {
            "reference": str(order_id),
            "token": token,
            "amountMinor": amount_minor,
            "currency": currency,
        }
        return await self._api.send_request("PUT", f"/charges/{key}", Charge, body)

    async def find_charge(self, *, key: UUID) -> Charge | None:
        return await self._api.find_resource(f"/charges/{key}", Charge)

    async def cancel_charge(self, *, key: UUID) -> Charge:
        return await self._api.send_request("DELETE", f"/charges/{key}", Charge)

    async def create_refund(self, *, key: UUID, charge_key: UUID) -> Refund:
        body = {"chargeKey": str(charge_key)}
        return await self._api.send_request("PUT", f"/refunds/{key}", Refund, body)

    async def find_refund(self, *, key: UUID) -> Refund | None:
        return await self._api.find_resource(f"/refunds/{key}", Refund)


def create_payment_processor(settings: Settings) -> PaymentProcessor | None:
    if settings.payment_api_url is None:
        return None
    api = JsonApi(
        settings.payment_api_url,
        settings.payment_api_key.get_secret_value(),
        settings.payment_timeout_seconds,
    )
    return HttpPaymentProcessor(
        api,
        card_page_url=settings.payment_card_page_url,
        apple_merchant_id=settings.payment_apple_merchant_id,
    )
