import {StyleSheet, View} from 'react-native';
import IconBox from '../../../../components/IconBox';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import VirtualList from '../../../../components/VirtualList';
import {useSyncRefresh} from '../../../../hooks/useSyncRefresh';
import {spacing} from '../../../../theme';
import {LEAD_STAGES} from '../../../../utils/leads';

// The default would keep a lead that is moved to the top out of view.
const KEEP_SCROLL_OFFSET = {disabled: true};
const FLOATING_ACTION_CLEARANCE = 88;

/** The virtualised cards of one stage. `footer` stands below them. */
const StageList = ({column: {stage, leads}, renderCard, footer}) => {
  const refreshProps = useSyncRefresh();
  return (
    <View role="group" aria-label={`${LEAD_STAGES[stage].label} leads`} style={styles.list}>
      <VirtualList
        records={leads}
        renderRow={lead => <View style={styles.card}>{renderCard(lead)}</View>}
        footer={footer}
        ListEmptyComponent={
          <Stack gap="sm" style={styles.empty}>
            <IconBox name={LEAD_STAGES[stage].icon} />
            <Text variant="caption" align="center">
              No leads at this stage
            </Text>
          </Stack>
        }
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        showsVerticalScrollIndicator={false}
        {...refreshProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  content: {paddingBottom: FLOATING_ACTION_CLEARANCE},
  card: {paddingBottom: spacing.sm},
  empty: {alignItems: 'center', paddingVertical: spacing.xl},
});

export default StageList;
