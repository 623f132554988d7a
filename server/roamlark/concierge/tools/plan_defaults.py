"""The city and hotel that the user's current Plan implies for a request."""

from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.schedule import DayInput, resolve_day
from roamlark.places.cities import get_city
from roamlark.places.models import Place
from roamlark.plans.agenda import find_current_stay, find_hotel


async def find_plan_hotel(db: AsyncSession, context: TurnContext) -> Place | None:
    stay = await find_current_stay(db, context.runtime, user_id=context.user.id)
    return find_hotel(stay.plan, context.plan_day or stay.day) if stay else None


async def select_plan_day(db: AsyncSession, context: TurnContext, day: DayInput | None) -> None:
    """Make the Plan's city and hotel on `day` the defaults, unless the topic is another city."""
    if day is None or day == "today":
        return
    stay = await find_current_stay(db, context.runtime, user_id=context.user.id)
    if stay is None or stay.city is None:
        return
    city_ids = [plan_day.city_id for plan_day in stay.plan.days]
    if context.discussed_city and context.discussed_city.id not in city_ids:
        return
    date = resolve_day(day, context.now.astimezone(ZoneInfo(stay.city.time_zone)))
    index = (date - stay.plan.start_date).days
    if 0 <= index < len(city_ids) and (city_id := city_ids[index]):
        # A day of transfer starts in the previous city, so it keeps whichever is being discussed.
        is_transfer = index > 0 and city_ids[index - 1] != city_id
        if not is_transfer:
            context.discussed_city, context.plan_day = get_city(city_id), index + 1
