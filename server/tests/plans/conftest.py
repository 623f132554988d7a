import pytest

from tests.plans.support import answer_invitation


@pytest.fixture
async def plan(create_plan, user):
    """An empty Plan of `user`, from Friday 14 to Sunday 16 May 2027."""
    return await create_plan(owner=user)


@pytest.fixture
async def other_user(create_user):
    return await create_user(display_name="Jonas")


@pytest.fixture
async def other_client(create_client, other_user):
    return await create_client(other_user)


@pytest.fixture
async def guest_client(other_client, plan):
    """The client of `other_user`, who has joined `plan` by its link."""
    await answer_invitation(other_client, plan.share_token)
    return other_client
