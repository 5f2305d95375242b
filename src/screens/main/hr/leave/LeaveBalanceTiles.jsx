import {StyleSheet, View} from 'react-native';
import Grid from '../../../../components/Grid';
import Notice from '../../../../components/Notice';
import QueryErrorNotice from '../../../../components/QueryErrorNotice';
import Skeleton from '../../../../components/Skeleton';
import Text from '../../../../components/Text';
import SegmentedBar from '../../../../components/charts/SegmentedBar';
import {chartColors, spacing, surfaces} from '../../../../theme/index';
import {calculateFraction} from '../../../../utils/decimal';
import {formatNumber} from '../../../../utils/numberFormat';

/** Takes the result of `useLeaveBalances`. */
const LeaveBalanceTiles = ({balances, isLoading, error, refetch}) => {
  if (!balances && error) {
    return <QueryErrorNotice error={error} subject="Leave balances" onRetry={refetch} />;
  }
  if (!balances) {
    return isLoading ? (
      <Skeleton rowCount={1} />
    ) : (
      <Notice icon="cloud-off-outline" message="Leave balances show after the next sync." />
    );
  }
  return (
    <Grid>
      {balances
        .filter(balance => Number.isFinite(balance.allowedDays))
        .map(({leaveType, allowedDays, remainingDays}) => (
          <View key={leaveType.id} accessible style={styles.tile}>
            <Text variant="caption" numberOfLines={1}>
              {leaveType.name}
            </Text>
            <Text variant="title">
              {formatNumber(remainingDays)}
              <Text variant="caption"> of {formatNumber(allowedDays)}</Text>
            </Text>
            <SegmentedBar
              segments={[
                {fraction: calculateFraction(remainingDays, allowedDays), color: chartColors.blue},
              ]}
            />
          </View>
        ))}
    </Grid>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...surfaces.card,
    flexGrow: 1,
    gap: spacing.xs,
    justifyContent: 'space-between',
    maxWidth: '100%',
    minWidth: '28%',
    paddingHorizontal: 10,
    paddingVertical: spacing.md,
  },
});

export default LeaveBalanceTiles;
