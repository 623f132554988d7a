"""Undoes, completes, corrects or repeats the last revision."""

import datetime as dt

from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.trip_references import (
    build_selector,
    list_clauses,
    list_last_revisions,
)
from roamlark.concierge.providers.rule_based.trip_stop_subjects import NON_STOP_LABELS
from roamlark.concierge.providers.rule_based.wording import Reply, get_fixed_reply
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_subjects import Subject
from roamlark.trip_planner.revisions import (
    AddPlace,
    AddPreferences,
    LimitStops,
    Revision,
    StopRevision,
)


def answer_about_last_change(
    request: ParsedRequest, state: DialogueState
) -> TripQuery | Reply | None:
    utterance, is_after_change = request.utterance, isinstance(state.last_query, TripQuery)
    if is_after_change and utterance.contains("last_change_question") and state.last_reply_text:
        return Reply(state.last_reply_text)
    if is_after_change and utterance.contains("retraction"):
        is_changed = list_last_revisions(state) and not state.is_revision_refused
        return TripQuery(is_undo=True) if is_changed else get_fixed_reply("dismissal")
    is_about_trip = state.is_trip_topic or (state.outline and utterance.contains("undo_word"))
    is_undo = utterance.contains("trip_undo") and not utterance.contains("factual_question")
    return TripQuery(is_undo=True) if is_undo and is_about_trip else None


def amend_last_revision(request: ParsedRequest, state: DialogueState) -> TripQuery | None:
    last_revisions, utterance = list_last_revisions(state), request.utterance
    clauses = list_clauses(request, state) if last_revisions else []
    has_own_request = any(
        (clause.verb and not clause.utterance.contains("amendment_verb"))
        or clause.is_question
        or clause.times
        or clause.anchor
        or clause.utterance.list_unparsed_words()
        or clause.utterance.contains_any("trip_quality", "comparison", "what_question")
        for clause in clauses
    )
    is_correction = utterance.contains("corrected_revision")
    is_linked = is_correction or utterance.contains("repeated_revision")
    dates = [date for clause in clauses for date in clause.dates]
    subjects = [
        item
        for clause in clauses
        for item in clause.subjects
        if not item.is_pronoun and item.label not in NON_STOP_LABELS
    ]
    if has_own_request or not (dates or subjects):
        return None
    if not (is_linked or (state.is_revision_refused and (not subjects or subjects[0].stops))):
        return None
    revision = (
        _change_subject(last_revisions[-1], subjects[0], state) if subjects else last_revisions[-1]
    )
    if revision and dates:
        revision = _change_day(revision, dates[0])
    if revision is None:
        return None
    return TripQuery(revisions=[revision], is_undo=is_correction and not state.is_revision_refused)


def _change_day(revision: Revision, day: dt.date) -> Revision | None:
    if isinstance(revision, StopRevision) and not revision.stop.name:
        return revision.model_copy(update={"stop": revision.stop.model_copy(update={"day": day})})
    return revision.model_copy(update={"day": day}) if hasattr(revision, "day") else None


def _change_subject(revision: Revision, subject: Subject, state: DialogueState) -> Revision | None:
    if isinstance(revision, StopRevision) and not subject.is_plural:
        return revision.model_copy(update={"stop": build_selector(subject, None, state)})
    if isinstance(revision, AddPlace) and (subject.name or subject.label):
        return AddPlace(name=subject.name, label=subject.label)
    if isinstance(revision, LimitStops) and subject.label:
        return revision.model_copy(update={"label": subject.label})
    if isinstance(revision, AddPreferences) and revision.exclusions and subject.label:
        return AddPreferences(exclusions=[subject.label])
    return None
