"""Resolves the names in a request or a revision, and loads the places to choose from."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.places.categories import Category
from roamlark.places.names import build_name_key
from roamlark.trip_planner.catalogue import (
    find_trip_place,
    get_trip_city,
    load_candidates,
    require_coverage,
)
from roamlark.trip_planner.itinerary import (
    STOP_CATEGORIES,
    CandidatesByCity,
    Itinerary,
    TripCity,
    TripPlace,
    find_nearest_trip_city,
)
from roamlark.trip_planner.new_trip import Stay, allocate_days
from roamlark.trip_planner.outcome import RefusalError
from roamlark.trip_planner.requests import MAX_PLACE_NAME_LENGTH, TripPreferences, TripRequest
from roamlark.trip_planner.revising.context import RevisionContext
from roamlark.trip_planner.revisions import (
    AddDays,
    AddPlace,
    AddPreferences,
    ChangeLogistics,
    RedoDay,
    Revision,
    StopRevision,
    SwapStop,
)
from roamlark.trip_planner.wording import join_words


@dataclass(frozen=True)
class TripInputs:
    stays: list[Stay]
    candidates: CandidatesByCity
    notes: list[str]


async def load_trip_inputs(db: AsyncSession, *, request: TripRequest) -> TripInputs:
    day_counts = allocate_days(request)
    cities = [get_trip_city(stay.city_id) for stay in request.stays]
    for city in cities:
        await require_coverage(db, city=city)

    places_by_name = {
        name: await find_trip_place(db, name=name, cities=cities) for name in request.must_see_names
    }
    must_sees = list(dict.fromkeys(filter(None, places_by_name.values())))
    avoided_places = [
        await find_trip_place(db, name=name, cities=cities) for name in request.avoided_names
    ]
    notes = []
    if avoided_names := [place.name for place in avoided_places if place]:
        notes.append(f"I left out {join_words(avoided_names)}.")
    if unknown_names := [name for name, place in places_by_name.items() if place is None]:
        notes.append(_describe_unknown_names(unknown_names))
    hotel = None
    if request.hotel_name:
        hotel = await find_trip_place(
            db, name=request.hotel_name, cities=cities, categories=[Category.HOTEL]
        )
        if hotel is None:
            notes.append("I couldn’t find your hotel, so each day starts at its first stop.")

    stays = [
        Stay(
            city=city,
            day_count=day_count,
            hotel=hotel if hotel and _is_in_city(hotel, city, cities) else None,
            must_sees=tuple(place for place in must_sees if _is_in_city(place, city, cities)),
            avoided_places=tuple(filter(None, avoided_places)),
        )
        for city, day_count in zip(cities, day_counts, strict=True)
    ]
    candidates = await load_candidates(
        db,
        day_city_ids=[stay.city.id for stay in stays for _ in range(stay.day_count)],
        labels=_list_preferred_labels(request.preferences),
    )
    return TripInputs(stays, candidates, notes)


async def find_stop_name(db: AsyncSession, *, itinerary: Itinerary, name: str) -> str | None:
    """Return the name on the card of the stop that the catalogue also knows as `name`."""
    place = await find_trip_place(db, name=name, cities=itinerary.cities)
    return place.name[:MAX_PLACE_NAME_LENGTH] if place and itinerary.has_place(place) else None


async def resolve_stop_name(
    db: AsyncSession, *, itinerary: Itinerary, revision: Revision
) -> Revision:
    if not (isinstance(revision, StopRevision) and (name := revision.stop.name)):
        return revision
    if any(stop.place.name_key == build_name_key(name) for stop in itinerary.stops):
        return revision
    name = await find_stop_name(db, itinerary=itinerary, name=name) or name
    return revision.model_copy(update={"stop": revision.stop.model_copy(update={"name": name})})


async def load_revision_context(
    db: AsyncSession, *, itinerary: Itinerary, revision: Revision, now: datetime
) -> RevisionContext:
    day_city_ids = [day.city.id for day in itinerary.days]
    added_city = named_place = None
    if isinstance(revision, AddDays):
        added_city = get_trip_city(revision.city_id or day_city_ids[-1])
        await require_coverage(db, city=added_city)
        day_city_ids += [added_city.id] * revision.day_count
    if name := _get_place_name(revision):
        categories = [Category.HOTEL] if isinstance(revision, ChangeLogistics) else STOP_CATEGORIES
        named_place = await find_trip_place(
            db, name=name, cities=itinerary.cities, categories=categories
        )
        if named_place is None:
            raise RefusalError(_describe_unknown_names([name]))
    labels = [*_list_preferred_labels(itinerary.preferences), *_list_revision_labels(revision)]
    candidates = await load_candidates(db, day_city_ids=day_city_ids, labels=labels)
    return RevisionContext(candidates, now, named_place, added_city)


def _is_in_city(place: TripPlace, city: TripCity, cities: Sequence[TripCity]) -> bool:
    return find_nearest_trip_city(place, cities) == city


def _describe_unknown_names(names: Sequence[str]) -> str:
    return f"I couldn’t find {join_words(f'“{name}”' for name in names)} where you’re going."


def _get_place_name(revision: Revision) -> str | None:
    match revision:
        case (
            AddPlace(name=name) | SwapStop(replacement_name=name) | ChangeLogistics(hotel_name=name)
        ):
            return name
    return None


def _list_preferred_labels(preferences: TripPreferences) -> list[str]:
    return [*preferences.interests, *_list_need_labels(preferences)]


def _list_need_labels(needs: TripPreferences | AddPreferences) -> list[str]:
    return [*needs.diets, "wheelchair"] if needs.needs_wheelchair_access else needs.diets


def _list_revision_labels(revision: Revision) -> list[str]:
    match revision:
        case AddPlace(label=str(label)) | SwapStop(replacement_label=str(label)):
            return [label]
        case RedoDay():
            return revision.interests
        case AddPreferences():
            return _list_need_labels(revision)
    return []
