import asyncio
import signal
import subprocess
import sys

from dev.databases import open_temporary_settings
from dev.seeds.database import seed_database
from dev.settings import build_environment

# Tests play whole games, so bots move without their usual delay.
GAME_PACING = {"GAME_BOT_DELAY_SECONDS": "0", "GAME_POLL_INTERVAL_SECONDS": "0.05"}


def serve_e2e(port: int) -> None:
    """Run the API and a worker on a temporary seeded database, until SIGINT or SIGTERM."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with open_temporary_settings(
        "e2e", redis_database_number=2, public_url=f"http://127.0.0.1:{port}"
    ) as settings:
        asyncio.run(seed_database(settings))
        environment = build_environment(settings) | GAME_PACING
        processes = [
            subprocess.Popen([sys.executable, "-m", "dev", *arguments], env=environment)
            for arguments in (["serve", f"--port={port}"], ["worker", "--concurrency=1"])
        ]
        try:
            processes[0].wait()
        finally:
            for process in processes:
                process.terminate()
                process.wait()
