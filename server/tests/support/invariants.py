"""Runs the server's invariant checks, and alters stored rows so that they fail."""

import re
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from typer.testing import CliRunner

from dhuri.__main__ import cli
from dhuri.backups.export import list_company_tables
from dhuri.domains import DOMAINS
from tests.support.database import record_queries


class InvariantChecker:
    """Finds what `find_invariant_violations` finds, without querying empty tables.

    A check passes on a new company. It gets the same rows, and so also passes, on any company that
    has no row in the tables that it read there.
    """

    def __init__(self, new_company_owner):
        with new_company_owner.open_read_context() as context:
            self.table_names_by_check = {
                check: find_table_names(new_company_owner.engine, context, check)
                for domain in DOMAINS
                for check in domain.invariant_checks
            }
        table_names = set().union(*self.table_names_by_check.values())
        self.has_rows_statement = select(
            *(
                exists().where(table.c.company_id == bindparam("company_id")).label(table.name)
                for table in list_company_tables()
                if table.name in table_names
            )
        )

    def find_violations(self, client):
        with client.open_read_context() as context:
            parameters = {"company_id": context.company.id}
            has_rows = context.session.connection().execute(self.has_rows_statement, parameters)
            used_names = {name for name, value in has_rows.mappings().one().items() if value}
            return [
                violation
                for check, table_names in self.table_names_by_check.items()
                if table_names & used_names
                for violation in check(context)
            ]


def find_table_names(engine, context, check):
    with record_queries(engine) as statements:
        assert list(check(context)) == []
    words = set(re.findall(r"\w+", " ".join(statements)))
    table_names = words & {table.name for table in list_company_tables()}
    assert table_names, f"{check.__name__} reads no company table"
    return table_names


def run_verify_command(settings, client):
    runner = CliRunner(env={"DATABASE_URL": settings.database_url.get_secret_value()})
    return runner.invoke(cli, ["verify-invariants", "--company-id", client.company_id])


def add_to_column(client, column, amount):
    """Add `amount` to `column` in every row of the company, bypassing the services."""
    statement = update(column.class_).filter_by(company_id=UUID(client.company_id))
    with client.engine.begin() as connection:
        connection.execute(statement.values({column: column + amount}))
