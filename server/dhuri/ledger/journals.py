"""Journal entries, transfers between cash and bank, and opening balances."""

from uuid import UUID

from sqlalchemy import func, select

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.numbering import SeriesKind
from dhuri.core.context import ReadContext, WriteContext, build_not_found_error
from dhuri.core.entities import ENTITIES
from dhuri.core.errors import ConflictError, InvalidInputError
from dhuri.core.money import format_money, sum_decimals
from dhuri.ledger.accounts import load_accounts_by_code, require_usable_account
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.entities import ACCOUNTS, LEDGER_ENTRIES
from dhuri.ledger.models import (
    MONEY_GROUPS,
    Account,
    AccountGroup,
    Journal,
    JournalKind,
    JournalLine,
)
from dhuri.ledger.posting import PARTY_ACCOUNTS, LedgerLine, net_lines, post_ledger_lines
from dhuri.ledger.restrictions import require_pay_account_access
from dhuri.ledger.schemas import JournalCreate, JournalLineCreate, VoucherReversal
from dhuri.ledger.vouchers import (
    add_voucher,
    build_open_item,
    build_posting_source,
    reverse_voucher,
)

JOURNAL_SERIES = {
    JournalKind.GENERAL: SeriesKind("journal", "JV"),
    JournalKind.TRANSFER: SeriesKind("money_transfer", "CT"),
    JournalKind.OPENING_BALANCE: SeriesKind("opening_balance", "OB"),
}
JOURNAL_LABELS = {
    JournalKind.GENERAL: "Journal",
    JournalKind.TRANSFER: "Transfer",
    JournalKind.OPENING_BALANCE: "Opening balance",
}


def create_manual_journal(context: WriteContext, body: JournalCreate) -> Journal:
    if body.kind == JournalKind.OPENING_BALANCE:
        require_no_opening_documents(context, body)
    return create_journal(context, body)


def require_no_opening_documents(context: ReadContext, body: JournalCreate) -> None:
    """Refuse a party whose opening invoices, bills or notes already carry its balance.

    With a `reference` the journal is one old bill, which only a document of that number repeats.
    """
    party_entries, opening_entries = LEDGER_ENTRIES.table.c, LEDGER_ENTRIES.table.alias().c
    statement = (
        select(party_entries.ref_number)
        .where(
            party_entries.company_id == context.company.id,
            party_entries.party_id.in_([line.party_id for line in body.lines if line.party_id]),
            party_entries.ref_type == "document",
            opening_entries.company_id == context.company.id,
            opening_entries.account == AccountCode.OPENING_BALANCE.value,
            opening_entries.ref_id == party_entries.ref_id,
        )
        .group_by(party_entries.ref_id, party_entries.ref_number)
        # The entries of a cancelled document sum to zero.
        .having(func.sum(party_entries.debit - party_entries.credit) != 0)
    )
    message = (
        "This party's unpaid invoices or bills are imported already, so an opening balance "
        "would count them twice."
    )
    if body.reference:
        statement = statement.where(party_entries.ref_number == body.reference)
        message = f"{body.reference} is imported already."
    if context.fetch_rows(statement.limit(1)):
        raise ConflictError(message, code="has_opening_documents")


def create_journal(context: WriteContext, body: JournalCreate) -> Journal:
    branch = get_branch_or_default(context, body.branch_id)
    validate_journal(context, body)
    ledger_lines = [
        LedgerLine(line.account, line.debit - line.credit, branch.id, line.party_id)
        for line in body.lines
    ]
    if not net_lines(ledger_lines):
        raise InvalidInputError("Debit and credit different accounts.", field="lines")

    journal = Journal(
        **body.model_dump(exclude={"lines", "branch_id"}),
        branch_id=branch.id,
        total=sum_decimals(line.debit for line in body.lines),
    )
    add_voucher(context, journal, JOURNAL_SERIES[body.kind])
    context.replace_children(
        JournalLine, journal.id, [JournalLine(**line.model_dump()) for line in body.lines], []
    )
    context.add_rows(
        build_open_item(journal, line.id, ledger_line, line.due_date)
        for line, ledger_line in zip(body.lines, ledger_lines, strict=True)
        if line.party_id
    )
    source = build_posting_source(journal, JOURNAL_LABELS[body.kind])
    post_ledger_lines(context, source, ledger_lines)
    return journal


def reverse_journal(context: WriteContext, journal_id: UUID, body: VoucherReversal) -> Journal:
    journal = context.get_row(Journal, journal_id)
    reverse_voucher(context, journal, body)
    return journal


def validate_journal(context: ReadContext, body: JournalCreate) -> None:
    party_ids = [line.party_id for line in body.lines if line.party_id]
    context.get_rows(ENTITIES["parties"].model, party_ids, "lines")
    accounts_by_code = load_accounts_by_code(context)
    groups = MONEY_GROUPS if body.kind == JournalKind.TRANSFER else tuple(AccountGroup)
    for index, line in enumerate(body.lines):
        account = accounts_by_code.get(line.account)
        if account is None:
            raise build_not_found_error(ACCOUNTS, f"lines.{index}.account")
        require_usable_account(account, groups, f"lines.{index}.account")
        require_pay_account_access(context.caller, account, f"lines.{index}.account")
        validate_line(line, account, f"lines.{index}")

    if difference := sum_decimals(line.debit - line.credit for line in body.lines):
        raise InvalidInputError(
            f"Debits and credits differ by {format_money(abs(difference))}.", field="lines"
        )


def validate_line(line: JournalLineCreate, account: Account, field_prefix: str) -> None:
    if account.group == AccountGroup.STOCK_IN_HAND or account.code == AccountCode.INTER_BRANCH:
        raise InvalidInputError(
            f"{account.name} is posted automatically, so it takes no journal entry.",
            field=f"{field_prefix}.account",
        )
    if (account.code in PARTY_ACCOUNTS) != bool(line.party_id):
        message = f"{account.name} takes no party." if line.party_id else "Choose a party."
        raise InvalidInputError(message, field=f"{field_prefix}.party_id")
    if bool(line.debit) == bool(line.credit):
        raise InvalidInputError("Enter either a debit or a credit.", field=f"{field_prefix}.debit")
