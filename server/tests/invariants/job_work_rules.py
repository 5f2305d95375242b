from decimal import Decimal
from uuid import uuid4

from hypothesis import strategies as st

from tests.invariants.machine import (
    AGES,
    RATES,
    SHARES,
    build_dates,
    calculate_share,
    define_operation,
    draw_element,
)
from tests.invariants.model import REJECTION, round_half_up
from tests.invariants.trade_rules import TradeRules

RETURN_FIELDS = st.sampled_from(["qty", "rejected_qty", "unprocessed_qty", "loss_qty"])


def get_store_id(card):
    """A customer's material comes from no store of ours, and returns to none."""
    return card["location_id"] if card["direction"] == "outward" else None


class JobWorkRules(TradeRules):
    def __init__(self, owner):
        super().__init__(owner)
        self.cards = []
        self.challans = []

    def list_held_materials(self, *directions):
        return [
            (card, item_id, qty)
            for card in self.cards
            if card["direction"] in (directions or ("outward", "inward"))
            for item_id, qty in self.model.get_held_quantities(card["id"]).items()
        ]

    def run_card_action(self, data, card, action, **fields):
        """Return the id of the entry, or None if it was refused."""
        latest_date = max(row["date"] for row in (card, *card["challans"]))
        body = {"id": str(uuid4())} | build_dates(data.draw(AGES), latest_date) | fields
        label = f"{action} on an {card['direction']} card"
        if result := self.send_request(label, f"/job-cards/{card['id']}/{action}", body):
            card.update(result)
            return body["id"]
        return None

    def create_card(self, data, direction, location_id):
        party_field, party = (
            ("subcontractor_id", self.suppliers[1])
            if direction == "outward"
            else ("customer_id", self.customers[0])
        )
        body = {"direction": direction, party_field: party["id"], "location_id": location_id}
        body |= {"process": "Plating", "rate_per_unit": data.draw(RATES)}
        card = self.send_request("job card", "/job-cards", body | build_dates(data.draw(AGES)))
        self.cards.append(card)
        return card

    def record_material(self, data, card):
        line = self.draw_item_line(data, is_inflow=card["direction"] == "inward")
        if challan_id := self.run_card_action(data, card, "record-material", lines=[line]):
            self.challans.append((card, challan_id))
            self.model.effects[challan_id].move_stock(
                line["item_id"], line["qty"], get_store_id(card), card["id"]
            )

    @define_operation(direction=st.sampled_from(["outward", "inward"]))
    def open_card(self, data, direction):
        location_id = draw_element(data, self.locations)["id"]
        self.record_material(data, self.create_card(data, direction, location_id))

    @define_operation(list_held_materials)
    def add_material(self, data):
        self.record_material(data, draw_element(data, self.list_held_materials())[0])

    @define_operation(
        list_held_materials, share=SHARES, fields=st.tuples(RETURN_FIELDS, RETURN_FIELDS)
    )
    def record_return(self, data, share, fields):
        card, item_id, held_qty = draw_element(data, self.list_held_materials())
        settled_qty = calculate_share(held_qty, share)
        minor_qty = round_half_up(settled_qty / 3, 3)
        line = dict.fromkeys(["qty", "rejected_qty", "unprocessed_qty", "loss_qty"], Decimal(0))
        line[fields[0]] += settled_qty - minor_qty
        line[fields[1]] += minor_qty
        line["item_id"] = item_id
        if item_id == self.bar["id"] and line["qty"] and data.draw(st.booleans()):
            consumed_qty = line["qty"] + line["rejected_qty"]
            line |= {"source_item_id": item_id, "consumed_qty": consumed_qty}
            line |= {"item_id": self.shaft["id"], "qty": 7}
        if challan_id := self.run_card_action(data, card, "record-return", lines=[line]):
            self.challans.append((card, challan_id))
            effect = self.model.effects[challan_id]
            effect.move_stock(item_id, settled_qty, card["id"])
            if store_id := get_store_id(card):
                effect.move_stock(item_id, line["unprocessed_qty"], None, store_id)
                effect.move_stock(line["item_id"], line["qty"], None, store_id)
                effect.move_stock(line["item_id"], line["rejected_qty"], None, REJECTION)

    @define_operation(lambda self: self.list_held_materials("outward"), share=SHARES)
    def send_material_onward(self, data, share):
        card, item_id, held_qty = draw_element(data, self.list_held_materials("outward"))
        next_card = self.create_card(data, "outward", card["location_id"])
        line = {"item_id": item_id, "qty": calculate_share(held_qty, share)}
        fields = {"lines": [line], "next_job_card_id": next_card["id"]}
        if challan_id := self.run_card_action(data, card, "record-return", **fields):
            self.challans.append((card, challan_id))
            next_card.update(self.owner.get_json(f"/job-cards/{next_card['id']}"))
            effect = self.model.effects[challan_id]
            effect.move_stock(item_id, line["qty"], card["id"], next_card["id"])

    @define_operation(lambda self: self.list_held_materials("inward"))
    def consume_own_material(self, data):
        card = draw_element(data, self.list_held_materials("inward"))[0]
        line = self.draw_item_line(data, is_inflow=False)
        if entry_id := self.run_card_action(data, card, "consume-material", lines=[line]):
            effect = self.model.effects[entry_id]
            effect.move_stock(line["item_id"], line["qty"], card["location_id"])

    @define_operation(lambda self: self.challans)
    def reverse_challan(self, data):
        card, challan_id = draw_element(data, self.challans[::-1])
        path = f"/job-cards/{card['id']}/challans/{challan_id}/reverse"
        if result := self.send_request("reverse challan", path, {"reason": "Mistake"}):
            card.update(result)
            self.challans.remove((card, challan_id))
            self.model.reverse_record(challan_id)

    @define_operation(list_held_materials, action=st.sampled_from(["cancel", "complete"]))
    def close_card(self, data, action):
        card = draw_element(data, self.list_held_materials())[0]
        if entry_id := self.run_card_action(data, card, action, is_balance_lost=True):
            store_id = get_store_id(card) if action == "cancel" else None
            self.model.release_held_stock(entry_id, card["id"], store_id)

    def list_unbilled_cards(self):
        return [card for card in self.cards if card["billed_qty"] != card["received_qty"]]

    @define_operation(list_unbilled_cards, share=SHARES, rate=st.none() | RATES)
    def bill_card(self, data, share, rate):
        card = draw_element(data, self.list_unbilled_cards())
        qty = calculate_share(Decimal(card["received_qty"]) - Decimal(card["billed_qty"]), share)
        body = {
            "lines": [{"job_card_id": card["id"], "qty": qty, "rate": rate}],
            "is_higher_rate_accepted": True,
        }
        if bill := self.send_request(f"bill an {card['direction']} card", "/job-work-bills", body):
            card.update(self.owner.get_json(f"/job-cards/{card['id']}"))
            self.record_document(bill, moves_stock=False)
