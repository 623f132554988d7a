from enum import StrEnum
from typing import Annotated, Protocol, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, NonNegativeInt, PositiveInt, model_validator

from roamlark.adapters.json_api import JsonApi, ProviderModel
from roamlark.settings import Settings

CATALOGUE_ID_PATTERN = r"^[A-Za-z0-9_.-]{1,64}$"

CatalogueId = Annotated[str, Field(pattern=CATALOGUE_ID_PATTERN)]
CurrencyCode = Annotated[str, Field(pattern=r"^[A-Z]{3}$")]


class CataloguePackage(ProviderModel):
    id: CatalogueId
    data_gb: float = Field(gt=0)
    days: PositiveInt
    prices: dict[CurrencyCode, PositiveInt] = Field(min_length=1)
    """Minor units by currency."""


class CatalogueDestination(ProviderModel):
    id: CatalogueId
    name: str
    country_codes: list[str] = Field(min_length=1)
    is_popular: bool = False
    packages: list[CataloguePackage]


class Catalogue(ProviderModel):
    destinations: list[CatalogueDestination]


class ProfileStatus(StrEnum):
    PENDING = "pending"
    ISSUED = "issued"
    INSTALLED = "installed"
    ACTIVE = "active"
    FAILED = "failed"
    CANCELLED = "cancelled"


class EsimProfile(ProviderModel):
    status: ProfileStatus
    iccid: str | None = None
    activation_code: str | None = Field(default=None, pattern=r"^(LPA:)?1\$[^$]+\$", repr=False)
    """In the format of SGP.22 section 4.1."""
    confirmation_code: str | None = Field(default=None, repr=False)
    used_mb: NonNegativeInt = 0
    expires_at: AwareDatetime | None = None

    @property
    def is_issued(self) -> bool:
        return self.status in (ProfileStatus.ISSUED, ProfileStatus.INSTALLED, ProfileStatus.ACTIVE)

    @model_validator(mode="after")
    def require_codes_when_issued(self) -> Self:
        if self.is_issued and not (self.iccid and self.activation_code):
            raise ValueError(f"status={self.status} requires iccid and activationCode")
        return self


class EsimProvisioner(Protocol):
    """Each `key` is an idempotency key. Every call can raise `UnknownOutcomeError`."""

    async def fetch_catalogue(self) -> Catalogue: ...

    async def create_profile(
        self, *, key: UUID, order_id: UUID, package_id: str
    ) -> EsimProfile: ...

    async def find_profile(self, *, key: UUID) -> EsimProfile | None: ...

    async def cancel_profile(self, *, key: UUID) -> EsimProfile:
        """Revoke the profile unless it is installed. A later `create_profile` has no effect."""


class HttpEsimProvisioner:
    def __init__(self, api: JsonApi) -> None:
        self._api = api

    async def fetch_catalogue(self) -> Catalogue:
        return await self._api.send_request("GET", "/catalogue", Catalogue)

    async def create_profile(self, *, key: UUID, order_id: UUID, package_id: str) -> EsimProfile:
        body = {"reference": str(order_id), "packageId": package_id}
        return await self._api.send_request("PUT", f"/profiles/{key}", EsimProfile, body)

    async def find_profile(self, *, key: UUID) -> EsimProfile | None:
        return await self._api.find_resource(f"/profiles/{key}", EsimProfile)

    async def cancel_profile(self, *, key: UUID) -> EsimProfile:
        return await self._api.send_request("DELETE", f"/profiles/{key}", EsimProfile)


def create_esim_provisioner(settings: Settings) -> EsimProvisioner | None:
    if settings.esim_api_url is None:
        return None
    api = JsonApi(
        settings.esim_api_url,
        settings.esim_api_key.get_secret_value(),
        settings.esim_timeout_seconds,
    )
    return HttpEsimProvisioner(api)
