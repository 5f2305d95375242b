import {FlashList} from '@shopify/flash-list';
import {createContext, useContext} from 'react';
import {View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {useIncrementalList} from '../hooks/useIncrementalList';

// A new `renderItem` would render FlashList and every cell again, so rows get `renderRow` from here.
const RenderRowContext = createContext(null);

const Row = ({record}) => useContext(RenderRowContext)(record);

// A layout event can arrive after its cell was recycled for a shorter list. The cell's earlier
// `onLayout` holds its earlier index, and would throw "index out of bounds".
const Cell = ({onLayout, ...props}) => <View {...props} onLayout={useLatestCallback(onLayout)} />;

const renderItem = ({item}) => <Row record={item} />;

const getRecordId = record => record.id;

/** Shows `renderRow(record)` for the visible `records`, then `footer`. Other props go to FlashList. */
const VirtualList = ({records, renderRow, footer, ...props}) => {
  const listProps = useIncrementalList(records);
  return (
    <RenderRowContext value={renderRow}>
      <FlashList
        {...listProps}
        renderItem={renderItem}
        keyExtractor={getRecordId}
        CellRendererComponent={Cell}
        ListFooterComponent={listProps.data.length === records.length ? footer : null}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </RenderRowContext>
  );
};

export default VirtualList;
