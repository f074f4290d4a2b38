"""Match lookups. Each one is restricted to the matches of the given account."""

from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.matches.errors import MatchNotActiveError, MatchNotFoundError, NoMatchError
from wagedial.matches.models import Match, MatchMember, MatchState

IS_CURRENT_MEMBERSHIP = (MatchMember.user_id == bindparam("user_id")) & MatchMember.is_current
SELECT_CURRENT_MATCH = select(Match).join(MatchMember).where(IS_CURRENT_MEMBERSHIP)
LOCK_CURRENT_MATCH = (
    select(Match.id).join(MatchMember).where(IS_CURRENT_MEMBERSHIP).with_for_update(of=Match)
)


def select_match_ids(user_id: UUID) -> Select[UUID]:
    return select(MatchMember.match_id).where(MatchMember.user_id == user_id)


async def require_match(db_session: AsyncSession, user_id: UUID, match_id: UUID) -> Match:
    """Return match_id in any state. Another account's match is indistinguishable from none."""
    matches = await db_session.scalars(
        select(Match).join(MatchMember).where(MatchMember.user_id == user_id, Match.id == match_id)
    )
    match = matches.unique().one_or_none()
    if match is None:
        raise MatchNotFoundError
    return match


async def find_current_match(db_session: AsyncSession, user_id: UUID) -> Match | None:
    """Return the active or unexpired pending match of user_id, without locking it."""
    matches = await db_session.scalars(SELECT_CURRENT_MATCH, {"user_id": user_id})
    match = matches.unique().one_or_none()
    return None if match is None or match.has_ended else match


async def lock_latest_match(db_session: AsyncSession, user_id: UUID) -> Match | None:
    """Lock the match stored as current for user_id. It may have expired, or ended while waiting."""
    match_id = await db_session.scalar(LOCK_CURRENT_MATCH, {"user_id": user_id})
    if match_id is None:
        return None
    # A separate statement, so that it sees what the previous holder of the lock committed.
    return await db_session.get_one(Match, match_id, populate_existing=True)


async def lock_current_match(db_session: AsyncSession, user_id: UUID) -> Match:
    """Return the current match of user_id, which cannot end until the transaction does."""
    match = await lock_latest_match(db_session, user_id)
    if match is None or match.has_ended:
        raise NoMatchError
    return match


def require_active_state(match: Match) -> None:
    if match.state is not MatchState.ACTIVE:
        raise MatchNotActiveError
