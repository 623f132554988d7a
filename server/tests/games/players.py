"""A signed-in user who speaks the room protocol."""

import asyncio
import json
from uuid import uuid4

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 30


class Player:
    def __init__(self, user, token, client, socket_url):
        self.user = user
        self.token = token
        self.client = client
        self.socket_url = socket_url
        self.socket = None
        self.snapshot = None
        self.received_frames = []

    async def create_room(self, game="dominoes", **body):
        body = {"id": str(uuid4()), "game": game, **body}
        response = await self.client.post("/v1/games/rooms", json=body)
        self.snapshot = response.raise_for_status().json()
        return self.snapshot

    async def join_room(self, code):
        response = await self.client.post("/v1/games/rooms/join", json={"code": code})
        self.snapshot = response.json()
        return response

    async def get_overview(self):
        return (await self.client.get("/v1/games")).json()

    async def open_socket(self):
        path = f"/v1/games/rooms/{self.snapshot['roomId']}/socket"
        self.socket = await connect(self.socket_url + path, max_queue=None)
        await self.socket.send(json.dumps({"type": "authenticate", "token": self.token}))

    async def connect(self):
        await self.open_socket()
        return await self.wait_for_snapshot(lambda _: True)

    async def receive_message(self):
        frame = await asyncio.wait_for(self.socket.recv(), RECEIVE_TIMEOUT_SECONDS)
        self.received_frames.append(frame)
        message = json.loads(frame)
        if message["type"] == "snapshot" and message["version"] >= self.snapshot["version"]:
            self.snapshot = message
        return message

    async def wait_for_snapshot(self, predicate):
        """Return the next snapshot from the server that satisfies `predicate`."""
        while True:
            message = await self.receive_message()
            if message["type"] == "snapshot" and predicate(message):
                return message

    async def send_frame(self, frame):
        """Return the reply to `frame`."""
        await self.socket.send(frame)
        while True:
            message = await self.receive_message()
            if message["type"] != "snapshot":
                return message

    async def send_message(self, message_type, **fields):
        return await self.send_frame(json.dumps({"type": message_type, **fields}))

    async def send_command(self, message_type, **fields):
        return await self.send_message(message_type, **{"actionId": str(uuid4()), **fields})

    async def configure_room(self, change_type, **fields):
        return await self.send_command("configure_room", change={"type": change_type, **fields})

    async def fetch_snapshot(self):
        version = (await self.send_message("ping"))["version"]
        await self.socket.send(json.dumps({"type": "request_snapshot"}))
        await self.wait_for_snapshot(lambda snapshot: snapshot["version"] >= version)
        return self.snapshot

    def build_move(self):
        """Return the fields of a legal `action` message for the last snapshot received."""
        view = self.snapshot["view"]
        if self.snapshot["game"] == "dominoes":
            action = {"type": "play_domino", **view["legalMoves"][0]}
        else:
            action = {"type": "draw_tile" if view["poolCount"] else "pass_turn"}
        return {"actionId": str(uuid4()), "turnIndex": self.snapshot["turnIndex"], "action": action}

    async def play_turn(self):
        await self.fetch_snapshot()
        return await self.send_message("action", **self.build_move())

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.socket.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.socket.close_code


async def sort_by_turn(players):
    """Return `players`, which are in seat order, starting with the one who is to move."""
    snapshots = [await player.fetch_snapshot() for player in players]
    current_seat = snapshots[0]["view"]["currentSeat"]
    return players[current_seat:] + players[:current_seat]
