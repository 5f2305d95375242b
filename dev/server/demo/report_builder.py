from typing import Any

from dev.server.demo.company import DemoCompany
from dhuri.report_builder.definitions import create_report_def
from dhuri.report_builder.schemas import ReportDefCreate

DEFINITIONS: list[dict[str, Any]] = [
    {
        "name": "Stock by location",
        "entity": "stock_balances",
        "columns": ["item", "sku", "qty", "value"],
        "filters": [{"field": "qty", "operator": "greater_than", "value": "0"}],
        "group_by": "location",
        "sort_by": "item",
    },
    {
        "name": "Receipts by month",
        "entity": "payments",
        "columns": ["date", "party", "mode", "amount"],
        "filters": [
            {"field": "direction", "operator": "one_of", "value": ["in"]},
            {"field": "status", "operator": "one_of", "value": ["posted"]},
        ],
        "group_by": "date",
        "is_summary": True,
    },
]


def load_report_builder(demo: DemoCompany) -> None:
    for definition in DEFINITIONS:
        demo.run_service(create_report_def, ReportDefCreate(**definition, is_shared=True))
