"""Fills a company with the records of `records.py`."""

from dataclasses import dataclass
from uuid import UUID

from dhuri.core.permissions import PERMISSIONS, RoleKey
from dhuri.notifications.models import Notification, ReminderKind
from tests.routes.records import (
    ADDRESS,
    BRANCH_RECORDS,
    COMPANY_RECORDS,
    DATE,
    PAYROLL_RECORDS,
    STAFF_RECORDS,
)
from tests.support.clients import CompanyClient, add_user, read_success, register_company
from tests.support.factories import create_branch, create_location


@dataclass(frozen=True)
class SampleBranch:
    owner: CompanyClient
    manager: CompanyClient
    """Has every permission, in this branch only."""
    worker: CompanyClient
    records: dict
    """The company's records and this branch's, by name. `label` is in the branch's own texts."""

    def __repr__(self):
        """Keeps the records out of failure reports."""
        return f"SampleBranch({self.records['label']})"


def create_records(owner, examples_by_name, records):
    """Return the new records by name. An example may name `records` and earlier examples."""
    new_records = {}
    for name, template in examples_by_name.items():
        example = template.resolve_records(records | new_records)
        response = example.send_directly(owner)
        assert response.is_success, f"{name}: {response.text}"
        rows = response.json().get("items", [response.json()])
        new_records[name] = next(row for row in rows if example.query.items() <= row.items())
    return new_records


def create_staffed_branches(http, *labels):
    """Create a company with a branch for each of `labels`, and a depot that has no records."""
    owner = register_company(http, **ADDRESS)
    manager_role = owner.post_json("/roles", {"name": "Manager", "permissions": list(PERMISSIONS)})
    owner_user = owner.get_json(f"/users/{owner.user_id}")
    role_ids = [*owner_user["role_ids"], manager_role["id"]]
    owner.patch_json(f"/users/{owner.user_id}", {"role_ids": role_ids})
    depot_branch = create_branch(owner, name="Jaipur", state_code="08", gstin="08AAACT2727Q1ZW")
    records = {
        "owner": owner_user,
        "manager_role": manager_role,
        "depot": create_location(owner, branch_id=depot_branch["id"]),
    }
    records |= create_records(owner, COMPANY_RECORDS, records)

    branch_records = [owner.patch_json(f"/branches/{owner.branch_id}", ADDRESS)]
    branch_records += [create_branch(owner, **ADDRESS) for _ in labels[1:]]
    branches = [
        add_staff(owner, records | {"branch": branch, "label": label})
        for branch, label in zip(branch_records, labels, strict=True)
    ]
    payroll_records = create_records(owner, PAYROLL_RECORDS, branches[0].records)
    backup = read_success(owner.post("/backups"))
    for branch in branches:
        branch.records.update(payroll_records, backup=backup)
    return branches


def add_staff(owner, records):
    branch_ids = [records["branch"]["id"]]
    manager = add_user(owner, "employee", branch_ids=branch_ids)
    owner.patch_json(f"/users/{manager.user_id}", {"role_ids": [records["manager_role"]["id"]]})
    worker = add_user(owner, "employee", branch_ids=branch_ids)
    records["worker"] = {"id": worker.user_id}
    staff_records = create_records(owner, STAFF_RECORDS, records)
    return SampleBranch(owner, manager, worker, records | staff_records)


def add_members(owner):
    members = {key: add_user(owner, key) for key in RoleKey if key != RoleKey.OWNER}
    for key in ("stock.view_cost", "employee.view_pay"):
        members[f"without {key}"] = add_user(owner, permissions=PERMISSIONS.keys() - {key})
    return members


def add_branch_records(branch):
    owner, records = branch.owner, branch.records
    records.update(create_records(owner, BRANCH_RECORDS, records))
    records["correction"] = branch.worker.post_json(
        "/attendance-corrections", {"date": DATE, "in_time": f"{DATE}T03:30:00Z", "reason": "Rain"}
    )
    with owner.open_write_context() as context:
        notification = Notification(
            kind=ReminderKind.LOW_STOCK,
            user_id=UUID(owner.user_id),
            branch_id=UUID(records["branch"]["id"]),
        )
        records["notification"] = {"id": str(context.add_row(notification).id)}
