"""Creates CRM records through the API."""

FOLLOW_UP_TIME = "2026-06-20T04:30:00Z"


def create_lead(client, **overrides):
    return client.post_json("/leads", {"name": "Chambal Trolleys", "value": 50000} | overrides)


def request_lead_update(client, lead, **body):
    return client.patch(f"/leads/{lead['id']}", body)


def update_lead(client, lead, **body):
    return client.patch_json(f"/leads/{lead['id']}", body)


def reload_lead(client, lead):
    return client.get_json(f"/leads/{lead['id']}")


def create_activity(client, lead, **overrides):
    return client.post_json("/activities", {"lead_id": lead["id"], "note": "Called"} | overrides)


def set_target(client, user_id, period, amount, **overrides):
    body = {"user_id": user_id, "period": period, "amount": amount}
    return client.post_json("/targets", body | overrides)
