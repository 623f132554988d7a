import pytest

from roamlark.stars.receipts.name_matching import contains_place_name
from roamlark.stars.receipts.parsing import find_printed_time, find_total


@pytest.mark.parametrize(
    ("text", "place_name"),
    [
        ("CAFE ANDORINHA", "Café Andorinha"),
        ("TABERNA D0 ARC0", "Taberna do Arco"),
        ("Cafe Andorinba", "Café Andorinha"),
        ("RAMIRO, LDA", "Cervejaria Ramiro"),
        ("MUSEU NACIONAL\nDO AZULEJO", "Museu Nacional do Azulejo"),
        ("Fatura\nOriginal\nWelcome to Joe’s Pizza", "Joe's Pizza"),
        ("КАФЕ ПУШКИНЪ", "Кафе Пушкинъ"),
    ],
)
def test_name_is_found(text, place_name):
    assert contains_place_name(text, place_name)


@pytest.mark.parametrize(
    ("text", "place_name"),
    [
        ("TABERNA DO MARCO", "Taberna do Arco"),
        ("HOTEL ANDORINHA", "Café Andorinha"),
        ("Sol Nascente\nRua Augusta 12", "Augusta"),
        ("Café Central\nRua Nova 3\nLisboa", "Café Lisboa"),
        ("Sol Nascente\nPasteis de Belem 2,40", "Pastéis de Belém"),
        ("BAR", "The Bar"),
        ("", "!!!"),
    ],
)
def test_similar_text_is_not_the_name(text, place_name):
    assert not contains_place_name(text, place_name)


@pytest.mark.parametrize(
    ("text", "expected_digits"),
    [
        ("TOTAL 24.50", "2450"),
        ("Total a pagar: € 1.024,50", "102450"),
        ("Total IVA 2,10\nTotal 11,20", "1120"),
        ("合計 ¥980", "980"),
        ("Subtotal 24.50", None),
        ("Sub total 24.50", None),
        ("Total items 3", None),
        ("Total 0.00", None),
    ],
)
def test_total_is_the_largest_labelled_amount(text, expected_digits):
    assert find_total(text) == expected_digits


def test_printed_time_ignores_opening_hours_above_the_date():
    assert find_printed_time("Open 09:00-18:00\n2027-05-14 13:05:59") == "2027-05-14 13:05"
