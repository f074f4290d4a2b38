from uuid import UUID

from sqlalchemy import delete

from wagedial.accounts.journey_band import JourneyBand
from wagedial.accounts.models import Account
from wagedial.accounts.queries import require_account
from wagedial.clock import get_current_time
from wagedial.matches import lifecycle
from wagedial.matches.candidates import dequeue_inactive_accounts, find_best_candidate
from wagedial.matches.errors import SuspendedError
from wagedial.matches.lock import acquire_matching_lock
from wagedial.matches.models import Match, MatchState
from wagedial.matches.queries import lock_latest_match, select_match_ids
from wagedial.matches.recent import require_recent_match
from wagedial.matches.retention import prune_retained_matches, retain_matches
from wagedial.realtime.publishing import PublishingSession
from wagedial.safety.queries import is_suspended


async def opt_in(
    db_session: PublishingSession, user_id: UUID, journey_band: JourneyBand
) -> Account:
    """Store journey_band and run matching. Repeating it updates the band and keeps the match."""
    await acquire_matching_lock(db_session)
    account = await require_account(db_session, user_id)
    if await is_suspended(db_session, account):
        raise SuspendedError
    account.twin_opt_in = True
    account.journey_band = journey_band
    await _match_or_enqueue(db_session, account)
    await db_session.commit()
    return account


async def opt_out(db_session: PublishingSession, user_id: UUID) -> Account:
    await acquire_matching_lock(db_session)
    account = await require_account(db_session, user_id)
    await withdraw_account(db_session, account)
    await db_session.commit()
    return account


async def run_matching(db_session: PublishingSession, user_id: UUID) -> Account:
    await acquire_matching_lock(db_session)
    account = await require_account(db_session, user_id)
    if account.twin_opt_in:
        await _match_or_enqueue(db_session, account)
    await db_session.commit()
    return account


async def leave_match(db_session: PublishingSession, user_id: UUID, match_id: UUID) -> None:
    """End match_id. If it has already ended, nothing changes, not even a newer match."""
    await acquire_matching_lock(db_session)
    recent_match = await require_recent_match(db_session, user_id, match_id)
    if recent_match.match.ended_at is None:
        await lifecycle.end_current_match(db_session, user_id)
    await db_session.commit()


async def withdraw_account(db_session: PublishingSession, account: Account) -> None:
    """End the match of account, dequeue it and erase its band. Needs the matching lock."""
    await lifecycle.end_current_match(db_session, account.user_id)
    account.twin_opt_in = False
    account.journey_band = None
    account.waiting_since = None
    account.last_match_ended_at = None


async def delete_matches(db_session: PublishingSession, account: Account) -> None:
    """Delete every match of account with its messages and rooms. Needs the matching lock."""
    await lifecycle.end_current_match(db_session, account.user_id)
    await retain_matches(db_session, account)
    await db_session.execute(delete(Match).where(Match.id.in_(select_match_ids(account.user_id))))


async def _match_or_enqueue(db_session: PublishingSession, account: Account) -> None:
    latest_match = await lock_latest_match(db_session, account.user_id)
    if latest_match is not None:
        if not latest_match.has_ended:
            return
        await lifecycle.end_match(db_session, latest_match, MatchState.LEFT)
    await lifecycle.end_expired_matches(db_session)
    await dequeue_inactive_accounts(db_session)

    candidate = await find_best_candidate(db_session, account)
    if candidate is not None:
        await lifecycle.create_match(db_session, (account, candidate))
        await prune_retained_matches(db_session, [account.user_id, candidate.user_id])
    elif account.waiting_since is None:
        account.waiting_since = get_current_time()
