"""Runs Alembic without `alembic.ini`, so that an installed wheel can migrate."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine


def build_alembic_config(engine: Engine) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "dhuri:migrations")
    return config


def upgrade_database(engine: Engine) -> None:
    command.upgrade(build_alembic_config(engine), "head")
