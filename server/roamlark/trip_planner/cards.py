"""Builds the chat card of a draft. Names, prices and hours come from the current catalogue."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import NotFoundError
from roamlark.places.cities import get_city
from roamlark.places.prices import format_price
from roamlark.places.schemas import CityRead
from roamlark.places.service import get_places_by_id
from roamlark.plans.models import Plan
from roamlark.trip_planner.card_days import PlacesById, build_days, build_removed_days
from roamlark.trip_planner.itinerary import MEAL_ROLES, Itinerary
from roamlark.trip_planner.models import TripDraft
from roamlark.trip_planner.schemas import (
    TripDraftRead,
    TripDraftStatus,
)


async def get_draft_cards(
    db: AsyncSession, *, user_id: UUID, draft_ids: Iterable[UUID], with_all_days: bool = False
) -> dict[UUID, TripDraftRead]:
    """Superseded drafts come without their days, unless `with_all_days` is set."""
    result = await db.execute(
        select(TripDraft, Plan.version)
        .outerjoin(Plan, Plan.id == TripDraft.plan_id)
        .where(TripDraft.id.in_(list(draft_ids)), TripDraft.user_id == user_id)
    )
    rows = result.all()
    place_ids = {
        stop.place.id
        for draft, _ in rows
        for itinerary in filter(None, [draft.itinerary, draft.base_itinerary])
        for stop in itinerary.stops
    }
    places = await get_places_by_id(db, place_ids=place_ids) if place_ids else {}
    return {
        draft.id: _build_card(draft, _get_status(draft, plan_version), places, with_all_days)
        for draft, plan_version in rows
    }


async def get_draft_card(db: AsyncSession, *, user_id: UUID, draft_id: UUID) -> TripDraftRead:
    cards = await get_draft_cards(db, user_id=user_id, draft_ids=[draft_id], with_all_days=True)
    if draft_id not in cards:
        raise NotFoundError(f"draft_id={draft_id} does not belong to the user")
    return cards[draft_id]


def _get_status(draft: TripDraft, plan_version: int | None) -> TripDraftStatus:
    if draft.is_proposal and draft.accepted_at:
        return TripDraftStatus.APPLIED
    if not draft.is_proposal and draft.plan_id:
        return TripDraftStatus.SAVED
    if draft.is_superseded:
        return TripDraftStatus.SUPERSEDED
    if not draft.is_proposal:
        return TripDraftStatus.DRAFT
    is_current = draft.plan_version == plan_version
    return TripDraftStatus.PROPOSED if is_current else TripDraftStatus.OUTDATED


def _build_card(
    draft: TripDraft, status: TripDraftStatus, places: PlacesById, with_all_days: bool
) -> TripDraftRead:
    itinerary = draft.itinerary
    base = None if status == TripDraftStatus.SAVED else draft.base_itinerary
    has_days = with_all_days or status != TripDraftStatus.SUPERSEDED
    return TripDraftRead(
        id=draft.id,
        status=status,
        is_proposal=draft.is_proposal,
        plan_id=draft.plan_id,
        title=itinerary.title,
        city=CityRead.model_validate(get_city(itinerary.days[0].city.id)),
        start_date=itinerary.days[0].date,
        end_date=itinerary.days[-1].date,
        previous_start_date=base.days[0].date if base else None,
        previous_end_date=base.days[-1].date if base else None,
        stop_count=len(itinerary.stops),
        needs_wheelchair_access=itinerary.preferences.needs_wheelchair_access,
        typical_price=_find_typical_price(itinerary, places),
        days=build_days(itinerary, base or itinerary, places) if has_days else [],
        removed_days=build_removed_days(itinerary, base, places) if base and has_days else [],
    )


def _find_typical_price(itinerary: Itinerary, places: PlacesById) -> str | None:
    meals = [places[stop.place.id] for stop in itinerary.stops if stop.role in MEAL_ROLES]
    prices = Counter(filter(None, map(format_price, meals)))
    return prices.most_common(1)[0][0] if prices.total() > len(meals) / 2 else None
