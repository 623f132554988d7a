"""Runs an order's steps: read the row, call the provider, record the response.

Any number of API processes and workers can run the same order at once or stop at any point. They
all use the row's committed idempotency keys, and a response is discarded if the row has advanced.
"""

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.adapters.esim import EsimProfile, ProfileStatus
from roamlark.adapters.json_api import UnknownOutcomeError
from roamlark.adapters.payment import Charge, Refund, RefundStatus
from roamlark.core.encryption import decrypt_text
from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.esims import transitions
from roamlark.esims.models import EsimOrder, OrderStep
from roamlark.esims.providers import get_processor, get_provisioner

ProviderResponse = Charge | EsimProfile | Refund

logger = structlog.get_logger()


async def advance_order(runtime: Runtime, order: EsimOrder) -> None:
    """Run the steps of the committed `order` until it is settled or has to wait."""
    current_order: EsimOrder | None = order
    while current_order and current_order.step:
        step = current_order.step
        try:
            response = await _call_provider(runtime, current_order, step)
        except UnknownOutcomeError as error:
            logger.warning("order_step_unresolved", order_id=str(order.id), detail=error.detail)
            return
        current_order = await _record_response(runtime, current_order, response)
        if current_order and current_order.step == step:
            return


def notify_order_owner(db: AsyncSession, runtime: Runtime, order: EsimOrder) -> None:
    if order.user_id:
        notify_after_commit(db, runtime, user_ids=[order.user_id], topics=[Topic.ESIMS])


async def _call_provider(runtime: Runtime, order: EsimOrder, step: OrderStep) -> ProviderResponse:
    match step:
        case OrderStep.CHARGE:
            return await _request_charge(runtime, order)
        case OrderStep.PROVISION if order.user_id:
            return await _request_profile(runtime, order)
        case OrderStep.PROVISION | OrderStep.REVOKE:
            return await get_provisioner(runtime).cancel_profile(key=order.provision_key)
        case OrderStep.REFUND:
            return await _request_refund(runtime, order)


async def _request_charge(runtime: Runtime, order: EsimOrder) -> Charge:
    processor = get_processor(runtime)
    is_abandoned = order.is_cancel_requested or order.user_id is None
    if is_abandoned or transitions.is_step_overdue(order, runtime.clock.now()):
        return await processor.cancel_charge(key=order.charge_key)
    if charge := await processor.find_charge(key=order.charge_key):
        return charge
    if order.encrypted_payment_token is None:
        raise UnknownOutcomeError(f"acknowledged charge_key={order.charge_key} not found")
    return await processor.create_charge(
        key=order.charge_key,
        order_id=order.id,
        token=decrypt_text(runtime.settings, order.encrypted_payment_token),
        amount_minor=order.price_minor,
        currency=order.currency,
    )


async def _request_profile(runtime: Runtime, order: EsimOrder) -> EsimProfile:
    provisioner = get_provisioner(runtime)
    if profile := await provisioner.find_profile(key=order.provision_key):
        return profile
    if transitions.is_step_overdue(order, runtime.clock.now()):
        # An earlier request can still arrive, so a missing profile is not yet a failure.
        return EsimProfile(status=ProfileStatus.PENDING)
    return await provisioner.create_profile(
        key=order.provision_key, order_id=order.id, package_id=order.package_id
    )


async def _request_refund(runtime: Runtime, order: EsimOrder) -> Refund:
    processor = get_processor(runtime)
    refund = await processor.find_refund(key=order.refund_key) or await processor.create_refund(
        key=order.refund_key, charge_key=order.charge_key
    )
    if refund.status == RefundStatus.FAILED:
        logger.error("refund_failed", order_id=str(order.id))
    return refund


async def _record_response(
    runtime: Runtime, snapshot: EsimOrder, response: ProviderResponse
) -> EsimOrder | None:
    """Return the updated order, or None if it has changed since `snapshot` was read."""
    async with runtime.open_transaction() as db:
        order = await db.get(EsimOrder, snapshot.id, with_for_update=True)
        if order is None or _has_changed(order, snapshot):
            return None
        match response:
            case Charge():
                transitions.apply_charge(order, response, runtime.clock.now())
            case EsimProfile():
                transitions.apply_profile(order, response, runtime.clock.now(), runtime.settings)
            case Refund():
                transitions.apply_refund(order, response)
        if order.user_id is None and order.step is None:
            await db.delete(order)
        elif db.is_modified(order):
            notify_order_owner(db, runtime, order)
        return order


def _has_changed(order: EsimOrder, snapshot: EsimOrder) -> bool:
    return (
        order.step != snapshot.step
        or order.refund_key != snapshot.refund_key
        or order.user_id != snapshot.user_id
    )
