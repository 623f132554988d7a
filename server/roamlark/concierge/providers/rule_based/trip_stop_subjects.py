"""Selects the subjects of a clause that can be stops of a trip."""

from roamlark.concierge.understanding.request import GENERAL_SIGHTS_LABEL
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb
from roamlark.concierge.understanding.trip_subjects import Subject
from roamlark.places.categories import Category

# These say who travels or where they sleep.
NON_STOP_LABELS = {
    "wheelchair",
    "hostel",
    "metro",
    Category.HOTEL,
    Category.STATION,
    Category.DRIVER,
    Category.PHARMACY,
}
CHILDREN_LABEL = "family_friendly"


def list_stop_subjects(clause: TripClause) -> list[Subject]:
    return [subject for subject in clause.subjects if _is_stop_subject(clause, subject)]


def _is_stop_subject(clause: TripClause, subject: Subject) -> bool:
    """An unknown word is a name only where the clause expects one."""
    utterance, offset = clause.utterance, subject.span[0]
    if subject.label == CHILDREN_LABEL:
        return utterance.contains("children_activity")
    if subject.term:
        return subject.label not in NON_STOP_LABELS and subject.term.label != GENERAL_SIGHTS_LABEL
    if subject.stops or subject.is_pronoun or not subject.name:
        return True
    is_capitalized = subject.name[0].isupper() and offset > 0
    is_marked = is_capitalized or utterance.has_prefix(offset, "known_stop_prefix")
    is_object = utterance.has_prefix(offset, "object_prefix")
    is_request = clause.is_command or (
        clause.verb == Verb.WISH and (bool(clause.dates) or utterance.contains("essential_word"))
    )
    is_main_subject = is_request and subject is clause.subjects[0]
    return (
        clause.verb is not None
        and (is_marked or is_object or is_main_subject)
        and not utterance.has_prefix(offset, "route_prefix")
    )
