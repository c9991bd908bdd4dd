"""Searches the whole database. Tables are read from PostgreSQL's catalog, so new ones count too."""

from sqlalchemy import text

LIST_TABLES = text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")

LIST_TABLES_THAT_REFER_TO_PROFILES = text(
    """
    WITH RECURSIVE referring (table_id) AS (
        SELECT 'profiles'::regclass::oid
        UNION
        SELECT conrelid FROM pg_constraint JOIN referring ON confrelid = table_id
    )
    SELECT table_id::regclass::text FROM referring
    """
)


async def dump_tables(session_factory, list_tables=LIST_TABLES):
    """Return the rows of each table as sorted JSON texts."""
    async with session_factory() as session:
        return {
            table: sorted(await session.scalars(text(f'SELECT to_jsonb(t)::text FROM "{table}" t')))
            for table in await session.scalars(list_tables)
        }


async def find_values(session_factory, values):
    """Return a (table, value) pair for each table that holds one of `values`, ignoring case."""
    return {
        (table, value)
        for table, rows in (await dump_tables(session_factory)).items()
        for value in values
        if value.lower() in "\n".join(rows).lower()
    }


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
