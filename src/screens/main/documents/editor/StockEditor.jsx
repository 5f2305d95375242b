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
import TotalsCard from '../TotalsCard';
import DeadlineField from './DeadlineField';
import DocumentDateField from './DocumentDateField';
import LinesSection from './LinesSection';
import MoreDetailsSection from './MoreDetailsSection';
import SourceSection from './SourceSection';

const validateDestination = (locationId, values) =>
  locationId === values.from_location_id ? 'Choose another location.' : undefined;

/** The destination may be in any branch, including one that the user does not work in. */
const TransferFields = ({preview: {state, document}}) => {
  const destinations = selectAllLocations(state)
    .filter(isStore)
    .map(store => ({
      value: store.id,
      label: joinDetails(
        store.name,
        store.branch_id !== document.branch_id && selectBranch(state, store.branch_id).name,
      ),
    }));
  const leavesBranch =
    document.to_branch_id !== null && document.to_branch_id !== document.branch_id;
  const taxMessage = isTaxed(document) ? ' It has another GSTIN, so GST applies.' : '';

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
          message={`The stock is in transit until ${document.party_name} receives it.${taxMessage}`}
        />
      )}
      <DocumentDateField document={document} />
    </>
  );
};

const RequisitionFields = ({preview: {state, document}}) => {
  const {setValue} = useFormContext();

  const handleLocationChange = locationId =>
    setValue('branch_id', selectLocation(state, locationId).branch_id);

  return (
    <>
      <StoreField name="to_location_id" label="Needed at" onChange={handleLocationChange} />
      <Columns>
        <DocumentDateField document={document} />
        <DeadlineField document={document} />
      </Columns>
    </>
  );
};

/** A requisition or a transfer. */
const StockEditor = ({preview}) => {
  const {document} = preview;
  const LocationFields = document.kind === 'TRANSFER' ? TransferFields : RequisitionFields;

  return (
    <>
      <LocationFields preview={preview} />
      <SourceSection preview={preview} />
      <LinesSection preview={preview} />
      <TotalsCard document={document} />
      <MoreDetailsSection kind={document.kind} />
    </>
  );
};

export default StockEditor;
