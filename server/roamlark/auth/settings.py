from typing import Literal, Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings


class AuthSettings(BaseSettings):
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = ""

    @model_validator(mode="after")
    def require_smtp_sender(self) -> Self:
        if self.smtp_host and "@" not in self.smtp_sender:
            raise ValueError("SMTP_SENDER must be an e-mail address when SMTP_HOST is set")
        return self
