from fastapi import FastAPI

from dev.fakes import entitlement, identity, payment, ride, tiles
from dev.game_positions import router as game_position_router
from dev.router import router as panel_router
from roamlark.adapters.container import Adapters
from roamlark.app import create_app
from roamlark.settings import Settings

DEV_ROUTERS = [
    panel_router,
    game_position_router,
    identity.router,
    tiles.router,
    ride.router,
    payment.router,
    entitlement.router,
]


def create_dev_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = create_app(settings, adapters)
    for router in DEV_ROUTERS:
        app.include_router(router, include_in_schema=False)
    return app
