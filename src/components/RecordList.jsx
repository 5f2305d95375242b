import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {useIncrementalList} from '../hooks/useIncrementalList';
import {useSyncRefresh} from '../hooks/useSyncRefresh';
import {colors, radii, spacing} from '../theme';
import Divider from './Divider';
import EmptyState from './EmptyState';
import FloatingAction from './FloatingAction';
import OlderRecordsFooter from './OlderRecordsFooter';
import ScrollBody from './ScrollBody';
import Stack from './Stack';

const NO_MATCHES = {
  icon: 'magnify',
  title: 'Nothing matches',
  message: 'Check the spelling, or clear the filters.',
};

// The default would keep a row that is inserted at the top out of view.
const KEEP_SCROLL_OFFSET = {disabled: true};

const getRecordId = record => record.id;

/**
 * A long list with its empty states, pull to refresh and one floating action.
 *
 * - `renderRow(record)` returns a ListRow, or a Card when `hasSeparateCards`.
 * - `empty` is `{icon, title, message}`. With `isFiltered`, an empty list says that nothing matches.
 * - `onCreate` adds the create button. `floatingAction` replaces it once the list has rows.
 */
const RecordList = ({
  records,
  renderRow,
  empty,
  isFiltered,
  createLabel,
  onCreate,
  floatingAction,
  header,
  footer,
  olderRecords,
  hasSeparateCards,
}) => {
  const refreshProps = useSyncRefresh();
  const listProps = useIncrementalList(records);
  const action = floatingAction ?? (onCreate && {label: createLabel, onPress: onCreate});
  const listFooter = (
    <>
      {olderRecords && <OlderRecordsFooter {...olderRecords} />}
      {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
    </>
  );

  const renderItem = ({item, index}) =>
    hasSeparateCards ? (
      <View style={styles.separateCard}>{renderRow(item)}</View>
    ) : (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === records.length - 1 && styles.lastRow,
        ]}>
        {index > 0 && <Divider />}
        {renderRow(item)}
      </View>
    );

  return (
    <View style={styles.container}>
      {records.length > 0 ? (
        <FlashList
          {...listProps}
          renderItem={renderItem}
          keyExtractor={getRecordId}
          ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
          ListFooterComponent={listProps.data === records ? listFooter : null}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          {...refreshProps}
        />
      ) : (
        <ScrollBody>
          {header}
          {isFiltered ? (
            <EmptyState {...NO_MATCHES} />
          ) : (
            <EmptyState
              {...empty}
              actionLabel={createLabel}
              actionIcon="plus"
              onAction={onCreate}
            />
          )}
          {listFooter}
        </ScrollBody>
      )}
      {action && (records.length > 0 || isFiltered) ? <FloatingAction {...action} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flex: 1},
  content: {padding: spacing.lg, paddingBottom: 88},
  header: {paddingBottom: spacing.md},
  footer: {paddingTop: spacing.md},
  separateCard: {paddingBottom: spacing.md},
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  firstRow: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card, borderTopWidth: 1},
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
  },
});

export default RecordList;
