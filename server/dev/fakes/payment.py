from fastapi import APIRouter

from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.payment import PaymentProcessor
from roamlark.core.clock import Clock
from roamlark.settings import Settings

CONTROLS: list[Control] = []

router = APIRouter()


def create_fake_payment_processor(
    settings: Settings, store: DevStore, clock: Clock
) -> PaymentProcessor:
    return None
