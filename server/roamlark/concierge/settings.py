from typing import Annotated, Literal, Self

from pydantic import Field, PositiveFloat, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings

from roamlark.consents.recipients import MAX_RECIPIENT_LENGTH, SPEECH_RECIPIENTS

BUILT_IN_RECIPIENT = "Roamlark Assistant"


class ConciergeSettings(BaseSettings):
    ai_base_url: str | None = None
    """The address before `/chat/completions`. Without it, the built-in provider answers."""
    ai_api_key: SecretStr | None = None
    ai_model: str = ""
    ai_recipient: Annotated[str, Field(max_length=MAX_RECIPIENT_LENGTH)] = ""
    """The operator of `ai_base_url`, as the consent sheet names it."""
    ai_max_tokens: PositiveInt = 1024
    ai_max_tokens_field: Literal["max_tokens", "max_completion_tokens"] = "max_tokens"
    chat_turn_timeout_seconds: Annotated[PositiveFloat, Field(le=12)] = 12

    @model_validator(mode="after")
    def require_ai_model_and_recipient(self) -> Self:
        if self.ai_base_url and not (self.ai_model and self.ai_recipient):
            raise ValueError("AI_MODEL and AI_RECIPIENT are required when AI_BASE_URL is set")
        # A shared name would let consent to one recipient cover another.
        if self.ai_recipient in (reserved_names := (BUILT_IN_RECIPIENT, *SPEECH_RECIPIENTS)):
            raise ValueError(f"AI_RECIPIENT must differ from {', '.join(reserved_names)}")
        return self
