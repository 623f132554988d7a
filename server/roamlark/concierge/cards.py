"""Builds the cards of a page of messages from database rows, with one query per kind of card."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import chain
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.card_references import (
    CardReference,
    EsimReference,
    PlacesReference,
    PlanItemsReference,
    RideReference,
    TripReference,
    parse_card_references,
)
from roamlark.concierge.card_schemas import (
    Card,
    EsimCard,
    PlacesCard,
    PlanCardItem,
    PlanItemsCard,
    RideCard,
    TripCard,
)
from roamlark.concierge.models import Message
from roamlark.core.runtime import Runtime
from roamlark.esims.offers import load_offers
from roamlark.esims.schemas import EsimOfferRead
from roamlark.places.models import Place
from roamlark.places.schemas import build_place_summary
from roamlark.places.service import get_places_by_id
from roamlark.plans.agenda import DatedItem, list_items_by_date
from roamlark.plans.models import PlanItem
from roamlark.rides.cards import load_ride_reads
from roamlark.rides.schemas import RideRead
from roamlark.trip_planner.schemas import TripDraftRead
from roamlark.trip_planner.service import get_draft_cards
from roamlark.users.models import User

# After this, a card shows today's hours instead of those of the visit that was asked about.
VISIT_TIME_RETENTION = timedelta(hours=3)


@dataclass
class CardRows:
    places: dict[str, Place] = field(default_factory=dict)
    rides: dict[UUID, RideRead] = field(default_factory=dict)
    drafts: dict[UUID, TripDraftRead] = field(default_factory=dict)
    offers: dict[str, EsimOfferRead] = field(default_factory=dict)
    plan_items: list[DatedItem] = field(default_factory=list)


async def build_cards(
    db: AsyncSession, runtime: Runtime, *, user: User, messages: Sequence[Message]
) -> list[list[Card]]:
    """Return the cards of each message, leaving out those whose rows no longer exist."""
    reference_lists = [parse_card_references(message.cards) for message in messages]
    rows = await _load_rows(db, runtime, user, list(chain.from_iterable(reference_lists)))
    now = runtime.clock.now()
    return [
        [card for reference in references if (card := _build_card(reference, rows, now))]
        for references in reference_lists
    ]


async def _load_rows(
    db: AsyncSession, runtime: Runtime, user: User, references: list[CardReference]
) -> CardRows:
    rows = CardRows()
    if id_lists := [item.place_ids for item in references if isinstance(item, PlacesReference)]:
        rows.places = await get_places_by_id(db, place_ids=chain.from_iterable(id_lists))
    if ride_ids := [item.ride_id for item in references if isinstance(item, RideReference)]:
        rows.rides = await load_ride_reads(db, runtime, user_id=user.id, ride_ids=ride_ids)
    if draft_ids := [item.draft_id for item in references if isinstance(item, TripReference)]:
        rows.drafts = await get_draft_cards(db, user_id=user.id, draft_ids=draft_ids)
    if id_lists := [item.package_ids for item in references if isinstance(item, EsimReference)]:
        package_ids = list(chain.from_iterable(id_lists))
        rows.offers = await load_offers(db, package_ids=package_ids, home_currency=user.currency)
    if dates := [item.date for item in references if isinstance(item, PlanItemsReference)]:
        rows.plan_items = await list_items_by_date(
            db, user_id=user.id, start_date=min(dates), end_date=max(dates)
        )
    return rows


def _build_card(reference: CardReference, rows: CardRows, now: datetime) -> Card | None:
    match reference:
        case PlacesReference():
            return _build_places_card(reference, rows.places, now)
        case RideReference():
            ride = rows.rides.get(reference.ride_id)
            return RideCard(ride=ride) if ride else None
        case TripReference():
            draft = rows.drafts.get(reference.draft_id)
            return TripCard(trip=draft) if draft else None
        case EsimReference():
            offers = [rows.offers[key] for key in reference.package_ids if key in rows.offers]
            return EsimCard(offers=offers) if offers else None
        case PlanItemsReference():
            entries = [entry for entry in rows.plan_items if entry.date == reference.date]
            items = [_build_plan_card_item(entry, now) for entry in entries]
            return PlanItemsCard(date=reference.date, items=items) if items else None


def _build_places_card(
    reference: PlacesReference, places_by_id: dict[str, Place], now: datetime
) -> PlacesCard:
    visit_at = reference.visit_at
    if visit_at and visit_at < now - VISIT_TIME_RETENTION:
        visit_at = None
    places = [places_by_id[place_id] for place_id in reference.place_ids]
    summaries = [build_place_summary(place, visit_at or now) for place in places]
    for summary in summaries:
        summary.distance_meters = reference.distances_meters.get(summary.id)
    return PlacesCard(
        places=summaries,
        visit_at=visit_at,
        party_size=reference.party_size,
        is_table_request=reference.is_table_request,
    )


def _build_plan_card_item(entry: DatedItem, now: datetime) -> PlanCardItem:
    item = entry.item
    return PlanCardItem(
        id=item.id,
        plan_id=entry.plan.id,
        plan_title=entry.plan.title,
        day=item.day,
        kind=item.kind,
        title=_get_item_title(item),
        time=f"{entry.starts_at:%H:%M}" if entry.starts_at else None,
        place=build_place_summary(item.place, entry.starts_at or now) if item.place else None,
    )


def _get_item_title(item: PlanItem) -> str:
    if item.ride:
        return f"Ride to {item.ride.dropoff}"
    return item.place.name if item.place else item.note or ""
