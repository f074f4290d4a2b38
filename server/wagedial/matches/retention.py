"""Creation and removal of RetainedMatch rows. Both need the matching lock; the caller commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Update, any_, bindparam, delete, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wagedial.accounts.models import Account
from wagedial.clock import get_current_time
from wagedial.matches.candidates import REMATCH_DELAY
from wagedial.matches.models import Match, MatchMember, RetainedMatch
from wagedial.matches.queries import select_match_ids
from wagedial.matches.recent import RECENT_MATCH_COUNT


async def retain_matches(db_session: AsyncSession, account: Account) -> None:
    """Store a RetainedMatch for each former twin of account, whose matches must all have ended."""
    select_rows = (
        select(
            Match.id,
            Account.user_id,
            Account.identity_hash,
            literal(account.identity_hash),
            Match.created_at,
            Match.ended_at,
        )
        .join(Match.members)
        .join(MatchMember.account)
        .where(Match.id.in_(select_match_ids(account.user_id)), Account.user_id != account.user_id)
    )
    column_names = ["match_id", "owner_id", "owner_hash", "twin_hash", "created_at", "ended_at"]
    owner_ids = await db_session.scalars(
        insert(RetainedMatch)
        .from_select(column_names, select_rows)
        .returning(RetainedMatch.owner_id)
    )
    # The foreign key also detaches the rows that account owns, but too late for this pruning.
    await db_session.execute(
        update(RetainedMatch).where(RetainedMatch.owner_id == account.user_id).values(owner_id=None)
    )
    await prune_retained_matches(db_session, owner_ids.all())


async def prune_retained_matches(
    db_session: AsyncSession, owner_ids: Sequence[UUID | None]
) -> None:
    """Detach the rows that owner_ids no longer list; delete ownerless rows after REMATCH_DELAY."""
    await db_session.execute(DETACH_UNLISTED_MATCHES, {"owner_ids": owner_ids})
    await db_session.execute(
        DELETE_EXPIRED_MATCHES, {"rematch_cutoff": get_current_time() - REMATCH_DELAY}
    )


def _build_detach_statement() -> Update:
    newer_stored_count = (
        select(func.count())
        .select_from(Match)
        .join(MatchMember)
        .where(MatchMember.user_id == RetainedMatch.owner_id)
        .where(Match.created_at > RetainedMatch.created_at)
        .scalar_subquery()
    )
    newer_match = aliased(RetainedMatch)
    newer_retained_count = (
        select(func.count())
        .where(newer_match.owner_id == RetainedMatch.owner_id)
        .where(newer_match.created_at > RetainedMatch.created_at)
        .scalar_subquery()
    )
    return (
        update(RetainedMatch)
        .where(RetainedMatch.owner_id == any_(bindparam("owner_ids")))
        .where(newer_stored_count + newer_retained_count >= RECENT_MATCH_COUNT)
        .values(owner_id=None)
        .execution_options(synchronize_session=False)
    )


DETACH_UNLISTED_MATCHES = _build_detach_statement()
DELETE_EXPIRED_MATCHES = (
    delete(RetainedMatch)
    .where(RetainedMatch.owner_id.is_(None), RetainedMatch.ended_at <= bindparam("rematch_cutoff"))
    .execution_options(synchronize_session=False)
)
