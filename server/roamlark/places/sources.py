"""Where places come from, and the credit that each source requires."""

from dataclasses import dataclass
from enum import StrEnum


class PlaceSource(StrEnum):
    """Listed in order of precedence: in a merged place, an earlier source's value is used."""

    OPERATOR = "operator"
    OSM = "osm"
    OVERTURE = "overture"
    SAMPLE = "sample"


@dataclass(frozen=True)
class SourceCredit:
    id: str
    name: str
    attribution: str
    license: str | None = None
    url: str | None = None


SOURCE_CREDITS = {
    PlaceSource.OPERATOR: SourceCredit("operator", "Roamlark", "Listed by Roamlark"),
    PlaceSource.OSM: SourceCredit(
        "osm",
        "OpenStreetMap",
        "© OpenStreetMap contributors",
        "ODbL 1.0",
        "https://www.openstreetmap.org/copyright",
    ),
    PlaceSource.OVERTURE: SourceCredit(
        "overture",
        "Overture Maps",
        "Overture Maps Foundation",
        "CDLA Permissive 2.0, with parts under Apache 2.0 (Foursquare) and CC0",
        "https://docs.overturemaps.org/attribution/",
    ),
    PlaceSource.SAMPLE: SourceCredit(
        "sample",
        "Sample places",
        "Model-written sample data. Businesses, hours and prices are not real.",
    ),
}
CITY_LIST_CREDIT = SourceCredit(
    "geonames", "GeoNames", "Cities from GeoNames", "CC BY 4.0", "https://www.geonames.org/"
)
