import {useMemo, useState} from 'react';

const INITIAL_RECORD_COUNT = 500;
// Rows within this distance of the viewport render again with each change of the list.
const DRAW_DISTANCE = 150;
const END_THRESHOLD_VIEWPORTS = 10;

/**
 * Returns the FlashList props that show `records`. FlashList lays out every record that it is given,
 * so a long list receives more of them as the user nears its end.
 */
export const useIncrementalList = records => {
  const [recordCount, setRecordCount] = useState(INITIAL_RECORD_COUNT);
  const isPartial = records.length > recordCount;
  const data = useMemo(
    () => (isPartial ? records.slice(0, recordCount) : records),
    [isPartial, records, recordCount],
  );
  return {
    data,
    drawDistance: DRAW_DISTANCE,
    onEndReached: () => isPartial && setRecordCount(2 * recordCount),
    onEndReachedThreshold: END_THRESHOLD_VIEWPORTS,
  };
};
