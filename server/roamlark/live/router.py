from fastapi import APIRouter, WebSocket

from roamlark.auth.sockets import receive_frame, serve_authenticated_socket
from roamlark.core.concurrency import run_until_first_completes
from roamlark.core.dependencies import AppRuntime
from roamlark.core.live_updates import Topic, get_user_channel
from roamlark.users.models import User

router = APIRouter()


@router.websocket("/live")
async def stream_live_updates(websocket: WebSocket, runtime: AppRuntime) -> None:
    """Send the topics that the app must refetch."""

    async def forward_topics(user: User) -> None:
        async with runtime.bus.subscribe(get_user_channel(user.id)) as topics:
            # Any topic can have changed while the app was disconnected.
            await websocket.send_json({"type": "changed", "topics": list(Topic)})
            while True:
                await websocket.send_json({"type": "changed", "topics": [await topics.get()]})

    async def answer_pings() -> None:
        while True:
            await receive_frame(websocket)
            await websocket.send_json({"type": "pong"})

    await serve_authenticated_socket(
        websocket,
        runtime,
        lambda user: run_until_first_completes(forward_topics(user), answer_pings()),
    )
