import Columns from '../../../../components/Columns';
import DateField from '../../../../components/forms/DateField';
import TextField from '../../../../components/forms/TextField';
import {createPatternValidator} from '../../../../utils/validation';
import TransportFields from './TransportFields';
import {toTransportBody, toTransportValues} from './documentFormValues';

// The portal prints an e-way bill number in groups of four digits.
const validateEwayBillNumber = createPatternValidator(
  /^(\d *){12}((\d *){2})?$/,
  'An e-way bill number has 12 or 14 digits.',
);

export const toEwayBillValues = ({transport, eway_bill_number, eway_bill_date}) => ({
  transport: toTransportValues(transport),
  eway_bill_number: eway_bill_number ?? '',
  eway_bill_date: eway_bill_date ?? '',
});

export const toEwayBillBody = ({transport, eway_bill_number, eway_bill_date}) => ({
  transport: toTransportBody(transport),
  eway_bill_number: eway_bill_number.replaceAll(' ', ''),
  eway_bill_date: eway_bill_date || null,
});

const EwayBillFields = () => (
  <>
    <TransportFields />
    <Columns>
      <TextField
        name="eway_bill_number"
        label="E-way bill number"
        inputMode="numeric"
        validate={validateEwayBillNumber}
      />
      <DateField name="eway_bill_date" label="E-way bill date" placeholder="None" />
    </Columns>
  </>
);

export default EwayBillFields;
