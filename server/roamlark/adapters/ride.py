"""The ride provider: a link that opens its booking flow, its fares, and its callback secret."""

import json
import re
from dataclasses import dataclass, field
from datetime import datetime
from urllib.parse import quote
from uuid import UUID

from pydantic import ValidationError

from roamlark.rides.fares import FareTable, load_fare_table
from roamlark.rides.schemas import RideLocation
from roamlark.settings import Settings

PLACEHOLDER_PATTERN = re.compile(r"\{(\w*)\}")
PLACEHOLDERS = {"reference", "pickup_time", "passenger_count"} | {
    f"{prefix}_{suffix}"
    for prefix in ("pickup", "dropoff")
    for suffix in ("latitude", "longitude", "name", "address", "json")
}


@dataclass(frozen=True)
class RideProvider:
    name: str
    link_template: str
    fare_table: FareTable | None
    callback_secret: str | None = field(repr=False)

    def build_link(
        self,
        *,
        reference: UUID,
        pickup: RideLocation,
        dropoff: RideLocation,
        pickup_at: datetime,
        passenger_count: int,
    ) -> str:
        values = {
            "reference": str(reference),
            "pickup_time": pickup_at.isoformat(),
            "passenger_count": str(passenger_count),
            **_build_location_values("pickup", pickup),
            **_build_location_values("dropoff", dropoff),
        }
        return PLACEHOLDER_PATTERN.sub(
            lambda match: quote(values[match[1]], safe=""), self.link_template
        )


def _build_location_values(prefix: str, location: RideLocation) -> dict[str, str]:
    address = location.address or location.name
    coordinates = (
        {"latitude": location.lat, "longitude": location.lng} if location.coordinates else {}
    )
    lines = {"addressLine1": location.name, "addressLine2": address}
    return {
        f"{prefix}_latitude": str(coordinates.get("latitude", "")),
        f"{prefix}_longitude": str(coordinates.get("longitude", "")),
        f"{prefix}_name": location.name,
        f"{prefix}_address": address,
        f"{prefix}_json": json.dumps({**coordinates, **lines}, separators=(",", ":")),
    }


def create_ride_provider(settings: Settings) -> RideProvider | None:
    template, secret = settings.ride_link_template, settings.ride_callback_secret
    if settings.ride_provider_name is None or template is None:
        return None
    if unknown_names := sorted(set(PLACEHOLDER_PATTERN.findall(template)) - PLACEHOLDERS):
        raise SystemExit(f"RIDE_LINK_TEMPLATE has unknown placeholders: {unknown_names}")
    return RideProvider(
        name=settings.ride_provider_name,
        link_template=template,
        fare_table=_load_configured_fare_table(settings),
        callback_secret=secret.get_secret_value() if secret else None,
    )


def _load_configured_fare_table(settings: Settings) -> FareTable | None:
    path = settings.ride_fare_table_path
    try:
        return load_fare_table(path) if path else None
    except ValidationError as error:
        raise SystemExit(f"RIDE_FARE_TABLE_PATH={path} is invalid: {error}") from None
