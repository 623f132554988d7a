from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from roamlark.adapters.esim import CATALOGUE_ID_PATTERN
from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.esims import checkout, orders, store, usage
from roamlark.esims.schemas import (
    EsimCheckoutRead,
    EsimDestinationDetail,
    EsimDestinationSummary,
    EsimOrderCreate,
    EsimOrderRead,
    EsimStoreRead,
)

MAX_QUERY_LENGTH = 100

CataloguePathId = Annotated[str, Path(pattern=CATALOGUE_ID_PATTERN)]

router = APIRouter(tags=["esims"])


@router.get("/esim-store")
async def get_esim_store(
    user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> EsimStoreRead:
    return await store.get_store(db, runtime, user=user)


@router.get("/esim-destinations")
async def search_esim_destinations(
    user: AuthenticatedUser,
    db: Database,
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)] = "",
) -> list[EsimDestinationSummary]:
    return await store.search_destinations(db, query=query.strip(), home_currency=user.currency)


@router.get("/esim-destinations/{destination_id}")
async def get_esim_destination(
    destination_id: CataloguePathId, user: AuthenticatedUser, db: Database
) -> EsimDestinationDetail:
    return await store.get_destination(
        db, destination_id=destination_id, home_currency=user.currency
    )


@router.get("/esim-packages/{package_id}/checkout")
async def get_esim_checkout(
    package_id: CataloguePathId, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> EsimCheckoutRead:
    return await checkout.get_checkout(db, runtime, user=user, package_id=package_id)


@router.post("/esim-orders", status_code=201)
async def submit_esim_order(
    body: EsimOrderCreate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> EsimOrderRead:
    """Charge and provision. While an order of the same package is unfinished, return that one."""
    order = await checkout.submit_order(db, runtime, user_id=user.id, request=body)
    return orders.build_order_read(order, runtime.settings)


@router.get("/esim-orders")
async def list_esim_orders(
    user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> list[EsimOrderRead]:
    user_orders = await orders.list_orders(db, runtime, user_id=user.id)
    return [orders.build_order_read(order, runtime.settings) for order in user_orders]


@router.post("/esim-orders/usage-refresh", status_code=204)
async def refresh_esim_usage(user: AuthenticatedUser, db: Database, runtime: AppRuntime) -> None:
    await usage.refresh_user_usage(db, runtime, user_id=user.id)


@router.post("/esim-orders/{order_id}/cancellation")
async def cancel_esim_payment(
    order_id: UUID, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> EsimOrderRead:
    order = await checkout.cancel_payment(db, runtime, order_id=order_id, user_id=user.id)
    return orders.build_order_read(order, runtime.settings)


@router.post("/esim-orders/{order_id}/installation")
async def confirm_esim_installation(
    order_id: UUID, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> EsimOrderRead:
    order = await orders.confirm_installation(db, runtime, order_id=order_id, user_id=user.id)
    return orders.build_order_read(order, runtime.settings)
