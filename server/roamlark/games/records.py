from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.games.models import GameRecord
from roamlark.games.options import Game


async def record_result(db: AsyncSession, *, user_id: UUID, game: Game, has_won: bool) -> None:
    won_count = int(has_won)
    first_record = insert(GameRecord).values(
        user_id=user_id,
        game=game,
        played_count=1,
        won_count=won_count,
        current_streak=won_count,
        best_streak=won_count,
    )
    streak = GameRecord.current_streak + 1 if has_won else 0
    await db.execute(
        first_record.on_conflict_do_update(
            index_elements=[GameRecord.user_id, GameRecord.game],
            set_={
                GameRecord.played_count: GameRecord.played_count + 1,
                GameRecord.won_count: GameRecord.won_count + won_count,
                GameRecord.current_streak: streak,
                GameRecord.best_streak: func.greatest(GameRecord.best_streak, streak),
            },
        )
    )
