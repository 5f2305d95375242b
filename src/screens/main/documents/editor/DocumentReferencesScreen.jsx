import Columns from '../../../../components/Columns';
import Section from '../../../../components/Section';
import DateField from '../../../../components/forms/DateField';
import FormScreen from '../../../../components/forms/FormScreen';
import TextField from '../../../../components/forms/TextField';
import {requireRecord} from '../../../../components/requireRecord';
import {useRecordForm} from '../../../../hooks/useRecordForm';
import {useStoreState} from '../../../../hooks/useStoreState';
import {updateDocumentReferences} from '../../../../redux/operations/documents';
import {selectDocument} from '../../../../redux/selectors/documents';
import {MAX_QR_BYTE_COUNT} from '../../../../utils/codeSymbols';
import {DOCUMENT_KINDS} from '../../../../utils/documentKinds';
import {isZeroRatedCategory} from '../../../../utils/documentTotals';
import {E_INVOICE_KINDS} from '../../../../utils/gstDocuments';
import {MAX_LENGTHS, createPatternValidator} from '../../../../utils/validation';
import EwayBillFields, {toEwayBillBody, toEwayBillValues} from './EwayBillFields';

const validateIrn = createPatternValidator(/^[0-9a-f]{64}$/i, 'An IRN has 64 letters and digits.');

const toFormValues = document => ({
  ...toEwayBillValues(document),
  irn: document.irn ?? '',
  irn_ack_number: document.irn_ack_number ?? '',
  irn_ack_date: document.irn_ack_date ?? '',
  signed_qr: document.signed_qr ?? '',
  shipping_bill: {
    number: '',
    port_code: '',
    ...document.shipping_bill,
    date: document.shipping_bill?.date ?? '',
  },
});

const toBody = ({shipping_bill, ...values}) => ({
  ...values,
  ...toEwayBillBody(values),
  irn_ack_date: values.irn_ack_date || null,
  shipping_bill: Object.values(shipping_bill).some(Boolean)
    ? {...shipping_bill, date: shipping_bill.date || null}
    : null,
});

const ReferencesForm = ({state, document}) => {
  const editor = useRecordForm({
    record: document,
    toFormValues,
    toBody,
    buildUpdate: (record, body) => updateDocumentReferences(state, record, body),
    successMessage: 'References saved',
  });
  const isExport =
    DOCUMENT_KINDS[document.kind].side === 'sales' && isZeroRatedCategory(document.gst_category);

  return (
    <FormScreen editor={editor} title="Transport and references" subtitle={document.number}>
      <EwayBillFields />
      {E_INVOICE_KINDS.includes(document.kind) && (
        <Section title="E-invoice">
          <TextField
            name="irn"
            label="IRN"
            autoCapitalize="none"
            autoCorrect={false}
            validate={validateIrn}
          />
          <Columns>
            <TextField
              name="irn_ack_number"
              label="Ack number"
              inputMode="numeric"
              maxLength={MAX_LENGTHS.code}
            />
            <DateField name="irn_ack_date" label="Ack date" placeholder="None" />
          </Columns>
          <TextField
            name="signed_qr"
            label="Signed QR text"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_QR_BYTE_COUNT}
          />
        </Section>
      )}
      {isExport && (
        <Section title="Shipping bill">
          <Columns>
            <TextField
              name="shipping_bill.number"
              label="Shipping bill number"
              maxLength={MAX_LENGTHS.code}
            />
            <DateField name="shipping_bill.date" label="Shipping bill date" placeholder="None" />
          </Columns>
          <TextField
            name="shipping_bill.port_code"
            label="Port code"
            autoCapitalize="characters"
            maxLength={MAX_LENGTHS.code}
          />
        </Section>
      )}
    </FormScreen>
  );
};

/** What becomes known only after a document is issued. None of it changes an amount. */
const DocumentReferencesScreen = ({route}) => {
  const {documentId, editedOperationId} = route.params;
  const state = useStoreState(editedOperationId);
  const document = selectDocument(state, documentId);

  return <ReferencesForm state={state} document={document} />;
};

export default requireRecord(DocumentReferencesScreen, {
  title: 'Document',
  idParam: 'documentId',
  selectRecord: selectDocument,
});
