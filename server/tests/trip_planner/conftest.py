import pytest

from roamlark.plans.queries import load_plan


@pytest.fixture
def reload_plan(runtime):
    async def reload(plan_id):
        async with runtime.open_transaction() as db:
            return await load_plan(db, plan_id=plan_id)

    return reload


@pytest.fixture
def call_service(runtime, user):
    """Call a function of `trip_planner.service` as `user`, in its own transaction."""

    async def call(function, user_id=user.id, **arguments):
        async with runtime.open_transaction() as db:
            return await function(db, runtime, user_id=user_id, **arguments)

    return call
