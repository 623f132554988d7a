"""Defaults for development, tests and benchmarks. Environment variables override them."""

import os
from pathlib import Path
from typing import Any

from dev.fakes.tiles import TILE_ATTRIBUTION, TILE_PATH
from roamlark.settings import Settings

DEFAULTS: dict[str, Any] = {
    "database_url": "postgresql:///roamlark_dev",
    "redis_url": "redis://127.0.0.1:6379/0",
    "redis_key_prefix": "roamlark_dev",
    "secret_key": "development-only-secret-0123456789abcdef",
    "public_url": "http://localhost:8000",
    "map_tile_url": TILE_PATH,
    "receipt_directory": Path(__file__).parents[2] / "build" / "receipts",
}


def load_dev_settings(**overrides: Any) -> Settings:
    values: dict[str, Any] = {
        name: os.environ.get(name.upper()) or default for name, default in DEFAULTS.items()
    }
    if values["map_tile_url"] == TILE_PATH:
        values["map_tile_attribution"] = TILE_ATTRIBUTION
    return Settings(**values | overrides)


def build_environment(settings: Settings) -> dict[str, str]:
    """Return the environment in which a `python -m dev` subprocess shares `settings`."""
    names = ("database_url", "redis_url", "redis_key_prefix", "public_url", "receipt_directory")
    return os.environ | {name.upper(): str(getattr(settings, name)) for name in names}
