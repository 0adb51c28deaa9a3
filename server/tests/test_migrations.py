from alembic import command

from dev.databases import build_alembic_config


def test_migrations_match_the_models(settings):
    command.check(build_alembic_config(settings.database_url))
