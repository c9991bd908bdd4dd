"""Index the staff queue's customer replies by category."""

import sqlalchemy as sa
from alembic import op

revision = "replied_queue"
down_revision = "privacy"

INDEX_NAME = "ix_tickets_queue_replied_by_category"


def upgrade() -> None:
    op.create_index(
        INDEX_NAME,
        "tickets",
        ["category", "is_urgent", "customer_activity_at", "number"],
        postgresql_where=sa.text("has_customer_reply"),
    )


def downgrade() -> None:
    op.drop_index(INDEX_NAME, table_name="tickets")
