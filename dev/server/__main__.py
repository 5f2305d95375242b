"""`python -m dev.server --help`"""

import signal
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import typer
import uvicorn
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.server.app import DATABASE_URL, create_dev_app
from dev.server.demo.loader import load_demo_company
from dhuri.core.database import create_database_engine
from dhuri.migrations.runner import upgrade_database
from tests.support.database import create_temporary_database

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def prepare_database() -> None:
    """Create and migrate the database at DATABASE_URL, and load the demo company once."""
    url = make_url(DATABASE_URL)
    try:
        with create_database_engine(
            url.set(database="").render_as_string(False)
        ).connect() as server:
            server.exec_driver_sql(f"CREATE DATABASE IF NOT EXISTS `{url.database}`")
    except OperationalError as error:
        sys.exit(
            f"Cannot use MySQL at {url} {error.orig}. Start it, or set DATABASE_URL to "
            "mysql://USER:PASSWORD@HOST:3306/dhuri_dev"
        )
    runtime = create_dev_app().state.runtime
    upgrade_database(runtime.engine)
    load_demo_company(runtime)


@cli.command()
def serve_api(port: int = 8000) -> None:
    """Serve the API on loopback, and restart it when its source changes."""
    uvicorn.run(
        "dev.server.app:create_dev_app",
        factory=True,
        port=port,
        reload=True,
        reload_dirs=["dhuri"],
        log_level="warning",
        timeout_graceful_shutdown=1,
    )


@cli.command()
def serve_temporary_api(port: int = 8000, demo: bool = False) -> None:
    """Serve the API on a new database, which is dropped on exit."""
    # Uvicorn raises SIGTERM again after its shutdown, which would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit(0))
    with create_temporary_database() as database_url, TemporaryDirectory() as data_directory:
        app = create_dev_app(database_url, Path(data_directory))
        if demo:
            load_demo_company(app.state.runtime)
        uvicorn.run(
            app, port=port, log_level="warning", timeout_graceful_shutdown=1, timeout_keep_alive=120
        )


if __name__ == "__main__":
    cli()
