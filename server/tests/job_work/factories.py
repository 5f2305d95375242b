from tests.support.clients import read_success
from tests.support.factories import create_party


def create_job_worker(client, **overrides):
    return create_party(client, **{"type": "subcontractor", "name": "Girnar CNC"} | overrides)


def create_card(client, **fields):
    return client.post_json("/job-cards", {"location_id": client.location_id} | fields)


def create_outward_card(client, party=None, **overrides):
    party = party or create_job_worker(client)
    body = {"subcontractor_id": party["id"], "process": "Machining", "rate_per_unit": 3}
    return create_card(client, direction="outward", **body | overrides)


def create_inward_card(client, party=None, **overrides):
    party = party or create_party(client)
    body = {"customer_id": party["id"], "process": "Dyeing", "rate_per_unit": 12, "gst_rate": 5}
    return create_card(client, direction="inward", **body | overrides)


def request_card_action(client, card, action, **body):
    return client.post(f"/job-cards/{card['id']}/{action}", body or None)


def run_card_action(client, card, action, **body):
    return client.post_json(f"/job-cards/{card['id']}/{action}", body or None)


def build_lines(item, qty, **overrides):
    return [{"item_id": item["id"], "qty": qty} | overrides]


def send_material(client, card, item, qty, **header):
    return run_card_action(client, card, "record-material", lines=build_lines(item, qty), **header)


def record_return(client, card, item, qty, **line_fields):
    lines = build_lines(item, qty, **line_fields)
    return run_card_action(client, card, "record-return", lines=lines)


def request_return(client, card, item, qty, **line_fields):
    lines = build_lines(item, qty, **line_fields)
    return request_card_action(client, card, "record-return", lines=lines)


def send_onward(client, card, next_card, item, qty, **line_fields):
    lines = build_lines(item, qty, **line_fields)
    run_card_action(client, card, "record-return", lines=lines, next_job_card_id=next_card["id"])
    return get_card(client, next_card)


def process_lot(client, card, item, qty):
    send_material(client, card, item, qty)
    return record_return(client, card, item, qty)


def get_card(client, card):
    return client.get_json(f"/job-cards/{card['id']}")


def build_bill(*cards, **line_fields):
    return {"lines": [{"job_card_id": card["id"]} | line_fields for card in cards]}


def bill_cards(client, *cards, **line_fields):
    return client.post_json("/job-work-bills", build_bill(*cards, **line_fields))


def request_challan_reversal(client, card, challan_index=-1):
    action = f"challans/{card['challans'][challan_index]['id']}/reverse"
    return request_card_action(client, card, action, reason="Wrong quantity")


def reverse_challan(client, card, challan_index=-1):
    return read_success(request_challan_reversal(client, card, challan_index))
