from pydantic_settings import BaseSettings


class RideSettings(BaseSettings):
    pass
