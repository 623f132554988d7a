from typing import Protocol

from roamlark.settings import Settings


class EntitlementVerifier(Protocol):
    pass


def create_entitlement_verifier(settings: Settings) -> EntitlementVerifier | None:
    return None
