"""Distinguishes a database outage from a statement that would fail every time."""

from pymysql.constants import CR, ER
from sqlalchemy import exc

MARIADB_CONNECTION_KILLED = 1927

# PyMySQL raises OperationalError for every code that it does not classify, so the type is no guide.
TRANSIENT_ERROR_CODES = frozenset(
    {
        CR.CR_SERVER_GONE_ERROR,
        CR.CR_SERVER_LOST,
        ER.DISK_FULL,
        ER.LOCK_DEADLOCK,
        ER.LOCK_WAIT_TIMEOUT,
        ER.OPTION_PREVENTS_STATEMENT,  # read_only, during a failover
        ER.QUERY_INTERRUPTED,
        ER.RECORD_FILE_FULL,
        ER.SERVER_SHUTDOWN,
        MARIADB_CONNECTION_KILLED,
    }
)


def get_error_code(error: exc.DBAPIError) -> object:
    return error.orig.args[0] if error.orig and error.orig.args else None


def is_transient_database_error(error: Exception) -> bool:
    """A device retries such an error without limit, which would block its queue on any other."""
    if not isinstance(error, exc.DBAPIError):
        return isinstance(error, exc.TimeoutError)
    # `statement` is None for a failure to connect or to commit.
    return (
        error.connection_invalidated
        or error.statement is None
        or get_error_code(error) in TRANSIENT_ERROR_CODES
    )
