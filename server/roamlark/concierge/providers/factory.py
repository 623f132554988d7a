from roamlark.adapters.ai import AiProvider, Completion, Conversation
from roamlark.concierge.providers.chat_completions import ChatCompletionsProvider
from roamlark.concierge.settings import BUILT_IN_RECIPIENT
from roamlark.settings import Settings


class RuleBasedProvider:
    recipient = BUILT_IN_RECIPIENT

    async def complete(self, conversation: Conversation) -> Completion:
        return Completion(text="Which city?", suggestions=["Lisbon", "Paris"])


def create_ai_provider(settings: Settings) -> AiProvider:
    return ChatCompletionsProvider(settings) if settings.ai_base_url else RuleBasedProvider()
