"""Downloads photos to compute their BlurHash placeholders, from hosts that the operator names."""

from collections.abc import Collection
from dataclasses import dataclass
from io import BytesIO

import blurhash
import httpx
import numpy as np
from PIL import Image
from sqlalchemy import select, update

from roamlark.core.http import open_http_client
from roamlark.core.runtime import Runtime
from roamlark.places.expressions import IS_VISIBLE
from roamlark.places.importing.files import HTTP_HEADERS
from roamlark.places.models import Place

TIMEOUT_SECONDS = 20
MAX_PHOTO_BYTES = 20 * 1024 * 1024
THUMBNAIL_SIZE = (32, 32)


class ForbiddenHostError(Exception):
    pass


@dataclass
class BlurhashReport:
    computed_count: int = 0
    failed_count: int = 0
    other_host_count: int = 0


async def compute_missing_blurhashes(runtime: Runtime, *, hosts: Collection[str]) -> BlurhashReport:
    """Anyone can put a URL into open data, so no request or redirect leaves `hosts`."""

    async def require_allowed_host(request: httpx.Request) -> None:
        if request.url.netloc.decode() not in hosts:
            raise ForbiddenHostError

    async with runtime.open_transaction() as db:
        has_gap = Place.photos.contains([{"blurhash": None}])
        places = (await db.execute(select(Place.id, Place.photos).where(IS_VISIBLE, has_gap))).all()
    report = BlurhashReport()
    async with open_http_client(
        headers=HTTP_HEADERS,
        timeout=TIMEOUT_SECONDS,
        follow_redirects=True,
        event_hooks={"request": [require_allowed_host]},
    ) as client:
        for place_id, photos in places:
            for photo in photos:
                if photo["blurhash"] is None:
                    photo["blurhash"] = await _fetch_blurhash(client, photo["url"], report)
            async with runtime.open_transaction() as db:
                await db.execute(update(Place).where(Place.id == place_id).values(photos=photos))
    return report


async def _fetch_blurhash(
    client: httpx.AsyncClient, url: str, report: BlurhashReport
) -> str | None:
    try:
        placeholder = _encode_blurhash(await _download_photo(client, url))
    except ForbiddenHostError:
        report.other_host_count += 1
        return None
    except (httpx.HTTPError, httpx.InvalidURL, OSError, ValueError, Image.DecompressionBombError):
        report.failed_count += 1
        return None
    report.computed_count += 1
    return placeholder


async def _download_photo(client: httpx.AsyncClient, url: str) -> BytesIO:
    content = BytesIO()
    async with client.stream("GET", url) as response:
        async for chunk in response.raise_for_status().aiter_bytes():
            content.write(chunk)
            if content.tell() > MAX_PHOTO_BYTES:
                raise ValueError(f"photo exceeds {MAX_PHOTO_BYTES=}")
    return content


def _encode_blurhash(content: BytesIO) -> str:
    with Image.open(content, formats=["JPEG", "PNG", "WEBP"]) as image:
        image.thumbnail(THUMBNAIL_SIZE)
        return str(blurhash.encode(np.asarray(image.convert("RGB")).tolist()))
