"""A Socket.IO client that records what it receives."""

from contextlib import asynccontextmanager

import pytest
import socketio

from tests.support.servers import TIMEOUT_SECONDS, wait_until


class RecordingSocket:
    def __init__(self):
        self.events = []
        self.refusals = []
        self.disconnect_reasons = []
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", self.refusals.append)
        self.client.on("disconnect", self.disconnect_reasons.append)

    async def connect(self, server_url, auth):
        await self.client.connect(
            str(server_url), auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    async def send_payload(self, payload):
        """Emit message:send, and return its ack."""
        return await self.client.call("message:send", payload, timeout=TIMEOUT_SECONDS)

    async def send_template(self, template_id):
        return await self.send_payload({"templateId": template_id})

    async def collect_events(self):
        """Return every event that this socket's worker has emitted to it so far."""
        # The ack of a refused event arrives after all earlier events.
        await self.send_payload({})
        return self.events

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]

    async def wait_for_payloads(self, event_name, count=1):
        await wait_until(lambda: len(self.get_payloads(event_name)) >= count)
        return self.get_payloads(event_name)

    async def wait_for_disconnect(self):
        await wait_until(lambda: self.disconnect_reasons)
        return self.disconnect_reasons[0]


@asynccontextmanager
async def open_socket(member):
    socket = RecordingSocket()
    await socket.connect(member.client.base_url, {"token": member.session_token})
    try:
        yield socket
    finally:
        await socket.client.disconnect()


async def get_handshake_refusal(server_url, auth):
    socket = RecordingSocket()
    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, auth)
    return socket.refusals[0]["message"]
