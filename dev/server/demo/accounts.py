"""Opening balances, monthly expenses with GST and TDS, challans and journals."""

from dev.server.demo.company import DemoCompany, build_gstin, get_relative_date
from dhuri.core.context import WriteContext
from dhuri.core.permissions import RoleKey
from dhuri.ledger.accounts import get_account, update_account
from dhuri.ledger.journals import create_journal
from dhuri.ledger.schemas import AccountUpdate, JournalCreate
from dhuri.parties.parties import create_party
from dhuri.parties.schemas import PartyCreate
from dhuri.payments.expenses import create_expense
from dhuri.payments.schemas import ExpenseCreate, TdsDepositCreate
from dhuri.payments.tds_deposits import create_tds_deposit, list_tds_dues

OPENING_DAY_OFFSET = -200
EXPENSE_DAY_OFFSETS = (-124, -94, -64, -34, -4)

# (kind, day offset, debit account, credit account, amount, narration)
JOURNALS = [
    ("opening_balance", OPENING_DAY_OFFSET, "bank", "opening_balance", 1_850_000, ""),
    ("opening_balance", OPENING_DAY_OFFSET, "cash", "opening_balance", 60_000, ""),
    ("opening_balance", OPENING_DAY_OFFSET, "plant_and_machinery", "capital", 4_200_000, ""),
    ("general", -80, "bank", "loans", 500_000, "Working capital loan"),
    ("transfer", -40, "cash", "bank", 25_000, "Cash for the factory"),
    ("general", -10, "depreciation", "plant_and_machinery", 105_000, "Depreciation on machines"),
]


def load_accounts(demo: DemoCompany) -> None:
    for record_entries in (describe_bank_account, record_journals, record_expenses, deposit_tds):
        demo.run_service(record_entries, role=RoleKey.ACCOUNTANT)


def describe_bank_account(context: WriteContext) -> None:
    details = context.company.model_dump(include={"bank_account_number", "bank_ifsc"})
    update_account(
        context, get_account(context, "bank").id, AccountUpdate(name="Current account", **details)
    )


def record_journals(context: WriteContext) -> None:
    for kind, day_offset, debit_account, credit_account, amount, narration in JOURNALS:
        lines = [
            {"account": debit_account, "debit": amount},
            {"account": credit_account, "credit": amount},
        ]
        journal = JournalCreate(
            kind=kind, date=get_relative_date(day_offset), narration=narration, lines=lines
        )
        create_journal(context, journal)


def record_expenses(context: WriteContext) -> None:
    landlord = PartyCreate(
        type="supplier",
        name="Nyari Estates",
        gstin=build_gstin("24", "AAAFZ0090D"),
        state_code="24",
        city="Rajkot",
        credit_days=10,
        tds_section="194I",
    )
    create_party(context, landlord)
    for day_offset in EXPENSE_DAY_OFFSETS:
        rent = ExpenseCreate(
            account="rent",
            amount=64_900,
            gst_rate=18,
            party_id=landlord.id,
            payment_account=None if day_offset == EXPENSE_DAY_OFFSETS[-1] else "bank",
            supplier_bill_number=f"NE-{200 + day_offset}",
            date=get_relative_date(day_offset),
            narration="Factory shed rent",
        )
        power = ExpenseCreate(
            account="power_and_fuel",
            amount=31_400 + day_offset * 35,
            payment_account="bank",
            date=get_relative_date(day_offset + 1),
            narration="Electricity bill",
        )
        freight = ExpenseCreate(
            account="purchased_services",
            amount=7_400 + day_offset * 10,
            gst_rate=5,
            is_reverse_charge=True,
            supplier_name="Sample Roadways",
            hsn="9965",
            date=get_relative_date(day_offset + 4),
            narration="Lorry freight",
        )
        for expense in (rent, power, freight):
            create_expense(context, expense)


def deposit_tds(context: WriteContext) -> None:
    for index, due in enumerate(list_tds_dues(context).items):
        if due.due_date < get_relative_date(0):
            deposit = TdsDepositCreate(
                **due.model_dump(),
                date=due.due_date,
                bsr_code="0000123",
                challan_number=str(10_400 + index),
            )
            create_tds_deposit(context, deposit)
