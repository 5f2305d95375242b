import {parseDecimal, roundMoney, toDecimal} from './decimal';
import {UNITS} from './gstCodes';
import {formatQuantity} from './numberFormat';
import {DECIMAL_FORMATS} from './validation';

/** Returns how many of the item's own unit one `uom` holds. */
export const getUnitRatio = (item, uom) =>
  toDecimal(item.alternate_units.find(unit => unit.uom === uom)?.ratio ?? '1');

export const listUnitOptions = item => [
  {value: item.uom, label: UNITS[item.uom].name},
  ...item.alternate_units.map(({uom, ratio}) => ({
    value: uom,
    label: `${UNITS[uom].name} of ${formatQuantity(ratio, item.uom)}`,
  })),
];

/** Converts a quantity typed in `uom` to the item's own unit. Returns undefined for other text. */
export const toBaseQty = (item, qtyText, uom) =>
  parseDecimal(qtyText)?.times(getUnitRatio(item, uom));

/** Converts a cost typed per `uom` for a request body. An empty field becomes null. */
export const toBaseUnitCost = (item, costText, uom) =>
  parseDecimal(costText)
    ?.div(getUnitRatio(item, uom))
    .round(DECIMAL_FORMATS.unitCost.decimalPlaces)
    .toFixed() ?? null;

/**
 * Returns the rate of `unitRatio` stock units, without the rounding error of `baseRate`: 590 for 12
 * is stored as 49.1667, which must scale back to 590 and not to 590.0004.
 */
export const scaleRate = (baseRate, unitRatio) => {
  const rate = baseRate.times(unitRatio);
  const roundedRates = roundMoney(baseRate).eq(baseRate) ? [] : [rate.round(0), roundMoney(rate)];
  return roundedRates.find(rounded => rounded.div(unitRatio).round(4).eq(baseRate)) ?? rate;
};
