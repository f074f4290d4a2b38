from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.accounts.models import Account
from wagedial.accounts.queries import require_account
from wagedial.matches.lifecycle import end_match
from wagedial.matches.lock import acquire_matching_lock
from wagedial.matches.models import MatchState
from wagedial.matches.queries import lock_latest_match
from wagedial.matches.recent import RecentMatch, find_recent_matches, require_recent_match
from wagedial.matches.schemas import get_visible_state
from wagedial.realtime.publishing import PublishingSession
from wagedial.safety.models import Block, Report, ReportReason
from wagedial.safety.schemas import MatchSummary


async def block_twin(db_session: PublishingSession, account: Account, match_id: UUID) -> None:
    """Permanently block the other member of match_id, and end the pair's current match."""
    await acquire_matching_lock(db_session)
    recent_match = await require_recent_match(db_session, account.user_id, match_id)
    await db_session.execute(
        insert(Block)
        .values(blocker_hash=account.identity_hash, target_hash=recent_match.twin_hash)
        .on_conflict_do_nothing()
    )
    # match_id can be an earlier match of a pair that has since been matched again.
    latest_match = await lock_latest_match(db_session, account.user_id)
    if (
        latest_match is not None
        and latest_match.get_twin(account.user_id).account.identity_hash == recent_match.twin_hash
    ):
        await end_match(db_session, latest_match, MatchState.BLOCKED)
    await db_session.commit()


async def report_twin(
    db_session: AsyncSession, user_id: UUID, match_id: UUID, reason: ReportReason
) -> None:
    """Report the other member of match_id, once for each reason. The match continues."""
    await require_account(db_session, user_id)
    recent_match = await require_recent_match(db_session, user_id, match_id)
    await db_session.execute(
        insert(Report)
        .values(reporter_id=user_id, target_hash=recent_match.twin_hash, reason=reason)
        .on_conflict_do_nothing()
    )
    await db_session.commit()


async def list_recent_matches(db_session: AsyncSession, account: Account) -> list[MatchSummary]:
    recent_matches = await find_recent_matches(db_session, account.user_id)
    select_blocked = select(Block.target_hash).where(Block.blocker_hash == account.identity_hash)
    select_reported = select(Report.target_hash).where(Report.reporter_id == account.user_id)
    blocked_hashes = set(await db_session.scalars(select_blocked))
    reported_hashes = set(await db_session.scalars(select_reported))

    def summarize_match(recent_match: RecentMatch) -> MatchSummary:
        match, twin_hash = recent_match.match, recent_match.twin_hash
        return MatchSummary(
            id=match.id,
            state=get_visible_state(match),
            created_at=match.created_at,
            ended_at=(match.ended_at or match.expires_at) if match.has_ended else None,
            blocked_by_you=twin_hash in blocked_hashes,
            reported_by_you=twin_hash in reported_hashes,
        )

    return [summarize_match(recent_match) for recent_match in recent_matches]
