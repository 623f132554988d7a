"""Parsers for the cells of an operator's CSV. Each raises ValueError with the expected form."""

import re
import unicodedata
from collections.abc import Callable
from functools import partial
from typing import Any

import blurhash

from roamlark.places.categories import Category
from roamlark.places.importing import values
from roamlark.places.names import normalize_name
from roamlark.places.schedule import parse_schedule

NUMBER_PATTERN = re.compile(r"[+-]?[0-9]*[.,]?[0-9]+([eE][+-]?[0-9]+)?")
FORMULA_ERROR_PATTERN = re.compile(r"#(N/A|[A-Z/0]+[!?])")
YES_NO_VALUES = {"yes": True, "true": True, "1": True, "no": False, "false": False, "0": False}


def parse_text(text: str, max_length: int = values.MAX_NAME_LENGTH) -> str:
    if len(text) > max_length:
        raise ValueError(f"expected at most {max_length} characters")
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise ValueError("expected text instead of a formula error")
    return text


def parse_number(text: str, minimum: float, maximum: float) -> float:
    # No column reaches 1,000, so a comma is always a decimal separator.
    text = unicodedata.normalize("NFKC", text).replace("\N{MINUS SIGN}", "-")
    if NUMBER_PATTERN.fullmatch(text):
        number = float(text.replace(",", "."))
        if minimum <= number <= maximum:
            return number
    raise ValueError(f"expected a number from {minimum} to {maximum}")


def parse_integer(text: str, minimum: int, maximum: int) -> int:
    number = parse_number(text, minimum, maximum)
    if not number.is_integer():
        raise ValueError("expected a whole number")
    return int(number)


def parse_choice(text: str, choices: dict[str, Any]) -> Any:
    key = normalize_name(text).replace(" ", "_")
    if key not in choices:
        raise ValueError(f"expected one of {', '.join(choices)}")
    return choices[key]


def parse_tags(text: str) -> tuple[str, ...]:
    tags = []
    for word in filter(str.strip, re.split("[|,;]", text)):
        tag = values.parse_tag(word)
        if tag is None:
            raise ValueError(f"{word.strip()!r} is not in the tag vocabulary")
        tags.append(tag)
    return tuple(tags)


def parse_opening_hours(text: str) -> str:
    if parse_schedule(text) is None:
        raise ValueError("expected OpenStreetMap syntax such as 'Mo-Fr 09:00-18:00; Su off'")
    return text


def parse_price_level(text: str) -> int:
    return values.parse_price_signs(text) or parse_integer(text, 1, 4)


def parse_url(text: str) -> str:
    url = values.parse_web_url(text)
    if url is None:
        raise ValueError("expected an http or https address")
    return url


def parse_phone(text: str) -> str:
    # A spreadsheet turns +351211234567 into 3.51211E+11, which must not pass as a number.
    if values.parse_phone(text) != text:
        raise ValueError("expected one phone number; format the column as text")
    return text


def parse_blurhash(text: str) -> str:
    try:
        blurhash.decode(text, 1, 1)
    except (ValueError, KeyError):
        raise ValueError("expected a BlurHash string") from None
    return text


CELL_PARSERS: dict[str, Callable[[str], Any]] = {
    "name": parse_text,
    "category": partial(parse_choice, choices={category.value: category for category in Category}),
    "lat": partial(parse_number, minimum=-90, maximum=90),
    "lng": partial(parse_number, minimum=-180, maximum=180),
    "local_name": parse_text,
    "kind": parse_text,
    "tags": parse_tags,
    "district": parse_text,
    "address": parse_text,
    "opening_hours": parse_opening_hours,
    "price_level": parse_price_level,
    "admission": parse_text,
    "phone": parse_phone,
    "website": parse_url,
    "description": partial(parse_text, max_length=values.MAX_TEXT_LENGTH),
    "photo_url": parse_url,
    "photo_credit": parse_text,
    "photo_blurhash": parse_blurhash,
    "visit_minutes": partial(parse_integer, minimum=5, maximum=720),
    "indoor": partial(parse_choice, choices=YES_NO_VALUES),
    "score": partial(parse_number, minimum=0, maximum=100),
    "status": partial(parse_choice, choices={"open": False, "closed": True}),
}
