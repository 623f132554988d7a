from datetime import UTC, datetime, timedelta

from dev.store import DevStore

CLOCK_OFFSET_KEY = "clock_offset_seconds"


class OffsetClock:
    """Real time plus an offset that end-to-end tests set for the API and the worker together."""

    def __init__(self, store: DevStore) -> None:
        self._store = store

    def now(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self._store.get_value(CLOCK_OFFSET_KEY, 0))

    def set_time(self, time: datetime) -> None:
        self._store.set_value(CLOCK_OFFSET_KEY, (time - datetime.now(UTC)).total_seconds())


class FrozenClock:
    def __init__(self, time: datetime) -> None:
        self.set_time(time)

    def now(self) -> datetime:
        return self._time

    def set_time(self, time: datetime) -> None:
        self._time = time.astimezone(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self._time += duration
