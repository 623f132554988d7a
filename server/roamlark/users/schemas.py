from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.users.currencies import get_currencies_by_code
from roamlark.users.models import AuthMethod, DistanceUnit, Tier

MAX_NAME_LENGTH = 40

get_time_zone_names = cache(available_timezones)


def validate_currency(code: str) -> str:
    if code.upper() not in get_currencies_by_code():
        raise ValueError("must be the ISO 4217 code of a current currency")
    return code.upper()


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("must be an IANA time zone name")
    return name


Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
CurrencyCode = Annotated[str, AfterValidator(validate_currency)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class ProfileRead(ResponseModel):
    id: UUID
    auth_method: AuthMethod
    contact: str | None
    display_name: str
    currency: str
    distance_unit: DistanceUnit
    time_zone: str
    tier: Tier
    star_balance: int
    is_onboarded: bool


class ProfileUpdate(RequestModel):
    """An absent or null field keeps its value."""

    display_name: Name | None = None
    currency: CurrencyCode | None = None
    distance_unit: DistanceUnit | None = None
    time_zone: TimeZoneName | None = None
