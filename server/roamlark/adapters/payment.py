from typing import Protocol

from roamlark.settings import Settings


class PaymentProcessor(Protocol):
    pass


def create_payment_processor(settings: Settings) -> PaymentProcessor | None:
    return None
