"""A one-worker server in a child process, for tests and benchmarks."""

import asyncio
import os
import socket
import sys
from pathlib import Path
from typing import Self

from wagedial.serving import run_server

LOOPBACK_HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


class ServerProcess:
    """Serves app_factory on a loopback port that stays the same across restarts."""

    def __init__(
        self, database_url: str, redis_url: str = "", app_factory: str = "dev.app:create_dev_app"
    ) -> None:
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self._app_factory = app_factory
        self._environment = os.environ | {"DATABASE_URL": database_url, "REDIS_URL": redis_url}

    async def __aenter__(self) -> Self:
        try:
            await self.start()
        except BaseException:
            await self.kill()
            raise
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self.kill()

    @property
    def pid(self) -> int:
        return self._process.pid

    async def start(self) -> None:
        """Start the process, and return once it accepts connections."""
        arguments = ["-m", __name__, self._app_factory, str(self.port)]
        self._process = await asyncio.create_subprocess_exec(
            sys.executable,
            *arguments,
            cwd=SERVER_DIRECTORY,
            env=self._environment,
            stdout=asyncio.subprocess.DEVNULL,
        )
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            while not _is_port_open(self.port):
                if self._process.returncode is not None:
                    raise RuntimeError(f"the server exited with code {self._process.returncode}")
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def kill(self) -> None:
        if self._process.returncode is None:
            self._process.kill()
        await self._process.wait()


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def _is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


if __name__ == "__main__":
    run_server(app_factory=sys.argv[1], host=LOOPBACK_HOST, port=int(sys.argv[2]))
