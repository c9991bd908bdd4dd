"""Keep running totals of each salesperson's draft and sent quotes."""

import sqlalchemy as sa
from alembic import op

revision = "sales_totals"
down_revision = "rewards"

# The join skips a salesperson whose profile is being deleted.
ADD_TO_TOTALS = """
    INSERT INTO sales_totals AS totals (sales_id, draft_count, sent_count, sent_gross_pln)
    SELECT
        sales_id,
        {sign} * count(*) FILTER (WHERE status = 'draft'),
        {sign} * count(*) FILTER (WHERE status = 'sent'),
        {sign} * coalesce(sum(gross_pln) FILTER (WHERE status = 'sent'), 0)
    FROM {source} JOIN profiles ON profiles.id = sales_id
    GROUP BY sales_id
    ON CONFLICT (sales_id) DO UPDATE SET
        draft_count = totals.draft_count + excluded.draft_count,
        sent_count = totals.sent_count + excluded.sent_count,
        sent_gross_pln = totals.sent_gross_pln + excluded.sent_gross_pln
"""

TRANSITION_TABLES = {
    "insert": "NEW TABLE AS new_quotes",
    "update": "OLD TABLE AS old_quotes NEW TABLE AS new_quotes",
    "delete": "OLD TABLE AS old_quotes",
}


def upgrade() -> None:
    op.create_table(
        "sales_totals",
        sa.Column("sales_id", sa.Uuid(), nullable=False),
        sa.Column("draft_count", sa.Integer(), nullable=False),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.Column("sent_gross_pln", sa.Numeric(), nullable=False),
        sa.ForeignKeyConstraint(
            ["sales_id"], ["profiles.id"], name=op.f("fk_sales_totals_sales_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("sales_id", name=op.f("pk_sales_totals")),
    )
    op.execute(ADD_TO_TOTALS.format(sign=1, source="quotes"))

    op.execute(
        f"""
        CREATE FUNCTION update_sales_totals() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP <> 'INSERT' THEN {ADD_TO_TOTALS.format(sign=-1, source="old_quotes")}; END IF;
            IF TG_OP <> 'DELETE' THEN {ADD_TO_TOTALS.format(sign=1, source="new_quotes")}; END IF;
            RETURN NULL;
        END
        $$
        """
    )
    for event, tables in TRANSITION_TABLES.items():
        op.execute(
            f"CREATE TRIGGER update_sales_totals_on_{event} AFTER {event} ON quotes "
            f"REFERENCING {tables} FOR EACH STATEMENT EXECUTE FUNCTION update_sales_totals()"
        )

    op.drop_index(op.f("ix_quotes_sales_id_status_accepted_at"), table_name="quotes")
    op.create_index(op.f("ix_quotes_sales_id_accepted_at"), "quotes", ["sales_id", "accepted_at"])


def downgrade() -> None:
    op.drop_index(op.f("ix_quotes_sales_id_accepted_at"), table_name="quotes")
    op.create_index(
        op.f("ix_quotes_sales_id_status_accepted_at"),
        "quotes",
        ["sales_id", "status", "accepted_at"],
        postgresql_include=["gross_pln"],
    )
    op.execute("DROP FUNCTION update_sales_totals CASCADE")
    op.drop_table("sales_totals")
