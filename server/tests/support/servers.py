"""Runs the application under uvicorn, in the test's own event loop."""

import asyncio
import socket
from contextlib import asynccontextmanager

import httpx
import uvicorn

from dev.app import DEV_BURST_LIMITS, DevSettings
from dev.stand_ins import FAKE_IDENTITY_SERVICES, FAKE_PURCHASE_VERIFIERS
from wagedial.app import create_app

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.005


def create_test_app(
    database_url,
    identity_services=FAKE_IDENTITY_SERVICES,
    purchase_verifiers=FAKE_PURCHASE_VERIFIERS,
    burst_limits=DEV_BURST_LIMITS,
    redis_url=None,
):
    settings = DevSettings(database_url=database_url, redis_url=redis_url)
    return create_app(settings, identity_services, purchase_verifiers, burst_limits)


@asynccontextmanager
async def serve_app(app):
    """Serve app on a free loopback port, and yield its URL."""
    listener = socket.create_server(("127.0.0.1", 0))
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    config = uvicorn.Config(app, log_config=None, timeout_keep_alive=TIMEOUT_SECONDS)
    server = uvicorn.Server(config)
    server_task = asyncio.create_task(server.serve([listener]))
    await wait_until(lambda: server.started)
    try:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    finally:
        server.should_exit = True
        await server_task


def open_http_client(server_url):
    return httpx.AsyncClient(
        base_url=server_url,
        timeout=TIMEOUT_SECONDS,
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=20),
        trust_env=False,
    )


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if predicate():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
