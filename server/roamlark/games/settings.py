from pydantic import NonNegativeFloat, PositiveFloat
from pydantic_settings import BaseSettings


class GameSettings(BaseSettings):
    game_bot_delay_seconds: NonNegativeFloat = 1
    game_round_pause_seconds: PositiveFloat = 8
    game_poll_interval_seconds: PositiveFloat = 0.25
