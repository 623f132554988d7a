import pytest


def list_seat_values(snapshot, field):
    return [seat[field] for seat in snapshot["seats"]]


async def test_guest_sees_the_options_that_the_host_sets(host, guest, open_lobby):
    await open_lobby()

    await host.configure_room("set_options", options={"variant": "all_fives"})

    assert (await guest.fetch_snapshot())["options"]["variant"] == "all_fives"


async def test_host_sets_the_level_of_an_added_bot(host, open_lobby):
    await open_lobby()
    await host.configure_room("add_bot", level="easy")
    seat_id = (await host.fetch_snapshot())["seats"][2]["id"]

    await host.configure_room("set_bot_level", seatId=seat_id, level="hard")

    assert (await host.fetch_snapshot())["seats"][2]["botLevel"] == "hard"


async def test_fifth_seat_is_refused(host, open_lobby):
    await open_lobby()

    replies = [await host.configure_room("add_bot", level="easy") for _ in range(3)]

    assert [reply.get("code") for reply in replies] == [None, None, "room_full"]


async def test_host_orders_the_seats(host, guest, open_lobby):
    await open_lobby()

    await host.configure_room("move_seat", seatId=guest.snapshot["seats"][1]["id"], index=0)

    assert list_seat_values(await host.fetch_snapshot(), "name") == ["Jonas", "Maya"]


async def test_removed_player_is_disconnected(host, guest, open_lobby):
    await open_lobby()

    await host.configure_room("remove_seat", seatId=guest.snapshot["seats"][1]["id"])

    assert await guest.wait_for_close_code() == 4403


@pytest.mark.parametrize(
    ("message_type", "fields"),
    [("start_game", {}), ("configure_room", {"change": {"type": "add_bot", "level": "easy"}})],
)
async def test_guest_cannot_use_host_commands(guest, open_lobby, message_type, fields):
    await open_lobby()

    assert (await guest.send_command(message_type, **fields))["code"] == "not_host"


async def test_one_seat_cannot_start(host):
    await host.create_room()
    await host.connect()

    assert (await host.send_command("start_game"))["code"] == "illegal_action"


async def test_partners_need_four_seats(host, open_lobby):
    await open_lobby(variant="block", hasPartners=True)

    assert (await host.send_command("start_game"))["code"] == "illegal_action"


async def test_seats_are_fixed_during_a_match(host, start_match):
    await start_match()

    assert (await host.configure_room("add_bot", level="easy"))["code"] == "illegal_action"


async def test_guest_becomes_host_when_the_host_leaves(host, guest, open_lobby):
    await open_lobby()

    await host.send_command("leave_room")

    [seat] = (await guest.fetch_snapshot())["seats"]
    assert (seat["name"], seat["isHost"]) == ("Jonas", True)


async def test_guest_becomes_host_after_60_seconds(guest, open_lobby, advance_time):
    await open_lobby()

    await advance_time(60, guest)

    assert list_seat_values(await guest.fetch_snapshot(), "isHost") == [False, True]


async def test_first_rematch_request_reopens_the_lobby_with_the_tally(
    host, guest, start_match, finish_dominoes_match
):
    await start_match()
    await finish_dominoes_match(guest)

    await guest.send_command("request_rematch")

    snapshot = await host.fetch_snapshot()
    assert (snapshot["status"], list_seat_values(snapshot, "winCount")) == ("waiting", [0, 1])


async def test_rematch_starts_when_every_human_accepts(
    host, guest, start_match, finish_dominoes_match
):
    await start_match()
    await finish_dominoes_match(host)
    last_turn_index = (await host.fetch_snapshot())["turnIndex"]

    await guest.send_command("request_rematch")
    await host.send_command("request_rematch")

    snapshot = await host.fetch_snapshot()
    assert (snapshot["status"], snapshot["turnIndex"]) == ("playing", last_turn_index + 1)


async def test_host_starts_a_rematch_with_a_bot_in_the_other_seat(
    host, start_match, finish_dominoes_match
):
    await start_match()
    await finish_dominoes_match(host)
    await host.send_command("request_rematch")

    await host.send_command("start_game")

    assert list_seat_values(await host.fetch_snapshot(), "replacementReason") == [None, "idle"]
