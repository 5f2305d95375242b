import {getBusinessDate} from '../../../utils/dates';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';

export const toWorkOrderFormValues = (order, defaultStoreId) => ({
  bom_id: order?.bom_id ?? null,
  qty: toFieldText(order?.qty),
  location_id: order?.location_id ?? defaultStoreId,
  output_location_id: order?.output_location_id ?? '',
  machine_id: order?.machine_id ?? '',
  planned_start: order?.planned_start ?? getBusinessDate(),
  planned_end: order?.planned_end ?? getBusinessDate(),
  due_date: order?.due_date ?? '',
  sales_order_id: order?.sales_order_id ?? '',
  batch_number: order?.batch_number ?? '',
  expiry_date: order?.expiry_date ?? '',
  notes: order?.notes ?? '',
});

export const toWorkOrderBody = values => ({
  bom_id: values.bom_id,
  qty: toRequestDecimal(values.qty),
  location_id: values.location_id,
  output_location_id: values.output_location_id || null,
  machine_id: values.machine_id || null,
  planned_start: values.planned_start,
  planned_end: values.planned_end,
  due_date: values.due_date || null,
  sales_order_id: values.sales_order_id || null,
  batch_number: values.batch_number.trim().toUpperCase(),
  expiry_date: values.expiry_date || null,
  notes: values.notes.trim(),
});
