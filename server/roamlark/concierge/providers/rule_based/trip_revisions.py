"""Builds the arguments of `plan_trip` for a change to a draft or a saved Plan."""

from dataclasses import replace

from roamlark.concierge.providers.rule_based.implied_revisions import (
    is_party_topic,
    iterate_implied_revisions,
)
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_dates import (
    read_date_revisions,
    read_length_difference,
)
from roamlark.concierge.providers.rule_based.trip_day_revisions import read_day_revisions
from roamlark.concierge.providers.rule_based.trip_references import list_clauses
from roamlark.concierge.providers.rule_based.trip_relevance import is_about_trip
from roamlark.concierge.providers.rule_based.trip_stop_revisions import read_stop_revisions
from roamlark.concierge.tools.plan_items import PlanItemQuery
from roamlark.concierge.tools.trips import MAX_REVISION_COUNT, TripQuery
from roamlark.concierge.understanding.parser import parse_request
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.trip_planner.requests import MAX_LABEL_COUNT
from roamlark.trip_planner.revisions import (
    AddDays,
    AddPlace,
    AddPreferences,
    ChangeLogistics,
    ChangePace,
    LimitStops,
    MoveDates,
    MoveIndoors,
    MoveStop,
    RedoDay,
    RemoveDay,
    RemoveStop,
    Revision,
    StopRevision,
    SwapStop,
)

LAST_RANK = 3
REVISION_RANKS: dict[type, int] = {
    AddDays: -4,
    ChangeLogistics: -3,
    AddPreferences: -2,
    ChangePace: -1,
    RemoveDay: 1,
    MoveDates: 2,
}


def build_revision(request: ParsedRequest, state: DialogueState) -> TripQuery | None:
    """Read each clause as a change to stops or days, and the others as facts about the trip."""
    clauses = list_clauses(request, state)
    has_command = any(clause.is_command for clause in clauses)
    if request.utterance.contains("overriding_request") and not has_command:
        return None
    revisions: list[Revision] = []
    other_texts = []
    for clause in _carry_days_forward(clauses):
        if changes := read_clause(clause, state):
            for change in changes:
                merged = _merge_changes(revisions[-1], change, clause) if revisions else None
                revisions = [*revisions[:-1], merged] if merged else [*revisions, change]
        elif not (clause.is_question or clause.names_stop):
            other_texts.append(clause.utterance.text)
    facts = read_trip_facts("".join(other_texts), state)
    if any(isinstance(item, AddDays | RemoveDay) for item in facts):
        # In "too long, make it 4 days", the remark is about the length.
        revisions = [
            item
            for item in revisions
            if not (isinstance(item, ChangePace) and request.utterance.contains("length_remark"))
        ]
    revisions += [item for item in facts if not _is_covered(item, revisions)]
    if not revisions:
        return None
    return TripQuery(
        revisions=_order_revisions(revisions)[:MAX_REVISION_COUNT],
        is_for_saved_plan=_is_for_saved_plan(request, state),
    )


def read_clause(clause: TripClause, state: DialogueState) -> list[Revision]:
    utterance = clause.utterance
    if (
        clause.is_question
        or utterance.contains("search_command")
        or read_length_difference(utterance)
    ):
        return []
    if clause.verb == Verb.WISH and utterance.contains("other_wish"):
        clause = replace(clause, verb=None)
    changes = read_day_revisions(clause, state)
    is_theme = any(isinstance(item, RedoDay) and item.interests for item in changes)
    is_own_plan = changes and utterance.contains("own_plan")
    # In "lighten it", the pronoun is the day, not the stop that was last discussed.
    is_pace = clause.verb is None and any(isinstance(item, ChangePace) for item in changes)
    is_about_day = is_theme or is_own_plan or (is_pace and not clause.names_stop)
    stop_changes = [] if is_about_day else read_stop_revisions(clause, state)
    # "Swap dinner for something cheaper" needs the prices that only `MakeCheaper` compares.
    if stop_changes and not (clause.verb == Verb.SWAP and utterance.contains("revision_cheaper")):
        changes = stop_changes
    return [item for item in changes if is_about_trip(clause, item, state)]


def read_trip_facts(text: str, state: DialogueState) -> list[Revision]:
    """Read the dates, the length, the logistics and the travellers' conditions in `text`."""
    if state.outline is None or not text:
        return []
    request = parse_request(text, state.local_time.date(), state.outline.list_dates())
    is_party_size = request.bare_number and is_party_topic(state)
    date_revisions = [] if is_party_size else read_date_revisions(request, state.outline, state)
    revisions = [*date_revisions, *iterate_implied_revisions(request, state)]
    restated_start = MoveDates(start_date=state.outline.list_dates()[0])
    return [item for item in revisions if item != restated_start] or revisions


def _carry_days_forward(clauses: list[TripClause]) -> list[TripClause]:
    """In "day 2 is too busy, drop the museum", the museum is that of day 2."""
    carried = clauses[:1]
    for clause in clauses[1:]:
        previous = carried[-1]
        carried.append(
            replace(clause, days=previous.days[:1]) if _shares_day(previous, clause) else clause
        )
    return carried


def _shares_day(previous: TripClause, clause: TripClause) -> bool:
    if clause.days or previous.is_command or clause.utterance.contains("every_day"):
        return False
    # "Friday evening I'm out, so leave it free" must not clear all of Friday.
    if previous.utterance.contains("period_word") and clause.utterance.contains("free_time"):
        return False
    return clause.verb is not None or not (previous.subjects and clause.subjects)


def _merge_changes(last: Revision, change: Revision, clause: TripClause) -> Revision | None:
    """Return the one revision that both stand for, as in "we've seen it, so leave it out"."""
    is_separate = clause.utterance.contains("addition")
    match last, change:
        case RemoveStop(stop=stop) | SwapStop(stop=stop), AddPlace(name=name, label=label) if (
            clause.utterance.contains("replacement_marker")
        ):
            return SwapStop(stop=stop, replacement_name=name, replacement_label=label)
        case ChangePace(day=day), ChangePace() if day is None or change.day in (day, None):
            return change.model_copy(update={"day": change.day or day})
        case MoveStop(stop=stop), MoveStop() if change.stop == stop:
            return change
        case MoveIndoors() | ChangePace() as remark, RedoDay(day=day, interests=[]):
            return remark.model_copy(update={"day": day or remark.day})
        case AddPreferences(exclusions=labels), AddPreferences(exclusions=new_labels):
            return AddPreferences(exclusions=[*labels, *new_labels][:MAX_LABEL_COUNT])
        case RedoDay(day=day), AddPlace(label=str(label)):
            return RedoDay(day=day, interests=[label])
        case (ChangePace(direction="slower"), RemoveStop() | LimitStops() | MoveStop()) | (
            ChangePace(direction="faster"),
            AddPlace(),
        ):
            return None if is_separate else change
        case RemoveStop(stop=stop) | SwapStop(stop=stop), _ if (
            isinstance(change, StopRevision) and change.stop == stop
        ):
            return change if clause.is_command else last
    return last if last == change else None


def _is_covered(revision: Revision, revisions: list[Revision]) -> bool:
    """Whether the message already asks outright for what `revision` infers from a statement."""
    return isinstance(revision, ChangePace | AddPlace) and any(
        isinstance(item, type(revision) | SwapStop) for item in revisions
    )


def _order_revisions(revisions: list[Revision]) -> list[Revision]:
    """No revision may undo an earlier one, or move the dates that a later one refers to."""
    has_new_dates = any(isinstance(item, RemoveDay | MoveDates) for item in revisions)
    ranks = REVISION_RANKS | ({ChangeLogistics: LAST_RANK} if has_new_dates else {})
    removals = [item for item in revisions if isinstance(item, RemoveDay)]
    removals.sort(key=lambda item: str(item.day), reverse=True)
    others = [item for item in revisions if not isinstance(item, RemoveDay)]
    return sorted([*others, *removals], key=lambda item: ranks.get(type(item), 0))


def _is_for_saved_plan(request: ParsedRequest, state: DialogueState) -> bool:
    outline, mention = state.outline, request.timing.date
    if outline and outline.is_saved:
        # A pending proposal is the base of the next change.
        return not state.is_trip_topic
    if request.utterance.contains("saved_plan") or isinstance(state.last_query, PlanItemQuery):
        return True
    if state.follows_trip_answer or mention is None:
        return False
    return outline is None or mention.start not in outline.city_names_by_date
