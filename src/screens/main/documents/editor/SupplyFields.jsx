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
const listBranches = (state, header, storedDocument) => {
  const isNumbered = storedDocument && !POSTING_KINDS.has(header.kind);
  return selectUserBranches(state).filter(
    branch => !isNumbered || branch.gstin === storedDocument.branch_gstin,
  );
};

/** Returned goods may also come from, or go to, the rejection location. */
const listLocations = (state, header) =>
  selectAllLocations(state).filter(
    location =>
      location.branch_id === header.branch_id &&
      (isStore(location) || (header.is_stock_return && location.type === 'rejection')),
  );

/** The date, place of supply, branch and location. A choice with one option is left out. */
const SupplyFields = ({state, header, storedDocument}) => {
  const {kind, party_id} = header;
  const {setValue} = useFormContext();
  const branches = listBranches(state, header, storedDocument);
  const locations = listLocations(state, header);
  const locationField = getLocationField(kind);
  const showsBranch = branches.length > 1 && !header.source_doc_id;
  const showsLocation = locations.length > 1 && kind !== 'QUOTE' && !isRateDifference(header);

  const handleBranchChange = branchId => {
    const defaults = buildDocumentHeader(state, {kind, party_id, branch_id: branchId});
    setValue(locationField, defaults[locationField]);
    setValue('place_of_supply', defaults.place_of_supply);
  };

  return (
    <>
      <Columns>
        <DocumentDateField header={header} />
        {!hasInheritedTaxTerms(header) && (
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
