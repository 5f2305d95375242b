import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Grid from '../../../components/Grid';
import OlderRecordsFooter from '../../../components/OlderRecordsFooter';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import FileChooserButtons from '../../../components/attachments/FileChooserButtons';
import {useAttachFile} from '../../../hooks/useAttachFile';
import {useOlderRecords} from '../../../hooks/useOlderRecords';
import {usePermission} from '../../../hooks/usePermission';
import {selectBlockedUploads, selectRecordFiles} from '../../../redux/selectors/attachments';
import {buildRequest} from '../../../services/api/requests';
import {getFileKind} from '../../../utils/attachments';
import BlockedUploadNotices from './BlockedUploadNotices';
import FileRow from './FileRow';
import PhotoThumbnail from './PhotoThumbnail';

// A thumbnail downloads the whole photo, so further and larger photos wait for a tap.
const MAX_THUMBNAIL_COUNT = 6;
const MAX_THUMBNAIL_BYTES = 3_000_000;

const AttachmentsSection = ({entity, refType, record}) => {
  const navigation = useNavigation();
  const files = useSelector(state => selectRecordFiles(state, record.id));
  const blockedUploads = useSelector(selectBlockedUploads).filter(
    ({body}) => body.ref_id === record.id,
  );
  const olderRecords = useOlderRecords(
    'document_files',
    buildRequest('GET', '/document-files', {query: {ref_id: record.id}}),
  );
  const canAttach = usePermission('attachment.create');
  const attachFile = useAttachFile();
  const photos = files
    .filter(file => getFileKind(file) === 'photo' && file.size_bytes <= MAX_THUMBNAIL_BYTES)
    .slice(0, MAX_THUMBNAIL_COUNT);

  const handleFile = file =>
    attachFile(file, {ref_type: refType, ref_entity: entity, ref_id: record.id}, 'File attached');
  const openFile = file => navigation.push('FileDetail', {fileId: file.id});

  const isEmpty = files.length + blockedUploads.length === 0 && olderRecords.status === 'complete';
  return canAttach || !isEmpty ? (
    <Section title="Attachments">
      <BlockedUploadNotices operations={blockedUploads} />
      {photos.length > 0 && (
        <Grid>
          {photos.map(file => (
            <PhotoThumbnail key={file.id} file={file} onPress={() => openFile(file)} />
          ))}
        </Grid>
      )}
      <RowGroup>
        {files
          .filter(file => !photos.includes(file))
          .map(file => (
            <FileRow key={file.id} file={file} onPress={() => openFile(file)} />
          ))}
      </RowGroup>
      {canAttach && <FileChooserButtons onFile={handleFile} />}
      <OlderRecordsFooter {...olderRecords} />
    </Section>
  ) : null;
};

export default AttachmentsSection;
