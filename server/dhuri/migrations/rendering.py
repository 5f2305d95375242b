"""Writes plain SQLAlchemy types into revisions, so that they do not import application code."""

from typing import Any, Literal

from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum
from sqlmodel.sql.sqltypes import AutoString

from dhuri.core.columns import BinaryUuid, MicrosecondDateTime


def render_item(_: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    if isinstance(item, BinaryUuid):
        return "sa.BINARY(16)"
    if isinstance(item, MicrosecondDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    if isinstance(item, AutoString | Enum):
        return f"sa.String({item.length})"
    return False
