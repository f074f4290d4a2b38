"""Socket.IO on a plain WebSocket, which can send any frame and fails as soon as it is closed."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.servers import TIMEOUT_SECONDS

CONNECT_PREFIX = "40"
REFUSAL_PREFIX = "44"
# An event and its ack, both with the ack ID 1.
EVENT_PREFIX = "421"
ACK_PREFIX = "431"


class HandshakeRefusedError(Exception):
    def __init__(self, packet):
        self.error_code = json.loads(packet.removeprefix(REFUSAL_PREFIX))["message"]
        super().__init__(self.error_code)


@asynccontextmanager
async def open_raw_socket(member):
    url = f"ws://{member.client.base_url.netloc.decode()}/socket.io/?EIO=4&transport=websocket"
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        connect(url, proxy=None, open_timeout=None) as websocket,
    ):
        await websocket.send(CONNECT_PREFIX + json.dumps({"token": member.session_token}))
        packet = await _receive_packet(websocket, CONNECT_PREFIX, REFUSAL_PREFIX)
        if packet.startswith(REFUSAL_PREFIX):
            raise HandshakeRefusedError(packet)
        yield websocket


async def emit_template(websocket, template_id):
    """Emit message:send, and return its ack."""
    await websocket.send(EVENT_PREFIX + json.dumps(["message:send", {"templateId": template_id}]))
    packet = await _receive_packet(websocket, ACK_PREFIX)
    return json.loads(packet.removeprefix(ACK_PREFIX))[0]


async def _receive_packet(websocket, *prefixes):
    while True:
        packet = await websocket.recv()
        if packet.startswith(prefixes):
            return packet
