"""Create leads and tombstones."""

import sqlalchemy as sa
from alembic import op

revision = "leads"
down_revision = "catalog"


def upgrade() -> None:
    op.create_table(
        "tombstones",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("table_name", "row_id", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "leads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("sales_id", sa.Uuid(), nullable=True),
        sa.Column("is_contact_request", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(coalesce(name, '') || ' ' || coalesce(phone, '') || ' ' || "
                "coalesce(city, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_leads_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sales_id"], ["profiles.id"], name=op.f("fk_leads_sales_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leads")),
    )
    op.create_index(
        "ix_leads_contact_requests",
        "leads",
        ["created_at", "id"],
        postgresql_where=sa.text("is_contact_request"),
    )
    op.create_index(op.f("ix_leads_created_at_id"), "leads", ["created_at", "id"])
    op.create_index(op.f("ix_leads_owner_id"), "leads", ["owner_id"])
    op.create_index(
        op.f("ix_leads_sales_id_created_at_id"), "leads", ["sales_id", "created_at", "id"]
    )
    op.create_index(
        "ix_leads_search_text",
        "leads",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_leads_unassigned",
        "leads",
        ["created_at", "id"],
        postgresql_where=sa.text("sales_id IS NULL"),
    )


def downgrade() -> None:
    op.drop_table("leads")
    op.drop_table("tombstones")
