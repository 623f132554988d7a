from dev.controls import Control
from dev.store import DevStore
from roamlark.adapters.ai import AiProvider
from roamlark.concierge.providers.factory import create_ai_provider
from roamlark.settings import Settings

CONTROLS: list[Control] = []


def create_controlled_ai_provider(settings: Settings, store: DevStore) -> AiProvider:
    return create_ai_provider(settings)
