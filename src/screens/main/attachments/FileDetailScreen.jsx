import {useSelector} from 'react-redux';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import DetailLine from '../../../components/DetailLine';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import MissingRecordScreen from '../../../components/MissingRecordScreen';
import OverflowMenu from '../../../components/OverflowMenu';
import RecordSyncNotice from '../../../components/RecordSyncNotice';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import {useRecordOpener} from '../../../hooks/useMenu';
import {usePermission} from '../../../hooks/usePermission';
import {selectFile, selectFileRecordName} from '../../../redux/selectors/attachments';
import {selectUser} from '../../../redux/selectors/company';
import {selectAccess} from '../../../redux/selectors/session';
import {FILE_KINDS, formatFileSize, formatRefType, getFileKind} from '../../../utils/attachments';
import {formatTimestamp} from '../../../utils/dates';
import {joinDetails} from '../../../utils/text';
import PhotoPreview from './PhotoPreview';
import {useFileActions} from './useFileActions';

const AttachedRecordRow = ({file}) => {
  const recordName = useSelector(state => selectFileRecordName(state, file));
  const getOpener = useRecordOpener();
  return (
    <RowGroup>
      <ListRow
        title={recordName}
        subtitle={formatRefType(file.ref_type)}
        icon="paperclip"
        onPress={getOpener(file.ref_type, file.ref_id)}
      />
    </RowGroup>
  );
};

const FileDetailScreen = ({navigation, route}) => {
  const {fileId} = route.params;
  const file = useSelector(state => selectFile(state, fileId));
  const uploader = useSelector(state => selectUser(state, file?.user_id));
  const isOwnFile = useSelector(selectAccess).user_id === file?.user_id;
  const canEdit = usePermission('attachment.manage', ...(isOwnFile ? ['attachment.create'] : []));
  const {handleOpen, handleShare, handleDelete} = useFileActions(file);

  if (!file) {
    return <MissingRecordScreen title="File" recordId={fileId} />;
  }
  const kind = getFileKind(file);
  const {label, icon} = FILE_KINDS[kind];
  const editActions = [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => navigation.push('FileRename', {fileId}),
    },
    {label: 'Delete file', icon: 'trash-can-outline', isDestructive: true, onPress: handleDelete},
  ];
  const footer = (
    <Columns>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label="Share"
        onPress={handleShare}
      />
      <Button icon="open-in-new" label="Open" onPress={handleOpen} />
    </Columns>
  );

  return (
    <Screen
      title={file.name}
      subtitle={joinDetails(label, formatFileSize(file.size_bytes))}
      actions={canEdit && <OverflowMenu actions={editActions} />}
      footer={footer}>
      <ScrollBody>
        <RecordSyncNotice recordId={fileId} />
        {kind === 'photo' ? (
          <PhotoPreview file={file} />
        ) : (
          <Card>
            <EmptyState
              icon={icon}
              title={label}
              message="Open it to read it in your phone's viewer."
            />
          </Card>
        )}
        {file.ref_id && <AttachedRecordRow file={file} />}
        <Card title="Details">
          <DetailLine label="Added" value={formatTimestamp(file.at)} />
          <DetailLine label="Added by" value={uploader?.name} />
        </Card>
      </ScrollBody>
    </Screen>
  );
};

export default FileDetailScreen;
