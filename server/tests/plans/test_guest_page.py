import re
from unittest.mock import AsyncMock

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from roamlark.plans import page_router
from tests.plans.support import build_note, build_ride, build_ride_item, build_stop, invite_guest

PUBLIC_SUFFIXES = ["", "/calendar.ics"]


@pytest.fixture
def get_page(anonymous_client):
    async def get(plan, suffix=""):
        return await anonymous_client.get(f"/invitations/{plan.share_token}{suffix}")

    return get


async def test_page_has_link_preview(get_page, plan):
    response = await get_page(plan)

    assert '<meta property="og:title" content="Lisbon with friends">' in response.text


async def test_page_opens_app_with_its_own_token(client, anonymous_client, plan):
    _, token = await invite_guest(client, plan)

    response = await anonymous_client.get(f"/invitations/{token}")

    assert f'href="roamlark://invitations/{token}"' in response.text
    assert plan.share_token not in response.text


async def test_page_forbids_indexing_referrers_and_scripts(get_page, plan):
    response = await get_page(plan)

    assert "noindex" in response.headers["X-Robots-Tag"]
    assert response.headers["Referrer-Policy"] == "no-referrer"
    assert "default-src 'none'" in response.headers["Content-Security-Policy"]


async def test_server_has_every_asset_of_page(
    get_page, anonymous_client, user, create_plan, create_place
):
    plan = await create_plan(owner=user, items_by_day={1: [build_stop(await create_place())]})

    paths = set(re.findall(r'/page-assets/[^"]+', (await get_page(plan)).text))

    assert {(await anonymous_client.get(path)).status_code for path in paths} == {200}


async def test_page_has_address_of_stop(get_page, user, create_plan, create_place):
    place = await create_place(address="Rua do Arco 14")
    plan = await create_plan(owner=user, items_by_day={1: [build_stop(place)]})

    assert "Rua do Arco 14" in (await get_page(plan)).text


async def test_markup_in_title_and_note_stays_text(get_page, user, create_plan):
    items_by_day = {1: [build_note("<b>Bold</b>")]}
    plan = await create_plan(owner=user, title='"><b>Trip</b> & co', items_by_day=items_by_day)

    response = await get_page(plan)

    assert "<b>" not in response.text
    assert 'content="&#34;&gt;&lt;b&gt;Trip&lt;/b&gt; &amp; co"' in response.text


@pytest.mark.parametrize("suffix", PUBLIC_SUFFIXES)
async def test_contact_details_in_note_are_hidden(get_page, user, create_plan, suffix):
    note = build_note("Host: +351 912 345 678, ana@example.com")
    plan = await create_plan(owner=user, items_by_day={1: [note]})

    response = await get_page(plan, suffix)

    assert "Host: [phone]" in response.text
    assert "example.com" not in response.text


@pytest.mark.parametrize("suffix", PUBLIC_SUFFIXES)
async def test_ride_addresses_are_hidden(get_page, user, create_plan, save_row, suffix):
    ride = await save_row(build_ride(user))
    plan = await create_plan(owner=user, items_by_day={1: [build_ride_item(ride)]})

    response = await get_page(plan, suffix)

    assert "Ride" in response.text
    assert ride.pickup not in response.text
    assert ride.dropoff not in response.text


@pytest.mark.parametrize("suffix", PUBLIC_SUFFIXES)
async def test_revoked_link_has_its_own_page(get_page, client, plan, suffix):
    await client.post(f"/v1/plans/{plan.id}/links")

    response = await get_page(plan, suffix)

    assert response.status_code == 404
    assert "This link no longer works" in response.text
    assert plan.title not in response.text


@pytest.mark.parametrize(("error", "expected_status"), [(PoolTimeoutError, 503), (KeyError, 500)])
async def test_server_error_has_its_own_page(get_page, plan, monkeypatch, error, expected_status):
    monkeypatch.setattr(page_router, "find_plan_by_token", AsyncMock(side_effect=error))

    response = await get_page(plan)

    assert response.status_code == expected_status
    assert "Try again" in response.text


@pytest.mark.parametrize(
    "path",
    ["/v1/plans/{plan.id}", "/invitations/{plan.share_token}", "/v1/plans/{plan.id}/calendar"],
)
async def test_every_view_has_stored_order_and_items_after_empty_day(
    client, user, create_plan, path
):
    first_day = [build_note("Item1", "20:00"), build_note("Item2"), build_note("Item3", "09:00")]
    plan = await create_plan(owner=user, items_by_day={1: first_day, 3: [build_note("Item4")]})

    response = await client.get(path.format(plan=plan))

    names = list(dict.fromkeys(re.findall(r"Item\d", response.text)))
    assert names == ["Item1", "Item2", "Item3", "Item4"]
