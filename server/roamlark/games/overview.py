"""The Games tab's resumable rooms and record."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.games.dominoes.rules import DominoState, list_sides
from roamlark.games.models import GameRecord, GameRoom, GameSeat, RoomStatus
from roamlark.games.options import GameOptions
from roamlark.games.schemas import GameRecordRead, GameRoomSummary, GamesOverview, MatchProgressRead
from roamlark.games.store import ROOMS_WITH_NAMES_QUERY

MAX_LISTED_ROOM_COUNT = 20


async def get_overview(db: AsyncSession, *, user_id: UUID) -> GamesOverview:
    rooms = await db.scalars(
        ROOMS_WITH_NAMES_QUERY.where(
            GameRoom.seats.any(GameSeat.user_id == user_id), GameRoom.status != RoomStatus.FINISHED
        )
        .order_by(GameRoom.updated_at.desc())
        .limit(MAX_LISTED_ROOM_COUNT)
    )
    records = await db.scalars(select(GameRecord).where(GameRecord.user_id == user_id))
    return GamesOverview(
        rooms=[_build_summary(room, user_id) for room in rooms.unique()],
        records=[GameRecordRead.model_validate(record) for record in records],
    )


def _build_summary(room: GameRoom, user_id: UUID) -> GameRoomSummary:
    other_seats = [seat for seat in room.seats if seat.user_id != user_id]
    return GameRoomSummary(
        id=room.id,
        code=room.code,
        game=room.game,
        options=GameOptions.model_validate(room.options),
        other_player_names=[seat.user.display_name for seat in other_seats if seat.user],
        solo_bot_level=other_seats[0].bot_level if room.is_solo else None,
        progress=_build_progress(room, user_id) if room.status is RoomStatus.PLAYING else None,
        updated_at=room.updated_at,
    )


def _build_progress(room: GameRoom, user_id: UUID) -> MatchProgressRead:
    state = room.parse_state()
    own_index = next(seat.index for seat in room.seats if seat.user_id == user_id)
    return MatchProgressRead(
        is_own_turn=state.current_seat == own_index,
        own_tile_count=len(state.hands[own_index]),
        scores=_list_side_scores(state, own_index) if isinstance(state, DominoState) else [],
    )


def _list_side_scores(state: DominoState, own_index: int) -> list[int]:
    sides = list_sides(state.options, len(state.hands))
    sides.sort(key=lambda side: own_index not in side)
    return [state.scores[side[0]] for side in sides]
