"""The server and its maintenance commands: `python -m dhuri --help`."""

import json
import os
import sys
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from sqlalchemy import Engine
from sqlmodel import select

from dhuri.auth.credentials import assign_random_password
from dhuri.auth.identities import find_identity
from dhuri.backups.archive import MAX_EXPANSION_RATIO, RestoreError
from dhuri.backups.restore import restore_company
from dhuri.backups.schemas import BackupKind
from dhuri.backups.storage import MANUAL_RETENTION_COUNT, BackupStorage
from dhuri.core.database import create_database_engine, open_session
from dhuri.core.limits import MEGABYTE
from dhuri.core.settings import DatabaseSettings, Settings
from dhuri.core.tenancy import Company
from dhuri.invariants import find_invariant_violations
from dhuri.migrations.runner import upgrade_database
from dhuri.routes import build_openapi

# By default glibc gives each thread an arena, and keeps the largest buffers that each has freed.
MALLOC_ENVIRONMENT = {
    "MALLOC_ARENA_MAX": "1",
    "MALLOC_MMAP_THRESHOLD_": str(MEGABYTE),
    "MALLOC_TRIM_THRESHOLD_": str(2 * MEGABYTE),
}

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def connect_to_database() -> Engine:
    return create_database_engine(DatabaseSettings().database_url.get_secret_value())


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, worker_count: int = 2) -> None:
    """Serve the API over plain HTTP, for an HTTPS proxy to publish."""
    # Invalid settings must end this process with their own message, before any worker starts.
    Settings()
    address = f"[{host}]:{port}" if ":" in host else f"{host}:{port}"
    options = ["--config=python:dhuri.gunicorn_config", f"--bind={address}"]
    command = [sys.executable, "-m", "gunicorn", *options, f"--workers={worker_count}"]
    os.execve(sys.executable, command, MALLOC_ENVIRONMENT | os.environ)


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
def create_backups() -> None:
    """Back up every company into DATA_DIRECTORY, and print the paths."""
    engine = connect_to_database()
    with open_session(engine) as session:
        companies = session.exec(select(Company.id, Company.name)).all()
    for company_id, name in companies:
        storage = BackupStorage(engine, DatabaseSettings().data_directory, company_id)
        backup = storage.create_backup(BackupKind.MANUAL, MANUAL_RETENTION_COUNT)
        typer.echo(f"{name}: {storage.get_path(backup)}")


@cli.command()
def restore_backup(
    backup_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    max_expansion_ratio: Annotated[
        int, typer.Option(min=1, help="Refuse a ZIP that expands to more times its own size.")
    ] = MAX_EXPANSION_RATIO,
) -> None:
    """Load the ZIP at BACKUP_PATH into a server that lacks its company."""
    try:
        result = restore_company(
            connect_to_database(), Settings(), backup_path, max_expansion_ratio
        )
    except RestoreError as error:
        typer.echo(f"Nothing was restored: {error}", err=True)
        raise typer.Exit(1) from error
    manifest = result.manifest
    typer.echo(f"Restored {manifest.company_name} as of {manifest.created_at:%Y-%m-%d %H:%M} UTC.")
    for instruction in result.owner_instructions:
        typer.echo(f"Owner {instruction}")


@cli.command()
def reset_password(identifier: str) -> None:
    """Print a new password for IDENTIFIER: an e-mail address, or a phone number with +91."""
    with open_session(connect_to_database()) as session, session.begin():
        identity = find_identity(session, identifier)
        if identity is None:
            raise typer.BadParameter(f"no account has identifier {identifier!r}")
        password = assign_random_password(session, identity)
    typer.echo(f"{identity.name}: sign in with password {password}")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI description to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_openapi(), indent=1) + "\n")


if __name__ == "__main__":
    cli()
