from typing import Protocol


class AiProvider(Protocol):
    @property
    def recipient(self) -> str:
        """The name that the consent sheet shows, and the key of the Consent row."""
