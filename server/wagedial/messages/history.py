"""Reading the messages of a thread or a room."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.matches.errors import MatchNotFoundError
from wagedial.matches.queries import require_match
from wagedial.messages.models import TwinMessage
from wagedial.messages.schemas import MessagePage, MessagePageQuery, build_message_response


async def get_thread_page(
    db_session: AsyncSession, user_id: UUID, query: MessagePageQuery
) -> MessagePage:
    match = await require_match(db_session, user_id, query.match_id)
    if match.has_ended:
        raise MatchNotFoundError
    select_thread = select(TwinMessage).filter_by(match_id=match.id, room_id=None)
    # One extra row shows whether another page exists.
    messages = list(
        await db_session.scalars(
            select_thread.where(TwinMessage.id < query.before)
            .order_by(TwinMessage.id.desc())
            .limit(query.limit + 1)
        )
    )
    page_messages = messages[: query.limit]
    unanswered_questions = await db_session.scalars(
        select_thread.where(TwinMessage.awaits_reply).order_by(TwinMessage.id)
    )
    return MessagePage(
        messages=[build_message_response(message, user_id) for message in page_messages],
        next_before=page_messages[-1].id if len(messages) > query.limit else None,
        unanswered_questions=[
            build_message_response(question, user_id) for question in unanswered_questions
        ],
    )


async def list_room_messages(db_session: AsyncSession, room_id: UUID) -> Sequence[TwinMessage]:
    """Return every message of room_id: at most one prompt and one reply for each room prompt."""
    messages = await db_session.scalars(
        select(TwinMessage).where(TwinMessage.room_id == room_id).order_by(TwinMessage.id)
    )
    return messages.all()


async def count_questions_to_answer(
    db_session: AsyncSession, match_id: UUID, user_id: UUID
) -> Counter[UUID | None]:
    """Count the questions that await a reply from user_id, by room ID; None is the thread."""
    room_ids = await db_session.scalars(
        select(TwinMessage.room_id).where(
            TwinMessage.match_id == match_id,
            TwinMessage.awaits_reply,
            TwinMessage.sender_id != user_id,
        )
    )
    return Counter(room_ids)
