from alembic import context
from sqlmodel import SQLModel

import dhuri.domains  # noqa: F401 - registers every table on SQLModel.metadata
from dhuri.core.database import create_database_engine
from dhuri.core.settings import DatabaseSettings
from dhuri.migrations.rendering import render_item

engine = context.config.attributes.get("engine") or create_database_engine(
    DatabaseSettings().database_url.get_secret_value()
)

with engine.connect() as connection:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
