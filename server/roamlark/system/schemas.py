from roamlark.auth.models import IdentityProvider
from roamlark.core.schemas import ResponseModel


class ConfigRead(ResponseModel):
    """What this deployment offers. The app hides or explains everything else."""

    public_url: str
    sign_in_providers: list[IdentityProvider]
    google_client_id: str | None
    ai_recipient: str
    is_ai_built_in: bool
    map_tile_url: str | None
    map_tile_attribution: str
    has_ride_provider: bool
    has_esim_store: bool
    has_subscriptions: bool
