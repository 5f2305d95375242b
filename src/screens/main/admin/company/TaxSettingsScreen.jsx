import {useSelector} from 'react-redux';
import Notice from '../../../../components/Notice';
import Section from '../../../../components/Section';
import AccountingFields from '../../../../components/forms/AccountingFields';
import FormScreen from '../../../../components/forms/FormScreen';
import GstinField from '../../../../components/forms/GstinField';
import SearchSelectField from '../../../../components/forms/SearchSelectField';
import {useGstinConfirmation} from '../../../../hooks/useGstinConfirmation';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {updateCompany} from '../../../../redux/operations/company';
import {
  selectAllBranches,
  selectCompany,
  selectNumberSeriesById,
} from '../../../../redux/selectors/company';
import {selectStockMoves} from '../../../../redux/selectors/stock';
import {STATE_OPTIONS} from '../../../../utils/gstCodes';
import {normalizeGstin} from '../../../../utils/gstin';

const TaxSettingsScreen = () => {
  const company = useSelector(selectCompany);
  const branches = useSelector(selectAllBranches);
  const seriesById = useSelector(selectNumberSeriesById);
  const hasStockMoves = useSelector(state => selectStockMoves(state).length > 0);
  const confirmGstin = useGstinConfirmation();
  const editor = useRecordForm({
    record: company,
    toFormValues: ({gstin, state_code, fy_start, valuation}) => ({
      gstin: gstin ?? '',
      state_code,
      fy_start,
      valuation,
    }),
    toBody: values => ({...values, gstin: normalizeGstin(values.gstin) || null}),
    buildUpdate: (record, body) => updateCompany(record, body, branches),
    confirmSave: values => confirmGstin(values.gstin, company.gstin),
    successMessage: 'Tax settings saved',
  });
  const hasIssuedNumbers = [...seriesById.values()].some(
    series => series.next_number > series.starting_number,
  );

  return (
    <FormScreen title="Tax settings" subtitle={company.name} editor={editor}>
      <Section title="GST registration">
        <GstinField />
        <SearchSelectField name="state_code" label="State" options={STATE_OPTIONS} isRequired />
        <Notice
          icon="information-outline"
          message="Branches under this GSTIN change with it, and a new GSTIN starts its own number series."
        />
      </Section>
      <Section title="Accounts">
        <AccountingFields isYearFixed={hasIssuedNumbers} isValuationFixed={hasStockMoves} />
      </Section>
    </FormScreen>
  );
};

export default TaxSettingsScreen;
