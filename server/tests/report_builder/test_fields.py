import pytest

from tests.hr.factories import create_employee
from tests.report_builder.factories import build_filter, fetch_result, request_result
from tests.support.clients import add_user, create_company
from tests.support.documents import build_line, create_supplier, submit_document
from tests.support.factories import create_branch, create_party, create_stocked_item
from tests.support.reports import read_cells

RESTRICTED_FIELDS = [
    ("store_keeper", "items", "name", "latest_cost"),
    ("store_keeper", "stock_moves", "item", "unit_cost"),
    ("store_keeper", "stock_balances", "item", "value"),
    ("supervisor", "employees", "name", "basic"),
]


@pytest.fixture(scope="module")
def shared_owner(http):
    owner = create_company(http)
    item = create_stocked_item(owner, 50)
    submit_document(owner, "PO", create_supplier(owner), [build_line(item, 1, 77)])
    for kind in ("SO", "INVOICE"):
        submit_document(owner, kind, create_party(owner), [build_line(item, 1, 100)])
    create_employee(owner)
    return owner


@pytest.mark.parametrize(("role_key", "entity", "open_key", "key"), RESTRICTED_FIELDS)
def test_restricted_column_is_neither_offered_nor_returned(
    shared_owner, role_key, entity, open_key, key
):
    viewer = add_user(shared_owner, role_key)

    table = fetch_result(viewer, entity, [open_key, key])

    datasets = {dataset["name"]: dataset for dataset in viewer.list_records("/report-datasets")}
    assert key not in [field["key"] for field in datasets[entity]["fields"]]
    assert [column["key"] for column in table["columns"]] == [open_key]
    assert key not in table["rows"][0] | table["totals"]


@pytest.mark.parametrize("restricted_field", RESTRICTED_FIELDS)
@pytest.mark.parametrize("part", ["filters", "group_by", "sort_by"])
def test_restricted_field_cannot_shape_the_result(shared_owner, restricted_field, part):
    role_key, entity, open_key, key = restricted_field
    value = [build_filter(key, "at_least", 1)] if part == "filters" else key

    response = request_result(add_user(shared_owner, role_key), entity, [open_key], **{part: value})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("entity", "key"), [("documents", "subtotal"), ("document_lines", "taxable")]
)
def test_purchase_amounts_are_blank_without_the_cost_permission(shared_owner, entity, key):
    table = fetch_result(
        add_user(shared_owner, "store_keeper"), entity, ["kind", key], sort_by="kind"
    )

    assert read_cells(table, "kind", key) == [("Purchase order", None), ("Sales order", "100.00")]
    assert table["totals"] == {key: "100.00"}


@pytest.mark.parametrize(("operator", "expected_count"), [("equals", 0), ("not_equals", 2)])
def test_filter_cannot_probe_a_purchase_rate(shared_owner, operator, expected_count):
    filters = [build_filter("rate", operator, 77)]

    table = fetch_result(
        add_user(shared_owner, "store_keeper"), "document_lines", ["number"], filters=filters
    )

    assert table["row_count"] == expected_count


def test_grouping_does_not_name_a_purchase_rate(shared_owner):
    table = fetch_result(
        add_user(shared_owner, "store_keeper"),
        "document_lines",
        ["qty"],
        group_by="rate",
        is_summary=True,
    )

    assert read_cells(table, "group_value") == [("Not set",), ("100",)]


def test_related_name_needs_the_related_view_permission(shared_owner):
    viewer = add_user(shared_owner, permissions=["report.build", "stock.view"])

    assert fetch_result(viewer, "stock_balances", ["item", "qty"])["rows"] == [{"qty": "49.000"}]


@pytest.mark.parametrize("entity", ["stock_balances", "documents", "document_lines", "employees"])
def test_rows_of_other_branches_are_absent(shared_owner, entity):
    branch = create_branch(shared_owner, name=entity)
    viewer = add_user(shared_owner, "accountant", branch_ids=[branch["id"]])

    assert fetch_result(viewer, entity, ["branch"])["row_count"] == 0


def test_payslips_of_others_need_the_pay_permission(shared_owner):
    run = shared_owner.post_json("/payroll-runs", {"month": "2026-06"})
    shared_owner.post_json(f"/payroll-runs/{run['id']}/finalise")

    table = fetch_result(add_user(shared_owner, "supervisor"), "payslips", ["employee", "net"])

    assert (table["rows"], table["totals"]) == ([], {})
    assert fetch_result(shared_owner, "payslips", ["net"])["row_count"] == 1


def test_rows_of_other_companies_are_absent(shared_owner, owner):
    assert fetch_result(owner, "document_lines", ["name"])["row_count"] == 0


@pytest.mark.parametrize(
    ("role_key", "entity"), [("supervisor", "pay_components"), ("employee", "employees")]
)
def test_dataset_needs_its_permissions(shared_owner, role_key, entity):
    assert request_result(add_user(shared_owner, role_key), entity, ["name"]).status_code == 403
