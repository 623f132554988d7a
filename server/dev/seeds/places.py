from roamlark.core.runtime import Runtime


async def seed_places(runtime: Runtime) -> None:
    """Load the sample places. A repeated call changes nothing."""
