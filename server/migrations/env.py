import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from roamlark.core.database import build_driver_url
from roamlark.models import metadata

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()
