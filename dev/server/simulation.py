"""The server side of dev/simulation. It owns a temporary database until stdin closes.

Each line of stdin is `[method_name, arguments]` of `Backend`, and gets one line of JSON on stdout.
"""

import json
import logging
import multiprocessing
import signal
import sys
from contextlib import suppress
from dataclasses import dataclass
from tempfile import TemporaryDirectory
from typing import Any
from uuid import UUID

import uvicorn
from pydantic_core import to_json
from sqlalchemy import Engine, select, text
from sqlalchemy.exc import OperationalError
from sqlmodel import SQLModel

from dev.server.app import build_test_router
from dev.server.fakes import FakeMessageSender
from dhuri.core.database import create_database_engine, open_session
from dhuri.core.idempotency import hash_request
from dhuri.core.models import Operation, Tombstone
from dhuri.core.settings import Settings
from dhuri.core.tenancy import Company
from dhuri.invariants import find_invariant_violations
from dhuri.main import create_app
from tests.support.database import create_temporary_database

OTHER_CONNECTION_IDS = text(
    "SELECT id FROM information_schema.processlist WHERE db = DATABASE() AND id != CONNECTION_ID()"
)


def serve_api(settings: Settings, port: int) -> None:
    # Each database outage would log a traceback per request. The oracle reports every 500.
    logging.disable()
    app = create_app(settings)
    app.include_router(build_test_router(FakeMessageSender()))
    uvicorn.run(app, port=port, timeout_keep_alive=120)


@dataclass
class Backend:
    engine: Engine
    data_directory: str

    def start_server(self, port: int, jwt_secret: str) -> None:
        settings = Settings(
            database_url=self.engine.url.render_as_string(hide_password=False),
            data_directory=self.data_directory,
            jwt_secret=jwt_secret,
            run_scheduled_jobs=False,
        )
        multiprocessing.Process(target=serve_api, args=(settings, port)).start()

    def is_server_running(self) -> bool:
        return bool(multiprocessing.active_children())

    def kill_server(self) -> None:
        """Send SIGKILL to the process of `start_server`."""
        for process in multiprocessing.active_children():
            process.kill()
            process.join()

    def kill_database_connections(self) -> None:
        """End every other connection to the temporary database, and its transaction."""
        with self.engine.connect() as connection:
            for connection_id in connection.scalars(OTHER_CONNECTION_IDS).all():
                # The connection may have closed since the query.
                with suppress(OperationalError):
                    connection.exec_driver_sql(f"KILL CONNECTION {connection_id}")

    def get_latest_revision(self, company_id: str) -> int:
        with open_session(self.engine) as session:
            return session.get_one(Company, UUID(company_id)).latest_revision

    def list_applied_operations(self) -> list[dict[str, Any]]:
        columns = Operation.__table__.c
        statement = select(columns.client_op_id, columns.revision, columns.request_hash)
        with self.engine.connect() as connection:
            rows = connection.execute(statement.where(columns.revision > 0)).mappings()
            return [dict(row) for row in rows]

    def list_row_ids(self) -> list[UUID]:
        """Return the id of every row that exists or was deleted."""
        id_columns = [table.c.id for table in SQLModel.metadata.tables.values() if "id" in table.c]
        id_columns.append(Tombstone.__table__.c.entity_id)
        with self.engine.connect() as connection:
            return [
                row_id for column in id_columns for row_id in connection.scalars(select(column))
            ]

    def hash_requests(self, requests: list[dict[str, Any]]) -> list[str]:
        return [
            hash_request(request["method"], request["path"], request.get("body", {}))
            for request in requests
        ]

    def find_invariant_violations(self, company_id: str) -> list[str]:
        return find_invariant_violations(self.engine, UUID(company_id))


def serve_commands() -> None:
    # Ctrl+C ends the parent, whose closed pipe then ends this process after its clean-up.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    with create_temporary_database() as database_url, TemporaryDirectory() as data_directory:
        backend = Backend(create_database_engine(database_url), data_directory)
        try:
            for line in sys.stdin:
                method_name, arguments = json.loads(line)
                print(to_json(getattr(backend, method_name)(**arguments)).decode(), flush=True)
        finally:
            backend.kill_server()


if __name__ == "__main__":
    serve_commands()
