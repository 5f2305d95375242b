import useLatestCallback from 'use-latest-callback';
import {requireRecord} from '../../../../components/requireRecord';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {useStoreState} from '../../../../hooks/useStoreState';
import {createDocument, updateDocument} from '../../../../redux/operations/documents';
import {selectActiveFields} from '../../../../redux/selectors/customFields';
import {selectDocument} from '../../../../redux/selectors/documents';
import {toCustomBody} from '../../../../utils/customFields';
import {DOCUMENT_KINDS, NOTE_KINDS} from '../../../../utils/documentKinds';
import {generateId} from '../../../../utils/ids';
import DocumentForm from './DocumentForm';
import {toDocumentBody, toDocumentFormValues} from './documentFormValues';

/** Edits the draft `documentId`, or starts a `kind` from `initialBody`, a partial DocumentCreate. */
const DocumentEditorScreen = ({navigation, route: {params}}) => {
  const {kind, initialBody, newRecordId} = params;
  const state = useStoreState(params.editedOperationId);
  const storedDocument = selectDocument(state, params.documentId);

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
    successMessage: `${DOCUMENT_KINDS[kind].label} submitted`,
    onSaved:
      storedDocument || newRecordId
        ? undefined
        : ({id}) => navigation.replace('DocumentDetail', {documentId: id}),
  });
  const handleSubmit = useLatestCallback(editor.handleSave);
  const handleSaveDraft = useLatestCallback(
    editor.createSaveHandler({
      buildOperation: values => buildOperation(values, false),
      successMessage: 'Draft saved',
    }),
  );

  return (
    <DocumentForm
      kind={kind}
      form={editor.form}
      editedOperation={editor.editedOperation}
      state={state}
      storedDocument={storedDocument}
      onSaveDraft={handleSaveDraft}
      onSubmit={handleSubmit}
    />
  );
};

export default requireRecord(DocumentEditorScreen, {
  title: 'Edit draft',
  idParam: 'documentId',
  selectRecord: selectDocument,
});
