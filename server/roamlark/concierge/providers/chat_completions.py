"""A provider for any server that implements Chat Completions with tool calls."""

import asyncio
from contextlib import suppress
from dataclasses import asdict
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from typing import Any

import httpx

from roamlark.adapters.ai import AiProviderError, Completion, Conversation
from roamlark.concierge.providers.chat_messages import build_messages, parse_completion
from roamlark.core.http import open_http_client
from roamlark.settings import Settings

MAX_RETRY_COUNT = 2
DEFAULT_RETRY_SECONDS = 1.0
MAX_RETRY_SECONDS = 4.0


class ChatCompletionsProvider:
    def __init__(self, settings: Settings) -> None:
        self.recipient = settings.ai_recipient
        self._settings = settings

    async def complete(self, conversation: Conversation) -> Completion:
        try:
            async with self._create_client() as client:
                response = await _post_with_retries(client, self._build_body(conversation))
        except httpx.HTTPError as error:
            raise AiProviderError(f"request failed with {type(error).__name__}") from None
        if not response.is_success:
            raise AiProviderError(f"provider answered with status={response.status_code}")
        return parse_completion(response.content)

    def _create_client(self) -> httpx.AsyncClient:
        api_key = self._settings.ai_api_key
        return open_http_client(
            base_url=str(self._settings.ai_base_url),
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
            timeout=self._settings.chat_turn_timeout_seconds,
        )

    def _build_body(self, conversation: Conversation) -> dict[str, Any]:
        return {
            "model": self._settings.ai_model,
            "messages": build_messages(conversation),
            "tools": [
                {"type": "function", "function": asdict(tool)} for tool in conversation.tools
            ],
            self._settings.ai_max_tokens_field: self._settings.ai_max_tokens,
        }


async def _post_with_retries(client: httpx.AsyncClient, body: dict[str, Any]) -> httpx.Response:
    response = await client.post("chat/completions", json=body)
    for _ in range(MAX_RETRY_COUNT):
        # An exhausted quota is named in either `error.type` or `error.code`.
        if response.status_code != 429 or b"insufficient_quota" in response.content:
            break
        delay_seconds = parse_retry_seconds(response.headers, now=datetime.now(UTC))
        if delay_seconds > MAX_RETRY_SECONDS:
            break
        await asyncio.sleep(delay_seconds)
        response = await client.post("chat/completions", json=body)
    return response


def parse_retry_seconds(headers: httpx.Headers, *, now: datetime) -> float:
    with suppress(KeyError, ValueError):
        return float(headers["retry-after-ms"]) / 1000
    with suppress(KeyError, ValueError):
        return float(headers["retry-after"])
    with suppress(KeyError, TypeError, ValueError):
        return (parsedate_to_datetime(headers["retry-after"]) - now).total_seconds()
    return DEFAULT_RETRY_SECONDS
