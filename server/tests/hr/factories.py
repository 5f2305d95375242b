from uuid import uuid4

from dhuri.hr.locks import lock_month
from dhuri.hr.summaries import summarize_month
from tests.support.clients import add_user


def create_employee(client, **overrides):
    body = {"code": uuid4().hex[:8], "name": "Ravi Patel", "doj": "2025-04-01", "basic": 15000}
    return client.post_json("/employees", body | overrides)


def add_linked_user(owner, role_key="employee", **overrides):
    """Return the client of a new user, and the employee linked to that user."""
    client = add_user(owner, role_key)
    return client, create_employee(owner, user_id=client.user_id, **overrides)


def create_night_shift(client):
    return client.post_json(
        "/shifts", {"name": "Night", "start_time": "22:00", "end_time": "06:00"}
    )


def build_timestamp(local_time):
    return f"{local_time.replace(' ', 'T')}:00+05:30"


def import_punches(client, device_user_id, *local_times, **overrides):
    punches = [{"device_user_id": device_user_id, "at": build_timestamp(at)} for at in local_times]
    return client.post_json("/punches/import", {"punches": punches} | overrides)


def build_mark(employee, date, status="present", **overrides):
    return {"employee_id": employee["id"], "date": date, "status": status} | overrides


def mark_day(client, employee, date, status="present", **overrides):
    return client.post_json("/attendance", build_mark(employee, date, status, **overrides))


def list_attendance(client, employee, *fields):
    rows = client.list_records("/attendance", employee_id=employee["id"])
    return [tuple(row[field] for field in fields) for row in rows]


def build_leave(employee, start, end=None, **overrides):
    body = {"employee_id": employee["id"], "type": "casual", "from": start, "to": end or start}
    return body | overrides


def request_leave(client, employee, start, end=None, **overrides):
    return client.post_json("/leave-requests", build_leave(employee, start, end, **overrides))


def grant_leave(client, employee, start, end=None, **overrides):
    request = request_leave(client, employee, start, end, **overrides)
    return client.post_json(f"/leave-requests/{request['id']}/approve")


def build_roster(employee, shift, start, end, **overrides):
    period = {"start_date": start, "end_date": end}
    return {"employee_ids": [employee["id"]], "shift_id": shift["id"]} | period | overrides


def build_pay_revision(employee, effective_from, basic, **overrides):
    body = {"employee_id": employee["id"], "effective_from": effective_from}
    return body | {"components": [{"name": "Basic", "amount": basic}]} | overrides


def lock_december(client):
    with client.open_write_context() as context:
        lock_month(context, "2026-12")


def summarize_december(client):
    with client.open_write_context() as context:
        return summarize_month(context, "2026-12")


def build_pay(basic, allowances=0, **overrides):
    components = [{"name": "Basic", "amount": basic}, {"name": "Allowances", "amount": allowances}]
    return {"components": components[: 2 if allowances else 1]} | overrides
