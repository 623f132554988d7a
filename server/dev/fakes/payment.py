"""A payment processor with a hosted card page and a 3-D Secure page.

A token is `<outcome>_<random text>`. The card page derives the outcome from the test card number.
"""

from datetime import datetime, timedelta
from pathlib import Path
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Query
from fastapi.responses import HTMLResponse
from jinja2 import Environment, FileSystemLoader

from dev.controls import Control
from dev.dependencies import Store
from dev.store import DevStore
from roamlark.adapters.json_api import UnknownOutcomeError
from roamlark.adapters.payment import (
    Charge,
    ChargeStatus,
    PaymentProcessor,
    Refund,
    RefundStatus,
    create_payment_processor,
)
from roamlark.core.clock import Clock
from roamlark.core.money import build_money
from roamlark.settings import Settings

# "timeout" applies the charge and loses the response. "outage" fails every call.
PAYMENT_CONTROL = Control(
    "payment", "Payment processor", ("approve", "decline", "timeout", "outage")
)
REFUND_CONTROL = Control("refund", "Refunds", ("delayed", "instant", "fail"))
CONTROLS = [PAYMENT_CONTROL, REFUND_CONTROL]
STATUSES_BY_TOKEN_OUTCOME = {
    "approve": ChargeStatus.SUCCEEDED,
    "challenge": ChargeStatus.REQUIRES_ACTION,
}
REFUND_DELAY = timedelta(seconds=3)

router = APIRouter(prefix="/dev/payments")
templates = Environment(
    loader=FileSystemLoader(Path(__file__).with_name("payment_pages")), autoescape=True
)


class FakePaymentProcessor:
    def __init__(self, store: DevStore, clock: Clock, *, public_url: str) -> None:
        self._store = store
        self._clock = clock
        self._base_url = f"{public_url}{router.prefix}"
        self.card_page_url = f"{self._base_url}/card"
        self.apple_merchant_id: str | None = "merchant.example.roamlark"

    async def create_charge(
        self, *, key: UUID, order_id: UUID, token: str, amount_minor: int, currency: str
    ) -> Charge:
        self._require_availability()
        mode = PAYMENT_CONTROL.get_value(self._store)
        is_new_token = self._store.set_value_if_absent(f"payment_token:{token}", True)
        status = ChargeStatus.DECLINED
        if is_new_token and mode != "decline":
            status = STATUSES_BY_TOKEN_OUTCOME.get(token.partition("_")[0], ChargeStatus.DECLINED)
        self._store.set_value_if_absent(f"charge:{key}", status)
        if mode == "timeout":
            raise UnknownOutcomeError(f"simulated timeout for key={key}")
        return self._build_charge(key)

    async def find_charge(self, *, key: UUID) -> Charge | None:
        self._require_availability()
        return self._build_charge(key) if self._store.get_value(f"charge:{key}") else None

    async def cancel_charge(self, *, key: UUID) -> Charge:
        self._require_availability()
        self._store.set_value_if_absent(f"charge:{key}", ChargeStatus.CANCELLED)
        _settle_challenge(self._store, key, ChargeStatus.CANCELLED)
        return self._build_charge(key)

    async def create_refund(self, *, key: UUID, charge_key: UUID) -> Refund:
        self._require_availability()
        is_charged = self._store.get_value(f"charge:{charge_key}") == ChargeStatus.SUCCEEDED
        mode = REFUND_CONTROL.get_value(self._store)
        completed_at = self._clock.now() + (REFUND_DELAY if mode == "delayed" else timedelta())
        record = {
            "is_accepted": is_charged and mode != "fail",
            "completed_at": completed_at.isoformat(),
        }
        self._store.set_value_if_absent(f"refund:{key}", record)
        return self._build_refund(key)

    async def find_refund(self, *, key: UUID) -> Refund | None:
        self._require_availability()
        return self._build_refund(key) if self._store.get_value(f"refund:{key}") else None

    def _require_availability(self) -> None:
        if PAYMENT_CONTROL.get_value(self._store) == "outage":
            raise UnknownOutcomeError("simulated processor outage")

    def _build_charge(self, key: UUID) -> Charge:
        charge = Charge(status=self._store.get_value(f"charge:{key}"))
        if charge.status == ChargeStatus.REQUIRES_ACTION:
            charge.action_url = f"{self._base_url}/challenges/{key}"
        return charge

    def _build_refund(self, key: UUID) -> Refund:
        record = self._store.get_value(f"refund:{key}")
        if not record["is_accepted"]:
            return Refund(status=RefundStatus.FAILED)
        if self._clock.now() < datetime.fromisoformat(record["completed_at"]):
            return Refund(status=RefundStatus.PENDING)
        return Refund(status=RefundStatus.SUCCEEDED)


def create_fake_payment_processor(
    settings: Settings, store: DevStore, clock: Clock
) -> PaymentProcessor:
    return create_payment_processor(settings) or FakePaymentProcessor(
        store, clock, public_url=settings.public_url
    )


def _settle_challenge(store: DevStore, key: UUID, status: ChargeStatus) -> None:
    if store.get_value(f"charge:{key}") == ChargeStatus.REQUIRES_ACTION:
        store.set_value(f"charge:{key}", status)


@router.get("/card")
async def show_card_page(
    amount_minor: Annotated[int, Query(alias="amountMinor")],
    currency: str,
    theme: Literal["light", "dark"] = "light",
) -> HTMLResponse:
    price = build_money(amount_minor, currency).text
    return HTMLResponse(templates.get_template("card.html").render(price=price, theme=theme))


@router.get("/challenges/{key}")
async def show_challenge_page(key: UUID, store: Store) -> HTMLResponse:
    is_open = store.get_value(f"charge:{key}") == ChargeStatus.REQUIRES_ACTION
    return HTMLResponse(templates.get_template("challenge.html").render(is_open=is_open))


@router.post("/challenges/{key}")
async def answer_challenge(
    key: UUID, status: Annotated[ChargeStatus, Form()], store: Store
) -> HTMLResponse:
    _settle_challenge(store, key, status)
    return await show_challenge_page(key, store)
