import {toFieldText, toRequestDecimal} from '../../../utils/decimal';

const NEW_ITEM = {
  name: '',
  sku: '',
  uom: 'NOS',
  hsn: '',
  gst_rate: '18',
  gst_treatment: 'taxable',
  alternate_units: [],
  preferred_supplier_id: null,
  is_service: false,
  is_manufactured: false,
  is_batch_tracked: false,
};

export const toItemFormValues = (item = NEW_ITEM) => ({
  name: item.name,
  sku: item.sku,
  barcode: item.barcode ?? '',
  uom: item.uom,
  hsn: item.hsn,
  gst_rate: toFieldText(item.gst_rate),
  gst_treatment: item.gst_treatment,
  sale_rate: toFieldText(item.sale_rate),
  purchase_rate: toFieldText(item.purchase_rate),
  reorder_level: toFieldText(item.reorder_level),
  lead_time_days: toFieldText(item.lead_time_days),
  preferred_supplier_id: item.preferred_supplier_id,
  alternate_units: item.alternate_units.map(({uom, ratio}) => ({uom, ratio: toFieldText(ratio)})),
  is_service: item.is_service,
  is_manufactured: item.is_manufactured,
  is_batch_tracked: item.is_batch_tracked,
});

const toStockFields = values => ({
  reorder_level: toRequestDecimal(values.reorder_level) ?? '0',
  lead_time_days: Number(toRequestDecimal(values.lead_time_days)),
  preferred_supplier_id: values.preferred_supplier_id,
  alternate_units: values.alternate_units.map(({uom, ratio}) => ({
    uom,
    ratio: toRequestDecimal(ratio),
  })),
  is_manufactured: values.is_manufactured,
  is_batch_tracked: values.is_batch_tracked,
});

/** The form hides the stock fields of a service, so they take the values of a new item. */
export const toItemBody = values => ({
  name: values.name.trim(),
  sku: values.sku.trim(),
  barcode: values.barcode.trim() || null,
  uom: values.uom,
  hsn: values.hsn.trim(),
  gst_rate: values.gst_rate,
  gst_treatment: values.gst_rate === '0' ? values.gst_treatment : 'taxable',
  sale_rate: toRequestDecimal(values.sale_rate),
  purchase_rate: toRequestDecimal(values.purchase_rate),
  is_service: values.is_service,
  ...toStockFields(values.is_service ? toItemFormValues() : values),
});
