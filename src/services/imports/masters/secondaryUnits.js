import {roundMoney, roundQuantity, toDecimal} from '../../../utils/decimal';
import {UNITS} from '../../../utils/gstCodes';
import {formatQuantity} from '../../../utils/numberFormat';
import {parseAmount} from '../numberCells';
import {parseUnit} from './gstCells';

/** Makes `uom` the item's stock unit. `ratio` is the number of `uom` in one `item.uom`. */
const changeStockUnit = (item, uom, ratio) => {
  const convertQuantity = qty => qty && roundQuantity(ratio.times(qty)).toFixed();
  const convertRate = rate => rate && toDecimal(rate).div(ratio).round(4).toFixed();
  const convertStock = ({qty, unit_cost, value, ...batch}) => ({
    ...batch,
    qty: convertQuantity(qty),
    // A converted `unit_cost` would be rounded, and would change the value.
    value: value ?? (unit_cost && roundMoney(toDecimal(qty).times(unit_cost)).toFixed()),
  });
  return {
    ...item,
    uom,
    alternate_units: [{uom: item.uom, ratio: ratio.toFixed()}],
    sale_rate: convertRate(item.sale_rate),
    purchase_rate: convertRate(item.purchase_rate),
    reorder_level: convertQuantity(item.reorder_level),
    opening_stock: item.opening_stock && convertStock(item.opening_stock),
  };
};

/**
 * A file counts secondary units in one `item.uom`, and an item stores the inverse to three
 * decimals. Where that inverse is inexact, as 1/12 is, the secondary unit becomes the stock unit.
 */
export const addSecondaryUnit = (item, readCell, addWarning) => {
  const uom = readCell('alternate_units', parseUnit);
  if (!uom || uom === item.uom) {
    return item;
  }
  const unitCount = toDecimal(readCell('ratio', parseAmount));
  const inverse = unitCount.gt(0) && roundQuantity(toDecimal(1).div(unitCount));
  if (inverse && inverse.times(unitCount).round(6).eq(1)) {
    return {...item, alternate_units: [{uom, ratio: inverse.toFixed()}]};
  }
  const ratio = roundQuantity(unitCount);
  if (ratio.lte(0) || !ratio.eq(unitCount)) {
    addWarning(
      'The secondary unit is left out. Give it a conversion rate above 0, with up to three decimals.',
    );
    return item;
  }
  addWarning(
    `Stock and rates are converted to ${UNITS[uom].symbol}, at ${formatQuantity('1', item.uom)} = ${formatQuantity(ratio, uom)}. You can buy and sell in both.`,
  );
  return changeStockUnit(item, uom, ratio);
};
