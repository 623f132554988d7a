import asyncio

import pytest

from roamlark.stars.erasure import erase_user_data


async def put_price_report(client, place, price_level):
    return await client.put(f"/v1/places/{place.id}/price-report", json={"priceLevel": price_level})


async def get_price(client, place):
    return (await client.get(f"/v1/places/{place.id}")).json()["price"]


@pytest.fixture
def report_as_visitors(create_user, create_client, post_check_in):
    """Report each level concurrently as a new user who has checked in. Return those users."""

    async def report_level(place, price_level):
        visitor = await create_user()
        client = await create_client(visitor)
        await post_check_in(place, client=client)
        await put_price_report(client, place, price_level)
        return visitor

    async def report_levels(place, price_levels):
        return await asyncio.gather(*(report_level(place, level) for level in price_levels))

    return report_levels


async def test_report_requires_a_visit(client, place):
    assert (await put_price_report(client, place, 2)).json()["code"] == "visit_required"


async def test_approved_receipt_allows_a_report(client, place, upload_and_read):
    await upload_and_read()

    assert (await put_price_report(client, place, 2)).status_code == 204


async def test_three_reports_give_the_median_marked_as_reported(report_as_visitors, client, place):
    await report_as_visitors(place, [1, 4, 2])

    price = await get_price(client, place)

    assert (price["text"], price["isReported"]) == ("€€", True)


async def test_repeated_reports_of_one_user_count_once(
    report_as_visitors, post_check_in, client, place
):
    await report_as_visitors(place, [2])
    await post_check_in(place)

    await put_price_report(client, place, 1)
    await put_price_report(client, place, 3)

    assert await get_price(client, place) is None


async def test_later_report_replaces_the_earlier_one(post_check_in, client, place):
    await post_check_in(place)
    await put_price_report(client, place, 1)

    await put_price_report(client, place, 3)

    assert (await client.get(f"/v1/places/{place.id}/rewards")).json()["ownPriceLevel"] == 3


async def test_imported_price_takes_precedence(report_as_visitors, create_place, client):
    place = await create_place(price_level=1)

    await report_as_visitors(place, [4, 4, 4])

    price = await get_price(client, place)
    assert (price["text"], price["isReported"]) == ("€", False)


async def test_erasure_recomputes_the_reported_price(report_as_visitors, runtime, client, place):
    visitors = await report_as_visitors(place, [2, 2, 2])

    async with runtime.open_transaction() as db:
        await erase_user_data(db, runtime, user_id=visitors[0].id)

    assert await get_price(client, place) is None
