import {StyleSheet, View} from 'react-native';
import {useSyncRefresh} from '../hooks/useSyncRefresh';
import {colors, radii, spacing} from '../theme';
import Divider from './Divider';
import EmptyState from './EmptyState';
import FloatingAction from './FloatingAction';
import OlderRecordsFooter from './OlderRecordsFooter';
import ScrollBody from './ScrollBody';
import Stack from './Stack';
import VirtualList from './VirtualList';
import {memoizeFrame} from './memoizeFrame';

const NO_MATCHES = {
  icon: 'magnify',
  title: 'Nothing matches',
  message: 'Check the spelling, or clear the filters.',
};

// The default would keep a row that is inserted at the top out of view.
const KEEP_SCROLL_OFFSET = {disabled: true};

const RowFrame = memoizeFrame(({isFirst, isLast, children}) => (
  <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
    {!isFirst && <Divider />}
    {children}
  </View>
));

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
  const action = floatingAction ?? (onCreate && {label: createLabel, onPress: onCreate});
  const listFooter = Boolean(olderRecords || footer) && (
    <>
      {olderRecords && <OlderRecordsFooter {...olderRecords} />}
      {footer ? <Stack style={styles.footer}>{footer}</Stack> : null}
    </>
  );

  const renderFramedRow = record =>
    hasSeparateCards ? (
      <View style={styles.separateCard}>{renderRow(record)}</View>
    ) : (
      <RowFrame isFirst={record === records[0]} isLast={record === records.at(-1)}>
        {renderRow(record)}
      </RowFrame>
    );

  return (
    <View style={styles.container}>
      {records.length > 0 ? (
        <VirtualList
          records={records}
          renderRow={renderFramedRow}
          footer={listFooter}
          ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
          contentContainerStyle={styles.content}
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
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    overflow: 'hidden',
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    borderBottomWidth: 1,
    overflow: 'hidden',
  },
});

export default RecordList;
