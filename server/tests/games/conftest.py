from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import delete

from roamlark.games.deadlines import advance_room
from roamlark.games.models import GameRoom
from roamlark.games.store import open_room_transaction
from tests.fixtures.api import build_client
from tests.games.players import Player

PING_INTERVAL_SECONDS = 10


@pytest.fixture
async def create_player(app, socket_url, create_user, create_token):
    players = []

    async def create(name="Maya"):
        user = await create_user(display_name=name)
        token = await create_token(user)
        players.append(Player(user, token, build_client(app, token), socket_url))
        return players[-1]

    yield create
    # The shared clean-up deletes seats first, which can deadlock with a closing connection.
    async with app.state.runtime.open_transaction() as db:
        await db.execute(delete(GameRoom))
    for player in players:
        if player.socket:
            await player.socket.close()


@pytest.fixture
async def host(create_player):
    return await create_player("Maya")


@pytest.fixture
async def guest(create_player):
    return await create_player("Jonas")


@pytest.fixture
def open_lobby(host, guest):
    """Seat and connect `host` and `guest` in a new room."""

    async def open_room(game="dominoes", **options):
        room = await host.create_room(game, options=options)
        await guest.join_room(room["code"])
        await host.connect()
        await guest.connect()

    return open_room


@pytest.fixture
def start_match(host, open_lobby):
    async def start(game="dominoes", **options):
        await open_lobby(game, **options)
        await host.send_command("start_game")

    return start


@pytest.fixture
def update_state(runtime, host):
    """Overwrite fields of the match state in the room of `host`."""

    async def update(**fields):
        async with open_room_transaction(runtime, UUID(host.snapshot["roomId"])) as transaction:
            transaction.room.state = transaction.room.state | fields
            transaction.publish_change()

    return update


@pytest.fixture
def finish_dominoes_match(update_state):
    async def finish(winner):
        seat = winner.snapshot["ownSeatIndex"]
        await update_state(
            hands=[["6-6"], ["5-5"]], scores=[49, 49], current_seat=seat, required_lead=None
        )
        await winner.play_turn()

    return finish


@pytest.fixture
def advance_time(runtime, clock, host):
    """Advance the clock and apply the deadlines of the room of `host`, while `players` ping."""

    async def advance(seconds, *players):
        for elapsed_seconds in range(0, seconds, PING_INTERVAL_SECONDS):
            step_seconds = min(PING_INTERVAL_SECONDS, seconds - elapsed_seconds)
            clock.advance_time(timedelta(seconds=step_seconds))
            for player in players:
                await player.send_message("ping")
            await advance_room(runtime, UUID(host.snapshot["roomId"]))

    return advance
