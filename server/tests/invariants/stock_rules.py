from decimal import Decimal

from hypothesis import strategies as st

from tests.invariants.machine import (
    AGES,
    BATCH_NUMBERS,
    QUANTITIES,
    RATES,
    SHARES,
    CompanyMachine,
    build_dates,
    calculate_share,
    define_operation,
    draw_element,
)


class StockRules(CompanyMachine):
    def __init__(self, owner):
        super().__init__(owner)
        self.transfers = []

    def list_open_transfers(self):
        return [row for row in self.transfers if self.model.get_held_quantities(row["id"])]

    @define_operation(is_inflow=st.booleans(), unit_cost=st.none() | RATES, age=AGES)
    def adjust_stock(self, data, is_inflow, unit_cost, age):
        location_id = draw_element(data, self.locations)["id"]
        line = self.draw_item_line(data, is_inflow)
        line |= {"unit_cost": unit_cost} if is_inflow else {"qty": -line["qty"]}
        body = line | {"location_id": location_id} | build_dates(age)
        if move := self.send_request("stock move", "/stock-moves", body):
            self.model.effects[move["id"]].move_stock(
                line["item_id"], line["qty"], None, location_id
            )

    @define_operation(is_return=st.booleans(), age=AGES)
    def transfer_within_branch(self, data, is_return, age):
        from_id, to_id = (self.locations[index]["id"] for index in (is_return, not is_return))
        line = self.draw_item_line(data, is_inflow=False)
        body = line | {"from_location_id": from_id, "to_location_id": to_id} | build_dates(age)
        if move := self.send_request("stock transfer", "/stock-transfers", body):
            self.model.effects[move["id"]].move_stock(line["item_id"], line["qty"], from_id, to_id)

    @define_operation(qty=QUANTITIES, batch_number=BATCH_NUMBERS, age=AGES)
    def count_stock(self, data, qty, batch_number, age):
        item, location_id = draw_element(data, self.items), draw_element(data, self.locations)["id"]
        line = {"item_id": item["id"], "counted_qty": 5 * qty, "counted_at": build_dates(age)["at"]}
        body = {"location_id": location_id, "lines": [line | self.build_batch(item, batch_number)]}
        count = self.send_request("stock count", "/location-counts", body)
        difference = line["counted_qty"] - self.model.get_qty(item["id"], location_id)
        if age or item["is_batch_tracked"]:
            # The model holds no times and no batches.
            [row] = self.owner.list_records("/stock-counts", location_count_id=count["id"])
            difference = Decimal(row["difference_qty"])
        self.model.effects[count["id"]].move_stock(item["id"], difference, None, location_id)

    @define_operation(indexes=st.permutations([0, 2, 1]), rate=RATES, age=AGES)
    def dispatch_transfer(self, data, indexes, rate, age):
        origin, destination, _ = (self.locations[index] for index in indexes)
        lines = [self.draw_item_line(data, is_inflow=False) | {"rate": rate + 1} for _ in range(2)]
        body = {
            "kind": "TRANSFER",
            "branch_id": origin["branch_id"],
            "from_location_id": origin["id"],
            "to_location_id": destination["id"],
            "lines": lines,
            "submit": True,
        }
        if transfer := self.send_request("TRANSFER", "/documents", body | build_dates(age)):
            self.transfers.append(transfer)
            holder = destination if origin["branch_id"] == destination["branch_id"] else transfer
            for line in lines:
                self.model.effects[transfer["id"]].move_stock(
                    line["item_id"], line["qty"], origin["id"], holder["id"]
                )

    @define_operation(list_open_transfers, share=SHARES, age=AGES)
    def receive_transfer(self, data, share, age):
        transfer = draw_element(data, self.list_open_transfers())
        line = draw_element(data, transfer["lines"])
        qty = calculate_share(Decimal(line["qty"]) - Decimal(line["delivered_qty"]), share)
        body = {"lines": [{"line_id": line["id"], "qty": qty}]} | build_dates(age)
        if result := self.send_request("receive", f"/documents/{transfer['id']}/receive", body):
            transfer.update(result)
            self.model.effects[transfer["id"]].move_stock(
                line["item_id"], qty, transfer["id"], transfer["to_location_id"]
            )

    @define_operation(list_open_transfers, action=st.sampled_from(["cancel", "close"]))
    def end_transfer(self, data, action):
        transfer_id = draw_element(data, self.list_open_transfers())["id"]
        if not self.send_request(f"{action} TRANSFER", f"/documents/{transfer_id}/{action}"):
            return
        if action == "cancel":
            self.model.reverse_record(transfer_id)
        else:
            self.model.release_held_stock(transfer_id, transfer_id)
