import {useState} from 'react';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ChipGroup from '../../../../components/ChipGroup';
import MissingRecordScreen from '../../../../components/MissingRecordScreen';
import RecordList from '../../../../components/RecordList';
import Screen from '../../../../components/Screen';
import Text from '../../../../components/Text';
import {useConfirm} from '../../../../hooks/useConfirm';
import {createLocationCount, estimateCountTotals} from '../../../../redux/operations/warehouse';
import {selectLocation} from '../../../../redux/selectors/company';
import {listCountedRows, listUncountedRows} from '../../../../redux/selectors/counts';
import {showErrorToast} from '../../../../services/toasts';
import {toOptions} from '../../../../utils/collections';
import {formatCount} from '../../../../utils/numberFormat';
import {useScanDraft} from '../scanning/useScanDraft';
import {useScanLineEditor} from '../scanning/useScanLineEditor';
import CountFigures from './CountFigures';
import DraftCountRow, {isCostMissing} from './DraftCountRow';

const MAX_COUNT_LINE_COUNT = 5000;
const UNCOUNTED_OPTIONS = toOptions({keep: 'Leave unchanged', zero: 'Set to zero'});

const validateRows = rows => {
  if (rows.length > MAX_COUNT_LINE_COUNT) {
    return `A count holds at most ${formatCount(MAX_COUNT_LINE_COUNT, 'line')}. Post it in parts.`;
  }
  const uncostedRow = rows.find(isCostMissing);
  return uncostedRow && `Tap ${uncostedRow.item.name} and enter its cost.`;
};

const CountReviewScreen = ({navigation, route}) => {
  const {locationId} = route.params;
  const confirm = useConfirm();
  const draft = useScanDraft(locationId);
  const lineEditor = useScanLineEditor(draft, locationId, 'count');
  const [uncountedPolicy, setUncountedPolicy] = useState(null);
  const location = selectLocation(draft.state, locationId);

  if (!location) {
    return <MissingRecordScreen title="Review count" recordId={locationId} />;
  }
  const isWrittenOff = uncountedPolicy === 'zero';
  const countedRows = listCountedRows(draft.state, locationId, draft.lines);
  const uncountedRows = listUncountedRows(draft.state, locationId, draft.lines);
  const postedRows = isWrittenOff ? [...countedRows, ...uncountedRows] : countedRows;
  const totals = estimateCountTotals(draft.state, location, postedRows);

  const confirmDifferences = () =>
    confirm({
      title: `Post ${formatCount(totals.variance_count, 'difference')}?`,
      message: `The stock of ${location.name} changes to match. Only another count can undo this.`,
      confirmLabel: 'Post',
    });

  const handlePost = async () => {
    const error =
      uncountedRows.length > 0 && !uncountedPolicy
        ? 'Choose what happens to the stock that was not counted.'
        : validateRows(postedRows);
    if (error) {
      showErrorToast(error);
      return;
    }
    if (totals.variance_count > 0 && !(await confirmDifferences())) {
      return;
    }
    const operation = createLocationCount(draft.state, location, postedRows);
    if (await draft.submitLines(operation, 'CountScan', 'Count posted')) {
      navigation.pop(2);
    }
  };

  const uncountedCard = uncountedRows.length > 0 && (
    <Card title={`${formatCount(uncountedRows.length, 'line')} not counted`}>
      <Text variant="caption">
        The books show this stock here. Set it to zero only if you counted the whole location.
      </Text>
      <ChipGroup
        label="Stock that was not counted"
        options={UNCOUNTED_OPTIONS}
        value={uncountedPolicy}
        onChange={setUncountedPolicy}
      />
    </Card>
  );

  return (
    <Screen
      title="Review count"
      subtitle={location.name}
      header={<CountFigures totals={totals} />}
      footer={
        <Button label="Post count" disabled={countedRows.length === 0} onPress={handlePost} />
      }>
      <RecordList
        records={[...countedRows.filter(row => !row.difference.eq(0)), ...uncountedRows]}
        header={uncountedCard}
        renderRow={row => (
          <DraftCountRow row={row} lineEditor={lineEditor} isWrittenOff={isWrittenOff} />
        )}
        empty={{
          icon: 'check-all',
          title: 'Everything matches',
          message: 'Post the count to keep a record of it.',
        }}
      />
      {lineEditor.sheetElement}
    </Screen>
  );
};

export default CountReviewScreen;
