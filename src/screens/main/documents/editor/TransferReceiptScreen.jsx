import Notice from '../../../../components/Notice';
import DecimalField from '../../../../components/forms/DecimalField';
import FormScreen from '../../../../components/forms/FormScreen';
import {requireRecord} from '../../../../components/requireRecord';
import {useOperationForm} from '../../../../hooks/useOperationForm';
import {useStoreState} from '../../../../hooks/useStoreState';
import {receiveTransfer} from '../../../../redux/operations/documents';
import {selectLocation} from '../../../../redux/selectors/company';
import {selectDocument} from '../../../../redux/selectors/documents';
import {selectItem} from '../../../../redux/selectors/items';
import {showErrorToast} from '../../../../services/toasts';
import {parseDecimal, toRequestDecimal} from '../../../../utils/decimal';
import {describeBatch} from '../../../../utils/documentLabels';
import {getUndeliveredQty} from '../../../../utils/documents';
import {UNITS} from '../../../../utils/gstCodes';
import {formatQuantity} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';

const ReceivedQtyField = ({name, line, uom}) => {
  const transitQty = getUndeliveredQty(line);
  const transitText = `${formatQuantity(transitQty, uom)} in transit`;
  return (
    <DecimalField
      name={name}
      label={line.name}
      format="quantity"
      placeholder="0"
      suffix={UNITS[uom].symbol}
      hint={joinDetails(transitText, describeBatch(line))}
      validate={text => (parseDecimal(text).gt(transitQty) ? `Only ${transitText}.` : undefined)}
    />
  );
};

const TransferReceiptForm = ({state, transfer}) => {
  const lines = transfer.lines.filter(line => getUndeliveredQty(line).gt(0));

  const buildOperation = values => {
    const receiptLines = lines
      .map(({id}) => ({line_id: id, qty: toRequestDecimal(values[id])}))
      .filter(({qty}) => Number(qty) > 0);
    return receiptLines.length > 0
      ? receiveTransfer(state, transfer, receiptLines)
      : showErrorToast('Enter a quantity that has arrived.');
  };

  const editor = useOperationForm({
    getDefaultValues: () =>
      Object.fromEntries(lines.map(line => [line.id, getUndeliveredQty(line).toFixed()])),
    buildOperation,
    successMessage: 'Stock received',
  });

  return (
    <FormScreen
      editor={editor}
      title="Receive transfer"
      subtitle={joinDetails(transfer.number, selectLocation(state, transfer.to_location_id).name)}
      saveLabel="Receive stock">
      <Notice
        icon="truck-outline"
        message="Enter what has arrived. The rest stays in transit until you receive it or close the transfer short."
      />
      {lines.map(line => (
        <ReceivedQtyField
          key={line.id}
          name={line.id}
          line={line}
          uom={(selectItem(state, line.item_id) ?? line).uom}
        />
      ))}
    </FormScreen>
  );
};

const TransferReceiptScreen = ({route}) => {
  const {documentId, editedOperationId} = route.params;
  const state = useStoreState(editedOperationId);
  const transfer = selectDocument(state, documentId);

  return <TransferReceiptForm state={state} transfer={transfer} />;
};

export default requireRecord(TransferReceiptScreen, {
  title: 'Transfer',
  idParam: 'documentId',
  selectRecord: selectDocument,
});
