"""Add the extensions and the function behind diacritic-insensitive search."""

from alembic import op

revision = "search"
down_revision = "accounts"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # Generated columns need an immutable function, and unaccent is only stable. A RETURN body is
    # bound now, so it also works under the empty search_path of pg_restore.
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN lower(unaccent('unaccent'::regdictionary, normalize(value, NFC)))
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION normalize_search_text")
