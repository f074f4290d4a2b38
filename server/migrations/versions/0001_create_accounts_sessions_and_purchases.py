"""Create accounts, sessions and purchases"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.String(32),
            nullable=False,
        ),
        sa.Column("identity_hash", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("twin_opt_in", sa.Boolean(), nullable=False),
        sa.Column("income_band", sa.Integer(), nullable=True),
        sa.Column(
            "region",
            sa.String(32),
            nullable=True,
        ),
        sa.Column(
            "career_stage",
            sa.String(32),
            nullable=True,
        ),
        sa.Column("waiting_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_match_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "twin_opt_in OR waiting_since IS NULL", name=op.f("ck_accounts_waiting_requires_opt_in")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("identity_hash", name=op.f("uq_accounts_identity_hash")),
    )
    op.create_index(
        op.f("ix_accounts_income_band_career_stage_waiting_since"),
        "accounts",
        ["income_band", "career_stage", "waiting_since"],
        postgresql_where=sa.text("waiting_since IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_accounts_last_active_at"),
        "accounts",
        ["last_active_at"],
        postgresql_where=sa.text("waiting_since IS NOT NULL"),
    )
    op.create_table(
        "purchases",
        sa.Column("kit_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("decision_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.String(32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column(
            "environment",
            sa.String(32),
            nullable=False,
        ),
        sa.Column("room_used", sa.Boolean(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.user_id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("kit_id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("decision_id", name=op.f("uq_purchases_decision_id")),
        sa.UniqueConstraint("store", "purchase_id", name=op.f("uq_purchases_store_purchase_id")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"])
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.user_id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_sessions_refresh_token_hash")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"])


def downgrade() -> None:
    op.drop_table("sessions")
    op.drop_table("purchases")
    op.drop_table("accounts")
