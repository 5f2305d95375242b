import {useMemo, useState} from 'react';
import Button from '../../../../components/Button';
import ChipGroup from '../../../../components/ChipGroup';
import Columns from '../../../../components/Columns';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import RecordList from '../../../../components/RecordList';
import {useItemPicker} from '../../../../components/pickers/useItemPicker';
import {selectLocation} from '../../../../redux/selectors/company';
import {listCountedRows, listUncountedRows} from '../../../../redux/selectors/counts';
import {sumDecimals} from '../../../../utils/decimal';
import {formatNumber, formatQuantity} from '../../../../utils/numberFormat';
import {getScanLineKey} from '../../../../utils/scanLines';
import {isStockItem} from '../../../../utils/stock';
import ScanningScreen from '../scanning/ScanningScreen';
import {useScanDraft} from '../scanning/useScanDraft';
import {useScanLineEditor} from '../scanning/useScanLineEditor';
import DraftCountRow from './DraftCountRow';

const EMPTY_STATES = {
  counted: {
    icon: 'barcode-scan',
    title: 'Scan the first item',
    message: 'Each scan adds one. Tap a line to type its quantity.',
  },
  uncounted: {
    icon: 'check-all',
    title: 'Nothing left to count',
    message: 'Review the differences, then post the count.',
  },
};

/** The rows cover all of the location's stock, so a scan only filters them. */
const useUncountedRows = ({state: {entities, pendingOps}, lines}, locationId) => {
  const stockRows = useMemo(
    () => listUncountedRows({entities, pendingOps}, locationId, []),
    [entities, pendingOps, locationId],
  );
  return useMemo(() => {
    const countedKeys = new Set(lines.map(getScanLineKey));
    return stockRows.filter(row => !countedKeys.has(row.id));
  }, [stockRows, lines]);
};

const CountScanScreen = ({navigation, route}) => {
  const {locationId} = route.params;
  const draft = useScanDraft(locationId);
  const lineEditor = useScanLineEditor(draft, locationId, 'count');
  const {openPicker, pickerElement} = useItemPicker({
    onSelect: lineEditor.openItem,
    isSelectable: isStockItem,
    locationId,
  });
  const [view, setView] = useState('counted');
  const uncountedRows = useUncountedRows(draft, locationId);
  const location = selectLocation(draft.state, locationId);

  if (!location) {
    return <MissingRecordScreen title="Count" recordId={locationId} />;
  }
  const rowsByView = {
    counted: listCountedRows(draft.state, locationId, draft.lines),
    uncounted: uncountedRows,
  };
  const viewOptions = [
    {value: 'counted', label: `Counted · ${formatNumber(rowsByView.counted.length)}`},
    {value: 'uncounted', label: `To count · ${formatNumber(rowsByView.uncounted.length)}`},
  ];

  const describeScan = item => {
    const qty = sumDecimals(
      draft.lines.filter(line => line.item_id === item.id).map(line => line.qty),
    );
    return {tone: 'success', message: `${item.name}: ${formatQuantity(qty, item.uom)} counted`};
  };

  const footer = (
    <Columns>
      <Button variant="secondary" icon="magnify" label="Find item" onPress={openPicker} />
      <Button
        label="Review"
        disabled={rowsByView.counted.length === 0}
        onPress={() => navigation.push('CountReview', route.params)}
      />
    </Columns>
  );

  return (
    <ScanningScreen
      title="Count"
      subtitle={location.name}
      draft={draft}
      lineEditor={lineEditor}
      describeScan={describeScan}
      isCameraHidden={Boolean(pickerElement)}
      footer={footer}>
      <ChipGroup label="Show" options={viewOptions} value={view} onChange={setView} isScrollable />
      <RecordList
        key={view}
        records={rowsByView[view]}
        renderRow={row => <DraftCountRow row={row} lineEditor={lineEditor} />}
        empty={EMPTY_STATES[view]}
      />
      {pickerElement}
    </ScanningScreen>
  );
};

export default CountScanScreen;
