from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import (
    BigInteger,
    Boolean,
    Computed,
    ForeignKey,
    Index,
    Integer,
    SmallInteger,
    Text,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, Range
from sqlalchemy.orm import Mapped, mapped_column
from typing_extensions import TypedDict

from roamlark.core.database import Base
from roamlark.places.categories import Category
from roamlark.places.sources import PlaceSource
from roamlark.places.time_spans import MINUTES_PER_DAY, MINUTES_PER_WEEK

# Places from this score up are the sights of a guidebook. Name search finds them from anywhere.
NOTABLE_SCORE = 0.75
MAX_ZOOM = 20

# Few places have a price or are open from 02:00 to 06:00. Without the partial indexes on these
# conditions, a search for them would read every place in its area.
NIGHT_MINUTES = range(2 * 60, 6 * 60)
_NIGHT_RANGES = ",".join(
    f"[{midnight + NIGHT_MINUTES.start},{midnight + NIGHT_MINUTES.stop})"
    for midnight in range(0, MINUTES_PER_WEEK, MINUTES_PER_DAY)
)
HAS_NIGHT_HOURS = literal_column(f"(open_minutes && '{{{_NIGHT_RANGES}}}')", Boolean)
HAS_PRICE = literal_column(
    "(is_free OR price_level IS NOT NULL OR reported_price_level IS NOT NULL)", Boolean
)


class PlaceState(StrEnum):
    VISIBLE = "visible"
    CLOSED = "closed"
    """Permanently closed, according to a source."""
    HIDDEN = "hidden"
    """A sample place in a city that has real places."""


class Photo(TypedDict):
    url: str
    blurhash: str | None
    credit: str | None


class Place(Base):
    """Rows are never deleted, so ids that other tables refer to stay valid."""

    __tablename__ = "places"
    __table_args__ = (
        Index("ix_places_category_position", "category", "lat", "lng"),
        Index("ix_places_priced_position", "category", "lat", "lng", postgresql_where=HAS_PRICE),
        Index(
            "ix_places_night_position", "category", "lat", "lng", postgresql_where=HAS_NIGHT_HOURS
        ),
        Index(
            "ix_places_priced_night_position",
            "category",
            "lat",
            "lng",
            postgresql_where=HAS_PRICE & HAS_NIGHT_HOURS,
        ),
        Index(
            "ix_places_cell_tags_name",
            "grid_cell_ids",
            "tags",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
        Index(
            "ix_places_top_score_name",
            "grid_cell_ids",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
            postgresql_where=text(f"quality_score >= {NOTABLE_SCORE}"),
        ),
        Index("ix_places_min_zoom", "min_zoom", "lat", "lng"),
        Index("ix_places_category_min_zoom", "category_min_zoom", "category", "lat", "lng"),
        Index("ix_places_city_score", "city_id", "category", "quality_score"),
        Index("ix_places_cell_score", "coarse_cell_id", "category", "quality_score", "lat", "lng"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[PlaceSource]
    merged_sources: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    """Further sources that describe this place."""
    state: Mapped[PlaceState]
    name: Mapped[str]
    """The English name, or the local one when the source has no other."""
    local_name: Mapped[str | None]
    kind: Mapped[str]
    """A label for display, such as "Sushi" or "Rooftop bar"."""
    category: Mapped[Category]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    lat: Mapped[float]
    lng: Mapped[float]
    city_id: Mapped[int | None]
    """The GeoNames id. None for a place that is far from every city."""
    district: Mapped[str | None]
    address: Mapped[str | None]
    country_code: Mapped[str]
    time_zone: Mapped[str]
    opening_hours: Mapped[str | None]
    """An OpenStreetMap `opening_hours` expression, as the source wrote it."""
    price_level: Mapped[int | None] = mapped_column(SmallInteger)
    reported_price_level: Mapped[int | None] = mapped_column(SmallInteger)
    """Derived from travellers' receipts. Imports never change it."""
    is_free: Mapped[bool]
    admission: Mapped[str | None]
    phone: Mapped[str | None]
    website: Mapped[str | None]
    description: Mapped[str | None]
    photos: Mapped[list[Photo]] = mapped_column(JSONB)
    visit_minutes: Mapped[int] = mapped_column(SmallInteger)
    is_indoor: Mapped[bool | None]
    quality_score: Mapped[float]
    """How likely a visitor is to choose the place, from 0 to 1."""
    search_name: Mapped[str]
    """All names of the place, normalized."""
    cached_at: Mapped[datetime]

    # The remaining columns serve indexes and the importer, and are not loaded with the row.
    grid_cell_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer), deferred_raiseload=True)
    """The coarse cell, then the fine cell."""
    coarse_cell_id: Mapped[int] = mapped_column(
        Computed("grid_cell_ids[1]", persisted=True), deferred_raiseload=True
    )
    open_minutes: Mapped[list[Range[int]] | None] = mapped_column(
        INT4MULTIRANGE, deferred_raiseload=True
    )
    """Local minutes of the week at which the place is open in at least one week of the year."""
    min_zoom: Mapped[int] = mapped_column(SmallInteger, default=0, deferred_raiseload=True)
    """The lowest map zoom at which the place has the top score in its 64 px cell."""
    category_min_zoom: Mapped[int] = mapped_column(SmallInteger, default=0, deferred_raiseload=True)
    content_hash: Mapped[int] = mapped_column(BigInteger, deferred_raiseload=True)

    @property
    def effective_price_level(self) -> int | None:
        """0 for free entry, otherwise the listed level, otherwise the reported one."""
        return 0 if self.is_free else self.price_level or self.reported_price_level


class MergedRecord(Base):
    """One source's record of a place that has several sources. The place is rebuilt from these."""

    __tablename__ = "place_merged_records"

    id: Mapped[str] = mapped_column(primary_key=True)
    place_id: Mapped[str] = mapped_column(ForeignKey("places.id"), index=True)
    content: Mapped[dict[str, Any]]
    content_hash: Mapped[int] = mapped_column(BigInteger)


class CityCoverage(Base):
    """The visible places of one city, summarized after each import."""

    __tablename__ = "city_coverage"

    city_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    place_count: Mapped[int] = mapped_column(index=True)
    sources: Mapped[list[str]] = mapped_column(ARRAY(Text))


class District(Base):
    """The extent of the visible places that share a district name."""

    __tablename__ = "districts"

    city_id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    normalized_name: Mapped[str] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    radius_meters: Mapped[int]
    place_count: Mapped[int]
