from fastapi import APIRouter

from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.ride import RideProvider
from roamlark.core.clock import Clock
from roamlark.settings import Settings

CONTROLS: list[Control] = []

router = APIRouter()


def create_fake_ride_provider(settings: Settings, store: DevStore, clock: Clock) -> RideProvider:
    return None
