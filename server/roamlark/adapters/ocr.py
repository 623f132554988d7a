from typing import Protocol

from roamlark.settings import Settings


class ReceiptReader(Protocol):
    pass


def create_receipt_reader(settings: Settings) -> ReceiptReader:
    return None
