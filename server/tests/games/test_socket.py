import json
import re
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest

from dev.loopback import serve_on_loopback
from tests.games.players import sort_by_turn

TILE_ID_PATTERN = re.compile(r'"(\d-\d|[a-z]+-\d+(?:-\d)?)"')


async def test_non_member_cannot_connect(host, guest):
    guest.snapshot = await host.create_room()

    await guest.open_socket()

    assert await guest.wait_for_close_code() == 4404


async def test_newer_connection_closes_the_older_one(host):
    await host.create_room()
    await host.connect()
    older_socket = host.socket

    await host.connect()
    await older_socket.wait_closed()

    assert older_socket.close_code == 4409
    assert (await host.fetch_snapshot())["seats"][0]["isConnected"]


async def test_move_reaches_a_player_on_another_process(host, guest, start_app, start_match):
    async with serve_on_loopback(await start_app()) as address:
        guest.socket_url = f"ws://{address}"
        await start_match()
        mover, observer = await sort_by_turn([host, guest])
        move = mover.build_move()

        await mover.send_message("action", **move)

        snapshot = await observer.wait_for_snapshot(lambda snapshot: snapshot["events"])
        assert snapshot["events"][0]["playedTiles"] == [move["action"]["tile"]]


async def test_match_survives_the_end_of_its_process(
    host, guest, start_app, start_match, socket_url
):
    async with serve_on_loopback(await start_app()) as address:
        host.socket_url = guest.socket_url = f"ws://{address}"
        await start_match()
        mover, _ = await sort_by_turn([host, guest])
        await mover.play_turn()
        expected_view = (await mover.fetch_snapshot())["view"]

    mover.socket_url = socket_url

    assert (await mover.connect())["view"] == expected_view


async def test_repeated_action_gets_its_original_ack(host, guest, start_match):
    await start_match()
    mover, _ = await sort_by_turn([host, guest])
    move = mover.build_move()
    original_ack = await mover.send_message("action", **move)
    await mover.connect()

    assert await mover.send_message("action", **move) == original_ack
    assert len((await mover.fetch_snapshot())["view"]["line"]) == 1


async def test_presence_change_does_not_invalidate_a_move(host, guest, start_match):
    await start_match()
    mover, observer = await sort_by_turn([host, guest])
    move = mover.build_move()

    await observer.connect()

    assert (await mover.send_message("action", **move))["type"] == "ack"


@pytest.mark.parametrize(
    ("player_index", "overrides", "expected_code"),
    [
        (0, {"turnIndex": 0}, "stale_turn"),
        (1, {}, "not_your_turn"),
        (0, {"action": {"type": "draw_tile"}}, "illegal_action"),
        (0, {"action": {"type": "play_domino", "tile": "7-7", "end": "lead"}}, "illegal_action"),
        (0, {"action": {"type": "resign"}}, "invalid_message"),
    ],
)
async def test_rejected_action_changes_nothing(
    host, guest, start_match, player_index, overrides, expected_code
):
    await start_match()
    players = await sort_by_turn([host, guest])
    sender = players[player_index]
    expected_snapshot = sender.snapshot

    reply = await sender.send_message("action", **players[0].build_move() | overrides)

    assert (reply["code"], reply["version"]) == (expected_code, expected_snapshot["version"])
    assert await sender.fetch_snapshot() == expected_snapshot


@pytest.mark.parametrize(
    "frame",
    ["", "{", "[]", b"\x00", '{"type": "action"}', '{"type": "ping"}' + " " * 9000],
    ids=["empty", "truncated", "array", "binary", "incomplete", "oversized"],
)
async def test_malformed_message_gets_an_error_and_keeps_the_connection(host, frame):
    await host.create_room()
    await host.connect()

    assert (await host.send_frame(frame))["code"] == "invalid_message"
    assert (await host.send_message("ping"))["type"] == "pong"


async def test_draft_check_orders_each_set_and_plays_nothing(host, start_match, update_state):
    await start_match("tiles")
    rack = ["red-3-1", "red-1-1", "red-2-1"]
    await update_state(hands=[rack, ["blue-1-1"]], current_seat=0)

    reply = await host.send_message("check_draft", requestId=str(uuid4()), sets=[rack])

    assert (reply["sets"][0]["tiles"], reply["canSubmit"]) == (sorted(rack), True)
    assert (await host.fetch_snapshot())["view"]["table"] == []


async def test_draft_check_uses_a_change_whose_publication_was_lost(
    host, start_match, update_state, runtime, monkeypatch
):
    await start_match("tiles")
    monkeypatch.setattr(runtime.bus, "publish", AsyncMock())
    rack = ["red-11-1", "blue-11-1", "green-11-1"]
    await update_state(hands=[rack, ["blue-1-1"]], current_seat=0)

    reply = await host.send_message("check_draft", requestId=str(uuid4()), sets=[rack])

    assert reply["canSubmit"]


async def test_hint_is_a_legal_move(host, guest, start_match):
    await start_match("tiles", hasHints=True)
    mover, _ = await sort_by_turn([host, guest])

    hint = await mover.send_message("request_hint", requestId=str(uuid4()))

    move = mover.build_move() | {"action": hint["action"]}
    assert (await mover.send_message("action", **move))["type"] == "ack"


async def test_hints_are_off_by_default_in_a_room(host, guest, start_match):
    await start_match()
    mover, _ = await sort_by_turn([host, guest])

    reply = await mover.send_message("request_hint", requestId=str(uuid4()))

    assert reply["code"] == "illegal_action"


@pytest.mark.parametrize("game", ["dominoes", "tiles"])
async def test_no_message_names_a_hidden_tile_before_the_round_ends(host, guest, start_match, game):
    await start_match(game)
    while (seat := (await host.fetch_snapshot())["view"]["currentSeat"]) is not None:
        await [host, guest][seat].play_turn()

    for frame in host.received_frames:
        view = json.loads(frame).get("view") or {"hand": [], "history": [], "revealed": None}
        played_tiles = [tile for event in view["history"] for tile in event["playedTiles"]]
        if not view["revealed"]:
            assert set(TILE_ID_PATTERN.findall(frame)) == {*view["hand"], *played_tiles}
