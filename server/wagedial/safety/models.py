"""Each table names its target by identity hash, so deleting the account does not remove a row."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wagedial.clock import get_current_time
from wagedial.models import Base


class ReportReason(StrEnum):
    UNWANTED_CONTACT = "unwanted_contact"
    SPAM = "spam"
    SEEMS_UNDER_18 = "seems_under_18"
    SEEMS_FAKE = "seems_fake"
    OTHER = "other"


class Block(Base):
    __tablename__ = "blocks"

    blocker_hash: Mapped[bytes] = mapped_column(primary_key=True)
    target_hash: Mapped[bytes] = mapped_column(primary_key=True, index=True)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("reporter_id", "target_hash", "reason"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.user_id", ondelete="SET NULL")
    )
    target_hash: Mapped[bytes]
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Suspension(Base):
    __tablename__ = "suspensions"

    target_hash: Mapped[bytes] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
