import {useSelector} from 'react-redux';
import ListRow from '../../../components/ListRow';
import {WAITING_TO_SYNC_BADGE} from '../../../components/StatusBadge';
import {selectIsWaitingToSync} from '../../../redux/selectors/queue';
import {FILE_KINDS, formatFileSize, getFileKind} from '../../../utils/attachments';
import {formatRelativeDate, getBusinessDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

const FileRow = ({file, ...props}) => {
  const isWaiting = useSelector(state => selectIsWaitingToSync(state, file.id));
  const {icon, tone} = FILE_KINDS[getFileKind(file)];
  return (
    <ListRow
      title={file.name}
      subtitle={joinDetails(file.record_name, formatRelativeDate(getBusinessDate(file.at)))}
      icon={icon}
      iconTone={tone}
      valueDetail={formatFileSize(file.size_bytes)}
      badge={isWaiting ? WAITING_TO_SYNC_BADGE : undefined}
      {...props}
    />
  );
};

export default FileRow;
