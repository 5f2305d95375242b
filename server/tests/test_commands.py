from dhuri.inventory.models import StockBalance
from tests.support.clients import create_company
from tests.support.factories import create_stocked_item
from tests.support.invariants import add_to_column, run_verify_command


def test_verify_invariants_passes_on_consistent_books(owner, settings):
    create_stocked_item(owner, qty=5)

    assert run_verify_command(settings, owner).exit_code == 0


def test_verify_invariants_reports_an_altered_balance(http, settings):
    client = create_company(http)
    create_stocked_item(client, qty=5)
    add_to_column(client, StockBalance.value, -1)

    result = run_verify_command(settings, client)

    assert result.exit_code == 1
    assert "account inventory is 50.00, stock value is 49.00" in result.output
