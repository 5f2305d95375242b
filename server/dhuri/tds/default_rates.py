"""The TDS rates that every company starts with."""

from datetime import date

from dhuri.core.context import WriteContext
from dhuri.core.tables import Record
from dhuri.tds.models import TdsRate, ThresholdPeriod
from dhuri.tds.schemas import TdsRateCreate

EFFECTIVE_FROM = date(2025, 4, 1)

CONTRACT_LIMITS: Record = {"bill_threshold": 30_000, "period_threshold": 100_000}
INDIVIDUAL_LIMITS: Record = CONTRACT_LIMITS | {"is_for_individuals": True}
FEE_LIMITS: Record = {"period_threshold": 50_000}
RENT_LIMITS: Record = {"period_threshold": 50_000, "threshold_period": ThresholdPeriod.MONTH}
GOODS_LIMITS: Record = {"period_threshold": 5_000_000, "is_excess_only": True, "no_pan_rate": 5}

# (section, description, entry in the table of section 393(1), payment_code, rate, other fields)
DEFAULT_RATES: list[tuple[str, str, str, str, str, Record]] = [
    ("194C", "Contractors and job work", "6(i).D(b)", "1024", "2", CONTRACT_LIMITS),
    ("194C", "Contractors and job work", "6(i).D(a)", "1023", "1", INDIVIDUAL_LIMITS),
    ("194H", "Commission", "1(ii)", "1006", "2", {"period_threshold": 20_000}),
    ("194I", "Rent of land or buildings", "2(ii).D(b)", "1009", "10", RENT_LIMITS),
    ("194I(a)", "Rent of machinery", "2(ii).D(a)", "1008", "2", RENT_LIMITS),
    ("194J", "Professional fees", "6(iii).D(b)", "1027", "10", FEE_LIMITS),
    ("194J(a)", "Technical fees", "6(iii).D(a)", "1026", "2", FEE_LIMITS),
    ("194J(ba)", "Director's fees", "6(iii).D(b)", "1028", "10", {}),
    ("194Q", "Purchase of goods", "8(ii)", "1031", "0.1", GOODS_LIMITS),
]


def seed_tds_rates(context: WriteContext) -> None:
    records = [
        TdsRateCreate(
            section=section,
            description=description,
            current_section=f"393(1) {table_entry}",
            payment_code=payment_code,
            rate=rate,
            effective_from=EFFECTIVE_FROM,
            **other_fields,
        ).model_dump()
        for section, description, table_entry, payment_code, rate, other_fields in DEFAULT_RATES
    ]
    context.insert_records(TdsRate, records)
