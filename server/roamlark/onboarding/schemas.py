from roamlark.core.schemas import RequestModel
from roamlark.users.schemas import CurrencyCode, Name, TimeZoneName


class OnboardingCreate(RequestModel):
    display_name: Name
    currency: CurrencyCode
    companion_name: Name
    time_zone: TimeZoneName
