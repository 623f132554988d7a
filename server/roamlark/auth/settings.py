from typing import Literal, Self

from pydantic import PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings


class AuthSettings(BaseSettings):
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str = ""

    sms_gateway_url: str | None = None
    sms_api_key: SecretStr = SecretStr("")
    sms_daily_limit: PositiveInt = 2_000

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr = SecretStr("")
    google_client_id: str | None = None

    @model_validator(mode="after")
    def require_dependent_settings(self) -> Self:
        if self.smtp_host and "@" not in self.smtp_sender:
            raise ValueError("SMTP_SENDER must be an e-mail address when SMTP_HOST is set")
        if self.sms_gateway_url and not self.sms_api_key:
            raise ValueError("SMS_GATEWAY_URL requires SMS_API_KEY")
        if self.apple_client_id and not all(
            [self.apple_team_id, self.apple_key_id, self.apple_private_key]
        ):
            raise ValueError(
                "APPLE_CLIENT_ID requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY"
            )
        return self
