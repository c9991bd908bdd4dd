"""Create referrals, rewards, the points ledger and content"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "rewards"
down_revision = "media"


def upgrade() -> None:
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("referrer_id", sa.Uuid(), nullable=True),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("friend_id", sa.Uuid(), nullable=True),
        sa.Column("friend_name", sa.Text(), nullable=True),
        sa.Column("friend_phone", sa.Text(), nullable=True),
        sa.Column("consent", sa.Boolean(), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("points_awarded", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("consent", name=op.f("ck_referrals_consent_given")),
        sa.ForeignKeyConstraint(
            ["friend_id"], ["profiles.id"], name=op.f("fk_referrals_friend_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["referrer_id"],
            ["profiles.id"],
            name=op.f("fk_referrals_referrer_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrals")),
    )
    op.create_index(op.f("ix_referrals_friend_id"), "referrals", ["friend_id"])
    op.create_index(
        op.f("ix_referrals_referrer_id_created_at_id"),
        "referrals",
        ["referrer_id", "created_at", "id"],
    )
    op.create_index(
        op.f("ix_referrals_status_created_at_id"), "referrals", ["status", "created_at", "id"]
    )
    op.create_index(
        "uq_referrals_active_friend_phone",
        "referrals",
        ["friend_phone"],
        unique=True,
        postgresql_where=sa.text("status <> 'rejected'"),
    )
    op.create_table(
        "content",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("language", sa.String(32), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("file_key", sa.Text(), nullable=True),
        sa.Column("cover", sa.String(32), nullable=False),
        sa.Column("calculator", sa.String(32), nullable=True),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("tags_text", sa.Text(), nullable=False),
        sa.Column("reading_minutes", sa.Integer(), nullable=True),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce(title, '') || ' ' || coalesce(summary, '') || ' ' "
                "|| coalesce(tags_text, '') || ' ' || coalesce(body, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["file_key"], ["media_files.file_key"], name=op.f("fk_content_file_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_content")),
    )
    op.create_index(op.f("ix_content_file_key"), "content", ["file_key"])
    op.create_index(
        op.f("ix_content_language_kind_published_at_id"),
        "content",
        ["language", "kind", "published_at", "id"],
    )
    op.create_index(
        "ix_content_search_text",
        "content",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "rewards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("points_cost", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("points_cost > 0", name=op.f("ck_rewards_points_cost_positive")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_rewards_stock_not_negative")),
        sa.ForeignKeyConstraint(
            ["image_key"], ["media_files.file_key"], name=op.f("fk_rewards_image_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rewards")),
    )
    op.create_index(op.f("ix_rewards_image_key"), "rewards", ["image_key"])
    op.create_index(op.f("ix_rewards_points_cost_id"), "rewards", ["points_cost", "id"])
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("reward_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["reward_id"], ["rewards.id"], name=op.f("fk_redemptions_reward_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_redemptions_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
    )
    op.create_index(
        op.f("ix_redemptions_status_created_at_id"), "redemptions", ["status", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_redemptions_user_id_created_at_id"), "redemptions", ["user_id", "created_at", "id"]
    )
    op.create_table(
        "points_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("balance_after", sa.Integer(), nullable=False),
        sa.Column("referral_id", sa.Uuid(), nullable=True),
        sa.Column("redemption_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"],
            ["profiles.id"],
            name=op.f("fk_points_entries_profile_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["redemption_id"], ["redemptions.id"], name=op.f("fk_points_entries_redemption_id")
        ),
        sa.ForeignKeyConstraint(
            ["referral_id"], ["referrals.id"], name=op.f("fk_points_entries_referral_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_entries")),
        sa.UniqueConstraint(
            "redemption_id", "kind", name=op.f("uq_points_entries_redemption_id_kind")
        ),
        sa.UniqueConstraint("referral_id", name=op.f("uq_points_entries_referral_id")),
    )
    op.create_index(
        op.f("ix_points_entries_profile_id_created_at_id"),
        "points_entries",
        ["profile_id", "created_at", "id"],
    )


def downgrade() -> None:
    op.drop_table("points_entries")
    op.drop_table("redemptions")
    op.drop_table("rewards")
    op.drop_table("content")
    op.drop_table("referrals")
