"""Opens read and write contexts. Routes, jobs, commands and the demo data all start here."""

from collections.abc import Iterator
from contextlib import contextmanager

from pymysql.constants import ER
from sqlalchemy import Engine, bindparam, event
from sqlalchemy.exc import DBAPIError
from sqlmodel import Session, col, select

from dhuri.core.caller import Caller
from dhuri.core.change_tracking import ChangeTracker
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.database import open_session, open_snapshot_session
from dhuri.core.database_errors import get_error_code
from dhuri.core.errors import ApiError, ConflictError, InvalidInputError, NotFoundError
from dhuri.core.preloading import PreloadContext, Preloader
from dhuri.core.tenancy import Company

SELECT_COMPANY = select(Company).where(col(Company.id) == bindparam("id"))
LOCK_COMPANY = SELECT_COMPANY.with_for_update()


@contextmanager
def open_read_context(engine: Engine, caller: Caller) -> Iterator[ReadContext]:
    with open_snapshot_session(engine) as session:
        company = session.exec(SELECT_COMPANY, params={"id": caller.company_id}).one()
        yield ReadContext(session, caller, company)


@contextmanager
def open_write_context(
    engine: Engine, caller: Caller, preloader: Preloader | None = None
) -> Iterator[WriteContext]:
    """Lock the caller's company, and commit when the block ends without an exception.

    The lock serialises a company's writes, which gives gapless numbers, race-free stock checks
    and revisions in commit order. Do no network or file I/O inside the block.
    """
    with open_session(engine) as session:
        preload = preloader and preload_rows(session, caller, preloader)
        company = session.exec(LOCK_COMPANY, params={"id": caller.company_id}).one()
        with open_tracked_context(session, company, caller) as context:
            if preload:
                preload.transfer_current_results(context)
            yield context


def preload_rows(session: Session, caller: Caller, preloader: Preloader) -> PreloadContext:
    """The company is read first, so that its revisions are never newer than the rows."""
    company = session.exec(SELECT_COMPANY, params={"id": caller.company_id}).one()
    context = PreloadContext(session, caller, company)
    context.run_preloader(preloader)
    return context


@contextmanager
def open_new_company_context(
    engine: Engine, caller: Caller, company: Company
) -> Iterator[WriteContext]:
    """Insert `company` and its first rows in one transaction."""
    with open_session(engine) as session, open_tracked_context(session, company, caller) as context:
        context.add_row(company)
        yield context


@contextmanager
def open_tracked_context(
    session: Session, company: Company, caller: Caller
) -> Iterator[WriteContext]:
    tracker = ChangeTracker(company, caller)
    event.listen(session, "before_flush", tracker.track_flush)
    try:
        yield WriteContext(session, caller, company, tracker)
        session.flush()
        tracker.write_bookkeeping(session)
        session.commit()
    except DBAPIError as error:
        if api_error := translate_constraint_error(error):
            raise api_error from error
        raise


def translate_constraint_error(error: DBAPIError) -> ApiError | None:
    """Return the client error for a constraint that request data can violate, if it is one."""
    match get_error_code(error):
        case ER.DUP_ENTRY:
            return ConflictError("This record already exists.", code="duplicate")
        case ER.ROW_IS_REFERENCED_2:
            return ConflictError("This is in use, so it cannot be removed.", code="in_use")
        case ER.NO_REFERENCED_ROW_2:
            return NotFoundError("A record that this refers to was not found.")
        case ER.WARN_DATA_OUT_OF_RANGE:
            return InvalidInputError("An amount is too large. Check the quantities and rates.")
        case ER.DATA_TOO_LONG:
            return InvalidInputError("Some text is too long. Shorten it and try again.")
    return None
