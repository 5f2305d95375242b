import {getBusinessDate} from '../../../utils/dates';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {getDirectionTerms} from '../../../utils/jobCards';

// Manufacturing services on goods that others own.
const JOB_WORK_SAC = '9988';

/** Returns the form values that a repeat of `card` starts with. */
export const copyCardTerms = card => ({
  direction: card.direction,
  party_id: card.party_id,
  process: card.process,
  rate_per_unit: toFieldText(card.rate_per_unit),
  location_id: card.location_id,
  hsn: card.hsn,
  gst_rate: toFieldText(card.gst_rate),
  goods_type: card.goods_type,
});

export const toJobCardFormValues = (card, defaultStoreId) =>
  card
    ? {...copyCardTerms(card), due_date: card.due_date ?? '', notes: card.notes}
    : {
        direction: 'outward',
        party_id: null,
        process: '',
        rate_per_unit: '',
        location_id: defaultStoreId,
        hsn: JOB_WORK_SAC,
        gst_rate: '18',
        goods_type: 'inputs',
        date: getBusinessDate(),
        due_date: '',
        notes: '',
      };

/** Without `canViewCost` the form hides an outward card's rate, and the server supplies it. */
export const toJobCardBody = ({party_id, ...values}, canViewCost) => ({
  ...values,
  [getDirectionTerms(values).partyField]: party_id,
  process: values.process.trim(),
  hsn: values.hsn.trim(),
  rate_per_unit:
    canViewCost || values.direction === 'inward' ? toRequestDecimal(values.rate_per_unit) : null,
  due_date: values.due_date || null,
});
