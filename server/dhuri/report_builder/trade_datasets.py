from dhuri.banking.models import BankTxn
from dhuri.documents.models import DOCUMENT_LIST_INDEX, Document, DocumentLine
from dhuri.gst_returns.models import Gstr2bRow
from dhuri.ledger.models import Account, JournalLine, LedgerEntry, PartyBalance
from dhuri.parties.models import Party
from dhuri.payments.models import Expense, Payment, PaymentAllocation
from dhuri.pricing.models import PriceListLine
from dhuri.report_builder.fields import Dataset
from dhuri.tds.models import TdsDeduction, TdsDeposit

TRADE_DATASETS = (
    Dataset(
        Document,
        "Invoices, orders and other documents",
        "date number party kind total",
        "status subtotal cgst sgst igst round_off tds settled_amount due_date promised_date "
        "branch salesperson party_gstin party_city place_of_supply order_reference "
        "supplier_bill_number supplier_bill_date eway_bill_number is_reverse_charge is_opening",
        covering_index=DOCUMENT_LIST_INDEX,
        ref_type="document",
        period_key="date",
    ),
    Dataset(
        DocumentLine,
        "Lines of invoices, orders and other documents",
        "date number name kind qty taxable",
        "item sku hsn uom base_qty rate discount_pct gst_rate cgst sgst igst tax batch_number "
        "delivered_qty billed_qty",
        "date number kind status party party_city branch salesperson promised_date",
        ref_type="document",
        period_key="date",
    ),
    Dataset(
        Party,
        "Parties",
        "name type city phone",
        "gstin gst_category state_code pan email address pincode credit_days credit_limit "
        "price_list tds_section archived",
        ref_type="party",
    ),
    Dataset(
        PriceListLine,
        "Price list rates",
        "name item min_qty rate",
        "sku unit",
        "name side archived",
    ),
)

ACCOUNT_DATASETS = (
    Dataset(
        Payment,
        "Payments",
        "date party direction amount",
        "number status mode account reference tds discount narration branch",
        ref_type="payment",
        period_key="date",
    ),
    Dataset(
        PaymentAllocation,
        "Payments against invoices and bills",
        "date party number amount",
        parent_keys="date party direction mode reference branch",
        ref_type="payment",
        period_key="date",
    ),
    Dataset(
        Expense,
        "Expenses",
        "date account narration total",
        "number status paid_from party supplier_name supplier_gstin supplier_bill_number "
        "gst_rate taxable cgst sgst igst tds branch",
        ref_type="expense",
        period_key="date",
    ),
    Dataset(PartyBalance, "Party balances", "party receivable payable", "party_city branch"),
    Dataset(
        LedgerEntry,
        "Ledger entries",
        "date account debit credit",
        "account_group party ref_number narration branch",
        period_key="date",
    ),
    Dataset(
        JournalLine,
        "Journal lines",
        "date account debit credit",
        "party",
        "date number kind status narration branch",
        ref_type="journal",
        period_key="date",
    ),
    Dataset(Account, "Chart of accounts", "name group", "archived"),
    Dataset(
        BankTxn,
        "Bank statement rows",
        "date narration amount is_matched",
        "account reference balance",
        ref_type="bank_txn",
        period_key="date",
    ),
    Dataset(
        Gstr2bRow,
        "GSTR-2B entries",
        "bill_date supplier_name bill_number taxable",
        "month_start gstin supplier_gstin kind place_of_supply is_reverse_charge igst cgst sgst",
    ),
    Dataset(
        TdsDeduction,
        "TDS deductions",
        "date party section amount",
        "pan base_amount rate ref_number branch",
    ),
    Dataset(
        TdsDeposit,
        "TDS deposits",
        "date month section amount",
        "number status interest paid_from bsr_code challan_number branch",
        ref_type="tds_deposit",
    ),
)
