from typing import Protocol

from roamlark.settings import Settings


class RideProvider(Protocol):
    pass


def create_ride_provider(settings: Settings) -> RideProvider | None:
    return None
