"""Add deletion requests, and a label to invites."""

import sqlalchemy as sa
from alembic import op

revision = "privacy"
down_revision = "ticket_search"


def upgrade() -> None:
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("done_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_index(
        "ix_deletion_requests_pending",
        "deletion_requests",
        ["requested_at"],
        postgresql_where=sa.text("done_at IS NULL"),
    )
    op.add_column("invites", sa.Column("label", sa.Text(), server_default="", nullable=False))
    op.create_index(op.f("ix_profiles_created_at_id"), "profiles", ["created_at", "id"])


def downgrade() -> None:
    op.drop_index(op.f("ix_profiles_created_at_id"), table_name="profiles")
    op.drop_column("invites", "label")
    op.drop_table("deletion_requests")
