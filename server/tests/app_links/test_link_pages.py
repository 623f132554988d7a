import pytest

from roamlark.places.models import PlaceState
from tests.fixtures.api import build_client


@pytest.mark.parametrize(
    "path",
    [
        "chat",
        "chat?text=a%20table",
        "esims",
        "games",
        "map",
        "plans",
        "plans/plan-1",
        "profile",
        "referrals/MAYA7Q22",
        "rooms/ABC234",
        "stars",
        "today",
    ],
)
async def test_page_opens_the_same_path_in_the_app(anonymous_client, path):
    response = await anonymous_client.get(f"/{path}")

    assert f'href="roamlark://{path}"' in response.text


async def test_place_page_opens_the_place(anonymous_client, create_place):
    place = await create_place()

    response = await anonymous_client.get(f"/places/{place.id}")

    assert f'href="roamlark://places/{place.id}"' in response.text


async def test_place_name_is_escaped(anonymous_client, create_place):
    place = await create_place(name="<b>Tasca</b>")

    response = await anonymous_client.get(f"/places/{place.id}")

    assert '<h1 dir="auto">&lt;b&gt;Tasca&lt;/b&gt;</h1>' in response.text


@pytest.mark.parametrize(
    ("opening_hours", "expected_row"),
    [
        ("Fr 12:00-15:00,19:00-23:00", "<dt>Today</dt><dd>12:00–15:00, 19:00–23:00</dd>"),
        ("Fr 12:00-15:00", "<dt>Saturday</dt><dd>Closed</dd>"),
        ("24/7", "<dt>Today</dt><dd>24 hours</dd>"),
        (None, "<dt>Hours</dt><dd>Not listed</dd>"),
    ],
)
async def test_place_page_has_hours(anonymous_client, create_place, opening_hours, expected_row):
    place = await create_place(opening_hours=opening_hours)

    response = await anonymous_client.get(f"/places/{place.id}")

    assert expected_row in response.text


async def test_closed_place_says_so(anonymous_client, create_place):
    place = await create_place(state=PlaceState.CLOSED)

    response = await anonymous_client.get(f"/places/{place.id}")

    assert "Permanently closed" in response.text


async def test_room_code_is_shown_in_upper_case(anonymous_client):
    response = await anonymous_client.get("/rooms/abc234")

    assert ">ABC234<" in response.text


@pytest.mark.parametrize(
    "path", ["/invitations/", "/places/missing", "/rooms/AB", "/referrals/%3Cscript%3E"]
)
async def test_malformed_link_gets_a_not_found_page(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert response.status_code == 404
    assert "We can’t find that" in response.text


async def test_only_configured_stores_are_offered(start_app, settings):
    store_url = "https://store.example/roamlark"
    client = build_client(await start_app(settings.model_copy(update={"app_store_url": store_url})))

    response = await client.get("/today")

    assert f'href="{store_url}"' in response.text
    assert "Get for Android" not in response.text
