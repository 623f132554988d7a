"""Joining a Plan by its shared link or by a guest's personal link."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.runtime import Runtime
from roamlark.places.names import normalize_name
from roamlark.plans.changes import save_change
from roamlark.plans.errors import InvitationNotFoundError, InvitationUsedError
from roamlark.plans.guests import append_guest
from roamlark.plans.models import Guest, Plan, Rsvp
from roamlark.plans.queries import STOP_COUNT, lock_plan, select_plans_without_items
from roamlark.plans.response_schemas import InvitationRead, InviteeRead
from roamlark.plans.responses import build_plan_summary
from roamlark.users.models import User


async def find_plan_by_token(db: AsyncSession, *, token: str) -> Plan | None:
    plans = await db.scalars(select_plans_without_items().where(_build_token_condition(token)))
    return plans.unique().one_or_none()


async def get_invitation(db: AsyncSession, *, token: str, user: User) -> InvitationRead:
    plan = _require_valid_link(await find_plan_by_token(db, token=token), token, user)
    invitees = _list_invitees(plan, token, user)
    suggested_guest = _select_invitee(plan, token, user, guest_id=None)
    counts = await db.scalars(select(STOP_COUNT).where(Plan.id == plan.id))
    return InvitationRead(
        plan=build_plan_summary(plan, viewer_id=user.id, stop_count=counts.one()),
        invitees=[InviteeRead.model_validate(guest) for guest in invitees],
        suggested_guest_id=suggested_guest.id if suggested_guest else None,
    )


async def answer_invitation(
    db: AsyncSession, runtime: Runtime, *, token: str, user: User, rsvp: Rsvp, guest_id: UUID | None
) -> Plan:
    """Join the Plan, or change the RSVP of a user who has joined. The owner's answer is ignored."""
    plan = _require_valid_link(await lock_plan(db, _build_token_condition(token)), token, user)
    if plan.owner_id == user.id:
        return plan

    guest = plan.find_guest(user.id)
    if invitee := _select_invitee(plan, token, user, guest_id):
        if guest:
            # The user joined by the Plan's link before opening their personal one.
            plan.guests.remove(guest)
            await db.flush()
        guest = invitee
    elif guest is None:
        guest = Guest(name=user.display_name, created_at=runtime.clock.now())
        append_guest(plan, guest)
    guest.user_id = user.id
    guest.rsvp = rsvp
    await save_change(db, runtime, plan=plan)
    return plan


def _build_token_condition(token: str) -> ColumnElement[bool]:
    shared_ids = select(Plan.id).where(Plan.share_token == token).correlate(None)
    invited_ids = select(Guest.plan_id).where(Guest.invitation_token == token)
    return Plan.id.in_(union_all(shared_ids, invited_ids))


def _require_valid_link(plan: Plan | None, token: str, user: User) -> Plan:
    personal_guest = _find_personal_guest(plan, token) if plan else None
    # The token can be replaced while a request waits for the Plan's lock.
    if plan is None or (personal_guest is None and plan.share_token != token):
        raise InvitationNotFoundError("token matches no Plan and no guest")
    if plan.owner_id == user.id or plan.find_guest(user.id):
        return plan
    if personal_guest and personal_guest.user_id:
        raise InvitationUsedError(f"another user has joined as guest_id={personal_guest.id}")
    return plan


def _find_personal_guest(plan: Plan, token: str) -> Guest | None:
    return next((guest for guest in plan.guests if guest.invitation_token == token), None)


def _list_invitees(plan: Plan, token: str, user: User) -> list[Guest]:
    """Return the unanswered invitations that a newcomer with the Plan's link can choose from."""
    if token != plan.share_token or plan.find_guest(user.id):
        return []
    return [guest for guest in plan.guests if guest.user_id is None]


def _match_name(invitees: list[Guest], user: User) -> Guest | None:
    name = normalize_name(user.display_name)
    return next((guest for guest in invitees if name and normalize_name(guest.name) == name), None)


def _select_invitee(plan: Plan, token: str, user: User, guest_id: UUID | None) -> Guest | None:
    if personal_guest := _find_personal_guest(plan, token):
        return None if personal_guest.user_id else personal_guest
    invitees = _list_invitees(plan, token, user)
    chosen_guest = next((guest for guest in invitees if guest.id == guest_id), None)
    return chosen_guest or _match_name(invitees, user)
