import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import ProgressLine from '../../../components/ProgressLine';
import QueryResult from '../../../components/QueryResult';
import RowGroup from '../../../components/RowGroup';
import ScrollBody from '../../../components/ScrollBody';
import {usePermission} from '../../../hooks/usePermission';
import {useServerQuery} from '../../../hooks/useServerQuery';
import {buildRequest} from '../../../services/api/requests';
import {formatDate} from '../../../utils/dates';
import {formatCount, formatMoney} from '../../../utils/numberFormat';
import {joinDetails} from '../../../utils/text';
import {describeImport, useGstr2bImport} from './useGstr2bImport';

const STATUS_ICONS = {
  mismatched: {icon: 'not-equal-variant', iconTone: 'danger'},
  only_in_books: {icon: 'account-alert-outline', iconTone: 'warning'},
  only_in_gstr2b: {icon: 'book-alert-outline', iconTone: 'warning'},
  suggested: {icon: 'approximately-equal', iconTone: 'info'},
  matched: {icon: 'check', iconTone: 'success'},
};
const AGREEING_STATUSES = ['matched', 'suggested'];

const countDocuments = totals => totals.reduce((count, row) => count + row.document_count, 0);

const MatchResults = ({totals, onOpenReport}) => {
  const totalCount = countDocuments(totals);
  const matchedCount = countDocuments(totals.filter(row => AGREEING_STATUSES.includes(row.status)));

  return totalCount > 0 ? (
    <>
      <Card>
        <ProgressLine
          label={`${matchedCount} of ${totalCount} agree`}
          fraction={matchedCount / totalCount}
        />
      </Card>
      <RowGroup>
        {totals
          .filter(row => row.document_count > 0)
          .map(({status, label, document_count, tax}) => (
            <ListRow
              key={status}
              {...STATUS_ICONS[status]}
              title={label}
              subtitle={formatCount(document_count, 'bill')}
              value={formatMoney(tax)}
              valueDetail="GST"
              onPress={() => onOpenReport('gstr2b-comparison', {status})}
            />
          ))}
      </RowGroup>
    </>
  ) : null;
};

const ImportRow = ({record, onRemove}) => (
  <ListRow
    title={describeImport(record)}
    subtitle={joinDetails(
      `Generated ${formatDate(record.generated_on)}`,
      formatCount(record.row_count, 'bill'),
      record.skipped_sections.length > 0 && `Not read: ${record.skipped_sections.join(', ')}`,
    )}
    accessory={
      onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${describeImport(record)}`}
          color="secondaryText"
          onPress={() => onRemove(record)}
        />
      )
    }
  />
);

const Gstr2bSection = ({returnQuery, onOpenReport}) => {
  const canManage = usePermission('gst.manage');
  const query = useServerQuery(buildRequest('GET', '/gst/gstr2b-summary', {query: returnQuery}));
  const {errorMessage, importFile, removeImport} = useGstr2bImport(query.refetch);

  const renderResult = ({imports, totals}) => (
    <ScrollBody>
      {errorMessage && <Notice tone="danger" icon="alert-circle-outline" message={errorMessage} />}
      {imports.length > 0 ? (
        <>
          <MatchResults totals={totals} onOpenReport={onOpenReport} />
          <RowGroup>
            {imports.map(record => (
              <ImportRow key={record.id} record={record} onRemove={canManage && removeImport} />
            ))}
          </RowGroup>
          {canManage && (
            <Button variant="secondary" label="Import another file" onPress={importFile} />
          )}
        </>
      ) : (
        <EmptyState
          icon="compare-horizontal"
          title="No GSTR-2B yet"
          message="Download its JSON from the GST portal to see which bills your suppliers reported."
          actionLabel="Import GSTR-2B"
          onAction={canManage ? importFile : undefined}
        />
      )}
    </ScrollBody>
  );

  return <QueryResult query={query}>{renderResult}</QueryResult>;
};

export default Gstr2bSection;
