from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wagedial.models import Base


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its session and refresh tokens."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.user_id", ondelete="CASCADE"), index=True
    )
    refresh_token_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
