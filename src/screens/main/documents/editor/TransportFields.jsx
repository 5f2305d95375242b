import Columns from '../../../../components/Columns';
import DateField from '../../../../components/forms/DateField';
import DecimalField from '../../../../components/forms/DecimalField';
import SelectField from '../../../../components/forms/SelectField';
import TextField from '../../../../components/forms/TextField';
import {toOptions} from '../../../../utils/collections';
import {parseDecimal} from '../../../../utils/decimal';
import {TRANSPORT_MODE_LABELS} from '../../../../utils/documentLabels';
import {MAX_LENGTHS, createPatternValidator} from '../../../../utils/validation';

const MAX_DISTANCE_KM = 4000;

const validateTransporterId = createPatternValidator(
  /^[0-9A-Z]{15}$/i,
  'A transporter ID has 15 letters and digits.',
);

const validateDistance = text =>
  parseDecimal(text).gt(MAX_DISTANCE_KM) ? `Enter at most ${MAX_DISTANCE_KM} km.` : undefined;

const TransportFields = () => (
  <>
    <Columns>
      <SelectField
        name="transport.mode"
        label="Transport by"
        options={toOptions(TRANSPORT_MODE_LABELS)}
      />
      <TextField
        name="transport.vehicle_number"
        label="Vehicle number"
        autoCapitalize="characters"
        maxLength={MAX_LENGTHS.code}
      />
    </Columns>
    <TextField name="transport.transporter_name" label="Transporter" autoCapitalize="words" />
    <Columns>
      <TextField
        name="transport.transporter_id"
        label="Transporter ID"
        autoCapitalize="characters"
        validate={validateTransporterId}
      />
      <DecimalField
        name="transport.distance_km"
        label="Distance"
        format="integer"
        suffix="km"
        validate={validateDistance}
      />
    </Columns>
    <Columns>
      <TextField
        name="transport.receipt_number"
        label="LR or RR number"
        maxLength={MAX_LENGTHS.code}
      />
      <DateField name="transport.receipt_date" label="LR or RR date" placeholder="None" />
    </Columns>
  </>
);

export default TransportFields;
