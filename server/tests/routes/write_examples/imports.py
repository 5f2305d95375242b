from tests.routes.example import build_example
from tests.routes.records import TESTS_DIRECTORY
from tests.routes.write_examples.people import NEW_EMPLOYEE
from tests.routes.write_examples.stock import NEW_ITEM
from tests.routes.write_examples.trade import NEW_PARTY

IMPORT_FIXTURE_DIRECTORY = TESTS_DIRECTORY / "imports/fixtures"


def build_import(name, row, **options):
    return build_example(f"POST /imports/{name}", rows=[{"line": 2, **row}], **options)


IMPORT_EXAMPLES = [
    build_example(
        "POST /imports/workbook", (IMPORT_FIXTURE_DIRECTORY / "excel97.xls").read_bytes()
    ),
    build_example(
        "POST /imports/tally-masters", (IMPORT_FIXTURE_DIRECTORY / "tally_masters.xml").read_bytes()
    ),
    build_import(
        "items", NEW_ITEM | {"opening_stock": {"qty": 1, "value": 5}}, location_id="{store}"
    ),
    build_import("opening-stock", {"item": "SCRAP", "qty": 1, "value": 5}, location_id="{store}"),
    build_import("parties", NEW_PARTY | {"opening_balance": 5}, branch_id="{branch}"),
    build_import(
        "opening-documents",
        {"kind": "INVOICE", "party": "Om Steel", "number": "7", "date": "2026-03-01", "amount": 5},
        branch_id="{branch}",
    ),
    build_import("prices", {"item": "BAR", "rate": 5}).override_body(name="Dealers"),
    build_import(
        "boms", {"product": "SCRAP", "output_qty": 1, "components": [{"item": "BAR", "qty": 1}]}
    ),
    build_import("employees", NEW_EMPLOYEE, branch_id="{branch}"),
]
