import pytest

from tests.routes.read_examples import read_every_view
from tests.routes.records import ADVANCE_AMOUNT, BASIC_PAY, UNIT_COST

PAY_FIGURES = {BASIC_PAY, ADVANCE_AMOUNT}


@pytest.mark.parametrize(
    ("member_name", "expected_figures"),
    [
        ("without stock.view_cost", PAY_FIGURES),
        ("without employee.view_pay", {UNIT_COST}),
        ("employee", set()),
        ("store_keeper", set()),
        ("sales", {UNIT_COST}),
        ("supervisor", {UNIT_COST}),
        ("accountant", {UNIT_COST, *PAY_FIGURES}),
    ],
)
def test_cost_and_pay_are_shown_only_with_their_permission(
    sample, own_branch, member_name, expected_figures
):
    views = read_every_view(sample.members[member_name], own_branch.records)

    requests_by_figure = {
        figure: request
        for request, view in views.items()
        for figure in (UNIT_COST, *PAY_FIGURES)
        if figure in view
    }
    assert requests_by_figure.keys() == expected_figures, requests_by_figure
