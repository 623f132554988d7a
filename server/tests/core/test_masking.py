import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from roamlark.core.masking import is_luhn_valid, mask_text

SEPARATORS = " -.()\u00a0\u2009\u200b\u2011\u2013\u2212\n"
LONG_RUN_PATTERN = re.compile(rf"\d(?:[{re.escape(SEPARATORS)}]*\d){{6}}")
FRAGMENTS = [*SEPARATORS, *"0123456789٣५７+/,:", "2027-03-12", "19.30", "March ", "for ", "pm", "€"]

separated_digits = st.tuples(st.characters(categories=["Nd"]), st.text(SEPARATORS, max_size=2))
number_like_texts = st.lists(st.sampled_from(FRAGMENTS), min_size=5, max_size=40).map("".join)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("call me at 555 123 4567, card 4111 1111 1111 1111", "call me at [phone], card [card]"),
        ("+44 (0)20 7946.0958", "[phone]"),
        ("(555) 123-4567", "[phone]"),
        ("٠٥٠١٢٣٤٥٦٧", "[phone]"),
        ("4111 1111 1111 1112", "[phone]"),
        ("555 123 4567 4111 1111 1111 1111", "[phone] [card]"),
        ("4111 1111 1111 1111 737", "[card]"),
        ("write to ana.5551234567@mail.example.com.", "write to [email]."),
        ("josé@exämple.pt or 42@163.com", "[email] or [email]"),
        ("+44 2027-03-12", "[phone]"),
        ("089/12 34 56", "[phone]"),
        ("+351 912/345/678", "[phone]"),
        ("4111,1111,1111,1111", "[card]"),
        ("4111 1111 1111 1111 12/27", "[card]"),
        ("555,123,4567", "[phone]"),
        ("ring 555, 123, 4567 later", "ring [phone] later"),
        ("555 123, 4567", "[phone]"),
        ("555, 1234", "[phone]"),
        ("call the kids 06, 12, 34, 56, 21", "call the kids [phone]"),
        ("call the kids 91, 23, 45, 67", "call the kids [phone]"),
        ("912,345,678", "[phone]"),
        ("06:12:34:56:78", "[phone]"),
        ("five five five one two three four five six seven", "[phone]"),
        ("Oh double seven, nine hundred, twenty-one 456", "[phone]"),
        (f"card four{' one' * 15}", "card [card]"),
        ("maya @ example.com", "[email]"),
        ("maya [at] example [dot] com", "[email]"),
        ("maya at example dot com", "[email]"),
    ],
)
def test_private_values_are_masked(text, expected):
    assert mask_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("on 2027-03-12", "on 12 March 2027"),
        ("2027-03-12 19.30", "12 March 2027, 19:30"),
        ("2027-03-12 19:30", "12 March 2027, 19:30"),
        ("2027-03-12 - 2027-03-15", "12 March 2027 to 15 March 2027"),
        ("March 12-15 2027", "March 12 to 15, 2027"),
        ("12.03.2027", "12/03/2027"),
        ("12/03/2027 19.30", "12/03/2027, 19:30"),
        ("19.30-21.00", "19:30 to 21:00"),
        ("table for 4 2027-03-12", "table for 4, 12 March 2027"),
        ("€1000-1500", "€1000 to 1500"),
    ],
)
def test_dates_and_ranges_are_reworded(text, expected):
    assert mask_text(text) == expected


@pytest.mark.parametrize("text", ["dinner@7.30 for 4", "room 123456", "12/03/2027 at 19:30-21:00"])
def test_short_numbers_are_kept(text):
    assert mask_text(text) == text


@pytest.mark.parametrize(
    "text",
    [
        "1,250,000 VND",
        "₩1,234,567",
        "12,34,567 rupees",
        "12:30, 13:45, 19:00",
        "7.30, 8.15, 9.45",
        "seven thirty, eight thirty, nine thirty",
        "aged 8, 10, 12, 14",
        "kids aged 12, 8, 10, 15",
        "March 12-15, 2027, 4 people",
        "kids (12, 7, 4). 10-17 July",
        "Via Roma 12, 00184 Roma",
        "table for two, seven thirty",
    ],
)
def test_prices_lists_and_addresses_are_kept(text):
    assert mask_text(text) == text


@pytest.mark.parametrize(
    ("text", "expected"),
    [(f"{'a' * 100}@example.com", "[email]"), (f"{'a' * 100},b@c.com", f"{'a' * 100},[email]")],
)
def test_long_word_is_masked_only_as_part_of_an_address(text, expected):
    assert mask_text(text) == expected


@given(number_like_texts)
def test_no_run_of_seven_digits_remains(text):
    assert not LONG_RUN_PATTERN.search(mask_text(text))


@given(number_like_texts | st.text())
def test_masking_is_idempotent(text):
    assert mask_text(mask_text(text)) == mask_text(text)


@given(st.lists(separated_digits.map("".join), min_size=9, max_size=12).map("".join))
def test_phone_number_in_any_script_leaves_no_digit(number):
    assert not re.search(r"\d", mask_text(f"call +{number} now"))


@given(st.emails())
def test_email_address_is_masked(address):
    assert mask_text(f"write to {address} today") == "write to [email] today"


@given(st.text("0123456789", min_size=12, max_size=18))
def test_luhn_valid_number_is_masked_as_card(prefix):
    number = next(prefix + digit for digit in "0123456789" if is_luhn_valid(prefix + digit))

    assert mask_text(f"pay with {number}") == "pay with [card]"
