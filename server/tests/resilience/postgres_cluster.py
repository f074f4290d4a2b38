"""A PostgreSQL instance that a test owns, and can therefore stop."""

import asyncio
import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import asynccontextmanager
from pathlib import Path

from dev.server_process import LOOPBACK_HOST, find_free_port
from tests.support.servers import TIMEOUT_SECONDS

# PostgreSQL refuses to run as root.
OS_USER = "nobody" if os.geteuid() == 0 else None
FAST_SHUTDOWN = signal.SIGINT
# Skips the shutdown checkpoint, so the next start runs crash recovery.
IMMEDIATE_SHUTDOWN = signal.SIGQUIT


class PostgresCluster:
    def __init__(self, data_directory):
        self.port = find_free_port()
        self._data_directory = data_directory
        self._binary_directory = Path(
            subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        )

    async def initialize_data_directory(self):
        process = await self._start_program(
            "initdb", "-D", ".", "--username=postgres", "--auth=trust", "-E", "UTF8", "--no-sync"
        )
        assert await process.wait() == 0, "initdb failed"

    async def start(self):
        address = ["-h", LOOPBACK_HOST, "-p", str(self.port)]
        self._process = await self._start_program("postgres", "-D", ".", "-k", "", *address)
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while self._process.returncode is None:
                probe = await self._start_program("pg_isready", "--username=postgres", *address)
                if await probe.wait() == 0:
                    return
        raise RuntimeError(f"postgres exited with code {self._process.returncode}")

    async def stop(self, shutdown_signal):
        if self._process.returncode is None:
            self._process.send_signal(shutdown_signal)
        await self._process.wait()

    async def _start_program(self, program_name, *arguments):
        return await asyncio.create_subprocess_exec(
            self._binary_directory / program_name,
            *arguments,
            cwd=self._data_directory,
            env={"LC_ALL": "C"},
            user=OS_USER,
            stdout=subprocess.DEVNULL,
        )


@asynccontextmanager
async def run_postgres_cluster():
    # OS_USER cannot enter pytest's temporary directories.
    with tempfile.TemporaryDirectory(prefix="wagedial-postgres-") as data_directory:
        if OS_USER:
            shutil.chown(data_directory, OS_USER)
        cluster = PostgresCluster(data_directory)
        await cluster.initialize_data_directory()
        try:
            await cluster.start()
            yield cluster
        finally:
            await cluster.stop(IMMEDIATE_SHUTDOWN)
