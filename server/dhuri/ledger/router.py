from typing import Annotated

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, allow_view
from dhuri.core.pagination import PageQuery, list_page
from dhuri.ledger.entities import ACCOUNTS, LEDGER_ENTRIES, PARTY_BALANCES
from dhuri.ledger.schemas import LedgerEntryQuery, PartyBalanceQuery

router = APIRouter(tags=["Ledger"])


@router.get("/accounts", response_model=ACCOUNTS.page_schema)
def list_accounts(
    query: Annotated[PageQuery, Query()], reader: Annotated[Reader, allow_view(ACCOUNTS)]
) -> Response:
    return reader.run_query(list_page, ACCOUNTS, query, sort_field="name")


@router.get("/ledger-entries", response_model=LEDGER_ENTRIES.page_schema)
def list_ledger_entries(
    query: Annotated[LedgerEntryQuery, Query()],
    reader: Annotated[Reader, allow_view(LEDGER_ENTRIES)],
) -> Response:
    return reader.run_query(list_page, LEDGER_ENTRIES, query, sort_field="date", is_descending=True)


@router.get("/party-balances", response_model=PARTY_BALANCES.page_schema)
def list_party_balances(
    query: Annotated[PartyBalanceQuery, Query()],
    reader: Annotated[Reader, allow_view(PARTY_BALANCES)],
) -> Response:
    return reader.run_query(list_page, PARTY_BALANCES, query)
