"""Failures of a running deployment, and their injection into a workload."""

import asyncio
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx

from dev.server_process import ServerProcess
from tests.resilience.postgres_cluster import FAST_SHUTDOWN, IMMEDIATE_SHUTDOWN, PostgresCluster
from tests.resilience.tcp_proxy import TcpProxy
from tests.support.servers import TIMEOUT_SECONDS, wait_until

RESPONSE_COUNT_BEFORE_FAILURE = 5
RETRY_DELAY_SECONDS = 0.02


@dataclass(frozen=True)
class Deployment:
    """A request passes through these in order."""

    client_proxy: TcpProxy
    server: ServerProcess
    database_proxy: TcpProxy
    cluster: PostgresCluster


@asynccontextmanager
async def stop_temporarily(stop_service, start_service):
    await stop_service()
    try:
        yield
    finally:
        await start_service()


FAILURES = {
    "server kill": lambda deployment: stop_temporarily(
        deployment.server.kill, deployment.server.start
    ),
    "database restart": lambda deployment: stop_temporarily(
        lambda: deployment.cluster.stop(FAST_SHUTDOWN), deployment.cluster.start
    ),
    "database crash": lambda deployment: stop_temporarily(
        lambda: deployment.cluster.stop(IMMEDIATE_SHUTDOWN), deployment.cluster.start
    ),
    "lost response": lambda deployment: deployment.client_proxy.drop_responses(),
    "lost commit response": lambda deployment: deployment.database_proxy.drop_responses(b"COMMIT"),
}


class OutageError(Exception):
    """The server reported an outage or did not respond."""


class FailureInjector:
    def __init__(self, failure):
        self._failure = failure
        self._response_count = 0
        self._outage_count = 0

    async def run_workloads(self, workloads):
        """Return the results of the coroutines. The failure lasts until one of them meets it."""
        async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
            tasks = [task_group.create_task(workload) for workload in workloads]
            await wait_until(lambda: self._response_count >= RESPONSE_COUNT_BEFORE_FAILURE)
            async with self._failure:
                await wait_until(lambda: self._outage_count > 0)
        return [task.result() for task in tasks]

    async def retry_operation(self, operation):
        """Repeat operation after each outage, as a user does, and return its first result."""
        while True:
            try:
                result = await operation()
            except (OutageError, httpx.TransportError):
                self._outage_count += 1
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            else:
                self._response_count += 1
                return result

    async def retry_request(self, member, method, path, body=None):
        async def send_request():
            response = await member.request(method, path, json=body)
            if response.status_code == 503:
                raise OutageError
            return response

        return await self.retry_operation(send_request)
