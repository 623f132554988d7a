import datetime as dt
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.card_references import PlanItemsReference
from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.schedule import MAX_LEAD_TIME, DayInput, resolve_future_day
from roamlark.core.masking import mask_text
from roamlark.core.schemas import RequestModel
from roamlark.plans.agenda import DatedItem, find_current_stay, list_items_by_date
from roamlark.plans.models import ItemKind

MAX_AGENDA_DAY_COUNT = 7


class PlanItemQuery(RequestModel):
    date: DayInput | None = Field(default=None, description="Leave out for what comes next")
    day_count: Annotated[int, Field(ge=1, le=MAX_AGENDA_DAY_COUNT)] = 1


class AgendaItem(BaseModel):
    plan_title: str
    date: dt.date
    time: str | None = None
    kind: ItemKind
    place_id: str | None = None
    place_name: str | None = None
    note: str | None = None


class Agenda(BaseModel):
    today: dt.date
    date: dt.date | None = None
    items: list[AgendaItem]


async def list_plan_items(db: AsyncSession, context: TurnContext, query: PlanItemQuery) -> Agenda:
    """List what the user's saved Plans hold for a date."""
    stay = await find_current_stay(db, context.runtime, user_id=context.user.id)
    city = stay.city if stay and stay.is_in_progress else None
    local_now = context.now.astimezone(ZoneInfo(city.time_zone if city else context.user.time_zone))

    start_date = resolve_future_day(query.date or "today", local_now)
    length = dt.timedelta(days=query.day_count - 1) if query.date else MAX_LEAD_TIME
    entries = await list_items_by_date(
        db, user_id=context.user.id, start_date=start_date, end_date=start_date + length
    )
    if query.date is None:
        entries = [entry for entry in entries if (entry.starts_at or local_now) >= local_now]
        entries = [entry for entry in entries if entry.date == entries[0].date]

    dates = sorted({entry.date for entry in entries})
    context.cards.extend(PlanItemsReference(date=date) for date in dates)
    context.discussed_city = city or context.discussed_city
    return Agenda(
        today=local_now.date(),
        date=dates[0] if dates else query.date and start_date,
        items=list(map(_build_agenda_item, entries)),
    )


def _build_agenda_item(entry: DatedItem) -> AgendaItem:
    item = entry.item
    return AgendaItem(
        plan_title=mask_text(entry.plan.title),
        date=entry.date,
        time=f"{entry.starts_at:%H:%M}" if entry.starts_at else None,
        kind=item.kind,
        place_id=item.place_id,
        place_name=item.place.name if item.place else None,
        note=mask_text(item.note) if item.note else None,
    )
