import asyncio

from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.ai import AiProvider, AiProviderError, Completion, Conversation
from roamlark.concierge.providers.factory import create_ai_provider
from roamlark.settings import Settings

AI_CONTROL = Control("ai", "AI provider", ("normal", "slow", "failing"))
CONTROLS = [AI_CONTROL]
SLOW_DELAY_SECONDS = 4


class ControlledAiProvider:
    """The configured provider, with a delay or a failure on request."""

    def __init__(self, provider: AiProvider, store: DevStore) -> None:
        self.recipient = provider.recipient
        self._provider = provider
        self._store = store

    async def complete(self, conversation: Conversation) -> Completion:
        mode = AI_CONTROL.get_value(self._store)
        if mode == "failing":
            raise AiProviderError("control ai is set to failing")
        if mode == "slow" and not conversation.rounds:
            await asyncio.sleep(SLOW_DELAY_SECONDS)
        return await self._provider.complete(conversation)


def create_controlled_ai_provider(settings: Settings, store: DevStore) -> AiProvider:
    return ControlledAiProvider(create_ai_provider(settings), store)
