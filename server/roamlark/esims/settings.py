from typing import Self

from pydantic import Field, PositiveFloat, SecretStr, model_validator
from pydantic_settings import BaseSettings

from roamlark.core.http import DEFAULT_TIMEOUT_SECONDS


class EsimSettings(BaseSettings):
    esim_api_url: str | None = None
    esim_api_key: SecretStr = SecretStr("")
    esim_timeout_seconds: PositiveFloat = DEFAULT_TIMEOUT_SECONDS

    payment_api_url: str | None = None
    payment_api_key: SecretStr = SecretStr("")
    payment_timeout_seconds: PositiveFloat = DEFAULT_TIMEOUT_SECONDS
    payment_card_page_url: str = ""
    payment_apple_merchant_id: str | None = None
    payment_merchant_country_code: str = Field(default="US", pattern=r"^[A-Z]{2}$")

    @model_validator(mode="after")
    def require_complete_store_providers(self) -> Self:
        if self.esim_api_url and not self.esim_api_key:
            raise ValueError("ESIM_API_URL requires ESIM_API_KEY")
        if self.payment_api_url and not self.payment_api_key:
            raise ValueError("PAYMENT_API_URL requires PAYMENT_API_KEY")
        if self.payment_api_url and not self.payment_card_page_url.startswith("https://"):
            raise ValueError("PAYMENT_API_URL requires an https:// PAYMENT_CARD_PAGE_URL")
        return self
