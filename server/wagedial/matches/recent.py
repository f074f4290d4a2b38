"""The matches whose other member an account can block or report."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import desc, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wagedial.accounts.models import Account
from wagedial.matches.errors import MatchNotFoundError
from wagedial.matches.models import Match, MatchMember, MatchState, RetainedMatch

RECENT_MATCH_COUNT = 20


@dataclass(frozen=True)
class RecentMatch:
    # Transient: it has no members and belongs to no session.
    match: Match
    twin_hash: bytes


async def find_recent_matches(db_session: AsyncSession, user_id: UUID) -> list[RecentMatch]:
    """Return the newest matches of user_id. A retained match reads as one that a member left.

    One statement reads both tables, so a concurrent deletion cannot hide or duplicate a match.
    """
    twin = aliased(MatchMember)
    select_stored = (
        select(Match.id, Match.state, Match.created_at, Match.ended_at, Account.identity_hash)
        .join(MatchMember, MatchMember.match_id == Match.id)
        .join(twin, twin.match_id == Match.id)
        .join(twin.account)
        .where(MatchMember.user_id == user_id, twin.user_id != user_id)
    )
    select_retained = select(
        RetainedMatch.match_id,
        literal(MatchState.LEFT.value),
        RetainedMatch.created_at,
        RetainedMatch.ended_at,
        RetainedMatch.twin_hash,
    ).where(RetainedMatch.owner_id == user_id)
    rows = await db_session.execute(
        select_stored.union_all(select_retained)
        .order_by(desc("created_at"))
        .limit(RECENT_MATCH_COUNT)
    )
    return [
        RecentMatch(
            Match(id=match_id, state=state, created_at=created_at, ended_at=ended_at), twin_hash
        )
        for match_id, state, created_at, ended_at, twin_hash in rows
    ]


async def require_recent_match(
    db_session: AsyncSession, user_id: UUID, match_id: UUID
) -> RecentMatch:
    """Return match_id in any state. Another account's match is indistinguishable from none."""
    for recent_match in await find_recent_matches(db_session, user_id):
        if recent_match.match.id == match_id:
            return recent_match
    raise MatchNotFoundError
