from sqlalchemy import bindparam
from sqlmodel import col

from dhuri.companies.branches import get_branch_or_default
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import sum_decimals
from dhuri.imports.opening_balances import build_opening_lines, offset_opening_documents
from dhuri.imports.rows import import_rows_in_savepoints
from dhuri.imports.schemas import ImportOutcome, PartyImport, PartyImportRow, RowStatus
from dhuri.ledger.chart import get_default_party_account
from dhuri.ledger.journals import create_journal
from dhuri.ledger.models import JournalKind
from dhuri.ledger.opening_items import IS_OPENING_BALANCE, list_journal_items
from dhuri.ledger.permissions import JOURNAL_CREATE
from dhuri.ledger.schemas import JournalCreate
from dhuri.parties.models import Party
from dhuri.parties.parties import create_party
from dhuri.parties.permissions import PARTY_CREATE

HAS_NAME = col(Party.name) == bindparam("name")


def import_parties(context: WriteContext, body: PartyImport) -> ImportOutcome:
    """A stored party is not changed, but gains the row's opening balance if it has none."""
    context.caller.require_permission(PARTY_CREATE)
    get_branch_or_default(context, body.branch_id)

    def import_row(row: PartyImportRow) -> RowStatus:
        stored_party = find_party(context, row.name, row.gstin)
        party = stored_party or create_party(context, row)
        status = RowStatus.EXISTING
        if row.opening_balance:
            status = import_opening_balance(context, body, party, row)
        return status if stored_party else RowStatus.ADDED

    return import_rows_in_savepoints(context, body.rows, import_row)


def find_party(context: ReadContext, name: str, gstin: str | None) -> Party | None:
    """Match by name. Parties of one name are distinct only where their GSTINs differ."""
    named_parties = context.list_rows(Party, HAS_NAME, name=name)
    matches = [party for party in named_parties if party.gstin == gstin] or [
        party for party in named_parties if not (gstin and party.gstin)
    ]
    if len(matches) > 1:
        raise InvalidInputError(
            f'Several parties are named "{name}". Give the GSTIN, or rename one.'
        )
    return matches[0] if matches else None


def import_opening_balance(
    context: WriteContext, body: PartyImport, party: Party, row: PartyImportRow
) -> RowStatus:
    """Post the part of the row's balance that the party's typed old bills do not hold."""
    context.caller.require_permission(JOURNAL_CREATE)
    items = list_journal_items(context, party.id, IS_OPENING_BALANCE)
    amount = row.opening_balance - sum_decimals(item.amount for item in items)
    if not amount:
        return RowStatus.EXISTING
    if any(not item.reference for item in items):
        raise ConflictError(
            f"{party.name} already has a different opening balance. Reverse that entry first."
        )

    account = get_default_party_account(party)
    journal = JournalCreate(
        kind=JournalKind.OPENING_BALANCE,
        date=body.date,
        branch_id=body.branch_id,
        lines=build_opening_lines(party.id, account, amount),
    )
    create_journal(context, journal)
    offset_opening_documents(context, party.id)
    return RowStatus.UPDATED
