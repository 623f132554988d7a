"""The public routes behind the app's links, for phones that verify them and for browsers."""

from urllib.parse import quote

from fastapi import APIRouter, Request, Response

from roamlark.app_links import link_pages
from roamlark.app_links.association_router import router as association_router
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.core.runtime import Runtime
from roamlark.pages.page_route import PageRoute
from roamlark.pages.rendering import render_page
from roamlark.places.models import Place

router = APIRouter(include_in_schema=False, route_class=PageRoute)
router.include_router(association_router)


@router.get("/places/{place_id}")
async def render_place_page(place_id: str, db: Database, runtime: AppRuntime) -> Response:
    place = await db.get(Place, place_id)
    page = link_pages.build_place_page(place, runtime.clock.now()) if place else None
    return _render_link_page(runtime, page)


@router.get("/rooms/{code}")
async def render_room_page(code: str, runtime: AppRuntime) -> Response:
    return _render_link_page(runtime, link_pages.build_room_page(code))


@router.get("/referrals/{code}")
async def render_referral_page(code: str, runtime: AppRuntime) -> Response:
    return _render_link_page(runtime, link_pages.build_referral_page(code))


@router.get("/chat")
async def render_chat_page(runtime: AppRuntime, text: str = "") -> Response:
    app_path = f"chat?text={quote(text)}" if text else "chat"
    return _render_link_page(runtime, link_pages.build_screen_page(app_path))


@router.get("/")
@router.get("/esims")
@router.get("/games")
@router.get("/map")
@router.get("/plans")
@router.get("/plans/{plan_id}")
@router.get("/profile")
@router.get("/stars")
@router.get("/today")
async def render_screen_page(request: Request, runtime: AppRuntime) -> Response:
    app_path = quote(request.url.path.removeprefix("/"))
    return _render_link_page(runtime, link_pages.build_screen_page(app_path))


@router.get("/invitations/")
@router.get("/places/")
@router.get("/referrals/")
@router.get("/rooms/")
async def render_truncated_link_page(runtime: AppRuntime) -> Response:
    return _render_link_page(runtime, None)


def _render_link_page(runtime: Runtime, page: link_pages.LinkPage | None) -> Response:
    settings = runtime.settings
    if page is None:
        return render_page(
            "app_links/templates/unknown_link.html", public_url=settings.public_url, status_code=404
        )
    return render_page(
        "app_links/templates/link_page.html",
        public_url=settings.public_url,
        page=page,
        app_store_url=settings.app_store_url,
        play_store_url=settings.play_store_url,
    )
