"""Fare estimates from the operator's fare table."""

import math
from pathlib import Path
from typing import Annotated

from babel.numbers import format_currency, format_decimal, is_currency
from pydantic import BaseModel, ConfigDict, Field, NonNegativeInt, PositiveInt, field_validator

from roamlark.core.money import convert_to_major_units
from roamlark.core.schemas import ResponseModel

LOW_FARE_FACTOR = 0.9
HIGH_FARE_FACTOR = 1.2


class Fare(BaseModel):
    """The rates of one vehicle, in minor units. Without `city`, they apply to the whole country."""

    model_config = ConfigDict(extra="forbid")

    country_code: Annotated[str, Field(pattern="^[A-Z]{2}$")]
    city: str | None = None
    currency: str
    base: NonNegativeInt
    per_kilometer: NonNegativeInt
    per_minute: NonNegativeInt
    minimum: PositiveInt

    @field_validator("currency")
    @classmethod
    def require_known_currency(cls, currency: str) -> str:
        if not is_currency(currency):
            raise ValueError(f"{currency=} is not an ISO 4217 code")
        return currency


class FareTable(BaseModel):
    model_config = ConfigDict(extra="forbid")

    is_sample: bool = False
    seats_per_vehicle: PositiveInt = 4
    fares: list[Fare]

    def find_fare(self, *, country_code: str, city_name: str) -> Fare | None:
        fares_by_city = {
            fare.city: fare for fare in self.fares if fare.country_code == country_code
        }
        return fares_by_city.get(city_name) or fares_by_city.get(None)


class FareEstimate(ResponseModel):
    text: str
    """A range in the local currency, such as "€18–24"."""
    vehicle_count: int
    is_sample: bool


def load_fare_table(path: Path) -> FareTable:
    return FareTable.model_validate_json(path.read_bytes())


def estimate_fare(
    table: FareTable,
    fare: Fare,
    *,
    distance_meters: float,
    duration_minutes: int,
    passenger_count: int,
) -> FareEstimate:
    metered_minor = (
        fare.base + fare.per_kilometer * distance_meters / 1000 + fare.per_minute * duration_minutes
    )
    vehicle_count = math.ceil(passenger_count / table.seats_per_vehicle)
    low, high = (
        _round_amount(max(metered_minor * factor, fare.minimum) * vehicle_count, fare.currency)
        for factor in (LOW_FARE_FACTOR, HIGH_FARE_FACTOR)
    )
    return FareEstimate(
        text=_format_range(low, high, fare.currency),
        vehicle_count=vehicle_count,
        is_sample=table.is_sample,
    )


def _round_amount(amount_minor: float, currency: str) -> int:
    """Round up to whole major units with two significant digits, as befits an estimate."""
    amount = math.ceil(convert_to_major_units(round(amount_minor), currency))
    step: int = 10 ** max(0, len(str(amount)) - 2)
    return math.ceil(amount / step) * step


def _format_range(low: int, high: int, currency: str) -> str:
    low_text = format_currency(low, currency, "¤#,##0", locale="en_GB", currency_digits=False)
    return low_text if low == high else f"{low_text}–{format_decimal(high, locale='en_GB')}"
