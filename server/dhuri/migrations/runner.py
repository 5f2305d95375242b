"""Runs Alembic without `alembic.ini`, so that an installed wheel can migrate."""

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory
from sqlalchemy import Engine


def build_alembic_config(engine: Engine | None = None) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "dhuri:migrations")
    return config


def upgrade_database(engine: Engine, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(engine), revision)


def list_schema_revisions() -> list[str]:
    """Return this release's revisions, newest first."""
    scripts = ScriptDirectory.from_config(build_alembic_config())
    return [script.revision for script in scripts.walk_revisions()]
