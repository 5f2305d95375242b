from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import event
from sqlmodel import SQLModel

from dhuri.core.database import create_database_engine
from dhuri.migrations.runner import upgrade_database
from tests.support.database import create_temporary_database

FIRST_RELEASE_REVISION = "0027"


def upgrade_rows(revision, inserts, query):
    """Run `inserts` at `revision`, and return the rows of `query` at the newest revision."""
    with create_temporary_database(revision) as database_url:
        engine = create_database_engine(database_url)
        # The rows have no parents, and their other columns take the implicit defaults.
        settings_statement = "SET sql_mode = '', foreign_key_checks = 0"
        event.listen(engine, "connect", lambda connection, _: connection.query(settings_statement))
        with engine.begin() as connection:
            for insert in inserts:
                connection.exec_driver_sql(f"INSERT INTO {insert}")

        upgrade_database(engine)

        with engine.connect() as connection:
            rows = connection.exec_driver_sql(query).all()
        engine.dispose()
    return rows


def test_migrations_produce_the_schema_of_the_models(http):
    with http.app.state.runtime.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_rows_of_the_first_release_get_blank_values_in_added_columns():
    inserts = [
        "tds_deductions (amount) VALUES (800)",
        "expenses (number) VALUES ('EX/26-27/0001')",
        "device_sessions (device_id) VALUES ('phone')",
    ]
    query = (
        "SELECT amount, prepaid_amount, number, self_invoice_number, device_id, "
        "device_name FROM tds_deductions, expenses, device_sessions"
    )

    rows = upgrade_rows(FIRST_RELEASE_REVISION, inserts, query)

    assert rows == [(800, 0, "EX/26-27/0001", "", "phone", "")]


def test_bills_of_stored_gstr2b_pairs_get_the_pair_flag():
    inserts = [
        "documents (id, number, custom, next_approver_role_ids) "
        "VALUES ('a', 'PB/1', '{}', '[]'), ('b', 'PB/2', '{}', '[]')",
        "expenses (id, number) VALUES ('c', 'EX/1'), ('d', 'EX/2')",
        "gstr2b_rows (id, book_id) VALUES ('e', 'a'), ('f', 'c'), ('g', NULL)",
    ]
    query = " UNION ".join(
        f"SELECT number FROM {name} WHERE has_gstr2b_pair" for name in ("documents", "expenses")
    )

    assert sorted(upgrade_rows("0046", inserts, query)) == [("EX/1",), ("PB/1",)]
