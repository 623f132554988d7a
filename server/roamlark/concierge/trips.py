"""The trips that a message can refer to: the draft under discussion and the current Plan."""

import datetime as dt
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.adapters.ai import OutlineStop, TripOutline
from roamlark.plans.models import Plan, Rsvp
from roamlark.trip_planner.itinerary import Day, Itinerary
from roamlark.trip_planner.minutes import sum_minutes
from roamlark.trip_planner.models import TripDraft
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.plan_reading import read_plan_itinerary
from roamlark.trip_planner.requests import MAX_PARTY_SIZE, MAX_PLACE_NAME_LENGTH

MAX_UNSAVED_DRAFT_AGE = dt.timedelta(days=7)


@dataclass(frozen=True)
class Trip:
    itinerary: Itinerary
    is_saved: bool
    party_size: int | None

    def find_day(self, date: dt.date) -> Day | None:
        return next((day for day in self.itinerary.days if day.date == date), None)

    def list_remaining_days(self, now: dt.datetime) -> list[Day]:
        days = self.itinerary.days
        return [day for day in days if day.date >= get_local_time(day, now).date()]

    def build_outline(self) -> TripOutline:
        return TripOutline(
            city_names_by_date={day.date: day.city.name for day in self.itinerary.days},
            is_saved=self.is_saved,
            party_size=self.party_size,
            arrival_time=self.itinerary.arrival_time,
            departure_time=self.itinerary.departure_time,
            stops=tuple(self._iterate_outline_stops()),
        )

    def _iterate_outline_stops(self) -> Iterator[OutlineStop]:
        for day in self.itinerary.days:
            for stop in day.stops:
                yield OutlineStop(
                    name=stop.place.name[:MAX_PLACE_NAME_LENGTH],
                    date=day.date,
                    labels=stop.place.labels | {stop.role},
                    start_minute=stop.span.start if stop.span else None,
                    visit_minutes=sum_minutes([stop.span])
                    if stop.span
                    else stop.place.visit_minutes,
                )


def get_local_time(day: Day, now: dt.datetime) -> dt.datetime:
    return now.astimezone(ZoneInfo(day.city.time_zone))


async def find_unsaved_draft(
    db: AsyncSession, *, user_id: UUID, now: dt.datetime
) -> TripDraft | None:
    """Return the user's latest draft if it is recent and still waits to be saved."""
    draft = await db.scalar(
        select(TripDraft)
        .filter_by(user_id=user_id, is_superseded=False)
        .where(TripDraft.created_at > now - MAX_UNSAVED_DRAFT_AGE)
        .order_by(TripDraft.created_at.desc())
        .limit(1)
    )
    return draft if draft and not (draft.accepted_at or draft.is_proposal) else None


async def list_trips(
    db: AsyncSession, *, draft: TripDraft | None, plan: Plan | None, now: dt.datetime
) -> list[Trip]:
    """Return the trip of `draft`, then that of `plan`. A draft of `plan` is the same trip."""
    if draft and draft.is_proposal and draft.is_superseded:
        draft = None
    trips = []
    party_size = draft.itinerary.preferences.party_size if draft else None
    if draft and (plan is None or draft.plan_id != plan.id):
        trips.append(Trip(draft.itinerary, draft.plan_id is not None, party_size))
        party_size = None
    if plan:
        # A Plan without a city has no itinerary.
        with suppress(RefusalError):
            itinerary = await read_plan_itinerary(db, plan=plan, now=now)
            party_size = party_size or itinerary.preferences.party_size or _count_party(plan)
            trips.append(Trip(itinerary, is_saved=True, party_size=party_size))
    return [trip for trip in trips if trip.list_remaining_days(now)]


def _count_party(plan: Plan) -> int | None:
    going_count = sum(guest.rsvp == Rsvp.GOING for guest in plan.guests)
    return min(going_count + 1, MAX_PARTY_SIZE) if going_count else None
