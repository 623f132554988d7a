from pydantic_settings import BaseSettings


class ConciergeSettings(BaseSettings):
    ai_base_url: str | None = None
