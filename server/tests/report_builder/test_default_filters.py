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
