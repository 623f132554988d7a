"""Finds the total and the printed time in the recognised text of a receipt."""

import re
import unicodedata

TOTAL_LABELS = (
    *("total", "totale", "totaal", "amount due", "amount paid", "balance due", "to pay"),
    *("a pagar", "a payer", "importe", "summe", "gesamt", "suma", "razem", "celkem", "toplam"),
    *("tổng", "итого", "итог", "σύνολο", "合計", "合计", "합계", "المجموع", "الإجمالي"),
)
DATE_PATTERN = re.compile(r"(?<!\d)(\d{4}|\d{1,2})([-/.])\d{1,2}\2\d{2,4}(?!\d)")
TIME_PATTERN = re.compile(r"(?<!\d)([01]?\d|2[0-3]):[0-5]\d(?!\d)")
# Tesseract often reads the dotted or slashed zero of a till font as 6 or 8.
DIGIT_CONFUSIONS = str.maketrans("68", "00")


def fold_digits(text: str) -> str:
    """Return `text` with the digits that OCR confuses made equal."""
    return text.translate(DIGIT_CONFUSIONS)


def fold_text(text: str) -> str:
    """Return `text` in lower case, without diacritics."""
    characters = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in characters if not unicodedata.combining(character))


# An amount has decimals, or at least three digits, so "total items 3" is not one.
TOTAL_PATTERN = re.compile(
    rf"(?<![a-z])(?<!sub[ -])(?:{'|'.join(map(fold_text, TOTAL_LABELS))})(?![a-z])"
    r"[^\d\n]{0,40}(?P<amount>\d{1,9}(?: ?[.,] ?\d{2,3}){1,3}|\d{3,9})"
)


def find_total(text: str) -> str | None:
    """Return the digits of the largest positive amount that is labelled as a total."""
    amounts = [
        int(re.sub(r"\D", "", match["amount"])) for match in TOTAL_PATTERN.finditer(fold_text(text))
    ]
    return str(max(amounts)) if any(amounts) else None


def find_printed_time(text: str) -> str | None:
    """Return the first date and the time on or after its line, as printed."""
    date_match = DATE_PATTERN.search(text)
    if date_match is None:
        return None
    line_start = text.rfind("\n", 0, date_match.start()) + 1
    time_match = TIME_PATTERN.search(text, line_start)
    return f"{date_match[0]} {time_match[0]}" if time_match else None
