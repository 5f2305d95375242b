import {StyleSheet, View} from 'react-native';
import QueryResult from '../../../../components/QueryResult';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {buildRequest} from '../../../../services/api/requests';
import {spacing} from '../../../../theme';
import {useBranchChips} from '../useBranchChips';
import ProposalList from './ProposalList';

const PlanSection = ({query}) => {
  const {branchId, branchChips} = useBranchChips();
  const planQuery = useServerQuery(
    buildRequest('GET', '/material-plan', {query: {branch_id: branchId}}),
  );

  return (
    <>
      {branchChips && <View style={styles.branches}>{branchChips}</View>}
      <QueryResult query={planQuery}>
        {plan => (
          <ProposalList
            key={branchId}
            plan={plan}
            branchId={branchId}
            query={query}
            onApplied={planQuery.refetch}
          />
        )}
      </QueryResult>
    </>
  );
};

const styles = StyleSheet.create({
  branches: {paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
});

export default PlanSection;
