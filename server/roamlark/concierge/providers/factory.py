from roamlark.adapters.ai import AiProvider
from roamlark.concierge.providers.chat_completions import ChatCompletionsProvider
from roamlark.concierge.providers.rule_based.provider import RuleBasedProvider
from roamlark.settings import Settings


def create_ai_provider(settings: Settings) -> AiProvider:
    return ChatCompletionsProvider(settings) if settings.ai_base_url else RuleBasedProvider()
