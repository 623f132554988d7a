"""The public routes behind a Plan's links. The token in the path is their only credential."""

from fastapi import APIRouter, Response

from roamlark.core.dependencies import AppRuntime, Database
from roamlark.core.runtime import Runtime
from roamlark.pages.page_route import PageRoute
from roamlark.pages.rendering import PRIVATE_LINK_HEADERS, render_page
from roamlark.plans.calendar_export import export_calendar
from roamlark.plans.dependencies import CalendarResponse
from roamlark.plans.guest_page import build_guest_page
from roamlark.plans.invitations import find_plan_by_token
from roamlark.plans.timeline_cache import load_timelines

router = APIRouter(include_in_schema=False, route_class=PageRoute)


@router.get("/invitations/{token}")
async def render_guest_page(token: str, db: Database, runtime: AppRuntime) -> Response:
    plan = await find_plan_by_token(db, token=token)
    if plan is None:
        return _render_revoked_link_page(runtime)
    return render_page(
        "plans/templates/guest_page.html",
        public_url=runtime.settings.public_url,
        page=build_guest_page(plan, await load_timelines(db, plan=plan, viewer_id=None)),
        token=token,
    )


@router.get("/invitations/{token}/calendar.ics")
async def export_guest_calendar(token: str, db: Database, runtime: AppRuntime) -> Response:
    plan = await find_plan_by_token(db, token=token)
    if plan is None:
        return _render_revoked_link_page(runtime)
    content = await export_calendar(db, runtime, plan_id=plan.id, viewer_id=None)
    return CalendarResponse(content, headers=PRIVATE_LINK_HEADERS)


def _render_revoked_link_page(runtime: Runtime) -> Response:
    return render_page(
        "plans/templates/revoked_link.html", public_url=runtime.settings.public_url, status_code=404
    )
