from io import BytesIO

import blurhash
import pytest
from PIL import Image
from starlette.responses import RedirectResponse, Response

from dev.loopback import serve_on_loopback
from roamlark.places.importing.photos import compute_missing_blurhashes


@pytest.fixture(scope="module")
async def photo_host():
    content = BytesIO()
    Image.new("RGB", (8, 8), "teal").save(content, "PNG")
    async with serve_on_loopback(Response(content.getvalue())) as address:
        yield address


def build_photos(host):
    return [{"url": f"http://{host}/photo.png", "blurhash": None, "credit": None}]


async def test_photo_on_a_named_host_gets_a_blurhash(
    runtime, create_place, list_places, photo_host
):
    await create_place(photos=build_photos(photo_host))

    await compute_missing_blurhashes(runtime, hosts=[photo_host])

    [place] = await list_places()
    assert blurhash.components(place.photos[0]["blurhash"]) == (4, 4)


async def test_redirect_to_another_host_is_not_followed(runtime, create_place, photo_host):
    async with serve_on_loopback(RedirectResponse(f"http://{photo_host}/")) as named_host:
        await create_place(photos=build_photos(named_host))

        report = await compute_missing_blurhashes(runtime, hosts=[named_host])

    assert (report.computed_count, report.other_host_count) == (0, 1)
