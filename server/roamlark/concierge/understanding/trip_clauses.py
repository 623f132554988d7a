"""Splits a message about a trip into clauses, each a verb with its subjects and times."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import lru_cache
from itertools import pairwise

from roamlark.adapters.ai import OutlineStop
from roamlark.concierge.understanding.dates import DateContext
from roamlark.concierge.understanding.destinations import list_mentioned_destinations
from roamlark.concierge.understanding.gazetteer import find_well_known_city_name
from roamlark.concierge.understanding.quantities import parse_minutes
from roamlark.concierge.understanding.stop_names import extract_stop_mentions
from roamlark.concierge.understanding.times import TimeMention, extract_times, find_day_part
from roamlark.concierge.understanding.trip_days import DayMention, extract_days
from roamlark.concierge.understanding.trip_subjects import Subject, extract_subjects
from roamlark.concierge.understanding.utterance import Match, Utterance, contains_phrase
from roamlark.trip_planner.requests import Meal

MAX_CLAUSE_COUNT = 10
MAX_VERB_GAP_WORD_COUNT = 6
FIRST_MEAL_HOUR = 11
FIRST_DINNER_HOUR = 16
CLAUSE_CACHE_SIZE = 32


class Verb(StrEnum):
    """Of several verbs in one clause, the first of these counts."""

    KEEP = "keep"
    SWAP = "swap"
    REMOVE = "remove"
    MOVE = "move"
    REJECT = "reject"
    ADD = "add"
    SEEN = "seen"
    WISH = "wish"


STATEMENT_VERBS = (Verb.REJECT, Verb.SEEN, Verb.WISH)


@dataclass(frozen=True, kw_only=True)
class TripClause:
    utterance: Utterance
    """The words of every other field are consumed."""
    verb: Verb | None
    subjects: list[Subject]
    replacements: list[Subject]
    """The subjects that take the place of `subjects`."""
    anchor: Subject | None
    """The stop in "after the Louvre" or "near the castle"."""
    city_name: str | None
    """The city of the trip that the clause names."""
    days: list[DayMention]
    times: list[TimeMention]
    visit_minutes: int | None

    @property
    def is_command(self) -> bool:
        return self.verb in (Verb.SWAP, Verb.REMOVE, Verb.MOVE, Verb.ADD)

    @property
    def is_question(self) -> bool:
        """Whether the clause asks for facts. "Can we skip it?" asks for a change."""
        is_marked = self.utterance.text.rstrip().endswith("?") and self.verb is None
        return self.utterance.contains("factual_question") or (
            is_marked and self.utterance.contains("inner_question")
        )

    @property
    def names_stop(self) -> bool:
        return any(subject.stops and not subject.is_pronoun for subject in self.subjects)

    @property
    def dates(self) -> list[date]:
        return list(dict.fromkeys(day.date for day in self.days))

    @property
    def first_date(self) -> date | None:
        return self.days[0].date if self.days else None


@lru_cache(CLAUSE_CACHE_SIZE)
def parse_trip_clauses(
    text: str, today: date, trip_days: tuple[tuple[date, str], ...], stops: tuple[OutlineStop, ...]
) -> tuple[TripClause, ...]:
    """`trip_days` holds the date and the city name of each day."""
    utterance = Utterance(text)
    mentions = extract_stop_mentions(utterance, stops)
    named_stops = list(dict.fromkeys(stop for mention in mentions for stop in mention.stops))
    return tuple(
        _parse_clause(part, today, dict(trip_days), named_stops) for part in _split_text(utterance)
    )


def _split_text(utterance: Utterance) -> list[str]:
    """Each part keeps its separator, so that any of the parts can be joined again."""
    matches = utterance.consume_all("trip_clause_start")
    # A full stop or a question mark ends its clause. Any other separator starts the next.
    starts = [utterance.get_source_span(match.span())[match[0] == "."] for match in matches]
    offsets = sorted({0, *starts[: MAX_CLAUSE_COUNT - 1], len(utterance.text)})
    parts = [utterance.text[start:end] for start, end in pairwise(offsets)]
    return [part for part in parts if any(map(str.isalnum, part))] or [utterance.text]


def _parse_clause(
    text: str, today: date, city_names_by_date: Mapping[date, str], stops: Sequence[OutlineStop]
) -> TripClause:
    utterance = Utterance(text)
    utterance.discard_phrase("trip_aside")
    subjects = [
        Subject(
            span=mention.span,
            name=mention.stops[0].name
            if len(mention.stops) == 1
            else utterance.get_source(mention.span),
            stops=mention.stops,
        )
        for mention in extract_stop_mentions(utterance, stops)
    ]
    city_names = set(city_names_by_date.values())
    mentioned_names = (
        find_well_known_city_name(item.name) for item in list_mentioned_destinations(utterance)
    )
    city_name = next((name for name in mentioned_names if name in city_names), None)
    # "Our first day in Porto" counts from the arrival there, but "day 4 in Porto" does not.
    counted_name = None if utterance.contains("day_number") else city_name
    trip_dates = [day for day, name in city_names_by_date.items() if counted_name in (None, name)]
    days = extract_days(utterance, DateContext(today, trip_dates))
    duration = utterance.consume_phrase("visit_length")
    times = extract_times(utterance, find_day_part(utterance))
    if times and (match := utterance.consume_phrase("eating_time")):
        is_dinner = times[0].resolve(first_hour=FIRST_MEAL_HOUR).hour >= FIRST_DINNER_HOUR
        subjects.append(Subject(span=match.span(), meal=Meal.DINNER if is_dinner else Meal.LUNCH))
    verb_matches = {verb: utterance.consume_all(f"verb_{verb}") for verb in Verb}
    verb = next((verb for verb in Verb if verb_matches[verb]), None)
    utterance.consume_all("trip_quality")
    utterance.consume_all("trip_talk")
    subjects = sorted(
        subjects + extract_subjects(utterance, city_names), key=lambda subject: subject.span
    )
    anchors = [item for item in subjects if utterance.has_prefix(item.span[0], "anchor_prefix")]
    subjects = [subject for subject in subjects if subject not in anchors]
    if (
        verb in STATEMENT_VERBS
        and subjects
        and not _governs_subject(utterance, verb_matches[verb], subjects[0])
    ):
        verb = None
    subjects, replacements = (
        _split_at_pivot(utterance, subjects) if verb == Verb.SWAP else (subjects, [])
    )
    return TripClause(
        utterance=utterance,
        verb=verb,
        subjects=_drop_redundant_pronouns(subjects),
        replacements=_drop_redundant_pronouns(replacements),
        anchor=next(iter(anchors), None),
        city_name=city_name,
        days=days,
        times=times,
        visit_minutes=parse_minutes(duration[0]) if duration else None,
    )


def _governs_subject(utterance: Utterance, verb_matches: Sequence[Match], subject: Subject) -> bool:
    """Tell "we have no time for museums" from "we have no idea where to eat"."""
    gap = utterance.remaining[verb_matches[-1].end() : subject.span[0]]
    words = [word for word in gap.split() if word.isalpha()]
    return len(words) <= MAX_VERB_GAP_WORD_COUNT and not contains_phrase(gap, "embedded_clause")


def _split_at_pivot(
    utterance: Utterance, subjects: list[Subject]
) -> tuple[list[Subject], list[Subject]]:
    """Return what goes and what comes in "swap A for B" or "B instead of A"."""
    is_preference = utterance.contains("preference")
    for phrase_name in (
        "preference_pivot" if is_preference else "reversed_swap_pivot",
        "swap_pivot",
    ):
        for pivot in utterance.restore().find_matches(phrase_name):
            before = [subject for subject in subjects if subject.span[1] <= pivot.start()]
            after = [subject for subject in subjects if subject.span[0] >= pivot.end()]
            if phrase_name != "swap_pivot":
                return after, before
            if before and len(before) + len(after) == len(subjects):
                return before, after
    return subjects, []


def _drop_redundant_pronouns(subjects: list[Subject]) -> list[Subject]:
    """A pronoun is a subject in "add it for dinner", but not in "that museum"."""
    # Beside another subject, "breakfast" is a time.
    subjects = [subject for subject in subjects if subject.label != "breakfast"] or subjects
    others = [subject for subject in subjects if not subject.is_pronoun]
    if any(not subject.meal for subject in others):
        return others
    pronouns = [
        subject
        for subject in subjects
        if subject.is_pronoun and all(subject.span[1] + 1 < meal.span[0] for meal in others)
    ]
    return [*pronouns[:1], *others]
