from collections.abc import Iterable
from uuid import UUID

from socketio import AsyncRedisManager, AsyncServer

from wagedial.serving import MAX_PAYLOAD_BYTES

REDIS_CHANNEL = "wagedial"


def create_socket_server(redis_url: str | None) -> AsyncServer:
    """Create a server whose events reach this process only, or every worker if redis_url is set."""
    return AsyncServer(
        async_mode="asgi",
        client_manager=AsyncRedisManager(redis_url, REDIS_CHANNEL) if redis_url else None,
        # Long-polling would need sticky sessions.
        transports=["websocket"],
        # Disables the Origin check, which refuses phones behind a proxy. No cookie is used.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_PAYLOAD_BYTES,
        allow_binary_packets=False,
    )


def get_session_room(session_id: UUID) -> str:
    """Return the name of the Socket.IO room that holds the sockets of session_id."""
    return f"session:{session_id}"


async def disconnect_sessions(socket_server: AsyncServer, session_ids: Iterable[UUID]) -> None:
    """Disconnect this worker's sockets of the deleted sessions in session_ids.

    A socket on another worker stays open, but without a session row it can neither send nor
    receive.
    """
    for session_id in session_ids:
        participants = socket_server.manager.get_participants("/", get_session_room(session_id))
        for socket_id, _ in list(participants):
            await socket_server.disconnect(socket_id)
