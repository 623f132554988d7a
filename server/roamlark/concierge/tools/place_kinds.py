"""Resolves a description such as "the cathedral" or "the beach" to one place."""

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.understanding.vocabulary.terms import Term, get_terms_by_phrase
from roamlark.core.geometry import HasCoordinates
from roamlark.places import search as catalogue
from roamlark.places.models import Place
from roamlark.places.names import build_name_key

RADIUS_METERS = 15_000
# "The metro" is the nearest station, but "the cathedral" is the best-known church.
NEAREST_KINDS = ("metro stations", "pharmacies")


def find_kind_term(text: str) -> Term | None:
    term = get_terms_by_phrase().get(build_name_key(text))
    return term if term and term.is_kind else None


async def find_place_of_kind(db: AsyncSession, term: Term, center: HasCoordinates) -> Place | None:
    is_nearest = term.label in NEAREST_KINDS
    query = catalogue.PlaceQuery(
        center=center,
        radius_meters=RADIUS_METERS,
        categories=term.categories,
        any_tags=[term.tag] if term.tag else [],
        sort=catalogue.PlaceSort.DISTANCE if is_nearest else catalogue.PlaceSort.TOP,
        limit=1,
    )
    return next(iter(await catalogue.search_places(db, query)), None)
