import {createSelector} from '@reduxjs/toolkit';
import {groupRecords} from '../../utils/collections';
import {getBusinessDate} from '../../utils/dates';
import {sumDecimals} from '../../utils/decimal';
import {planShipments} from '../../utils/shipments';
import {selectUndeliveredOrders} from './documents';
import {selectStockLayers, selectStockLookup} from './stock';

export const selectShipments = createSelector(
  [selectUndeliveredOrders, selectStockLookup, selectStockLayers, () => getBusinessDate()],
  (orders, getStock, layers, today) => {
    const expiredLayers = groupRecords(
      layers.filter(layer => layer.expiry_date && layer.expiry_date < today),
      layer => layer.item_id + layer.location_id,
    );
    return planShipments(orders, (itemId, locationId) => {
      const unsaleableLayers = expiredLayers.get(itemId + locationId) ?? [];
      return getStock(itemId, locationId).qty.minus(
        sumDecimals(unsaleableLayers.map(layer => layer.qty_remaining)),
      );
    });
  },
);
