from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.auth.dependencies import AUTHENTICATION_RESPONSES, CurrentAccount
from wagedial.catalogue.templates import ROOM_PROMPTS
from wagedial.dependencies import DbSession
from wagedial.errors import document_errors
from wagedial.matches.errors import MatchNotActiveError, NoMatchError
from wagedial.messages.history import list_room_messages
from wagedial.messages.schemas import build_message_response
from wagedial.rooms import errors, service
from wagedial.rooms.models import Room
from wagedial.rooms.schemas import RoomRequest, RoomResponse

router = APIRouter(tags=["rooms"], responses=AUTHENTICATION_RESPONSES)


@router.post(
    "/room",
    status_code=201,
    responses=document_errors(
        NoMatchError,
        MatchNotActiveError,
        errors.KitNotFoundError,
        errors.RoomAlreadyUsedError,
        errors.RoomAlreadyOpenError,
    ),
)
async def open_room(
    body: RoomRequest, account: CurrentAccount, db_session: DbSession
) -> RoomResponse:
    """Open the kit's only room in the active match. A refused request never uses the kit."""
    room = await service.open_room(db_session, account.user_id, body.kit_id)
    return await _build_room_response(db_session, room, account.user_id)


@router.get("/room/{roomId}", responses=document_errors(errors.RoomNotFoundError))
async def get_room(
    room_id: Annotated[UUID, Path(alias="roomId")], account: CurrentAccount, db_session: DbSession
) -> RoomResponse:
    room = await service.get_room(db_session, account.user_id, room_id)
    return await _build_room_response(db_session, room, account.user_id)


@router.post("/room/{roomId}/close", responses=document_errors(errors.RoomNotFoundError))
async def close_room(
    room_id: Annotated[UUID, Path(alias="roomId")], account: CurrentAccount, db_session: DbSession
) -> RoomResponse:
    """Close the room permanently, as either member. Idempotent."""
    room = await service.close_room(db_session, account.user_id, room_id)
    return await _build_room_response(db_session, room, account.user_id)


async def _build_room_response(
    db_session: AsyncSession, room: Room, viewer_id: UUID
) -> RoomResponse:
    messages = await list_room_messages(db_session, room.id)
    return RoomResponse(
        id=room.id,
        match_id=room.match_id,
        state=room.state,
        role=room.get_role(viewer_id),
        kit_id=room.get_visible_kit_id(viewer_id),
        prompt_ids=[prompt.id for prompt in ROOM_PROMPTS],
        messages=[build_message_response(message, viewer_id) for message in messages],
    )
