import {useFormContext} from 'react-hook-form';
import Columns from '../../../../components/Columns';
import SearchSelectField from '../../../../components/forms/SearchSelectField';
import SelectField from '../../../../components/forms/SelectField';
import {buildDocumentHeader} from '../../../../redux/operations/documentRecord';
import {selectAllLocations, selectUserBranches} from '../../../../redux/selectors/company';
import {toRecordOptions} from '../../../../utils/collections';
import {POSTING_KINDS, getLocationField} from '../../../../utils/documentKinds';
import {hasInheritedTaxTerms, isRateDifference} from '../../../../utils/documents';
import {STATE_OPTIONS} from '../../../../utils/gstCodes';
import {isStore} from '../../../../utils/stock';
import DocumentDateField from './DocumentDateField';

/** A saved quotation or order is already numbered in the series of its GSTIN. */
const listBranches = ({state, document, storedDocument}) => {
  const isNumbered = storedDocument && !POSTING_KINDS.has(document.kind);
  return selectUserBranches(state).filter(
    branch => !isNumbered || branch.gstin === storedDocument.branch_gstin,
  );
};

/** Returned goods may also come from, or go to, the rejection location. */
const listLocations = ({state, document}) =>
  selectAllLocations(state).filter(
    location =>
      location.branch_id === document.branch_id &&
      (isStore(location) || (document.is_stock_return && location.type === 'rejection')),
  );

/** The date, place of supply, branch and location. A choice with one option is left out. */
const SupplyFields = ({preview}) => {
  const {state, document} = preview;
  const {kind, party_id} = document;
  const {setValue} = useFormContext();
  const branches = listBranches(preview);
  const locations = listLocations(preview);
  const locationField = getLocationField(kind);
  const showsBranch = branches.length > 1 && !document.source_doc_id;
  const showsLocation = locations.length > 1 && kind !== 'QUOTE' && !isRateDifference(document);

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
            <SelectField
              name={locationField}
              label={locationField === 'to_location_id' ? 'Receive at' : 'Ship from'}
              options={toRecordOptions(locations)}
            />
          )}
        </Columns>
      )}
    </>
  );
};

export default SupplyFields;
