from functools import cache

from babel.core import get_global
from babel.numbers import get_currency_name, get_currency_symbol, get_territory_currencies

from roamlark.core.schemas import ResponseModel


class CurrencyRead(ResponseModel):
    code: str
    name: str
    symbol: str
    country_codes: list[str]


@cache
def get_currencies_by_code() -> dict[str, CurrencyRead]:
    """Return the currencies that are legal tender somewhere, ordered by code."""
    country_codes_by_currency: dict[str, list[str]] = {}
    for country_code in get_global("territory_currencies"):
        for code in get_territory_currencies(country_code):
            country_codes_by_currency.setdefault(code, []).append(country_code)
    return {
        code: CurrencyRead(
            code=code,
            name=get_currency_name(code, locale="en"),
            symbol=get_currency_symbol(code, locale="en"),
            country_codes=country_codes,
        )
        for code, country_codes in sorted(country_codes_by_currency.items())
    }
