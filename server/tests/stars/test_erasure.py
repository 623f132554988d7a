import asyncio

from sqlalchemy import text

from roamlark.account_deletion.service import request_deletion
from roamlark.account_deletion.tasks import erase_deleted_users
from roamlark.stars.receipts.storage import write_private_file
from roamlark.stars.referrals import apply_referral
from roamlark.users.service import lock_user
from tests.locks import wait_until_blocking


async def delete_user(runtime, user):
    async with runtime.open_transaction() as db:
        await request_deletion(db, runtime, user_id=user.id)
    await erase_deleted_users(runtime)


async def test_erasure_deletes_receipt_files(upload_receipt, runtime, user):
    await upload_receipt()

    await delete_user(runtime, user)

    assert not (runtime.settings.receipt_directory / str(user.id)).exists()


async def test_erasure_deletes_the_file_of_an_upload_in_progress(client, db, runtime, user):
    image_path = runtime.settings.receipt_directory / str(user.id) / "receipt.jpg"
    await client.delete("/v1/profile")
    await lock_user(db, user_id=user.id)
    erasure = asyncio.create_task(erase_deleted_users(runtime))
    await wait_until_blocking(db)

    write_private_file(image_path, b"")
    await db.commit()
    await erasure

    assert not image_path.exists()


async def test_referrer_keeps_the_stars_without_a_trace_of_the_deleted_user(
    runtime, user, create_user, get_stars, db
):
    friend = await create_user(display_name="Jonas")
    await apply_referral(db, runtime, code=user.referral_code, new_user=friend)
    await db.commit()

    await delete_user(runtime, friend)

    stars = await get_stars()
    assert (stars["balance"], stars["recentEvents"][0]["subjectName"]) == (50, None)
    assert str(friend.id) not in await db.scalar(text("SELECT star_events::text FROM star_events"))
