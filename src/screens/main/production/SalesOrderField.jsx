import {createSelector} from '@reduxjs/toolkit';
import {useFormContext} from 'react-hook-form';
import {useSelector} from 'react-redux';
import SelectField from '../../../components/forms/SelectField';
import {selectOpenDocuments} from '../../../redux/selectors/documents';
import {joinDetails} from '../../../utils/text';
import {formatOrderNumber} from '../../../utils/workOrders';

const selectOpenSalesOrdersOfItem = createSelector(
  [selectOpenDocuments, (_, itemId) => itemId],
  (documents, itemId) =>
    documents.filter(
      ({kind, lines}) => kind === 'SO' && lines.some(line => line.item_id === itemId),
    ),
);

/** Edits `sales_order_id`, and takes the sales order's delivery date as `due_date`. */
const SalesOrderField = ({itemId}) => {
  const form = useFormContext();
  const salesOrders = useSelector(state => selectOpenSalesOrdersOfItem(state, itemId));
  const options = salesOrders.map(salesOrder => ({
    value: salesOrder.id,
    label: joinDetails(formatOrderNumber(salesOrder), salesOrder.party_name),
  }));

  const handleChange = salesOrderId => {
    const promisedDate = salesOrders.find(({id}) => id === salesOrderId)?.promised_date;
    if (promisedDate) {
      form.setValue('due_date', promisedDate);
    }
  };

  return (
    <SelectField
      name="sales_order_id"
      label="Sales order"
      options={[{value: '', label: 'None, for stock'}, ...options]}
      onChange={handleChange}
    />
  );
};

export default SalesOrderField;
