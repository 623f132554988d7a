"""The owner's and members' changes to the guest list. Each holds the Plan's row lock."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.core.errors import ConflictError
from roamlark.core.runtime import Runtime
from roamlark.plans.changes import notify_members, save_change
from roamlark.plans.errors import GuestLimitError, PlanNotFoundError
from roamlark.plans.models import MAX_GUEST_COUNT, Guest, Plan, Rsvp
from roamlark.plans.queries import lock_plan
from roamlark.plans.service import generate_link_token


def append_guest(plan: Plan, guest: Guest) -> None:
    if len(plan.guests) >= MAX_GUEST_COUNT:
        raise GuestLimitError(
            f"plan_id={plan.id} reached {MAX_GUEST_COUNT=}", limit=MAX_GUEST_COUNT
        )
    plan.guests.append(guest)


async def invite_guest(
    db: AsyncSession, runtime: Runtime, *, plan: Plan, guest_id: UUID, name: str
) -> None:
    """Add a guest with a personal link. A repeated call with the same id changes nothing."""
    if any(guest.id == guest_id for guest in plan.guests):
        return
    if await db.get(Guest, guest_id):
        raise ConflictError(f"guest_id={guest_id} belongs to another Plan")
    guest = Guest(
        id=guest_id,
        name=name,
        rsvp=Rsvp.INVITED,
        invitation_token=generate_link_token(),
        created_at=runtime.clock.now(),
    )
    append_guest(plan, guest)
    await save_change(db, runtime, plan=plan)


async def remove_guest(db: AsyncSession, runtime: Runtime, *, plan: Plan, guest_id: UUID) -> None:
    """Remove a guest and their personal link. A repeated call changes nothing.

    A guest who has joined can also hold the Plan's link, which opens the guest page without an
    account, so that link is replaced too.
    """
    guest = next((guest for guest in plan.guests if guest.id == guest_id), None)
    if guest is None:
        return
    if guest.user_id:
        plan.share_token = generate_link_token()
    await delete_guest(db, runtime, plan=plan, guest=guest)


async def regenerate_links(db: AsyncSession, runtime: Runtime, *, plan: Plan) -> None:
    """Replace the Plan's link and every personal link. Guests who have joined stay."""
    plan.share_token = generate_link_token()
    for guest in plan.guests:
        if guest.invitation_token:
            guest.invitation_token = generate_link_token()
    await save_change(db, runtime, plan=plan)


async def update_rsvp(
    db: AsyncSession, runtime: Runtime, *, plan_id: UUID, user_id: UUID, rsvp: Rsvp
) -> None:
    plan, guest = await _lock_membership(db, plan_id, user_id)
    guest.rsvp = rsvp
    await save_change(db, runtime, plan=plan)


async def leave_plan(db: AsyncSession, runtime: Runtime, *, plan_id: UUID, user_id: UUID) -> None:
    plan, guest = await _lock_membership(db, plan_id, user_id)
    await delete_guest(db, runtime, plan=plan, guest=guest)


async def _lock_membership(db: AsyncSession, plan_id: UUID, user_id: UUID) -> tuple[Plan, Guest]:
    plan = await lock_plan(db, Plan.id == plan_id, Plan.guests.any(user_id=user_id))
    guest = plan.find_guest(user_id) if plan else None
    if plan is None or guest is None:
        raise PlanNotFoundError(f"the user is not a guest of plan_id={plan_id}")
    return plan, guest


async def delete_guest(db: AsyncSession, runtime: Runtime, *, plan: Plan, guest: Guest) -> None:
    # `save_change` would notify only the members who remain.
    notify_members(db, runtime, plan=plan)
    plan.guests.remove(guest)
    plan.updated_at = runtime.clock.now()
    await db.flush()
