from typing import Annotated

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, allow_view
from dhuri.ledger.entities import LEDGER_ENTRIES
from dhuri.statements import ledger_rows
from dhuri.statements.schemas import LedgerRowPage, RecentLedgerQuery

router = APIRouter(tags=["Ledger"])


@router.get("/recent-ledger-rows", response_model=LedgerRowPage)
def list_recent_ledger_rows(
    query: Annotated[RecentLedgerQuery, Query()],
    reader: Annotated[Reader, allow_view(LEDGER_ENTRIES)],
) -> Response:
    """List the newest rows of a party's or an account's ledger, with the running balance."""
    return reader.run_query(ledger_rows.list_recent_rows, query)
