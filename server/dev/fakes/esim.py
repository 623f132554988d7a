from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from dev.controls import Control
from dev.fakes.esim_catalogue import build_sample_catalogue
from dev.store import DevStore
from roamlark.adapters.esim import (
    Catalogue,
    CataloguePackage,
    EsimProfile,
    EsimProvisioner,
    ProfileStatus,
    create_esim_provisioner,
)
from roamlark.adapters.json_api import UnknownOutcomeError
from roamlark.core.clock import Clock
from roamlark.esims.orders import MB_PER_GB
from roamlark.settings import Settings

USED_SHARES_BY_MODE = {"in use": 0.3, "low": 0.88, "used up": 1}
# "timeout" issues the profile and loses the response. "outage" fails every call.
PROVISIONER_CONTROL = Control("esim", "eSIM provisioner", ("issue", "error", "timeout", "outage"))
USAGE_CONTROL = Control("esimUsage", "eSIM usage", ("unused", "installed", *USED_SHARES_BY_MODE))
CONTROLS = [PROVISIONER_CONTROL, USAGE_CONTROL]
SERVER_ADDRESS = "rsp.example.com"


class FakeEsimProvisioner:
    def __init__(self, store: DevStore, clock: Clock) -> None:
        self._store = store
        self._clock = clock

    async def fetch_catalogue(self) -> Catalogue:
        return build_sample_catalogue()

    async def create_profile(self, *, key: UUID, order_id: UUID, package_id: str) -> EsimProfile:
        self._require_availability()
        mode = PROVISIONER_CONTROL.get_value(self._store)
        package = _find_package(package_id)
        record: dict[str, Any] = {"status": ProfileStatus.FAILED}
        if package and mode != "error":
            record = {"status": ProfileStatus.ISSUED, "package": package.model_dump()}
        self._store.set_value_if_absent(f"profile:{key}", record)
        if mode == "timeout":
            raise UnknownOutcomeError(f"simulated timeout for key={key}")
        return self._build_profile(key)

    async def find_profile(self, *, key: UUID) -> EsimProfile | None:
        self._require_availability()
        return self._build_profile(key) if self._store.get_value(f"profile:{key}") else None

    async def cancel_profile(self, *, key: UUID) -> EsimProfile:
        self._require_availability()
        self._store.set_value(f"profile:{key}", {"status": ProfileStatus.CANCELLED})
        return self._build_profile(key)

    def _require_availability(self) -> None:
        if PROVISIONER_CONTROL.get_value(self._store) == "outage":
            raise UnknownOutcomeError("simulated provisioner outage")

    def _build_profile(self, key: UUID) -> EsimProfile:
        record = self._store.get_value(f"profile:{key}")
        if record["status"] != ProfileStatus.ISSUED:
            return EsimProfile(status=record["status"])
        profile = build_issued_profile(key)
        usage_mode = USAGE_CONTROL.get_value(self._store)
        if usage_mode == "installed":
            profile.status = ProfileStatus.INSTALLED
        elif usage_mode in USED_SHARES_BY_MODE:
            package = CataloguePackage(**record["package"])
            profile.status = ProfileStatus.ACTIVE
            profile.used_mb = round(package.data_gb * MB_PER_GB * USED_SHARES_BY_MODE[usage_mode])
            profile.expires_at = self._get_activation_time(key) + timedelta(days=package.days)
        return profile

    def _get_activation_time(self, key: UUID) -> datetime:
        self._store.set_value_if_absent(f"activation:{key}", self._clock.now().isoformat())
        return datetime.fromisoformat(self._store.get_value(f"activation:{key}"))


def build_issued_profile(key: UUID) -> EsimProfile:
    matching_id = f"{key.hex[:4]}-{key.hex[4:8]}-{key.hex[8:12]}".upper()
    return EsimProfile(
        status=ProfileStatus.ISSUED,
        iccid=f"89{key.int % 10**17:017}",
        activation_code=f"LPA:1${SERVER_ADDRESS}${matching_id}",
    )


def _find_package(package_id: str) -> CataloguePackage | None:
    destinations = build_sample_catalogue().destinations
    packages = (package for destination in destinations for package in destination.packages)
    return next((package for package in packages if package.id == package_id), None)


def create_fake_esim_provisioner(
    settings: Settings, store: DevStore, clock: Clock
) -> EsimProvisioner:
    return create_esim_provisioner(settings) or FakeEsimProvisioner(store, clock)
