"""Copies the rows of a new company, which is several times faster than `POST /companies`."""

import re
import secrets
from dataclasses import dataclass

from sqlalchemy.schema import sort_tables

from dhuri.auth.models import Identity
from dhuri.backups.export import list_company_tables

# The last group of a UUID is random, and has the same digits in a binary literal and in JSON.
# Replacing only that group keeps the order of the ids.
ID_SUFFIX_LENGTH = 12
SUFFIX_PLACEHOLDER = "<id_suffix>"


@dataclass(frozen=True)
class CompanyTemplate:
    insert_statements: list[str]

    def insert_copy(self, connection):
        """Insert the rows with new ids, and return the suffix that those ids share."""
        id_suffix = secrets.token_hex(ID_SUFFIX_LENGTH // 2)
        for statement in self.insert_statements:
            connection.exec_driver_sql(
                statement.replace(SUFFIX_PLACEHOLDER, id_suffix),
                execution_options={"no_parameters": True},
            )
        return id_suffix


def replace_id_suffix(row_id, id_suffix):
    return str(row_id)[:-ID_SUFFIX_LENGTH] + id_suffix


def build_company_template(engine, company_id, auth_subject):
    """Read the rows of the company and of the identity `auth_subject`."""
    with engine.connect() as connection, connection.connection.cursor() as cursor:
        statements = {
            table: statement
            for table in list_company_tables()
            if (statement := build_insert(cursor, table, "company_id", company_id))
        }
        identities = Identity.__table__
        statements[identities] = build_insert(cursor, identities, "id", auth_subject)
    ids = re.findall(r"x'([0-9a-f]{32})'", "".join(statements.values()))
    suffixes = {row_id[-ID_SUFFIX_LENGTH:] for row_id in ids if int(row_id, 16)}
    suffix_pattern = re.compile("|".join(suffixes))
    return CompanyTemplate(
        [
            suffix_pattern.sub(SUFFIX_PLACEHOLDER, statements[table])
            for table in sort_tables(statements)
        ]
    )


def build_insert(cursor, table, key_name, key):
    """Return an INSERT of the rows of `table` whose column `key_name` is `key`, or None."""
    names = ", ".join(f"`{column.name}`" for column in table.c if not column.computed)
    cursor.execute(f"SELECT {names} FROM {table.name} WHERE {key_name} = %s", [key.bytes])
    rows = [", ".join(format_literal(cursor, value) for value in row) for row in cursor]
    return f"INSERT INTO {table.name} ({names}) VALUES ({'), ('.join(rows)})" if rows else None


def format_literal(cursor, value):
    return f"x'{value.hex()}'" if isinstance(value, bytes) else cursor.mogrify("%s", [value])
