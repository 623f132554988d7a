from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from roamlark.core.database import Base


class EventName(StrEnum):
    TODAY_VIEWED = "today_viewed"
    MAP_VIEWED = "map_viewed"
    CHAT_VIEWED = "chat_viewed"
    PLANS_VIEWED = "plans_viewed"
    GAMES_VIEWED = "games_viewed"
    PLACE_VIEWED = "place_viewed"
    STARS_VIEWED = "stars_viewed"
    ESIMS_VIEWED = "esims_viewed"
    PAYWALL_VIEWED = "paywall_viewed"


class DailyEventCount(Base):
    """How often an event occurred on a UTC date. No row identifies a user."""

    __tablename__ = "daily_event_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    name: Mapped[EventName] = mapped_column(primary_key=True)
    count: Mapped[int]
