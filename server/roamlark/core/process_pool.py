import asyncio
import multiprocessing
import os
import signal
import threading
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool
from typing import TypeVar, TypeVarTuple

from roamlark.core.errors import UnavailableError

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


class ProcessPool:
    """Runs CPU-bound functions outside the event loop. Workers start on first use."""

    def __init__(self, *, worker_count: int, max_pending_count: int) -> None:
        self._worker_count = worker_count
        self._max_pending_count = max_pending_count
        self._pending_count = 0
        self._executor: ProcessPoolExecutor | None = None

    async def run(self, function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
        """Return `function(*arguments)`. It must be pure: it runs again if its worker dies."""
        if self._pending_count >= self._max_pending_count:
            raise UnavailableError(f"pool reached max_pending_count={self._max_pending_count}")
        self._pending_count += 1
        try:
            return await self._submit_call(function, *arguments)
        except BrokenProcessPool:
            return await self._submit_call(function, *arguments)
        finally:
            self._pending_count -= 1

    def close(self) -> None:
        if self._executor is not None:
            self._executor.shutdown(wait=False, cancel_futures=True)
            self._executor = None

    async def _submit_call(
        self, function: Callable[[*Arguments], Result], *arguments: *Arguments
    ) -> Result:
        if self._executor is None:
            self._executor = ProcessPoolExecutor(
                self._worker_count, multiprocessing.get_context("spawn"), _initialize_worker
            )
        executor = self._executor
        try:
            return await asyncio.get_running_loop().run_in_executor(executor, function, *arguments)
        except BrokenProcessPool:
            # A concurrent call may already have replaced the broken executor.
            if self._executor is executor:
                self.close()
            raise


def _initialize_worker() -> None:
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """End this worker when its parent is killed, which the executor does not do."""
    parent_process = multiprocessing.parent_process()
    assert parent_process is not None
    parent_process.join()
    os._exit(1)
