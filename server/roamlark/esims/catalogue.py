"""The database copy of the provisioner's catalogue, from which all processes read one price."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.adapters.esim import CatalogueDestination
from roamlark.core.runtime import Runtime
from roamlark.esims.models import EsimDestination, EsimPackage

MAX_CATALOGUE_AGE = timedelta(minutes=30)


async def sync_esim_catalogue(runtime: Runtime) -> None:
    """Replace a missing or outdated copy. A failed fetch leaves the previous copy in place."""
    provisioner = runtime.adapters.esim_provisioner
    if provisioner is None:
        return
    now = runtime.clock.now()
    async with runtime.open_transaction() as db:
        synced_at = await db.scalar(select(func.max(EsimDestination.synced_at)))
    if synced_at and now - synced_at < MAX_CATALOGUE_AGE:
        return
    catalogue = await provisioner.fetch_catalogue()
    async with runtime.open_transaction() as db:
        await replace_catalogue(db, destinations=catalogue.destinations, now=now)


async def replace_catalogue(
    db: AsyncSession, *, destinations: list[CatalogueDestination], now: datetime
) -> None:
    destination_rows = [
        destination.model_dump(exclude={"packages"}) | {"synced_at": now}
        for destination in destinations
        if destination.packages
    ]
    package_rows = [
        package.model_dump() | {"destination_id": destination.id}
        for destination in destinations
        for package in destination.packages
    ]
    # This mode serializes concurrent replacements and does not block readers.
    await db.execute(text("LOCK TABLE esim_destinations IN EXCLUSIVE MODE"))
    await db.execute(delete(EsimDestination))
    if package_rows:
        await db.execute(insert(EsimDestination), destination_rows)
        await db.execute(insert(EsimPackage), package_rows)
