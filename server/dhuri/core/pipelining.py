"""Lets Python prepare the next statement while the database runs a write.

A pipelined statement is sent at once, and its result is read before the connection sends anything
else. Statements therefore run in order, but an error is raised by the statement that follows.
"""

from contextlib import suppress
from typing import Any

from pymysql import DatabaseError
from pymysql.connections import Connection
from pymysql.constants import CLIENT
from pymysql.cursors import Cursor
from sqlalchemy import Engine, event
from sqlalchemy.engine.default import DefaultExecutionContext

PIPELINED = {"is_pipelined": True}
"""Execution options for a statement whose result and row count nobody reads."""


class PipelinedConnection(Connection):
    pipelined_cursor: Cursor | None = None

    def send_statement(self, statement: str, parameters: Any) -> None:
        # `execute` returns after the first result. PyMySQL reads the rest before its next command.
        cursor = self.cursor()
        cursor.execute(f"DO 0; {statement}", parameters)
        self.pipelined_cursor = cursor

    def rollback(self) -> None:
        """An unread error would be raised instead of the rollback, leaving the locks held."""
        cursor, self.pipelined_cursor = self.pipelined_cursor, None
        if cursor:
            with suppress(DatabaseError):
                cursor.close()
        super().rollback()


def enable_pipelining(engine: Engine) -> None:
    event.listen(engine, "do_connect", open_connection, named=True)
    event.listen(engine, "do_execute", execute_if_pipelined)


def open_connection(cparams: dict[str, Any], **_: object) -> PipelinedConnection:
    client_flag = cparams["client_flag"] | CLIENT.MULTI_STATEMENTS
    return PipelinedConnection(**cparams | {"client_flag": client_flag})


def execute_if_pipelined(
    cursor: Any, statement: str, parameters: Any, context: DefaultExecutionContext
) -> bool:
    """Return False to let SQLAlchemy execute `statement` itself."""
    if not context.execution_options.get("is_pipelined"):
        return False
    cursor.connection.send_statement(statement, parameters)
    return True
