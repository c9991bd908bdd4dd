"""Create quotes and their subsidies."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "quotes"
down_revision = "leads"


def upgrade() -> None:
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("sales_id", sa.Uuid(), nullable=True),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("contact_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("inputs", postgresql.JSONB(), nullable=False),
        sa.Column("items", postgresql.ARRAY(postgresql.JSONB(), dimensions=1), nullable=False),
        sa.Column("size_w", sa.Integer(), nullable=False),
        sa.Column("individual_design_reason", sa.Text(), nullable=True),
        sa.Column("gross_pln", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("subsidy_pln", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("net_pln", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("annual_savings_pln", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("payback_years", sa.Double(), nullable=True),
        sa.Column("result", postgresql.JSONB(), nullable=False),
        sa.CheckConstraint(
            "net_pln = gross_pln - subsidy_pln AND net_pln >= 0", name=op.f("ck_quotes_totals")
        ),
        sa.ForeignKeyConstraint(
            ["lead_id"], ["leads.id"], name=op.f("fk_quotes_lead_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["profiles.id"], name=op.f("fk_quotes_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["sales_id"], ["profiles.id"], name=op.f("fk_quotes_sales_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(op.f("ix_quotes_created_at_id"), "quotes", ["created_at", "id"])
    op.create_index(
        op.f("ix_quotes_lead_id_created_at_id"), "quotes", ["lead_id", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_quotes_owner_id_created_at_id"), "quotes", ["owner_id", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_quotes_sales_id_created_at_id"), "quotes", ["sales_id", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_quotes_sales_id_status_accepted_at"),
        "quotes",
        ["sales_id", "status", "accepted_at"],
        postgresql_include=["gross_pln"],
    )
    op.create_table(
        "quote_subsidies",
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("amount_pln", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["quote_id"],
            ["quotes.id"],
            name=op.f("fk_quote_subsidies_quote_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("quote_id", "program_id", name=op.f("pk_quote_subsidies")),
    )


def downgrade() -> None:
    op.drop_table("quote_subsidies")
    op.drop_table("quotes")
