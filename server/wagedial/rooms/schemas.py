from uuid import UUID

from pydantic import Field

from wagedial.messages.schemas import MessageResponse
from wagedial.rooms.models import RoomRole, RoomState
from wagedial.schemas import RequestModel, ResponseModel


class RoomRequest(RequestModel):
    kit_id: UUID


class RoomResponse(ResponseModel):
    id: UUID
    match_id: UUID
    state: RoomState
    role: RoomRole
    kit_id: UUID | None = Field(description="Null for the guest")
    prompt_ids: list[str] = Field(description="Every prompt of the room, in order")
    messages: list[MessageResponse] = Field(description="Oldest first")


class RoomStateEvent(ResponseModel):
    """The payload of the socket event room:state."""

    room_id: UUID
    match_id: UUID
    state: RoomState
