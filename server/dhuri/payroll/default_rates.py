"""The payroll rates that every company starts with."""

from datetime import date

from dhuri.core.context import WriteContext
from dhuri.payroll.models import PayrollRate
from dhuri.payroll.rate_terms import (
    AmountSlab,
    EsiTerms,
    IncomeTaxTerms,
    PfTerms,
    PtTerms,
    RateSlab,
    RateTerms,
    WorkingTimeTerms,
)

FIRST_DATE = date(2025, 4, 1)
LAKH = 100_000


def build_pf_terms(wage_ceiling: int) -> PfTerms:
    return PfTerms(
        wage_ceiling=wage_ceiling,
        employee_rate=12,
        employer_rate=12,
        pension_rate="8.33",
        pension_end_age=58,
        edli_rate="0.5",
        administration_rate="0.5",
    )


def build_pt_terms(*slabs: tuple[int, ...], **options: int) -> PtTerms:
    """Each of `slabs` is (above, amount) or (above, amount, special_month_amount)."""
    values = [dict(zip(AmountSlab.model_fields, slab, strict=False)) for slab in slabs]
    return PtTerms(slabs=values, **options)


def build_rate_slabs(rates_by_lakhs: dict[int, int]) -> list[RateSlab]:
    return [RateSlab(above=lakhs * LAKH, rate=rate) for lakhs, rate in rates_by_lakhs.items()]


NEW_REGIME = IncomeTaxTerms(
    slabs=build_rate_slabs({4: 5, 8: 10, 12: 15, 16: 20, 20: 25, 24: 30}),
    standard_deduction=75_000,
    rebate_income_limit=12 * LAKH,
    max_rebate=60_000,
    surcharge_slabs=build_rate_slabs({50: 10, 100: 15, 200: 25}),
    cess_rate=4,
)

PT_TERMS_BY_STATE = {
    "19": build_pt_terms((10_000, 110), (15_000, 130), (25_000, 150), (40_000, 200)),
    "23": build_pt_terms((18_750, 125), (25_000, 166, 174), (33_333, 208, 212), special_month=3),
    "24": build_pt_terms((11_999, 200), exempt_age=65),
    "27": build_pt_terms(
        (7_500, 175), (10_000, 200, 300), special_month=2, women_exempt_up_to=25_000, exempt_age=65
    ),
    "29": build_pt_terms((24_999, 200, 300), special_month=2, exempt_age=60),
    # Chennai's slabs. Other local bodies of Tamil Nadu set their own.
    "33": build_pt_terms(
        *((21_000, 180), (30_000, 425), (45_000, 930), (60_000, 1_025), (75_000, 1_250)),
        is_half_yearly=True,
    ),
    "36": build_pt_terms((15_000, 150), (20_000, 200)),
    "37": build_pt_terms((15_000, 150), (20_000, 200)),
}

# (state_code, effective_from, terms)
DEFAULT_RATES: list[tuple[str, date, RateTerms]] = [
    ("", FIRST_DATE, build_pf_terms(15_000)),
    ("", date(2026, 9, 17), build_pf_terms(25_000)),
    ("", FIRST_DATE, EsiTerms(wage_limit=21_000, employee_rate="0.75", employer_rate="3.25")),
    ("", FIRST_DATE, NEW_REGIME),
    ("", FIRST_DATE, WorkingTimeTerms(days_per_month=26, hours_per_day=8)),
    *((state_code, FIRST_DATE, terms) for state_code, terms in PT_TERMS_BY_STATE.items()),
    (
        "19",
        date(2026, 10, 1),
        build_pt_terms((20_000, 100), (30_000, 140), (50_000, 170), (100_000, 208)),
    ),
]


def seed_payroll_rates(context: WriteContext) -> None:
    records = [
        {
            "kind": terms.kind,
            "state_code": state_code,
            "effective_from": effective_from,
            "terms": terms.model_dump(mode="json"),
        }
        for state_code, effective_from, terms in DEFAULT_RATES
    ]
    context.insert_records(PayrollRate, records)
