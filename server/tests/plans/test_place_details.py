import asyncio

from roamlark.plans.place_details import build_place_details
from tests.plans.support import build_stop


async def test_other_tasks_run_while_details_are_built(create_plan, create_place, user, clock):
    plan = await create_plan(owner=user, items_by_day={1: [build_stop(await create_place())]})
    other_task_ran = asyncio.Event()
    asyncio.get_running_loop().call_soon(other_task_ran.set)

    await build_place_details(plan, at=clock.now())

    assert other_task_ran.is_set()
