from roamlark.adapters.ai import AiProvider
from roamlark.settings import Settings


class RuleBasedProvider:
    recipient = "Roamlark Assistant"


def create_ai_provider(settings: Settings) -> AiProvider:
    return RuleBasedProvider()
