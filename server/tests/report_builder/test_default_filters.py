import pytest


@pytest.mark.parametrize(
    ("name", "expected_values"),
    [
        ("documents", ["this_month", ["INVOICE"], ["approved", "partially_done", "done"]]),
        ("payments", ["this_month", ["posted"]]),
        ("attendance", ["this_month"]),
        ("items", []),
    ],
)
def test_a_new_report_starts_with_comparable_records(owner, name, expected_values):
    datasets = {dataset["name"]: dataset for dataset in owner.list_records("/report-datasets")}

    assert [entry["value"] for entry in datasets[name]["default_filters"]] == expected_values


def test_every_new_report_runs_with_its_default_filters(owner):
    for dataset in owner.list_records("/report-datasets"):
        body = {"columns": dataset["default_columns"], "filters": dataset["default_filters"]}

        response = owner.post("/report-results", body | {"entity": dataset["name"]})

        assert response.status_code == 200, dataset["name"]
