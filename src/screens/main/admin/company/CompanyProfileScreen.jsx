import {useSelector} from 'react-redux';
import Section from '../../../../components/Section';
import AddressFields from '../../../../components/forms/AddressFields';
import ContactFields from '../../../../components/forms/ContactFields';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import HistoryLink from '../../../../components/records/HistoryLink';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {updateCompany} from '../../../../redux/operations/company';
import {selectCompany} from '../../../../redux/selectors/company';
import {formatPhone, normalizePhone} from '../../../../utils/text';
import {MAX_LENGTHS, validateIfsc, validateUpiId} from '../../../../utils/validation';
import LogoCard from './LogoCard';

const toFormValues = company => ({
  name: company.name,
  address: company.address,
  city: company.city,
  pincode: company.pincode,
  phone: formatPhone(company.phone),
  email: company.email ?? '',
  bank_name: company.bank_name,
  bank_account_number: company.bank_account_number,
  bank_ifsc: company.bank_ifsc,
  upi_id: company.upi_id,
});

const toBody = values => ({
  ...values,
  name: values.name.trim(),
  phone: normalizePhone(values.phone),
  email: values.email.trim() || null,
  bank_ifsc: values.bank_ifsc.trim().toUpperCase(),
  upi_id: values.upi_id.trim(),
});

const CompanyProfileScreen = () => {
  const company = useSelector(selectCompany);
  const editor = useRecordForm({
    record: company,
    toFormValues,
    toBody,
    buildUpdate: updateCompany,
    successMessage: 'Company profile saved',
  });

  return (
    <FormScreen
      title="Company profile"
      subtitle="Printed on invoices and other PDFs"
      editor={editor}>
      <LogoCard company={company} />
      <TextField name="name" label="Company name" autoCapitalize="words" isRequired />
      <AddressFields hasState={false} />
      <ContactFields />
      <Section title="How customers pay you">
        <TextField name="bank_name" label="Bank and branch" autoCapitalize="words" />
        <TextField
          name="bank_account_number"
          label="Account number"
          autoCapitalize="characters"
          maxLength={MAX_LENGTHS.code}
        />
        <TextField
          name="bank_ifsc"
          label="IFSC"
          autoCapitalize="characters"
          autoCorrect={false}
          validate={validateIfsc}
        />
        <TextField
          name="upi_id"
          label="UPI ID"
          hint="Invoices get a QR code that pays this ID."
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          validate={validateUpiId}
        />
      </Section>
      <HistoryLink record={company} />
    </FormScreen>
  );
};

export default CompanyProfileScreen;
