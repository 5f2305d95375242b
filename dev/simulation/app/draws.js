import {selectUnsortedItems} from '../../../src/redux/selectors/items';
import {selectPartiesById} from '../../../src/redux/selectors/parties';
import {sortRecords} from '../../../src/utils/collections';

const RECENT_RECORD_COUNT = 4;

/** Devices then change the same records, and offline work builds on other offline work. */
const drawRecentRecord = (records, random) =>
  random.drawElement(sortRecords(records, record => record.id).slice(-RECENT_RECORD_COUNT));

export const listContestedItems = state =>
  selectUnsortedItems(state).filter(item => item.sku.startsWith('CONTESTED'));

export const drawItem = (state, random) =>
  random.drawBoolean(0.85)
    ? random.drawElement(listContestedItems(state))
    : drawRecentRecord(selectUnsortedItems(state), random);

export const drawParty = (state, type, random) =>
  drawRecentRecord(
    [...selectPartiesById(state).values()].filter(party => party.type === type),
    random,
  );

export const drawQty = (max, random) => String(random.drawInteger(1, max));

export const drawRate = random => (random.drawInteger(1000, 9999) / 100).toFixed(2);

export const drawName = (prefix, random) => `${prefix} ${random.drawInteger(1, 1e9)}`;

/** Returns a `build` function that applies `buildOperation` to a recent record of `listRecords`. */
export const createRecordBuilder = (listRecords, buildOperation) => (state, random) => {
  const record = drawRecentRecord(listRecords(state), random);
  return record && buildOperation(state, record, random);
};
