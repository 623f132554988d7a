from pydantic_settings import BaseSettings


class GameSettings(BaseSettings):
    pass
