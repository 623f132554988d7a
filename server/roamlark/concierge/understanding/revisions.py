"""Reads a message as changes to a trip."""

import re
from collections.abc import Iterator
from datetime import date

from roamlark.concierge.understanding.dates import DateContext, extract_date
from roamlark.concierge.understanding.quantities import DAYS_BY_UNIT, parse_amount
from roamlark.concierge.understanding.terms import extract_terms, is_generic_name
from roamlark.concierge.understanding.utterance import Match, Utterance
from roamlark.concierge.understanding.vocabulary.terms import Term
from roamlark.places.categories import Category
from roamlark.trip_planner import revisions
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, Meal
from roamlark.trip_planner.revisions import Revision, StopSelector

MAX_DAY_NUMBER = 99

Day = int | date | None


def extract_revisions(utterance: Utterance, dates: DateContext) -> list[Revision]:
    if match := utterance.consume_phrase("revision_swap_days"):
        first_day, second_day = (_read_day(match[group], dates) for group in ("first", "second"))
        if first_day and second_day:
            return [revisions.SwapDays(first_day=first_day, second_day=second_day)]
    if match := utterance.consume_phrase("revision_add_days"):
        groups = match.groupdict()
        day_count = parse_amount(groups.get("amount")) * DAYS_BY_UNIT[groups.get("unit", "day")]
        return [revisions.AddDays(day_count=min(day_count, MAX_TRIP_DAY_COUNT))]

    day = _extract_day(utterance, dates)
    if utterance.consume_phrase("revision_remove_day"):
        return [revisions.RemoveDay(day=day or -1)]
    is_redo = utterance.copy().consume_phrase("revision_redo") is not None
    if changes := [*_extract_day_changes(utterance, day), *_extract_stop_changes(utterance, day)]:
        return changes
    mentions = extract_terms(utterance.copy())
    excluded_labels = [get_label(mention.term) for mention in mentions if mention.is_negated]
    if day and excluded_labels:
        return [revisions.SwapStop(stop=StopSelector(day=day, label=excluded_labels[0]))]
    terms = [mention.term for mention in mentions]
    labels = list(map(get_label, terms))
    # "Museums on day 2" sets the day's theme, but "dinner on day 2" is a search.
    is_theme = bool(terms) and not any(term.is_food_or_drink for term in terms)
    if is_redo or (isinstance(day, int) and is_theme and not utterance.contains("remark")):
        return [revisions.RedoDay(day=day, interests=[label for label in labels[:10] if label])]
    is_move = utterance.consume_all("revision_move_dates") and not labels
    if isinstance(day, date) and is_move and not utterance.contains("late_start"):
        return [revisions.MoveDates(start_date=day)]
    return []


def get_label(term: Term) -> str | None:
    """Return the planner's name for `term`: a catalogue tag or a category."""
    return term.tag or next(iter(term.categories), None)


def _read_day(words: str, dates: DateContext) -> Day:
    if words[0].isdigit() or words == "last":
        return min(parse_amount(words), MAX_DAY_NUMBER)
    return _extract_day(Utterance(words), dates)


def _extract_day(utterance: Utterance, dates: DateContext) -> Day:
    if match := utterance.consume_phrase("day_reference"):
        return min(parse_amount(match["day"]), MAX_DAY_NUMBER)
    if mention := extract_date(utterance, dates):
        return mention.start
    return dates.today if utterance.consume_phrase("implies_today") else None


def _extract_day_changes(utterance: Utterance, day: Day) -> Iterator[Revision]:
    if utterance.consume_all("indoors"):
        yield revisions.MoveIndoors(day=day)
    if utterance.consume_all("revision_slower"):
        yield revisions.ChangePace(direction="slower", day=day)
    elif utterance.consume_all("revision_faster"):
        yield revisions.ChangePace(direction="faster", day=day)
    if utterance.consume_all("refinement_cheaper"):
        labels = [get_label(mention.term) for mention in extract_terms(utterance.copy())]
        yield revisions.MakeCheaper(day=day, keeps_sights=labels == [Category.RESTAURANT])


def _extract_stop_changes(utterance: Utterance, day: Day) -> Iterator[Revision]:
    for match in utterance.consume_all("revision_swap"):
        if stop := _read_stop(utterance, match, "stop", day):
            replacement = _read_stop(utterance, match, "replacement", day) or StopSelector()
            yield revisions.SwapStop(
                stop=stop, replacement_name=replacement.name, replacement_label=replacement.label
            )
    for match in utterance.consume_all("revision_remove"):
        if stop := _read_stop(utterance, match, "stop", day):
            yield revisions.RemoveStop(stop=stop)
    for match in utterance.consume_all("revision_move"):
        stop = _read_stop(utterance, match, "stop", day=None)
        if stop and day and (stop.name or stop.label):
            yield revisions.RemoveStop(stop=stop)
            yield revisions.AddPlace(name=stop.name, label=stop.label, day=day)
    for match in utterance.consume_all("revision_add"):
        stop = _read_stop(utterance, match, "stop", day)
        if stop and (stop.name or stop.label):
            yield revisions.AddPlace(name=stop.name, label=stop.label, day=day)


def _read_stop(utterance: Utterance, match: Match, group: str, day: Day) -> StopSelector | None:
    # The day, already consumed, can end the group, as in "swap the museum on Friday".
    words = (match.groupdict().get(group) or "").lstrip("# ")
    start = match.end(group) - len(words) if words else 0
    words = re.sub(r"( (on|of|for|to))?( #.*)?$", "", words)
    if not words:
        return None

    stop = Utterance(utterance.get_source((start, start + len(words))))
    if position := stop.consume_phrase("stop_position"):
        return StopSelector(day=day, position=parse_amount(position["position"]))
    if not (is_generic_name(words) or words.startswith(("a ", "an ", "some "))):
        return StopSelector(day=day, name=stop.text)
    if meal := next((meal for meal in Meal if meal in words.split()), None):
        return StopSelector(day=day, meal=meal)
    mentions = extract_terms(stop)
    return StopSelector(day=day, label=get_label(mentions[0].term)) if mentions else None
