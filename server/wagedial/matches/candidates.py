"""The rules that choose a twin from the queue of waiting accounts."""

from datetime import timedelta

from sqlalchemy import (
    Integer,
    Select,
    String,
    bindparam,
    column,
    func,
    select,
    true,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wagedial.accounts.journey_band import CareerStage
from wagedial.accounts.models import Account
from wagedial.clock import get_current_time
from wagedial.matches.models import Match, MatchMember, RetainedMatch
from wagedial.safety.models import Block

MAX_INCOME_BAND_DISTANCE = 2
ACTIVITY_WINDOW = timedelta(days=14)
REMATCH_DELAY = timedelta(days=30)


async def find_best_candidate(db_session: AsyncSession, account: Account) -> Account | None:
    """Choose by closest income band, then same career stage, then longest wait."""
    parameters = {
        "user_id": account.user_id,
        "identity_hash": account.identity_hash,
        "income_band": account.income_band,
        "career_stage": account.career_stage,
        "rematch_cutoff": get_current_time() - REMATCH_DELAY,
    }
    return await db_session.scalar(SELECT_BEST_CANDIDATE, parameters)


async def dequeue_inactive_accounts(db_session: AsyncSession) -> None:
    """Remove inactive accounts from the queue. They stay opted in, and a hub read requeues them."""
    activity_cutoff = get_current_time() - ACTIVITY_WINDOW
    await db_session.execute(
        update(Account)
        .where(Account.waiting_since.is_not(None), Account.last_active_at < activity_cutoff)
        .values(waiting_since=None)
    )


def _select_allowed_accounts() -> Select[Account]:
    """Select waiting accounts, except the member, recent twins and blocks in either direction."""
    twin = aliased(MatchMember)
    recent_twin_ids = (
        select(twin.user_id)
        .join(Match, Match.id == twin.match_id)
        .join(MatchMember, MatchMember.match_id == Match.id)
        .where(MatchMember.user_id == bindparam("user_id"))
        .where(Match.ended_at > bindparam("rematch_cutoff"))
    )
    is_delayed = RetainedMatch.ended_at > bindparam("rematch_cutoff")
    retained_twin_hashes = union_all(
        select(RetainedMatch.twin_hash).where(
            RetainedMatch.owner_hash == bindparam("identity_hash"), is_delayed
        ),
        select(RetainedMatch.owner_hash).where(
            RetainedMatch.twin_hash == bindparam("identity_hash"), is_delayed
        ),
    )
    blocked_hashes = union_all(
        select(Block.target_hash).where(Block.blocker_hash == bindparam("identity_hash")),
        select(Block.blocker_hash).where(Block.target_hash == bindparam("identity_hash")),
    )
    return select(Account).where(
        Account.waiting_since.is_not(None),
        Account.user_id != bindparam("user_id"),
        Account.user_id.not_in(recent_twin_ids),
        Account.identity_hash.not_in(retained_twin_hashes),
        Account.identity_hash.not_in(blocked_hashes),
    )


def _select_best_candidate() -> Select[Account]:
    """Rank only the longest-waiting account of each income band and career stage in range.

    That is 20 index lookups at any queue length, where ranking every account would sort the queue.
    """
    band_offsets = (
        func.generate_series(-MAX_INCOME_BAND_DISTANCE, MAX_INCOME_BAND_DISTANCE)
        .table_valued(column("band_offset", Integer))
        .render_derived()
    )
    # Not a VALUES list, which would exclude the statement from SQLAlchemy's compilation cache.
    stages = (
        func.unnest(array([career_stage.value for career_stage in CareerStage]))
        .table_valued(column("career_stage", String))
        .render_derived()
    )
    longest_waiting = (
        _select_allowed_accounts()
        .where(Account.income_band == band_offsets.c.band_offset + bindparam("income_band"))
        .where(Account.career_stage == stages.c.career_stage)
        .order_by(Account.waiting_since)
        .limit(1)
        .lateral()
    )
    candidate = aliased(Account, longest_waiting)
    return (
        select(candidate)
        .select_from(band_offsets.join(stages, true()).join(longest_waiting, true()))
        .order_by(
            func.abs(band_offsets.c.band_offset),
            candidate.career_stage != bindparam("career_stage"),
            candidate.waiting_since,
        )
        .limit(1)
    )


SELECT_BEST_CANDIDATE = _select_best_candidate()
