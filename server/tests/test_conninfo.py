from psycopg.conninfo import conninfo_to_dict

from promyk.database import get_conninfo
from promyk.settings import DatabaseSettings


def test_conninfo_keeps_a_password_with_reserved_characters():
    settings = DatabaseSettings(database_url="postgresql://dev:p%40ss%20w%25rd@localhost/promyk")

    assert conninfo_to_dict(get_conninfo(settings))["password"] == "p@ss w%rd"


def test_conninfo_keeps_query_parameters():
    settings = DatabaseSettings(database_url="postgresql://localhost/promyk?sslmode=require")

    assert conninfo_to_dict(get_conninfo(settings))["sslmode"] == "require"
