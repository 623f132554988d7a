"""A stand-in app store. The app's fake `Billing` buys from it, and the fake verifier reads it."""

import secrets
from datetime import datetime, timedelta
from typing import Literal

from fastapi import APIRouter

from dev.controls import Control
from dev.dependencies import Store
from dev.store import DevStore
from roamlark.adapters.entitlement import Entitlement
from roamlark.core.dependencies import AppRuntime
from roamlark.core.errors import UnavailableError
from roamlark.core.schemas import RequestModel
from roamlark.users.models import Tier

VERIFIER_CONTROL = Control("entitlements", "Subscription check", ("available", "unavailable"))
CONTROLS = [VERIFIER_CONTROL]
BILLING_PERIOD = timedelta(days=30)

router = APIRouter()


class PurchaseCreate(RequestModel):
    tier: Literal[Tier.PLUS, Tier.PLATINUM]
    proof: str | None = None


def record_purchase(store: DevStore, *, tier: Tier, now: datetime, proof: str | None = None) -> str:
    """Start a subscription, or renew or change the one of `proof`. Return its proof."""
    proof = proof or secrets.token_urlsafe()
    expires_at = (now + BILLING_PERIOD).isoformat()
    store.set_value(f"purchase:{proof}", {"tier": tier, "expires_at": expires_at})
    return proof


@router.post("/dev/purchases", status_code=201)
async def create_purchase(
    body: PurchaseCreate, store: Store, runtime: AppRuntime
) -> PurchaseCreate:
    proof = record_purchase(store, tier=body.tier, now=runtime.clock.now(), proof=body.proof)
    return PurchaseCreate(tier=body.tier, proof=proof)


class FakeEntitlementVerifier:
    def __init__(self, store: DevStore) -> None:
        self._store = store

    async def verify_proof(self, proof: str) -> Entitlement | None:
        if VERIFIER_CONTROL.get_value(self._store) == "unavailable":
            raise UnavailableError("control entitlements is set to unavailable")
        purchase = self._store.get_value(f"purchase:{proof}")
        if purchase is None:
            return None
        return Entitlement(
            proof, Tier(purchase["tier"]), datetime.fromisoformat(purchase["expires_at"])
        )
