"""The chart of accounts that every company starts with."""

from enum import StrEnum

from dhuri.core.context import WriteContext
from dhuri.ledger.models import Account, AccountGroup
from dhuri.parties.models import Party, PartyType


class AccountCode(StrEnum):
    CASH = "cash"
    BANK = "bank"
    RECEIVABLE = "receivable"
    INVENTORY = "inventory"
    WORK_IN_PROGRESS = "work_in_progress"
    STOCK_IN_TRANSIT = "stock_in_transit"
    STOCK_AT_SUBCONTRACTORS = "stock_at_subcontractors"
    INPUT_CGST = "input_cgst"
    INPUT_SGST = "input_sgst"
    INPUT_IGST = "input_igst"
    TDS_RECEIVABLE = "tds_receivable"
    EMPLOYEE_ADVANCES = "employee_advances"
    INTER_BRANCH = "inter_branch"
    PLANT_AND_MACHINERY = "plant_and_machinery"
    PAYABLE = "payable"
    RECEIVED_NOT_BILLED = "received_not_billed"
    JOB_WORK_NOT_BILLED = "job_work_not_billed"
    SALARY_PAYABLE = "salary_payable"
    OUTPUT_CGST = "output_cgst"
    OUTPUT_SGST = "output_sgst"
    OUTPUT_IGST = "output_igst"
    REVERSE_CHARGE_CGST = "reverse_charge_cgst"
    REVERSE_CHARGE_SGST = "reverse_charge_sgst"
    REVERSE_CHARGE_IGST = "reverse_charge_igst"
    TDS_PAYABLE = "tds_payable"
    SALARY_TDS_PAYABLE = "salary_tds_payable"
    PF_PAYABLE = "pf_payable"
    ESI_PAYABLE = "esi_payable"
    PT_PAYABLE = "pt_payable"
    LOANS = "loans"
    CAPITAL = "capital"
    OPENING_BALANCE = "opening_balance"
    SALES = "sales"
    JOB_WORK_INCOME = "job_work_income"
    OTHER_INCOME = "other_income"
    DISCOUNT_RECEIVED = "discount_received"
    COST_OF_GOODS_SOLD = "cost_of_goods_sold"
    STOCK_ADJUSTMENT = "stock_adjustment"
    PRICE_DIFFERENCE = "price_difference"
    PURCHASED_SERVICES = "purchased_services"
    PRODUCTION_LOSS = "production_loss"
    PROCESS_COST_ABSORBED = "process_cost_absorbed"
    POWER_AND_FUEL = "power_and_fuel"
    SALARIES = "salaries"
    EMPLOYER_CONTRIBUTIONS = "employer_contributions"
    RENT = "rent"
    REPAIRS = "repairs"
    BANK_CHARGES = "bank_charges"
    DISCOUNT_ALLOWED = "discount_allowed"
    DEPRECIATION = "depreciation"
    ROUND_OFF = "round_off"
    OTHER_EXPENSES = "other_expenses"


PAYROLL_ACCOUNTS = (
    AccountCode.SALARIES,
    AccountCode.EMPLOYER_CONTRIBUTIONS,
    AccountCode.EMPLOYEE_ADVANCES,
    AccountCode.SALARY_PAYABLE,
    AccountCode.SALARY_TDS_PAYABLE,
    AccountCode.PF_PAYABLE,
    AccountCode.ESI_PAYABLE,
    AccountCode.PT_PAYABLE,
    # Receives a branch's net pay when another branch pays its salaries.
    AccountCode.INTER_BRANCH,
)
"""A branch's entry on one of these can be a single employee's amount."""

STOCK_COST_ACCOUNTS = (
    AccountCode.INVENTORY,
    AccountCode.WORK_IN_PROGRESS,
    AccountCode.STOCK_IN_TRANSIT,
    AccountCode.STOCK_AT_SUBCONTRACTORS,
    AccountCode.RECEIVED_NOT_BILLED,
    AccountCode.COST_OF_GOODS_SOLD,
    AccountCode.STOCK_ADJUSTMENT,
    AccountCode.PRICE_DIFFERENCE,
    AccountCode.PRODUCTION_LOSS,
    AccountCode.PROCESS_COST_ABSORBED,
    AccountCode.JOB_WORK_NOT_BILLED,
    AccountCode.PAYABLE,
    AccountCode.INPUT_CGST,
    AccountCode.INPUT_SGST,
    AccountCode.INPUT_IGST,
)
"""Their entries reveal what stock or a purchase cost, even outside a stock posting."""

DEFAULT_ACCOUNTS = {
    AccountCode.CASH: ("Cash in hand", AccountGroup.CASH),
    AccountCode.BANK: ("Bank account", AccountGroup.BANK),
    AccountCode.RECEIVABLE: ("Sundry debtors", AccountGroup.SUNDRY_DEBTORS),
    AccountCode.INVENTORY: ("Stock in hand", AccountGroup.STOCK_IN_HAND),
    AccountCode.WORK_IN_PROGRESS: ("Work in progress", AccountGroup.STOCK_IN_HAND),
    AccountCode.STOCK_IN_TRANSIT: ("Stock in transit", AccountGroup.STOCK_IN_HAND),
    AccountCode.STOCK_AT_SUBCONTRACTORS: ("Stock with job workers", AccountGroup.STOCK_IN_HAND),
    AccountCode.INPUT_CGST: ("Input CGST", AccountGroup.TAX_ASSETS),
    AccountCode.INPUT_SGST: ("Input SGST", AccountGroup.TAX_ASSETS),
    AccountCode.INPUT_IGST: ("Input IGST", AccountGroup.TAX_ASSETS),
    AccountCode.TDS_RECEIVABLE: ("TDS receivable", AccountGroup.TAX_ASSETS),
    AccountCode.EMPLOYEE_ADVANCES: ("Advances to employees", AccountGroup.CURRENT_ASSETS),
    AccountCode.INTER_BRANCH: ("Branch transfers", AccountGroup.CURRENT_ASSETS),
    AccountCode.PLANT_AND_MACHINERY: ("Plant and machinery", AccountGroup.FIXED_ASSETS),
    AccountCode.PAYABLE: ("Sundry creditors", AccountGroup.SUNDRY_CREDITORS),
    AccountCode.RECEIVED_NOT_BILLED: (
        "Goods received, not billed",
        AccountGroup.CURRENT_LIABILITIES,
    ),
    AccountCode.JOB_WORK_NOT_BILLED: (
        "Job work received, not billed",
        AccountGroup.CURRENT_LIABILITIES,
    ),
    AccountCode.SALARY_PAYABLE: ("Salaries payable", AccountGroup.CURRENT_LIABILITIES),
    AccountCode.OUTPUT_CGST: ("Output CGST", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.OUTPUT_SGST: ("Output SGST", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.OUTPUT_IGST: ("Output IGST", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.REVERSE_CHARGE_CGST: ("Reverse charge CGST", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.REVERSE_CHARGE_SGST: ("Reverse charge SGST", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.REVERSE_CHARGE_IGST: ("Reverse charge IGST", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.TDS_PAYABLE: ("TDS payable", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.SALARY_TDS_PAYABLE: ("TDS payable on salaries", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.PF_PAYABLE: ("PF payable", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.ESI_PAYABLE: ("ESI payable", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.PT_PAYABLE: ("Professional tax payable", AccountGroup.DUTIES_AND_TAXES),
    AccountCode.LOANS: ("Loans", AccountGroup.LOANS),
    AccountCode.CAPITAL: ("Capital", AccountGroup.CAPITAL),
    AccountCode.OPENING_BALANCE: ("Opening balances", AccountGroup.CAPITAL),
    AccountCode.SALES: ("Sales", AccountGroup.DIRECT_INCOME),
    AccountCode.JOB_WORK_INCOME: ("Job work income", AccountGroup.DIRECT_INCOME),
    AccountCode.OTHER_INCOME: ("Other income", AccountGroup.INDIRECT_INCOME),
    AccountCode.DISCOUNT_RECEIVED: ("Discount received", AccountGroup.INDIRECT_INCOME),
    AccountCode.COST_OF_GOODS_SOLD: ("Cost of goods sold", AccountGroup.DIRECT_EXPENSES),
    AccountCode.STOCK_ADJUSTMENT: ("Stock adjustments", AccountGroup.DIRECT_EXPENSES),
    AccountCode.PRICE_DIFFERENCE: ("Purchase price difference", AccountGroup.DIRECT_EXPENSES),
    AccountCode.PURCHASED_SERVICES: ("Freight and services bought", AccountGroup.DIRECT_EXPENSES),
    AccountCode.PRODUCTION_LOSS: ("Production and job work loss", AccountGroup.DIRECT_EXPENSES),
    AccountCode.PROCESS_COST_ABSORBED: (
        "Process cost added to stock",
        AccountGroup.DIRECT_EXPENSES,
    ),
    AccountCode.POWER_AND_FUEL: ("Power and fuel", AccountGroup.DIRECT_EXPENSES),
    AccountCode.SALARIES: ("Salaries and wages", AccountGroup.INDIRECT_EXPENSES),
    AccountCode.EMPLOYER_CONTRIBUTIONS: ("Employer PF and ESI", AccountGroup.INDIRECT_EXPENSES),
    AccountCode.RENT: ("Rent", AccountGroup.INDIRECT_EXPENSES),
    AccountCode.REPAIRS: ("Repairs and maintenance", AccountGroup.INDIRECT_EXPENSES),
    AccountCode.BANK_CHARGES: ("Bank charges", AccountGroup.INDIRECT_EXPENSES),
    AccountCode.DISCOUNT_ALLOWED: ("Discount allowed", AccountGroup.INDIRECT_EXPENSES),
    AccountCode.DEPRECIATION: ("Depreciation", AccountGroup.INDIRECT_EXPENSES),
    AccountCode.ROUND_OFF: ("Round off", AccountGroup.INDIRECT_EXPENSES),
    AccountCode.OTHER_EXPENSES: ("Other expenses", AccountGroup.INDIRECT_EXPENSES),
}


def seed_accounts(context: WriteContext) -> None:
    records = [
        {"code": code, "name": name, "group": group}
        for code, (name, group) in DEFAULT_ACCOUNTS.items()
    ]
    context.insert_records(Account, records)


def get_default_party_account(party: Party) -> str:
    return AccountCode.RECEIVABLE if party.type == PartyType.CUSTOMER else AccountCode.PAYABLE
