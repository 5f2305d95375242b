import pytest

from tests.hr.factories import create_employee
from tests.payroll.factories import create_finalised_run, create_run, get_figures


def build_pt_rate(*slab_limits, **overrides):
    slabs = [{"above": limit, "amount": limit // 100} for limit in slab_limits]
    body = {"state_code": "18", "effective_from": "2026-12-01"}
    return body | {"terms": {"kind": "pt", "slabs": slabs}} | overrides


def test_added_slabs_apply_from_their_date_in_any_order(owner):
    create_employee(owner, pt_state="18")

    owner.post_json("/payroll-rates", build_pt_rate(14000, 10000))

    assert [create_run(owner, month)["pt"] for month in ("2026-11", "2026-12")] == [
        "0.00",
        "140.00",
    ]


def test_changed_rate_leaves_a_finalised_payslip_unchanged(owner):
    create_employee(owner, pt_state="18")
    rate = owner.post_json("/payroll-rates", build_pt_rate(10000))
    run = create_finalised_run(owner)

    owner.patch_json(f"/payroll-rates/{rate['id']}", build_pt_rate(5000))

    assert get_figures(owner, run, "pt") == (100,)
    assert create_run(owner, "2027-01")["pt"] == "50.00"


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (build_pt_rate(100, 100), 422),
        (build_pt_rate(100, state_code=None), 422),
        (build_pt_rate(100, state_code="24", effective_from="2025-04-01"), 409),
    ],
)
def test_invalid_rate_is_refused(owner, body, expected):
    assert owner.post("/payroll-rates", body).status_code == expected


def test_month_before_the_first_rate_is_refused(owner):
    create_employee(owner, doj="2024-01-01")

    assert (
        owner.post("/payroll-runs", {"month": "2024-06"}).json()["code"] == "missing_payroll_rate"
    )
