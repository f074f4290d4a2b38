from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wagedial.accounts.journey_band import CareerStage, JourneyBand, Region
from wagedial.clock import get_current_time
from wagedial.identity.verifier import IdentityProvider
from wagedial.models import Base

IS_WAITING = text("waiting_since IS NOT NULL")


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (
        CheckConstraint("twin_opt_in OR waiting_since IS NULL", name="waiting_requires_opt_in"),
        Index(None, "income_band", "career_stage", "waiting_since", postgresql_where=IS_WAITING),
        Index(None, "last_active_at", postgresql_where=IS_WAITING),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider: Mapped[IdentityProvider]
    # Keyed hash of the provider and its subject. The subject itself is not stored.
    identity_hash: Mapped[bytes] = mapped_column(unique=True)
    encrypted_apple_refresh_token: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The last sign-in or session renewal, so accurate to one session token lifetime.
    last_active_at: Mapped[datetime] = mapped_column(default=get_current_time)

    twin_opt_in: Mapped[bool] = mapped_column(default=False)
    income_band: Mapped[int | None]
    region: Mapped[Region | None]
    career_stage: Mapped[CareerStage | None]
    # Set while the account is in the matching queue.
    waiting_since: Mapped[datetime | None]
    # Outlives the match row, which the other member's account deletion removes.
    last_match_ended_at: Mapped[datetime | None]

    @property
    def journey_band(self) -> JourneyBand | None:
        if self.income_band is None or self.region is None or self.career_stage is None:
            return None
        return JourneyBand(
            income_band=self.income_band, region=self.region, career_stage=self.career_stage
        )

    @journey_band.setter
    def journey_band(self, journey_band: JourneyBand | None) -> None:
        self.income_band = journey_band.income_band if journey_band else None
        self.region = journey_band.region if journey_band else None
        self.career_stage = journey_band.career_stage if journey_band else None

    @property
    def eligible(self) -> bool:
        """Only a confirmed adult can store a journey band, and a suspension erases it."""
        return self.income_band is not None
