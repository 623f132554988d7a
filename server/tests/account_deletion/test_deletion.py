import pytest
from sqlalchemy import text

from dev.fakes.mail import LAST_CODE_KEY
from roamlark.account_deletion.tasks import erase_deleted_users
from roamlark.models import metadata

TABLES_WITHOUT_USER_DATA = {
    "apple_token_revocations",
    "city_coverage",
    "daily_event_counts",
    "districts",
    "esim_destinations",
    "esim_packages",
    "place_merged_records",
    "places",
}


async def list_tables_with_rows(db):
    return {
        name
        for name in metadata.tables
        if await db.scalar(text(f'SELECT EXISTS (SELECT FROM "{name}")'))
    }


@pytest.fixture
async def deleted_user(active_account, create_client):
    client = await create_client(active_account.user)
    await client.delete("/v1/profile")
    return active_account.user


async def test_deletion_ends_access_on_every_device(client, user, create_client):
    other_device_client = await create_client(user)

    await client.delete("/v1/profile")

    assert (await other_device_client.get("/v1/profile")).status_code == 401


async def test_session_created_during_the_deletion_is_refused(client, user, create_client):
    await client.delete("/v1/profile")

    late_client = await create_client(user)

    assert (await late_client.get("/v1/profile")).status_code == 401


async def test_signing_in_before_the_erasure_creates_a_new_account(
    client, anonymous_client, user, dev_store
):
    await client.delete("/v1/profile")
    challenge = await anonymous_client.post("/v1/auth/email-codes", json={"email": user.contact})
    code = dev_store.get_value(LAST_CODE_KEY)["code"]

    session = await anonymous_client.post(
        "/v1/auth/sessions", json={"challengeId": challenge.json()["challengeId"], "code": code}
    )

    assert session.json()["profile"]["id"] != str(user.id)


async def test_erasure_leaves_no_row_in_any_table(deleted_user, runtime, db):
    await erase_deleted_users(runtime)

    assert await list_tables_with_rows(db) <= TABLES_WITHOUT_USER_DATA


async def test_erasure_keeps_other_users(deleted_user, runtime, client):
    await erase_deleted_users(runtime)

    assert (await client.get("/v1/profile")).status_code == 200


def test_every_table_with_user_data_is_linked_to_users():
    """A table that fails here needs a foreign key with ON DELETE, or a feature's erasure."""
    linked_names = {"users", "game_rooms", "sign_in_challenges"}
    for table in metadata.sorted_tables:
        if any(
            key.ondelete and key.column.table.name in linked_names for key in table.foreign_keys
        ):
            linked_names.add(table.name)

    assert set(metadata.tables) - linked_names == TABLES_WITHOUT_USER_DATA
