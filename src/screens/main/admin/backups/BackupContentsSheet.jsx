import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import DetailLine from '../../../../components/DetailLine';
import FigureRow from '../../../../components/FigureRow';
import Notice from '../../../../components/Notice';
import Sheet from '../../../../components/Sheet';
import {useShare} from '../../../../hooks/useShare';
import {countRecords, summarizeContents} from '../../../../services/backups/manifest';
import {formatFileSize} from '../../../../utils/attachments';
import {formatTimestamp} from '../../../../utils/dates';
import {formatCount, formatNumber} from '../../../../utils/numberFormat';

const BackupContentsSheet = ({file, manifest, onClose}) => {
  const {shareLocalFile} = useShare();
  const missingCount = manifest.missing_storage_ids.length;

  return (
    <Sheet
      title="Backup ready"
      onClose={onClose}
      footer={
        <Button
          icon="share-variant-outline"
          label="Save or share"
          onPress={() => shareLocalFile(file)}
        />
      }>
      <Card title={formatTimestamp(manifest.created_at)}>
        <FigureRow
          figures={[
            {label: 'Records', value: formatNumber(countRecords(manifest))},
            {label: 'Attachments', value: formatNumber(manifest.attachment_count)},
            {label: 'Size', value: formatFileSize(file.size)},
          ]}
        />
      </Card>
      {missingCount > 0 && (
        <Notice
          tone="danger"
          icon="file-alert-outline"
          message={`This backup lacks ${formatCount(missingCount, 'attachment')} that the server could not find.`}
        />
      )}
      <Notice
        tone="warning"
        icon="lock-open-outline"
        message="Anyone with this file can read your books and salaries. It holds no passwords."
      />
      <Card title="What it holds">
        {summarizeContents(manifest).map(({label, count}) => (
          <DetailLine key={label} label={label} value={formatNumber(count)} />
        ))}
      </Card>
    </Sheet>
  );
};

export default BackupContentsSheet;
