import {useFormContext, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import ChoiceField from '../../../components/forms/ChoiceField';
import CollapsibleSection from '../../../components/forms/CollapsibleSection';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import SelectField from '../../../components/forms/SelectField';
import TextField from '../../../components/forms/TextField';
import PartyField from '../../../components/pickers/PartyField';
import StoreField from '../../../components/pickers/StoreField';
import {usePermission} from '../../../hooks/usePermission';
import {selectPartyProcessRates} from '../../../redux/selectors/jobCards';
import {toOptions} from '../../../utils/collections';
import {toFieldText} from '../../../utils/decimal';
import {GST_RATE_OPTIONS} from '../../../utils/gstCodes';
import {DIRECTION_TERMS, GOODS_TYPE_LABELS} from '../../../utils/jobCards';
import {formatRate} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {MAX_LENGTHS, validateHsn} from '../../../utils/validation';

const DIRECTION_OPTIONS = toOptions({outward: 'We send it out', inward: 'We do the work'});
const GOODS_TYPE_OPTIONS = toOptions(GOODS_TYPE_LABELS);

/** Fills in the process and its rate from the party's agreed rates. */
const AgreedRateChips = () => {
  const {setValue} = useFormContext();
  const [partyId, process] = useWatch({name: ['party_id', 'process']});
  const rates = useSelector(state => selectPartyProcessRates(state, partyId));

  const handleChange = value => {
    const {rate} = rates.find(candidate => candidate.process === value);
    setValue('process', value, {shouldDirty: true, shouldValidate: true});
    setValue('rate_per_unit', toFieldText(rate), {shouldValidate: true});
  };

  const options = rates.map(rate => ({
    value: rate.process,
    label: joinDetails(rate.process, rate.rate && formatRate(rate.rate)),
  }));
  return (
    rates.length > 0 && (
      <ChipGroup label="Agreed rates" options={options} value={process} onChange={handleChange} />
    )
  );
};

/** `card` is the card being edited, and `order` the work order that a new card is for. */
const JobCardFields = ({card, order}) => {
  const direction = useWatch({name: 'direction'});
  const canViewRate = usePermission('stock.view_cost') || direction === 'inward';
  const isRateFixed = Number(card?.received_qty) > 0;

  return (
    <>
      {!card && !order && (
        <ChoiceField name="direction" label="Kind of job work" options={DIRECTION_OPTIONS} />
      )}
      {!card && (
        <>
          <PartyField name="party_id" type={DIRECTION_TERMS[direction].partyType} isRequired />
          <AgreedRateChips />
        </>
      )}
      <TextField name="process" label="Process" placeholder="Machining, plating…" isRequired />
      {canViewRate && !isRateFixed && (
        <DecimalField name="rate_per_unit" label="Rate per unit" format="rate" isRequired />
      )}
      <SelectField name="gst_rate" label="GST on the work" options={GST_RATE_OPTIONS} isRequired />
      <DateField name="due_date" label="Due date" />
      <CollapsibleSection summary={card ? 'SAC and notes' : 'Location, goods, SAC and notes'}>
        {!card && (
          <>
            <StoreField name="location_id" branchId={order?.branch_id} />
            <ChoiceField
              name="goods_type"
              label="Type of goods"
              hint="Decides the GST time limit for their return"
              options={GOODS_TYPE_OPTIONS}
            />
          </>
        )}
        <TextField name="hsn" label="SAC" inputMode="numeric" validate={validateHsn} />
        <TextField name="notes" label="Notes" maxLength={MAX_LENGTHS.note} multiline />
      </CollapsibleSection>
    </>
  );
};

export default JobCardFields;
