from fastapi import APIRouter
from sqlalchemy import select

from roamlark.auth.service import list_sign_in_providers
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.esims.providers import has_esim_store
from roamlark.system.schemas import ConfigRead

router = APIRouter(tags=["system"])


@router.get("/config")
async def get_config(runtime: AppRuntime) -> ConfigRead:
    settings, adapters = runtime.settings, runtime.adapters
    return ConfigRead(
        public_url=settings.public_url,
        sign_in_providers=list_sign_in_providers(adapters),
        google_client_id=settings.google_client_id,
        ai_recipient=adapters.ai_provider.recipient,
        is_ai_built_in=settings.ai_base_url is None,
        map_tile_url=settings.map_tile_url,
        map_tile_attribution=settings.map_tile_attribution,
        has_ride_provider=adapters.ride_provider is not None,
        has_esim_store=has_esim_store(runtime),
        has_subscriptions=adapters.entitlement_verifier is not None,
    )


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Answer 204 while the process serves requests."""


@router.get("/readiness", status_code=204)
async def check_readiness(db: Database, runtime: AppRuntime) -> None:
    """Answer 204 if PostgreSQL and Redis respond, and 503 otherwise."""
    await db.execute(select(1))
    await runtime.redis.ping()
