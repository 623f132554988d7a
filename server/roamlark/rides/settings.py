from typing import Self

from pydantic import Field, FilePath, SecretStr, model_validator
from pydantic_settings import BaseSettings


class RideSettings(BaseSettings):
    ride_provider_name: str | None = None
    ride_link_template: str | None = None
    ride_callback_secret: SecretStr | None = Field(default=None, min_length=32)
    ride_fare_table_path: FilePath | None = None

    @model_validator(mode="after")
    def require_complete_ride_provider(self) -> Self:
        if (self.ride_provider_name is None) != (self.ride_link_template is None):
            raise ValueError("RIDE_PROVIDER_NAME and RIDE_LINK_TEMPLATE must be set together")
        return self
