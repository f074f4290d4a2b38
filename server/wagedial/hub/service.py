from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.accounts.models import Account
from wagedial.clock import get_current_time
from wagedial.hub.schemas import CurrentMatch, HubResponse, OpenRoom
from wagedial.matches.models import Match, MatchState
from wagedial.messages.history import count_questions_to_answer
from wagedial.messages.quotas import WAVE_RULE, get_question_rule, get_quota
from wagedial.rooms.models import Room
from wagedial.rooms.queries import find_open_room
from wagedial.safety.queries import is_suspended

ENDED_NOTICE_DURATION = timedelta(days=7)


async def build_hub(db_session: AsyncSession, account: Account, match: Match | None) -> HubResponse:
    ended_at = account.last_match_ended_at
    ended_recently = ended_at is not None and get_current_time() - ended_at < ENDED_NOTICE_DURATION
    return HubResponse(
        opt_in=account.twin_opt_in,
        eligible=account.eligible,
        suspended=await is_suspended(db_session, account),
        journey_band=account.journey_band,
        match=await _describe_match(db_session, match, account.user_id) if match else None,
        last_match_ended_at=ended_at if ended_recently else None,
        wave_quota=await get_quota(db_session, account.user_id, WAVE_RULE),
    )


async def _describe_match(db_session: AsyncSession, match: Match, user_id: UUID) -> CurrentMatch:
    twin = match.get_twin(user_id)
    is_active = match.state is MatchState.ACTIVE
    room = await find_open_room(db_session, match.id)
    counts_by_room_id = await count_questions_to_answer(db_session, match.id, user_id)
    return CurrentMatch(
        id=match.id,
        state="active" if is_active else "pending",
        created_at=match.created_at,
        expires_at=match.expires_at,
        you_waved=match.get_member(user_id).has_waved,
        twin_waved=twin.has_waved,
        twin_journey_band=twin.account.journey_band if is_active else None,
        journeys_compared=match.journeys_compared,
        question_quota=await get_quota(db_session, user_id, get_question_rule(match.id)),
        unanswered_count=counts_by_room_id[None],
        open_room=_describe_room(room, user_id, counts_by_room_id[room.id]) if room else None,
    )


def _describe_room(room: Room, user_id: UUID, unanswered_count: int) -> OpenRoom:
    return OpenRoom(
        id=room.id,
        role=room.get_role(user_id),
        kit_id=room.get_visible_kit_id(user_id),
        unanswered_count=unanswered_count,
    )
