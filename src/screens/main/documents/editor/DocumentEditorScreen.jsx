import {StyleSheet} from 'react-native';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import Stack from '../../../../components/Stack';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import CustomFields from '../../../../components/forms/CustomFields';
import FormScreen from '../../../../components/forms/FormScreen';
import {requireRecord} from '../../../../components/requireRecord';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {useStoreState} from '../../../../hooks/useStoreState';
import {createDocument, updateDocument} from '../../../../redux/operations/documents';
import {selectBranch} from '../../../../redux/selectors/company';
import {selectActiveFields} from '../../../../redux/selectors/customFields';
import {selectDocument} from '../../../../redux/selectors/documents';
import {toCustomBody} from '../../../../utils/customFields';
import {DOCUMENT_KINDS, NOTE_KINDS, getKindNoun} from '../../../../utils/documentKinds';
import {PENDING_NUMBER, isPriced} from '../../../../utils/documents';
import {generateId} from '../../../../utils/ids';
import {formatCount, formatRupees} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import PurchaseEditor from './PurchaseEditor';
import SalesEditor from './SalesEditor';
import StockEditor from './StockEditor';
import SubmissionNotices from './SubmissionNotices';
import {toDocumentBody, toDocumentFormValues} from './documentFormValues';
import {useDocumentPreview} from './useDocumentPreview';

const EDITORS_BY_SIDE = {sales: SalesEditor, purchase: PurchaseEditor};

const DocumentForm = ({navigation, params, state, storedDocument}) => {
  const {kind, initialBody, newRecordId} = params;
  const {label, side} = DOCUMENT_KINDS[kind];
  const Editor = EDITORS_BY_SIDE[side] ?? StockEditor;

  const buildNewBody = () => ({
    id: newRecordId ?? generateId(),
    kind,
    is_stock_return: NOTE_KINDS.has(kind),
    lines: [],
    ...initialBody,
  });

  const buildOperation = (values, submit) => {
    const custom = toCustomBody(selectActiveFields(state, 'documents', kind), values.custom);
    const body = {...toDocumentBody(values), custom, submit};
    return storedDocument
      ? updateDocument(state, storedDocument, body)
      : createDocument(state, body);
  };

  const editor = useOperationForm({
    getDefaultValues: () => toDocumentFormValues(state, storedDocument ?? buildNewBody()),
    buildOperation: values => buildOperation(values, true),
    successMessage: `${label} submitted`,
    onSaved:
      storedDocument || newRecordId
        ? undefined
        : ({id}) => navigation.replace('DocumentDetail', {documentId: id}),
  });
  const handleSaveDraft = editor.createSaveHandler({
    buildOperation: values => buildOperation(values, false),
    successMessage: 'Draft saved',
  });
  const preview = useDocumentPreview(editor.form, state, storedDocument);
  const {document} = preview;

  const footer = (
    <>
      <SubmissionNotices preview={preview} />
      <Stack isRow accessible style={styles.total}>
        <Text variant="strong">Total</Text>
        <Text variant="title">
          {isPriced(document)
            ? formatRupees(document.total)
            : formatCount(document.lines.length, 'item')}
        </Text>
      </Stack>
      <Columns>
        <Button variant="secondary" label="Save draft" onPress={handleSaveDraft} />
        <Button label="Submit" onPress={editor.handleSave} />
      </Columns>
    </>
  );

  return (
    <FormScreen
      editor={editor}
      title={`${storedDocument ? 'Edit' : 'New'} ${getKindNoun(kind)}`}
      subtitle={joinDetails(
        storedDocument?.number ?? PENDING_NUMBER,
        selectBranch(state, document.branch_id).name,
      )}
      actions={<StatusBadge label="Draft" tone="onDark" />}
      footer={footer}>
      <Editor preview={preview} />
      <CustomFields entity="documents" documentKind={kind} />
    </FormScreen>
  );
};

/** Edits the draft `documentId`, or starts a `kind` from `initialBody`, a partial DocumentCreate. */
const DocumentEditorScreen = ({navigation, route: {params}}) => {
  const state = useStoreState(params.editedOperationId);
  const storedDocument = selectDocument(state, params.documentId);

  return (
    <DocumentForm
      navigation={navigation}
      params={params}
      state={state}
      storedDocument={storedDocument}
    />
  );
};

const styles = StyleSheet.create({
  total: {justifyContent: 'space-between'},
});

export default requireRecord(DocumentEditorScreen, {
  title: 'Edit draft',
  idParam: 'documentId',
  selectRecord: selectDocument,
});
