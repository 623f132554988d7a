from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from roamlark.users.models import Tier


@dataclass(frozen=True)
class Entitlement:
    subscription_id: str
    """The store's id of the subscription, which stays the same across renewals and tier changes."""
    tier: Tier
    expires_at: datetime


class EntitlementVerifier(Protocol):
    async def verify_proof(self, proof: str) -> Entitlement | None:
        """Return the subscription's current state, or None if the store does not accept `proof`.

        Raise `UnavailableError` if the store does not answer.
        """
