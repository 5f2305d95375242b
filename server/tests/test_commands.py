from uuid import UUID

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from dhuri.__main__ import cli
from dhuri.inventory.models import StockBalance
from tests.support.clients import create_company
from tests.support.factories import create_stocked_item


@pytest.fixture
def verify_invariants(settings):
    runner = CliRunner(env={"DATABASE_URL": settings.database_url.get_secret_value()})
    return lambda client: runner.invoke(
        cli, ["verify-invariants", "--company-id", client.company_id]
    )


def test_verify_invariants_passes_on_consistent_books(owner, verify_invariants):
    create_stocked_item(owner, qty=5)

    assert verify_invariants(owner).exit_code == 0


def test_verify_invariants_reports_an_altered_balance(http, verify_invariants):
    client = create_company(http)
    item = create_stocked_item(client, qty=5)
    with client.engine.begin() as connection:
        statement = update(StockBalance).where(StockBalance.item_id == UUID(item["id"]))
        connection.execute(statement.values(value=49))

    result = verify_invariants(client)

    assert result.exit_code == 1
    assert "account inventory is 50.00, stock value is 49.00" in result.output
