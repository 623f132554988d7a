from typing import Annotated

from pydantic import Field

from roamlark.core.schemas import RequestModel
from roamlark.stars.schemas import MAX_REFERRAL_INPUT_LENGTH
from roamlark.users.schemas import CurrencyCode, Name, TimeZoneName


class OnboardingCreate(RequestModel):
    """An unknown `referral_code` is ignored."""

    display_name: Name
    currency: CurrencyCode
    companion_name: Name
    time_zone: TimeZoneName
    referral_code: Annotated[str, Field(max_length=MAX_REFERRAL_INPUT_LENGTH)] = ""
