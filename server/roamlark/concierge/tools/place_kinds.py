"""Resolves a description such as "the cathedral" or "the beach" to one place."""

from rapidfuzz import fuzz
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.concierge.understanding.vocabulary.terms import Term, get_terms_by_phrase
from roamlark.core.geometry import HasCoordinates
from roamlark.places import search as catalogue
from roamlark.places.models import Place
from roamlark.places.named_places import CANDIDATE_COUNT, MIN_WORD_SIMILARITY
from roamlark.places.names import build_name_key, normalize_name

RADIUS_METERS = 15_000
# "The metro" is the nearest station, but "the cathedral" is the best-known church.
NEAREST_KINDS = ("metro stations", "pharmacies")


def find_kind_term(text: str) -> Term | None:
    term = get_terms_by_phrase().get(build_name_key(text))
    return term if term and term.is_kind else None


def is_named_for_kind(place_name: str, text: str) -> bool:
    """Whether the name has the last word of `text` or its cognate, as "Catedral" is."""
    word = build_name_key(text).rpartition(" ")[2]
    return any(
        fuzz.ratio(word, item) >= MIN_WORD_SIMILARITY for item in normalize_name(place_name).split()
    )


async def find_place_of_kind(db: AsyncSession, text: str, center: HasCoordinates) -> Place | None:
    term = get_terms_by_phrase()[build_name_key(text)]
    is_nearest = term.label in NEAREST_KINDS
    query = catalogue.PlaceQuery(
        center=center,
        radius_meters=RADIUS_METERS,
        categories=term.categories,
        any_tags=[term.tag] if term.tag else [],
        sort=catalogue.PlaceSort.DISTANCE if is_nearest else catalogue.PlaceSort.TOP,
        limit=1 if is_nearest else CANDIDATE_COUNT,
    )
    places = await catalogue.search_places(db, query)
    return max(places, key=lambda place: is_named_for_kind(place.search_name, text), default=None)
