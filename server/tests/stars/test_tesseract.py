from dataclasses import replace
from datetime import timedelta

import pytest

from dev.receipt_images import (
    PhotoConditions,
    draw_receipt,
    encode_jpeg,
    generate_sale,
    simulate_photo,
)
from roamlark.adapters.ocr import ReceiptReadError, TesseractReceiptReader

pytestmark = pytest.mark.tesseract

SALE = generate_sale("Taberna do Arco")


@pytest.fixture(autouse=True)
def use_tesseract(runtime, monkeypatch):
    adapters = replace(runtime.adapters, receipt_reader=TesseractReceiptReader("eng"))
    monkeypatch.setattr(runtime, "adapters", adapters)


def photograph_sale(sale, **conditions):
    return encode_jpeg(simulate_photo(draw_receipt(sale), PhotoConditions(**conditions)))


@pytest.mark.parametrize("degrees", [0, -14, 35, 90, 180, 270])
async def test_rotated_receipt_is_approved(upload_and_read, degrees):
    receipt = await upload_and_read(photograph_sale(SALE, rotation_degrees=degrees))

    assert receipt["status"] == "approved"


async def test_dim_receipt_is_approved(upload_and_read):
    receipt = await upload_and_read(photograph_sale(SALE, brightness=0.25, shadow_strength=0.4))

    assert receipt["status"] == "approved"


async def test_receipt_of_another_business_waits_for_review(upload_and_read):
    receipt = await upload_and_read(photograph_sale(generate_sale("Taberna do Marco")))

    assert receipt["isInReview"]


async def test_receipt_without_total_waits_for_review(upload_and_read):
    receipt = await upload_and_read(photograph_sale(replace(SALE, total_label=None)))

    assert receipt["isInReview"]


async def test_equal_order_at_one_till_a_minute_later_is_approved(upload_and_read):
    await upload_and_read(photograph_sale(SALE))
    next_sale = replace(SALE, number=SALE.number + 1, time=SALE.time + timedelta(minutes=1))

    assert (await upload_and_read(photograph_sale(next_sale)))["status"] == "approved"


async def test_second_photo_of_one_receipt_waits_for_review(upload_and_read):
    await upload_and_read(photograph_sale(SALE))

    assert (await upload_and_read(photograph_sale(SALE, rotation_degrees=9)))["isInReview"]


async def test_missing_language_pack_raises_read_error(tmp_path, receipt_photo):
    image_path = tmp_path / "receipt.jpg"
    image_path.write_bytes(receipt_photo)

    with pytest.raises(ReceiptReadError):
        await TesseractReceiptReader("absent").read_text(image_path)
