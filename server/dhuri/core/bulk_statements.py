"""Statements that write many rows at once. Each is cached, because building it is slow."""

from functools import lru_cache, partial
from typing import Any

from sqlalchemy import BindParameter, Dialect, Executable, Table, bindparam, case, text, update
from sqlalchemy.dialects import mysql

from dhuri.core.tables import TenantRow


@lru_cache(maxsize=4)
def build_case_update(table: Table, field_names: tuple[str, ...], row_count: int) -> Executable:
    """Build an UPDATE with the parameters `id_{index}` and `{field_name}_{index}` per row."""
    parameters = {
        name: [bindparam(f"{name}_{index}", type_=table.c[name].type) for index in range(row_count)]
        for name in ("id", *field_names)
    }
    assignments = {
        name: case(*zip(parameters["id"], parameters[name], strict=True), value=table.c.id)
        for name in field_names
    }
    return update(table).where(table.c.id.in_(parameters["id"])).values(assignments)


@lru_cache(maxsize=64)
def build_upsert(
    dialect: Dialect,
    model: type[TenantRow],
    inserted_fields: tuple[str, ...],
    replaced_fields: tuple[str, ...],
    added_fields: tuple[str, ...],
) -> Executable:
    table = model.__table__
    statement = mysql.insert(table)
    replacements = {name: statement.inserted[name] for name in replaced_fields}
    additions = {name: table.c[name] + statement.inserted[name] for name in added_fields}
    compiled = statement.on_duplicate_key_update({**replacements, **additions}).compile(
        dialect=dialect, column_keys=inserted_fields
    )
    # SQLAlchemy recompiles ON DUPLICATE KEY UPDATE on every execution, but caches a text().
    sql = str(compiled) % {name: f":{name}" for name in compiled.params}
    return text(sql).bindparams(*(build_field_parameter(model, name) for name in compiled.params))


def build_field_parameter(model: type[TenantRow], name: str) -> BindParameter[Any]:
    get_default = partial(model.model_fields[name].get_default, call_default_factory=True)
    return bindparam(name, type_=model.__table__.c[name].type, callable_=get_default)
