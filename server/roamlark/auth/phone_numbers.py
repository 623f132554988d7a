from functools import cache

import phonenumbers
from babel import Locale

from roamlark.core.errors import InvalidRequestError
from roamlark.core.schemas import ResponseModel

SMS_NUMBER_TYPES = {
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
}


class PhoneNumberError(InvalidRequestError):
    code = "phone_number_invalid"


class CallingCodeRead(ResponseModel):
    country_code: str
    country_name: str
    calling_code: int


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
    calling_codes = [
        CallingCodeRead(
            country_code=country_code,
            country_name=country_name,
            calling_code=phonenumbers.country_code_for_region(country_code),
        )
        for country_code, country_name in Locale("en").territories.items()
        if country_code in phonenumbers.SUPPORTED_REGIONS
    ]
    return sorted(calling_codes, key=lambda item: item.country_name)
