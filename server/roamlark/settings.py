"""Settings, read from environment variables named as the fields in upper case."""

from pydantic import PositiveInt, SecretStr, field_validator
from pydantic_settings import SettingsConfigDict

from roamlark.app_links.settings import AppLinkSettings
from roamlark.auth.settings import AuthSettings
from roamlark.concierge.settings import ConciergeSettings
from roamlark.esims.settings import EsimSettings
from roamlark.games.settings import GameSettings
from roamlark.rides.settings import RideSettings
from roamlark.stars.settings import StarSettings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class Settings(
    AppLinkSettings,
    AuthSettings,
    ConciergeSettings,
    EsimSettings,
    GameSettings,
    RideSettings,
    StarSettings,
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10
    redis_url: str
    redis_key_prefix: str = "roamlark"
    secret_key: SecretStr
    public_url: str
    """The address at which phones and browsers reach this server. Shared links start with it."""
    map_tile_url: str | None = None
    """An XYZ template such as `https://tiles.example.com/{z}/{x}/{y}.png`."""
    map_tile_attribution: str = ""
    planner_worker_count: PositiveInt = 2
    bot_worker_count: PositiveInt = 2

    @field_validator("secret_key")
    @classmethod
    def require_strong_secret(cls, secret_key: SecretStr) -> SecretStr:
        secret = secret_key.get_secret_value()
        if len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
