import {useMemo, useState} from 'react';

const INITIAL_RECORD_COUNT = 120;
const DRAW_DISTANCE = 250;
const END_THRESHOLD_VIEWPORTS = 4;
// By default, FlashList fills the viewport with a render and a layout for every two rows.
const FIRST_DRAW_PROPS = {initialDrawBatchSize: 12};

/**
 * Returns the FlashList props that show `records`. FlashList lays out every record that it is given,
 * so a long list receives more of them as the user nears its end. Rows outside the viewport are
 * rendered only once the user scrolls, so that opening and searching do not pay for them.
 */
export const useIncrementalList = records => {
  const [recordCount, setRecordCount] = useState(INITIAL_RECORD_COUNT);
  const [hasScrolled, setHasScrolled] = useState(false);
  const isPartial = records.length > recordCount;
  const data = useMemo(
    () => (isPartial ? records.slice(0, recordCount) : records),
    [isPartial, records, recordCount],
  );
  return {
    data,
    drawDistance: hasScrolled ? DRAW_DISTANCE : 0,
    overrideProps: FIRST_DRAW_PROPS,
    onScroll: () => setHasScrolled(true),
    onEndReached: () => isPartial && setRecordCount(2 * recordCount),
    onEndReachedThreshold: END_THRESHOLD_VIEWPORTS,
  };
};
