from roamlark.core.runtime import Runtime
from roamlark.users.models import User


async def seed_chat(runtime: Runtime, user: User) -> None:
    """Give `user` sample chat. A repeated call changes nothing."""
