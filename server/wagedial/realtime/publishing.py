"""Ties realtime events to the transaction that causes them."""

import asyncio
from collections import defaultdict
from dataclasses import dataclass
from typing import Any, Literal
from uuid import UUID

from socketio import AsyncServer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from wagedial.auth.models import AuthSession
from wagedial.realtime.server import get_session_room
from wagedial.schemas import ResponseModel

EventName = Literal["match:update", "message:new", "room:state"]

# An unresponsive Redis must not delay the response to a committed request past the app's timeout.
MAX_EMIT_WAIT_SECONDS = 2

# asyncio keeps only weak references to running tasks.
_emit_tasks: set[asyncio.Task[None]] = set()


@dataclass(frozen=True)
class QueuedEvent:
    recipient_id: UUID
    name: EventName
    payload: ResponseModel


class PublishingSession(AsyncSession):
    """A database session that emits its queued events after a successful commit, never before."""

    def __init__(self, *, socket_server: AsyncServer, **session_options: Any) -> None:
        super().__init__(**session_options)
        self._socket_server = socket_server
        self._queued_events: list[QueuedEvent] = []

    def queue_event(self, recipient_id: UUID, name: EventName, payload: ResponseModel) -> None:
        self._queued_events.append(QueuedEvent(recipient_id, name, payload))

    async def commit(self) -> None:
        events, self._queued_events = self._queued_events, []
        if not events:
            await super().commit()
            return
        rooms_by_recipient = await self._find_socket_rooms(events)
        await super().commit()
        emit_task = asyncio.create_task(self._emit_events(events, rooms_by_recipient))
        _emit_tasks.add(emit_task)
        emit_task.add_done_callback(_emit_tasks.discard)
        await asyncio.wait([emit_task], timeout=MAX_EMIT_WAIT_SECONDS)

    async def _emit_events(
        self, events: list[QueuedEvent], rooms_by_recipient: dict[UUID, list[str]]
    ) -> None:
        for event in events:
            payload = event.payload.model_dump(mode="json")
            for room in rooms_by_recipient.get(event.recipient_id, []):
                await self._socket_server.emit(event.name, payload, to=room)

    async def _find_socket_rooms(self, events: list[QueuedEvent]) -> dict[UUID, list[str]]:
        """Address the recipients' existing sessions, so a sign-out applies on every worker."""
        recipient_ids = {event.recipient_id for event in events}
        rows = await self.execute(
            select(AuthSession.user_id, AuthSession.id).where(
                AuthSession.user_id.in_(recipient_ids)
            )
        )
        rooms_by_recipient = defaultdict(list)
        for user_id, session_id in rows:
            rooms_by_recipient[user_id].append(get_session_room(session_id))
        return rooms_by_recipient


def create_session_factory(
    engine: AsyncEngine, socket_server: AsyncServer
) -> async_sessionmaker[PublishingSession]:
    return async_sessionmaker(
        engine, class_=PublishingSession, expire_on_commit=False, socket_server=socket_server
    )
