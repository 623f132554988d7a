from dataclasses import dataclass
from enum import StrEnum

from roamlark.concierge.understanding.leftovers import Leftovers
from roamlark.concierge.understanding.locations import LocationMention
from roamlark.concierge.understanding.quantities import Price
from roamlark.concierge.understanding.questions import PlaceReference, QuestionTopic
from roamlark.concierge.understanding.routes import Route
from roamlark.concierge.understanding.terms import TermMention
from roamlark.concierge.understanding.timing import Timing
from roamlark.concierge.understanding.trips import TripDetails
from roamlark.concierge.understanding.utterance import Utterance
from roamlark.concierge.understanding.vocabulary.terms import Term, TermKind
from roamlark.places.categories import Category

GENERAL_SIGHTS_LABEL = "sights"


class Refinement(StrEnum):
    CHEAPER = "cheaper"
    FANCIER = "fancier"
    LATER = "later"
    EARLIER = "earlier"
    MORE = "more"


@dataclass(frozen=True)
class PlaceDetails:
    location: LocationMention
    terms: list[TermMention]
    price: Price | None
    reference: PlaceReference
    possible_name: str | None
    """Words that may name a place, although no phrase marks them as a name."""
    compared_names: list[str]
    """The names in "MoMA or the Guggenheim?"."""
    topics: list[QuestionTopic]
    refinement: Refinement | None
    is_indoor: bool
    unchecked_conditions: list[str]
    """Wishes that the catalogue holds no data for, such as "parking"."""
    unknown_conditions: list[str]
    """Unparsed words that are phrased as a condition, as in "with a fireplace"."""
    unparsed_words: list[str]
    leftovers: Leftovers
    trailing_name: str | None
    """Unparsed words at the end that may name an area, as in "ramen east village"."""

    @property
    def topic(self) -> QuestionTopic | None:
        return next(iter(self.topics), None)

    @property
    def has_proper_name(self) -> bool:
        """Whether `possible_name` is written as a name, so that it is one even if not found."""
        return (self.possible_name or "").removeprefix("the ")[:1].isupper()

    def list_terms_outside(self, text: str | None) -> list[Term]:
        """Return the requested terms whose words are no part of `text`, such as a place's name."""
        mentions = (mention for mention in self.terms if mention.text not in (text or ""))
        return [mention.term for mention in mentions if not mention.is_negated]

    def list_terms(self, *kinds: TermKind) -> list[Term]:
        """Return the requested terms of `kinds`, or of every kind if none is given."""
        terms = (mention.term for mention in self.terms if not mention.is_negated)
        return [term for term in terms if term.kind in (kinds or tuple(TermKind))]

    def list_kinds(self) -> list[Term]:
        """Return the terms that say what kind of place is meant. "Pub" outranks "lunch"."""
        venues = self.list_terms(TermKind.VENUE)
        venues += [mention.term for mention in self.terms if mention.is_alternative and venues]
        terms = self.list_terms(TermKind.VENUE, TermKind.ACTIVITY)
        specific_terms = [term for term in terms if term.label != GENERAL_SIGHTS_LABEL]
        specific_venues = [term for term in specific_terms if term in venues]
        # "Sunset drinks" asks for a bar, not for a viewpoint.
        refreshments = [term for term in terms if term.is_food_or_drink]
        # In "a museum for modern art", the activity is the narrower kind.
        categories = {
            category for term in specific_venues if not term.tag for category in term.categories
        }
        narrower_terms = [
            term for term in terms if term.tag and categories == {*term.categories[:1]}
        ]
        has_alternatives = any(mention.is_alternative for mention in self.terms)
        if categories and narrower_terms and not has_alternatives:
            return narrower_terms
        return specific_venues or refreshments or specific_terms or terms

    def list_categories(self) -> list[Category]:
        foods = self.list_terms(TermKind.FOOD, TermKind.DISH)
        terms = self.list_kinds() or foods or self.list_terms(TermKind.FEATURE)[:1]
        # "Steak and wine" needs a kitchen, although "wine" alone means a bar.
        if foods and not self.list_terms(TermKind.VENUE) and Category.BAR in terms[0].categories:
            terms = foods
        return list(dict.fromkeys(category for term in terms for category in term.categories))


@dataclass(frozen=True)
class ParsedRequest:
    """One request, read in every way. The intent and the conversation select the reading."""

    utterance: Utterance
    timing: Timing
    party_size: int | None
    party_change: int
    """2 in "two more people", and -1 in "one of us dropped out"."""
    bare_number: int | None
    """The number in a message such as "make it 6", whose meaning depends on the conversation."""
    money_amount: int | None
    data_gb: float | None
    place: PlaceDetails
    route: Route
    trip: TripDetails

    @property
    def day_count(self) -> int | None:
        dates = self.timing.date
        if self.trip.day_count is None and dates and dates.start and dates.end:
            return (dates.end - dates.start).days + 1
        return self.trip.day_count
