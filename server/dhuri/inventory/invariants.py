from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal

from sqlalchemy import func, select

from dhuri.companies.entities import LOCATIONS
from dhuri.core.context import ReadContext
from dhuri.core.entities import Entity
from dhuri.core.money import ZERO
from dhuri.core.tenancy import ValuationMethod
from dhuri.inventory.entities import STOCK_BALANCES, STOCK_LAYERS, STOCK_MOVES
from dhuri.inventory.movements import StockKey
from dhuri.inventory.posting import STOCK_ACCOUNTS
from dhuri.ledger.balances import sum_account_balances

QuantityAndValue = tuple[Decimal, Decimal]


def check_stock_balances(context: ReadContext) -> Iterator[str]:
    balances = sum_stock_by_key(context, STOCK_BALANCES, "qty", "value")
    moves = sum_stock_by_key(context, STOCK_MOVES, "qty", "value")
    layers = sum_stock_by_key(context, STOCK_LAYERS, "qty_remaining", "value_remaining")
    layers_hold_value = context.company.valuation != ValuationMethod.WAVG

    for key in balances.keys() | moves.keys() | layers.keys():
        qty, value = balances[key]
        if qty < 0 or value < 0 or (value and not qty):
            yield f"{key}: balance has qty {qty} and value {value}"
        if moves[key] != (qty, value):
            yield f"{key}: balance is {balances[key]}, moves sum to {moves[key]}"
        if layers[key] != (qty, value if layers_hold_value else ZERO):
            yield f"{key}: balance is {balances[key]}, layers sum to {layers[key]}"


def check_stock_accounts(context: ReadContext) -> Iterator[str]:
    balances, locations = STOCK_BALANCES.table, LOCATIONS.table
    statement = (
        select(locations.c.type, func.sum(balances.c.value).label("value"))
        .join_from(balances, locations)
        .where(balances.c.company_id == context.company.id)
        .group_by(locations.c.type)
    )
    valuations = dict.fromkeys([*STOCK_ACCOUNTS.values(), "unvalued"], ZERO)
    for row in context.fetch_rows(statement):
        valuations[STOCK_ACCOUNTS.get(row["type"], "unvalued")] += row["value"]

    account_balances = sum_account_balances(context)
    for account, valuation in valuations.items():
        if account_balances[account] != valuation:
            yield f"account {account} is {account_balances[account]}, stock value is {valuation}"


def sum_stock_by_key(
    context: ReadContext, entity: Entity, qty_field: str, value_field: str
) -> defaultdict[StockKey, QuantityAndValue]:
    columns = entity.table.c
    key_columns = (columns.item_id, columns.location_id, columns.holder_id)
    statement = (
        select(*key_columns, func.sum(columns[qty_field]), func.sum(columns[value_field]))
        .where(columns.company_id == context.company.id)
        .group_by(*key_columns)
    )
    totals: defaultdict[StockKey, QuantityAndValue] = defaultdict(lambda: (ZERO, ZERO))
    for *key_values, qty, value in context.session.connection().execute(statement):
        totals[StockKey(*key_values)] = (qty, value)
    return totals
