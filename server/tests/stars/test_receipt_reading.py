import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock
from uuid import UUID

import pytest
from PIL import Image

from dev.fakes.ocr import OCR_CONTROL
from dev.receipt_images import (
    PhotoConditions,
    draw_receipt,
    encode_jpeg,
    generate_sale,
    recompress_jpeg,
    simulate_photo,
)
from roamlark.core.errors import ConflictError
from roamlark.stars.receipts.decisions import approve_receipt
from roamlark.stars.receipts.duplicates import list_similar_image_paths
from roamlark.stars.receipts.reading import (
    MAX_READ_ATTEMPT_COUNT,
    READ_LEASE_DURATION,
    read_due_receipts,
)
from roamlark.stars.receipts.similarity import compute_image_hash


async def test_matching_receipt_awards_20_stars(upload_and_read, get_stars):
    receipt = await upload_and_read()

    assert (receipt["status"], (await get_stars())["balance"]) == ("approved", 20)


async def test_receipt_of_another_business_waits_for_review(upload_and_read, dev_store):
    OCR_CONTROL.set_value(dev_store, "other business")

    receipt = await upload_and_read()

    assert (receipt["status"], receipt["isInReview"]) == ("pending", True)


@pytest.mark.parametrize(
    "image",
    [
        Image.new("L", (1, 1)),
        Image.new("L", (600, 800)),
        simulate_photo(Image.new("L", (600, 800), 245), PhotoConditions(rotation_degrees=12)),
    ],
    ids=["one pixel", "black", "empty paper on a table"],
)
async def test_blank_image_is_rejected(upload_and_read, image):
    assert (await upload_and_read(encode_jpeg(image)))["rejectionReason"] == "blank"


async def test_recompressed_copy_is_rejected(upload_and_read, receipt_photo):
    await upload_and_read(receipt_photo)

    receipt = await upload_and_read(recompress_jpeg(receipt_photo, quality=35, scale=0.6))

    assert receipt["rejectionReason"] == "duplicate"


async def test_copy_from_another_user_is_rejected(upload_and_read, create_client, create_user):
    await upload_and_read()

    receipt = await upload_and_read(client=await create_client(await create_user()))

    assert receipt["rejectionReason"] == "duplicate"


async def test_receipts_from_one_till_that_differ_in_one_digit_are_both_approved(upload_and_read):
    sale = generate_sale("Taberna do Arco")
    await upload_and_read(encode_jpeg(draw_receipt(replace(sale, number=4105))))

    receipt = await upload_and_read(encode_jpeg(draw_receipt(replace(sale, number=4106))))

    assert receipt["status"] == "approved"


@pytest.mark.parametrize(
    ("second_sale", "expected_status"),
    [
        pytest.param("14/05/2027 07:40 Total 9.50", "pending", id="equal"),
        pytest.param("Total 9.50", "pending", id="unreadable time"),
        pytest.param("14/05/2627 67:40 Total 9.58", "pending", id="misread zeros"),
        pytest.param("14/05/2027 07:41 Total 9.50", "approved", id="a minute later"),
    ],
)
async def test_another_photo_is_approved_only_if_it_shows_another_sale(
    upload_and_read, runtime, monkeypatch, second_sale, expected_status
):
    texts = [f"Taberna do Arco\n{sale}" for sale in ("14/05/2027 07:40 Total 9.50", second_sale)]
    monkeypatch.setattr(runtime.adapters.receipt_reader, "read_text", AsyncMock(side_effect=texts))
    await upload_and_read()

    receipt = await upload_and_read(encode_jpeg(draw_receipt(generate_sale("Taberna", seed=1))))

    assert receipt["status"] == expected_status


async def test_parallel_workers_approve_one_of_several_copies(upload_receipt, runtime, get_stars):
    for _ in range(4):
        await upload_receipt()

    await asyncio.gather(*(read_due_receipts(runtime) for _ in range(4)))

    assert (await get_stars())["balance"] == 20


async def test_50_parallel_approvals_award_once(upload_receipt, runtime, get_stars):
    receipt_id = UUID((await upload_receipt()).json()["id"])

    async def save_approval():
        async with runtime.open_transaction() as db:
            await approve_receipt(db, runtime, receipt_id=receipt_id)

    results = await asyncio.gather(*(save_approval() for _ in range(50)), return_exceptions=True)

    assert sum(isinstance(result, ConflictError) for result in results) == 49
    assert (await get_stars())["balance"] == 20


async def test_failed_reading_is_repeated_after_the_lease(
    upload_and_read, get_latest_receipt, runtime, clock, dev_store
):
    OCR_CONTROL.set_value(dev_store, "fail")
    await upload_and_read()
    OCR_CONTROL.set_value(dev_store, "matching")
    clock.advance_time(READ_LEASE_DURATION)

    await read_due_receipts(runtime)

    assert (await get_latest_receipt())["status"] == "approved"


async def test_repeated_failures_leave_the_receipt_for_review(
    upload_and_read, get_latest_receipt, runtime, clock, dev_store
):
    OCR_CONTROL.set_value(dev_store, "fail")
    await upload_and_read()

    for _ in range(MAX_READ_ATTEMPT_COUNT):
        clock.advance_time(READ_LEASE_DURATION)
        await read_due_receipts(runtime)

    assert (await get_latest_receipt())["isInReview"]


async def test_duplicate_search_skips_dissimilar_receipts(upload_and_read, db):
    await upload_and_read()
    image_hash = compute_image_hash(draw_receipt(generate_sale("Café Andorinha", seed=1)))

    assert await list_similar_image_paths(db, image_hash=image_hash) == []
