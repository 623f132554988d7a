import asyncio
import re
from uuid import uuid4

from roamlark.games import service

SOLO_OPPONENTS = {"count": 2, "level": "hard"}


async def test_room_code_has_six_unambiguous_characters(host):
    room = await host.create_room()

    assert re.fullmatch("[A-HJKMNP-Z2-9]{6}", room["code"])


async def test_code_in_use_is_not_given_to_another_room(host, monkeypatch):
    codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr(service, "generate_short_code", lambda _length: next(codes))

    rooms = [await host.create_room(), await host.create_room()]

    assert [room["code"] for room in rooms] == ["AAAAAA", "BBBBBB"]


async def test_repeated_creation_returns_the_same_room(host):
    room_id = str(uuid4())

    assert await host.create_room(id=room_id) == await host.create_room(id=room_id)


async def test_creation_with_the_id_of_another_users_room_is_not_found(host, guest):
    room = await host.create_room()

    body = {"id": room["roomId"], "game": "tiles"}
    response = await guest.client.post("/v1/games/rooms", json=body)

    assert response.status_code == 404


async def test_solo_game_starts_at_once_with_hints(host):
    room = await host.create_room("tiles", soloOpponents=SOLO_OPPONENTS)

    assert (room["status"], room["code"], room["options"]["hasHints"]) == ("playing", None, True)
    assert [seat["botLevel"] for seat in room["seats"] if not seat["name"]] == ["hard", "hard"]


async def test_partners_in_draw_are_rejected(host):
    body = {"id": str(uuid4()), "game": "dominoes", "options": {"hasPartners": True}}

    assert (await host.client.post("/v1/games/rooms", json=body)).status_code == 422


async def test_code_is_accepted_in_lower_case_with_spaces(host, guest):
    room = await host.create_room()

    response = await guest.join_room(" ".join(room["code"].lower()))

    assert [seat["name"] for seat in response.json()["seats"]] == ["Maya", "Jonas"]


async def test_unknown_code_is_not_found(guest):
    assert (await guest.join_room("AAAAAA")).json()["code"] == "room_not_found"


async def test_concurrent_joins_fill_only_the_free_seats(host, create_player):
    room = await host.create_room()
    players = [await create_player() for _ in range(5)]

    responses = await asyncio.gather(*(player.join_room(room["code"]) for player in players))

    error_codes = [response.json()["code"] for response in responses if response.is_error]
    assert error_codes == ["room_full", "room_full"]


async def test_started_room_admits_no_new_player(host, start_match, create_player):
    await start_match()

    response = await (await create_player()).join_room(host.snapshot["code"])

    assert response.json()["code"] == "room_started"


async def test_member_who_joins_again_gets_their_own_seat(host, guest, start_match):
    await start_match()

    assert (await guest.join_room(host.snapshot["code"])).json()["ownSeatIndex"] == 1


async def test_join_is_refused_after_ten_failures(host, guest):
    room = await host.create_room()
    for _ in range(10):
        assert (await guest.join_room("I")).status_code == 404

    assert (await guest.join_room(room["code"])).status_code == 429


async def test_overview_lists_a_resumable_room(host, start_match, update_state):
    await start_match()
    await update_state(current_seat=0)

    [room] = (await host.get_overview())["rooms"]

    assert (room["otherPlayerNames"], room["progress"]["isOwnTurn"]) == (["Jonas"], True)


async def test_overview_lists_the_own_score_first(guest, start_match, update_state):
    await start_match()
    await update_state(scores=[12, 30])

    [room] = (await guest.get_overview())["rooms"]

    assert room["progress"]["scores"] == [30, 12]


async def test_overview_omits_other_users_rooms(host, guest):
    await host.create_room()

    assert (await guest.get_overview())["rooms"] == []


async def test_record_counts_matches_and_streaks(host, guest, start_match, finish_dominoes_match):
    await start_match()
    for winner in (host, host, guest, host):
        await finish_dominoes_match(winner)
        await host.send_command("request_rematch")
        await guest.send_command("request_rematch")

    assert (await host.get_overview())["records"] == [
        {"game": "dominoes", "playedCount": 4, "wonCount": 3, "currentStreak": 1, "bestStreak": 2}
    ]


async def test_record_omits_a_rematch_that_the_user_did_not_accept(
    host, guest, start_match, finish_dominoes_match
):
    await start_match()
    await finish_dominoes_match(guest)
    await host.send_command("request_rematch")
    await host.send_command("start_game")

    await finish_dominoes_match(host)

    [record] = (await guest.get_overview())["records"]
    assert (record["playedCount"], record["currentStreak"]) == (1, 1)


async def test_leaving_a_match_is_a_loss(host, start_match):
    await start_match()

    await host.send_command("leave_room")

    [record] = (await host.get_overview())["records"]
    assert (record["playedCount"], record["wonCount"]) == (1, 0)


async def test_leaving_a_lobby_is_not_recorded(host, open_lobby):
    await open_lobby()

    await host.send_command("leave_room")

    assert (await host.get_overview())["records"] == []
