import asyncio
import os
import signal

import pytest

from roamlark.core.errors import UnavailableError
from roamlark.core.process_pool import ProcessPool


@pytest.fixture
def pool():
    pool = ProcessPool(worker_count=1, max_pending_count=1)
    yield pool
    pool.close()


async def test_pool_replaces_a_killed_worker(pool):
    killed_process_id = await pool.run(os.getpid)
    os.kill(killed_process_id, signal.SIGKILL)

    assert await pool.run(os.getpid) != killed_process_id


async def test_pool_refuses_calls_beyond_its_limit(pool):
    results = await asyncio.gather(pool.run(abs, -1), pool.run(abs, -2), return_exceptions=True)

    assert results[0] == 1
    assert isinstance(results[1], UnavailableError)
