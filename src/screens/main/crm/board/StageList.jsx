import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import IconBox from '../../../../components/IconBox';
import Stack from '../../../../components/Stack';
import Text from '../../../../components/Text';
import {useIncrementalList} from '../../../../hooks/useIncrementalList';
import {useSyncRefresh} from '../../../../hooks/useSyncRefresh';
import {spacing} from '../../../../theme';
import {LEAD_STAGES} from '../../../../utils/leads';

// The default would keep a lead that is moved to the top out of view.
const KEEP_SCROLL_OFFSET = {disabled: true};
const FLOATING_ACTION_CLEARANCE = 88;

const getLeadId = lead => lead.id;

/** The virtualised cards of one stage. `footer` stands below them. */
const StageList = ({column: {stage, leads}, renderCard, footer}) => {
  const refreshProps = useSyncRefresh();
  const listProps = useIncrementalList(leads);
  return (
    <View role="group" aria-label={`${LEAD_STAGES[stage].label} leads`} style={styles.list}>
      <FlashList
        {...listProps}
        renderItem={({item}) => <View style={styles.card}>{renderCard(item)}</View>}
        keyExtractor={getLeadId}
        ListEmptyComponent={
          <Stack gap="sm" style={styles.empty}>
            <IconBox name={LEAD_STAGES[stage].icon} />
            <Text variant="caption" align="center">
              No leads at this stage
            </Text>
          </Stack>
        }
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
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
