"""Keep tickets.search_text in step with the customer and the installation.

Searching one indexed column is what keeps the staff queue fast, and a generated column cannot read
other tables.
"""

from alembic import op

revision = "ticket_search"
down_revision = "service"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION set_ticket_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.search_text := normalize_search_text(concat_ws(
                ' ',
                NEW.number,
                (SELECT full_name || ' ' || phone FROM profiles WHERE id = NEW.customer_id),
                (SELECT address || ' ' || city FROM installations WHERE id = NEW.installation_id)
            ));
            RETURN NEW;
        END $$;

        CREATE TRIGGER set_search_text
        BEFORE INSERT OR UPDATE OF customer_id, installation_id, search_text ON tickets
        FOR EACH ROW EXECUTE FUNCTION set_ticket_search_text();

        CREATE FUNCTION refresh_ticket_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- Assigning the column fires set_search_text.
            UPDATE tickets SET search_text = '' WHERE NEW.id IN (customer_id, installation_id);
            RETURN NULL;
        END $$;

        CREATE TRIGGER refresh_ticket_search_text AFTER UPDATE OF full_name, phone ON profiles
        FOR EACH ROW EXECUTE FUNCTION refresh_ticket_search_text();

        CREATE TRIGGER refresh_ticket_search_text AFTER UPDATE OF address, city ON installations
        FOR EACH ROW EXECUTE FUNCTION refresh_ticket_search_text();
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION refresh_ticket_search_text, set_ticket_search_text CASCADE")
