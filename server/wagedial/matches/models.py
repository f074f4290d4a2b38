from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wagedial.accounts.models import Account
from wagedial.clock import get_current_time
from wagedial.models import Base

PENDING_MATCH_LIFETIME = timedelta(days=7)


class MatchState(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    LEFT = "left"
    BLOCKED = "blocked"


class MatchMember(Base):
    """One of the two sides of a match."""

    __tablename__ = "match_members"
    __table_args__ = (
        Index(
            "uq_match_members_current", "user_id", unique=True, postgresql_where=text("is_current")
        ),
    )

    match_id: Mapped[UUID] = mapped_column(
        ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.user_id"), primary_key=True, index=True
    )
    # True until the match ends. The unique index allows an account one such row.
    is_current: Mapped[bool] = mapped_column(default=True)
    has_waved: Mapped[bool] = mapped_column(default=False)

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)


class Match(Base):
    __tablename__ = "matches"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("state = 'pending'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    state: Mapped[MatchState] = mapped_column(default=MatchState.PENDING)
    journeys_compared: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[datetime | None]

    members: Mapped[list[MatchMember]] = relationship(lazy="joined", innerjoin=True)

    @property
    def expires_at(self) -> datetime | None:
        is_pending = self.state is MatchState.PENDING
        return self.created_at + PENDING_MATCH_LIFETIME if is_pending else None

    @property
    def has_ended(self) -> bool:
        """Also true for an expired pending match whose state has not been updated yet."""
        is_expired = self.expires_at is not None and self.expires_at <= get_current_time()
        return self.ended_at is not None or is_expired

    def get_member(self, user_id: UUID) -> MatchMember:
        return next(member for member in self.members if member.user_id == user_id)

    def get_twin(self, user_id: UUID) -> MatchMember:
        return next(member for member in self.members if member.user_id != user_id)


class RetainedMatch(Base):
    """What remains of a match after one member's account deletion, for the other member.

    It lets that owner block and report the deleted twin, and it continues the rematch delay.
    """

    __tablename__ = "retained_matches"
    __table_args__ = (Index(None, "owner_id", "ended_at"),)

    match_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null once the owner is deleted or no longer lists the match; only the delay then applies.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("accounts.user_id", ondelete="SET NULL")
    )
    owner_hash: Mapped[bytes] = mapped_column(index=True)
    twin_hash: Mapped[bytes] = mapped_column(index=True)
    created_at: Mapped[datetime]
    ended_at: Mapped[datetime]
