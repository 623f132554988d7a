from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import open_temporary_settings
from roamlark.core.database import build_driver_url
from roamlark.core.migrations import create_alembic_config
from roamlark.models import metadata


def connect_to_database(settings):
    return create_engine(build_driver_url(settings.database_url), poolclass=NullPool).connect()


def test_migrations_have_one_head(settings):
    scripts = ScriptDirectory.from_config(create_alembic_config(settings.database_url))

    assert len(scripts.get_heads()) == 1


def test_migrations_match_the_models(settings):
    with connect_to_database(settings) as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_downgrade_removes_every_table():
    with open_temporary_settings("downgrade", redis_database_number=1) as settings:
        command.downgrade(create_alembic_config(settings.database_url), "base")

        with connect_to_database(settings) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
