from datetime import date, timedelta

import pytest

from tests.job_work.factories import create_outward_card, send_material
from tests.production.factories import create_machine
from tests.support.accounts import get_role_id
from tests.support.clients import add_user
from tests.support.documents import (
    build_charge,
    create_supplier,
    create_workflow,
    run_action,
    submit_document,
)
from tests.support.factories import add_other_branch_user, create_item, create_stocked_item
from tests.support.leads import create_lead
from tests.support.reminders import DUE_DATE, DUE_TIME, freeze_clock, list_messages, update_rule

FOLLOW_UP_TEXT = ("Follow up with Deccan Pumps", "Call due 15 Jul 2026, 9:00 am.")


def list_unread_texts(client):
    rows = client.list_records("/notifications", is_read=False)
    return [(row["subject"], row["body"]) for row in rows]


def create_due_lead(client):
    return create_lead(client, name="Deccan Pumps", next_follow_up=f"{DUE_DATE}T09:00:00+05:30")


def create_due_task(client):
    machine = create_machine(client, name="Lathe")
    body = {"machine_id": machine["id"], "title": "Oil", "interval_days": 30, "next_due": DUE_DATE}
    return client.post_json("/maintenance-tasks", body)


def test_follow_up_reaches_only_its_owner_once_at_its_time(owner, worker):
    salesperson = add_user(owner, "sales")
    create_due_lead(salesperson)

    worker.run_jobs_at("2026-07-15 08:59")
    assert list_unread_texts(salesperson) == []

    worker.run_jobs_at(DUE_TIME, "2026-07-16 09:00")
    assert list_unread_texts(salesperson) == [FOLLOW_UP_TEXT]
    assert list_unread_texts(owner) == []


def test_follow_up_of_a_deactivated_user_goes_to_the_company_owner(owner, worker):
    salesperson = add_user(owner, "sales")
    create_due_lead(salesperson)
    owner.patch_json(f"/users/{salesperson.user_id}", {"active": False})

    worker.run_jobs_at(DUE_TIME)

    assert list_unread_texts(owner) == [FOLLOW_UP_TEXT]


def test_maintenance_reaches_the_rule_roles_in_the_machine_branch(owner, worker):
    create_due_task(owner)
    supervisor, salesperson = add_user(owner, "supervisor"), add_user(owner, "sales")
    other_supervisor = add_other_branch_user(owner, "supervisor")

    worker.run_jobs_at(DUE_TIME)

    assert list_unread_texts(supervisor) == [("Maintenance due on Lathe", "Oil, due 15 Jul 2026.")]
    assert list_unread_texts(salesperson) == list_unread_texts(other_supervisor) == []


def test_role_that_may_not_see_the_record_gets_nothing(owner, worker):
    create_due_task(owner)
    employee = add_user(owner, "employee")
    update_rule(owner, "maintenance", role_ids=[get_role_id(owner, "employee")])

    worker.run_jobs_at(DUE_TIME)

    assert list_unread_texts(employee) == []


def test_repetition_replaces_the_unread_notification(owner, worker):
    create_due_task(owner)

    worker.run_jobs_at(DUE_TIME, "2026-07-17 09:00", "2026-07-18 09:00")

    assert [row["is_read"] for row in owner.list_records("/notifications")] == [False, True]


def test_disabled_rule_sends_nothing(owner, worker):
    create_due_task(owner)
    update_rule(owner, "maintenance", is_enabled=False)

    worker.run_jobs_at(DUE_TIME)

    assert list_unread_texts(owner) == []


def test_approval_reaches_the_approver_role_until_it_is_decided(owner, worker):
    accountant = add_user(owner, "accountant")
    create_workflow(owner, "accountant", 0)
    order = submit_document(owner, "PO", create_supplier(owner), [build_charge(100)])

    worker.run_jobs_at(DUE_TIME)
    assert list_unread_texts(owner) == []
    assert list_unread_texts(accountant) == [
        ("PO/26-27/0001 needs your approval", "Purchase order for Om Steel.")
    ]

    run_action(accountant, order, "approve")
    worker.run_jobs_at(DUE_TIME)
    assert list_unread_texts(accountant) == []


def test_low_stock_is_one_summary_of_the_user_branches(owner, worker):
    create_stocked_item(owner, 5, name="Bearing", reorder_level=5)
    create_stocked_item(owner, 6, name="Grease", reorder_level=5)
    create_item(owner, name="Washer", reorder_level=5)
    depot_keeper = add_other_branch_user(owner, "store_keeper")

    worker.run_jobs_at(DUE_TIME)

    assert list_unread_texts(owner) == [("Low stock: 2 items", "Time to reorder Bearing, Washer.")]
    assert list_unread_texts(depot_keeper) == [("Low stock: 1 item", "Time to reorder Washer.")]


def test_job_card_is_reported_on_the_day_after_it_is_due(owner, worker):
    card = create_outward_card(owner, date="2026-07-01", due_date=DUE_DATE)

    worker.run_jobs_at(DUE_TIME)
    assert list_unread_texts(owner) == []

    worker.run_jobs_at("2026-07-16 09:00")
    assert list_unread_texts(owner) == [
        (f"{card['number']} is not finished", "Machining, Girnar CNC, due 15 Jul 2026.")
    ]


def test_job_work_time_limit_is_reported_30_days_ahead(owner, worker):
    card = send_material(owner, create_outward_card(owner), create_stocked_item(owner, 10), 10)
    return_by = date.fromisoformat(card["out_lines"][0]["return_by"])

    worker.run_jobs_at(f"{return_by - timedelta(days=31)} 09:00")
    assert list_unread_texts(owner) == []

    worker.run_jobs_at(f"{return_by - timedelta(days=30)} 09:00")
    assert list_unread_texts(owner)[0][0] == f"GST time limit on {card['number']}"


@pytest.mark.parametrize(("email_opt_in", "expected_count"), [(False, 0), (True, 1)])
def test_copy_by_mail_needs_the_user_opt_in(
    owner, worker, mail_listener, email_opt_in, expected_count
):
    owner.patch_json("/notification-preferences", {"email_opt_in": email_opt_in})
    create_due_lead(owner)

    worker.run_jobs_at(DUE_TIME, DUE_TIME)

    subjects = [mail["Subject"] for mail in mail_listener.messages]
    assert subjects == ["Follow up with Deccan Pumps"] * expected_count


def test_user_who_opts_out_after_queueing_gets_no_copy(owner, worker, mail_listener):
    owner.patch_json("/notification-preferences", {"email_opt_in": True})
    create_due_lead(owner)
    with freeze_clock(DUE_TIME):
        worker.queue_reminders()

    owner.patch_json("/notification-preferences", {"email_opt_in": False})
    worker.run_jobs_at(DUE_TIME)

    assert mail_listener.messages == []
    assert list_messages(owner)[0]["status"] == "cancelled"


def test_copy_is_hidden_from_other_readers_of_the_log(owner, worker):
    owner.patch_json("/notification-preferences", {"email_opt_in": True})
    create_due_lead(owner)

    worker.run_jobs_at(DUE_TIME)

    assert (len(list_messages(owner)), list_messages(add_user(owner, "accountant"))) == (1, [])
