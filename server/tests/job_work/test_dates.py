from importlib import import_module
from uuid import UUID

import pytest

from tests.job_work.factories import (
    build_lines,
    create_inward_card,
    get_card,
    run_card_action,
    send_material,
)


@pytest.fixture
def june_card(owner, cloth):
    """Entered today, with material received on 1 June and own material used on 5 June."""
    card = send_material(owner, create_inward_card(owner), cloth, 100, date="2026-06-01")
    lines = build_lines(cloth, 5)
    return run_card_action(owner, card, "consume-material", lines=lines, date="2026-06-05")


def read_dates(card):
    return card["date"], card["consumptions"][0]["date"]


def test_card_and_its_own_material_take_their_business_dates(june_card):
    assert read_dates(june_card) == ("2026-06-01", "2026-06-05")


def test_backdated_job_is_in_the_margins_of_its_month(owner, june_card):
    period = {"from": "2026-06-01", "to": "2026-06-30"}

    rows = owner.get_json("/reports/job-margins", **period)["rows"]

    assert [row["number"] for row in rows] == [june_card["number"]]


def test_migration_recovers_the_dates_of_an_earlier_card(owner, june_card):
    migration = import_module("dhuri.migrations.versions.0039_add_job_work_dates")
    parameters = (UUID(owner.company_id).bytes,)

    with owner.engine.begin() as connection:
        for table_name in ("job_cards", "job_consumptions"):
            statement = f"UPDATE {table_name} SET date = '2026-12-31' WHERE company_id = %s"
            connection.exec_driver_sql(statement, parameters)
        for statement in migration.BACKFILLS:
            connection.exec_driver_sql(statement)

    assert read_dates(get_card(owner, june_card)) == ("2026-06-01", "2026-06-05")
