from dev.sample_data import PLACE_PATHS
from roamlark.core.runtime import Runtime
from roamlark.places.importing.pipeline import import_places
from roamlark.places.sources import PlaceSource


async def seed_places(runtime: Runtime) -> None:
    """Load the sample places. A repeated call changes nothing."""
    report = await import_places(runtime, PLACE_PATHS, csv_source=PlaceSource.SAMPLE)
    if report.errors:
        raise ValueError(f"sample place files have invalid rows: {report.errors}")
