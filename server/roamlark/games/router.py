from uuid import UUID

from fastapi import APIRouter, WebSocket

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.auth.sockets import serve_authenticated_socket
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.games import overview, service
from roamlark.games.poller import manage_deadline_poller
from roamlark.games.presence import RoomConnection
from roamlark.games.room_socket import RoomSocket
from roamlark.games.schemas import GameRoomCreate, GameRoomJoin, GamesOverview, RoomSnapshot

router = APIRouter(tags=["games"], lifespan=manage_deadline_poller)


@router.get("/games")
async def get_games_overview(user: AuthenticatedUser, db: Database) -> GamesOverview:
    return await overview.get_overview(db, user_id=user.id)


@router.post("/games/rooms", status_code=201)
async def create_game_room(
    body: GameRoomCreate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> RoomSnapshot:
    return await service.create_room(db, runtime, user_id=user.id, body=body)


@router.post("/games/rooms/join")
async def join_game_room(
    body: GameRoomJoin, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> RoomSnapshot:
    return await service.join_room(db, runtime, user_id=user.id, code=body.code)


@router.websocket("/games/rooms/{room_id}/socket")
async def serve_game_room(websocket: WebSocket, room_id: UUID, runtime: AppRuntime) -> None:
    await serve_authenticated_socket(
        websocket,
        runtime,
        lambda user: RoomSocket(websocket, runtime, RoomConnection(room_id, user.id)).serve(),
    )
