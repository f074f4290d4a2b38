from dataclasses import dataclass

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.accounts.models import Account
from wagedial.matches.lock import acquire_matching_lock
from wagedial.matches.service import withdraw_account
from wagedial.realtime.publishing import PublishingSession
from wagedial.safety.models import Report, Suspension


@dataclass(frozen=True)
class ReportSummary:
    report: Report
    target_report_count: int
    is_target_suspended: bool


async def list_reports(db_session: AsyncSession, limit: int) -> list[ReportSummary]:
    """Return at most limit reports, newest first."""
    rows = await db_session.execute(
        select(
            Report,
            func.count().over(partition_by=Report.target_hash),
            Suspension.target_hash.is_not(None),
        )
        .outerjoin(Suspension, Suspension.target_hash == Report.target_hash)
        .order_by(Report.id.desc())
        .limit(limit)
    )
    return [ReportSummary(*row) for row in rows]


async def suspend_identity(db_session: PublishingSession, identity_hash: bytes) -> None:
    """Exclude identity_hash from Member Twin, and withdraw its account if one exists."""
    await acquire_matching_lock(db_session)
    await db_session.execute(
        insert(Suspension).values(target_hash=identity_hash).on_conflict_do_nothing()
    )
    account = await db_session.scalar(select(Account).where(Account.identity_hash == identity_hash))
    if account is not None:
        await withdraw_account(db_session, account)
    await db_session.commit()


async def delete_suspension(db_session: AsyncSession, identity_hash: bytes) -> None:
    await db_session.execute(delete(Suspension).where(Suspension.target_hash == identity_hash))
    await db_session.commit()
