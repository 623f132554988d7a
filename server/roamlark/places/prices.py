"""The short price text that cards and pins show first."""

import unicodedata
from functools import cache
from typing import Protocol

from babel import Locale, UnknownLocaleError
from babel.numbers import get_currency_symbol, get_territory_currencies

FREE_ENTRY_TEXT = "Free"
PAID_ENTRY_TEXT = "Paid entry"
MAX_PRICE_TEXT_LENGTH = 12
DEFAULT_PRICE_SYMBOL = "$"
CURRENCY_SIGN_CATEGORY = "Sc"


class HasPrice(Protocol):
    @property
    def is_free(self) -> bool: ...

    @property
    def admission(self) -> str | None: ...

    @property
    def price_level(self) -> int | None: ...

    @property
    def reported_price_level(self) -> int | None: ...

    @property
    def country_code(self) -> str: ...


def format_price(place: HasPrice) -> str | None:
    """Return text such as "Free", "€15" or "€€", or None if no price is known."""
    if place.is_free:
        return FREE_ENTRY_TEXT
    if tariff := get_short_tariff(place):
        return tariff
    if level := place.price_level or place.reported_price_level:
        return get_price_symbol(place.country_code) * level
    return PAID_ENTRY_TEXT if place.admission else None


def get_short_tariff(place: HasPrice) -> str | None:
    """Return the first admission tariff, if it is a real one that fits on a pin."""
    tariff = (place.admission or "").partition(";")[0]
    return (
        tariff if 0 < len(tariff) <= MAX_PRICE_TEXT_LENGTH and tariff != PAID_ENTRY_TEXT else None
    )


@cache
def get_price_symbol(country_code: str) -> str:
    """Return the country's currency sign. "$" stands in for a sign that is written in letters."""
    try:
        locales = [Locale("en"), Locale.parse(f"und_{country_code}")]
    except (UnknownLocaleError, ValueError):
        locales = [Locale("en")]
    for currency in get_territory_currencies(country_code):
        for locale in locales:
            symbol = get_currency_symbol(currency, locale)
            if len(symbol) == 1 and unicodedata.category(symbol) == CURRENCY_SIGN_CATEGORY:
                return symbol
    return DEFAULT_PRICE_SYMBOL
