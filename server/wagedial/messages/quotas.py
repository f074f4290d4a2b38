"""Daily safety quotas, counted in PostgreSQL for each account and UTC day."""

from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from wagedial.clock import get_current_time
from wagedial.messages.errors import DailyLimitError
from wagedial.messages.models import QuotaUsage
from wagedial.messages.schemas import Quota


@dataclass(frozen=True)
class QuotaRule:
    key: str
    daily_limit: int


WAVE_RULE = QuotaRule(key="wave", daily_limit=3)


def get_question_rule(match_id: UUID) -> QuotaRule:
    return QuotaRule(key=f"question:{match_id}", daily_limit=10)


async def consume_quota(db_session: AsyncSession, user_id: UUID, rule: QuotaRule) -> None:
    """Atomically count one use, or raise DailyLimitError. A rollback undoes the count."""
    used_count = await db_session.scalar(
        insert(QuotaUsage)
        .values(
            user_id=user_id, utc_date=get_current_time().date(), quota_key=rule.key, used_count=1
        )
        .on_conflict_do_update(
            index_elements=[QuotaUsage.user_id, QuotaUsage.utc_date, QuotaUsage.quota_key],
            set_={QuotaUsage.used_count: QuotaUsage.used_count + 1},
            where=QuotaUsage.used_count < rule.daily_limit,
        )
        .returning(QuotaUsage.used_count)
    )
    if used_count is None:
        raise DailyLimitError


async def get_quota(db_session: AsyncSession, user_id: UUID, rule: QuotaRule) -> Quota:
    today = get_current_time().date()
    used_count = await db_session.scalar(
        select(QuotaUsage.used_count).filter_by(user_id=user_id, utc_date=today, quota_key=rule.key)
    )
    return Quota(
        limit=rule.daily_limit,
        remaining=rule.daily_limit - (used_count or 0),
        resets_at=datetime.combine(today + timedelta(days=1), time.min, UTC),
    )
