from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from roamlark.adapters.esim import CatalogueId, CurrencyCode
from roamlark.core.money import MoneyRead
from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.esims.models import OrderFailure, OrderStatus, OrderStep
from roamlark.places.schemas import CityRead

MAX_PAYMENT_TOKEN_LENGTH = 16_384
MAX_PRICE_MINOR = 2**31 - 1


class EsimDestinationRead(ResponseModel):
    id: str
    name: str
    country_code: str | None
    """Null for a region."""
    main_city: CityRead | None
    """The country's largest city, from which the app chooses a cover."""


class EsimDestinationSummary(EsimDestinationRead):
    country_count: int
    package_count: int
    lowest_price: MoneyRead
    matched_name: str | None = None
    """The covered city or country that a search matched, if not the destination itself."""
    arrival_date: date | None = None
    """The first day there in the user's Plans."""


class EsimStoreRead(ResponseModel):
    destination_count: int
    planned: list[EsimDestinationSummary]
    popular: list[EsimDestinationSummary]
    regions: list[EsimDestinationSummary]


class EsimPackageRead(ResponseModel):
    id: str
    data_gb: float
    days: int
    price: MoneyRead
    price_per_gb: MoneyRead


class EsimCountryRead(ResponseModel):
    code: str
    name: str


class EsimDestinationDetail(EsimDestinationRead):
    countries: list[EsimCountryRead]
    packages: list[EsimPackageRead]


class EsimOfferRead(EsimPackageRead):
    destination: EsimDestinationRead


class ApplePayRead(ResponseModel):
    merchant_id: str
    country_code: str
    currency: str
    amount: str
    """In major units, such as "9.00"."""


class EsimCheckoutRead(ResponseModel):
    offer: EsimOfferRead
    card_page_url: str
    apple_pay: ApplePayRead | None
    unused_order_id: UUID | None
    """The user's order for the same destination that is in progress or not installed yet."""


class EsimOrderCreate(RequestModel):
    id: UUID
    package_id: CatalogueId
    price_minor: int = Field(gt=0, le=MAX_PRICE_MINOR)
    """The price that the user saw. The order is refused unless it equals the current price."""
    currency: CurrencyCode
    payment_token: str = Field(min_length=1, max_length=MAX_PAYMENT_TOKEN_LENGTH, repr=False)


class EsimActivationRead(ResponseModel):
    code: str
    """The QR code's content, which starts with "LPA:"."""
    server_address: str
    matching_id: str
    confirmation_code: str | None


class EsimOrderRead(ResponseModel):
    id: UUID
    package_id: str
    destination: EsimDestinationRead
    data_gb: float
    days: int
    price: MoneyRead
    status: OrderStatus
    step: OrderStep | None
    failure: OrderFailure | None
    action_url: str | None
    iccid: str | None
    activation: EsimActivationRead | None
    used_mb: int
    remaining_gb: float
    expires_at: datetime | None
    created_at: datetime
