"""Predicts stock quantities and party balances, with none of the server's code."""

from collections import Counter, defaultdict
from decimal import ROUND_HALF_UP, Decimal

REJECTION = "rejection"


def round_half_up(value, decimal_places):
    return Decimal(value).quantize(Decimal(10) ** -decimal_places, ROUND_HALF_UP)


def omit_zeros(amounts):
    return {key: amount for key, amount in amounts.items() if amount}


def calculate_total(lines, is_interstate):
    total = 0
    for line in lines:
        qty, rate, discount_pct, gst_rate = (
            Decimal(line[name]) for name in ("qty", "rate", "discount_pct", "gst_rate")
        )
        taxable = round_half_up(qty * rate * (100 - discount_pct) / 100, 2)
        share_count = 1 if is_interstate else 2
        total += taxable + share_count * round_half_up(taxable * gst_rate / share_count / 100, 2)
    return round_half_up(total, 0)


class Effect:
    """What one record changes.

    A position is the id of a location, REJECTION, or the id of the transfer, work order or job
    card that holds the stock.
    """

    def __init__(self):
        self.quantities = Counter()
        self.party_debits = Counter()

    def move_stock(self, item_id, qty, from_position=None, to_position=None):
        for position, sign in ((from_position, -1), (to_position, 1)):
            if position:
                self.quantities[item_id, position] += sign * Decimal(qty)


class Model:
    def __init__(self):
        self.effects = defaultdict(Effect)
        """By record id."""

    def reverse_record(self, record_id):
        self.effects.pop(record_id, None)

    def sum_effects(self, field_name):
        totals = Counter()
        for effect in self.effects.values():
            totals.update(getattr(effect, field_name))
        return omit_zeros(totals)

    def get_qty(self, item_id, position):
        return self.sum_effects("quantities").get((item_id, position), Decimal(0))

    def get_held_quantities(self, position):
        quantities = self.sum_effects("quantities")
        return {key[0]: qty for key, qty in quantities.items() if key[1] == position}

    def release_held_stock(self, record_id, holder_id, to_position=None):
        for item_id, qty in self.get_held_quantities(holder_id).items():
            self.effects[record_id].move_stock(item_id, qty, holder_id, to_position)
