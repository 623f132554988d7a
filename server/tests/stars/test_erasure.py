from sqlalchemy import delete, text

from roamlark.stars.erasure import erase_user_data
from roamlark.stars.referrals import apply_referral
from roamlark.users.models import User


async def delete_user(runtime, user):
    async with runtime.open_transaction() as db:
        await erase_user_data(db, runtime, user_id=user.id)
        await db.execute(delete(User).filter_by(id=user.id))


async def test_erasure_deletes_receipt_files(upload_receipt, runtime, user):
    await upload_receipt()

    await delete_user(runtime, user)

    assert not (runtime.settings.receipt_directory / str(user.id)).exists()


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
