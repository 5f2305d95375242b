"""Maintenance commands: `python -m dhuri --help`."""

import json
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import Engine
from sqlmodel import select

from dhuri.core.database import create_database_engine, open_session
from dhuri.core.settings import DatabaseSettings
from dhuri.core.tenancy import Company
from dhuri.invariants import find_invariant_violations
from dhuri.main import create_api
from dhuri.migrations.runner import upgrade_database

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def connect_to_database() -> Engine:
    return create_database_engine(DatabaseSettings().database_url.get_secret_value())


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database at DATABASE_URL up to the current schema."""
    upgrade_database(connect_to_database())


@cli.command()
def verify_invariants(
    company_id: Annotated[UUID | None, typer.Option(help="Default: every company.")] = None,
) -> None:
    """Check that stock, the ledger, tax and number series agree. Exit with 1 if they do not."""
    engine = connect_to_database()
    statement = select(Company.id, Company.name)
    if company_id:
        statement = statement.where(Company.id == company_id)
    with open_session(engine) as session:
        companies = session.exec(statement).all()
    if company_id and not companies:
        raise typer.BadParameter(f"no company has id {company_id}", param_hint="--company-id")

    violation_count = 0
    for checked_company_id, name in companies:
        violations = find_invariant_violations(engine, checked_company_id)
        violation_count += len(violations)
        typer.echo(f"{name} ({checked_company_id}): {len(violations)} violations")
        for violation in violations:
            typer.echo(f"  {violation}")
    raise typer.Exit(1 if violation_count else 0)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI description to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=1) + "\n")


if __name__ == "__main__":
    cli()
