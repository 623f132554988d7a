import pytest

from roamlark.places.models import Place
from roamlark.places.prices import format_price


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({}, None),
        ({"is_free": True}, "Free"),
        ({"admission": "€15; children €5"}, "€15"),
        ({"admission": "Depends on the exhibition"}, "Paid entry"),
        ({"admission": "Paid entry", "reported_price_level": 2}, "€€"),
        ({"price_level": 3, "reported_price_level": 1}, "€€€"),
    ],
)
def test_price_text(columns, expected):
    assert format_price(Place(country_code="PT", **columns)) == expected


@pytest.mark.parametrize(
    ("country_code", "expected"),
    [("JP", "¥¥"), ("TH", "฿฿"), ("AU", "$$"), ("CH", "$$"), ("CV", "$$")],
)
def test_level_uses_the_currency_sign_of_the_country(country_code, expected):
    assert format_price(Place(country_code=country_code, price_level=2)) == expected
