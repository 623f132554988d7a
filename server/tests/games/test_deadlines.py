import asyncio
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import func, select, text, update

from roamlark.games.deadlines import advance_room
from roamlark.games.erasure import erase_user_data
from roamlark.games.models import GameRoom
from tests.games.players import sort_by_turn

SOLO_OPPONENTS = {"count": 1, "level": "easy"}


@pytest.fixture
async def players(host, guest, start_match):
    """The players of a Quick Tile Rummy match, starting with the one who is to move."""
    await start_match("tiles")
    return await sort_by_turn([host, guest])


async def fetch_seat(observer, player):
    return (await observer.fetch_snapshot())["seats"][player.snapshot["ownSeatIndex"]]


async def fetch_history(player):
    return (await player.fetch_snapshot())["view"]["history"]


@pytest.mark.parametrize(
    ("game", "mode", "timeout_seconds", "expected_kind"),
    [
        ("dominoes", "quick", 30, "play"),
        ("tiles", "quick", 60, "draw"),
        ("tiles", "classic", 90, "draw"),
    ],
)
async def test_turn_times_out(
    host, guest, start_match, advance_time, game, mode, timeout_seconds, expected_kind
):
    await start_match(game, mode=mode)

    await advance_time(timeout_seconds - 1, host, guest)
    assert await fetch_history(host) == []

    await advance_time(1, host, guest)
    assert (await fetch_history(host))[0]["kind"] == expected_kind


async def test_two_timeouts_hand_the_seat_over_until_it_is_reclaimed(players, advance_time):
    mover, observer = players
    await advance_time(60, *players)
    await observer.play_turn()
    await advance_time(60, *players)
    assert (await fetch_seat(observer, mover))["replacementReason"] == "idle"

    await mover.send_command("reclaim_seat")

    assert (await fetch_seat(observer, mover))["replacementReason"] is None


async def test_move_between_two_timeouts_keeps_the_seat(players, advance_time):
    mover, observer = players
    await advance_time(60, *players)
    for player in (observer, mover, observer):
        await player.play_turn()

    await advance_time(60, *players)

    assert (await fetch_seat(observer, mover))["replacementReason"] is None


async def test_reclaiming_a_seat_that_was_not_replaced_gains_no_time(players, advance_time):
    await advance_time(50, *players)

    await players[0].send_command("reclaim_seat")

    assert (await players[0].fetch_snapshot())["turnRemainingMs"] == 10_000


async def test_closed_connection_starts_the_countdown(players):
    mover, observer = players
    seat_index = observer.snapshot["ownSeatIndex"]

    await observer.socket.close()

    snapshot = await mover.wait_for_snapshot(
        lambda room: not room["seats"][seat_index]["isConnected"]
    )
    assert snapshot["seats"][seat_index]["replacementRemainingMs"] == 60_000


async def test_silent_player_is_replaced_after_60_seconds(players, advance_time):
    mover, observer = players

    await advance_time(59, mover)
    assert (await fetch_seat(mover, observer))["replacementReason"] is None

    await advance_time(1, mover)
    assert (await fetch_seat(mover, observer))["replacementReason"] == "away"


async def test_reconnecting_reclaims_the_seat_and_keeps_the_bot_move(players, advance_time):
    mover, observer = players
    await advance_time(61, mover)

    await observer.connect()

    assert (await fetch_seat(mover, observer))["replacementReason"] is None
    assert len(await fetch_history(observer)) == 2


async def test_bot_move_is_discarded_if_the_player_returns_meanwhile(
    players, advance_time, runtime, monkeypatch
):
    mover, observer = players
    await advance_time(60, mover)
    # The poller can compute the same turn concurrently, and a socket allows one reader.
    socket_lock = asyncio.Lock()

    async def run_after_return(function, *arguments):
        async with socket_lock:
            await observer.send_message("ping")
        return function(*arguments)

    monkeypatch.setattr(runtime.bot_pool, "run", run_after_return)
    await advance_time(1, mover)

    assert len(await fetch_history(mover)) == 1


async def test_no_deadline_fires_while_nobody_is_present(players, advance_time):
    mover, observer = players
    await advance_time(120)

    snapshot = await mover.connect()

    assert (snapshot["view"]["history"], snapshot["turnRemainingMs"]) == ([], 60_000)
    assert (await fetch_seat(mover, observer))["replacementRemainingMs"] == 60_000


async def test_next_round_is_dealt_after_8_seconds(
    host, guest, start_match, update_state, advance_time
):
    await start_match()
    await update_state(hands=[["6-6"], ["1-0"]], current_seat=0, required_lead=None)
    await host.play_turn()

    await advance_time(7, host, guest)
    assert (await host.fetch_snapshot())["view"]["revealed"]["hands"] == [[], ["1-0"]]

    await advance_time(1, host, guest)
    assert (await host.fetch_snapshot())["view"]["roundNumber"] == 2


async def test_solo_player_skips_the_round_pause(host, update_state):
    await host.create_room(soloOpponents=SOLO_OPPONENTS)
    await host.connect()
    await update_state(hands=[["6-6"], ["1-0"]], current_seat=0, required_lead=None)
    await host.play_turn()

    await host.send_command("skip_round_pause")

    assert (await host.fetch_snapshot())["view"]["roundNumber"] == 2


async def test_skipping_a_pause_that_has_ended_keeps_the_deal(host):
    expected_view = (await host.create_room(soloOpponents=SOLO_OPPONENTS))["view"]
    await host.connect()

    await host.send_command("skip_round_pause")

    assert (await host.fetch_snapshot())["view"] == expected_view


async def test_round_pause_cannot_be_skipped_with_friends(host, start_match):
    await start_match()

    assert (await host.send_command("skip_round_pause"))["code"] == "illegal_action"


async def test_solo_turn_has_no_timeout(host, advance_time):
    await host.create_room("tiles", options={"mode": "classic"}, soloOpponents=SOLO_OPPONENTS)
    await host.connect()

    await advance_time(120, host)

    assert all(event["seat"] == 1 for event in await fetch_history(host))


async def test_computer_plays_for_a_player_who_left(players, clock):
    mover, observer = players
    await mover.send_command("leave_room")

    clock.advance_time(timedelta(seconds=1))

    snapshot = await observer.wait_for_snapshot(lambda snapshot: snapshot["events"])
    assert snapshot["seats"][snapshot["events"][0]["seat"]]["name"] is None


async def test_poller_takes_over_an_expired_lease(players, db, clock):
    mover, observer = players
    await mover.send_command("leave_room")
    await db.execute(update(GameRoom).values(lease_expires_at=clock.now() + timedelta(seconds=10)))
    await db.commit()

    clock.advance_time(timedelta(seconds=10))

    assert await observer.wait_for_snapshot(lambda snapshot: snapshot["events"])


async def test_poller_continues_after_losing_its_database_connections(players, db, clock):
    mover, observer = players
    await mover.send_command("leave_room")
    await mover.wait_for_close_code()
    await observer.fetch_snapshot()
    await db.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND state = 'idle'"
        )
    )

    clock.advance_time(timedelta(seconds=1))

    assert await observer.wait_for_snapshot(lambda snapshot: snapshot["events"])


@pytest.mark.parametrize(
    ("body", "lifetime"),
    [({}, timedelta(minutes=30)), ({"soloOpponents": SOLO_OPPONENTS}, timedelta(days=7))],
)
async def test_unattended_room_expires(host, runtime, clock, body, lifetime):
    room_id = UUID((await host.create_room(**body))["roomId"])

    clock.advance_time(lifetime - timedelta(seconds=1))
    await advance_room(runtime, room_id)
    assert len((await host.get_overview())["rooms"]) == 1

    clock.advance_time(timedelta(seconds=1))
    await advance_room(runtime, room_id)
    assert (await host.get_overview())["rooms"] == []


async def test_expiry_closes_a_silent_connection(host, runtime, clock):
    room_id = UUID((await host.create_room())["roomId"])
    await host.connect()

    clock.advance_time(timedelta(minutes=30))
    await advance_room(runtime, room_id)

    assert await host.wait_for_close_code() == 4404


async def test_erased_users_seat_passes_to_the_computer(host, guest, start_match, db, runtime):
    await start_match()

    await erase_user_data(db, runtime, user_id=host.user.id)
    await db.commit()

    snapshot = await guest.wait_for_snapshot(lambda snapshot: snapshot["seats"][1]["isHost"])
    assert (snapshot["status"], snapshot["seats"][0]["name"]) == ("playing", None)


async def test_erased_users_solo_game_is_deleted(host, db, runtime):
    await host.create_room(soloOpponents=SOLO_OPPONENTS)

    await erase_user_data(db, runtime, user_id=host.user.id)
    await db.commit()

    assert await db.scalar(select(func.count(GameRoom.id))) == 0
