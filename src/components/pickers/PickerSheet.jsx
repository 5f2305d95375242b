import {memo, useLayoutEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSearch} from '../../hooks/useSearch';
import {spacing} from '../../theme';
import {searchByName} from '../../utils/search';
import Divider from '../Divider';
import EmptyState from '../EmptyState';
import SearchBar from '../SearchBar';
import Sheet from '../Sheet';
import VirtualList from '../VirtualList';

const MatchList = memo(({matches, renderRow, listRef}) => (
  <VirtualList
    ref={listRef}
    records={matches}
    renderRow={renderRow}
    ItemSeparatorComponent={Divider}
  />
));

/** A searchable list of records in a sheet. `renderFooter(query)` adds buttons such as Create. */
const PickerSheet = ({
  title,
  records,
  search = searchByName,
  searchPlaceholder = 'Name',
  renderRow,
  renderFooter,
  onClose,
}) => {
  const [query, setQuery] = useState('');
  const listRef = useRef(null);
  const matches = useSearch(search, records, query);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <Sheet title={title} isFullHeight onClose={onClose} footer={renderFooter?.(query.trim())}>
      <View style={styles.search}>
        <SearchBar
          isOnLight
          value={query}
          onChangeText={setQuery}
          placeholder={searchPlaceholder}
        />
      </View>
      <View style={styles.results}>
        {matches.length > 0 ? (
          <MatchList matches={matches} renderRow={renderRow} listRef={listRef} />
        ) : (
          <EmptyState
            icon="magnify"
            title={query ? 'Nothing matches' : 'Nothing to choose yet'}
            message={query ? 'Check the spelling.' : 'What you add will be listed here.'}
          />
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  results: {flex: 1, overflow: 'hidden'},
});

export default PickerSheet;
