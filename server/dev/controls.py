from dataclasses import dataclass

from dev.store import DevStore


@dataclass(frozen=True)
class Control:
    """A fake's mode, set from the preview's panel or a test. The first option is the default."""

    name: str
    label: str
    options: tuple[str, ...]

    def get_value(self, store: DevStore) -> str:
        return str(store.get_value(f"control:{self.name}", self.options[0]))

    def set_value(self, store: DevStore, value: str) -> None:
        if value not in self.options:
            raise ValueError(f"control {self.name} has options={self.options}, got {value=}")
        store.set_value(f"control:{self.name}", value)
