from roamlark.core.runtime import Runtime
from roamlark.users.models import User


async def seed_plans(runtime: Runtime, user: User) -> None:
    """Give `user` sample plans. A repeated call changes nothing."""
