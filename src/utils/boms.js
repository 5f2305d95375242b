import {findMinimum, roundMoney, roundQuantity, sumDecimals, toDecimal} from './decimal';
import {MINUTES_PER_HOUR} from './timeUnits';

const scaleExactly = (outputQty, lineQty, bomOutputQty, scrapPercent) =>
  toDecimal(outputQty)
    .times(toDecimal(lineQty))
    .times(toDecimal(scrapPercent).plus(100))
    .div(toDecimal(bomOutputQty).times(100));

/** Returns the quantity of a BOM line for `outputQty` units. */
export const scaleBomQty = (outputQty, lineQty, bomOutputQty, scrapPercent) =>
  roundQuantity(scaleExactly(outputQty, lineQty, bomOutputQty, scrapPercent));

export const calculateStandardMinutes = (operation, qty) =>
  toDecimal(operation.run_minutes).times(qty).plus(toDecimal(operation.setup_minutes));

export const applyOperationRate = ({rate, rate_basis}, qty, minutes) =>
  rate_basis === 'piece'
    ? toDecimal(rate).times(qty)
    : toDecimal(rate).times(toDecimal(minutes)).div(MINUTES_PER_HOUR);

export const getItemCost = item => toDecimal(item?.latest_cost ?? item?.purchase_rate);

/** Set-up is paid once an order, so it is no part of a unit's rolled-up cost. */
export const calculateSetupCost = bom =>
  roundMoney(
    sumDecimals(
      bom.operations.map(operation => applyOperationRate(operation, 0, operation.setup_minutes)),
    ),
  );

/**
 * Returns `getUnitCost(itemId)` and `getBomCost(bom)`, which is `{material, process, byProducts,
 * total}` for one unit. A sub-assembly costs what its default BOM does.
 */
export const createCostRollup = (defaultBomsByItemId, itemsById) => {
  const unitCostsByItemId = new Map();

  const getUnitCost = itemId => {
    if (!unitCostsByItemId.has(itemId)) {
      // Stored first, so that a cycle made by a pending edit ends the recursion.
      unitCostsByItemId.set(itemId, getItemCost(itemsById.get(itemId)));
      const bom = defaultBomsByItemId.get(itemId);
      if (bom) {
        unitCostsByItemId.set(itemId, getBomCost(bom).total);
      }
    }
    return unitCostsByItemId.get(itemId);
  };

  const getBomCost = bom => {
    const getUnitQty = line => scaleExactly(1, line.qty, bom.output_qty, line.scrap_pct);
    const material = sumDecimals(
      bom.lines.map(line => getUnitQty(line).times(getUnitCost(line.item_id))),
    );
    const process = sumDecimals(
      bom.operations.map(operation => applyOperationRate(operation, 1, operation.run_minutes)),
    );
    const grossCost = material.plus(process);
    const recovery = sumDecimals(
      bom.by_products.map(line => getUnitQty(line).times(toDecimal(line.rate))),
    );
    const byProducts = findMinimum(recovery, grossCost);
    return {material, process, byProducts, total: grossCost.minus(byProducts).round(6)};
  };

  return {getUnitCost, getBomCost};
};

/** Returns the item ids that lead from `componentId` down to `itemId` in any BOM, or undefined. */
export const findComponentPath = (bomsByItemId, componentId, itemId) => {
  const pathsByItemId = new Map([[componentId, [componentId]]]);
  for (const [currentId, path] of pathsByItemId) {
    const lines = (bomsByItemId.get(currentId) ?? []).flatMap(bom => bom.lines);
    for (const line of lines.filter(({item_id}) => !pathsByItemId.has(item_id))) {
      pathsByItemId.set(line.item_id, [...path, line.item_id]);
    }
  }
  return pathsByItemId.get(itemId);
};
