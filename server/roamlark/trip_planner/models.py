from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import Dialect, ForeignKey, TypeDecorator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base
from roamlark.trip_planner.itinerary import Itinerary

ITINERARY_ADAPTER: TypeAdapter[Itinerary | None] = TypeAdapter(Itinerary | None)


class ItineraryColumn(TypeDecorator[Itinerary]):
    impl = JSONB(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: Itinerary | None, dialect: Dialect) -> Any:
        return ITINERARY_ADAPTER.dump_python(value, mode="json")

    def process_result_value(self, value: Any, dialect: Dialect) -> Itinerary | None:
        return ITINERARY_ADAPTER.validate_python(value)


class TripDraft(Base):
    """One version of a new trip, or a proposed change to a saved Plan."""

    __tablename__ = "trip_drafts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    itinerary: Mapped[Itinerary] = mapped_column(ItineraryColumn)
    base_itinerary: Mapped[Itinerary | None] = mapped_column(ItineraryColumn)
    """What the card compares `itinerary` with: the previous version, or the saved Plan."""
    plan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("plans.id", ondelete="SET NULL"), index=True
    )
    """The Plan that the draft was saved as, or that the proposal changes."""
    plan_version: Mapped[int | None]
    """The Plan version that the proposal was made for. Null for a new trip."""
    is_superseded: Mapped[bool] = mapped_column(default=False)
    accepted_at: Mapped[datetime | None]
    """When the user tapped Save to Plans or Apply."""
    created_at: Mapped[datetime]

    @property
    def is_proposal(self) -> bool:
        return self.plan_version is not None
