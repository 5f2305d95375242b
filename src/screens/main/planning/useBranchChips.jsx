import {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../../components/ChipGroup';
import {selectBranchFilter, selectUserBranches} from '../../../redux/selectors/company';
import {toRecordOptions} from '../../../utils/collections';

/** Returns the branch chosen on Home, or else one chosen with `branchChips` among the relevant. */
export const useBranchChips = (isRelevant = () => true) => {
  const branchFilter = useSelector(selectBranchFilter);
  const userBranches = useSelector(selectUserBranches);
  const [selectedId, setSelectedId] = useState();
  const branches = branchFilter ? [branchFilter] : userBranches.filter(isRelevant);
  const branchId = (branches.find(({id}) => id === selectedId) ?? branches[0] ?? userBranches[0])
    ?.id;

  const branchChips = branches.length > 1 && (
    <ChipGroup
      label="Branch"
      options={toRecordOptions(branches)}
      value={branchId}
      onChange={setSelectedId}
    />
  );
  return {branchId, branchChips};
};
