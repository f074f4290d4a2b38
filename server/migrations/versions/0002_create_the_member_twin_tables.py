"""Create the Member Twin tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "blocks",
        sa.Column("blocker_hash", sa.LargeBinary(), nullable=False),
        sa.Column("target_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("blocker_hash", "target_hash", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_target_hash"), "blocks", ["target_hash"])
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("journeys_compared", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
    )
    op.create_index(
        op.f("ix_matches_created_at"),
        "matches",
        ["created_at"],
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "suspensions",
        sa.Column("target_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("target_hash", name=op.f("pk_suspensions")),
    )
    op.create_table(
        "match_members",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("has_waved", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_match_members_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["accounts.user_id"], name=op.f("fk_match_members_user_id")
        ),
        sa.PrimaryKeyConstraint("match_id", "user_id", name=op.f("pk_match_members")),
    )
    op.create_index(op.f("ix_match_members_user_id"), "match_members", ["user_id"])
    op.create_index(
        "uq_match_members_current",
        "match_members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_table(
        "quota_usages",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("utc_date", sa.Date(), nullable=False),
        sa.Column("quota_key", sa.Text(), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["accounts.user_id"],
            name=op.f("fk_quota_usages_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "utc_date", "quota_key", name=op.f("pk_quota_usages")),
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("target_hash", sa.LargeBinary(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["accounts.user_id"],
            name=op.f("fk_reports_reporter_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id",
            "target_hash",
            "reason",
            name=op.f("uq_reports_reporter_id_target_hash_reason"),
        ),
    )
    op.create_table(
        "retained_matches",
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("owner_hash", sa.LargeBinary(), nullable=False),
        sa.Column("twin_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["accounts.user_id"],
            name=op.f("fk_retained_matches_owner_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("match_id", name=op.f("pk_retained_matches")),
    )
    op.create_index(op.f("ix_retained_matches_owner_hash"), "retained_matches", ["owner_hash"])
    op.create_index(
        op.f("ix_retained_matches_owner_id_ended_at"), "retained_matches", ["owner_id", "ended_at"]
    )
    op.create_index(op.f("ix_retained_matches_twin_hash"), "retained_matches", ["twin_hash"])
    op.create_table(
        "rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("kit_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(["kit_id"], ["purchases.kit_id"], name=op.f("fk_rooms_kit_id")),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_rooms_match_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rooms")),
        sa.UniqueConstraint("kit_id", name=op.f("uq_rooms_kit_id")),
    )
    op.create_index(op.f("ix_rooms_match_id"), "rooms", ["match_id"])
    op.create_index(
        "uq_rooms_open",
        "rooms",
        ["match_id"],
        unique=True,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_table(
        "twin_messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("match_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("template_id", sa.Text(), nullable=False),
        sa.Column("awaits_reply", sa.Boolean(), nullable=False),
        sa.Column("reply_to_id", sa.BigInteger(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["match_id"], ["matches.id"], name=op.f("fk_twin_messages_match_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["room_id"], ["rooms.id"], name=op.f("fk_twin_messages_room_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_twin_messages")),
    )
    op.create_index(op.f("ix_twin_messages_match_id_id"), "twin_messages", ["match_id", "id"])
    op.create_index(
        op.f("ix_twin_messages_room_id"),
        "twin_messages",
        ["room_id"],
        postgresql_where=sa.text("room_id IS NOT NULL"),
    )
    op.create_index(
        "ix_twin_messages_unanswered",
        "twin_messages",
        ["match_id"],
        postgresql_where=sa.text("awaits_reply"),
    )


def downgrade() -> None:
    op.drop_table("twin_messages")
    op.drop_table("rooms")
    op.drop_table("retained_matches")
    op.drop_table("reports")
    op.drop_table("quota_usages")
    op.drop_table("match_members")
    op.drop_table("suspensions")
    op.drop_table("matches")
    op.drop_table("blocks")
