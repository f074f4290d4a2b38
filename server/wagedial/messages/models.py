from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wagedial.clock import get_current_time
from wagedial.models import Base


class MessageKind(StrEnum):
    WAVE = "wave"
    QUESTION = "question"
    REPLY = "reply"
    JOURNEY = "journey"


class TwinMessage(Base):
    __tablename__ = "twin_messages"
    __table_args__ = (
        Index(None, "match_id", "id"),
        Index("ix_twin_messages_unanswered", "match_id", postgresql_where=text("awaits_reply")),
        Index(None, "room_id", postgresql_where=text("room_id IS NOT NULL")),
    )

    # Assigned under the match lock, so within a match the ID order is the commit order.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"))
    # None for a message in the thread.
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID]
    kind: Mapped[MessageKind]
    template_id: Mapped[str]
    awaits_reply: Mapped[bool] = mapped_column(default=False)
    reply_to_id: Mapped[int | None] = mapped_column(BigInteger)
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)


class QuotaUsage(Base):
    """A counter of its own, because a twin's account deletion removes the messages."""

    __tablename__ = "quota_usages"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.user_id", ondelete="CASCADE"), primary_key=True
    )
    utc_date: Mapped[date] = mapped_column(primary_key=True)
    quota_key: Mapped[str] = mapped_column(primary_key=True)
    used_count: Mapped[int]
