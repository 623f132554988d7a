"""Cleans the text, links and prices that sources contain."""

import re
import unicodedata
from decimal import Decimal
from urllib.parse import quote, unquote, urlsplit

from babel.numbers import get_currency_symbol

from roamlark.places.models import Photo
from roamlark.places.tags import TAGS

MAX_NAME_LENGTH = 200
MAX_TEXT_LENGTH = 2_000
UNPRINTABLE_PATTERN = re.compile("[\x00-\x1f\x7f\ud800-\udfff]")
WEB_URL_PATTERN = re.compile(r"(https?://)?[\w-]+(\.[\w-]+)+(:\d{1,5})?([/?#]\S*)?", re.IGNORECASE)
IMAGE_PATH_PATTERN = re.compile(r"\.(jpe?g|png|webp)$", re.IGNORECASE)
COMMONS_FILE_PATTERN = re.compile(
    r"(?:File:|https?://(?:commons\.(?:m\.)?wikimedia\.org/wiki/File:"
    r"|upload\.wikimedia\.org/wikipedia/commons/(?:thumb/)?\w/\w\w/))([^/;#?]+)"
)
COMMONS_PHOTO_URL = "https://commons.wikimedia.org/wiki/Special:FilePath/{}?width=960"
AMOUNT_PATTERN = re.compile(
    r"(?P<amount>\d{1,9}(?:[.,]\d\d?)?) ?(?P<currency>[A-Z]{3}|[€$£¥円]|yen)(?:/(?:adult|person))?"
)
CURRENCY_SIGNS = {"yen": "¥", "円": "¥"}
FREE_ADMISSION_PATTERN = re.compile(r"free( entry)?|0([.,]0+)?", re.IGNORECASE)

TAG_SYNONYMS = {
    "bbq": "barbecue",
    "beef_bowl": "japanese",
    "burrito": "mexican",
    "cake": "dessert",
    "cantonese": "chinese",
    "coffee_shop": "coffee",
    "colombian": "latin_american",
    "cuban": "caribbean",
    "dominican": "caribbean",
    "doner_kebab": "kebab",
    "dumpling": "dumplings",
    "ecuadorian": "latin_american",
    "falafel": "middle_eastern",
    "fish": "seafood",
    "fried_chicken": "chicken",
    "frozen_yogurt": "ice_cream",
    "grill": "barbecue",
    "gyoza": "dumplings",
    "italian_pizza": "pizza",
    "jamaican": "caribbean",
    "new_american": "american",
    "noodle": "noodles",
    "pastry": "bakery",
    "regional": "local",
    "sichuan": "chinese",
    "smoothie": "juice",
    "soba": "noodles",
    "soul_food": "american",
    "southern": "american",
    "steak_house": "steak",
    "steakhouse": "steak",
    "taiwanese": "asian",
    "tex_mex": "mexican",
    "udon": "noodles",
    "wings": "chicken",
    "yakiniku": "barbecue",
}


def clean_text(text: str | None, max_length: int | None = MAX_NAME_LENGTH) -> str | None:
    """Return `text` in NFC, on one line and without characters that PostgreSQL rejects, or None."""
    if not text:
        return None
    if not text.isprintable():
        text = UNPRINTABLE_PATTERN.sub(" ", text)
    return " ".join(unicodedata.normalize("NFC", text).split())[:max_length] or None


def parse_tag(text: str) -> str | None:
    """Return the vocabulary tag for a source's word, or None if there is none."""
    word = text.strip().lower().replace(" ", "_").replace("-", "_")
    return word if word in TAGS else TAG_SYNONYMS.get(word)


def parse_web_url(text: str | None) -> str | None:
    """Return an http or https URL, or None. A bare domain gets `https://`."""
    match = WEB_URL_PATTERN.fullmatch(clean_text(text, MAX_TEXT_LENGTH) or "")
    if match is None:
        return None
    return match[0] if match[1] else f"https://{match[0]}"


def parse_phone(text: str | None) -> str | None:
    """Return the first phone number in `text`, without letters that a dialler would misread."""
    match = re.search(r"\+?\(?[0-9][0-9 ().-]{3,25}[0-9]", clean_text(text) or "")
    return match[0] if match else None


def parse_photo(text: str) -> Photo | None:
    """Read a Wikimedia Commons file name or an image URL. Categories and web pages give None."""
    if match := COMMONS_FILE_PATTERN.match(clean_text(text, MAX_TEXT_LENGTH) or ""):
        file_name = unquote(match[1]).replace("_", " ")
        url = COMMONS_PHOTO_URL.format(quote(file_name))
        return Photo(url=url, blurhash=None, credit=f"Wikimedia Commons: {file_name}")
    image_url = parse_web_url(text)
    if image_url and IMAGE_PATH_PATTERN.search(urlsplit(image_url).path):
        return Photo(url=image_url, blurhash=None, credit=urlsplit(image_url).hostname)
    return None


def format_admission(text: str) -> str:
    """Rewrite "7.2 EUR" as "€7.20". Further tariffs after a semicolon stay as they are."""
    first_tariff, separator, other_tariffs = text.partition(";")
    match = AMOUNT_PATTERN.fullmatch(first_tariff.strip())
    if match is None:
        return text
    amount = Decimal(match["amount"].replace(",", "."))
    sign = CURRENCY_SIGNS.get(match["currency"]) or get_currency_symbol(match["currency"], "en")
    digits = f"{amount:,.0f}" if amount % 1 == 0 else f"{amount:,.2f}"
    return f"{sign}{' ' if sign.isalpha() else ''}{digits}{separator}{other_tariffs}"


def parse_price_signs(text: str) -> int | None:
    """Return the level that text such as "€€" stands for."""
    return len(text) if re.fullmatch(r"([$€£¥฿])\1{0,3}", text) else None
