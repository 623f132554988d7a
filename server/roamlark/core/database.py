"""The declarative base, the engine and the session class."""

import enum
from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Any

from sqlalchemy import URL, DateTime, Enum, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, registry

AFTER_COMMIT_KEY = "after_commit_callbacks"
CONNECT_TIMEOUT_SECONDS = 10
# Place search alone has more combinations of conditions than the default cache of 500 holds.
COMPILED_STATEMENT_COUNT = 2_000


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text(),
            datetime: DateTime(timezone=True),
            dict[str, Any]: JSONB(),
            # Enum values are stored as text, so a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


class DatabaseSession(AsyncSession):
    """A session that runs the callbacks registered with `run_after_commit`."""

    async def commit(self) -> None:
        await super().commit()
        for callback in self.info.pop(AFTER_COMMIT_KEY, []):
            await callback()

    async def rollback(self) -> None:
        self.info.pop(AFTER_COMMIT_KEY, None)
        await super().rollback()


def run_after_commit(db: AsyncSession, callback: Callable[[], Awaitable[None]]) -> None:
    """Await `callback` after the next commit of `db`. A rollback discards it."""
    db.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, *, pool_size: int) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Reuses the connection whose PostgreSQL process has the warmest caches.
        pool_use_lifo=True,
        query_cache_size=COMPILED_STATEMENT_COUNT,
        # Statement parameters contain users' text, which must not reach logs.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # Generic plans of prepared statements make name search several times slower.
            "prepare_threshold": None,
            "options": "-c timezone=UTC -c jit=off",
        },
    )
