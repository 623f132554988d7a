from dev.adapters import create_fake_adapters
from dev.logins import FREE_LOGIN, PLATINUM_LOGIN, get_or_create_login_user
from dev.seeds.chat import seed_chat
from dev.seeds.places import seed_places
from dev.seeds.plans import seed_plans
from dev.seeds.stars import seed_stars
from roamlark.core.runtime import open_runtime
from roamlark.esims.catalogue import sync_esim_catalogue
from roamlark.settings import Settings


async def seed_database(settings: Settings) -> None:
    async with open_runtime(settings, create_fake_adapters(settings)) as runtime:
        await seed_places(runtime)
        await sync_esim_catalogue(runtime)
        async with runtime.open_transaction() as db:
            await get_or_create_login_user(db, runtime, FREE_LOGIN)
            platinum_user = await get_or_create_login_user(db, runtime, PLATINUM_LOGIN)
        await seed_plans(runtime, platinum_user)
        await seed_stars(runtime, platinum_user)
        await seed_chat(runtime, platinum_user)
