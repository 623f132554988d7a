from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from roamlark.account_deletion.router import router as account_deletion_router
from roamlark.adapters.container import Adapters
from roamlark.analytics.router import router as analytics_router
from roamlark.app_links.router import router as app_link_router
from roamlark.auth.router import router as auth_router
from roamlark.concierge.router import router as concierge_router
from roamlark.consents.router import router as consents_router
from roamlark.core.error_handlers import register_error_handlers
from roamlark.core.request_guard import RequestGuardMiddleware
from roamlark.core.request_log import RequestLogMiddleware
from roamlark.core.runtime import open_runtime
from roamlark.core.schemas import ErrorRead
from roamlark.esims.router import router as esims_router
from roamlark.games.router import router as games_router
from roamlark.live.router import router as live_router
from roamlark.onboarding.router import router as onboarding_router
from roamlark.pages.router import router as page_asset_router
from roamlark.places.router import router as places_router
from roamlark.plans.page_router import router as plan_page_router
from roamlark.plans.router import router as plans_router
from roamlark.rides.router import router as rides_router
from roamlark.settings import Settings
from roamlark.stars.router import router as stars_router
from roamlark.subscriptions.router import router as subscriptions_router
from roamlark.system.router import router as system_router
from roamlark.trip_planner.router import router as trip_planner_router
from roamlark.users.router import router as users_router

API_ROUTERS = [
    system_router,
    auth_router,
    users_router,
    onboarding_router,
    live_router,
    consents_router,
    places_router,
    concierge_router,
    trip_planner_router,
    plans_router,
    rides_router,
    games_router,
    stars_router,
    esims_router,
    subscriptions_router,
    account_deletion_router,
    analytics_router,
]
PAGE_ROUTERS = [app_link_router, page_asset_router, plan_page_router]
ERROR_RESPONSE = {
    "description": "Error",
    "model": ErrorRead,
    # An error is JSON even on a route whose success response is not.
    "content": {"application/json": {}},
}


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    @asynccontextmanager
    async def manage_runtime(app: FastAPI) -> AsyncIterator[None]:
        async with open_runtime(settings, adapters) as runtime:
            app.state.runtime = runtime
            yield

    app = FastAPI(
        title="Roamlark API",
        version="1",
        lifespan=manage_runtime,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": ERROR_RESPONSE},
        # Both documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(RequestGuardMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in API_ROUTERS:
        app.include_router(router, prefix="/v1")
    for router in PAGE_ROUTERS:
        app.include_router(router)
    return app
