from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.ocr import ReceiptReader, ReceiptReadError
from roamlark.core.clock import Clock
from roamlark.core.database import create_database_engine
from roamlark.places.models import Place
from roamlark.settings import Settings
from roamlark.stars.models import Receipt

OCR_CONTROL = Control("ocr", "Receipt text", ("matching", "other business", "fail"))
CONTROLS = [OCR_CONTROL]


class FakeReceiptReader:
    """Ignores the pixels, and returns text for the place that the receipt was uploaded to."""

    def __init__(self, settings: Settings, store: DevStore, clock: Clock) -> None:
        self._settings = settings
        self._store = store
        self._clock = clock

    async def read_text(self, image_path: Path) -> str:
        mode = OCR_CONTROL.get_value(self._store)
        if mode == "fail":
            raise ReceiptReadError("control ocr is set to fail")
        receipt_id = UUID(image_path.stem)
        name = await self._get_place_name(receipt_id) if mode == "matching" else "Another Business"
        total = (receipt_id.int % 100_000 + 100) / 100
        return f"{name}\n{self._clock.now():%d/%m/%Y %H:%M}\nTOTAL {total:.2f}"

    async def _get_place_name(self, receipt_id: UUID) -> str:
        engine = create_database_engine(self._settings.database_url, pool_size=1)
        query = select(Place.name).join(Receipt).where(Receipt.id == receipt_id)
        async with engine.connect() as connection:
            name = await connection.scalar(query)
        await engine.dispose()
        return name or ""


def create_fake_receipt_reader(settings: Settings, store: DevStore, clock: Clock) -> ReceiptReader:
    return FakeReceiptReader(settings, store, clock)
