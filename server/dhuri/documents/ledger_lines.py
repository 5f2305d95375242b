"""The ledger lines of a document, apart from its stock moves. No database access."""

from collections.abc import Iterator, Sequence
from decimal import Decimal

from dhuri.documents.kinds import NOTE_KINDS, SALES_KINDS, SETTLED_KINDS
from dhuri.documents.models import Document, DocumentKind, DocumentLine
from dhuri.documents.purchase_costs import calculate_line_cost
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.posting import PARTY_ACCOUNTS, LedgerLine

Debits = Iterator[tuple[str, Decimal]]
"""Pairs of account and amount. A negative amount is a credit."""

INPUT_ACCOUNTS = (AccountCode.INPUT_CGST, AccountCode.INPUT_SGST, AccountCode.INPUT_IGST)
OUTPUT_ACCOUNTS = (AccountCode.OUTPUT_CGST, AccountCode.OUTPUT_SGST, AccountCode.OUTPUT_IGST)
REVERSE_CHARGE_ACCOUNTS = (
    AccountCode.REVERSE_CHARGE_CGST,
    AccountCode.REVERSE_CHARGE_SGST,
    AccountCode.REVERSE_CHARGE_IGST,
)


def build_ledger_lines(document: Document, lines: Sequence[DocumentLine]) -> list[LedgerLine]:
    if document.to_branch_id:
        # A transfer posts only its tax, so the company's statements show no profit on it.
        branch_postings = [
            (document.branch_id, OUTPUT_ACCOUNTS, -1),
            (document.to_branch_id, INPUT_ACCOUNTS, 1),
        ]
        return [
            LedgerLine(account, amount, branch_id)
            for branch_id, accounts, sign in branch_postings
            for account, amount in iterate_tax_debits(document, accounts, sign)
        ]
    if document.kind not in SETTLED_KINDS:
        return []
    iterate_debits = iterate_invoice_debits if document.kind in SALES_KINDS else iterate_bill_debits
    sign = -1 if document.kind in NOTE_KINDS else 1
    return [
        LedgerLine(
            account,
            sign * amount,
            document.branch_id,
            document.party_id if account in PARTY_ACCOUNTS else None,
        )
        for account, amount in iterate_debits(document, lines)
    ]


def iterate_invoice_debits(document: Document, lines: Sequence[DocumentLine]) -> Debits:
    default_account = AccountCode.OPENING_BALANCE if document.is_opening else AccountCode.SALES
    yield AccountCode.RECEIVABLE, document.total
    yield AccountCode.ROUND_OFF, -document.round_off
    yield from iterate_tax_debits(document, OUTPUT_ACCOUNTS, sign=-1)
    for line in lines:
        yield line.account or default_account, -line.taxable


def iterate_bill_debits(document: Document, lines: Sequence[DocumentLine]) -> Debits:
    yield AccountCode.PAYABLE, document.tds - document.total
    yield AccountCode.TDS_PAYABLE, -document.tds
    yield AccountCode.ROUND_OFF, document.round_off
    if document.branch_gstin:
        yield from iterate_tax_debits(document, INPUT_ACCOUNTS, sign=1)
    if document.is_reverse_charge:
        yield from iterate_tax_debits(document, REVERSE_CHARGE_ACCOUNTS, sign=-1)
    for line in lines:
        cost = calculate_line_cost(document, line)
        value = cost if line.cleared_value is None else line.cleared_value
        yield line.account or get_purchase_account(document, line), value
        yield AccountCode.PRICE_DIFFERENCE, cost - value


def get_purchase_account(document: Document, line: DocumentLine) -> str:
    """For goods, return the account that the line's stock moves post against."""
    if document.is_opening:
        return AccountCode.OPENING_BALANCE
    if line.is_service:
        return AccountCode.PURCHASED_SERVICES
    if document.kind == DocumentKind.DEBIT_NOTE:
        return AccountCode.PRICE_DIFFERENCE
    return AccountCode.RECEIVED_NOT_BILLED


def iterate_tax_debits(document: Document, accounts: Sequence[str], sign: int) -> Debits:
    amounts = (sign * document.cgst, sign * document.sgst, sign * document.igst)
    return zip(accounts, amounts, strict=True)
