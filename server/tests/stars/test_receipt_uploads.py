import asyncio
import stat
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from roamlark.core.rate_limits import RateLimit
from roamlark.stars import router
from roamlark.stars.receipts.service import DAILY_RECEIPT_LIMIT, list_receipts
from roamlark.stars.receipts.uploads import MAX_FILE_BYTES, reencode_upload


def encode_image(image_format="JPEG", *, mode="RGB", size=(40, 20), **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def test_reencoding_removes_location_and_comment():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    image = Image.open(BytesIO(reencode_upload(encode_image(exif=exif, comment="Maya's phone"))))

    assert image.info.keys().isdisjoint({"exif", "comment"})


def test_reencoding_applies_the_orientation_tag():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert Image.open(BytesIO(reencode_upload(encode_image(exif=exif)))).size == (20, 40)


def test_transparent_pixels_become_white():
    image = Image.open(BytesIO(reencode_upload(encode_image("PNG", mode="RGBA"))))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", encode_image("GIF"), encode_image(size=(400, 400))[:-900]],
    ids=["empty", "pdf", "gif", "truncated"],
)
async def test_unsupported_file_is_refused(upload_receipt, content):
    assert (await upload_receipt(content)).json()["code"] == "receipt_not_image"


async def test_file_over_10_megabytes_is_refused(upload_receipt):
    response = await upload_receipt(encode_image().ljust(MAX_FILE_BYTES + 1, b"\0"))

    assert response.json()["code"] == "receipt_too_large"


async def test_image_over_50_megapixels_is_refused(upload_receipt):
    response = await upload_receipt(encode_image("PNG", mode="1", size=(10_000, 5_001)))

    assert response.json()["code"] == "receipt_too_large"


async def test_stored_file_is_readable_by_its_owner_only(upload_receipt, settings, user):
    await upload_receipt()

    [path] = (settings.receipt_directory / str(user.id)).iterdir()

    assert stat.S_IMODE(path.stat().st_mode) == 0o600


async def test_replayed_upload_creates_one_receipt(upload_receipt, client):
    receipt_id = uuid4()

    responses = await asyncio.gather(*(upload_receipt(receipt_id=receipt_id) for _ in range(3)))

    assert {response.status_code for response in responses} == {200}
    assert len((await client.get("/v1/receipts")).json()["items"]) == 1


async def test_receipt_id_of_another_user_is_not_found(upload_receipt, create_client, create_user):
    receipt = (await upload_receipt()).json()
    other_client = await create_client(await create_user())

    response = await upload_receipt(receipt_id=receipt["id"], client=other_client)

    assert response.status_code == 404


async def test_upload_is_refused_at_the_daily_limit(upload_receipt):
    for _ in range(DAILY_RECEIPT_LIMIT):
        await upload_receipt(encode_image())

    assert (await upload_receipt()).json()["code"] == "receipt_limit_reached"


async def test_refused_uploads_count_towards_the_rate_limit(upload_receipt, monkeypatch):
    monkeypatch.setattr(router, "UPLOAD_ATTEMPT_LIMIT", RateLimit("receipt_uploads", "1/hour"))
    await upload_receipt(b"not an image")

    assert (await upload_receipt()).status_code == 429


async def test_pages_list_each_receipt_once_newest_first(upload_receipt, clock, db, user):
    receipt_ids = [uuid4() for _ in range(3)]
    for receipt_id in receipt_ids:
        await upload_receipt(encode_image(), receipt_id=receipt_id)
        clock.advance_time(timedelta(minutes=1))

    first_page = await list_receipts(db, user=user, limit=2)
    second_page = await list_receipts(db, user=user, limit=2, cursor=first_page.next_cursor)

    assert [item.id for item in first_page.items + second_page.items] == receipt_ids[::-1]
