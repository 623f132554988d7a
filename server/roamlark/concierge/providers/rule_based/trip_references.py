"""Resolves what a clause leaves to the conversation: "it", "that day", "dinner"."""

import datetime as dt
from dataclasses import replace

from roamlark.adapters.ai import OutlineStop
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.tools.place_search_schemas import Visit
from roamlark.concierge.tools.plan_items import PlanItemQuery
from roamlark.concierge.tools.trip_lookup import TripLookup
from roamlark.concierge.tools.trips import TripQuery
from roamlark.concierge.understanding.locations import LocationMention
from roamlark.concierge.understanding.parser import parse_request
from roamlark.concierge.understanding.request import ParsedRequest
from roamlark.concierge.understanding.trip_clauses import TripClause, Verb, parse_trip_clauses
from roamlark.concierge.understanding.trip_subjects import Subject
from roamlark.concierge.understanding.vocabulary.terms import Term, TermKind
from roamlark.trip_planner.revisions import AddPlace, MoveStop, Revision, StopRevision, StopSelector


def list_clauses(request: ParsedRequest, state: DialogueState) -> list[TripClause]:
    """Return the clauses of `request`. A pronoun becomes its subject, or is left out."""
    today, outline = state.local_time.date(), state.outline
    days, stops = (outline.city_names_by_date, outline.stops) if outline else ({today: ""}, ())
    text = _expand_short_answer(request, state)
    referent = _find_discussed_subject(request, state)
    clauses: list[TripClause] = []
    for clause in parse_trip_clauses(text, today, tuple(days.items()), stops):
        verb = clause.verb or _find_shared_verb(clauses, clause) or _infer_verb(clause, state)
        subject = None if _is_trip_pronoun(clause) else referent
        anchors = _resolve_pronouns([clause.anchor] if clause.anchor else [], referent)
        subjects = _resolve_pronouns(clause.subjects, subject)
        clauses.append(
            replace(
                clause,
                verb=verb,
                subjects=subjects,
                replacements=_resolve_pronouns(clause.replacements, subject),
                anchor=next(iter(anchors), None),
            )
        )
        referent = next(
            (item for item in subjects if verb or item.stops or not item.name), referent
        )
    return clauses


def name_nearby_stop(request: ParsedRequest, state: DialogueState) -> ParsedRequest:
    """Give "near the first stop" or "near dinner" the name that the trip has for it."""
    if state.outline is None or not request.utterance.contains("nearby_stop"):
        return request
    for clause in list_clauses(request, state):
        if (stop := find_stop(clause.anchor, clause, state)) and clause.anchor:
            text = clause.utterance.get_source(clause.anchor.span)
            other = parse_request(
                request.utterance.text.replace(text, "there"),
                state.local_time.date(),
                state.outline.list_dates(),
            )
            place = replace(other.place, location=LocationMention(near=stop.name))
            return replace(other, place=place)
    return request


def list_last_revisions(state: DialogueState) -> list[Revision]:
    return state.last_query.revisions if isinstance(state.last_query, TripQuery) else []


def find_discussed_date(state: DialogueState) -> dt.date | None:
    """Return the day that the last answer described or changed."""
    days = {
        getattr(item, "day", None) or (item.stop.day if isinstance(item, StopRevision) else None)
        for item in list_last_revisions(state)
    }
    day = days.pop() if len(days) == 1 else state.discussed_date
    return day if isinstance(day, dt.date) else None


def list_matching_stops(selector: StopSelector, state: DialogueState) -> list[OutlineStop]:
    stops = [
        stop
        for stop in (state.outline.stops if state.outline else ())
        if selector.day in (None, stop.date)
        and selector.name in (None, stop.name)
        and stop.labels.issuperset(filter(None, [selector.label, selector.meal]))
    ]
    index = selector.position and max(selector.position - 1, -1)
    return stops if index is None else stops[index:][:1]


def build_selector(subject: Subject, day: dt.date | None, state: DialogueState) -> StopSelector:
    """Without `day`, "lunch" or "the museum" is that of the day under discussion, or of today."""
    if subject.name:
        is_repeated = len(subject.stops) > 1
        return StopSelector(name=subject.name, day=day if is_repeated else None)
    selector = StopSelector(label=subject.label, meal=subject.meal, position=subject.position)
    day = day or (state.discussed_date if not subject.term else None)
    default_days = [find_discussed_date(state), state.local_time.date()]
    for default_day in filter(None, [] if day else default_days):
        if list_matching_stops(dated := selector.model_copy(update={"day": default_day}), state):
            return dated
    return selector.model_copy(update={"day": day})


def find_stop(
    subject: Subject | None, clause: TripClause, state: DialogueState
) -> OutlineStop | None:
    """Return the first stop that `subject` can mean."""
    if subject is None:
        return None
    selector = build_selector(subject, next(reversed(clause.dates), None), state)
    return next(iter(list_matching_stops(selector, state)), None)


def _is_trip_pronoun(clause: TripClause) -> bool:
    """Whether "it" is the trip or a day, as in "make it slower", and not a stop."""
    utterance = clause.utterance
    has_meal = any(subject.meal for subject in clause.subjects)
    if has_meal or clause.times or utterance.contains("shifted_pronoun"):
        return False
    return clause.verb in (None, Verb.WISH) and utterance.contains("trip_pronoun")


def _find_shared_verb(earlier_clauses: list[TripClause], clause: TripClause) -> Verb | None:
    """In "put A on Friday and B on Sunday", one verb serves both clauses."""
    is_elliptic = clause.subjects and clause.days and clause.utterance.text.startswith("and")
    return earlier_clauses[-1].verb if earlier_clauses and is_elliptic else None


def _infer_verb(clause: TripClause, state: DialogueState) -> Verb | None:
    """After a draft, a sight with one of its days is a wish: "Gion at dusk on the 4th"."""
    outline = state.outline
    is_on_trip = outline and clause.dates and clause.dates[0] in outline.city_names_by_date
    is_draft_topic = state.has_unsaved_draft or (
        outline and not outline.is_saved and any(day.is_trip_relative for day in clause.days)
    )
    has_sight = any(item.name and not item.is_pronoun for item in clause.subjects[:1])
    is_other = clause.is_question or clause.utterance.contains_any(
        "stop_remark", "person", "nearby_word", "own_plan"
    )
    return Verb.WISH if is_on_trip and has_sight and is_draft_topic and not is_other else None


def _expand_short_answer(request: ParsedRequest, state: DialogueState) -> str:
    """After an answer about one stop, "make it 8" moves it, and "yes" adds it if it is missing."""
    query = state.last_query
    is_after_lookup = isinstance(query, TripLookup) and query.is_about_stops
    is_after_move = any(isinstance(item, MoveStop) for item in list_last_revisions(state))
    if (
        request.bare_number
        and not request.place.terms
        and (is_after_move or (is_after_lookup and state.focused_place_id))
    ):
        return f"move it to {request.bare_number} o'clock"
    if is_after_lookup and not state.focused_place_id and request.utterance.contains("acceptance"):
        return "add it"
    if is_after_lookup and request.utterance.contains("preferred_day"):
        return f"put it {request.utterance.text}"
    return request.utterance.text


def _resolve_pronouns(subjects: list[Subject], referent: Subject | None) -> list[Subject]:
    return [
        replace(referent, span=subject.span, is_pronoun=True)
        if subject.is_pronoun and referent
        else subject
        for subject in subjects
        if referent or not subject.is_pronoun
    ]


def _find_discussed_subject(request: ParsedRequest, state: DialogueState) -> Subject | None:
    match state.last_query:
        case Visit() | PlanItemQuery():
            selector = StopSelector(name=state.find_place_name(request))
        case TripLookup() as lookup if lookup.is_about_stops or request.place.reference.position:
            name = state.find_place_name(request) or lookup.stop_name
            selector = StopSelector(
                name=name, label=None if name else lookup.label, meal=lookup.meal
            )
        case _:
            selector = _find_revised_stop(request, state)
    if not (selector.name or selector.label or selector.meal):
        return None
    return Subject(
        name=selector.name,
        stops=tuple(list_matching_stops(selector, state)) if selector.name else (),
        term=Term(TermKind.VENUE, selector.label, tag=selector.label) if selector.label else None,
        meal=selector.meal,
    )


def _find_revised_stop(request: ParsedRequest, state: DialogueState) -> StopSelector:
    revision = next(reversed(list_last_revisions(state)), None)
    if not isinstance(revision, AddPlace | StopRevision):
        return StopSelector()
    if state.focused_place_id:
        return StopSelector(name=state.find_place_name(request))
    if isinstance(revision, AddPlace):
        return StopSelector(name=revision.name, label=revision.label)
    return revision.stop
