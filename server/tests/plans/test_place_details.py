import asyncio

from roamlark.plans.place_details import build_place_details


async def test_other_tasks_run_while_details_are_built(create_place, clock):
    place = await create_place()
    other_task_ran = asyncio.Event()
    asyncio.get_running_loop().call_soon(other_task_ran.set)

    await build_place_details([place], at=clock.now())

    assert other_task_ran.is_set()
