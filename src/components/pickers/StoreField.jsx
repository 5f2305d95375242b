import {useSelector} from 'react-redux';
import {
  selectAllLocations,
  selectUserBranches,
  selectUserStores,
} from '../../redux/selectors/company';
import {isInBranch} from '../../utils/stock';
import {joinDetails} from '../../utils/text';
import SelectField from '../forms/SelectField';

/**
 * Chooses one of the user's warehouses, factories and shops, optionally within `branchId`.
 * `includesRejected` adds the rejection locations, for scrapping or returning what QC rejected.
 */
const StoreField = ({name, label = 'Location', branchId, includesRejected, ...props}) => {
  const branches = useSelector(selectUserBranches);
  const rejectionLocations = useSelector(selectAllLocations).filter(
    ({type, branch_id}) =>
      includesRejected && type === 'rejection' && branches.some(({id}) => id === branch_id),
  );
  const stores = [...useSelector(selectUserStores), ...rejectionLocations].filter(store =>
    isInBranch(store, branchId),
  );

  // Two branches often each have a "Main store".
  const describeStore = store => {
    const hasDuplicateName = stores.some(other => other !== store && other.name === store.name);
    return joinDetails(
      store.name,
      hasDuplicateName && branches.find(({id}) => id === store.branch_id).name,
    );
  };
  const options = stores.map(store => ({value: store.id, label: describeStore(store)}));

  return <SelectField name={name} label={label} options={options} isRequired {...props} />;
};

export default StoreField;
