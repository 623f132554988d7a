"""Plans and revises trips for the concierge. Each result is stored as a draft.

These functions commit `db` before the solver runs, so that they hold no connection meanwhile.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.live_updates import Topic, notify_after_commit
from roamlark.core.runtime import Runtime
from roamlark.plans.models import Plan
from roamlark.plans.queries import get_visible_plan
from roamlark.trip_planner.cards import get_draft_card, get_draft_cards
from roamlark.trip_planner.drafts import get_draft
from roamlark.trip_planner.inputs import load_revision_context, load_trip_inputs, resolve_stop_name
from roamlark.trip_planner.itinerary import Itinerary, TripPlace
from roamlark.trip_planner.models import TripDraft
from roamlark.trip_planner.new_trip import build_trip
from roamlark.trip_planner.outcome import Outcome, RefusalError
from roamlark.trip_planner.plan_reading import read_plan_itinerary
from roamlark.trip_planner.requests import MAX_TRIP_DAY_COUNT, Pace, TripPreferences, TripRequest
from roamlark.trip_planner.revising.differences import combine_outcomes
from roamlark.trip_planner.revising.dispatch import apply_revision
from roamlark.trip_planner.revisions import Revision
from roamlark.trip_planner.scheduling.day_bounds import apply_day_bounds
from roamlark.trip_planner.schemas import TripDraftRead

__all__ = [
    "TripResult",
    "get_draft_cards",
    "plan_trip",
    "revise_draft",
    "revise_plan",
    "undo_revision",
]


@dataclass(frozen=True)
class TripResult:
    """The user reads the text fields. Without a `draft`, `summary` says why or asks a question."""

    draft: TripDraftRead | None
    summary: str
    notes: list[str] = field(default_factory=list)
    suggestions: list[str] = field(default_factory=list)
    preferences: TripPreferences = field(default_factory=TripPreferences)
    subject: TripPlace | None = None


async def plan_trip(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, request: TripRequest
) -> TripResult:
    now = runtime.clock.now()
    try:
        inputs = await load_trip_inputs(db, request=request)
        await db.commit()
        outcome = await runtime.planner_pool.run(
            build_trip, request, inputs.stays, inputs.candidates, now
        )
    except RefusalError as refusal:
        return _report_refusal(refusal)
    draft = TripDraft(user_id=user_id, itinerary=outcome.itinerary, created_at=now)
    return await _store_draft(db, draft, replace(outcome, notes=[*inputs.notes, *outcome.notes]))


async def revise_draft(
    db: AsyncSession,
    runtime: Runtime,
    *,
    user_id: UUID,
    draft_id: UUID,
    revisions: Sequence[Revision],
) -> TripResult:
    """Revise a draft or a pending proposal. Once it is saved, propose a change to its Plan."""
    draft = await get_draft(db, draft_id=draft_id, user_id=user_id)
    if draft.plan_id:
        plan_version = await db.scalar(select(Plan.version).filter_by(id=draft.plan_id))
        # A proposal that was undone must not be the base of the next one.
        if draft.plan_version != plan_version or draft.is_superseded:
            return await revise_plan(
                db, runtime, user_id=user_id, plan_id=draft.plan_id, revisions=revisions
            )
    elif draft.is_proposal:
        return TripResult(None, "That Plan has been deleted. I can plan a new trip instead.")

    try:
        outcome = await _run_revisions(db, runtime, draft.itinerary, revisions)
    except RefusalError as refusal:
        return _report_refusal(refusal)
    return await _replace_draft(db, runtime, draft, outcome)


async def undo_revision(
    db: AsyncSession, runtime: Runtime, *, user_id: UUID, draft_id: UUID
) -> TripResult:
    """Restore the previous version of an unsaved draft, or withdraw a pending proposal."""
    draft = await get_draft(db, draft_id=draft_id, user_id=user_id)
    if draft.accepted_at and draft.plan_id:
        return TripResult(None, "That’s already in your Plan. Tell me what to change back.")
    if draft.base_itinerary is None or draft.is_superseded:
        return TripResult(None, "There’s nothing to undo.")
    if draft.is_proposal:
        _supersede_draft(db, runtime, draft)
        return TripResult(None, "I dropped that change. Your Plan is as it was.")
    outcome = Outcome(draft.base_itinerary, "I put the trip back as it was.")
    return await _replace_draft(db, runtime, draft, outcome)


async def revise_plan(
    db: AsyncSession,
    runtime: Runtime,
    *,
    user_id: UUID,
    plan_id: UUID,
    revisions: Sequence[Revision],
) -> TripResult:
    """Propose a change to a saved Plan. The Plan changes only when its owner applies it."""
    now = runtime.clock.now()
    plan = await get_visible_plan(db, plan_id=plan_id, user_id=user_id)
    if plan.owner_id != user_id:
        return TripResult(None, "You’re a guest on that Plan, and only its owner can change it.")
    try:
        itinerary = await read_plan_itinerary(db, plan=plan, now=now)
        outcome = await _run_revisions(db, runtime, itinerary, revisions)
    except RefusalError as refusal:
        return _report_refusal(refusal)
    proposal = TripDraft(
        user_id=user_id,
        itinerary=outcome.itinerary,
        base_itinerary=itinerary,
        plan_id=plan.id,
        plan_version=plan.version,
        created_at=now,
    )
    return await _store_draft(db, proposal, outcome)


async def _run_revisions(
    db: AsyncSession, runtime: Runtime, itinerary: Itinerary, revisions: Sequence[Revision]
) -> Outcome:
    """Apply each revision to the outcome of the one before it. One refusal stops no other."""
    steps: list[tuple[Revision, Outcome]] = []
    refusals = []
    for revision in revisions:
        current_itinerary = steps[-1][1].itinerary if steps else itinerary
        try:
            steps.append((revision, await _run_revision(db, runtime, current_itinerary, revision)))
        except RefusalError as refusal:
            refusals.append(refusal)
    reasons = list(dict.fromkeys(refusal.reason for refusal in refusals))
    suggestions = next((refusal.suggestions for refusal in refusals if refusal.suggestions), [])
    if not steps:
        raise RefusalError(" ".join(reasons), suggestions)
    outcome = combine_outcomes(itinerary, steps)
    return replace(outcome, notes=[*reasons, *outcome.notes], suggestions=suggestions)


async def _run_revision(
    db: AsyncSession, runtime: Runtime, itinerary: Itinerary, revision: Revision
) -> Outcome:
    now = runtime.clock.now()
    revision = await resolve_stop_name(db, itinerary=itinerary, revision=revision)
    context = await load_revision_context(db, itinerary=itinerary, revision=revision, now=now)
    await db.commit()
    current_itinerary = apply_day_bounds(itinerary, itinerary.days[0].date, now)
    return await runtime.planner_pool.run(apply_revision, current_itinerary, revision, context)


def _supersede_draft(db: AsyncSession, runtime: Runtime, draft: TripDraft) -> None:
    draft.is_superseded = True
    notify_after_commit(db, runtime, user_ids=[draft.user_id], topics=[Topic.CHAT])


async def _replace_draft(
    db: AsyncSession, runtime: Runtime, draft: TripDraft, outcome: Outcome
) -> TripResult:
    _supersede_draft(db, runtime, draft)
    new_draft = TripDraft(
        user_id=draft.user_id,
        itinerary=outcome.itinerary,
        base_itinerary=draft.base_itinerary if draft.is_proposal else draft.itinerary,
        plan_id=draft.plan_id,
        plan_version=draft.plan_version,
        created_at=runtime.clock.now(),
    )
    return await _store_draft(db, new_draft, outcome)


async def _store_draft(db: AsyncSession, draft: TripDraft, outcome: Outcome) -> TripResult:
    db.add(draft)
    await db.flush()
    card = await get_draft_card(db, user_id=draft.user_id, draft_id=draft.id)
    notes, suggestions = list(outcome.notes), list(outcome.suggestions)
    if draft.is_proposal:
        notes.append("Tap Apply to update your Plan.")
    else:
        suggestions = suggestions or _suggest_revisions(draft.itinerary)
    return TripResult(
        card, outcome.summary, notes, suggestions, draft.itinerary.preferences, outcome.subject
    )


def _report_refusal(refusal: RefusalError) -> TripResult:
    return TripResult(None, refusal.reason, suggestions=refusal.suggestions)


def _suggest_revisions(itinerary: Itinerary) -> list[str]:
    suggestions = ["Faster" if itinerary.preferences.pace == Pace.RELAXED else "Slower"]
    if len(itinerary.days) < MAX_TRIP_DAY_COUNT:
        suggestions.append("Add a day")
    if any((stop.place.price_level or 0) > 1 for stop in itinerary.stops):
        suggestions.append("Make it cheaper")
    return suggestions
