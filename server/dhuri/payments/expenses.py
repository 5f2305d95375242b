"""Expenses with GST and TDS, paid at once or owed to a party."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from dhuri.companies.branches import get_branch_or_default
from dhuri.companies.models import Branch
from dhuri.companies.numbering import SeriesKind
from dhuri.core.context import ReadContext, WriteContext
from dhuri.core.dates import get_year_range
from dhuri.core.errors import InvalidInputError
from dhuri.documents.ledger_lines import INPUT_ACCOUNTS, REVERSE_CHARGE_ACCOUNTS
from dhuri.documents.self_invoices import allocate_self_invoice_number
from dhuri.documents.supplier_bills import (
    SupplierBill,
    register_duplicate_query,
    require_new_supplier_bill,
)
from dhuri.ledger.accounts import get_account, get_money_account, require_usable_account
from dhuri.ledger.chart import AccountCode
from dhuri.ledger.models import EXPENSE_GROUPS, AccountGroup, VoucherStatus
from dhuri.ledger.posting import LedgerLine, post_ledger_lines
from dhuri.ledger.restrictions import require_pay_account_access
from dhuri.ledger.schemas import VoucherReversal
from dhuri.ledger.vouchers import (
    add_voucher,
    build_open_item,
    build_posting_source,
    reverse_voucher,
)
from dhuri.parties.models import Party
from dhuri.payments.expense_tax import calculate_expense_amounts, resolve_input_credit
from dhuri.payments.models import Expense
from dhuri.payments.schemas import ExpenseCreate
from dhuri.tds.deductions import deduct_tds, reverse_tds

EXPENSE_SERIES = SeriesKind("expense", "EX")
DEBIT_GROUPS = (*EXPENSE_GROUPS, AccountGroup.FIXED_ASSETS)


def create_expense(context: WriteContext, body: ExpenseCreate) -> Expense:
    branch = get_branch_or_default(context, body.branch_id)
    account = get_account(context, body.account)
    require_usable_account(account, DEBIT_GROUPS, "account")
    require_pay_account_access(context.caller, account, "account")
    party = context.get_row(Party, body.party_id, "party_id") if body.party_id else None
    if body.payment_account:
        get_money_account(context, body.payment_account, "payment_account")
    if party is None and (body.tds_section or not body.payment_account):
        raise InvalidInputError("Choose the supplier.", field="party_id")

    expense = build_expense(body, branch, party)
    require_new_supplier_bill(context, build_supplier_bill(expense))
    add_voucher(context, expense, EXPENSE_SERIES)
    if expense.is_reverse_charge and expense.gst_rate:
        expense.self_invoice_number = allocate_self_invoice_number(
            context, expense.branch_gstin, expense.supplier_gstin, expense.date
        )
    source = build_posting_source(expense, account.name, expense.supplier_name)
    if party and body.deducts_tds:
        expense.tds_section = body.tds_section or party.tds_section
        expense.tds = deduct_tds(
            context, source, party, branch.id, expense.taxable, expense.tds_section
        )

    net_amount = expense.total - expense.tds
    lines = build_cost_lines(expense)
    if expense.payment_account:
        lines.append(LedgerLine(expense.payment_account, -net_amount, branch.id))
    elif party:
        party_line = LedgerLine(AccountCode.PAYABLE, -net_amount, branch.id, party.id)
        due_date = expense.supplier_bill_date + timedelta(days=party.credit_days)
        open_item = build_open_item(expense, expense.id, party_line, due_date)
        open_item.reference = expense.supplier_bill_number
        context.add_row(open_item)
        lines.append(party_line)
    post_ledger_lines(context, source, lines)
    return expense


def reverse_expense(context: WriteContext, expense_id: UUID, body: VoucherReversal) -> Expense:
    """The reversal takes the expense's own date, so that its GST and TDS leave that period."""
    expense = context.get_row(Expense, expense_id)
    if body.date not in (None, expense.date):
        raise InvalidInputError("An expense is reversed on its own date.", field="date")
    reverse_voucher(context, expense, body.model_copy(update={"date": expense.date}))
    reverse_tds(context, expense.id)
    return expense


def build_expense(body: ExpenseCreate, branch: Branch, party: Party | None) -> Expense:
    expense = Expense(
        **body.model_dump(exclude={"amount", "is_tax_inclusive", "deducts_tds", "tds_section"})
    )
    expense.branch_id = branch.id
    expense.branch_gstin = branch.gstin
    expense.place_of_supply = branch.state_code
    expense.supplier_bill_date = body.supplier_bill_date or body.date
    expense.supplier_state_code = (body.supplier_gstin or branch.state_code)[:2]
    if party:
        expense.supplier_name = party.name
        expense.supplier_gstin = party.gstin
        expense.supplier_state_code = party.state_code
    expense.has_input_credit = resolve_input_credit(expense, party)
    return expense.sqlmodel_update(
        calculate_expense_amounts(expense, party, body.amount, body.is_tax_inclusive)
    )


def build_supplier_bill(expense: Expense) -> SupplierBill:
    return SupplierBill(
        record_id=expense.id,
        party_id=expense.party_id,
        supplier_gstin=expense.supplier_gstin,
        number=expense.supplier_bill_number,
        bill_date=expense.supplier_bill_date,
    )


def select_duplicate_expenses(context: ReadContext, bill: SupplierBill) -> SelectOfScalar[str]:
    supplier_keys = {"party_id": bill.party_id, "supplier_gstin": bill.supplier_gstin}
    return select(Expense.number).where(
        Expense.company_id == context.company.id,
        or_(*(getattr(Expense, name) == value for name, value in supplier_keys.items() if value)),
        Expense.supplier_bill_number == bill.number,
        col(Expense.supplier_bill_date).between(*get_year_range(bill.bill_date)),
        Expense.status == VoucherStatus.POSTED,
    )


def build_cost_lines(expense: Expense) -> list[LedgerLine]:
    """Return every line except the one that credits cash, the bank or the supplier."""
    amounts: list[tuple[str, Decimal]] = [
        (expense.account, expense.taxable),
        (AccountCode.ROUND_OFF, expense.round_off),
        (AccountCode.TDS_PAYABLE, -expense.tds),
    ]
    taxes = (expense.cgst, expense.sgst, expense.igst)
    for tax, input_account, reverse_charge_account in zip(
        taxes, INPUT_ACCOUNTS, REVERSE_CHARGE_ACCOUNTS, strict=True
    ):
        amounts.append((input_account if expense.has_input_credit else expense.account, tax))
        if expense.is_reverse_charge:
            amounts.append((reverse_charge_account, -tax))
    return [LedgerLine(account, amount, expense.branch_id) for account, amount in amounts]


register_duplicate_query(select_duplicate_expenses)
