import {useSelector} from 'react-redux';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import ChoiceField from '../../../components/forms/ChoiceField';
import DateField from '../../../components/forms/DateField';
import DecimalField from '../../../components/forms/DecimalField';
import FormScreen from '../../../components/forms/FormScreen';
import SwitchField from '../../../components/forms/SwitchField';
import {useOperationForm} from '../../../hooks/useOperationForm';
import {saveGstSetting} from '../../../redux/operations/gstSettings';
import {selectAllBranches} from '../../../redux/selectors/company';
import {selectGstSettings} from '../../../redux/selectors/gstSettings';
import {formatDate, getBusinessDate, getMonthStart} from '../../../utils/dates';
import {toFieldText, toRequestDecimal} from '../../../utils/decimal';
import {STATE_NAMES} from '../../../utils/gstCodes';
import {generateId} from '../../../utils/ids';

const DIGIT_COUNT_OPTIONS = [4, 6, 8].map(value => ({value, label: `${value} digits`}));

const toFormValues = (setting, stateCodes) => ({
  id: generateId(),
  effective_from: [setting.effective_from, getMonthStart(getBusinessDate())].sort().at(-1),
  is_e_invoice_required: setting.is_e_invoice_required,
  hsn_digit_count: setting.hsn_digit_count,
  large_invoice_limit: toFieldText(setting.large_invoice_limit),
  eway_bill_limit: toFieldText(setting.eway_bill_limit),
  stateLimits: stateCodes.map(stateCode => ({
    stateCode,
    limit: toFieldText(setting.state_eway_bill_limits[stateCode] ?? setting.eway_bill_limit),
  })),
});

const toBody = ({stateLimits, ...values}, latestSetting) => ({
  ...values,
  large_invoice_limit: toRequestDecimal(values.large_invoice_limit),
  eway_bill_limit: toRequestDecimal(values.eway_bill_limit),
  state_eway_bill_limits: {
    ...latestSetting.state_eway_bill_limits,
    ...Object.fromEntries(stateLimits.map(row => [row.stateCode, toRequestDecimal(row.limit)])),
  },
});

const GstSettingsScreen = () => {
  const settings = useSelector(selectGstSettings);
  const [latestSetting] = settings;
  const stateCodes = [...new Set(useSelector(selectAllBranches).map(row => row.state_code))];
  const editor = useOperationForm({
    getDefaultValues: () => toFormValues(latestSetting, stateCodes),
    buildOperation: values =>
      saveGstSetting(
        toBody(values, latestSetting),
        settings.find(({effective_from}) => effective_from === values.effective_from),
      ),
    successMessage: 'GST settings saved',
  });

  return (
    <FormScreen
      title="GST settings"
      subtitle={`In force from ${formatDate(latestSetting.effective_from)}`}
      editor={editor}
      saveLabel="Save settings">
      <Notice
        tone="info"
        icon="calendar-outline"
        message="Documents before the date below keep the earlier settings."
      />
      <DateField name="effective_from" label="Apply from" isRequired />
      <SwitchField
        name="is_e_invoice_required"
        label="E-invoicing applies to us"
        hint="Invoices without an IRN are listed before filing"
      />
      <ChoiceField name="hsn_digit_count" label="Shortest HSN code" options={DIGIT_COUNT_OPTIONS} />
      <DecimalField
        name="large_invoice_limit"
        label="Large unregistered sale (B2CL) above"
        format="money"
        isRequired
      />
      <Section title="E-way bill needed above">
        <DecimalField name="eway_bill_limit" label="Between states" format="money" isRequired />
        {stateCodes.map((stateCode, index) => (
          <DecimalField
            key={stateCode}
            name={`stateLimits.${index}.limit`}
            label={`Within ${STATE_NAMES[stateCode]}`}
            format="money"
            isRequired
          />
        ))}
      </Section>
    </FormScreen>
  );
};

export default GstSettingsScreen;
