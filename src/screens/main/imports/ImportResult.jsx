import EmptyState from '../../../components/EmptyState';
import ScrollBody from '../../../components/ScrollBody';
import Stack from '../../../components/Stack';
import LineMessages from '../../../components/imports/LineMessages';
import {formatCount} from '../../../utils/numberFormat';
import SummaryCard from './SummaryCard';

const ImportResult = ({kind, summary}) => (
  <ScrollBody>
    <Stack>
      <EmptyState
        icon="check-circle-outline"
        title={`${formatCount(summary.changedRecords.length, ...kind.noun)} imported`}
        message={
          summary.problems.length > 0
            ? 'Correct the lines below, and import the same file again. Nothing comes in twice.'
            : 'Compare these figures with your earlier books.'
        }
      />
      <SummaryCard kind={kind} summary={summary} />
      <LineMessages title="Not imported" tone="danger" messages={summary.problems} />
    </Stack>
  </ScrollBody>
);

export default ImportResult;
