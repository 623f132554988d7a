from pathlib import Path

from alembic import command
from alembic.config import Config

PROJECT_FILE = Path(__file__).parents[2] / "pyproject.toml"


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PROJECT_FILE, attributes={"database_url": database_url})


def apply_migrations(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
