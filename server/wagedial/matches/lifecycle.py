"""State changes of a match. Each queues its events; the caller commits."""

from uuid import UUID

from sqlalchemy import select

from wagedial.accounts.models import Account
from wagedial.clock import get_current_time
from wagedial.matches.models import PENDING_MATCH_LIFETIME, Match, MatchMember, MatchState
from wagedial.matches.queries import lock_latest_match
from wagedial.matches.schemas import MatchUpdateEvent, get_visible_state
from wagedial.realtime.publishing import PublishingSession
from wagedial.rooms.lifecycle import close_open_room

# Bounds the work that one request does while it holds the matching lock.
EXPIRY_BATCH_SIZE = 20


async def create_match(db_session: PublishingSession, accounts: tuple[Account, Account]) -> None:
    """Create a pending match, and remove both accounts from the queue. Needs the matching lock."""
    match = Match(members=[MatchMember(account=account) for account in accounts])
    for account in accounts:
        account.waiting_since = None
        account.last_match_ended_at = None
    db_session.add(match)
    await db_session.flush()
    _queue_match_update(db_session, match)


def record_wave(db_session: PublishingSession, match: Match, user_id: UUID) -> None:
    """Mark user_id as having waved, and activate the locked match once both members have."""
    match.get_member(user_id).has_waved = True
    if match.state is MatchState.PENDING and match.get_twin(user_id).has_waved:
        match.state = MatchState.ACTIVE
        _queue_match_update(db_session, match)


async def end_current_match(db_session: PublishingSession, user_id: UUID) -> None:
    """End the match of user_id, if there is one. Needs the matching lock."""
    match = await lock_latest_match(db_session, user_id)
    if match is not None:
        await end_match(db_session, match, MatchState.LEFT)


async def end_expired_matches(db_session: PublishingSession) -> None:
    """End the oldest expired pending matches, to free their members. Needs the matching lock."""
    expiry_cutoff = get_current_time() - PENDING_MATCH_LIFETIME
    match_ids = await db_session.scalars(
        select(Match.id)
        .where(Match.state == MatchState.PENDING, Match.created_at <= expiry_cutoff)
        .order_by(Match.created_at)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update()
    )
    for match_id in match_ids:
        match = await db_session.get_one(Match, match_id, populate_existing=True)
        await end_match(db_session, match, MatchState.LEFT)


async def end_match(db_session: PublishingSession, match: Match, final_state: MatchState) -> None:
    """End the locked match and its room, and requeue both members. Needs the matching lock."""
    await close_open_room(db_session, match)
    now = get_current_time()
    match.state = final_state
    match.ended_at = now
    for member in match.members:
        member.is_current = False
        member.account.waiting_since = now
        member.account.last_match_ended_at = now
    _queue_match_update(db_session, match)


def _queue_match_update(db_session: PublishingSession, match: Match) -> None:
    event = MatchUpdateEvent(match_id=match.id, state=get_visible_state(match))
    for member in match.members:
        db_session.queue_event(member.user_id, "match:update", event)
