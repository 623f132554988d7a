from functools import cache

import phonenumbers
from babel import Locale

from roamlark.core.errors import InvalidRequestError
from roamlark.core.schemas import ResponseModel
from roamlark.places.cities import COUNTRY_CODES_BY_ALIAS
from roamlark.places.names import normalize_name

SMS_NUMBER_TYPES = {
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
}


class PhoneNumberError(InvalidRequestError):
    code = "phone_number_invalid"


class CallingCodeRead(ResponseModel):
    country_code: str
    country_name: str
    aliases: list[str]
    """Other names that users search by, such as "uk"."""
    calling_code: int
    is_main_country: bool
    """True for one of the countries that share `calling_code`, such as GB for 44."""


def normalize_phone_number(text: str, *, country_code: str | None) -> str:
    """Return the mobile number in `text` as E.164. A leading plus overrides `country_code`."""
    try:
        number = phonenumbers.parse(text, country_code)
    except phonenumbers.NumberParseException:
        raise PhoneNumberError("phone_number is not a phone number") from None
    if phonenumbers.number_type(number) not in SMS_NUMBER_TYPES:
        raise PhoneNumberError("phone_number is not a valid mobile number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone_number(e164_number: str) -> str:
    return phonenumbers.format_number(
        phonenumbers.parse(e164_number), phonenumbers.PhoneNumberFormat.INTERNATIONAL
    )


@cache
def list_calling_codes() -> list[CallingCodeRead]:
    calling_codes = map(_build_calling_code, phonenumbers.SUPPORTED_REGIONS)
    return sorted(calling_codes, key=lambda item: normalize_name(item.country_name))


def _build_calling_code(country_code: str) -> CallingCodeRead:
    calling_code = phonenumbers.country_code_for_region(country_code)
    return CallingCodeRead(
        country_code=country_code,
        country_name=Locale("en").territories[country_code],
        aliases=[alias for alias, code in COUNTRY_CODES_BY_ALIAS.items() if code == country_code],
        calling_code=calling_code,
        is_main_country=phonenumbers.region_code_for_country_code(calling_code) == country_code,
    )
