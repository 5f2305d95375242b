import {memo} from 'react';
import {useFormContext} from 'react-hook-form';
import Columns from '../../../../components/Columns';
import Notice from '../../../../components/Notice';
import SelectField from '../../../../components/forms/SelectField';
import StoreField from '../../../../components/pickers/StoreField';
import {
  selectAllLocations,
  selectBranch,
  selectLocation,
} from '../../../../redux/selectors/company';
import {isTaxed} from '../../../../utils/documentTotals';
import {isStore} from '../../../../utils/stock';
import {joinDetails} from '../../../../utils/text';
import DeadlineField from './DeadlineField';
import DocumentDateField from './DocumentDateField';
import DocumentLines from './DocumentLines';
import MoreDetailsSection from './MoreDetailsSection';

const validateDestination = (locationId, values) =>
  locationId === values.from_location_id ? 'Choose another location.' : undefined;

/** The destination may be in any branch, including one that the user does not work in. */
const TransferFields = ({state, header}) => {
  const destinations = selectAllLocations(state)
    .filter(isStore)
    .map(store => ({
      value: store.id,
      label: joinDetails(
        store.name,
        store.branch_id !== header.branch_id && selectBranch(state, store.branch_id).name,
      ),
    }));
  const leavesBranch = header.to_branch_id !== null && header.to_branch_id !== header.branch_id;
  const taxMessage = isTaxed(header) ? ' It has another GSTIN, so GST applies.' : '';

  return (
    <>
      <StoreField name="from_location_id" label="From" />
      <SelectField
        name="to_location_id"
        label="To"
        options={destinations}
        isRequired
        validate={validateDestination}
      />
      {leavesBranch && (
        <Notice
          icon="truck-outline"
          message={`The stock is in transit until ${header.party_name} receives it.${taxMessage}`}
        />
      )}
      <DocumentDateField header={header} />
    </>
  );
};

const RequisitionFields = ({state, header}) => {
  const {setValue} = useFormContext();

  const handleLocationChange = locationId =>
    setValue('branch_id', selectLocation(state, locationId).branch_id);

  return (
    <>
      <StoreField name="to_location_id" label="Needed at" onChange={handleLocationChange} />
      <Columns>
        <DocumentDateField header={header} />
        <DeadlineField header={header} />
      </Columns>
    </>
  );
};

/** A requisition or a transfer. */
const StockEditor = ({state, header}) => {
  const LocationFields = header.kind === 'TRANSFER' ? TransferFields : RequisitionFields;

  return (
    <>
      <LocationFields state={state} header={header} />
      <DocumentLines />
      <MoreDetailsSection kind={header.kind} />
    </>
  );
};

export default memo(StockEditor);
