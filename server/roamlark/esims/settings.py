from pydantic_settings import BaseSettings


class EsimSettings(BaseSettings):
    pass
