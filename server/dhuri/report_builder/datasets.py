"""The allow list of the report builder. A column that is not named here cannot be queried."""

from dhuri.core.caller import Caller
from dhuri.report_builder.factory_datasets import (
    JOB_WORK_DATASETS,
    PRODUCTION_DATASETS,
    STOCK_DATASETS,
)
from dhuri.report_builder.fields import Dataset
from dhuri.report_builder.people_datasets import CRM_DATASETS, HR_DATASETS
from dhuri.report_builder.trade_datasets import ACCOUNT_DATASETS, TRADE_DATASETS

DATASETS_BY_SECTION = {
    "Stock": STOCK_DATASETS,
    "Sales and purchases": TRADE_DATASETS,
    "Accounts": ACCOUNT_DATASETS,
    "Production": PRODUCTION_DATASETS,
    "Job work": JOB_WORK_DATASETS,
    "HR": HR_DATASETS,
    "CRM": CRM_DATASETS,
}
DATASETS = {
    dataset.name: dataset for datasets in DATASETS_BY_SECTION.values() for dataset in datasets
}


def list_viewable_datasets(caller: Caller) -> list[Dataset]:
    return [dataset for dataset in DATASETS.values() if dataset.entity.is_viewable_by(caller)]
