import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../../../components/Button';
import Columns from '../../../../components/Columns';
import Stack from '../../../../components/Stack';
import StatusBadge from '../../../../components/StatusBadge';
import Text from '../../../../components/Text';
import CustomFields from '../../../../components/forms/CustomFields';
import FormScreen from '../../../../components/forms/FormScreen';
import {selectBranch} from '../../../../redux/selectors/company';
import {DOCUMENT_KINDS, getKindNoun} from '../../../../utils/documentKinds';
import {PENDING_NUMBER, isPriced} from '../../../../utils/documents';
import {formatCount, formatRupees} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import PurchaseEditor from './PurchaseEditor';
import SalesEditor from './SalesEditor';
import StockEditor from './StockEditor';
import SubmissionNotices from './SubmissionNotices';
import {PreviewContext, useDocumentPreview} from './useDocumentPreview';

const EDITORS_BY_SIDE = {sales: SalesEditor, purchase: PurchaseEditor};

const DocumentForm = ({
  kind,
  form,
  editedOperation,
  state,
  storedDocument,
  onSaveDraft,
  onSubmit,
}) => {
  const Editor = EDITORS_BY_SIDE[DOCUMENT_KINDS[kind].side] ?? StockEditor;
  const preview = useDocumentPreview(form, state, storedDocument);
  const {document, header} = preview;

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
        <Button variant="secondary" label="Save draft" onPress={onSaveDraft} />
        <Button label="Submit" onPress={onSubmit} />
      </Columns>
    </>
  );

  return (
    <FormScreen
      editor={{form, editedOperation}}
      title={`${storedDocument ? 'Edit' : 'New'} ${getKindNoun(kind)}`}
      subtitle={joinDetails(
        storedDocument?.number ?? PENDING_NUMBER,
        selectBranch(state, document.branch_id).name,
      )}
      actions={<StatusBadge label="Draft" tone="onDark" />}
      footer={footer}>
      <PreviewContext value={preview}>
        <Editor state={state} header={header} storedDocument={storedDocument} />
      </PreviewContext>
      <CustomFields entity="documents" documentKind={kind} />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  total: {justifyContent: 'space-between'},
});

// `useForm` renders its component again after mounting, and after the first edit.
export default memo(DocumentForm);
