from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.ocr import ReceiptReader
from roamlark.core.clock import Clock
from roamlark.settings import Settings

CONTROLS: list[Control] = []


def create_fake_receipt_reader(settings: Settings, store: DevStore, clock: Clock) -> ReceiptReader:
    return None
