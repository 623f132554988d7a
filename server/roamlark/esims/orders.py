"""A user's existing orders."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.encryption import decrypt_text
from roamlark.core.errors import NotFoundError
from roamlark.core.money import build_money
from roamlark.core.runtime import Runtime
from roamlark.esims.errors import NotIssuedError
from roamlark.esims.fulfilment import notify_order_owner
from roamlark.esims.models import EsimOrder, OrderFailure
from roamlark.esims.offers import build_destination_read
from roamlark.esims.schemas import EsimActivationRead, EsimOrderRead
from roamlark.esims.transitions import mark_installed
from roamlark.settings import Settings

MB_PER_GB = 1024
UNCHARGED_FAILURES = (OrderFailure.PAYMENT_DECLINED, OrderFailure.PAYMENT_CANCELLED)
UNCHARGED_ORDER_VISIBILITY = timedelta(days=1)
ACTIVATION_CODE_SCHEME = "LPA:"


async def get_order(
    db: AsyncSession, *, order_id: UUID, user_id: UUID, for_update: bool = False
) -> EsimOrder:
    order = await db.get(EsimOrder, order_id, with_for_update=for_update, populate_existing=True)
    if order is None or order.user_id != user_id:
        raise NotFoundError(f"order_id={order_id} not found for user_id={user_id}")
    return order


async def list_orders(db: AsyncSession, runtime: Runtime, *, user_id: UUID) -> list[EsimOrder]:
    """Return the orders, newest first.

    A declined or cancelled attempt is listed only while it is recent and the newest, so that a user
    who left during the payment learns its outcome.
    """
    orders = await db.scalars(
        select(EsimOrder).filter_by(user_id=user_id).order_by(EsimOrder.created_at.desc())
    )
    oldest_time = runtime.clock.now() - UNCHARGED_ORDER_VISIBILITY
    return [
        order
        for index, order in enumerate(orders)
        if order.failure not in UNCHARGED_FAILURES
        or (index == 0 and order.created_at > oldest_time)
    ]


async def confirm_installation(
    db: AsyncSession, runtime: Runtime, *, order_id: UUID, user_id: UUID
) -> EsimOrder:
    order = await get_order(db, order_id=order_id, user_id=user_id, for_update=True)
    if order.iccid is None:
        raise NotIssuedError(f"order_id={order_id} has status={order.status} and no profile")
    mark_installed(order)
    notify_order_owner(db, runtime, order)
    return order


def parse_activation_code(code: str, confirmation_code: str | None) -> EsimActivationRead:
    """Parse `[LPA:]1$<SM-DP+ address>$<matching id>[$<OID>[$1]]`."""
    fields = code.removeprefix(ACTIVATION_CODE_SCHEME)
    _, server_address, matching_id, *_ = fields.split("$")
    return EsimActivationRead(
        code=ACTIVATION_CODE_SCHEME + fields,
        server_address=server_address,
        matching_id=matching_id,
        confirmation_code=confirmation_code,
    )


def build_order_read(order: EsimOrder, settings: Settings) -> EsimOrderRead:
    activation = None
    if order.encrypted_activation_code:
        code = decrypt_text(settings, order.encrypted_activation_code)
        activation = parse_activation_code(code, order.confirmation_code)
    return EsimOrderRead(
        id=order.id,
        package_id=order.package_id,
        destination=build_destination_read(
            order.destination_id, order.destination_name, order.country_code
        ),
        data_gb=order.data_gb,
        days=order.days,
        price=build_money(order.price_minor, order.currency),
        status=order.status,
        step=order.step,
        failure=order.failure,
        action_url=order.action_url,
        iccid=order.iccid,
        activation=activation,
        used_mb=order.used_mb,
        remaining_gb=max(order.data_gb - order.used_mb / MB_PER_GB, 0),
        expires_at=order.expires_at,
        created_at=order.created_at,
    )
