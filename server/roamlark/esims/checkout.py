"""Creates, charges and cancels orders on behalf of a request."""

import asyncio
from contextlib import suppress
from uuid import UUID

import httpx
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.encryption import encrypt_text
from roamlark.core.errors import ConflictError
from roamlark.core.money import MoneyRead, convert_to_major_units
from roamlark.core.rate_limits import RateLimit
from roamlark.core.runtime import Runtime
from roamlark.esims.errors import PriceChangedError
from roamlark.esims.fulfilment import advance_order, notify_order_owner
from roamlark.esims.models import EsimOrder, OrderStatus, OrderStep
from roamlark.esims.offers import get_offer
from roamlark.esims.orders import get_order
from roamlark.esims.providers import get_processor, require_esim_store
from roamlark.esims.schemas import ApplePayRead, EsimCheckoutRead, EsimOrderCreate
from roamlark.esims.transitions import start_step
from roamlark.users.models import User
from roamlark.users.service import lock_user

# Below the app's 15 s request timeout. The worker resumes an order that takes longer.
REQUEST_TIMEOUT_SECONDS = 12
ORDER_LIMIT = RateLimit("esim_orders", "15/hour")


async def get_checkout(
    db: AsyncSession, runtime: Runtime, *, user: User, package_id: str
) -> EsimCheckoutRead:
    require_esim_store(runtime)
    offer = await get_offer(db, package_id=package_id, home_currency=user.currency)
    card_page_url = httpx.URL(get_processor(runtime).card_page_url).copy_merge_params(
        {"amountMinor": offer.price.amount_minor, "currency": offer.price.currency}
    )
    unused_order_id = await db.scalar(
        select(EsimOrder.id)
        .filter_by(user_id=user.id, destination_id=offer.destination.id)
        .where(EsimOrder.status.in_([OrderStatus.PENDING, OrderStatus.PAID]))
        .order_by(EsimOrder.created_at.desc())
    )
    return EsimCheckoutRead(
        offer=offer,
        card_page_url=str(card_page_url),
        apple_pay=_build_apple_pay(runtime, offer.price),
        unused_order_id=unused_order_id,
    )


async def submit_order(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, request: EsimOrderCreate
) -> EsimOrder:
    """Create and charge an order, or resume the order that `request` repeats."""
    user = await lock_user(db, user_id=user_id)
    order = await _find_repeated_order(db, user, request)
    if order is None:
        order = await _create_order(db, runtime, user, request)
    return await _commit_and_advance(db, runtime, order, user_id)


async def cancel_payment(
    db: AsyncSession, runtime: Runtime, *, order_id: UUID, user_id: UUID
) -> EsimOrder:
    """Cancel an unsettled charge. If it has already succeeded, the order continues."""
    order = await get_order(db, order_id=order_id, user_id=user_id, for_update=True)
    order.is_cancel_requested = True
    return await _commit_and_advance(db, runtime, order, user_id)


def _build_apple_pay(runtime: Runtime, price: MoneyRead) -> ApplePayRead | None:
    merchant_id = get_processor(runtime).apple_merchant_id
    if merchant_id is None:
        return None
    return ApplePayRead(
        merchant_id=merchant_id,
        country_code=runtime.settings.payment_merchant_country_code,
        currency=price.currency,
        amount=str(convert_to_major_units(price.amount_minor, price.currency)),
    )


async def _find_repeated_order(
    db: AsyncSession, user: User, request: EsimOrderCreate
) -> EsimOrder | None:
    """Return the order with the request's id, or the user's unfinished order of its package."""
    if order := await db.get(EsimOrder, request.id):
        if (order.user_id, order.package_id) != (user.id, request.package_id):
            raise ConflictError(f"id={request.id} belongs to another order")
        return order
    unfinished_orders = await db.scalars(
        select(EsimOrder)
        .filter_by(user_id=user.id, package_id=request.package_id)
        .where(EsimOrder.step.in_([OrderStep.CHARGE, OrderStep.PROVISION]))
    )
    return unfinished_orders.first()


async def _create_order(
    db: AsyncSession, runtime: Runtime, user: User, request: EsimOrderCreate
) -> EsimOrder:
    require_esim_store(runtime)
    offer = await get_offer(db, package_id=request.package_id, home_currency=user.currency)
    price = offer.price
    if (request.price_minor, request.currency) != (price.amount_minor, price.currency):
        raise PriceChangedError(
            f"expected {price.amount_minor} {price.currency}, "
            f"got {request.price_minor} {request.currency}",
            price=price.text,
        )
    await runtime.rate_limiter.consume(ORDER_LIMIT, str(user.id))

    order = EsimOrder(
        id=request.id,
        user_id=user.id,
        package_id=offer.id,
        destination_id=offer.destination.id,
        destination_name=offer.destination.name,
        country_code=offer.destination.country_code,
        data_gb=offer.data_gb,
        days=offer.days,
        price_minor=price.amount_minor,
        currency=price.currency,
        status=OrderStatus.PENDING,
        created_at=runtime.clock.now(),
        encrypted_payment_token=encrypt_text(runtime.settings, request.payment_token),
    )
    start_step(order, OrderStep.CHARGE, order.created_at)
    db.add(order)
    notify_order_owner(db, runtime, order)
    return order


async def _commit_and_advance(
    db: AsyncSession, runtime: Runtime, order: EsimOrder, user_id: UUID
) -> EsimOrder:
    # The order and its keys must outlive a crash, and the provider calls must hold no connection.
    await db.commit()
    with suppress(TimeoutError):
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            await advance_order(runtime, order)
    return await get_order(db, order_id=order.id, user_id=user_id)
