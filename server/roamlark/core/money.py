from decimal import Decimal

from babel.numbers import format_currency, get_currency_precision

from roamlark.core.schemas import ResponseModel


class MoneyRead(ResponseModel):
    amount_minor: int
    currency: str
    text: str
    """The amount as the user reads it, such as "€9.00", so the app needs no currency table."""


def convert_to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-get_currency_precision(currency))


def build_money(amount_minor: int, currency: str) -> MoneyRead:
    text = format_currency(convert_to_major_units(amount_minor, currency), currency, locale="en_GB")
    return MoneyRead(amount_minor=amount_minor, currency=currency, text=text)
