from alembic import command

from promyk.migration import create_alembic_config


def test_migrations_match_the_models(settings):
    """command.check raises if autogenerate finds a difference."""
    assert command.check(create_alembic_config(settings)) is None
