import {createBom} from '../../../src/redux/operations/boms';
import {createInspection} from '../../../src/redux/operations/quality';
import {
  cancelWorkOrder,
  createWorkOrder,
  issueMaterial,
  recordOutput,
  releaseWorkOrder,
} from '../../../src/redux/operations/workOrders';
import {selectActiveBoms} from '../../../src/redux/selectors/boms';
import {selectUserStores} from '../../../src/redux/selectors/company';
import {selectUnsortedItems} from '../../../src/redux/selectors/items';
import {selectInspectionLot} from '../../../src/redux/selectors/quality';
import {selectUnfilteredWorkOrders} from '../../../src/redux/selectors/workOrders';
import {getCurrentTimestamp} from '../../../src/utils/clock';
import {generateId} from '../../../src/utils/ids';
import {
  getUninspectedQty,
  getUnrecordedQty,
  isOrderInProduction,
} from '../../../src/utils/workOrders';
import {createRecordBuilder, drawName, drawQty, listContestedItems} from './draws';

const createOrderBuilder = (isEligible, buildOperation) =>
  createRecordBuilder(
    state => selectUnfilteredWorkOrders(state).filter(isEligible),
    buildOperation,
  );

export const PRODUCTION_ACTIONS = {
  createBom: {
    weight: 3,
    permissions: ['bom.create'],
    build: createRecordBuilder(
      state => selectUnsortedItems(state).filter(item => item.sku.startsWith('SKU')),
      (state, item, random) =>
        createBom(state, {
          id: generateId(),
          item_id: item.id,
          name: drawName('BOM', random),
          output_qty: '1',
          lines: listContestedItems(state)
            .slice(random.drawInteger(0, 4))
            .slice(0, 2)
            .map(({id}) => ({item_id: id, qty: drawQty(2, random), scrap_pct: '0'})),
          by_products: [],
          operations: [],
        }),
    ),
  },
  createWorkOrder: {
    weight: 6,
    permissions: ['work_order.create'],
    build: createRecordBuilder(selectActiveBoms, (state, bom, random) => {
      const store = random.drawElement(selectUserStores(state));
      return createWorkOrder(state, {
        id: generateId(),
        bom_id: bom.id,
        qty: drawQty(4, random),
        location_id: store.id,
        output_location_id: store.id,
      });
    }),
  },
  releaseWorkOrder: {
    weight: 8,
    permissions: ['work_order.update'],
    build: createOrderBuilder(
      order => order.status === 'planned',
      (_, order) => releaseWorkOrder(order),
    ),
  },
  issueMaterial: {
    weight: 5,
    permissions: ['work_order.issue'],
    build: createOrderBuilder(isOrderInProduction, (state, order, random) =>
      issueMaterial(state, order, {
        at: getCurrentTimestamp(),
        lines: order.materials.map(({item_id}) => ({item_id, qty: drawQty(3, random)})),
      }),
    ),
  },
  recordOutput: {
    weight: 8,
    permissions: ['work_order.record_output'],
    build: createOrderBuilder(isOrderInProduction, (_, order, random) =>
      recordOutput(order, {
        at: getCurrentTimestamp(),
        qty: random.drawElement(['1', getUnrecordedQty(order).toFixed()]),
        consumption: [],
      }),
    ),
  },
  inspectOutput: {
    weight: 8,
    permissions: ['qc.create'],
    build: createOrderBuilder(
      order => getUninspectedQty(order).gt(0),
      (state, order, random) => {
        const lot = selectInspectionLot(state, {refType: 'work_order', refId: order.id});
        const rejectedQty = random.drawElement(['0', '0', '1']);
        return createInspection(state, lot, {
          id: generateId(),
          ref_type: 'work_order',
          ref_id: order.id,
          accepted_qty: lot.qty.minus(rejectedQty).toFixed(),
          rejected_qty: rejectedQty,
          at: getCurrentTimestamp(),
        });
      },
    ),
  },
  cancelWorkOrder: {
    weight: 1,
    permissions: ['work_order.close'],
    build: createOrderBuilder(isOrderInProduction, (state, order) =>
      cancelWorkOrder(state, order, {at: getCurrentTimestamp(), reason: 'No demand', losses: []}),
    ),
  },
};
