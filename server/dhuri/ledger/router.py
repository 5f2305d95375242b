from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from dhuri.core.access import Reader, Writer, allow_read, allow_view, allow_write
from dhuri.core.pagination import PageQuery, list_page
from dhuri.core.records import get_record
from dhuri.ledger import accounts, balances, journals, lock_date
from dhuri.ledger.entities import ACCOUNTS, JOURNALS, LEDGER_ENTRIES, OPEN_ITEMS, PARTY_BALANCES
from dhuri.ledger.permissions import ACCOUNT_MANAGE, JOURNAL_CREATE, LEDGER_LOCK, LEDGER_VIEW
from dhuri.ledger.schemas import (
    AccountBalances,
    AccountCreate,
    AccountUpdate,
    JournalCreate,
    JournalQuery,
    LedgerEntryQuery,
    LockDate,
    PartyPageQuery,
    VoucherReversal,
)

router = APIRouter(tags=["Ledger"])

AccountReader = Annotated[Reader, allow_view(ACCOUNTS)]
AccountWriter = Annotated[Writer, allow_write(ACCOUNT_MANAGE)]
JournalReader = Annotated[Reader, allow_view(JOURNALS)]
JournalWriter = Annotated[Writer, allow_write(JOURNAL_CREATE)]


@router.get("/accounts", response_model=ACCOUNTS.page_schema)
def list_accounts(query: Annotated[PageQuery, Query()], reader: AccountReader) -> Response:
    return reader.run_query(list_page, ACCOUNTS, query, sort_field="name")


@router.get("/accounts/{account_id}", response_model=ACCOUNTS.read_schema)
def get_account(account_id: UUID, reader: AccountReader) -> Response:
    return reader.run_query(get_record, ACCOUNTS, account_id)


@router.post("/accounts", status_code=201, response_model=ACCOUNTS.read_schema)
def create_account(body: AccountCreate, writer: AccountWriter) -> Response:
    return writer.run_service(accounts.create_account, body)


@router.patch("/accounts/{account_id}", response_model=ACCOUNTS.read_schema)
def update_account(account_id: UUID, body: AccountUpdate, writer: AccountWriter) -> Response:
    return writer.run_service(accounts.update_account, account_id, body)


@router.get("/account-balances", response_model=AccountBalances)
def get_account_balances(reader: Annotated[Reader, allow_read(LEDGER_VIEW)]) -> Response:
    return reader.run_query(balances.get_visible_balances)


@router.get("/journals", response_model=JOURNALS.page_schema)
def list_journals(query: Annotated[JournalQuery, Query()], reader: JournalReader) -> Response:
    return reader.run_query(list_page, JOURNALS, query, sort_field="date", is_descending=True)


@router.get("/journals/{journal_id}", response_model=JOURNALS.read_schema)
def get_journal(journal_id: UUID, reader: JournalReader) -> Response:
    return reader.run_query(get_record, JOURNALS, journal_id)


@router.post("/journals", status_code=201, response_model=JOURNALS.read_schema)
def create_journal(body: JournalCreate, writer: JournalWriter) -> Response:
    return writer.run_service(journals.create_manual_journal, body)


@router.post("/journals/{journal_id}/reverse", response_model=JOURNALS.read_schema)
def reverse_journal(journal_id: UUID, body: VoucherReversal, writer: JournalWriter) -> Response:
    return writer.run_service(journals.reverse_journal, journal_id, body)


@router.put("/lock-date", response_model=LockDate)
def set_lock_date(body: LockDate, writer: Annotated[Writer, allow_write(LEDGER_LOCK)]) -> Response:
    return writer.run_service(lock_date.set_lock_date, body)


@router.get("/ledger-entries", response_model=LEDGER_ENTRIES.page_schema)
def list_ledger_entries(
    query: Annotated[LedgerEntryQuery, Query()],
    reader: Annotated[Reader, allow_view(LEDGER_ENTRIES)],
) -> Response:
    return reader.run_query(list_page, LEDGER_ENTRIES, query, sort_field="date", is_descending=True)


@router.get("/party-balances", response_model=PARTY_BALANCES.page_schema)
def list_party_balances(
    query: Annotated[PartyPageQuery, Query()],
    reader: Annotated[Reader, allow_view(PARTY_BALANCES)],
) -> Response:
    return reader.run_query(list_page, PARTY_BALANCES, query)


@router.get("/open-items", response_model=OPEN_ITEMS.page_schema)
def list_open_items(
    query: Annotated[PartyPageQuery, Query()], reader: Annotated[Reader, allow_view(OPEN_ITEMS)]
) -> Response:
    return reader.run_query(list_page, OPEN_ITEMS, query, sort_field="date")
