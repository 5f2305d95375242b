from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import event
from sqlmodel import SQLModel

from dhuri.core.database import create_database_engine
from dhuri.migrations.runner import upgrade_database
from tests.support.database import create_temporary_database

FIRST_RELEASE_REVISION = "0027"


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
    with create_temporary_database(FIRST_RELEASE_REVISION) as database_url:
        engine = create_database_engine(database_url)
        # The rows have no parents, and their other columns take the implicit defaults.
        settings_statement = "SET sql_mode = '', foreign_key_checks = 0"
        event.listen(engine, "connect", lambda connection, _: connection.query(settings_statement))
        with engine.begin() as connection:
            for insert in inserts:
                connection.exec_driver_sql(f"INSERT INTO {insert}")

        upgrade_database(engine)

        with engine.connect() as connection:
            row = connection.exec_driver_sql(
                "SELECT amount, prepaid_amount, number, self_invoice_number, device_id, "
                "device_name FROM tds_deductions, expenses, device_sessions"
            ).one()
        engine.dispose()
    assert row == (800, 0, "EX/26-27/0001", "", "phone", "")
