"""Replaces e-mail addresses, card numbers and phone numbers in user-written text."""

import calendar
import re
from collections.abc import Callable

from roamlark.core.number_words import NUMBER_WORD_RUN_PATTERN, convert_to_digits

EMAIL_MASK = "[email]"
CARD_MASK = "[card]"
PHONE_MASK = "[phone]"
MASKS = (EMAIL_MASK, CARD_MASK, PHONE_MASK)

MIN_PHONE_DIGIT_COUNT = 7
CARD_DIGIT_COUNTS = range(13, 20)
CARD_GROUP_LENGTH = 4
MAX_CARD_GROUP_COUNT = 5

DASHES = r"\-\u058a\u05be\u2010-\u2015\u2043\u2212\u2e3a\u2e3b\u301c\u30fc\ufe58\ufe63\uff0d"
INVISIBLES = r"\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u20e3\ufe0f\ufeff"
SEPARATOR = rf"[\s.．·・()（）{DASHES}{INVISIBLES}]"
DIGIT_RUN_PATTERN = re.compile(rf"(?:[(（](?=[+＋]?\d+[)）]\W*\d))?[+＋]?\d(?:{SEPARATOR}*\d)*")

DOMAIN_CHARACTER = r"""[^\s@＠.,;:!?<>()\[\]"'/。、]"""
LOCAL_CHARACTER = r"""[^\s@＠,;:<>()\[\]"]"""
EMAIL_PATTERN = re.compile(
    rf"""(?P<address>(?:"[^"]{{1,64}}"|{LOCAL_CHARACTER}+)[@＠]"""
    # "dinner@7.30" is a time.
    r"(?!\d{1,2}(?:[.:]\d\d)?(?:[ap]m)?(?![\w.-]*\w))"
    rf"{DOMAIN_CHARACTER}+(?:\.{DOMAIN_CHARACTER}+)*)"
    # Consumes a long word that is no address, which would be scanned again from each character.
    rf"|{LOCAL_CHARACTER}{{32,}}"
)
# "maya @ gmail.com", "maya(at)gmail.com" and "maya at gmail dot com".
SPELLED_AT = r"(?: ?[@＠] ?| ?[(\[]at[)\]] ?)"
SPELLED_DOT = r"(?: ?[(\[]dot[)\]] ?| dot )"
SPELLED_EMAIL_PATTERN = re.compile(
    rf"(?<![\w.+-])[\w.+-]+(?:{SPELLED_AT}| at (?=[\w-]+{SPELLED_DOT}))"
    rf"[a-z][\w-]*(?:(?:\.|{SPELLED_DOT})[a-z]{{2,}})+",
    re.I,
)

YEAR = r"20[2-4]\d"
MONTH = r"(?:0?[1-9]|1[0-2])"
DAY = r"(?:0?[1-9]|[12]\d|3[01])"
DASH = rf" ?[{DASHES}] ?"
ISO_DATE = rf"({YEAR})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])"
LOCAL_DATE = rf"(?:{DAY}[.-]{MONTH}|{MONTH}[.-]{DAY})[.-]{YEAR}"
DATE = rf"(?:{ISO_DATE}|{LOCAL_DATE})"
TIME = r"(?:[01]?\d|2[0-4])\.[0-5][05]"
TIMES = rf"{TIME}(?:{DASH}{TIME})?"

NUMERIC_DATE_PATTERN = re.compile(rf"{DATE}(?:{DASH}{DATE})?(?: {TIMES})?|{TIMES}")
# Slashes and the like also separate digits, as in "089/12 34 56", except within a date.
LOOSE_RUN_PATTERN = re.compile(rf"[+＋]?\d(?:(?:{SEPARATOR}|[/_*]|(?<=\d{{4}}),(?=\d{{4}}))*\d)*")
SLASHED_DATE_PATTERN = re.compile(
    rf"(?<![\d/])(?:{YEAR}/{MONTH}/{DAY}|{DAY}/{DAY}(?:/{YEAR}|/\d\d)?|{TIME}/{TIME})(?![\d/])"
)
AFTER_MONTH_PATTERN = re.compile(rf"(?:{DAY}(?:{DASH}{DAY})? )?{YEAR}(?: {TIMES})?|{DAY} {TIMES}")
AMOUNT_RANGE_PATTERN = re.compile(rf"[1-9]\d{{1,4}}0{DASH}[1-9]\d{{1,4}}0")

MONTH_PREFIX_PATTERN = re.compile(
    rf"\b(?:{'|'.join([*calendar.month_name[1:], *calendar.month_abbr[1:], 'sept'])})\.? $"
    rf"|\b{DAY}/{DAY}/$",
    re.I,
)
CURRENCY = (
    r"(?:[$€£¥₫₩₹฿₽]|(?<![a-z])(?:euros?|dollars|pounds|yen|baht|dong|won|rupiah|rupees|pesos"
    r"|eur|usd|gbp|jpy|thb|vnd|krw|idr|inr|cop|clp|huf|rub|rp)\b)"
)
CURRENCY_PREFIX_PATTERN = re.compile(rf"{CURRENCY} ?$", re.I)
CURRENCY_SUFFIX_PATTERN = re.compile(rf" ?{CURRENCY}", re.I)
UNIT_SUFFIX_PATTERN = re.compile(r":\d\d| ?(?:[ap]m|people|adults|guests|days|nights)\b", re.I)

# Commas and colons separate digits too, except within a time, a date or an amount.
PUNCTUATED_RUN_PATTERN = re.compile(rf"[+＋]?\d(?:(?:(?!\. ){SEPARATOR}|[/,，:：;])*\d)*")
CLOCK_TIME_PATTERN = re.compile(r"(?<![\d:.])(?:[01]?\d|2[0-4])[:.][0-5]\d(?!\d|[:.]\d)")
THOUSANDS_PATTERN = re.compile(
    r"(?<![\d+＋])(?<!\d,)[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?:\.\d\d)?(?!,?\d)"
)
# "Via Roma 12, 00184": a house number and a postcode.
HOUSE_NUMBER_AND_POSTCODE_PATTERN = re.compile(r"[1-9]\d{0,2}, \d{5}")
AGE_PREFIX_PATTERN = re.compile(
    r"\b(?:aged?|ages|(?P<children>kids|children|boys|girls))(?: are)?[ :(]+$", re.IGNORECASE
)
AGE_LIST_PATTERN = re.compile(r"[1-9]\d?(?:, ?[1-9]\d?)+")
MIN_NUMBER_WORD_COUNT = 4
MAX_AGE = 100
MAX_CHILD_AGE = 25


def mask_text(text: str) -> str:
    """Return `text` with no e-mail address and no run of 7 or more digits. Idempotent."""
    text = EMAIL_PATTERN.sub(lambda match: EMAIL_MASK if match["address"] else match[0], text)
    text = SPELLED_EMAIL_PATTERN.sub(EMAIL_MASK, text)
    text = NUMBER_WORD_RUN_PATTERN.sub(_mask_number_words, text)
    text = _replace_long_runs(text, _reword_run)
    text = LOOSE_RUN_PATTERN.sub(_mask_loose_run, text)
    text = _replace_long_runs(text, lambda run, prefix, suffix: _mask_run(run))
    return PUNCTUATED_RUN_PATTERN.sub(_mask_punctuated_run, text)


def is_luhn_valid(digits: str) -> bool:
    values = [int(digit) for digit in reversed(digits)]
    doubled_sum = sum(sum(divmod(2 * value, 10)) for value in values[1::2])
    return (sum(values[::2]) + doubled_sum) % 10 == 0


def _replace_long_runs(text: str, replace: Callable[[str, str, str], str]) -> str:
    def replace_match(match: re.Match[str]) -> str:
        if sum(map(str.isdecimal, match[0])) < MIN_PHONE_DIGIT_COUNT:
            return match[0]
        return replace(match[0], text[: match.start()], text[match.end() :])

    return DIGIT_RUN_PATTERN.sub(replace_match, text)


def _reword_run(run: str, prefix: str, suffix: str) -> str:
    """Reword `run` if all of it is a date or a range, with at most a count or an hour beside it."""
    leading_count = trailing_count = ""
    core = run
    if prefix.lower().endswith("for ") and (match := re.fullmatch(r"(\d\d?) (.+)", core)):
        leading_count, core = f"{match[1]}, ", match[2]
    if UNIT_SUFFIX_PATTERN.match(suffix) and (match := re.fullmatch(r"(.+?)\.? (\d\d?)", core)):
        core, trailing_count = match[1], f", {match[2]}"
    if not _is_date_or_range(core, prefix, suffix):
        return run
    return leading_count + _spell_out_separators(core) + trailing_count


def _is_date_or_range(run: str, prefix: str, suffix: str) -> bool:
    return bool(
        NUMERIC_DATE_PATTERN.fullmatch(run)
        or (MONTH_PREFIX_PATTERN.search(prefix) and AFTER_MONTH_PATTERN.fullmatch(run))
        or (_is_beside_currency(prefix, suffix) and AMOUNT_RANGE_PATTERN.fullmatch(run))
    )


def _is_beside_currency(prefix: str, suffix: str) -> bool:
    return bool(
        CURRENCY_PREFIX_PATTERN.search(prefix[-10:]) or CURRENCY_SUFFIX_PATTERN.match(suffix)
    )


def _spell_out_separators(run: str) -> str:
    run = re.sub(r"(?<=\d) (?=\d)", ", ", run)
    run = re.sub(
        ISO_DATE,
        lambda match: f"{int(match[3])} {calendar.month_name[int(match[2])]} {match[1]}",
        run,
    )
    run = re.sub(LOCAL_DATE, lambda match: re.sub("[.-]", "/", match[0]), run)
    return re.sub(DASH, " to ", run).replace(".", ":")


def _mask_loose_run(match: re.Match[str]) -> str:
    run = match[0]
    digit_count = sum(map(str.isdecimal, SLASHED_DATE_PATTERN.sub("", run)))
    is_private = digit_count >= MIN_PHONE_DIGIT_COUNT and not DIGIT_RUN_PATTERN.fullmatch(run)
    return _mask_run(run) if is_private else run


def _mask_punctuated_run(match: re.Match[str]) -> str:
    run, prefix, suffix = match[0], match.string[: match.start()], match.string[match.end() :]
    is_money = _is_beside_currency(prefix, suffix)
    remainder = CLOCK_TIME_PATTERN.sub("", SLASHED_DATE_PATTERN.sub("", run))
    # "912,345,678" is a phone number unless a currency stands beside it.
    remainder = THOUSANDS_PATTERN.sub(
        lambda amount: "" if is_money or amount[0].endswith("00") else amount[0], remainder
    )
    if _is_age_list(run, prefix) or HOUSE_NUMBER_AND_POSTCODE_PATTERN.fullmatch(run):
        return run
    # Colons never separate the items of a list.
    return _mask_run(run) if _is_private_sequence(re.sub("[:：]", "", remainder)) else run


def _mask_number_words(match: re.Match[str]) -> str:
    digits = convert_to_digits(match[0])
    word_count = len(re.findall(r"[^\W\d]+", match[0]))
    is_private = word_count >= MIN_NUMBER_WORD_COUNT and _is_private_sequence(digits)
    return _mask_run(digits) if is_private else match[0]


def _is_age_list(run: str, prefix: str) -> bool:
    prefix_match = AGE_PREFIX_PATTERN.search(prefix[-20:])
    if not (prefix_match and AGE_LIST_PATTERN.fullmatch(run)):
        return False
    return not prefix_match["children"] or max(map(int, run.split(","))) <= MAX_CHILD_AGE


def _is_private_sequence(run: str) -> bool:
    """Whether `run` is as long as a phone number, and is no list of ages, times or prices."""
    items = re.findall(r"\d+", run)
    other_items = [item for item in items if not re.fullmatch(YEAR, item)]
    if all(len(item) <= 2 for item in other_items):
        items = other_items
    if sum(map(len, items)) < MIN_PHONE_DIGIT_COUNT:
        return False
    values = list(map(int, items))
    is_ordered = len(values) > 2 and sorted(set(values)) in (values, values[::-1])
    return not (is_ordered and all(value < MAX_AGE or value % 5 == 0 for value in values))


def _mask_run(run: str) -> str:
    """Mask all of `run`. A card number can share its run with a phone number or a security code."""
    groups = re.findall(r"\d+", run)
    if _is_card_number("".join(groups)):
        return CARD_MASK
    for start, first_group in enumerate(groups):
        for end in range(start + 1, start + MAX_CARD_GROUP_COUNT + 1):
            if len(first_group) >= CARD_GROUP_LENGTH and _is_card_number(
                "".join(groups[start:end])
            ):
                before, after = _mask_remainder(groups[:start]), _mask_remainder(groups[end:])
                return f"{before} {CARD_MASK} {after}".strip()
    return PHONE_MASK


def _is_card_number(digits: str) -> bool:
    return len(digits) in CARD_DIGIT_COUNTS and is_luhn_valid(digits)


def _mask_remainder(groups: list[str]) -> str:
    return _mask_run(" ".join(groups)) if sum(map(len, groups)) >= MIN_PHONE_DIGIT_COUNT else ""
