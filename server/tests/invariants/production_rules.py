from decimal import Decimal

from hypothesis import strategies as st

from tests.invariants.machine import (
    AGES,
    QUANTITIES,
    SHARES,
    CompanyMachine,
    build_dates,
    calculate_share,
    define_operation,
    draw_element,
)
from tests.invariants.model import REJECTION
from tests.production.factories import build_action_path, build_item_line, create_bom


class ProductionRules(CompanyMachine):
    def __init__(self, owner):
        super().__init__(owner)
        self.orders = []
        self.inspections = []
        self.bom = self.create_shaft_bom(rate_basis="piece")
        self.subcontracted_bom = self.create_shaft_bom(subcontractor_id=self.suppliers[1]["id"])
        self.unit_quantities = {self.bar["id"]: Decimal("1.375"), self.bush["id"]: Decimal("1.5")}

    def create_shaft_bom(self, **operation_fields):
        lines = [build_item_line(self.bar, "2.5", scrap_pct=10), build_item_line(self.bush, 3)]
        operations = [{"process": "Turning", "rate": "3.3333"} | operation_fields]
        return create_bom(self.owner, self.shaft, *lines, output_qty=2, operations=operations)

    def create_released_order(self, data, bom):
        location_id = draw_element(data, self.locations)["id"]
        body = {"bom_id": bom["id"], "qty": draw_element(data, [7, 3]), "location_id": location_id}
        order = self.send_request("work order", "/work-orders", body)
        return self.run_order_action(order, "release")

    def run_order_action(self, order, action, **body):
        return self.send_request(f"{action} on an order", build_action_path(order, action), body)

    def record_closure(self, order):
        self.orders.remove(order)
        self.model.release_held_stock(order["id"], order["id"], order["location_id"])

    def record_consumption(self, effect, order, item_id, qty):
        """Issued material is consumed before the store's."""
        issued_qty = min(qty, self.model.get_qty(item_id, order["id"]))
        effect.move_stock(item_id, issued_qty, order["id"])
        effect.move_stock(item_id, qty - issued_qty, order["location_id"])

    @define_operation(lambda self: len(self.orders) < 2)
    def release_order(self, data):
        self.orders.append(self.create_released_order(data, self.bom))

    @define_operation(
        lambda self: len(self.orders) < 2,
        qty=QUANTITIES,
        loss_qty=st.sampled_from([0, Decimal("0.333")]),
    )
    def subcontract_order(self, data, qty, loss_qty):
        order = self.create_released_order(data, self.subcontracted_bom)
        body = {"work_order_id": order["id"], "operation_id": order["operations"][0]["id"]}
        path = f"/job-cards/{self.send_request('job card', '/job-cards', body)['id']}"
        lines = [build_item_line(self.bar, qty + loss_qty)]
        if not self.send_request("send for an order", f"{path}/record-material", {"lines": lines}):
            return

        usage = {"source_item_id": self.bar["id"], "consumed_qty": qty, "loss_qty": loss_qty}
        lines = [build_item_line(self.shaft, order["qty"], **usage)]
        assert self.send_request("return to an order", f"{path}/record-return", {"lines": lines})
        self.orders.append(order)
        effect = self.model.effects[order["id"]]
        effect.move_stock(self.bar["id"], qty, order["location_id"], order["id"])
        effect.move_stock(self.bar["id"], loss_qty, order["location_id"])

    @define_operation(lambda self: self.orders, qty=QUANTITIES, age=AGES)
    def issue_material(self, data, qty, age):
        order, item = draw_element(data, self.orders), draw_element(data, [self.bar, self.bush])
        lines = [build_item_line(item, qty)]
        if self.run_order_action(order, "issue-material", lines=lines, **build_dates(age)):
            effect = self.model.effects[order["id"]]
            effect.move_stock(item["id"], qty, order["location_id"], order["id"])

    def list_issued_materials(self):
        return [
            (order, item_id, qty)
            for order in self.orders
            for item_id, qty in self.model.get_held_quantities(order["id"]).items()
        ]

    @define_operation(list_issued_materials, share=SHARES)
    def return_material(self, data, share):
        order, item_id, issued_qty = draw_element(data, self.list_issued_materials())
        line = {"item_id": item_id, "qty": calculate_share(issued_qty, share)}
        if self.run_order_action(order, "return-material", lines=[line]):
            effect = self.model.effects[order["id"]]
            effect.move_stock(item_id, line["qty"], order["id"], order["location_id"])

    @define_operation(lambda self: self.orders, actual_bar_qty=st.none() | QUANTITIES, age=AGES)
    def produce_lot(self, data, actual_bar_qty, age):
        order = draw_element(data, self.orders)
        remaining_qty = int(Decimal(order["qty"]) - Decimal(order["recorded_qty"]))
        qty = data.draw(st.integers(1, remaining_qty))
        rejected_qty = data.draw(st.integers(0, qty))
        consumption = [build_item_line(self.bar, actual_bar_qty)] if actual_bar_qty else []
        recorded = self.run_order_action(order, "record-output", qty=qty, consumption=consumption)
        body = {"ref_type": "work_order", "ref_id": order["id"]} | build_dates(age)
        body |= {"accepted_qty": qty - rejected_qty, "rejected_qty": rejected_qty}
        inspection = self.send_request("inspect output", "/qc-inspections", body)
        if not inspection:
            assert self.run_order_action(order, "undo-output")
            return

        order.update(recorded)
        self.inspections.append((order, inspection["id"]))
        effect = self.model.effects[inspection["id"]]
        actual_quantities = {line["item_id"]: line["qty"] for line in consumption}
        for item_id, unit_qty in self.unit_quantities.items():
            self.record_consumption(
                effect, order, item_id, actual_quantities.get(item_id, qty * unit_qty)
            )
        effect.move_stock(self.shaft["id"], qty - rejected_qty, None, order["location_id"])
        effect.move_stock(self.shaft["id"], rejected_qty, None, REJECTION)
        if qty == remaining_qty:
            self.record_closure(order)

    @define_operation(lambda self: self.orders, has_loss=st.booleans())
    def close_order(self, data, has_loss):
        order = draw_element(data, self.orders)
        action = "complete-short" if Decimal(order["recorded_qty"]) else "cancel"
        losses = [build_item_line(self.bar, Decimal("0.333"))] if has_loss else []
        if self.run_order_action(order, action, losses=losses):
            for line in losses:
                self.record_consumption(
                    self.model.effects[order["id"]], order, line["item_id"], line["qty"]
                )
            self.record_closure(order)

    @define_operation(lambda self: self.inspections)
    def reverse_inspection(self, data):
        order, inspection_id = draw_element(data, self.inspections)
        path = f"/qc-inspections/{inspection_id}/reverse"
        if self.send_request("reverse inspection", path, {"reason": "Mistake"}):
            self.inspections.remove((order, inspection_id))
            self.model.reverse_record(inspection_id)
            order.update(self.run_order_action(order, "undo-output"))
            if order not in self.orders:
                self.orders.append(order)
