from roamlark.core.runtime import Runtime
from roamlark.users.models import User


async def seed_stars(runtime: Runtime, user: User) -> None:
    """Give `user` sample stars. A repeated call changes nothing."""
