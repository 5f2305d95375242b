"""Sends every example as no user, as another company and as each default role."""

from dataclasses import replace

import pytest

from dhuri.companies.roles import list_default_permission_keys
from dhuri.core.access import OwnerReadRule
from dhuri.core.permissions import RoleKey
from tests.routes.read_examples import EVENT_STREAM, READ_EXAMPLES
from tests.routes.write_examples import WRITE_EXAMPLES

ROUTE_EXAMPLES = list(
    {example.route_name: example for example in (*READ_EXAMPLES, *WRITE_EXAMPLES)}.values()
)
MEMBER_ROLE_KEYS = [key for key in RoleKey if key != RoleKey.OWNER]
WRITABLE_COLLECTIONS = {
    RoleKey.EMPLOYEE: """
        notification-preferences
    """,
    RoleKey.STORE_KEEPER: """
        bins documents items job-cards location-counts notification-preferences report-defs
        stock-counts stock-moves stock-transfers work-orders
    """,
    RoleKey.SALES: """
        activities documents items job-work-bills leads notification-preferences outbox-messages
        parties payment-reminders price-lists report-defs
    """,
    RoleKey.SUPERVISOR: """
        attendance attendance-corrections bins boms breakdowns documents employees goals
        holidays items job-cards leave-requests location-counts machines maintenance-tasks
        material-plan notification-preferences parties performance-reviews process-rates punches
        qc-inspections qc-templates report-defs roster-entries schedule shifts stock-counts
        stock-moves stock-transfers work-orders
    """,
    RoleKey.ACCOUNTANT: """
        accounts attendance attendance-corrections bank-imports bank-matches bank-txns documents
        employee-advances employees expenses goals gst-settings gstr2b-imports holidays imports
        job-cards job-work-bills journals leave-adjustments leave-requests leave-types lock-date
        notification-preferences outbox-messages parties pay-revisions payment-reminders
        payments payroll-rates payroll-runs payslips performance-reviews process-rates punches
        report-defs return-limits roster-entries salary-payments set-offs shifts tds-deposits
        tds-rates
    """,
}
"""The first path segments that a user who is not linked to an employee can write to."""


def is_permitted(example, role_key):
    rule = example.access_rule
    required_keys = {permission.key for permission in rule.permissions}
    has_permission = not required_keys.isdisjoint(list_default_permission_keys(role_key))
    return (has_permission or not required_keys) and not isinstance(rule, OwnerReadRule)


def list_unexpected_responses(client, records, examples, expected_code):
    return [
        f"{example.route_name} at {response.url.path}: {response.status_code}"
        for example in examples
        for response in example.resolve_records(records).send_direct_and_queued(client)
        if response.is_success or response.json()["code"] != expected_code
    ]


@pytest.mark.parametrize("access_token", ["", "invalid"])
def test_every_route_refuses_a_caller_who_is_not_signed_in(own_branch, access_token):
    anonymous = replace(own_branch.owner, access_token=access_token)
    examples = [*ROUTE_EXAMPLES, EVENT_STREAM]

    assert (
        list_unexpected_responses(anonymous, own_branch.records, examples, "not_authenticated")
        == []
    )


def test_every_route_refuses_the_owner_of_another_company(sample, own_branch):
    foreign_owner = replace(sample.other_company.owner, company_id=own_branch.owner.company_id)
    examples = [*ROUTE_EXAMPLES, EVENT_STREAM]

    assert (
        list_unexpected_responses(
            foreign_owner, own_branch.records, examples, "company_access_denied"
        )
        == []
    )


@pytest.mark.parametrize("role_key", MEMBER_ROLE_KEYS)
def test_every_route_refuses_a_role_without_its_permission(sample, own_branch, role_key):
    member = sample.members[role_key]
    examples = [example for example in ROUTE_EXAMPLES if not is_permitted(example, role_key)]

    assert (
        list_unexpected_responses(member, own_branch.records, examples, "permission_denied") == []
    )


@pytest.mark.parametrize("role_key", MEMBER_ROLE_KEYS)
def test_role_changes_only_the_records_of_its_job(sample, own_branch, role_key):
    changed_collections = set()
    for example in WRITE_EXAMPLES:
        if example.is_queueable and is_permitted(example, role_key):
            request = example.resolve_records(own_branch.records)
            if request.send_as_operation(sample.members[role_key]).is_success:
                changed_collections.add(example.path.split("/")[1])

    assert changed_collections == set(WRITABLE_COLLECTIONS[role_key].split())
