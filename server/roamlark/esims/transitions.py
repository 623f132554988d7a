"""The order state machine: how each provider response changes an order. It performs no I/O."""

from datetime import datetime, timedelta
from uuid import uuid4

from roamlark.adapters.esim import EsimProfile, ProfileStatus
from roamlark.adapters.payment import Charge, ChargeStatus, Refund, RefundStatus
from roamlark.core.encryption import encrypt_text
from roamlark.esims.models import EsimOrder, OrderFailure, OrderStatus, OrderStep
from roamlark.settings import Settings

STEP_TIMEOUT = timedelta(minutes=15)
MIN_RETRY_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(hours=1)
USAGE_INTERVAL = timedelta(minutes=15)
UNUSABLE_PROFILE_STATUSES = (ProfileStatus.FAILED, ProfileStatus.CANCELLED)
FAILURES_BY_CHARGE_STATUS = {
    ChargeStatus.DECLINED: OrderFailure.PAYMENT_DECLINED,
    ChargeStatus.CANCELLED: OrderFailure.PAYMENT_CANCELLED,
}


def start_step(order: EsimOrder, step: OrderStep, now: datetime) -> None:
    order.step = step
    order.step_started_at = now
    schedule_next_run(order, now)


def schedule_next_run(order: EsimOrder, now: datetime) -> None:
    """Set `due_at`. A step waits for half of its age, which is exponential backoff."""
    if order.step is None:
        order.due_at = now + USAGE_INTERVAL
    elif order.action_url:
        # The user is on the bank's page and expects the result as soon as they finish.
        order.due_at = now + MIN_RETRY_DELAY
    else:
        delay = (now - order.step_started_at) / 2
        order.due_at = now + min(max(delay, MIN_RETRY_DELAY), MAX_RETRY_DELAY)


def is_step_overdue(order: EsimOrder, now: datetime) -> bool:
    return now - order.step_started_at >= STEP_TIMEOUT


def apply_charge(order: EsimOrder, charge: Charge, now: datetime) -> None:
    requires_action = charge.status == ChargeStatus.REQUIRES_ACTION
    order.action_url = charge.action_url if requires_action else None
    # The processor has a record of the charge, so the token is never sent again.
    order.encrypted_payment_token = None
    if charge.status == ChargeStatus.SUCCEEDED:
        order.status = OrderStatus.PAID
        start_step(order, OrderStep.PROVISION, now)
    elif charge.status in FAILURES_BY_CHARGE_STATUS:
        order.failure = FAILURES_BY_CHARGE_STATUS[charge.status]
        close_order(order, OrderStatus.FAILED)


def apply_profile(
    order: EsimOrder, profile: EsimProfile, now: datetime, settings: Settings
) -> None:
    if profile.is_issued and profile.activation_code:
        order.iccid = profile.iccid
        order.encrypted_activation_code = encrypt_text(settings, profile.activation_code)
        order.confirmation_code = profile.confirmation_code
        order.expires_at = profile.expires_at
        order.step = None
        schedule_next_run(order, now)
    elif profile.status in UNUSABLE_PROFILE_STATUSES:
        _start_refund(order, now)
    elif order.step == OrderStep.PROVISION and is_step_overdue(order, now):
        # A separate step, because a revocation that times out can still take effect later.
        start_step(order, OrderStep.REVOKE, now)


def apply_refund(order: EsimOrder, refund: Refund) -> None:
    if refund.status == RefundStatus.SUCCEEDED:
        close_order(order, OrderStatus.REFUNDED)
    elif refund.status == RefundStatus.FAILED:
        # The same key would replay the failure.
        order.refund_key = uuid4()


def apply_usage(order: EsimOrder, profile: EsimProfile, now: datetime) -> None:
    """Status and usage only advance, because the provisioner's reports can lag or be reordered."""
    order.used_mb = max(order.used_mb, profile.used_mb)
    order.expires_at = profile.expires_at or order.expires_at
    if profile.status in (ProfileStatus.INSTALLED, ProfileStatus.ACTIVE):
        mark_installed(order)
    if profile.status == ProfileStatus.ACTIVE and order.status == OrderStatus.INSTALLED:
        order.status = OrderStatus.ACTIVE
    is_unused = order.status in (OrderStatus.PAID, OrderStatus.INSTALLED)
    if profile.status in UNUSABLE_PROFILE_STATUSES and is_unused:
        _start_refund(order, now)


def mark_installed(order: EsimOrder) -> None:
    if order.status == OrderStatus.PAID:
        order.status = OrderStatus.INSTALLED


def close_order(order: EsimOrder, status: OrderStatus) -> None:
    order.status = status
    order.step = None
    order.due_at = None


def _start_refund(order: EsimOrder, now: datetime) -> None:
    order.status = OrderStatus.FAILED
    order.failure = OrderFailure.PROVISIONING_FAILED
    order.iccid = order.encrypted_activation_code = order.expires_at = None
    start_step(order, OrderStep.REFUND, now)
