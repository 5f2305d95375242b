import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {generateId} from '../../../utils/ids';

const NEW_BOM = {
  item_id: null,
  name: '',
  output_qty: '1',
  is_default: false,
  notes: '',
  lines: [],
  by_products: [],
  operations: [],
};

const NEW_OPERATION = {
  process: '',
  rate_basis: 'hourly',
  is_subcontracted: false,
  subcontractor_id: null,
};

const toOptionalText = value => (Number(value) ? toFieldText(value) : '');

const toDecimalOrZero = text => toRequestDecimal(text) ?? '0';

export const toLineValues = ({id = generateId(), item_id, qty, scrap_pct, rate}) => ({
  id,
  item_id,
  qty: toFieldText(qty),
  scrap_pct: toOptionalText(scrap_pct),
  rate: toOptionalText(rate),
});

export const toOperationValues = (operation = NEW_OPERATION) => ({
  id: operation.id ?? generateId(),
  process: operation.process,
  is_subcontracted: operation.is_subcontracted,
  subcontractor_id: operation.subcontractor_id,
  lead_time_days: toOptionalText(operation.lead_time_days),
  machine_id: operation.machine_id ?? '',
  setup_minutes: toOptionalText(operation.setup_minutes),
  run_minutes: toOptionalText(operation.run_minutes),
  rate_basis: operation.rate_basis,
  rate: toOptionalText(operation.rate),
});

export const toBomFormValues = (bom = NEW_BOM) => ({
  item_id: bom.item_id,
  name: bom.name,
  output_qty: toFieldText(bom.output_qty),
  is_default: bom.is_default,
  notes: bom.notes,
  lines: bom.lines.map(toLineValues),
  by_products: bom.by_products.map(toLineValues),
  operations: bom.operations.map(toOperationValues),
});

export const toCopiedBomFormValues = bom => {
  const renewIds = lines => lines.map(line => ({...line, id: generateId()}));
  return toBomFormValues({
    ...bom,
    is_default: false,
    lines: renewIds(bom.lines),
    by_products: renewIds(bom.by_products),
    operations: renewIds(bom.operations),
  });
};

const toWorkplaceFields = values =>
  values.is_subcontracted
    ? {
        subcontractor_id: values.subcontractor_id,
        lead_time_days: Number(toDecimalOrZero(values.lead_time_days)),
        machine_id: null,
        setup_minutes: '0',
        run_minutes: '0',
        rate_basis: 'piece',
      }
    : {
        subcontractor_id: null,
        lead_time_days: 0,
        machine_id: values.machine_id || null,
        setup_minutes: toDecimalOrZero(values.setup_minutes),
        run_minutes: toDecimalOrZero(values.run_minutes),
        rate_basis: values.rate_basis,
      };

/** Without `canViewCost` each rate is null, which keeps the rate that the server has. */
export const toBomBody = (values, canViewCost) => {
  const toRate = line => (canViewCost ? toDecimalOrZero(line.rate) : null);
  const toItemLine = ({id, item_id, qty}) => ({id, item_id, qty: toRequestDecimal(qty)});
  return {
    item_id: values.item_id,
    name: values.name.trim(),
    output_qty: toRequestDecimal(values.output_qty),
    is_default: values.is_default,
    notes: values.notes.trim(),
    lines: values.lines.map(line => ({
      ...toItemLine(line),
      scrap_pct: toDecimalOrZero(line.scrap_pct),
    })),
    by_products: values.by_products.map(line => ({...toItemLine(line), rate: toRate(line)})),
    operations: values.operations.map(operation => ({
      id: operation.id,
      process: operation.process.trim(),
      is_subcontracted: operation.is_subcontracted,
      rate: toRate(operation),
      ...toWorkplaceFields(operation),
    })),
  };
};
