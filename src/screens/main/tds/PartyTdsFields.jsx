import {useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';
import ChoiceField from '../../../components/forms/ChoiceField';
import SelectField from '../../../components/forms/SelectField';
import {selectTdsRates, selectTdsSectionOptions} from '../../../redux/selectors/tdsRates';
import {toOptions} from '../../../utils/collections';
import {getBusinessDate} from '../../../utils/dates';
import {describeTdsLimits, describeTdsReference, findTdsRateInForce} from '../../../utils/tdsRates';

const NO_SECTION = {value: '', label: 'No TDS'};
const MODE_OPTIONS = toOptions({every_bill: 'On every bill', above_threshold: 'Above the limit'});

const PartyTdsFields = () => {
  const [section, mode] = useWatch({name: ['tds_section', 'tds_mode']});
  const sectionOptions = useSelector(selectTdsSectionOptions);
  const rates = useSelector(selectTdsRates);
  const rate = findTdsRateInForce(rates, {section, is_for_individuals: false}, getBusinessDate());

  return (
    <>
      <SelectField
        name="tds_section"
        label="TDS on their bills"
        options={[NO_SECTION, ...sectionOptions]}
        hint={rate && describeTdsReference(rate)}
      />
      {section ? (
        <ChoiceField
          name="tds_mode"
          label="Deduct TDS"
          options={MODE_OPTIONS}
          hint={rate && mode === 'above_threshold' ? describeTdsLimits(rate) : undefined}
        />
      ) : null}
    </>
  );
};

export default PartyTdsFields;
