import {toRequestDecimal} from '../../../utils/decimal';

// A form holds one text per material, keyed by item id.

export const buildBlankTexts = materials =>
  Object.fromEntries(materials.map(material => [material.item_id, '']));

/** Returns `{item_id, qty}` for each quantity that was filled in. */
export const toMaterialLines = quantities =>
  Object.entries(quantities)
    .map(([item_id, text]) => ({item_id, qty: toRequestDecimal(text)}))
    .filter(line => line.qty !== null);
