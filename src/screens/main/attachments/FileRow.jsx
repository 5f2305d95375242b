import RecordRow from '../../../components/RecordRow';
import {FILE_KINDS, formatFileSize, getFileKind} from '../../../utils/attachments';
import {formatRelativeDate, getBusinessDate} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';

const FileRow = ({file, ...props}) => {
  const {icon, tone} = FILE_KINDS[getFileKind(file)];
  return (
    <RecordRow
      recordId={file.id}
      title={file.name}
      subtitle={joinDetails(file.record_name, formatRelativeDate(getBusinessDate(file.at)))}
      icon={icon}
      iconTone={tone}
      valueDetail={formatFileSize(file.size_bytes)}
      {...props}
    />
  );
};

export default FileRow;
