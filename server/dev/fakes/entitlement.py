from fastapi import APIRouter

from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.entitlement import EntitlementVerifier
from roamlark.core.clock import Clock
from roamlark.settings import Settings

CONTROLS: list[Control] = []

router = APIRouter()


def create_fake_entitlement_verifier(
    settings: Settings, store: DevStore, clock: Clock
) -> EntitlementVerifier:
    return None
