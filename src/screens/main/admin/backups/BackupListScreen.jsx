import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../../components/Button';
import EmptyState from '../../../../components/EmptyState';
import FigureRow from '../../../../components/FigureRow';
import ListRow from '../../../../components/ListRow';
import Notice from '../../../../components/Notice';
import QueryResult from '../../../../components/QueryResult';
import RowGroup from '../../../../components/RowGroup';
import Screen from '../../../../components/Screen';
import ScrollBody from '../../../../components/ScrollBody';
import Section from '../../../../components/Section';
import {useServerQuery} from '../../../../hooks/useServerQuery';
import {selectCompany} from '../../../../redux/selectors/company';
import {selectIsOffline} from '../../../../redux/selectors/session';
import {downloadBackup} from '../../../../redux/thunks/backups';
import {sendServerRequest} from '../../../../redux/thunks/server';
import {ApiError} from '../../../../services/api/ApiError';
import {buildRequest} from '../../../../services/api/requests';
import {showErrorToast} from '../../../../services/toasts';
import {formatFileSize} from '../../../../utils/attachments';
import {formatTimestamp} from '../../../../utils/dates';
import {formatCount} from '../../../../utils/numberFormat';
import {joinDetails} from '../../../../utils/text';
import BackupContentsSheet from './BackupContentsSheet';

const CREATE_TIMEOUT_MS = 30 * 60 * 1000;

const KINDS = {
  nightly: {label: 'Nightly', icon: 'weather-night'},
  manual: {label: 'On request', icon: 'database-check-outline'},
};

const listFigures = ({items, nightly_retention_count}) => [
  {
    label: 'Last backup',
    value: items.length > 0 ? formatTimestamp(items[0].created_at) : 'None yet',
  },
  {label: 'Kept for', value: formatCount(nightly_retention_count, 'night')},
];

const BackupListScreen = () => {
  const dispatch = useDispatch();
  const company = useSelector(selectCompany);
  const isOffline = useSelector(selectIsOffline);
  const query = useServerQuery(buildRequest('GET', '/backups'));
  const [downloadingName, setDownloadingName] = useState(null);
  const [download, setDownload] = useState(null);
  const [isCreating, setIsCreating] = useState(false);
  const isBusy = isCreating || downloadingName !== null;

  const handleDownload = async ({name}) => {
    setDownloadingName(name);
    try {
      setDownload(await dispatch(downloadBackup(name)));
    } catch (error) {
      showErrorToast(
        error instanceof ApiError
          ? error.message
          : 'The backup could not be downloaded. Check the connection and the free space on this phone.',
      );
    }
    setDownloadingName(null);
  };

  const handleCreate = async () => {
    setIsCreating(true);
    try {
      const request = buildRequest('POST', '/backups', {timeoutMs: CREATE_TIMEOUT_MS});
      const backup = await dispatch(sendServerRequest(request));
      await query.refetch();
      await handleDownload(backup);
    } catch (error) {
      showErrorToast(error.message);
    }
    setIsCreating(false);
  };

  const renderBackupRow = backup => (
    <ListRow
      key={backup.name}
      icon={KINDS[backup.kind].icon}
      iconTone="success"
      title={formatTimestamp(backup.created_at)}
      subtitle={joinDetails(KINDS[backup.kind].label, formatFileSize(backup.size_bytes))}
      badge={backup.name === downloadingName ? {label: 'Downloading', icon: 'download'} : undefined}
      onPress={isBusy ? undefined : () => handleDownload(backup)}
    />
  );

  return (
    <Screen
      title="Backup"
      subtitle={company.name}
      header={query.data && <FigureRow isOnDark figures={listFigures(query.data)} />}
      footer={
        <Button
          icon="database-export-outline"
          label={isOffline ? 'Connect to back up' : 'Back up now'}
          disabled={isOffline || isBusy}
          onPress={handleCreate}
        />
      }>
      <QueryResult query={query}>
        {({items}) => (
          <ScrollBody>
            <Notice
              icon="shield-check-outline"
              message="The server backs up every night at 2 am. Save a copy somewhere else too, in case the server is lost."
            />
            {items.length > 0 ? (
              <Section title="On the server">
                <RowGroup>{items.map(renderBackupRow)}</RowGroup>
              </Section>
            ) : (
              <EmptyState
                icon="database-clock-outline"
                title="No backups yet"
                message="The first one is made tonight. Tap Back up now for one straight away."
              />
            )}
          </ScrollBody>
        )}
      </QueryResult>
      {download && <BackupContentsSheet {...download} onClose={() => setDownload(null)} />}
    </Screen>
  );
};

export default BackupListScreen;
