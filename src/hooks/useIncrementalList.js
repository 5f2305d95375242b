import {useCallback, useMemo, useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {hasSameValues} from '../utils/collections';

const INITIAL_RECORD_COUNT = 120;
const DRAW_DISTANCE = 250;
const END_THRESHOLD_VIEWPORTS = 4;
// By default, FlashList fills the viewport with a render and a layout for every two rows.
const FIRST_DRAW_PROPS = {initialDrawBatchSize: 12};

/** Returns the same array for as long as `values` holds the same values. */
const useStableArray = values => {
  const valuesRef = useRef(values);
  if (!hasSameValues(values, valuesRef.current)) {
    valuesRef.current = values;
  }
  return valuesRef.current;
};

/**
 * Returns the FlashList props that show `records`. FlashList lays out every record that it is given,
 * so a long list receives more of them as the user nears its end. Rows outside the viewport are
 * rendered only once the user scrolls, so that opening and searching do not pay for them.
 * The props keep their identity until a record in `data` changes.
 */
export const useIncrementalList = records => {
  const [recordCount, setRecordCount] = useState(INITIAL_RECORD_COUNT);
  const [hasScrolled, setHasScrolled] = useState(false);
  const isPartial = records.length > recordCount;
  // The extra record renews `data` when the list becomes partial, so that `onEndReached` fires again.
  const firstRecords = useStableArray(records.slice(0, recordCount + 1));
  const data = useMemo(() => firstRecords.slice(0, recordCount), [firstRecords, recordCount]);
  return {
    data,
    drawDistance: hasScrolled ? DRAW_DISTANCE : 0,
    overrideProps: FIRST_DRAW_PROPS,
    onScroll: useCallback(() => setHasScrolled(true), []),
    onEndReached: useLatestCallback(() => isPartial && setRecordCount(2 * recordCount)),
    onEndReachedThreshold: END_THRESHOLD_VIEWPORTS,
  };
};
