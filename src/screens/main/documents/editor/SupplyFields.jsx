import {useFormContext} from 'react-hook-form';
import Columns from '../../../../components/Columns';
import SearchSelectField from '../../../../components/forms/SearchSelectField';
import SelectField from '../../../../components/forms/SelectField';
import StoreField from '../../../../components/pickers/StoreField';
import {buildDocumentHeader} from '../../../../redux/operations/documentRecord';
import {selectUserBranches, selectUserStores} from '../../../../redux/selectors/company';
import {toRecordOptions} from '../../../../utils/collections';
import {getLocationField} from '../../../../utils/documentKinds';
import {STATE_OPTIONS} from '../../../../utils/gstCodes';
import {hasInheritedTaxTerms, isRateDifference} from '../../../../utils/documents';
import DocumentDateField from './DocumentDateField';

/** The date, place of supply, branch and location. A choice with one option is left out. */
const SupplyFields = ({preview: {state, document}}) => {
  const {setValue} = useFormContext();
  const {kind, party_id} = document;
  const branches = selectUserBranches(state);
  const locationField = getLocationField(kind);
  const storeCount = selectUserStores(state).filter(
    store => store.branch_id === document.branch_id,
  ).length;
  const showsBranch = branches.length > 1 && !document.source_doc_id;
  const showsLocation = storeCount > 1 && kind !== 'QUOTE' && !isRateDifference(document);

  const handleBranchChange = branchId => {
    const defaults = buildDocumentHeader(state, {kind, party_id, branch_id: branchId});
    setValue(locationField, defaults[locationField]);
    setValue('place_of_supply', defaults.place_of_supply);
  };

  return (
    <>
      <Columns>
        <DocumentDateField document={document} />
        {!hasInheritedTaxTerms(document) && (
          <SearchSelectField
            name="place_of_supply"
            label="Place of supply"
            options={STATE_OPTIONS}
            isRequired
          />
        )}
      </Columns>
      {(showsBranch || showsLocation) && (
        <Columns>
          {showsBranch && (
            <SelectField
              name="branch_id"
              label="Branch"
              options={toRecordOptions(branches)}
              onChange={handleBranchChange}
            />
          )}
          {showsLocation && (
            <StoreField
              name={locationField}
              label={locationField === 'to_location_id' ? 'Receive at' : 'Ship from'}
              branchId={document.branch_id}
            />
          )}
        </Columns>
      )}
    </>
  );
};

export default SupplyFields;
